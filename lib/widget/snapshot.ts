// What the widget says. It is a picture that may be half an hour old, so it gives dates and times and never "now".
import type { Calendar } from '@/lib/calendar';
import { attempt, computeDay, istDayNumberAt, istMidnightOf } from '@/lib/engine';
import {
  cautionNote,
  keyTimeWords,
  keyTimings,
  type Language,
  observanceName,
  placeName,
  shortDate,
  timeRange,
  timeWithDate,
  tithiEnd,
  tithiName,
  WORDS,
  type Words,
} from '@/lib/i18n';
import type { Location } from '@/lib/places/locations';
import { isNearIndia, middleOfMinute, nearestMinute, rahukaalOf, todayAt, verdictAt } from '@/lib/rules';
import { dayHighlights } from './highlights';

type Fact = [label: string, value: string];

export type DaySnapshot = {
  date: string;
  place: string;
  tithi: string;
  tithiEnd: string;
  observances: string[];
  keyTimes: Fact[];
  rahukaal: Fact;
  nextClear: Fact;
  /** What falls inside the next clear window without spoiling it. */
  caution: string | null;
  sunrise: Fact;
  sunset: Fact;
};

export type Snapshot = { updated: string; redrawAt: number } & ({ day: DaySnapshot } | { message: string });

/** `location` is null before first run. */
export type WidgetSources = { language: Language; location: Location | null; calendar: Calendar };

function daySnapshot(
  t: Words,
  now: number,
  place: Location,
  calendar: Calendar,
): { day: DaySnapshot; changes: number[] } {
  const date = todayAt(now, place);
  const day = computeDay(date, place);
  const { nextClear } = verdictAt(now, place, calendar.household);
  const rahukaal = rahukaalOf(day);
  const { observances, unnamed, keyTimes } = dayHighlights(day, now, calendar);
  const names = observances.map((each) => observanceName(t, each));
  return {
    day: {
      date: shortDate(t, date),
      place: placeName(t, place),
      tithi: tithiName(t, day.tithi.index),
      tithiEnd: tithiEnd(t, day),
      observances: unnamed > 0 ? [...names, t.widget.more(unnamed)] : names,
      keyTimes: keyTimes.map((keyTime) => keyTimeWords(t, keyTime, date)),
      nextClear: [t.muhurat.nextClear, timeRange(t, nextClear, date)],
      caution: cautionNote(t, nextClear, date),
      ...keyTimings(t, day, rahukaal),
    },
    changes: [rahukaal.start, rahukaal.end, ...(isNearIndia(place) ? [] : [day.nextSunrise])].map(nearestMinute),
  };
}

export function widgetSnapshot(clock: number, { language, location, calendar }: WidgetSources): Snapshot {
  const t = WORDS[language];
  const now = middleOfMinute(clock);
  const updated = t.widget.updated(timeWithDate(t, now));
  const midnight = istMidnightOf(istDayNumberAt(now) + 1);
  if (!location) return { updated, redrawAt: midnight, message: t.widget.setUp };
  const { value, problem } = attempt(() => daySnapshot(t, now, location, calendar));
  if (!value) return { updated, redrawAt: midnight, message: t.app.problems[problem] };
  return { updated, redrawAt: Math.min(midnight, ...value.changes.filter((instant) => instant > now)), day: value.day };
}
