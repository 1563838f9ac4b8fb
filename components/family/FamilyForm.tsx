import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { goBack } from '@/components/frame/navigation';
import { usePageScroll } from '@/components/frame/ScrollingPage';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import { TextField } from '@/components/ui/TextField';
import { draftOf, EMPTY_DRAFT, readDraft } from '@/lib/calendar/family-draft';
import { newUuid } from '@/lib/device/uuid';
import { FAMILY_KINDS, type FamilyDay, isSameFamilyDay } from '@/lib/rules';
import { deleteFamilyDay, saveFamilyDay, useFamilyDays } from '@/lib/store/family';
import { useHousehold } from '@/lib/store/household';
import { useLocation } from '@/lib/store/settings';
import { showToast } from '@/lib/store/toast';
import { useWords } from '@/lib/store/words';
import { DateFields } from './DateFields';
import { DraftPreview } from './DraftPreview';
import { LeaveQuestion } from './LeaveQuestion';
import { TithiFields } from './TithiFields';
import { useKeptDraft } from './use-kept-draft';

const WAYS = ['date', 'tithi'] as const;
/** The form stays this long after a save, so that a second tap lands on it and not on the list behind. */
const LEAVING_DELAY = 300;

/** Edits `saved`, or adds an entry if there is none. */
export function FamilyForm({ saved }: { saved?: FamilyDay }): ReactElement {
  const t = useWords();
  const place = useLocation();
  const system = useHousehold().months;
  const days = useFamilyDays();
  const scroll = usePageScroll();
  const whenFields = useRef<View>(null);
  // The id is fixed when the form opens, so that a double tap on Save makes one entry.
  const [id] = useState(() => saved?.id ?? newUuid());
  const [opened] = useState(() => (saved ? draftOf(saved, system) : EMPTY_DRAFT));
  const { draft, hasChanges, change, drop } = useKeptDraft(saved?.id, opened);
  const [hasTried, setHasTried] = useState(false);
  const [isDone, setIsDone] = useState(false);

  useEffect(() => {
    if (!isDone) return undefined;
    const timer = setTimeout(goBack, LEAVING_DELAY);
    return () => clearTimeout(timer);
  }, [isDone]);

  const { name, nameProblem, when, dateProblems = [], unchosen = [] } = readDraft(draft, { place, system, saved });
  const day = when && { id, name, kind: draft.kind, ...when };
  const isDuplicate = day && days.some((other) => other.id !== id && isSameFamilyDay(other, day));
  const nameError = nameProblem
    ? t.familyForm.nameProblems[nameProblem]
    : isDuplicate
      ? t.familyForm.duplicate
      : undefined;
  // A date is not faulted while it may be half typed.
  const isDateTyped = draft.day !== '' && draft.month !== '' && draft.year.length >= 4;

  function finish(): void {
    drop();
    setIsDone(true);
  }

  function save(): void {
    Keyboard.dismiss();
    setHasTried(true);
    if (nameError) return scroll.toTop();
    if (!day) return scroll.reveal(whenFields.current);
    if (!saveFamilyDay(day)) return showToast(t.family.full);
    showToast(t.family.saved(name));
    finish();
  }

  function remove(entry: FamilyDay): void {
    deleteFamilyDay(entry);
    finish();
  }

  return (
    <>
      <TextField
        label={t.familyForm.name}
        placeholder={t.familyForm.nameExample}
        value={draft.name}
        onChangeText={(text) => change({ name: text })}
        error={hasTried || nameProblem === 'long' ? nameError : undefined}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Choices
        label={t.familyForm.kind}
        options={FAMILY_KINDS}
        nameOf={(kind) => t.family.kinds[kind]}
        value={draft.kind}
        onChange={(kind) => change({ kind })}
      />
      <Choices
        label={t.familyForm.knownBy}
        options={WAYS}
        nameOf={(way) => t.familyForm.ways[way]}
        value={draft.knownBy}
        onChange={(knownBy) => change({ knownBy })}
      />
      <View ref={whenFields} collapsable={false}>
        {draft.knownBy === 'date' ? (
          <DateFields draft={draft} problems={hasTried || isDateTyped ? dateProblems : []} onChange={change} />
        ) : (
          <TithiFields draft={draft} unchosen={hasTried ? unchosen : []} onChange={change} />
        )}
      </View>
      {day && <DraftPreview day={day} />}
      <Button look="primary" label={t.familyForm.save} disabled={isDone} onPress={save} />
      {saved && (
        <Button icon="trash-outline" label={t.familyForm.delete} disabled={isDone} onPress={() => remove(saved)} />
      )}
      <LeaveQuestion hasChanges={!isDone && hasChanges} onDiscard={drop} />
    </>
  );
}
