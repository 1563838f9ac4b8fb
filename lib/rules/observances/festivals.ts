// The calculated calendar of a range of dates or of a year.
import { checkPlace, type Place, signSerialAt } from '@/lib/engine';
import { DEFAULT_HOUSEHOLD, type Household, type Tradition } from '../household';
import { byDate, type DateRange, rangeOfYear, serialsAround } from './date-range';
import { type KeyFilter, TITHI_RULES } from './keys';
import { festivalsOn, runDaysOn, withSmartaDay } from './lunar-dates';
import { vratsOn } from './monthly-dates';
import { fallsIn, type Occurrence } from './occurrence';
import { NEW_DELHI, type Reckoning } from './reckoning';
import { sankrantiVratOf, solarFestivalsOf } from './solar-dates';

const everyKey: KeyFilter = () => true;

type Serials = { tithis: number[]; signs: number[] };

const serialsFor = (range: DateRange): Serials => ({
  tithis: serialsAround(range),
  signs: serialsAround(range, signSerialAt),
});

function festivalsAmong({ tithis, signs }: Serials, reckoning: Reckoning): Occurrence[] {
  const last = tithis[tithis.length - 1];
  const isOnWeekday: KeyFilter = (key) => !!TITHI_RULES[key]?.isOnWeekday && reckoning.wants(key);
  return [
    ...signs.flatMap((serial) => solarFestivalsOf(serial, reckoning)),
    ...tithis.flatMap((serial) => festivalsOn(serial, reckoning)),
    // One that is kept on a weekday can come a week before its tithi, which is further than the serials reach.
    ...[1, 2, 3, 4, 5].flatMap((ahead) => festivalsOn(last + ahead, { ...reckoning, wants: isOnWeekday })),
  ];
}

const vratsAmong = ({ tithis, signs }: Serials, reckoning: Reckoning): Occurrence[] => [
  ...tithis.flatMap((serial) => vratsOn(serial, reckoning)),
  ...signs.flatMap((serial) => sankrantiVratOf(serial, reckoning)),
];

const inOrder = (occurrences: Occurrence[], range: DateRange): Occurrence[] =>
  occurrences.filter((occurrence) => fallsIn(occurrence, range)).sort(byDate);

/** The year's festivals. In India they have their national dates, and abroad they are worked for the place. */
export function festivalsIn(year: number, place: Place = NEW_DELHI, tradition: Tradition | null = null): Occurrence[] {
  const range = rangeOfYear(year);
  checkPlace(place);
  return inOrder(festivalsAmong(serialsFor(range), { ...DEFAULT_HOUSEHOLD, tradition, place, wants: everyKey }), range);
}

/** Every monthly vrat of a year, before any is replaced by a named day or joined to another. */
export function vratsIn(year: number, place: Place, household: Household = DEFAULT_HOUSEHOLD): Occurrence[] {
  const range = rangeOfYear(year);
  checkPlace(place);
  return inOrder(vratsAmong(serialsFor(range), { ...household, place, wants: everyKey }), range);
}

/**
 * Festivals, then the days of their runs, then monthly vrats, before `oneRowEach` has joined any. It reaches a few days
 * past both ends of the range, so that a named day and the vrat that it replaces always come together.
 */
export function calculatedAround(
  range: DateRange,
  place: Place,
  household: Household = DEFAULT_HOUSEHOLD,
  wants: KeyFilter = everyKey,
): Occurrence[] {
  const serials = serialsFor(range);
  const reckoning = { ...household, place, wants };
  return [
    ...festivalsAmong(serials, reckoning).flatMap((festival) => withSmartaDay(festival, reckoning)),
    ...serials.tithis.flatMap((serial) => runDaysOn(serial, reckoning)),
    // Makar Sankranti is among the festivals already.
    ...vratsAmong(serials, reckoning).filter(({ key }) => key !== 'makar-sankranti'),
  ];
}
