import { SECOND, type SolarDay, type Span } from '@/lib/engine';
import { daytimeOf, lengthOf, overlaps } from '../spans';
import { clipStretch, isClear, type Stretch, stretchesOf } from './stretches';

export const clearWindowsWithin = (stretches: Stretch[], limits: Span): Stretch[] =>
  stretches
    .filter((stretch) => isClear(stretch) && overlaps(stretch, limits))
    .map((clear) => clipStretch(clear, limits));

/** Sunrise to sunrise. */
export const clearWindowsOf = (day: SolarDay): Stretch[] => stretchesOf(day).filter(isClear);

/** Of two that are equal but for rounding, the earlier. */
export const longestClearDaytime = (day: SolarDay): Stretch =>
  clearWindowsWithin(stretchesOf(day), daytimeOf(day)).reduce((best, next) =>
    lengthOf(next) > lengthOf(best) + SECOND ? next : best,
  );
