// Chooses the observances and times that deserve the widget's few lines.
import { type Calendar, observancesBetween } from '@/lib/calendar';
import { addDays, type Day } from '@/lib/engine';
import {
  DEFAULT_HOUSEHOLD,
  isFollowed,
  type KeyTime,
  keyTimesOf,
  type Occurrence,
  paranClosesAt,
  splitByFast,
} from '@/lib/rules';

/** Both lists have the most important first. `unnamed` counts the observances that were left out. */
export type Highlights = { observances: Occurrence[]; unnamed: number; keyTimes: KeyTime[] };

const MOST_NAMED = 2;

const closingOf = ({ fast, start, end = start }: KeyTime): number => (fast ? paranClosesAt(fast) : end);

export function dayHighlights({ date, nextSunrise }: Day, now: number, calendar: Calendar): Highlights {
  const { place, household = DEFAULT_HOUSEHOLD } = calendar;
  const yesterday = addDays(date, -1);
  const around = observancesBetween({ from: yesterday, to: addDays(date, 1) }, calendar)
    .flatMap(splitByFast)
    .filter((each) => isFollowed(each, household));
  // Two traditions' Parans can stand together here, so each must say whose it is.
  const leadingTime = (occurrence: Occurrence): KeyTime[] =>
    occurrence.eclipse
      ? []
      : keyTimesOf(occurrence, place)
          .slice(0, 1)
          .map((time) => ({ ...time, whose: occurrence.whose }));

  const todays = around.filter((each) => each.date === date);
  const observances = todays.slice(0, MOST_NAMED);
  // Yesterday's fast is broken today, and a midnight puja runs into today.
  const carriedOver = around
    .filter((each) => each.date === yesterday)
    .flatMap(leadingTime)
    .filter((time) => closingOf(time) > now);
  // Sutak can begin the night before its eclipse.
  const eclipseTimes = around
    .filter((each) => each.eclipse && each.eclipse.sutakStart < nextSunrise && each.eclipse.end > now)
    .flatMap((each) => keyTimesOf(each, place));
  return {
    observances,
    unnamed: todays.length - observances.length,
    keyTimes: [...carriedOver, ...eclipseTimes, ...observances.flatMap(leadingTime).slice(0, 1)],
  };
}
