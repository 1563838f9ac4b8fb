import { DAYS_PER_CENTURY } from './epoch';
import type { Polynomial } from './polynomial';

export type Series = {
  /** A cubic in T, the Julian centuries from J2000. */
  mean: [number, number, number, number];
  /**
   * `terms[n]` is multiplied by Tⁿ. Each is flat, four numbers a term, for
   * amplitude × sin(phase + frequency·d + acceleration·d²), with d in days.
   */
  terms: number[][];
};

/** The series' Taylor polynomial about `ttDays`: one sine and cosine a term then serve a whole day. */
export function expand({ mean, terms }: Series, ttDays: number): Polynomial {
  const { sin, cos } = Math;
  const t = ttDays / DAYS_PER_CENTURY;
  const p: Polynomial = [
    mean[0] + t * (mean[1] + t * (mean[2] + t * mean[3])),
    (mean[1] + 2 * t * mean[2]) / DAYS_PER_CENTURY,
    0,
    0,
    0,
    0,
  ];
  let scale = 1;
  for (let power = 0; power < terms.length; power += 1) {
    // The engine's hottest loop. Indexed reads of a flat array are what Hermes runs fastest.
    const flat = terms[power];
    let d0 = 0;
    let d1 = 0;
    let d2 = 0;
    let d3 = 0;
    let d4 = 0;
    let d5 = 0;
    for (let i = 0, length = flat.length; i < length; i += 4) {
      const amplitude = flat[i];
      const frequency = flat[i + 2];
      const angle = flat[i + 1] + ttDays * (frequency + ttDays * flat[i + 3]);
      const squared = frequency * frequency;
      let even = amplitude * sin(angle);
      let odd = amplitude * cos(angle) * frequency;
      d0 += even;
      d1 += odd;
      even *= squared;
      odd *= squared;
      d2 += even;
      d3 += odd;
      d4 += even * squared;
      d5 += odd * squared;
    }
    p[0] += scale * d0;
    p[1] += scale * d1;
    p[2] -= (scale * d2) / 2;
    p[3] -= (scale * d3) / 6;
    p[4] += (scale * d4) / 24;
    p[5] += (scale * d5) / 120;
    scale *= t;
  }
  return p;
}
