// A civil month is named by any date in it.
import { addDays, dateOf, dayNumberOf, makeDate, monthOf, weekdayOf, yearOf } from '@/lib/engine';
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

/** Rows of seven from Sunday, with null where a day belongs to another month. */
export function weeksOfMonth(date: string): (string | null)[][] {
  const first = dayNumberOf(monthStart(date));
  const end = dayNumberOf(monthStart(date, 1));
  const sunday = first - weekdayOf(first);
  return Array.from({ length: Math.ceil((end - sunday) / 7) }, (_, row) =>
    Array.from({ length: 7 }, (_, column) => sunday + row * 7 + column).map((day) =>
      day >= first && day < end ? dateOf(day) : null,
    ),
  );
}
