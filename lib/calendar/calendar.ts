// What the screens, reminders and widget ask of the calendar: the calculated one with the feed laid over it.
import { addDays, attempt, checkDate, istDateAt, LAST_DATE, makeDate, type Place, yearOf } from '@/lib/engine';
import { FEED_REACH_DAYS, type FeedRecord, overlayFeed } from '@/lib/feed';
import {
  anchorDateOf,
  byDate,
  calculatedAround,
  comingFamilyDates,
  type DateRange,
  eclipsesBetween,
  fallsIn,
  type FamilyDate,
  type FamilyDay,
  familyDatesBetween,
  type Household,
  type KeyFilter,
  type Occurrence,
  occurrenceId,
  oneRowEach,
  rankOf,
  splitByFast,
} from '@/lib/rules';

export type Calendar = { place: Place; remote: FeedRecord[]; household?: Household; familyDays?: FamilyDay[] };

const widen = ({ from, to }: DateRange, days: number): DateRange => ({
  from: addDays(from, -days),
  to: addDays(to, days),
});

const inOrder = (a: Occurrence, b: Occurrence): number => byDate(a, b) || rankOf(a) - rankOf(b);

function vratsAndFestivals(range: DateRange, { place, remote, household }: Calendar, wants?: KeyFilter): Occurrence[] {
  const wide = widen(range, FEED_REACH_DAYS);
  const nearby = remote.filter(({ date }) => date >= wide.from && date <= wide.to);
  const calculated = calculatedAround(nearby.length > 0 ? wide : range, place, household, wants);
  return oneRowEach(overlayFeed(calculated, nearby));
}

function eclipses(range: DateRange, { place }: Calendar, wants?: KeyFilter): Occurrence[] {
  if (wants && !wants('solar-eclipse') && !wants('lunar-eclipse')) return [];
  return eclipsesBetween(range, place).map((eclipse) => {
    const key = eclipse.body === 'sun' ? 'solar-eclipse' : 'lunar-eclipse';
    return { id: occurrenceId(istDateAt(eclipse.peak), key), key, date: eclipse.date, type: 'eclipse', eclipse };
  });
}

function familyOccurrence(family: FamilyDate): Occurrence {
  const { id, date, tithi } = family;
  return { id, key: null, date, type: 'family', tithi, family };
}

const familyDays = (range: DateRange, { place, familyDays: days = [] }: Calendar): Occurrence[] =>
  familyDatesBetween(range, days, place).map(familyOccurrence);

/** The next dates of every family day, however far off the first one is. */
export const comingFamilyDays = (today: string, { place, familyDays: days = [] }: Calendar): Occurrence[] =>
  comingFamilyDates(today, days, place).map(familyOccurrence);

/** Everything in a range, by date, and the most important first within a day. With `wants`, only those keys. */
export function observancesBetween(range: DateRange, calendar: Calendar, wants?: KeyFilter): Occurrence[] {
  const all = [
    ...vratsAndFestivals(range, calendar, wants),
    ...eclipses(range, calendar, wants),
    ...(wants ? [] : familyDays(range, calendar)),
  ];
  return all.filter((each) => fallsIn(each, range) && (!wants || (each.key && wants(each.key)))).sort(inOrder);
}

/** One day's observances. Of an Ekadashi with two fasts it gives that day's, which says whose it is. */
export const observancesOn = (date: string, calendar: Calendar): Occurrence[] =>
  observancesBetween({ from: date, to: date }, calendar)
    .flatMap(splitByFast)
    .filter((occurrence) => occurrence.date === date);

/** Nearly all lie within the first of these of their id's date. Abroad, one kept on a weekday can be a week away. */
const DAYS_FROM_ID = [3, 8];

/** It also finds the row that has taken an id's place. */
export function observanceById(id: string, calendar: Calendar): Occurrence | undefined {
  const date = calendar.remote.find((entry) => entry.id === id)?.date ?? anchorDateOf(id);
  if (attempt(() => checkDate(date)).problem) return undefined;
  for (const days of DAYS_FROM_ID) {
    const near = observancesBetween(widen({ from: date, to: date }, days), calendar);
    const found = near.find((each) => each.id === id) ?? near.find((each) => each.replaces?.includes(id));
    if (found) return found;
  }
  return undefined;
}

/** This year and the next. */
export function coverageOn(today: string): DateRange {
  const year = yearOf(today);
  return { from: makeDate(year, 1, 1), to: makeDate(Math.min(year + 1, yearOf(LAST_DATE)), 12, 31) };
}

export function isCovered(date: string, today: string): boolean {
  const { from, to } = coverageOn(today);
  return date >= from && date <= to;
}
