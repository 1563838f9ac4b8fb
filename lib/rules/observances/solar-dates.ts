// Turns the rules that follow a sankranti into dates.
import { attempt, dateOf, indexInCycle, istDayNumberAt, type Place, sankrantiOf, SIGNS } from '@/lib/engine';
import { isNearIndia } from '../today';
import { midNightOf } from './day-parts';
import { type Occurrence, occurrenceId } from './occurrence';
import { onamOf } from './onam';
import { dateAbroad, NEW_DELHI, type Reckoning } from './reckoning';
import { dayNumberAt, dayOn } from './remembered-sky';
import { SANKRANTI_KEYS, type SankrantiRule, SOLAR_FESTIVALS, type SolarFestivalKey } from './solar-table';

const FESTIVALS = Object.entries(SOLAR_FESTIVALS) as [SolarFestivalKey, SankrantiRule][];
const KARKA = 4;
const SIMHA = 5;

/** A sankranti after sunset counts for the next day, except Karka's. */
function dayNumberBy({ sign, isOnCivilDate }: SankrantiRule, sankranti: number, place: Place): number {
  if (isOnCivilDate && isNearIndia(place)) return istDayNumberAt(sankranti);
  const dayNumber = dayNumberAt(sankranti, place);
  const day = dayOn(dayNumber, place);
  // The app knows no time zone abroad, so there the civil date turns in the middle of the night.
  const turnsAt = isOnCivilDate ? midNightOf(day) : sign === KARKA ? day.nextSunrise : day.sunset;
  return sankranti > turnsAt ? dayNumber + 1 : dayNumber;
}

const dateBy = (rule: SankrantiRule, sankranti: number, place: Place): string =>
  dateOf(dayNumberBy(rule, sankranti, place) + (rule.shift ?? 0));

export function solarFestivalsOf(signSerial: number, { place, wants }: Reckoning): Occurrence[] {
  const sign = indexInCycle(signSerial, SIGNS);
  if (sign === SIMHA && wants('onam')) return [onamOf(signSerial, place)];
  return FESTIVALS.filter(([key, rule]) => rule.sign === sign && wants(key)).map(([key, rule]) => {
    const sankranti = sankrantiOf(signSerial);
    const national = dateBy(rule, sankranti, NEW_DELHI);
    const own = dateAbroad(place, (at) => dateBy(rule, sankranti, at));
    return {
      id: occurrenceId(national, key),
      key,
      date: own ?? national,
      type: 'festival',
      sankranti: rule.shift ? undefined : sankranti,
      monthly: key === 'makar-sankranti' ? 'sankranti' : undefined,
      keepsDate: own !== undefined,
    };
  });
}

/** The month's own sankranti day at the place. It is left out where the Sun does not rise and set. */
export function sankrantiVratOf(signSerial: number, { place, wants }: Reckoning): Occurrence[] {
  const sign = indexInCycle(signSerial, SIGNS);
  const key = SANKRANTI_KEYS[sign - 1];
  if (!wants(key)) return [];
  const sankranti = sankrantiOf(signSerial);
  const date = attempt(() => dateBy({ sign }, sankranti, place)).value;
  const id = occurrenceId(dateOf(istDayNumberAt(sankranti)), key);
  return date ? [{ id, key, date, type: 'vrat', sankranti, monthly: 'sankranti', keepsDate: true }] : [];
}
