// Chooses the observances and times that deserve the widget's few lines.
import { type Calendar, carriedOverTo, highlightsOn, observancesBetween } from '@/lib/calendar';
import { addDays, type Day } from '@/lib/engine';
import { type KeyTime, keyTimesOf, type Occurrence } from '@/lib/rules';

/** Both lists have the most important first. `unnamed` counts the observances that were left out. */
export type Highlights = { observances: Occurrence[]; unnamed: number; keyTimes: KeyTime[] };

const MOST_NAMED = 2;

export function dayHighlights({ date, nextSunrise }: Day, now: number, calendar: Calendar): Highlights {
  const { place } = calendar;
  // Two traditions' Parans can stand together here, so each must say whose it is.
  const leadingTime = (occurrence: Occurrence): KeyTime[] =>
    (occurrence.eclipse ? [] : keyTimesOf(occurrence, place))
      .slice(0, 1)
      .map((time) => ({ ...time, whose: occurrence.whose }));

  const todays = highlightsOn(date, calendar);
  const observances = todays.slice(0, MOST_NAMED);
  const carriedOver = carriedOverTo(date, calendar)
    .filter(({ closesAt }) => closesAt > now)
    .flatMap(({ occurrence }) => leadingTime(occurrence));
  // Sutak can begin the night before its eclipse.
  const around = { from: addDays(date, -1), to: addDays(date, 1) };
  const eclipseTimes = observancesBetween(around, calendar, (key) => key.endsWith('-eclipse'))
    .filter(({ eclipse }) => eclipse && eclipse.sutakStart < nextSunrise && eclipse.end > now)
    .flatMap((each) => keyTimesOf(each, place));
  return {
    observances,
    unnamed: todays.length - observances.length,
    keyTimes: [...carriedOver, ...eclipseTimes, ...observances.flatMap(leadingTime).slice(0, 1)],
  };
}
