import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { RemindMe } from '@/components/reminders/RemindMe';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FactRow } from '@/components/ui/FactRow';
import { Text } from '@/components/ui/Text';
import type { EkadashiOccurrence } from '@/lib/calendar';
import { observanceName, paranFacts, relativeDate } from '@/lib/i18n';
import {
  type Fast,
  type Occurrence,
  paranTimeOf,
  shownParan,
  splitByFast,
  stageOfFast,
  type Tradition,
} from '@/lib/rules';
import { useClock, useToday } from '@/lib/store/clock';
import { setHousehold } from '@/lib/store/household';
import { showToast } from '@/lib/store/toast';
import { currentWords, useWords } from '@/lib/store/words';
import { WindowNotes } from './WindowNotes';

function follow(tradition: Tradition): void {
  const t = currentWords();
  setHousehold({ tradition });
  showToast(t.ekadashi.followed(t.tradition.names[tradition]), {
    label: t.app.undo,
    onPress: () => setHousehold({ tradition: null }),
  });
}

function WhoseDay({ tradition }: { tradition: Tradition }): ReactElement {
  const t = useWords();
  const label = t.tradition.labels[tradition];
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-border bg-inset px-4">
      <Text heading={3} size="secondary" strong className="max-w-full py-1.5">
        {label}
      </Text>
      <Pressable
        role="button"
        aria-label={`${t.ekadashi.follow}: ${label}`}
        onPress={() => follow(tradition)}
        className="min-h-11 max-w-full justify-center active:opacity-60"
      >
        <Text size="secondary" tone="brand" strong className="underline">
          {t.ekadashi.follow}
        </Text>
      </Pressable>
    </View>
  );
}

function StageChip({ fast }: { fast: Fast }): ReactElement | null {
  const t = useWords();
  const stage = useClock(({ now }) => stageOfFast(fast, now));
  return stage && <Chip label={t.ekadashi[stage]} tone={stage === 'fasting' ? 'active' : 'shubh'} />;
}

function Paran({ fast }: { fast: Fast }): ReactElement {
  const t = useWords();
  const today = useToday();
  const facts = paranFacts(t, fast);
  // Nobody can act on a window of seconds, so the commonly followed one then leads.
  const isCommonFirst = fast.alternative !== null && shownParan(fast).hasSeconds;
  const [[label, times], other] = isCommonFirst ? [facts[1], facts[0]] : facts;
  const remark = fast.customary ? t.ekadashi.uncalculated : other && t.ekadashi.tooShort;
  return (
    <View accessible className="gap-0.5 border-t border-border px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text size="secondary" tone="quiet" className="max-w-full">
          {`${t.ekadashi.paran} · ${relativeDate(t, fast.paranDate, today)}`}
        </Text>
        <StageChip fast={fast} />
      </View>
      <Text size="title" strong>
        {times}
      </Text>
      {(fast.customary || isCommonFirst) && <Text size="secondary">{label}</Text>}
      {other && (
        <Text strong className="pt-2">
          {other.join(' ')}
        </Text>
      )}
      {remark && (
        <Text size="caption" tone="quiet">
          {remark}
        </Text>
      )}
      <WindowNotes keyTime={paranTimeOf(fast)} dateInView={fast.paranDate} />
    </View>
  );
}

function FastRows({ occurrence, fast, day }: { occurrence: Occurrence; fast: Fast; day: Occurrence }): ReactElement {
  const t = useWords();
  const today = useToday();
  return (
    <>
      {day.whose && <WhoseDay tradition={day.whose} />}
      <Paran fast={fast} />
      <FactRow label={t.ekadashi.vrat} value={relativeDate(t, fast.ekadashiDate, today)} meaning={t.ekadashi.meaning} />
      <RemindMe
        of="paran"
        occurrence={occurrence}
        fast={fast}
        subject={`${t.ekadashi.paran}, ${observanceName(t, day)}`}
      />
    </>
  );
}

/** When to keep and break an Ekadashi's fast. Until a tradition is chosen, it gives both days where they differ. */
export function EkadashiCard({ title, occurrence }: { title: string; occurrence: EkadashiOccurrence }): ReactElement {
  const days = splitByFast(occurrence);
  return (
    <Card title={title}>
      {occurrence.fasts.map((fast, i) => (
        <FastRows key={fast.tradition} occurrence={occurrence} fast={fast} day={days[i]} />
      ))}
    </Card>
  );
}
