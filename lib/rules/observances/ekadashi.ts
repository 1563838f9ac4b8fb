import {
  checkPlace,
  dayAfter,
  dayNumberOf,
  indexInCycle,
  lunarMonthOf,
  type Place,
  type SolarDay,
  solarDayOf,
  TITHIS,
  tithiSpanOf,
  yearOf,
} from '@/lib/engine';
import { type Occurrence, rangeOfYear, recurringId, serialsAround } from './occurrence';
import { paranAfter, type Vrat } from './paran';
import { atLastSunrise, daysOfTithi, sunrisesIn } from './selectors';

/** Where householders fast a day earlier than Vaishnavas, `householder` holds that day. */
export type Ekadashi = Vrat & { householder: Vrat | null };

/** By purnimanta month from Chaitra, then adhik: Krishna and Shukla. */
const NAMES = [
  ['papamochani', 'kamada'],
  ['varuthini', 'mohini'],
  ['apara', 'nirjala'],
  ['yogini', 'devshayani'],
  ['kamika', 'putrada'],
  ['aja', 'parivartini'],
  ['indira', 'papankusha'],
  ['rama', 'devutthana'],
  ['utpanna', 'mokshada'],
  ['saphala', 'putrada'],
  ['shattila', 'jaya'],
  ['vijaya', 'amalaki'],
  ['parama', 'padmini'],
] as const;

export type EkadashiKey = `${(typeof NAMES)[number][number]}-ekadashi`;
export const EKADASHI_KEYS: EkadashiKey[] = NAMES.flat().map((name) => `${name}-ekadashi` as const);

export const isEkadashi = (tithiSerial: number): boolean => indexInCycle(tithiSerial, 15) === 11;

function keyOf(tithiSerial: number): EkadashiKey {
  const { adhik, purnimanta } = lunarMonthOf(tithiSerial);
  const [krishna, shukla] = NAMES[adhik ? 12 : purnimanta - 1];
  return `${indexInCycle(tithiSerial, TITHIS) === 11 ? shukla : krishna}-ekadashi`;
}

export function ekadashiOf(tithiSerial: number, place: Place): Occurrence & { ekadashi: Ekadashi } {
  const tithi = tithiSpanOf(tithiSerial);
  const dwadashi = tithiSpanOf(tithiSerial + 1);
  const choice = daysOfTithi(tithi, place);
  const day = atLastSunrise(choice);
  const vratOn = (fastDay: SolarDay): Vrat => paranAfter(fastDay, dayAfter(fastDay, place), dwadashi);
  const isSplit = sunrisesIn(choice).length === 1 && dwadashi.end <= day.nextSunrise;
  const householder = isSplit ? vratOn(solarDayOf(dayNumberOf(day.date) - 1, place)) : null;
  const key = keyOf(tithiSerial);
  return {
    id: recurringId(tithi, key),
    key,
    date: householder?.ekadashiDate ?? day.date,
    type: 'vrat',
    tithi,
    ekadashi: { ...vratOn(day), householder },
  };
}

/** Each fast of an Ekadashi, earlier first. */
export const fastsOf = (ekadashi: Ekadashi): Vrat[] =>
  ekadashi.householder ? [ekadashi.householder, ekadashi] : [ekadashi];

export function ekadashisIn(year: number, place: Place): (Ekadashi & { key: EkadashiKey })[] {
  checkPlace(place);
  return serialsAround(rangeOfYear(year))
    .filter(isEkadashi)
    .map((serial) => ({ ...ekadashiOf(serial, place).ekadashi, key: keyOf(serial) }))
    .filter(({ ekadashiDate }) => yearOf(ekadashiDate) === year);
}
