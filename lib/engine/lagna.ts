// The lagna is the sidereal sign on the eastern horizon.
import { istDayNumberAt, type Span } from './civil-time';
import { daysAfter, epochOf, instantAfter } from './epoch';
import { bearingOf, crossesHorizon, horizonOf, TURN, withinHalfTurn } from './horizon';
import type { Place } from './place';

const DEGREES_PER_SIGN = 30;
const SIDEREAL_TURNS_PER_DAY = 1.00273790935;

/** When a sign, from 1 for Mesh, rises nearest to an instant. Null near the poles, where some signs never rise. */
export function lagnaNear(sign: number, instant: number, place: Place): Span | null {
  const epoch = epochOf(istDayNumberAt(instant));
  const horizon = horizonOf(epoch, place);
  // A point of the ecliptic keeps its place among the stars, so one step finds its rising (Meeus, chapters 14 and 15).
  const risingNear = (days: number, degrees: number): number => {
    const bearing = bearingOf(horizon, days, degrees, 0, 0);
    const turns = withinHalfTurn(-bearing.halfArc - bearing.hourAngle) / TURN;
    return crossesHorizon(bearing) ? days + turns / SIDEREAL_TURNS_PER_DAY : NaN;
  };
  const start = risingNear(daysAfter(epoch, instant), (sign - 1) * DEGREES_PER_SIGN);
  const end = risingNear(start, sign * DEGREES_PER_SIGN);
  return start < end ? { start: instantAfter(epoch, start), end: instantAfter(epoch, end) } : null;
}
