// Finds the observance that a stored ref means, after the city, the tradition, the feed or a rule has changed.
import { type Calendar, observanceById, observancesBetween } from '@/lib/calendar';
import { addDays, attempt, checkDate, dayNumberOf } from '@/lib/engine';
import { anchorDateOf, type Occurrence } from '@/lib/rules';
import { perCalendar } from './per-calendar';

/** How far a corrected date is followed. */
export const FOLLOWED_DAYS = 31;

export const idOfRef = (refId: string): string => refId.split('/')[0];
export const partOfRef = (refId: string): string | undefined => refId.split('/')[1];

const nameOf = (id: string): string => id.slice(anchorDateOf(id).length);
const daysBetween = (a: string, b: string): number =>
  Math.abs(dayNumberOf(anchorDateOf(a)) - dayNumberOf(anchorDateOf(b)));

/** A family day or a feed's entry takes a new id when its date is corrected. The nearest of that name is the one. */
function correctedOccurrence(id: string, calendar: Calendar): Occurrence | undefined {
  const date = anchorDateOf(id);
  return observancesBetween({ from: addDays(date, -FOLLOWED_DAYS), to: addDays(date, FOLLOWED_DAYS) }, calendar)
    .filter((each) => (each.family ?? each.feed) && !each.monthly && nameOf(each.id) === nameOf(id))
    .sort((a, b) => daysBetween(a.id, id) - daysBetween(b.id, id))[0];
}

export const occurrenceOf = perCalendar(
  (id, calendar): Occurrence | undefined =>
    attempt(() => {
      checkDate(anchorDateOf(id));
      return observanceById(id, calendar) ?? correctedOccurrence(id, calendar);
    }).value,
);

/** A row that takes over another lies within days of it, so most ids are ruled out without any astronomy. */
const mayMean = (id: string, occurrence: Occurrence): boolean =>
  daysBetween(id, occurrence.id) <= (nameOf(id) === nameOf(occurrence.id) ? FOLLOWED_DAYS : 4);

export const meansOccurrence = (id: string, occurrence: Occurrence, calendar: Calendar): boolean =>
  id === occurrence.id || (mayMean(id, occurrence) && occurrenceOf(id, calendar)?.id === occurrence.id);
