import {
  checkDate,
  dayNumberOf,
  istDateAt,
  istMidnightOf,
  makeDate,
  type Span,
  tithiSerialAt,
  type TithiSpan,
} from '@/lib/engine';
import type { Ekadashi, EkadashiKey } from './ekadashi';
import type { FestivalKey, KeyMoment, ObservanceType, RecurringKey } from './festival-table';

export type ObservanceKey = FestivalKey | RecurringKey | EkadashiKey;

/** One vrat or festival on one date, without its words. */
export type Occurrence = {
  /** "2027-10-29_diwali". It stays the same when a change of city or the feed moves `date`. */
  id: string;
  /** Null for one that only the feed knows. */
  key: ObservanceKey | null;
  date: string;
  type: ObservanceType;
  tithi?: TithiSpan;
  sankranti?: number;
  moment?: KeyMoment;
  ekadashi?: Ekadashi;
  /** What the feed says of it. `otherDate` is the date that lost, where the two disagree. */
  feed?: { name: string; nameHi: string | null; description: string; otherDate: string | null };
};

/** Both ends included. */
export type DateRange = { from: string; to: string };

export const occurrenceId = (anchorDate: string, name: string): string => `${anchorDate}_${name}`;
export const anchorDateOf = (id: string): string => id.slice(0, 10);

/** A recurring vrat's date depends on the city, but the day its tithi begins does not. */
export const recurringId = (tithi: Span, key: ObservanceKey): string => occurrenceId(istDateAt(tithi.start), key);

/** An Ekadashi with a householder day spans two dates. */
export const lastDateOf = (occurrence: Occurrence): string => occurrence.ekadashi?.ekadashiDate ?? occurrence.date;

export const fallsIn = (occurrence: Occurrence, { from, to }: DateRange): boolean =>
  occurrence.date <= to && lastDateOf(occurrence) >= from;

export const byDate = (a: { date: string }, b: { date: string }): number =>
  a.date < b.date ? -1 : a.date > b.date ? 1 : 0;

export function rangeOfYear(year: number): DateRange {
  checkDate(makeDate(year, 1, 1));
  return { from: makeDate(year, 1, 1), to: makeDate(year, 12, 31) };
}

/** No observance lies further than this from its tithi or sankranti. */
const REACH_DAYS = 4;

const instantsAround = ({ from, to }: DateRange): Span => ({
  start: istMidnightOf(dayNumberOf(from) - REACH_DAYS),
  end: istMidnightOf(dayNumberOf(to) + 1 + REACH_DAYS),
});

/** The serials that a count takes on around a range of dates. */
export function serialsAround(range: DateRange, serialAt: (instant: number) => number = tithiSerialAt): number[] {
  const { start, end } = instantsAround(range);
  const first = serialAt(start);
  return Array.from({ length: serialAt(end) - first + 1 }, (_, i) => first + i);
}
