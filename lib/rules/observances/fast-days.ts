// The day on which each tradition keeps an Ekadashi.
import { indexInCycle, nakshatraAt, type SolarDay, TITHIS } from '@/lib/engine';
import type { Tradition } from '../household';
import { arunodaya } from './day-parts';
import { dayFrom, tithiOf } from './remembered-sky';
import { atLastSunrise, daysOfTithi, type Selector, sunrisesIn, type TithiDays } from './selectors';

/** The days whose sunrise falls in the tithi that comes some steps after the Ekadashi. */
const sunrisesAfter = ({ tithi, place }: TithiDays, steps: number): SolarDay[] =>
  sunrisesIn(daysOfTithi(tithiOf(tithi.serial + steps), place));

/** Householders fast a day early rather than have no Dwadashi in which to break the fast. */
function smartaDay(ekadashi: TithiDays): SolarDay {
  const day = atLastSunrise(ekadashi);
  const losesDwadashi = sunrisesIn(ekadashi).length === 1 && tithiOf(ekadashi.tithi.serial + 1).end <= day.nextSunrise;
  return losesDwadashi ? dayFrom(day, -1, ekadashi.place) : day;
}

/** A day is pure if Dashami has ended before its arunodaya. */
const pureDays = (ekadashi: TithiDays): SolarDay[] =>
  sunrisesIn(ekadashi).filter((day) => ekadashi.tithi.start <= arunodaya(day).start);

function vaishnavaDay(ekadashi: TithiDays): SolarDay {
  const pure = pureDays(ekadashi);
  const dwadashis = sunrisesAfter(ekadashi, 1);
  const moves = pure.length === 0 || (pure.length === 1 && dwadashis.length === 2);
  return (moves && dwadashis[0]) || atLastSunrise(ekadashi);
}

/** Rohini, Punarvasu, Pushya and Shravan. */
const MAHADVADASHI_NAKSHATRAS = [4, 7, 8, 22];

function isMahadvadashi(day: SolarDay, ekadashi: TithiDays): boolean {
  const { serial } = ekadashi.tithi;
  if (sunrisesAfter(ekadashi, 4).length === 2) return true;
  if (indexInCycle(serial, TITHIS) > 15 || tithiOf(serial + 1).end <= day.sunset) return false;
  const nakshatra = nakshatraAt(day.sunrise);
  return MAHADVADASHI_NAKSHATRAS.includes(nakshatra) && nakshatra === nakshatraAt(day.nextSunrise);
}

function iskconDay(ekadashi: TithiDays): SolarDay {
  const [dwadashi] = sunrisesAfter(ekadashi, 1);
  const moves = pureDays(ekadashi).length === 1 && dwadashi && isMahadvadashi(dwadashi, ekadashi);
  return moves ? dwadashi : vaishnavaDay(ekadashi);
}

const FAST_DAYS: Record<Tradition, (ekadashi: TithiDays) => SolarDay> = {
  smarta: smartaDay,
  vaishnava: vaishnavaDay,
  iskcon: iskconDay,
};

/** The household's fast, else the Smartas'. */
export const fastDay: Selector = (ekadashi, tradition) => FAST_DAYS[tradition ?? 'smarta'](ekadashi);
