import { daysAfter, type Epoch, instantAfter } from './epoch';
import { bisect, type Polynomial, valueAt } from './polynomial';
import type { SolarDay } from './solar-day';

/** `index` counts from 1. */
export type Element = { index: number; endsAt: number };

/** The one in force at sunrise, and those that begin before the next. */
export type DayElement = Element & { following: Element[] };

export const TITHIS = 30;
export const NAKSHATRAS = 27;
export const YOGS = 27;
export const KARANS = 60;

/** The place, from 1, of a running count within its cycle. */
export const indexInCycle = (serial: number, cycle: number): number => (((serial % cycle) + cycle) % cycle) + 1;

/** Each element is one of `cycle` equal steps of a rising angle: this is how many it has taken since J2000. */
export const serialAt = (angle: Polynomial, cycle: number, epoch: Epoch, instant: number): number =>
  Math.floor((valueAt(angle, daysAfter(epoch, instant)) * cycle) / 360);

export const startOfSerial = (angle: Polynomial, cycle: number, epoch: Epoch, serial: number): number =>
  instantAfter(epoch, bisect(angle, (serial * 360) / cycle));

export function elementDuring(day: SolarDay, epoch: Epoch, angle: Polynomial, cycle: number): DayElement {
  const first = serialAt(angle, cycle, epoch, day.sunrise);
  const last = serialAt(angle, cycle, epoch, day.nextSunrise);
  const following: Element[] = [];
  for (let serial = first + 1; serial <= last; serial += 1) {
    following.push({ index: indexInCycle(serial, cycle), endsAt: startOfSerial(angle, cycle, epoch, serial + 1) });
  }
  return { index: indexInCycle(first, cycle), endsAt: startOfSerial(angle, cycle, epoch, first + 1), following };
}
