import type { DateRange } from '../observances/date-range';
import { type EmptyRange, nextFoundDay, whyEmpty } from './empty-range';
import { type DaySearch, findDays, type FoundDay } from './find-days';

/** Why a range has no day, and the next day that there is. */
export type NoDays = { empty: EmptyRange; next: FoundDay | null };
export type Shortlist = { days: FoundDay[]; none?: NoDays };

/** The whole answer of Find a day, for the screen and for its shared text. */
export function shortlistOf(range: DateRange, search: DaySearch): Shortlist {
  const days = findDays(range, search);
  return days.length > 0
    ? { days }
    : { days, none: { empty: whyEmpty(range, search), next: nextFoundDay(range.to, search) } };
}
