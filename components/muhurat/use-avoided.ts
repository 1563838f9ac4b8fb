import { attempt, type SolarDay } from '@/lib/engine';
import { type Avoided, avoidedDuring, wholeDayOf } from '@/lib/rules';
import { useHousehold } from '@/lib/store/household';
import { useLocation } from '@/lib/store/settings';

/** The bad periods that decide a day for this household. */
export function useAvoided(day: SolarDay): Avoided[] {
  const location = useLocation();
  const household = useHousehold();
  return attempt(() => avoidedDuring(wholeDayOf(day), location, household)).value ?? [];
}
