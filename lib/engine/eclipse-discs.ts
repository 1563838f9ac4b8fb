// An eclipse as two discs: the body that is dimmed, and the Moon or the Earth's umbra that covers it.
import { DAYS_PER_CENTURY, type Epoch } from './epoch';
import { type Horizon, siderealTimeAt } from './horizon';
import { ARCSECOND, moonLongitudeAbout, RADIANS_PER_DEGREE, sunLongitudeAbout, sunMeanAnomalyAt } from './longitudes';
import { EARTH_RADIUS_KM, MOON_RADIUS_KM } from './moon-crossing';
import { type Polynomial, valueAt } from './polynomial';
import { expand } from './series';
import { MOON_DISTANCE, MOON_LATITUDE } from './series-tables';

const { sin, cos, asin, acos, sqrt, PI } = Math;

/** Angular radii, and the angle between the centres, in radians. */
export type Discs = { body: number; shadow: number; apart: number };

/** Longitudes and latitude are in degrees. The Sun's distance barely changes in a day. */
export type Orbits = { sun: Polynomial; sunKm: number; moon: Polynomial; moonLatitude: Polynomial; moonKm: Polynomial };

const AU_KM = 149_597_870.7;
/** Meeus chapter 55: the Sun's half-width at one astronomical unit. */
const SUN_RADIUS_KM = 959.63 * ARCSECOND * RADIANS_PER_DEGREE * AU_KM;
/** Meeus chapter 11: the Earth's polar radius over its equatorial one. */
const POLAR_RATIO = 0.99664719;
/** Danjon's rule: the air widens the Earth's shadow as if the Earth were a hundredth larger. */
const AIR_ENLARGEMENT = 1.01;

export function orbitsAbout(epoch: Epoch): Orbits {
  const anomaly = sunMeanAnomalyAt(epoch.ttDays / DAYS_PER_CENTURY);
  return {
    sun: sunLongitudeAbout(epoch),
    sunKm: AU_KM * (1.00014 - 0.01671 * cos(anomaly) - 0.00014 * cos(2 * anomaly)),
    moon: moonLongitudeAbout(epoch),
    moonLatitude: expand(MOON_LATITUDE, epoch.ttDays),
    moonKm: expand(MOON_DISTANCE, epoch.ttDays),
  };
}

/** The Moon and the umbra, `days` after the epoch. They are the same from everywhere. */
export function lunarDiscs({ sun, sunKm, moon, moonLatitude, moonKm }: Orbits, days: number): Discs {
  const distanceKm = valueAt(moonKm, days);
  const elongation = (valueAt(moon, days) - valueAt(sun, days)) * RADIANS_PER_DEGREE;
  return {
    body: MOON_RADIUS_KM / distanceKm,
    shadow: (AIR_ENLARGEMENT * EARTH_RADIUS_KM) / distanceKm - (SUN_RADIUS_KM - EARTH_RADIUS_KM) / sunKm,
    apart: acos(-cos(valueAt(moonLatitude, days) * RADIANS_PER_DEGREE) * cos(elongation)),
  };
}

/** The Sun and the Moon, `days` after the epoch, from one place on the flattened Earth. */
export function solarDiscs(orbits: Orbits, horizon: Horizon, days: number): Discs {
  const { sinLatitude, cosLatitude, sinObliquity, cosObliquity, trueAyanamsaDegrees } = horizon;
  // The place, in kilometres from the Earth's centre, with x towards the equinox and z towards the ecliptic's pole.
  const normalKm = EARTH_RADIUS_KM / sqrt(cosLatitude ** 2 + (POLAR_RATIO * sinLatitude) ** 2);
  const siderealTime = siderealTimeAt(horizon, days);
  const alongAxis = normalKm * POLAR_RATIO ** 2 * sinLatitude;
  const inEquator = normalKm * cosLatitude * sin(siderealTime);
  const x = normalKm * cosLatitude * cos(siderealTime);
  const y = inEquator * cosObliquity + alongAxis * sinObliquity;
  const z = alongAxis * cosObliquity - inEquator * sinObliquity;

  const seenFromPlace = (longitude: Polynomial, latitude: number, distanceKm: number): number[] => {
    const tropical = (valueAt(longitude, days) + trueAyanamsaDegrees) * RADIANS_PER_DEGREE;
    const inEcliptic = distanceKm * cos(latitude);
    return [inEcliptic * cos(tropical) - x, inEcliptic * sin(tropical) - y, distanceKm * sin(latitude) - z];
  };
  const sun = seenFromPlace(orbits.sun, 0, orbits.sunKm);
  const moonLatitude = valueAt(orbits.moonLatitude, days) * RADIANS_PER_DEGREE;
  const moon = seenFromPlace(orbits.moon, moonLatitude, valueAt(orbits.moonKm, days));
  const sunKm = sqrt(dot(sun, sun));
  const moonKm = sqrt(dot(moon, moon));
  return {
    body: asin(SUN_RADIUS_KM / sunKm),
    shadow: asin(MOON_RADIUS_KM / moonKm),
    apart: acos(Math.min(1, dot(sun, moon) / (sunKm * moonKm))),
  };
}

const dot = (a: number[], b: number[]): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

/** The share of the body's disc that is covered, by area, for discs that overlap. */
export function shareCovered({ body, shadow, apart }: Discs): number {
  if (apart <= Math.abs(shadow - body)) return Math.min(1, (shadow / body) ** 2);
  // The overlap is a segment of each disc, either side of their common chord.
  const segment = (own: number, other: number): number => {
    const angle = 2 * acos(Math.min(1, (apart ** 2 + own ** 2 - other ** 2) / (2 * apart * own)));
    return (own ** 2 * (angle - sin(angle))) / 2;
  };
  return (segment(body, shadow) + segment(shadow, body)) / (PI * body ** 2);
}
