import { type Attempt, attempt, type Day, dayNumberOf, dayOf, solarDayAt } from '@/lib/engine';
import { type Verdict, verdictAt } from '@/lib/rules';
import { useClock, useNow } from './clock';
import { cachedDay } from './day-cache';
import { useHousehold } from './household';
import { useLocation } from './settings';

export function useDay(date: string): Attempt<Day> {
  const location = useLocation();
  return attempt(() => cachedDay(date, location));
}

/** The sunrise-to-sunrise day that holds now. It renders again only at sunrise. */
export function useRunningDay(): Day | undefined {
  const location = useLocation();
  const date = useClock(({ now }) => attempt(() => solarDayAt(now, location).date).value);
  // Not through the cache, which refuses the last night of 1899.
  return date ? dayOf(dayNumberOf(date), location) : undefined;
}

export function useVerdict(): Attempt<Verdict> {
  const now = useNow();
  const location = useLocation();
  const household = useHousehold();
  return attempt(() => verdictAt(now, location, household));
}
