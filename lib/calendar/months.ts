// A civil month is named by any date in it.
import { addDays, dayNumberOf, makeDate, monthOf, weekdayOf, yearOf } from '@/lib/engine';
import type { DateRange } from '@/lib/rules';

/** The first of the month that lies `months` on. */
export function monthStart(date: string, months: number = 0): string {
  const count = yearOf(date) * 12 + monthOf(date) - 1 + months;
  return makeDate(Math.floor(count / 12), (count % 12) + 1, 1);
}

export const rangeOfMonth = (date: string): DateRange => ({
  from: monthStart(date),
  to: addDays(monthStart(date, 1), -1),
});

/** A month's days in rows of seven from Sunday, with null where a day belongs to another month. */
export function weeksOfMonth<Day extends { date: string }>(days: Day[]): (Day | null)[][] {
  const blanks = weekdayOf(dayNumberOf(days[0].date));
  return Array.from({ length: Math.ceil((blanks + days.length) / 7) }, (_, row) =>
    Array.from({ length: 7 }, (_, column) => days[row * 7 + column - blanks] ?? null),
  );
}
