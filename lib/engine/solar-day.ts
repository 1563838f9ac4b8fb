import { DAY, dateOf, dayNumberOf, weekdayOf } from './civil-time';
import { daysAfter, type Epoch, epochOf, instantAfter } from './epoch';
import { PanchangError } from './errors';
import {
  bearingOf,
  crossesHorizon,
  type Horizon,
  horizonOf,
  RISE,
  SET,
  type Side,
  TURN,
  withinHalfTurn,
} from './horizon';
import { ARCSECOND, RADIANS_PER_DEGREE, sunLongitudeAbout } from './longitudes';
import { daysAheadOfUt, type Place } from './place';
import { type Polynomial, valueAt } from './polynomial';

/** A Panchang day runs from sunrise to sunrise. Its date and weekday are those of its local solar noon. */
export type SolarDay = { date: string; weekday: number; sunrise: number; sunset: number; nextSunrise: number };

const SOLAR_PARALLAX = 8.794 * ARCSECOND;
/** −0.833° as seen from the ground; the series sees from the Earth's centre. */
export const SIN_SUNRISE_ALTITUDE = Math.sin((-0.833 + SOLAR_PARALLAX) * RADIANS_PER_DEGREE);
/** Each step is some hundreds of times smaller than the last, so one under 5 s leaves nothing to gain. */
const SETTLED_DAYS = 5 / 86400;
const MOST_STEPS = 12;

/** Iterates the hour-angle formula from a guess, in days after the epoch. NaN if the Sun stays up or down. */
function sunCrossing(horizon: Horizon, sun: Polynomial, guess: number, side: Side): number {
  let days = guess;
  for (let i = 0; i < MOST_STEPS; i += 1) {
    const bearing = bearingOf(horizon, days, valueAt(sun, days), 0, SIN_SUNRISE_ALTITUDE);
    const step = withinHalfTurn(side * bearing.halfArc - bearing.hourAngle) / TURN;
    days += step;
    if (Math.abs(step) < SETTLED_DAYS) return crossesHorizon(bearing) ? days : NaN;
  }
  return NaN;
}

export function solarDayFrom(
  dayNumber: number,
  place: Place,
  epoch: Epoch,
  horizon: Horizon,
  sun: Polynomial,
): SolarDay {
  const date = dateOf(dayNumber);
  const noon = daysAfter(epoch, (dayNumber + 0.5 - daysAheadOfUt(place)) * DAY);
  const rise = sunCrossing(horizon, sun, noon - 0.25, RISE);
  const set = sunCrossing(horizon, sun, noon + 0.25, SET);
  const nextRise = sunCrossing(horizon, sun, noon + 0.75, RISE);
  if (!(rise < set && set < nextRise)) {
    throw new PanchangError('no-sunrise', `The Sun does not rise and set at ${place.lat}, ${place.lon} on ${date}`);
  }
  return {
    date,
    weekday: weekdayOf(dayNumber),
    sunrise: instantAfter(epoch, rise),
    sunset: instantAfter(epoch, set),
    nextSunrise: instantAfter(epoch, nextRise),
  };
}

/** Takes no range check, as rules look a few days past either end of 1900–2100. */
export function solarDayOf(dayNumber: number, place: Place): SolarDay {
  const epoch = epochOf(dayNumber);
  return solarDayFrom(dayNumber, place, epoch, horizonOf(epoch, place), sunLongitudeAbout(epoch));
}

export const dayAfter = (day: SolarDay, place: Place): SolarDay => solarDayOf(dayNumberOf(day.date) + 1, place);

/** The sunrise-to-sunrise day that holds an instant. */
export function solarDayAt(instant: number, place: Place): SolarDay {
  // Counted from half an hour before local mean midnight, which no sunrise precedes.
  const dayNumber = Math.floor(instant / DAY + daysAheadOfUt(place) + 1 / 48);
  const day = solarDayOf(dayNumber, place);
  return instant < day.sunrise ? solarDayOf(dayNumber - 1, place) : day;
}
