import type { ReactElement } from 'react';
import { DayBar } from '@/components/day/DayBar';
import { QualityChip } from '@/components/day/QualityChip';
import { openRoute } from '@/components/frame/navigation';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { LinkRow } from '@/components/ui/LinkRow';
import type { Day } from '@/lib/engine';
import {
  answer,
  answerNote,
  nakshatraName,
  periodMeaning,
  periodName,
  runningPeriod,
  time,
  timeRange,
} from '@/lib/i18n';
import { rahukaalOf, runningElement } from '@/lib/rules';
import { useClock } from '@/lib/store/clock';
import { useRunningDay, useVerdict } from '@/lib/store/sky';
import { useWords } from '@/lib/store/words';

function ShortAnswer(): ReactElement | null {
  const t = useWords();
  const { value: verdict } = useVerdict();
  if (!verdict) return null;
  const details = [runningPeriod(t, verdict), answerNote(t, verdict)];
  return (
    <LinkRow
      isFirst
      title={answer(t, verdict)}
      details={details.filter((detail) => detail !== null)}
      badge={<QualityChip quality={verdict.quality} />}
      onPress={() => openRoute('/muhurat')}
    />
  );
}

function RunningNakshatra({ day }: { day: Day }): ReactElement {
  const t = useWords();
  const { nakshatra } = useRunningDay() ?? day;
  const { index, endsAt } = useClock(({ now }) => runningElement(nakshatra, now));
  return (
    <FactRow
      label={t.today.nakshatraNow}
      meaning={t.today.nakshatraMeaning}
      value={nakshatraName(t, index)}
      detail={t.panchang.until(time(t, endsAt, day.date))}
    />
  );
}

export function NowCard({ day }: { day: Day }): ReactElement {
  const t = useWords();
  return (
    <Card>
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
