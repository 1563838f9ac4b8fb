import { checkDate, dayNumberOf, istMidnightOf, makeDate, tithiSerialAt } from '@/lib/engine';

/** Both ends included. */
export type DateRange = { from: string; to: string };

export const byDate = (a: { date: string }, b: { date: string }): number =>
  a.date < b.date ? -1 : a.date > b.date ? 1 : 0;

export function rangeOfYear(year: number): DateRange {
  checkDate(makeDate(year, 1, 1));
  return { from: makeDate(year, 1, 1), to: makeDate(year, 12, 31) };
}

/** But for one that is kept on a weekday, no observance lies further than this from its tithi or sankranti. */
const REACH_DAYS = 4;

/** The serials that a count takes on around a range of dates. */
export function serialsAround(
  { from, to }: DateRange,
  serialAt: (instant: number) => number = tithiSerialAt,
): number[] {
  const first = serialAt(istMidnightOf(dayNumberOf(from) - REACH_DAYS));
  const last = serialAt(istMidnightOf(dayNumberOf(to) + 1 + REACH_DAYS));
  return Array.from({ length: last - first + 1 }, (_, i) => first + i);
}
