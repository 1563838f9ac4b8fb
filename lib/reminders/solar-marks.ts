// A mark names a moment by the Sun, so that it means the same in every city and under every rule. Daytime and night
// each have 120 marks, the fewest on which both their eighths and their fifteenths fall. Mark 240 is the next sunrise.
import { dayNumberOf, type Place, SECOND, solarDayAt, solarDayOf } from '@/lib/engine';
import { daytimeOf, edgeOf, lengthOf, nightOf } from '@/lib/rules';

const MARKS_A_HALF = 120;
const EIGHTH = MARKS_A_HALF / 8;
const FIFTEENTH = MARKS_A_HALF / 15;

export function instantOfMark(mark: number, date: string, place: Place): number {
  const halves = Math.floor(mark / MARKS_A_HALF);
  const day = solarDayOf(dayNumberOf(date) + Math.floor(halves / 2), place);
  const { start, end } = halves % 2 === 0 ? daytimeOf(day) : nightOf(day);
  return edgeOf(start, end, MARKS_A_HALF, mark % MARKS_A_HALF);
}

/** With its fraction, counted from the sunrise of `date`. */
function positionOf(instant: number, date: string, place: Place): number {
  const day = solarDayAt(instant, place);
  const isNight = instant >= day.sunset;
  const half = isNight ? nightOf(day) : daytimeOf(day);
  const halves = 2 * (dayNumberOf(day.date) - dayNumberOf(date)) + (isNight ? 1 : 0);
  return (halves + (instant - half.start) / lengthOf(half)) * MARKS_A_HALF;
}

/** Undefined for an edge that the Sun does not set, such as the end of Bhadra. */
export function markAt(instant: number, date: string, place: Place): number | undefined {
  const mark = Math.round(positionOf(instant, date, place));
  const isAnEdge = mark % EIGHTH === 0 || mark % FIFTEENTH === 0;
  return isAnEdge && Math.abs(instantOfMark(mark, date, place) - instant) < SECOND ? mark : undefined;
}

/** The edge of the Choghadiya that holds an instant: its start with `Math.floor`, and its end with `Math.ceil`. */
export const choghadiyaMark = (instant: number, date: string, place: Place, round: (value: number) => number): number =>
  round(positionOf(instant, date, place) / EIGHTH) * EIGHTH;
