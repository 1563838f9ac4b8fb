// Dates and IST times as people say them. A time that is not on the date in view carries its own.
import {
  addDays,
  DAY,
  dayNumberOf,
  dayOfMonth,
  IST_OFFSET,
  istDateAt,
  MINUTE,
  monthOf,
  type Span,
  twoDigits,
  weekdayOf,
  yearOf,
} from '@/lib/engine';
import { nearestMinute } from '@/lib/rules';
import type { Words } from './catalogue';

const weekdayOn = (date: string): number => weekdayOf(dayNumberOf(date));

/** "8 Jan" */
const dayAndMonth = (t: Words, date: string): string => `${dayOfMonth(date)} ${t.dates.shortMonths[monthOf(date) - 1]}`;

/** "8 January" */
export const dayAndFullMonth = (t: Words, date: string): string =>
  `${dayOfMonth(date)} ${t.dates.months[monthOf(date) - 1]}`;

/** "Fri 8 Jan", with the year unless it is that of `today`. */
export const shortDate = (t: Words, date: string, today: string = date): string =>
  `${t.dates.shortWeekdays[weekdayOn(date)]} ${dayAndMonth(t, date)}${yearOf(date) === yearOf(today) ? '' : ` ${yearOf(date)}`}`;

/** "January 2027" */
export const monthAndYear = (t: Words, date: string): string => `${t.dates.months[monthOf(date) - 1]} ${yearOf(date)}`;

/** "Friday, 8 January 2027" */
export const longDate = (t: Words, date: string): string =>
  `${t.dates.weekdays[weekdayOn(date)]}, ${dayOfMonth(date)} ${monthAndYear(t, date)}`;

/** "Tomorrow · Fri 8 Jan" */
export function relativeDate(t: Words, date: string, today: string): string {
  const relative = date === today ? t.dates.today : date === addDays(today, 1) ? t.dates.tomorrow : null;
  return relative ? `${relative} · ${shortDate(t, date, today)}` : shortDate(t, date, today);
}

/** In Hindi, a late-night time takes the date of the evening before it. */
type Clock = { digits: string; period: string; date: string; isLateNight: boolean };

function clockAt(t: Words, instant: number, hasSeconds: boolean): Clock {
  const shown = hasSeconds ? instant : nearestMinute(instant);
  const ist = new Date(shown + IST_OFFSET);
  const hour = ist.getUTCHours();
  const digits = `${hour % 12 || 12}:${twoDigits(ist.getUTCMinutes())}${hasSeconds ? `:${twoDigits(ist.getUTCSeconds())}` : ''}`;
  const isLateNight = hour < t.dates.lateNightEndsAt;
  return { digits, period: t.dates.periodOf(hour), date: istDateAt(isLateNight ? shown - DAY : shown), isLateNight };
}

const dated = (t: Words, text: string, { isLateNight }: Clock, date: string): string =>
  t.dates[isLateNight ? 'datedLateNight' : 'dated'](text, date);

/** A late-night time always names its night, because on either date it could be taken for the other. */
const onDate = (t: Words, text: string, clock: Clock, dateInView: string | undefined): string =>
  dateInView === undefined || (clock.date === dateInView && !clock.isLateNight)
    ? text
    : dated(t, text, clock, dayAndMonth(t, clock.date));

const say = (t: Words, clock: Clock): string => t.dates.clock(clock.digits, clock.period);

/** "1:45 PM", or "1:54 AM, 8 Jan". */
export function time(t: Words, instant: number, dateInView?: string): string {
  const clock = clockAt(t, instant, false);
  return onDate(t, say(t, clock), clock, dateInView);
}

/** "1:54 AM, 8 Jan", whatever date is in view. */
export function timeWithDate(t: Words, instant: number): string {
  const clock = clockAt(t, instant, false);
  return dated(t, say(t, clock), clock, dayAndMonth(t, clock.date));
}

/** "1:54 AM, Fri 8 Jan" */
export function dateAndTime(t: Words, instant: number, today?: string): string {
  const clock = clockAt(t, instant, false);
  return dated(t, say(t, clock), clock, shortDate(t, clock.date, today));
}

/** The date by which the language names an instant. Use it for a date that stands beside or above a bare time. */
export const spokenDateOf = (t: Words, instant: number): string => clockAt(t, instant, false).date;

/** "1:45 – 3:03 PM", or "10:36 PM – 12:19 AM, 22 Dec". Ends that read alike are said once. */
export function timeRange(t: Words, span: Span & { hasSeconds?: boolean }, dateInView?: string): string {
  const from = clockAt(t, span.start, span.hasSeconds ?? false);
  const to = clockAt(t, span.end, span.hasSeconds ?? false);
  if (from.date === to.date && say(t, from) === say(t, to)) return onDate(t, say(t, from), from, dateInView);
  if (dateInView !== undefined && from.date !== to.date) {
    return t.dates.datedRange(onDate(t, say(t, from), from, dateInView), onDate(t, say(t, to), to, from.date));
  }
  const range =
    from.period === to.period
      ? t.dates.clockRange(from.digits, to.digits, to.period)
      : `${say(t, from)} – ${say(t, to)}`;
  return onDate(t, range, from, dateInView);
}

/** "1 h 18 min", between the ends as they are shown. */
export function duration(t: Words, { start, end }: Span): string {
  const minutes = (nearestMinute(end) - nearestMinute(start)) / MINUTE;
  const hours = minutes >= 60 ? [t.dates.hours(Math.floor(minutes / 60))] : [];
  return [...hours, ...(minutes % 60 > 0 || minutes === 0 ? [t.dates.minutes(minutes % 60)] : [])].join(' ');
}
