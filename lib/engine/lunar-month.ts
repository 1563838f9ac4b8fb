import { indexInCycle, TITHIS } from './elements';
import { centuriesUntil, MEAN_ELONGATION, MEAN_SUN, sunMeanAnomalyAt } from './longitudes';
import { SIGNS, signSerialAt, tithiSpanOf } from './sky-events';

/** Months count from 1, Chaitra. A kshaya month also bears the name that follows its own. */
export type LunarMonth = { amanta: number; purnimanta: number; adhik: boolean; kshaya: boolean };
export type Samvat = { vikram: number; shaka: number };

const DEGREES_PER_SIGN = 360 / SIGNS;
/** A true new moon is within 15 hours of the mean one, in which the Sun moves under 0.7°. */
const SURE_MARGIN_DEGREES = 0.8;
/** The Vikram year in which the Sun's longitude, counted on from J2000, is in its first turn. */
const VIKRAM_AT_J2000 = 2056;
const SHAKA_BEHIND_VIKRAM = 135;

/** At most 2,500 small entries over 1900–2100. */
const signAtNewMoon = new Map<number, number>();

function findSignAtNewMoon(lunation: number): number {
  const t = centuriesUntil(MEAN_ELONGATION, lunation * 360);
  const roughSun = MEAN_SUN.atJ2000 + MEAN_SUN.rate * t + 1.915 * Math.sin(sunMeanAnomalyAt(t));
  const sign = Math.floor((roughSun - SURE_MARGIN_DEGREES) / DEGREES_PER_SIGN);
  const isSure = sign === Math.floor((roughSun + SURE_MARGIN_DEGREES) / DEGREES_PER_SIGN);
  return isSure ? sign : signSerialAt(tithiSpanOf(lunation * TITHIS).start);
}

/** Counts month names since a Chaitra: the Sun in Meen at the new moon gives a multiple of 12. */
function monthSerialOf(lunation: number): number {
  let sign = signAtNewMoon.get(lunation);
  if (sign === undefined) signAtNewMoon.set(lunation, (sign = findSignAtNewMoon(lunation)));
  return sign + 1;
}

export function lunarMonthOf(tithiSerial: number): LunarMonth {
  const lunation = Math.floor(tithiSerial / TITHIS);
  const serial = monthSerialOf(lunation);
  const sankrantis = monthSerialOf(lunation + 1) - serial;
  const takesNextName = sankrantis > 0 && indexInCycle(tithiSerial, TITHIS) > 15;
  return {
    amanta: indexInCycle(serial, SIGNS),
    purnimanta: indexInCycle(takesNextName ? serial + 1 : serial, SIGNS),
    adhik: sankrantis === 0,
    kshaya: sankrantis === 2,
  };
}

export function samvatOf(tithiSerial: number): Samvat {
  const vikram = VIKRAM_AT_J2000 + Math.floor(monthSerialOf(Math.floor(tithiSerial / TITHIS)) / SIGNS);
  return { vikram, shaka: vikram - SHAKA_BEHIND_VIKRAM };
}
