// Finds the lunar date of a civil one, and names its month in either system.
import {
  checkDate,
  indexInCycle,
  istInstantOf,
  istMidnightOf,
  lunarMonthOf,
  pakshOf,
  type Place,
  SIGNS,
  solarDayOf,
  TITHIS,
  tithiSerialAt,
  type TithiSpan,
  tithiSpanOf,
} from '@/lib/engine';
import type { MonthSystem } from '../household';
import type { LunarDate, Origin } from './family-day';

function lunarDateOfSerial(serial: number): Required<LunarDate> {
  const { amanta, adhik } = lunarMonthOf(serial);
  return { month: amanta, adhik, tithi: indexInCycle(serial, TITHIS) };
}

/** The tithi in force at the time given, or at sunrise if there is none. */
export function lunarDateOf({ date, time }: Origin, place: Place): Required<LunarDate> {
  const dayNumber = checkDate(date);
  return lunarDateOfSerial(tithiSerialAt(time ? istInstantOf(dayNumber, time) : solarDayOf(dayNumber, place).sunrise));
}

/** Every tithi that touches a civil date, in order. */
export function tithisOnDate(date: string): TithiSpan[] {
  const dayNumber = checkDate(date);
  const first = tithiSerialAt(istMidnightOf(dayNumber));
  const last = tithiSerialAt(istMidnightOf(dayNumber + 1) - 1);
  return Array.from({ length: last - first + 1 }, (_, i) => tithiSpanOf(first + i));
}

/** In purnimanta, Krishna paksh takes the next month's name, except in an adhik month. */
const monthsAhead = ({ tithi, adhik }: LunarDate, system: MonthSystem): number =>
  system === 'purnimanta' && pakshOf(tithi) === 'Krishna' && !adhik ? 1 : 0;

/** The month that a household would name for a stored date. */
export const monthInSystem = (stored: LunarDate, system: MonthSystem): number =>
  indexInCycle(stored.month - 1 + monthsAhead(stored, system), SIGNS);

/** The month to store for a date that a household named in its own system. */
export const amantaMonthOf = (named: LunarDate, system: MonthSystem): number =>
  indexInCycle(named.month - 1 - monthsAhead(named, system), SIGNS);
