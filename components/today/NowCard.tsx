import type { ReactElement } from 'react';
import { DayBar } from '@/components/day/DayBar';
import { QualityChip } from '@/components/day/QualityChip';
import { BelowTheFold } from '@/components/ui/BelowTheFold';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { openRoute } from '@/components/ui/navigation';
import type { Day } from '@/lib/engine';
import { answer, runningPeriod } from '@/lib/i18n';
import { useWords } from '@/lib/store/settings';
import { useVerdict } from '@/lib/store/sky';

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
      <BelowTheFold>
        <DayBar day={day} />
      </BelowTheFold>
    </Card>
  );
}
