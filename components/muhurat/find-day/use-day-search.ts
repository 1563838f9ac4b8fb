import { DAY, dayNumberOf } from '@/lib/engine';
import type { PlacedSearch } from '@/lib/i18n';
import type { Occasion } from '@/lib/rules';
import { useClock } from '@/lib/store/clock';
import { useHousehold } from '@/lib/store/household';
import { useLocation } from '@/lib/store/settings';

export type Question = { occasion: Occasion; isWeekendsOnly: boolean };

/** The search for days from `firstDate` on. Until they draw near, the passing minutes do not change it. */
export function useDaySearch({ occasion, isWeekendsOnly }: Question, firstDate: string): PlacedSearch {
  const place = useLocation();
  const household = useHousehold();
  const beforeAnySunrise = (dayNumberOf(firstDate) - 1) * DAY;
  const now = useClock((clock) => Math.max(clock.now, beforeAnySunrise));
  return { occasion, isWeekendsOnly, place, household, now };
}
