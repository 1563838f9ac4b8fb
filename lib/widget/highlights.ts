// Chooses the observances and times that deserve the widget's few lines.
import { type Calendar, carriedOverTo, highlightsOn, observancesBetween } from '@/lib/calendar';
import { addDays, type Day } from '@/lib/engine';
import { type KeyTime, keyTimesOf, type Occurrence } from '@/lib/rules';

/** Both lists have the most important first. `unnamed` counts the observances that were left out. */
export type Highlights = { observances: Occurrence[]; unnamed: number; keyTimes: KeyTime[] };

const MOST_NAMED = 2;

/** An eclipse's times are listed apart. Two traditions' Parans can stand together, so each must say whose it is. */
const leadingTime = ({ eclipse, whose }: Occurrence, time?: KeyTime): KeyTime[] =>
  time && !eclipse ? [{ ...time, whose }] : [];

export function dayHighlights({ date, nextSunrise }: Day, now: number, calendar: Calendar): Highlights {
  const { place } = calendar;
  const todays = highlightsOn(date, calendar);
  const observances = todays.slice(0, MOST_NAMED);
  const todaysTimes = observances.flatMap((each) => leadingTime(each, keyTimesOf(each, place)[0]));
  const carriedOver = carriedOverTo(date, calendar)
    .filter(({ closesAt }) => closesAt > now)
    .flatMap(({ occurrence, keyTime }) => leadingTime(occurrence, keyTime));
  // Sutak can begin the night before its eclipse.
  const around = { from: addDays(date, -1), to: addDays(date, 1) };
  const eclipseTimes = observancesBetween(around, calendar, (key) => key.endsWith('-eclipse'))
    .filter(({ eclipse }) => eclipse && eclipse.sutakStart < nextSunrise && eclipse.end > now)
    .flatMap((each) => keyTimesOf(each, place));
  return {
    observances,
    unnamed: todays.length - observances.length,
    keyTimes: [...carriedOver, ...eclipseTimes, ...todaysTimes.slice(0, 1)],
  };
}
