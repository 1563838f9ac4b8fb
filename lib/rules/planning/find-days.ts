// Find a day: the days of an occasion that are still ahead, each with the verdict's clear windows inside its spans.
import {
  attempt,
  checkDate,
  checkPlace,
  dayNumberOf,
  dayOf,
  type Place,
  type SolarDay,
  type Span,
  weekdayOf,
} from '@/lib/engine';
import type { Household } from '../household';
import { clearWindowsWithin } from '../muhurat/clear-windows';
import { type Stretch, stretchesWithin } from '../muhurat/stretches';
import type { DateRange } from '../observances/date-range';
import { type Period, periodsOf } from '../periods/day-periods';
import { wholeDayOf } from '../periods/day-spans';
import { type Eclipse, eclipsesDuring } from '../periods/eclipses';
import { type Season, seasonsBetween } from '../periods/seasons';
import { overlaps, startOfMinute } from '../spans';
import { lastsAsShown } from './find-times';
import type { Obstacle } from './obstacles';
import { datesIn, obstaclesOn, type OccasionDay, occasionDayOn } from './occasion-days';
import { type Occasion, ruleOf } from './occasions';

export type DaySearch = {
  occasion: Occasion;
  isWeekendsOnly: boolean;
  place: Place;
  household: Household;
  now: number;
};

/** Its spans are cut at now. Its windows are cut to those, and are in time order, so daytime's come first. */
export type FoundDay = OccasionDay & { windows: Stretch[]; eclipses: Eclipse[]; siddhiYogs: Period[] };

/** A sliver shorter than this is no time to begin anything in. */
const SHORTEST_WINDOW_MINUTES = 15;

export const WEEKEND = [6, 0];

const isLeftOut = (date: string, { isWeekendsOnly }: DaySearch): boolean =>
  isWeekendsOnly && !WEEKEND.includes(weekdayOf(dayNumberOf(date)));

export const isOver = (day: SolarDay, now: number): boolean => day.nextSunrise <= now;

const spansAhead = (spans: Span[], now: number): Span[] =>
  spans
    .map(({ start, end }) => ({ start: Math.max(start, startOfMinute(now)), end }))
    .filter((span) => lastsAsShown(span, 1));

/** Spans lie between their day's two sunrises, so the days on either side need not be judged. */
function windowsIn(spans: Span[], day: SolarDay, { place, household }: DaySearch): Stretch[] {
  const stretches = spans.length > 0 ? stretchesWithin(day, place, household) : [];
  return spans
    .flatMap((span) => clearWindowsWithin(stretches, span))
    .filter((window) => lastsAsShown(window, SHORTEST_WINDOW_MINUTES));
}

export function foundDayOn(date: string, search: DaySearch, seasons: Season[]): FoundDay | null {
  const allowed = !isLeftOut(date, search) && occasionDayOn(ruleOf(search.occasion), date, search.place, seasons);
  if (!allowed) return null;
  const spans = spansAhead(allowed.spans, search.now);
  const windows = windowsIn(spans, allowed.day, search);
  if (windows.length === 0) return null;
  const siddhiYogs = periodsOf(allowed.day, search.place, ['amrit-siddhi', 'sarvartha-siddhi']).filter((yog) =>
    spans.some((span) => overlaps(span, yog)),
  );
  return { ...allowed, spans, windows, siddhiYogs, eclipses: eclipsesDuring(wholeDayOf(allowed.day), search.place) };
}

export function findDays(range: DateRange, search: DaySearch): FoundDay[] {
  checkPlace(search.place);
  const dates = datesIn(range);
  const seasons = seasonsBetween(range, search.place);
  return dates.flatMap((date) => foundDayOn(date, search, seasons) ?? []);
}

/** Why `findDays` does not list a date. It is empty exactly when it does. */
export function whyNot(date: string, search: DaySearch): Obstacle[] {
  const { occasion, place, now } = search;
  const dayNumber = checkDate(date);
  checkPlace(place);
  const day = attempt(() => dayOf(dayNumber, place)).value;
  if (!day) return [{ kind: 'no-sunrise' }];

  const obstacles = obstaclesOn(ruleOf(occasion), day, place);
  if (isLeftOut(date, search)) obstacles.unshift({ kind: 'not-a-weekend' });
  if (isOver(day, now)) return [{ kind: 'past' }, ...obstacles];

  const allowed = occasionDayOn(ruleOf(occasion), date, place, seasonsBetween({ from: date, to: date }, place));
  if (allowed && windowsIn(spansAhead(allowed.spans, now), day, search).length === 0) {
    const hadWindows = windowsIn(allowed.spans, day, search).length > 0;
    obstacles.push({ kind: hadWindows ? 'past' : 'no-clear-window' });
  }
  return obstacles;
}
