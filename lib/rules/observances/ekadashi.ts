import { checkPlace, indexInCycle, lunarMonthOf, type Place, TITHIS, yearOf } from '@/lib/engine';
import type { Tradition } from '../household';
import { rangeOfYear, serialsAround } from './date-range';
import { fastDay } from './fast-days';
import { paranAfter, paranClosesAt, shownParan, type Vrat } from './paran';
import { dayFrom, tithiOf } from './remembered-sky';
import { atLastSunrise, daysOfTithi } from './selectors';

export type Fast = Vrat & {
  tradition: Tradition;
  /** The sunrise at which it begins. */
  startsAt: number;
  /** It is on the last day with Ekadashi at sunrise, which is the plain rule that `ekadashisIn` lists. */
  isSpecDay: boolean;
};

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
export const EKADASHI_KEYS: EkadashiKey[] = [...new Set(NAMES.flat())].map((name) => `${name}-ekadashi` as const);

export const isEkadashi = (tithiSerial: number): boolean => indexInCycle(tithiSerial, 15) === 11;

export function ekadashiKeyOf(tithiSerial: number): EkadashiKey {
  const { adhik, purnimanta } = lunarMonthOf(tithiSerial);
  const [krishna, shukla] = NAMES[adhik ? 12 : purnimanta - 1];
  return `${indexInCycle(tithiSerial, TITHIS) === 11 ? shukla : krishna}-ekadashi`;
}

function fastOf(tithiSerial: number, place: Place, tradition: Tradition): Fast {
  const ekadashi = daysOfTithi(tithiOf(tithiSerial), place);
  const day = fastDay(ekadashi, tradition);
  const vrat = paranAfter(day, dayFrom(day, 1, place), tithiOf(tithiSerial + 1), tradition);
  return { ...vrat, tradition, startsAt: day.sunrise, isSpecDay: day.date === atLastSunrise(ekadashi).date };
}

/** The fast of a tradition. With none chosen, the Smartas' and then, if it differs, the Vaishnavas'. */
export function fastsOfEkadashi(tithiSerial: number, place: Place, tradition: Tradition | null): Fast[] {
  const first = fastOf(tithiSerial, place, tradition ?? 'smarta');
  if (tradition) return [first];
  const vaishnava = fastOf(tithiSerial, place, 'vaishnava');
  return vaishnava.ekadashiDate === first.ekadashiDate ? [first] : [first, vaishnava];
}

/** Where a fast stands at an instant. Null before its sunrise and after its Paran. */
export function stageOfFast(fast: Fast, now: number): 'fasting' | 'paranOpen' | null {
  if (now < fast.startsAt || now >= paranClosesAt(fast)) return null;
  const inStrict = now >= shownParan(fast).start && now < fast.windowEnd;
  return inStrict || now >= (fast.alternative?.start ?? Infinity) ? 'paranOpen' : 'fasting';
}

/** One view of each Ekadashi, for those whose date falls in a year. */
function viewsIn<View extends Vrat>(
  year: number,
  place: Place,
  viewOf: (tithiSerial: number) => View,
): (View & { key: EkadashiKey })[] {
  checkPlace(place);
  return serialsAround(rangeOfYear(year))
    .filter(isEkadashi)
    .map((serial) => ({ ...viewOf(serial), key: ekadashiKeyOf(serial) }))
    .filter(({ ekadashiDate }) => yearOf(ekadashiDate) === year);
}

export const fastsIn = (year: number, place: Place, tradition: Tradition): (Fast & { key: EkadashiKey })[] =>
  viewsIn(year, place, (serial) => fastOf(serial, place, tradition));

/** Where householders fast a day before the plain rule's date, `householder` holds that day. */
export type Ekadashi = Vrat & { householder: Vrat | null };

function plainView([first, second]: Fast[]): Ekadashi {
  return second?.isSpecDay ? { ...second, householder: first } : { ...first, householder: null };
}

/** The fasts on the last day with Ekadashi at sunrise, each of which is the Smartas' or the Vaishnavas'. */
export const ekadashisIn = (year: number, place: Place): (Ekadashi & { key: EkadashiKey })[] =>
  viewsIn(year, place, (serial) => plainView(fastsOfEkadashi(serial, place, null)));
