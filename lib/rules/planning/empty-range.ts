// What to say of a month in which Find a day lists nothing.
import { addDays, attempt, dayNumberOf, dayOf, FIRST_DATE, istDateAt, LAST_DATE } from '@/lib/engine';
import type { DateRange } from '../observances/date-range';
import { seasonsBetween } from '../periods/seasons';
import { type DaySearch, findDays, type FoundDay, foundDayOn, isOver, WEEKEND } from './find-days';
import type { Obstacle } from './obstacles';
import { datesIn, lastingObstacles } from './occasion-days';
import { allows, ruleOf } from './occasions';

export type EmptyRange =
  | { cause: 'past' | 'no-sunrise' | 'never-on-weekends' | 'only-on-weekdays' }
  /** Seasons, months and combustions. `hasOtherDays` says that they leave some days, which fail on their own. */
  | { cause: 'conditions'; obstacles: Obstacle[]; hasOtherDays: boolean };

/** Three years. The rarest search, griha pravesh on a weekend, waits little more than one. */
const DAYS_AHEAD = 1096;
const DAYS_A_STEP = 30;

const isNeverOnWeekends = ({ occasion, isWeekendsOnly }: DaySearch): boolean =>
  isWeekendsOnly && !WEEKEND.some((weekday) => allows(ruleOf(occasion).weekday, weekday));

function identityOf(obstacle: Obstacle): string {
  if (obstacle.kind === 'season') return obstacle.season.kind;
  if (obstacle.kind === 'combust') return obstacle.planet;
  return obstacle.kind === 'month' ? `${obstacle.month.amanta} ${obstacle.month.adhik}` : obstacle.kind;
}

export function whyEmpty(range: DateRange, search: DaySearch): EmptyRange {
  const { occasion, place, now } = search;
  if (isNeverOnWeekends(search)) return { cause: 'never-on-weekends' };
  const days = datesIn(range).flatMap((date) => attempt(() => dayOf(dayNumberOf(date), place)).value ?? []);
  const ahead = days.filter((day) => !isOver(day, now));
  if (ahead.length === 0) return { cause: days.length > 0 ? 'past' : 'no-sunrise' };
  if (search.isWeekendsOnly && findDays(range, { ...search, isWeekendsOnly: false }).length > 0) {
    return { cause: 'only-on-weekdays' };
  }

  const seasons = seasonsBetween(range, place);
  const obstacles: Obstacle[] = [];
  let hasOtherDays = false;
  for (const day of ahead) {
    const lasting = lastingObstacles(ruleOf(occasion), day, place, seasons, obstacles);
    hasOtherDays ||= lasting.length === 0;
    obstacles.push(...lasting.filter((each) => !obstacles.some((known) => identityOf(known) === identityOf(each))));
  }
  return { cause: 'conditions', obstacles, hasOtherDays };
}

/** The first day that the search finds after a date. Null if there is none in three years, or before 2101. */
export function nextFoundDay(after: string, search: DaySearch): FoundDay | null {
  if (isNeverOnWeekends(search)) return null;
  // Last night may still be running, and far from India so may the day before it.
  const earliest = addDays(istDateAt(search.now), -2);
  const first = [addDays(after, 1), earliest, FIRST_DATE].sort()[2];
  for (let days = 0; days < DAYS_AHEAD && addDays(first, days) <= LAST_DATE; days += DAYS_A_STEP) {
    const range = { from: addDays(first, days), to: [addDays(first, days + DAYS_A_STEP - 1), LAST_DATE].sort()[0] };
    const seasons = seasonsBetween(range, search.place);
    for (const date of datesIn(range)) {
      const found = foundDayOn(date, search, seasons);
      if (found) return found;
    }
  }
  return null;
}
