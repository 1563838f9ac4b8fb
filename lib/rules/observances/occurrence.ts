import { istDateAt, type Span, type TithiSpan } from '@/lib/engine';
import type { FamilyDate } from '../family/family-dates';
import type { MonthlyVrat, Tradition } from '../household';
import type { Eclipse } from '../periods/eclipses';
import type { DateRange } from './date-range';
import type { Fast } from './ekadashi';
import type { ObservanceKey } from './keys';
import type { ObservanceType, Run } from './tithi-rule';

export type OccurrenceType = ObservanceType | 'eclipse' | 'family';

/** One vrat, festival, eclipse or family day on one date, without its words. */
export type Occurrence = {
  /** "2027-10-29_diwali". It stays the same when the city, the tradition or the feed moves `date`. */
  id: string;
  /** Null for a family day, and for one that only the feed knows. */
  key: ObservanceKey | null;
  date: string;
  type: OccurrenceType;
  tithi?: TithiSpan;
  sankranti?: number;
  /** The month that it is named by, from 1 for Chaitra, in the household's own system. */
  month?: { index: number; adhik: boolean };
  /** An Ekadashi has the household's fast. Until a tradition is chosen, it has the Vaishnavas' too where that differs. */
  fasts?: Fast[];
  /** Whose day this is, where two are shown. */
  whose?: Tradition;
  /** A festival that counts as a vrat too. */
  isFasted?: boolean;
  /** A lesser day of a run. The calendar lists it, but Coming up and the reminder switches pass it over. */
  isMinor?: boolean;
  /** The monthly vrat that it is, or that it stands in for. */
  monthly?: MonthlyVrat;
  run?: Run;
  /** The ids of the rows that it stands in for. */
  replaces?: string[];
  /** Its date was worked for the place or the tradition, so the feed does not move it. */
  keepsDate?: boolean;
  eclipse?: Eclipse;
  family?: FamilyDate;
  /** What the feed says of it. A null `name` leaves ours. `otherDate` is the date that lost, where the two disagree. */
  feed?: { name: string | null; nameHi: string | null; description: string; otherDate: string | null };
};

export const occurrenceId = (anchorDate: string, name: string): string => `${anchorDate}_${name}`;
export const anchorDateOf = (id: string): string => id.slice(0, 10);

/** A recurring vrat's date depends on the city, but the day its tithi begins does not. */
export const recurringId = (tithi: Span, name: string): string => occurrenceId(istDateAt(tithi.start), name);

/** An Ekadashi with two fasts spans two dates. */
export const lastDateOf = ({ date, fasts }: Occurrence): string => fasts?.[1]?.ekadashiDate ?? date;

export const fallsIn = (occurrence: Occurrence, { from, to }: DateRange): boolean =>
  occurrence.date <= to && lastDateOf(occurrence) >= from;

/** An Ekadashi with two fasts as one occurrence for each. Both keep its id. */
export function splitByFast(occurrence: Occurrence): Occurrence[] {
  const { fasts = [] } = occurrence;
  if (fasts.length < 2) return [occurrence];
  return fasts.map((fast) => ({ ...occurrence, date: fast.ekadashiDate, fasts: [fast], whose: fast.tradition }));
}
