import type { ReactElement } from 'react';
import { DayBar } from '@/components/day/DayBar';
import { QualityChip } from '@/components/day/QualityChip';
import { openRoute } from '@/components/frame/navigation';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import type { Day } from '@/lib/engine';
import { answer, runningPeriod } from '@/lib/i18n';
import { useVerdict } from '@/lib/store/sky';
import { useWords } from '@/lib/store/words';

function OneLineAnswer(): ReactElement | null {
  const t = useWords();
  const { value: verdict } = useVerdict();
  if (!verdict) return null;
  return (
    <LinkRow
      isFirst
      title={answer(t, verdict)}
      details={[runningPeriod(t, verdict)]}
      badge={<QualityChip quality={verdict.quality} />}
      onPress={() => openRoute('/muhurat')}
    />
  );
}

export function NowCard({ day }: { day: Day }): ReactElement {
  return (
    <Card>
      <OneLineAnswer />
      <DayBar day={day} />
    </Card>
  );
}
