// Looks ahead from today, and works out no more than it must.
import { addDays } from '@/lib/engine';
import {
  type DateRange,
  DEFAULT_HOUSEHOLD,
  isFollowed,
  isVrat,
  keysOfVrat,
  type MonthlyVrat,
  type ObservanceKey,
  type Occurrence,
  rangeOfYear,
  withPartners,
} from '@/lib/rules';
import { type Calendar, coverageOn, observancesBetween } from './calendar';

/** Visits the rest of the coverage in steps that double, until `isDone` says so. */
function stepAhead(today: string, firstStepDays: number, isDone: (step: DateRange) => boolean): void {
  const last = coverageOn(today).to;
  for (let from = today, days = firstStepDays; from <= last; from = addDays(from, days), days *= 2) {
    const to = addDays(from, days - 1);
    if (isDone({ from, to: to < last ? to : last })) return;
  }
}

/** A month has ten observances or more, as a rule. */
const DAYS_FOR_EACH = 4;

/** The first `count` that pass the filter, from today to the end of coverage. */
export function upcomingObservances(
  today: string,
  calendar: Calendar,
  count: number,
  isWanted: (occurrence: Occurrence) => boolean = () => true,
): Occurrence[] {
  const found: Occurrence[] = [];
  stepAhead(today, Math.min(count + 1, 8) * DAYS_FOR_EACH, (step) => {
    // An Ekadashi with two fasts can lie across two steps.
    const isNew = ({ date }: Occurrence): boolean => step.from === today || date >= step.from;
    found.push(...observancesBetween(step, calendar).filter((each) => isNew(each) && isWanted(each)));
    return found.length >= count;
  });
  return found.slice(0, count);
}

/** The next few that the household keeps. */
export const comingUp = (today: string, calendar: Calendar, count: number): Occurrence[] =>
  upcomingObservances(today, calendar, count, (each) => isFollowed(each, calendar.household ?? DEFAULT_HOUSEHOLD));

function observancesOf(keys: readonly ObservanceKey[], range: DateRange, calendar: Calendar): Occurrence[] {
  const wanted = withPartners(keys);
  return observancesBetween(range, calendar, (key) => wanted.has(key));
}

const standsFor = ({ key: own, replaces }: Occurrence, key: ObservanceKey): boolean =>
  own === key || !!replaces?.some((id) => id.endsWith(`_${key}`));

/** The next day of each key, in date order. A named day counts for the vrat that it stands in for. */
export function nextOfEach(keys: readonly ObservanceKey[], today: string, calendar: Calendar): Occurrence[] {
  const found = new Map<string, Occurrence>();
  let missing = keys;
  stepAhead(today, 32, (step) => {
    for (const occurrence of observancesOf(missing, step, calendar)) {
      const rest = missing.filter((key) => !standsFor(occurrence, key));
      if (rest.length < missing.length) found.set(occurrence.id, occurrence);
      missing = rest;
    }
    return missing.length === 0;
  });
  return [...found.values()];
}

/** Each day of a monthly vrat in a year, the named ones included. */
export const monthlyVratIn = (vrat: MonthlyVrat, year: number, calendar: Calendar): Occurrence[] =>
  observancesOf(keysOfVrat(vrat), rangeOfYear(year), calendar).filter((each) => each.monthly === vrat && isVrat(each));
