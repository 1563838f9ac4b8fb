import type { Place, Span } from '@/lib/engine';
import { DEFAULT_HOUSEHOLD, type Household } from '../household';
import { daysDuring, joinTouching, meets } from '../periods/day-spans';
import { nearestMinute, shared } from '../spans';
import { type Avoided, type AvoidedName, judgesOf, type Named } from './precedence';

/** The part of a window that a bad period takes. */
export type Overlap<Name = AvoidedName> = Span & { period: Name; covers: 'all' | 'start' | 'end' | 'middle' };

/** The bad periods that decide for a household and touch a span, whole and in time order. */
export function avoidedDuring(span: Span, place: Place, household: Household = DEFAULT_HOUSEHOLD): Avoided[] {
  const avoided = daysDuring(span, place)
    .flatMap((day) => judgesOf(day, place, household).avoided)
    .sort((a, b) => a.start - b.start);
  return joinTouching(avoided, (a, b) => a.name === b.name).filter((period) => meets(period, span));
}

/** What each of some periods takes of a span, judged by the minutes that are shown. */
export const overlapsWith = <Name>(span: Span, periods: Named<Name>[]): Overlap<Name>[] =>
  periods.flatMap((period) => {
    const taken = shared(period, span);
    const [start, end] = [nearestMinute(taken.start), nearestMinute(taken.end)];
    const takesStart = start === nearestMinute(span.start);
    const takesEnd = end === nearestMinute(span.end);
    if (taken.start >= taken.end || (start === end && !(takesStart && takesEnd))) return [];
    const covers = takesStart ? (takesEnd ? 'all' : 'start') : takesEnd ? 'end' : 'middle';
    return [{ ...taken, period: period.name, covers }];
  });
