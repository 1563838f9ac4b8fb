// What the full page adds to computeDay. Most callers need none of it, so it is worked out apart.
import { checkDate } from './civil-time';
import { type Element, indexInCycle } from './elements';
import { horizonOf, RISE, SET } from './horizon';
import { moonAbout, startOfStep, stepAt } from './lunar-steps';
import { moonCrossing } from './moon-crossing';
import { checkPlace, type Place } from './place';
import { sankrantiOf, SIGNS, signSerialAt } from './sky-events';
import { solarDayOf } from './solar-day';

/** `sign` is the sidereal one at sunrise, where 1 is Mesh. `moonset` is the first before the next sunrise. */
export function moonOn(date: string, place: Place): { moonset: number | null; sign: Element } {
  const dayNumber = checkDate(date);
  checkPlace(place);
  const day = solarDayOf(dayNumber, place);
  const near = moonAbout(dayNumber);
  const serial = stepAt('sign', near, day.sunrise);
  return {
    moonset: moonCrossing(day, near.epoch, horizonOf(near.epoch, place), near.moon, SET),
    sign: { index: indexInCycle(serial, SIGNS), endsAt: startOfStep('sign', near, serial + 1) },
  };
}

/** `sign` is the sidereal one at sunrise. It ends at the next sankranti. */
export function sunOn(date: string, place: Place): { sign: Element } {
  const dayNumber = checkDate(date);
  checkPlace(place);
  const serial = signSerialAt(solarDayOf(dayNumber, place).sunrise);
  return { sign: { index: indexInCycle(serial, SIGNS), endsAt: sankrantiOf(serial + 1) } };
}

/** As computeDay's, for a rule that needs nothing else. Like `dayOf`, it takes no range check. */
export function moonriseOn(dayNumber: number, place: Place): number | null {
  const { epoch, moon } = moonAbout(dayNumber);
  return moonCrossing(solarDayOf(dayNumber, place), epoch, horizonOf(epoch, place), moon, RISE);
}
