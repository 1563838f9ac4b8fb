import { dayAfter, type Place, SECOND, type SolarDay, solarDayAt, type Span } from '@/lib/engine';

/** Two days can place their shared sunrise some milliseconds apart. */
const SUNRISE_DOUBT = 50;

/** As `overlaps`, but blind to that doubt, so that a day does not take in a moment of its neighbour's. */
export const meets = (span: Span, limits: Span): boolean =>
  span.start < limits.end - SUNRISE_DOUBT && limits.start + SUNRISE_DOUBT < span.end;

export const wholeDayOf = (day: SolarDay): Span => ({ start: day.sunrise, end: day.nextSunrise });

/** The sunrise-to-sunrise days that a span touches. */
export function daysDuring(span: Span, place: Place): SolarDay[] {
  const days = [solarDayAt(span.start, place)];
  while (days[days.length - 1].nextSunrise < span.end) days.push(dayAfter(days[days.length - 1], place));
  return days;
}

/** Joins spans, given in time order, that meet or overlap. Two days may place one instant a moment apart. */
export function joinTouching<T extends Span>(spans: T[], isSameKind: (a: T, b: T) => boolean = () => true): T[] {
  const joined: T[] = [];
  for (const span of spans) {
    const index = joined.findIndex((earlier) => span.start - earlier.end < SECOND && isSameKind(earlier, span));
    if (index < 0) joined.push(span);
    else joined[index] = { ...joined[index], end: Math.max(joined[index].end, span.end) };
  }
  return joined;
}
