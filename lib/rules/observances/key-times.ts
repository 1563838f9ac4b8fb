import { attempt, dayNumberOf, dayOf, type Place } from '@/lib/engine';
import { nishita, pradosh } from './day-parts';
import type { KeyMoment } from './festival-table';
import type { Occurrence } from './occurrence';

/** An instant has no `end`. */
export type KeyTime = { moment: KeyMoment; start: number; end?: number };

/** The moment that an observance turns on, for a city. Null if it has none, or the sky does not oblige. */
export function keyTimeOf({ moment, date, tithi }: Occurrence, place: Place): KeyTime | null {
  // Pradosh would mislead for Holika Dahan, as it often falls in Bhadra, the first half of Purnima.
  if (moment === 'bhadraEnd') return tithi ? { moment, start: tithi.halfway } : null;
  const day = moment && attempt(() => dayOf(dayNumberOf(date), place)).value;
  if (!moment || !day) return null;
  if (moment === 'pradosh') return { moment, ...pradosh(day) };
  if (moment === 'nishita') return { moment, ...nishita(day) };
  const start = day[moment];
  return start === null ? null : { moment, start };
}
