import type { ReactElement } from 'react';
import { ObservanceList } from '@/components/observances/ObservanceList';
import { comingUp } from '@/lib/calendar';
import { addDays } from '@/lib/engine';
import { useCalendar } from '@/lib/store/calendar';
import { useWords } from '@/lib/store/words';

const COUNT = 3;

/** It starts from tomorrow, as today's own observances stand in the hero. */
export function ComingUp({ today }: { today: string }): ReactElement {
  const t = useWords();
  const calendar = useCalendar();
  return <ObservanceList title={t.calendar.upcoming} occurrences={comingUp(addDays(today, 1), calendar, COUNT)} />;
}
