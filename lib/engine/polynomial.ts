/** Coefficients of x⁰ to x⁵, where x is days from an epoch. */
export type Polynomial = [number, number, number, number, number, number];

export const valueAt = (p: Polynomial, x: number): number =>
  p[0] + x * (p[1] + x * (p[2] + x * (p[3] + x * (p[4] + x * p[5]))));

/** a + sign × b */
export const combine = (a: Polynomial, sign: 1 | -1, b: Polynomial): Polynomial => [
  a[0] + sign * b[0],
  a[1] + sign * b[1],
  a[2] + sign * b[2],
  a[3] + sign * b[3],
  a[4] + sign * b[4],
  a[5] + sign * b[5],
];

/** Within three days of the epoch, the first estimate is nearer than this: 20 minutes. */
const BRACKET_DAYS = 1 / 72;
/** Leaves the answer within 0.04 s of the polynomial's own. */
const HALVINGS = 15;

/** The x at which a steadily rising polynomial reaches `target`, by bisection. */
export function bisect(p: Polynomial, target: number): number {
  // Hermes reads locals far faster than array slots, and this loop is the engine's second hottest.
  const c0 = p[0] - target;
  const c1 = p[1];
  const c2 = p[2];
  const c3 = p[3];
  const c4 = p[4];
  const c5 = p[5];
  let x = -c0 / c1;
  x -= (valueAt(p, x) - target) / (c1 + 2 * c2 * x);
  let reach = BRACKET_DAYS;
  for (let i = 0; i < HALVINGS; i += 1) {
    reach *= 0.5;
    x += c0 + x * (c1 + x * (c2 + x * (c3 + x * (c4 + x * c5)))) < 0 ? reach : -reach;
  }
  return x;
}
