import {
  checkInstant,
  checkPlace,
  dayNumberOf,
  istDayNumberAt,
  istInstantOf,
  istMidnightOf,
  LAST_DATE,
  MINUTE,
  type Place,
  SECOND,
  solarDayAt,
  solarDayOf,
  type Span,
} from '@/lib/engine';
import { DEFAULT_HOUSEHOLD, type Household } from '../household';
import { clearWindowsDuring } from '../muhurat/clear-windows';
import { clipStretch, type Stretch } from '../muhurat/stretches';
import { daytimeOf, nearestMinute, overlaps, shared, startOfMinute } from '../spans';
import { isNearIndia } from '../today';

/** IST clock times as "HH:mm". A `to` before `from` is on the next date, and the same time twice means all hours. */
type Hours = 'daytime' | { from: string; to: string };

/** The part of a clear window that lies within the hours asked for and has not passed. */
export type FoundTime = Stretch & {
  whole: Stretch;
  /** The hours asked for, on this window's date. */
  limits: Span;
  /** The sunrise-to-sunrise day on which the part begins. */
  date: string;
};

const DAYS_SEARCHED = 7;

/** Whether a span lasts some minutes between its ends as they are shown. */
export const lastsAsShown = ({ start, end }: Span, minutes: number): boolean =>
  nearestMinute(end) - nearestMinute(start) >= minutes * MINUTE;

function daytimeLimits(start: number, place: Place): Span[] {
  const running = solarDayAt(start, place);
  const first = dayNumberOf(running.date) + (start < running.sunset ? 0 : 1);
  return Array.from({ length: DAYS_SEARCHED }, (_, i) => daytimeOf(solarDayOf(first + i, place)));
}

function clockLimits(start: number, { from, to }: { from: string; to: string }): Span[] {
  const firstDay = istDayNumberAt(start);
  // All hours are one span, which cuts no window at the time that was given twice.
  if (from === to) return [{ start: istMidnightOf(firstDay), end: istMidnightOf(firstDay + DAYS_SEARCHED) }];
  // It starts a day early, for hours that began yesterday evening and are still running.
  return Array.from({ length: DAYS_SEARCHED + 1 }, (_, i) => firstDay - 1 + i).map((dayNumber) => ({
    start: istInstantOf(dayNumber, from),
    end: istInstantOf(to < from ? dayNumber + 1 : dayNumber, to),
  }));
}

/** The instant at which a date becomes "today" at a place. */
export const openingOf = (date: string, place: Place): number =>
  isNearIndia(place) ? istMidnightOf(dayNumberOf(date)) : solarDayOf(dayNumberOf(date), place).sunrise;

/** Seven days' clear windows, from `start`, that last `minutes` within the hours. Soonest first. */
export function findTimes(
  start: number,
  place: Place,
  minutes: number,
  hours: Hours,
  household: Household = DEFAULT_HOUSEHOLD,
): FoundTime[] {
  checkInstant(start);
  checkPlace(place);
  const allLimits = hours === 'daytime' ? daytimeLimits(start, place) : clockLimits(start, hours);
  const ahead = { start: startOfMinute(start), end: allLimits[allLimits.length - 1].end };
  const clearWindows = clearWindowsDuring(ahead, place, household);
  return (
    allLimits
      .flatMap((limits) =>
        clearWindows
          .filter((whole) => overlaps(whole, limits))
          .map((whole) => ({ ...clipStretch(whole, shared(limits, ahead)), whole, limits })),
      )
      .filter((part) => lastsAsShown(part, minutes))
      // A second inside, since two neighbouring days can place their shared sunrise a moment apart.
      .map((part) => ({ ...part, date: solarDayAt(part.start + SECOND, place).date }))
      .filter(({ date }) => date <= LAST_DATE)
  );
}
