// What each square of the wall calendar holds.
import {
  attempt,
  dateOf,
  dayNumberOf,
  indexInCycle,
  type LunarMonth,
  lunarMonthOf,
  type Place,
  TITHIS,
  tithiSerialAt,
} from '@/lib/engine';
import { dayOn, lastDateOf, type MonthSystem, type Occurrence } from '@/lib/rules';
import { rangeOfMonth } from './months';

export type WallDay = {
  date: string;
  /** The tithi at sunrise, from 1 to 30. Null where the Sun does not rise and set. */
  tithi: number | null;
  moon: 'full' | 'new' | null;
};

export type WallMonth = {
  days: WallDay[];
  /** The lunar months that its sunrises fall in, in order. */
  lunarMonths: LunarMonth[];
};

const MOONS: Partial<Record<number, WallDay['moon']>> = { 15: 'full', 30: 'new' };

/** A Purnima or Amavasya that touches no sunrise has its Moon on the day that holds it. */
function moonOf(serial: number, nextSerial: number | undefined): WallDay['moon'] {
  const skipped = nextSerial === serial + 2 ? MOONS[indexInCycle(serial + 1, TITHIS)] : undefined;
  return MOONS[indexInCycle(serial, TITHIS)] ?? skipped ?? null;
}

export function wallMonthOf(month: string, place: Place, system: MonthSystem): WallMonth {
  const { from, to } = rangeOfMonth(month);
  const serialOn = (dayNumber: number): number | undefined =>
    attempt(() => tithiSerialAt(dayOn(dayNumber, place).sunrise)).value;
  const days: WallDay[] = [];
  const lunarMonths: LunarMonth[] = [];
  const last = dayNumberOf(to);
  let serial = serialOn(dayNumberOf(from));
  for (let dayNumber = dayNumberOf(from); dayNumber <= last; dayNumber += 1) {
    const date = dateOf(dayNumber);
    const nextSerial = serialOn(dayNumber + 1);
    if (serial === undefined) {
      days.push({ date, tithi: null, moon: null });
    } else {
      days.push({ date, tithi: indexInCycle(serial, TITHIS), moon: moonOf(serial, nextSerial) });
      const lunar = lunarMonthOf(serial);
      const isNamed = lunarMonths.some((each) => each[system] === lunar[system] && each.adhik === lunar.adhik);
      if (!isNamed) lunarMonths.push(lunar);
    }
    serial = nextSerial;
  }
  return { days, lunarMonths };
}

/** An Ekadashi with two fasts is under both its dates. */
export function groupByDate(occurrences: Occurrence[]): Partial<Record<string, Occurrence[]>> {
  const groups: Partial<Record<string, Occurrence[]>> = {};
  for (const occurrence of occurrences) {
    const last = lastDateOf(occurrence);
    (groups[occurrence.date] ??= []).push(occurrence);
    if (last !== occurrence.date) (groups[last] ??= []).push(occurrence);
  }
  return groups;
}
