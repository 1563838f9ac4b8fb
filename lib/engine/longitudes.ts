// Sidereal (Lahiri) longitudes in degrees. They are never reduced to 0–360, so a whole count of
// tithis, lunations or signs since J2000 can be read straight off them.
import { DAYS_PER_CENTURY, type Epoch } from './epoch';
import type { Polynomial } from './polynomial';
import { expand } from './series';
import { EARTH_LONGITUDE, MOON_LONGITUDE } from './series-tables';

export const ARCSECOND = 1 / 3600;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Apparent longitude minus the true ayanamsa holds no nutation, so the mean value is all we need. */
const LAHIRI_AT_J2000 = 23.857092;
const MOON_LIGHT_TIME = 0.7 * ARCSECOND;
/** VSOP87D has the IAU 1976 precession built in (Meeus 21.5), so that is the one to take off. Arcseconds a century. */
const VSOP_PRECESSION_RATE = 5029.0966;

/** The mean ayanamsa, growing by the IAU 2006 general precession. */
export const ayanamsaAt = (centuries: number): number =>
  LAHIRI_AT_J2000 + centuries * (5028.7962 + centuries * 1.1054) * ARCSECOND;

/** Meeus, Astronomical Algorithms, 25.3. In radians. */
export const sunMeanAnomalyAt = (centuries: number): number =>
  (357.52911 + 35999.05029 * centuries) * RADIANS_PER_DEGREE;

export function moonLongitudeAbout(epoch: Epoch): Polynomial {
  const moon = expand(MOON_LONGITUDE, epoch.ttDays);
  moon[0] -= LAHIRI_AT_J2000 + MOON_LIGHT_TIME;
  return moon;
}

export function sunLongitudeAbout(epoch: Epoch): Polynomial {
  const t = epoch.ttDays / DAYS_PER_CENTURY;
  const sun = expand(EARTH_LONGITUDE, epoch.ttDays);
  const precession = t * (VSOP_PRECESSION_RATE + t * 1.11113);
  const aberration = 20.496 + 0.34 * Math.cos(sunMeanAnomalyAt(t));
  sun[0] += 180 - LAHIRI_AT_J2000 - (precession + aberration) * ARCSECOND;
  sun[1] -= (VSOP_PRECESSION_RATE * ARCSECOND) / DAYS_PER_CENTURY;
  return sun;
}

/** Mean longitudes, as degrees at J2000 and degrees a century. They tell which day to look at closely. */
export const MEAN_SUN = {
  atJ2000: EARTH_LONGITUDE.mean[0] + 180 - LAHIRI_AT_J2000,
  rate: EARTH_LONGITUDE.mean[1] - VSOP_PRECESSION_RATE * ARCSECOND,
};
export const MEAN_ELONGATION = {
  atJ2000: MOON_LONGITUDE.mean[0] - LAHIRI_AT_J2000 - MEAN_SUN.atJ2000,
  rate: MOON_LONGITUDE.mean[1] - MEAN_SUN.rate,
};

export const centuriesUntil = (mean: typeof MEAN_SUN, degrees: number): number => (degrees - mean.atJ2000) / mean.rate;
