import { useMemo } from 'react';
import { type Attempt, attempt, type Day, dayNumberOf, dayOf, solarDayAt } from '@/lib/engine';
import { type Verdict, verdictAt } from '@/lib/rules';
import { useClock, useNow } from './clock';
import { cachedDay } from './day-cache';
import { useLocation } from './settings';

export function useDay(date: string): Attempt<Day> {
  const location = useLocation();
  return useMemo(() => attempt(() => cachedDay(date, location)), [date, location]);
}

/** The sunrise-to-sunrise day that holds now. It renders again only at sunrise. */
export function useRunningDay(): Day | undefined {
  const location = useLocation();
  const date = useClock(({ now }) => attempt(() => solarDayAt(now, location).date).value);
  // Not through the cache, which refuses the last night of 1899.
  return useMemo(() => (date ? dayOf(dayNumberOf(date), location) : undefined), [date, location]);
}

export function useVerdict(): Attempt<Verdict> {
  const now = useNow();
  const location = useLocation();
  return useMemo(() => attempt(() => verdictAt(now, location)), [now, location]);
}
