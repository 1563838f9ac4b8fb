import { type ReactElement, useRef } from 'react';
import { type TextInput, View } from 'react-native';
import { Picker } from '@/components/day/Picker';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { DateProblem, FamilyDraft } from '@/lib/calendar/family-draft';
import { istInstantOf } from '@/lib/engine';
import { time } from '@/lib/i18n';
import { useWords } from '@/lib/store/words';

const NOON = '12:00';

function OptionalTime({
  value,
  onChange,
}: {
  value: string | null;
  onChange: (time: string | null) => void;
}): ReactElement {
  const t = useWords();
  const shown = value ? time(t, istInstantOf(0, value)) : t.familyForm.noTime;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 pt-1.5">
      <Text size="secondary" tone="quiet" className="max-w-full">
        {t.familyForm.time}
      </Text>
      <View className="max-w-full flex-row items-center">
        <Picker
          mode="time"
          value={value ?? NOON}
          onChange={onChange}
          label={`${t.familyForm.time}, ${shown}`}
          className="min-h-11 shrink flex-row items-center gap-2 rounded-lg border border-outline bg-card px-3 active:opacity-70"
        >
          <Icon name="time-outline" color="brand" size={18} />
          <Text strong tone={value ? 'text' : 'brand'} className="shrink">
            {shown}
          </Text>
        </Picker>
        {value && <IconButton icon="close" label={t.familyForm.clearTime} onPress={() => onChange(null)} />}
      </View>
    </View>
  );
}

type Props = { draft: FamilyDraft; problems: DateProblem[]; onChange: (change: Partial<FamilyDraft>) => void };

/** The date is typed, as a picker is slow to wind back by decades. */
export function DateFields({ draft, problems, onChange }: Props): ReactElement {
  const t = useWords();
  const month = useRef<TextInput>(null);
  const year = useRef<TextInput>(null);
  const title = t.family.origins[draft.kind];
  return (
    <View role="group" aria-label={title} className="gap-1.5">
      <Text strong>{title}</Text>
      <View className="flex-row items-end gap-2">
        <TextField
          label={t.familyForm.day}
          value={draft.day}
          onChangeText={(day) => onChange({ day })}
          inputMode="numeric"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => month.current?.focus()}
          className="flex-[3]"
        />
        <TextField
          ref={month}
          label={t.familyForm.month}
          value={draft.month}
          onChangeText={(text) => onChange({ month: text })}
          inputMode="numeric"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => year.current?.focus()}
          className="flex-[4]"
        />
        <TextField
          ref={year}
          label={t.familyForm.year}
          value={draft.year}
          onChangeText={(text) => onChange({ year: text })}
          inputMode="numeric"
          returnKeyType="done"
          className="flex-[5]"
        />
      </View>
      {problems.map((problem) => (
        <Text key={problem} role="alert" size="secondary" tone="ashubh">
          {t.familyForm.dateProblems[problem]}
        </Text>
      ))}
      <OptionalTime value={draft.time} onChange={(picked) => onChange({ time: picked })} />
    </View>
  );
}
