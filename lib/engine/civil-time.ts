// An instant is epoch milliseconds, a date is "YYYY-MM-DD", and a day number counts dates from 1970-01-01.
import { PanchangError } from './errors';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Fixed in every year, unlike the Asia/Kolkata zone, which differs before 1906 and in 1941–45. */
export const IST_OFFSET = 330 * MINUTE;

export const FIRST_DATE = '1900-01-01';
export const LAST_DATE = '2100-12-31';

/** Half-open: it holds `start` but not `end`. */
export type Span = { start: number; end: number };

const DATE_SHAPE = /^\d{4}-\d\d-\d\d$/;
export const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

export function dateOf(dayNumber: number): string {
  const utc = new Date(dayNumber * DAY);
  return `${utc.getUTCFullYear()}-${twoDigits(utc.getUTCMonth() + 1)}-${twoDigits(utc.getUTCDate())}`;
}

export const yearOf = (date: string): number => Number(date.slice(0, 4));
export const monthOf = (date: string): number => Number(date.slice(5, 7));
export const dayOfMonth = (date: string): number => Number(date.slice(8));
export const makeDate = (year: number, month: number, day: number): string =>
  `${year}-${twoDigits(month)}-${twoDigits(day)}`;

export const dayNumberOf = (date: string): number => Date.UTC(yearOf(date), monthOf(date) - 1, dayOfMonth(date)) / DAY;
export const addDays = (date: string, days: number): string => dateOf(dayNumberOf(date) + days);

/** 0 is Sunday. */
export const weekdayOf = (dayNumber: number): number => (((dayNumber + 4) % 7) + 7) % 7;

export const istDayNumberAt = (instant: number): number => Math.floor((instant + IST_OFFSET) / DAY);
export const istDateAt = (instant: number): string => dateOf(istDayNumberAt(instant));
export const istMidnightOf = (dayNumber: number): number => dayNumber * DAY - IST_OFFSET;

/** The IST clock at an instant, as "HH:mm". */
export const istClockAt = (instant: number): string => new Date(instant + IST_OFFSET).toISOString().slice(11, 16);

/** The instant at which the IST clock reads "HH:mm" on a day. */
export const istInstantOf = (dayNumber: number, clock: string): number =>
  istMidnightOf(dayNumber) + Number(clock.slice(0, 2)) * HOUR + Number(clock.slice(3)) * MINUTE;

/** The day number of a date from outside, which must exist and lie in 1900–2100. */
export function checkDate(date: string): number {
  const isShaped = typeof date === 'string' && DATE_SHAPE.test(date);
  if (isShaped && (date < FIRST_DATE || date > LAST_DATE)) {
    throw new PanchangError('date-out-of-range', `${date} is outside 1900–2100`);
  }
  const dayNumber = isShaped ? dayNumberOf(date) : NaN;
  if (!isShaped || dateOf(dayNumber) !== date) {
    throw new PanchangError('invalid-date', `${String(date)} is not a date of the form YYYY-MM-DD`);
  }
  return dayNumber;
}

export function checkInstant(instant: number): void {
  if (!Number.isFinite(instant)) throw new PanchangError('invalid-date', `${String(instant)} is not an instant`);
  if (instant < istMidnightOf(dayNumberOf(FIRST_DATE)) || instant >= istMidnightOf(dayNumberOf(LAST_DATE) + 1)) {
    throw new PanchangError('date-out-of-range', `${instant} is outside 1900–2100`);
  }
}
