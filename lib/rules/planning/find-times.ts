import {
  checkInstant,
  dayNumberOf,
  istDayNumberAt,
  istInstantOf,
  MINUTE,
  type Place,
  solarDayAt,
  solarDayOf,
  type Span,
} from '@/lib/engine';
import { clearWindowsWithin } from '../muhurat/clear-windows';
import { type Stretch, stretchesAcross } from '../muhurat/stretches';
import { daytimeOf, nearestMinute, shared, startOfMinute } from '../spans';

/** IST clock times as "HH:mm". A `to` at or before `from` is on the next date. */
export type Hours = 'daytime' | { from: string; to: string };

const DAYS_SEARCHED = 7;

function clockLimits(firstDay: number, { from, to }: { from: string; to: string }): Span[] {
  // The same time twice means all hours, which must not cut a window that runs past it.
  if (from === to) return [{ start: -Infinity, end: istInstantOf(firstDay + DAYS_SEARCHED, '00:00') }];
  // Starts a day early, for hours that began yesterday evening and are still running.
  return Array.from({ length: DAYS_SEARCHED + 1 }, (_, i) => firstDay - 1 + i).map((dayNumber) => ({
    start: istInstantOf(dayNumber, from),
    end: istInstantOf(to < from ? dayNumber + 1 : dayNumber, to),
  }));
}

/** The next seven days' clear windows that last `minutes`, as shown, within the hours. Soonest first. */
export function findTimes(now: number, place: Place, minutes: number, hours: Hours): Stretch[] {
  checkInstant(now);
  const firstDay = dayNumberOf(solarDayAt(now, place).date);
  const days = Array.from({ length: DAYS_SEARCHED + 2 }, (_, i) => solarDayOf(firstDay + i, place));
  const stretches = stretchesAcross(days);
  const limits =
    hours === 'daytime'
      ? days
          .filter(({ sunset }) => sunset > now)
          .slice(0, DAYS_SEARCHED)
          .map(daytimeOf)
      : clockLimits(istDayNumberAt(now), hours);
  return limits
    .map((span) => shared(span, { start: startOfMinute(now), end: Infinity }))
    .flatMap((span) => clearWindowsWithin(stretches, span))
    .filter(({ start, end }) => nearestMinute(end) - nearestMinute(start) >= minutes * MINUTE);
}
