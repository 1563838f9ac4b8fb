import { type Place, SECOND, type SolarDay, type Span } from '@/lib/engine';
import type { Household } from '../household';
import { daytimeOf, lengthOf, overlaps, shared } from '../spans';
import { clipStretch, isClear, type Stretch, stretchesDuring } from './stretches';

/** The clear windows that touch a span, whole. There may be none. */
export const clearWindowsDuring = (span: Span, place: Place, household?: Household): Stretch[] =>
  stretchesDuring(span, place, household).filter(isClear);

/** The clear ones among some stretches, cut to limits that the user set. */
export const clearWindowsWithin = (stretches: Stretch[], limits: Span): Stretch[] =>
  stretches
    .filter((stretch) => isClear(stretch) && overlaps(stretch, limits))
    .map((clear) => clipStretch(clear, limits));

/** The clear window with the most daytime in it, whole. Of two that are equal but for rounding, the earlier. */
export function longestClearDaytimeOf(day: SolarDay, place: Place, household?: Household): Stretch | null {
  const daylightIn = (clear: Stretch): number => lengthOf(shared(clear, daytimeOf(day)));
  return clearWindowsDuring(daytimeOf(day), place, household).reduce<Stretch | null>(
    (best, next) => (daylightIn(next) > (best ? daylightIn(best) : 0) + SECOND ? next : best),
    null,
  );
}
