import { DAY, HOUR } from './civil-time';
import { deltaTSeconds } from './delta-t';

export const J2000 = Date.UTC(2000, 0, 1, 12);
export const DAYS_PER_CENTURY = 36525;

/** An Indian day needs the sky from its sunrise to 27 hours past the next one. This is the middle of that. */
const EPOCH_AFTER_UT_MIDNIGHT = 26 * HOUR;

/** The moment about which one day's polynomials are expanded. `utDays` and `ttDays` count from J2000. */
export type Epoch = { instant: number; utDays: number; ttDays: number };

export function epochOf(dayNumber: number): Epoch {
  const instant = dayNumber * DAY + EPOCH_AFTER_UT_MIDNIGHT;
  const utDays = (instant - J2000) / DAY;
  return { instant, utDays, ttDays: utDays + deltaTSeconds(utDays) / 86400 };
}

/** The epoch nearest to a time given in Julian centuries from J2000. */
export const epochNear = (centuries: number): Epoch =>
  epochOf(Math.round((J2000 - EPOCH_AFTER_UT_MIDNIGHT) / DAY + centuries * DAYS_PER_CENTURY));

export const daysAfter = (epoch: Epoch, instant: number): number => (instant - epoch.instant) / DAY;
export const instantAfter = (epoch: Epoch, days: number): number => Math.round(epoch.instant + days * DAY);
