import { checkDate } from './civil-time';
import { type DayElement, elementDuring, KARANS, NAKSHATRAS, serialAt, TITHIS, YOGS } from './elements';
import { epochOf } from './epoch';
import { horizonOf, RISE } from './horizon';
import { moonLongitudeAbout, sunLongitudeAbout } from './longitudes';
import { type LunarMonth, lunarMonthOf, type Samvat, samvatOf } from './lunar-month';
import { moonCrossing } from './moon-crossing';
import { checkPlace, type Place } from './place';
import { combine } from './polynomial';
import { type SolarDay, solarDayFrom } from './solar-day';

export type Paksh = 'Shukla' | 'Krishna';

export type Day = SolarDay & {
  moonrise: number | null;
  tithi: DayElement;
  paksh: Paksh;
  nakshatra: DayElement;
  yog: DayElement;
  karan: DayElement;
  month: LunarMonth;
  samvat: Samvat;
};

export const pakshOf = (tithiIndex: number): Paksh => (tithiIndex <= 15 ? 'Shukla' : 'Krishna');

/** Takes no range check, as rules look a few days past either end of 1900–2100. */
export function dayOf(dayNumber: number, place: Place): Day {
  const epoch = epochOf(dayNumber);
  const horizon = horizonOf(epoch, place);
  const sun = sunLongitudeAbout(epoch);
  const solar = solarDayFrom(dayNumber, place, epoch, horizon, sun);
  const moon = moonLongitudeAbout(epoch);
  const elongation = combine(moon, -1, sun);
  const tithi = elementDuring(solar, epoch, elongation, TITHIS);
  const tithiSerial = serialAt(elongation, TITHIS, epoch, solar.sunrise);
  // A Chaitra Shukla 1 that touches no sunrise opens the year on the day that holds it.
  const holdsWholeTithi = tithi.following.length > 1;
  return {
    date: solar.date,
    weekday: solar.weekday,
    sunrise: solar.sunrise,
    sunset: solar.sunset,
    nextSunrise: solar.nextSunrise,
    moonrise: moonCrossing(solar, epoch, horizon, moon, RISE),
    tithi,
    paksh: pakshOf(tithi.index),
    nakshatra: elementDuring(solar, epoch, moon, NAKSHATRAS),
    yog: elementDuring(solar, epoch, combine(moon, 1, sun), YOGS),
    karan: elementDuring(solar, epoch, elongation, KARANS),
    month: lunarMonthOf(tithiSerial),
    samvat: samvatOf(holdsWholeTithi ? tithiSerial + 1 : tithiSerial),
  };
}

/** The Panchang of a date ("YYYY-MM-DD") at a place. Throws a PanchangError for input that has none. */
export function computeDay(date: string, place: Place): Day {
  const dayNumber = checkDate(date);
  checkPlace(place);
  return dayOf(dayNumber, place);
}
