// Where a body stands against one place's horizon. Angles are radians, unless a name says degrees.
import { DAYS_PER_CENTURY, type Epoch } from './epoch';
import { ARCSECOND, ayanamsaAt, RADIANS_PER_DEGREE } from './longitudes';
import type { Place } from './place';

const { sin, cos, atan2, acos, sqrt, round, PI } = Math;
export const TURN = 2 * PI;
const SIDEREAL_DEGREES_PER_DAY = 360.98564736629;

/** The sign of the hour angle at which a body crosses the horizon. */
export const RISE = -1;
export const SET = 1;
export type Side = typeof RISE | typeof SET;

export type Horizon = {
  sinLatitude: number;
  cosLatitude: number;
  sinObliquity: number;
  cosObliquity: number;
  /** Added to a sidereal longitude, it gives the apparent tropical one. */
  trueAyanamsaDegrees: number;
  /** Local apparent sidereal time at the epoch. */
  siderealDegrees: number;
};

export function horizonOf(epoch: Epoch, { lat, lon }: Place): Horizon {
  const t = epoch.ttDays / DAYS_PER_CENTURY;
  // Meeus chapter 22: the largest term of nutation, and the obliquity. 12.4: sidereal time.
  const node = (125.04452 - 1934.136261 * t) * RADIANS_PER_DEGREE;
  const nutationDegrees = -17.2 * ARCSECOND * sin(node);
  const obliquity = (23.4392911 + (9.2 * cos(node) - 46.815 * t) * ARCSECOND) * RADIANS_PER_DEGREE;
  const cosObliquity = cos(obliquity);
  const greenwichDegrees = 280.46061837 + SIDEREAL_DEGREES_PER_DAY * epoch.utDays + 0.000387933 * t * t;
  return {
    sinLatitude: sin(lat * RADIANS_PER_DEGREE),
    cosLatitude: cos(lat * RADIANS_PER_DEGREE),
    sinObliquity: sin(obliquity),
    cosObliquity,
    trueAyanamsaDegrees: ayanamsaAt(t) + nutationDegrees,
    siderealDegrees: (greenwichDegrees + nutationDegrees * cosObliquity + lon) % 360,
  };
}

export type Bearing = {
  /** From the meridian, westwards, in −π to π. */
  hourAngle: number;
  /** The hour angle at which it sets, and minus that at which it rises: 0 if always down, π if always up. */
  halfArc: number;
};

export const withinHalfTurn = (angle: number): number => angle - TURN * round(angle / TURN);

/** Meeus 13.3, 13.4 and 15.1, `days` after the epoch, for a body that rises at the given altitude. */
export function bearingOf(
  horizon: Horizon,
  days: number,
  siderealLongitudeDegrees: number,
  latitudeDegrees: number,
  sinRisingAltitude: number,
): Bearing {
  const { sinObliquity, cosObliquity } = horizon;
  const longitude = (siderealLongitudeDegrees + horizon.trueAyanamsaDegrees) * RADIANS_PER_DEGREE;
  const z = sin(latitudeDegrees * RADIANS_PER_DEGREE);
  const inEcliptic = sqrt(1 - z * z);
  const y = inEcliptic * sin(longitude);
  const rightAscension = atan2(y * cosObliquity - z * sinObliquity, inEcliptic * cos(longitude));
  const sinDeclination = y * sinObliquity + z * cosObliquity;
  const cosHalfArc =
    (sinRisingAltitude - horizon.sinLatitude * sinDeclination) /
    (horizon.cosLatitude * sqrt(1 - sinDeclination * sinDeclination));
  return {
    hourAngle: withinHalfTurn(siderealTimeAt(horizon, days) - rightAscension),
    halfArc: cosHalfArc >= 1 ? 0 : cosHalfArc <= -1 ? PI : acos(cosHalfArc),
  };
}

export const siderealTimeAt = (horizon: Horizon, days: number): number =>
  (horizon.siderealDegrees + SIDEREAL_DEGREES_PER_DAY * days) * RADIANS_PER_DEGREE;

export const crossesHorizon = ({ halfArc }: Bearing): boolean => halfArc > 0 && halfArc < PI;
