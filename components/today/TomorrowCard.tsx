import type { ReactElement } from 'react';
import { openRoute } from '@/components/frame/navigation';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { LinkRow } from '@/components/ui/LinkRow';
import { addDays } from '@/lib/engine';
import { keyTimings, relativeDate, tithiEnd, tithiName } from '@/lib/i18n';
import { rahukaalOf } from '@/lib/rules';
import { panchangRoute } from '@/lib/store/routes';
import { useDay } from '@/lib/store/sky';
import { useWords } from '@/lib/store/words';

export function TomorrowCard({ today }: { today: string }): ReactElement | null {
  const t = useWords();
  const { value: day } = useDay(addDays(today, 1));
  if (!day) return null;
  return (
    <Card title={relativeDate(t, day.date, today)}>
      <LinkRow
        title={tithiName(t, day.tithi.index)}
        details={[tithiEnd(t, day)]}
        onPress={() => openRoute(panchangRoute(day.date))}
      />
      {Object.values(keyTimings(t, day, rahukaalOf(day))).map(([label, value]) => (
        <FactRow key={label} label={label} value={value} />
      ))}
    </Card>
  );
}
