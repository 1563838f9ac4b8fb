import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { DayBar } from '@/components/day/DayBar';
import { QualityChip } from '@/components/day/QualityChip';
import { openRoute } from '@/components/frame/navigation';
import { FastInProgress } from '@/components/observances/NearEkadashi';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Day } from '@/lib/engine';
import {
  answer,
  answerNote,
  nakshatraName,
  periodMeaning,
  periodName,
  runningPeriod,
  timeRange,
  untilEnd,
} from '@/lib/i18n';
import { rahukaalOf, runningElement } from '@/lib/rules';
import { useClock } from '@/lib/store/clock';
import { useRunningDay, useVerdict } from '@/lib/store/sky';
import { useWords } from '@/lib/store/words';

function ShortAnswer(): ReactElement | null {
  const t = useWords();
  const { value: verdict } = useVerdict();
  if (!verdict) return null;
  const note = answerNote(t, verdict);
  return (
    <Pressable
      role="button"
      onPress={() => openRoute('/muhurat')}
      className="flex-row items-center gap-2 py-2 pl-4 pr-3 active:bg-inset"
    >
      <View className="flex-1 gap-0.5">
        <Text strong>{answer(t, verdict)}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <QualityChip quality={verdict.quality} />
          <Text size="secondary" tone="quiet" className="max-w-full">
            {runningPeriod(t, verdict)}
          </Text>
        </View>
        {note !== null && (
          <Text size="secondary" tone="quiet">
            {note}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" color="quiet" size={18} />
    </Pressable>
  );
}

function RunningNakshatra({ day }: { day: Day }): ReactElement {
  const t = useWords();
  const { nakshatra } = useRunningDay() ?? day;
  const running = useClock(({ now }) => runningElement(nakshatra, now));
  return (
    <FactRow
      label={t.today.nakshatraNow}
      meaning={t.panchang.meanings.nakshatra}
      value={nakshatraName(t, running.index)}
      detail={untilEnd(t, running, day)}
    />
  );
}

export function NowCard({ day }: { day: Day }): ReactElement {
  const t = useWords();
  return (
    <Card>
      <FastInProgress today={day.date} />
      <ShortAnswer />
      <DayBar day={day} saysWhenDark onPress={() => openRoute('/panchang')} />
      <FactRow
        label={periodName(t, 'rahukaal')}
        meaning={periodMeaning(t, 'rahukaal')}
        value={timeRange(t, rahukaalOf(day), day.date)}
      />
      <RunningNakshatra day={day} />
    </Card>
  );
}
