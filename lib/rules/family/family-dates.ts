// Turns family tithis into dates.
import {
  addDays,
  attempt,
  checkPlace,
  dayNumberOf,
  indexInCycle,
  istMidnightOf,
  LAST_DATE,
  type Place,
  type SolarDay,
  type Span,
  TITHIS,
  type TithiSpan,
} from '@/lib/engine';
import { byDate, type DateRange, rangeOfYear, serialsAround } from '../observances/date-range';
import { aparahna } from '../observances/day-parts';
import { recurringId } from '../observances/occurrence';
import { tithiOf } from '../observances/remembered-sky';
import { shraddhDayOf, sunriseDayOf } from '../observances/selectors';
import { isItsMonth } from '../observances/tithi-rows';
import { overlaps, shared } from '../spans';
import type { FamilyDay, FamilyKind, FamilyTithi, LunarDate } from './family-day';

/** One family day on one date. */
export type FamilyDate = {
  /** "2027-03-13_family-<uuid>", by the day on which the tithi begins, so that no change of city alters it. */
  id: string;
  date: string;
  tithi: TithiSpan;
  day: FamilyDay;
  /** True for a shraddh's second date of the year, in Pitru Paksha. */
  isPitruPaksha: boolean;
  /** When a shraddh is performed. It is cut to the tithi, and stands whole if the tithi misses it. */
  aparahna: (Span & { missesTithi: boolean }) | null;
};

const BHADRAPAD = 6;
const PURNIMA = 15;

const dayKept = (kind: FamilyKind, serial: number, place: Place): SolarDay =>
  (kind === 'shraddh' ? shraddhDayOf : sunriseDayOf)(serial, place);

/** Those of a run of tithi serials on which a lunar date falls. */
function serialsOf({ month, adhik, tithi }: LunarDate, run: number[]): number[] {
  const found: number[] = [];
  for (let i = indexInCycle(tithi - 1 - run[0], TITHIS) - 1; i < run.length; i += TITHIS) {
    if (isItsMonth({ month, prefersAdhik: adhik || undefined }, run[i])) found.push(run[i]);
  }
  return found;
}

/** Pitru Paksha has one day for each tithi number, whichever its paksh, from Purnima to Amavasya. */
const pitruPakshaDateOf = ({ tithi }: LunarDate): LunarDate => ({
  month: BHADRAPAD,
  tithi: tithi < PURNIMA ? tithi + PURNIMA : tithi,
});

const isWithin = (date: string, { from, to }: DateRange): boolean => date >= from && date <= to;

/** A civil year holds a lunar date once as a rule, but may hold it twice or not at all. */
export function familyDatesIn(year: number, entry: FamilyTithi, place: Place): string[] {
  checkPlace(place);
  const range = rangeOfYear(year);
  return serialsOf(entry, serialsAround(range))
    .map((serial) => dayKept(entry.kind, serial, place).date)
    .filter((date) => isWithin(date, range));
}

function aparahnaOf(day: SolarDay, tithi: Span): FamilyDate['aparahna'] {
  const whole = aparahna(day);
  return overlaps(whole, tithi) ? { ...shared(whole, tithi), missesTithi: false } : { ...whole, missesTithi: true };
}

/** The tithi of the event itself began before this many days had passed, wherever its sunrise was taken. */
const ORIGIN_DAYS = 2;

const comesAfterOrigin = ({ origin }: FamilyDay, tithi: Span): boolean =>
  !origin || tithi.start >= istMidnightOf(dayNumberOf(origin.date) + ORIGIN_DAYS);

/** In date order. A date is left out where the Sun does not rise and set. */
export function familyDatesBetween(range: DateRange, days: FamilyDay[], place: Place): FamilyDate[] {
  if (days.length === 0) return [];
  const run = serialsAround(range);
  const found: FamilyDate[] = [];

  function add(day: FamilyDay, serial: number, isPitruPaksha: boolean): void {
    const tithi = tithiOf(serial);
    const kept = comesAfterOrigin(day, tithi) && attempt(() => dayKept(day.kind, serial, place)).value;
    if (!kept || !isWithin(kept.date, range)) return;
    found.push({
      id: recurringId(tithi, `family-${day.id}`),
      date: kept.date,
      tithi,
      day,
      isPitruPaksha,
      aparahna: day.kind === 'shraddh' ? aparahnaOf(kept, tithi) : null,
    });
  }

  for (const day of days) {
    const yearly = serialsOf(day, run);
    for (const serial of yearly) add(day, serial, false);
    if (day.kind !== 'shraddh') continue;
    for (const serial of serialsOf(pitruPakshaDateOf(day), run)) if (!yearly.includes(serial)) add(day, serial, true);
  }
  return found.sort(byDate);
}

/** A lunar year with an adhik month has 385 days, and an entry that follows adhik months can wait a month more. */
const LONGEST_WAIT_DAYS = 420;

/** The dates from one onwards that are sure to hold every lunar date. */
export function lunarYearFrom(from: string): DateRange {
  const to = addDays(from, LONGEST_WAIT_DAYS);
  return { from, to: to < LAST_DATE ? to : LAST_DATE };
}

/** Each entry's dates for a little over a year from today, or from its origin if that is still to come. */
export function comingFamilyDates(today: string, days: FamilyDay[], place: Place): FamilyDate[] {
  const startOf = ({ origin }: FamilyDay): string => (origin && origin.date > today ? origin.date : today);
  const begun = days.filter((day) => startOf(day) === today);
  const ahead = days.filter((day) => startOf(day) !== today);
  return [
    ...familyDatesBetween(lunarYearFrom(today), begun, place),
    ...ahead.flatMap((day) => familyDatesBetween(lunarYearFrom(startOf(day)), [day], place)),
  ].sort(byDate);
}

export type NextFamilyDate = { day: FamilyDay; next?: FamilyDate };

/** Each entry with its next yearly date, soonest first. Those that have none come last. */
export function nextFamilyDates(today: string, days: FamilyDay[], place: Place): NextFamilyDate[] {
  const waiting = new Set(days);
  const dated = comingFamilyDates(today, days, place).filter((each) => !each.isPitruPaksha && waiting.delete(each.day));
  return [...dated.map((next) => ({ day: next.day, next })), ...Array.from(waiting, (day) => ({ day }))];
}
