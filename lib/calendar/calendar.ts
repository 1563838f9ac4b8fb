// What the screens, reminders and widget ask of the calendar: the calculated one with the feed laid over it.
import { addDays, attempt, checkDate, LAST_DATE, makeDate, type Place, yearOf } from '@/lib/engine';
import { FEED_REACH_DAYS, type FeedRecord, overlayFeed } from '@/lib/feed';
import {
  anchorDateOf,
  calculatedBetween,
  type DateRange,
  type Ekadashi,
  fallsIn,
  fastsOf,
  type Occurrence,
} from '@/lib/rules';

export type Calendar = { place: Place; remote: FeedRecord[] };

const widen = ({ from, to }: DateRange, days: number): DateRange => ({
  from: addDays(from, -days),
  to: addDays(to, days),
});

export function observancesBetween(range: DateRange, { place, remote }: Calendar): Occurrence[] {
  const wide = remote.length === 0 ? range : widen(range, FEED_REACH_DAYS);
  const nearby = remote.filter(({ date }) => date >= wide.from && date <= wide.to);
  return overlayFeed(calculatedBetween(wide, place), nearby).filter((occurrence) => fallsIn(occurrence, range));
}

export function observanceById(id: string, calendar: Calendar): Occurrence | undefined {
  const date = anchorDateOf(id);
  if (attempt(() => checkDate(date)).problem) return undefined;
  return observancesBetween(widen({ from: date, to: date }, 3), calendar).find((occurrence) => occurrence.id === id);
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

const DAYS_A_STEP = 31;

/** The first `count` that pass the filter, from today to the end of coverage. It computes no further than it must. */
export function upcomingObservances(
  today: string,
  calendar: Calendar,
  count: number,
  isWanted: (occurrence: Occurrence) => boolean = () => true,
): Occurrence[] {
  const last = coverageOn(today).to;
  const found: Occurrence[] = [];
  for (let from = today; from <= last && found.length < count; from = addDays(from, DAYS_A_STEP)) {
    const to = addDays(from, DAYS_A_STEP - 1);
    const step = observancesBetween({ from, to: to < last ? to : last }, calendar);
    found.push(...step.filter((occurrence) => isWanted(occurrence) && (from === today || occurrence.date >= from)));
  }
  return found.slice(0, count);
}

export type EkadashiOccurrence = Occurrence & { ekadashi: Ekadashi };

export const hasEkadashi = (occurrence: Occurrence): occurrence is EkadashiOccurrence =>
  occurrence.ekadashi !== undefined;

/** The Ekadashi within three days of tomorrow, or one whose Paran may not have closed yet. */
export const ekadashiNear = (today: string, calendar: Calendar): EkadashiOccurrence | undefined =>
  observancesBetween({ from: addDays(today, -2), to: addDays(today, 4) }, calendar).find(hasEkadashi);

export const paranClosesAt = (ekadashi: Ekadashi): number =>
  Math.max(...fastsOf(ekadashi).map((fast) => fast.windowEnd));
