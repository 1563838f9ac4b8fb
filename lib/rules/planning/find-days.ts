// Find a day: the days of an occasion that are still ahead, each with the verdict's clear windows inside its spans.
import { attempt, checkDate, checkPlace, dayNumberOf, dayOf, type Place, type SolarDay, weekdayOf } from '@/lib/engine';
import type { Household } from '../household';
import { clearWindowsWithin } from '../muhurat/clear-windows';
import { type Stretch, stretchesWithin } from '../muhurat/stretches';
import type { DateRange } from '../observances/date-range';
import { type Season, seasonsBetween } from '../periods/seasons';
import { startOfMinute } from '../spans';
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

/** Its spans are those that have not ended. Its windows are cut to them and to now, and daytime's come first. */
export type FoundDay = OccasionDay & { windows: Stretch[] };

/** A sliver shorter than this is no time to begin anything in. */
export const SHORTEST_WINDOW_MINUTES = 15;

export const WEEKEND = [6, 0];

const isLeftOut = (date: string, { isWeekendsOnly }: DaySearch): boolean =>
  isWeekendsOnly && !WEEKEND.includes(weekdayOf(dayNumberOf(date)));

export const isOver = (day: SolarDay, now: number): boolean => day.nextSunrise <= now;

/** The spans lie between the day's two sunrises, so the days on either side need not be judged. */
function windowsOf({ day, spans }: OccasionDay, { place, household, now }: DaySearch): Stretch[] {
  const stretches = stretchesWithin(day, place, household);
  return spans
    .flatMap(({ start, end }) => clearWindowsWithin(stretches, { start: Math.max(start, startOfMinute(now)), end }))
    .filter((window) => lastsAsShown(window, SHORTEST_WINDOW_MINUTES));
}

export function foundDayOn(date: string, search: DaySearch, seasons: Season[]): FoundDay | null {
  const allowed = !isLeftOut(date, search) && occasionDayOn(ruleOf(search.occasion), date, search.place, seasons);
  if (!allowed) return null;
  const windows = windowsOf(allowed, search);
  return windows.length > 0
    ? { ...allowed, spans: allowed.spans.filter(({ end }) => end > search.now), windows }
    : null;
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
  if (allowed && windowsOf(allowed, search).length === 0) {
    const hadWindows = windowsOf(allowed, { ...search, now: -Infinity }).length > 0;
    obstacles.push({ kind: hadWindows ? 'past' : 'no-clear-window' });
  }
  return obstacles;
}
