// Eclipses as one place sees them: the Moon in the umbra, or any part of the Sun covered, while above the horizon.
import { DAY, type Span } from './civil-time';
import { type Discs, lunarDiscs, type Orbits, orbitsAbout, shareCovered, solarDiscs } from './eclipse-discs';
import { DAYS_PER_CENTURY, epochNear, instantAfter, J2000 } from './epoch';
import { bearingOf, type Horizon, horizonOf } from './horizon';
import { centuriesUntil, MEAN_ELONGATION, RADIANS_PER_DEGREE } from './longitudes';
import { moonriseAltitude } from './moon-crossing';
import type { Place } from './place';
import { bisect, combine, valueAt } from './polynomial';
import { SIN_SUNRISE_ALTITUDE } from './solar-day';

/** `start` and `end` are cut at the body's rise and set. The rest describes `peak`, the most that the place sees. */
export type EclipseSighting = Span & {
  body: 'sun' | 'moon';
  risesEclipsed: boolean;
  setsEclipsed: boolean;
  peak: number;
  kind: 'partial' | 'annular' | 'total';
  /** The share of the disc's area, from 0 to 1. */
  covered: number;
  discs: Discs;
};

// Times within this file are days after the epoch.
const SETTLED_DAYS = 0.1 / 86400;
/** No place sees any part of an eclipse further than this from the new or full Moon. */
const REACH_DAYS = 4.5 / 24;
/** Far north a body may both rise and set within one eclipse, so the horizon is searched in steps. */
const HORIZON_STEP_DAYS = 5 / 1440;
/** A true new or full Moon is within 15 hours of the mean one. */
const MEAN_ERROR_DAYS = 15 / 24;

/** Where `test` stops holding, between a time at which it holds and one at which it does not. */
function edgeBetween(inside: number, outside: number, test: (days: number) => boolean): number {
  while (Math.abs(outside - inside) > SETTLED_DAYS) {
    const middle = (inside + outside) / 2;
    if (test(middle)) inside = middle;
    else outside = middle;
  }
  return inside;
}

/** The first time at which `test` holds, going from one time towards another. */
function firstHolding(from: number, to: number, test: (days: number) => boolean): number | null {
  if (test(from)) return from;
  const steps = Math.ceil(Math.abs(to - from) / HORIZON_STEP_DAYS);
  for (let i = 1; i <= steps; i += 1) {
    const days = from + ((to - from) * i) / steps;
    if (test(days)) return edgeBetween(days, from, test);
  }
  return null;
}

/** The square of the gap between the centres is nearly a parabola in time, so each step goes to its lowest point. */
function closestApproach(guess: number, discsAt: (days: number) => Discs): number {
  let days = guess;
  for (const step of [1 / 12, 1 / 48, 1 / 288]) {
    const [before, at, after] = [days - step, days, days + step].map((each) => discsAt(each).apart ** 2);
    days -= (step * (after - before)) / (2 * (after - 2 * at + before));
  }
  return days;
}

function isUpAt(body: 'sun' | 'moon', orbits: Orbits, horizon: Horizon, days: number): boolean {
  const isSun = body === 'sun';
  const { hourAngle, halfArc } = bearingOf(
    horizon,
    days,
    valueAt(orbits[body], days),
    isSun ? 0 : valueAt(orbits.moonLatitude, days),
    isSun ? SIN_SUNRISE_ALTITUDE : moonriseAltitude(valueAt(orbits.moonKm, days)),
  );
  return Math.abs(hourAngle) < halfArc;
}

function kindOf({ body, shadow, apart }: Discs): EclipseSighting['kind'] {
  if (apart > Math.abs(shadow - body)) return 'partial';
  return shadow < body ? 'annular' : 'total';
}

/** A syzygy is a new Moon (even) or a full one (odd), counted from J2000. */
function sightingAt(syzygy: number, place: Place): EclipseSighting | null {
  const body = syzygy % 2 === 0 ? 'sun' : 'moon';
  const epoch = epochNear(centuriesUntil(MEAN_ELONGATION, syzygy * 180));
  const orbits = orbitsAbout(epoch);
  const horizon = horizonOf(epoch, place);
  const discsAt = (days: number): Discs =>
    body === 'sun' ? solarDiscs(orbits, horizon, days) : lunarDiscs(orbits, days);
  const isEclipsed = (days: number): boolean => {
    const discs = discsAt(days);
    return discs.apart < discs.body + discs.shadow;
  };
  const isUp = (days: number): boolean => isUpAt(body, orbits, horizon, days);

  const deepest = closestApproach(bisect(combine(orbits.moon, -1, orbits.sun), syzygy * 180), discsAt);
  if (!isEclipsed(deepest)) return null;
  const firstContact = edgeBetween(deepest, deepest - REACH_DAYS, isEclipsed);
  const lastContact = edgeBetween(deepest, deepest + REACH_DAYS, isEclipsed);
  const start = firstHolding(firstContact, lastContact, isUp);
  if (start === null) return null;
  const end = firstHolding(lastContact, start, isUp) ?? start;
  const peak = Math.min(Math.max(deepest, start), end);
  const discs = discsAt(peak);
  return {
    body,
    start: instantAfter(epoch, start),
    end: instantAfter(epoch, end),
    risesEclipsed: start > firstContact,
    setsEclipsed: end < lastContact,
    peak: instantAfter(epoch, peak),
    kind: kindOf(discs),
    covered: shareCovered(discs),
    discs,
  };
}

/** Meeus chapter 54 and 47.5: the Moon's mean distance from its node rules out three syzygies in four. */
function isNearNode(syzygy: number): boolean {
  const degreesFromNode = 93.272095 + 483202.0175233 * centuriesUntil(MEAN_ELONGATION, syzygy * 180);
  return Math.abs(Math.sin(degreesFromNode * RADIANS_PER_DEGREE)) <= 0.36;
}

const meanSyzygyAt = (instant: number): number =>
  (MEAN_ELONGATION.atJ2000 + (MEAN_ELONGATION.rate * (instant - J2000)) / DAY / DAYS_PER_CENTURY) / 180;

/** Around an eclipse, the verdict asks for the same one each minute and for each day that it reads. */
let latest: { key: string; sighting: EclipseSighting | null } | undefined;

/** Every eclipse that the place sees during a span, and perhaps one up to a day or two outside it. */
export function sightingsNear({ start, end }: Span, place: Place): EclipseSighting[] {
  const margin = (MEAN_ERROR_DAYS + REACH_DAYS) * DAY;
  const last = meanSyzygyAt(end + margin);
  const sightings: EclipseSighting[] = [];
  for (let syzygy = Math.ceil(meanSyzygyAt(start - margin)); syzygy <= last; syzygy += 1) {
    if (!isNearNode(syzygy)) continue;
    const key = `${syzygy} ${place.lat} ${place.lon}`;
    if (latest?.key !== key) latest = { key, sighting: sightingAt(syzygy, place) };
    if (latest.sighting) sightings.push(latest.sighting);
  }
  return sightings;
}
