// Finds the observance that a stored ref means, after the city, the tradition, the feed or a rule has changed.
import { type Calendar, observanceById, observancesBetween } from '@/lib/calendar';
import { addDays, attempt, checkDate, dayNumberOf } from '@/lib/engine';
import { anchorDateOf, isPlainMonthly, type Occurrence } from '@/lib/rules';
import { perCalendar } from './per-calendar';

/** How far a corrected date is followed. */
const FOLLOWED_DAYS = 31;

export const idOfRef = (refId: string): string => refId.split('/')[0];
export const partOfRef = (refId: string): string | undefined => refId.split('/')[1];

const nameOf = (id: string): string => id.slice(anchorDateOf(id).length);
const daysBetween = (a: string, b: string): number =>
  Math.abs(dayNumberOf(anchorDateOf(a)) - dayNumberOf(anchorDateOf(b)));

/** A family day or a feed's entry takes a new id when its date is corrected. The nearest of that name is the one. */
function correctedOccurrence(id: string, calendar: Calendar): Occurrence | undefined {
  const date = anchorDateOf(id);
  return observancesBetween({ from: addDays(date, -FOLLOWED_DAYS), to: addDays(date, FOLLOWED_DAYS) }, calendar)
    .filter((each) => each.key === null && nameOf(each.id) === nameOf(id))
    .sort((a, b) => daysBetween(a.id, id) - daysBetween(b.id, id))[0];
}

/** Purnima's fast and its day of bathing are one row in some cities and two in others. The reminder is for the fast. */
export const lastingIdOf = (occurrence: Occurrence): string =>
  (isPlainMonthly(occurrence) && occurrence.replaces?.[0]) || occurrence.id;

export const occurrenceOf = perCalendar(
  (id, calendar): Occurrence | undefined =>
    attempt(() => {
      checkDate(anchorDateOf(id));
      return observanceById(id, calendar) ?? correctedOccurrence(id, calendar);
    }).value,
);

/** A row that takes over another lies within days of it. */
const TAKEOVER_DAYS = 4;

/** Gives a test of whether an id means this occurrence. Most ids are ruled out by their date, without any astronomy. */
export function idTestOf(occurrence: Occurrence, calendar: Calendar): (id: string) => boolean {
  const reach = occurrence.key === null ? FOLLOWED_DAYS : TAKEOVER_DAYS;
  const from = addDays(anchorDateOf(occurrence.id), -reach);
  const to = addDays(anchorDateOf(occurrence.id), reach + 1);
  const mayMean = (id: string): boolean =>
    id >= from && id < to && (occurrence.key !== null || nameOf(id) === nameOf(occurrence.id));
  return (id) => id === occurrence.id || (mayMean(id) && occurrenceOf(id, calendar)?.id === occurrence.id);
}
