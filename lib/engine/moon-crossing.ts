import { HOUR } from './civil-time';
import { daysAfter, type Epoch, instantAfter } from './epoch';
import { type Bearing, bearingOf, crossesHorizon, type Horizon, type Side, TURN, withinHalfTurn } from './horizon';
import { RADIANS_PER_DEGREE } from './longitudes';
import { type Polynomial, valueAt } from './polynomial';
import { expand } from './series';
import { MOON_DISTANCE, MOON_LATITUDE } from './series-tables';
import type { SolarDay } from './solar-day';

const REFRACTION = (34 / 60) * RADIANS_PER_DEGREE;
export const EARTH_RADIUS_KM = 6378.14;
export const MOON_RADIUS_KM = 1737.4;
/** The Moon's hour angle gains this much a day, on average. */
const MEAN_RATE = 347.81 * RADIANS_PER_DEGREE;
/** A tenth of a second of the sky's turning. */
const SETTLED = TURN / 864000;
const MOST_STEPS = 60;

/** Meeus chapter 15: parallax, less the Moon's half-width and refraction. So small an angle is its own sine. */
export const moonriseAltitude = (distanceKm: number): number =>
  (EARTH_RADIUS_KM - MOON_RADIUS_KM) / distanceKm - REFRACTION;

/** The first rise or set of the upper limb between the day's two sunrises, if there is one. */
export function moonCrossing(
  day: SolarDay,
  epoch: Epoch,
  horizon: Horizon,
  longitude: Polynomial,
  side: Side,
): number | null {
  const latitude = expand(MOON_LATITUDE, epoch.ttDays);
  const distanceKm = expand(MOON_DISTANCE, epoch.ttDays);
  let early = daysAfter(epoch, day.sunrise);
  let late = daysAfter(epoch, day.nextSunrise);

  const bearingAt = (days: number): Bearing => {
    const altitude = moonriseAltitude(valueAt(distanceKm, days));
    return bearingOf(horizon, days, valueAt(longitude, days), valueAt(latitude, days), altitude);
  };

  // How far the hour angle is past that of the crossing, unwound so that it climbs steadily through zero.
  const first = bearingAt(early);
  const turns = TURN * Math.ceil((first.hourAngle - side * first.halfArc) / TURN);
  const hourAngleAtEpoch = first.hourAngle - turns - MEAN_RATE * early;
  const pastCrossing = (days: number, { hourAngle, halfArc }: Bearing): number => {
    const expected = hourAngleAtEpoch + MEAN_RATE * days;
    return expected + withinHalfTurn(hourAngle - expected) - side * halfArc;
  };

  let pastEarly = pastCrossing(early, first);
  let pastLate = pastCrossing(late, bearingAt(late));
  if (pastLate < 0) return null;

  // False position keeps the crossing bracketed, even far north where the Moon only grazes the horizon.
  for (let i = 1; ; i += 1) {
    const days = early - (pastEarly * (late - early)) / (pastLate - pastEarly);
    const bearing = bearingAt(days);
    const past = pastCrossing(days, bearing);
    if (Math.abs(past) < SETTLED || i === MOST_STEPS) {
      const instant = instantAfter(epoch, days);
      // A Moon that stayed up or down this time round may still cross on the next.
      return crossesHorizon(bearing)
        ? instant
        : moonCrossing({ ...day, sunrise: instant + HOUR }, epoch, horizon, longitude, side);
    }
    if (past < 0) {
      early = days;
      pastEarly = past;
    } else {
      late = days;
      pastLate = past;
    }
  }
}
