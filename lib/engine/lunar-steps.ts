// Nakshatras, karans and the Moon's signs with both their ends, which may lie days from the day that asks.
import { dayNumberOf, type Span } from './civil-time';
import { indexInCycle, KARANS, NAKSHATRAS, serialAt, startOfSerial } from './elements';
import { type Epoch, epochOf } from './epoch';
import { moonLongitudeAbout, sunLongitudeAbout } from './longitudes';
import { combine, type Polynomial } from './polynomial';
import { SIGNS } from './sky-events';
import type { SolarDay } from './solar-day';

/** `index` counts from 1. */
export type ElementSpan = Span & { index: number };

type Expansion = { dayNumber: number; epoch: Epoch; moon: Polynomial; elongation?: Polynomial };

/** Neighbouring days ask for the same expansions, so the latest are kept, each in the slot of its day number. */
const recent: Expansion[] = [];
const SLOTS = 16;

export function moonAbout(dayNumber: number): Expansion {
  const slot = indexInCycle(dayNumber, SLOTS) - 1;
  if (recent[slot]?.dayNumber !== dayNumber) {
    const epoch = epochOf(dayNumber);
    recent[slot] = { dayNumber, epoch, moon: moonLongitudeAbout(epoch) };
  }
  return recent[slot];
}

const moonOf = ({ moon }: Expansion): Polynomial => moon;
const elongationOf = (near: Expansion): Polynomial =>
  (near.elongation ??= combine(near.moon, -1, sunLongitudeAbout(near.epoch)));

const CYCLES = {
  nakshatra: { angleOf: moonOf, steps: NAKSHATRAS },
  karan: { angleOf: elongationOf, steps: KARANS },
  sign: { angleOf: moonOf, steps: SIGNS },
};
type CycleName = keyof typeof CYCLES;

/** This near its epoch, a polynomial is within half a second of the series. */
const REACH_DAYS = 1.25;

export function stepAt(name: CycleName, near: Expansion, instant: number): number {
  const { angleOf, steps } = CYCLES[name];
  return serialAt(angleOf(near), steps, near.epoch, instant);
}

export function startOfStep(name: CycleName, near: Expansion, serial: number): number {
  const { angleOf, steps } = CYCLES[name];
  const angle = angleOf(near);
  const daysAway = ((serial * 360) / steps - angle[0]) / angle[1];
  return Math.abs(daysAway) > REACH_DAYS
    ? startOfStep(name, moonAbout(near.dayNumber + Math.round(daysAway)), serial)
    : startOfSerial(angle, steps, near.epoch, serial);
}

/** Each nakshatra that touches the day, whole. */
export function nakshatrasDuring(day: SolarDay): ElementSpan[] {
  const near = moonAbout(dayNumberOf(day.date));
  const spans: ElementSpan[] = [];
  let serial = stepAt('nakshatra', near, day.sunrise);
  for (let start = startOfStep('nakshatra', near, serial); start < day.nextSunrise; serial += 1) {
    const end = startOfStep('nakshatra', near, serial + 1);
    spans.push({ index: indexInCycle(serial, NAKSHATRAS), start, end });
    start = end;
  }
  return spans;
}

/** Each run of `length` steps that opens with one of the indices `firsts` and touches the day, whole. */
export function runsDuring(day: SolarDay, name: CycleName, firsts: number[], length: number): Span[] {
  const near = moonAbout(dayNumberOf(day.date));
  const last = stepAt(name, near, day.nextSunrise);
  const runs: Span[] = [];
  for (let serial = stepAt(name, near, day.sunrise) - length + 1; serial <= last; serial += 1) {
    if (firsts.includes(indexInCycle(serial, CYCLES[name].steps))) {
      runs.push({ start: startOfStep(name, near, serial), end: startOfStep(name, near, serial + length) });
    }
  }
  return runs;
}
