// Turns the rule tables into dates.
import {
  addDays,
  attempt,
  indexInCycle,
  istDayNumberAt,
  lunarMonthOf,
  type Place,
  sankrantiOf,
  SIGNS,
  signSerialAt,
  solarDayOf,
  TITHIS,
  tithiSpanOf,
} from '@/lib/engine';
import { ekadashiOf, isEkadashi } from './ekadashi';
import {
  type FestivalKey,
  LUNAR_FESTIVALS,
  RECURRING_VRATS,
  type RecurringKey,
  type SankrantiRule,
  SOLAR_FESTIVALS,
  type TithiRule,
} from './festival-table';
import {
  byDate,
  type DateRange,
  fallsIn,
  type Occurrence,
  occurrenceId,
  rangeOfYear,
  recurringId,
  serialsAround,
} from './occurrence';
import { daysOfTithi } from './selectors';

/** National lists of festivals are worked for the capital, and so are ours. */
const NEW_DELHI: Place = { lat: 28.64, lon: 77.22 };

const LUNAR = Object.entries(LUNAR_FESTIVALS) as [FestivalKey, TithiRule][];
const SOLAR = Object.entries(SOLAR_FESTIVALS) as [FestivalKey, SankrantiRule][];
const RECURRING = Object.entries(RECURRING_VRATS) as [RecurringKey, TithiRule][];

function isItsMonth({ month, prefersAdhik }: TithiRule, tithiSerial: number): boolean {
  if (month === undefined) return true;
  const { amanta, adhik, kshaya } = lunarMonthOf(tithiSerial);
  if (month !== amanta) return kshaya && month === (amanta % SIGNS) + 1;
  return prefersAdhik ? !lunarMonthOf(tithiSerial - TITHIS).adhik : !adhik;
}

function onTithi(rules: [FestivalKey | RecurringKey, TithiRule][], serial: number, place: Place): Occurrence[] {
  const index = indexInCycle(serial, TITHIS);
  const due = rules.filter((row) => row[1].tithi === index && isItsMonth(row[1], serial));
  if (due.length === 0) return [];
  const choice = daysOfTithi(tithiSpanOf(serial), place);
  return due.map(([key, { month, on, type = 'festival', moment, shift }]) => {
    const date = addDays(on(choice).date, shift ?? 0);
    const id = month === undefined ? recurringId(choice.tithi, key) : occurrenceId(date, key);
    // A day that is counted from another's tithi has none of its own to show.
    return { id, key, date, type, moment, tithi: shift ? undefined : choice.tithi };
  });
}

const onSankranti = (signSerial: number): Occurrence[] =>
  SOLAR.filter(([, { sign }]) => sign === indexInCycle(signSerial, SIGNS)).map(([key, { waitsAfterSunset, shift }]) => {
    const sankranti = sankrantiOf(signSerial);
    const day = solarDayOf(istDayNumberAt(sankranti), NEW_DELHI);
    const date = addDays(day.date, (waitsAfterSunset && sankranti > day.sunset ? 1 : 0) + (shift ?? 0));
    return { id: occurrenceId(date, key), key, date, type: 'festival', sankranti: shift ? undefined : sankranti };
  });

const festivalsAround = (range: DateRange, tithiSerials: number[]): Occurrence[] => [
  ...serialsAround(range, signSerialAt).flatMap(onSankranti),
  ...tithiSerials.flatMap((serial) => onTithi(LUNAR, serial, NEW_DELHI)),
];

const vratsOnTithi = (serial: number, place: Place): Occurrence[] =>
  isEkadashi(serial) ? [ekadashiOf(serial, place)] : onTithi(RECURRING, serial, place);

const inOrder = (occurrences: Occurrence[], range: DateRange): Occurrence[] =>
  occurrences.filter((occurrence) => fallsIn(occurrence, range)).sort(byDate);

/** The year's festivals, which are the same in every city. */
export function festivalsIn(year: number): Occurrence[] {
  const range = rangeOfYear(year);
  return inOrder(festivalsAround(range, serialsAround(range)), range);
}

/** Festivals, then the city's recurring vrats. Vrats are left out where the Sun does not rise and set. */
export function calculatedBetween(range: DateRange, place: Place): Occurrence[] {
  const serials = serialsAround(range);
  const vrats = serials.flatMap((serial) => attempt(() => vratsOnTithi(serial, place)).value ?? []);
  return inOrder([...festivalsAround(range, serials), ...vrats], range);
}
