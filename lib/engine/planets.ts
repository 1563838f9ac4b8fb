// Whether Venus or Jupiter is lost in the Sun's glare. Keplerian orbits are enough to name the day.
import { DAY } from './civil-time';
import { DAYS_PER_CENTURY, daysAfter, epochOf } from './epoch';
import { withinHalfTurn } from './horizon';
import { RADIANS_PER_DEGREE } from './longitudes';

export type Planet = 'venus' | 'jupiter';

/** A value at J2000, and its change in a Julian century. */
type Drifting = [atJ2000: number, rate: number];

/** Angles are degrees from the mean equinox of date, and the radius is the semi-major axis in astronomical units. */
type Orbit = {
  radius: number;
  meanLongitude: Drifting;
  eccentricity: Drifting;
  perihelion: Drifting;
  inclination: number;
  node: Drifting;
};

// Meeus, Astronomical Algorithms, table 31.A.
const EARTH: Orbit = {
  radius: 1.000001,
  meanLongitude: [100.466457, 36000.769828],
  eccentricity: [0.016709, -0.000042],
  perihelion: [102.937348, 1.719537],
  inclination: 0,
  node: [0, 0],
};
const VENUS: Orbit = {
  radius: 0.72333,
  meanLongitude: [181.979801, 58519.21303],
  eccentricity: [0.006772, -0.000048],
  perihelion: [131.563703, 1.402229],
  inclination: 3.394662,
  node: [76.67992, 0.901121],
};
const JUPITER: Orbit = {
  radius: 5.202603,
  meanLongitude: [34.351519, 3036.302775],
  eccentricity: [0.048498, 0.000163],
  perihelion: [14.331207, 1.612635],
  inclination: 1.303267,
  node: [100.464407, 1.020977],
};

/** How near the Sun, in degrees of longitude, a planet is combust. */
const ORBS = { venus: 10, retrogradeVenus: 8, jupiter: 11 };

type Point = { x: number; y: number };

const angleAt = (angle: Drifting, centuries: number): number => (angle[0] + angle[1] * centuries) * RADIANS_PER_DEGREE;

/** Where a body is on the plane of the ecliptic, with the Sun at the origin. */
function positionOf(orbit: Orbit, centuries: number): Point {
  const { sin, cos } = Math;
  const e = orbit.eccentricity[0] + orbit.eccentricity[1] * centuries;
  const perihelion = angleAt(orbit.perihelion, centuries);
  const node = angleAt(orbit.node, centuries);
  const meanAnomaly = angleAt(orbit.meanLongitude, centuries) - perihelion;
  // The equation of the centre (Meeus, chapter 33). The terms left out are under 0.01°.
  const anomaly = meanAnomaly + 2 * e * sin(meanAnomaly) + 1.25 * e * e * sin(2 * meanAnomaly);
  const distance = (orbit.radius * (1 - e * e)) / (1 + e * cos(anomaly));
  const alongNode = distance * cos(anomaly + perihelion - node);
  const acrossNode = distance * sin(anomaly + perihelion - node) * cos(orbit.inclination * RADIANS_PER_DEGREE);
  return { x: alongNode * cos(node) - acrossNode * sin(node), y: alongNode * sin(node) + acrossNode * cos(node) };
}

/** The difference in longitude between a planet and the Sun, as the Earth sees them. */
function degreesFromSun(planet: Point, earth: Point): number {
  const apart = Math.atan2(planet.y - earth.y, planet.x - earth.x) - Math.atan2(-earth.y, -earth.x);
  return Math.abs(withinHalfTurn(apart)) / RADIANS_PER_DEGREE;
}

/** The planets that are combust at an instant. */
export function combustAt(instant: number): Planet[] {
  const epoch = epochOf(Math.floor(instant / DAY));
  const centuries = (epoch.ttDays + daysAfter(epoch, instant)) / DAYS_PER_CENTURY;
  const earth = positionOf(EARTH, centuries);
  const venus = positionOf(VENUS, centuries);
  // This near the Sun, Venus is retrograde exactly when it is on the Earth's side of it.
  const isRetrograde = venus.x * earth.x + venus.y * earth.y > 0;
  const combust: Planet[] = [];
  if (degreesFromSun(venus, earth) < (isRetrograde ? ORBS.retrogradeVenus : ORBS.venus)) combust.push('venus');
  if (degreesFromSun(positionOf(JUPITER, centuries), earth) < ORBS.jupiter) combust.push('jupiter');
  return combust;
}

export const isCombustAt = (instant: number): boolean => combustAt(instant).length > 0;
