// What the widget says. It is a picture that may be half an hour old, so it gives dates and times and never "now".
import { observancesBetween } from '@/lib/calendar';
import { attempt, computeDay, istDayNumberAt, istMidnightOf } from '@/lib/engine';
import type { FeedRecord } from '@/lib/feed';
import {
  dayAndMonth,
  fastName,
  keyTimings,
  observanceName,
  placeName,
  shortDate,
  shownDateOf,
  time,
  tithiEnd,
  tithiName,
  timeRange,
  WORDS,
  type Words,
} from '@/lib/i18n';
import type { Location } from '@/lib/places/locations';
import {
  fastsOf,
  isNearIndia,
  middleOfMinute,
  nearestMinute,
  type Occurrence,
  rahukaalOf,
  todayAt,
  verdictAt,
} from '@/lib/rules';

type Fact = [label: string, value: string];

export type DaySnapshot = {
  date: string;
  tithi: string;
  tithiEnd: string;
  observances: string | null;
  rahukaal: Fact;
  nextClear: Fact;
  sunrise: Fact;
  sunset: Fact;
};

export type Snapshot = { updated: string; redrawAt: number } & ({ day: DaySnapshot } | { message: string });

/** `location` is null before first run. */
export type WidgetSources = { language: keyof typeof WORDS; location: Location | null; remote: FeedRecord[] };

function nameOn(t: Words, occurrence: Occurrence, date: string): string {
  const fast = occurrence.ekadashi && fastsOf(occurrence.ekadashi).find(({ ekadashiDate }) => ekadashiDate === date);
  return fast ? fastName(t, occurrence, fast) : observanceName(t, occurrence);
}

function daySnapshot(
  t: Words,
  now: number,
  place: Location,
  remote: FeedRecord[],
): { day: DaySnapshot; changes: number[] } {
  const date = todayAt(now, place);
  const day = computeDay(date, place);
  const { nextClear } = verdictAt(now, place);
  const rahukaal = rahukaalOf(day);
  const names = observancesBetween({ from: date, to: date }, { place, remote }).map((each) => nameOn(t, each, date));
  return {
    day: {
      date: `${shortDate(t, date)} · ${placeName(t, place)}`,
      tithi: tithiName(t, day.tithi.index),
      tithiEnd: tithiEnd(t, day),
      observances: names.join(', ') || null,
      nextClear: [t.muhurat.nextClear, timeRange(t, nextClear, date)],
      ...keyTimings(t, day),
    },
    changes: [rahukaal.start, rahukaal.end, ...(isNearIndia(place) ? [] : [day.nextSunrise])].map(nearestMinute),
  };
}

export function widgetSnapshot(clock: number, { language, location, remote }: WidgetSources): Snapshot {
  const t = WORDS[language];
  const now = middleOfMinute(clock);
  const updated = t.widget.updated(t.dates.dated(time(t, now), dayAndMonth(t, shownDateOf(now))));
  const midnight = istMidnightOf(istDayNumberAt(now) + 1);
  if (!location) return { updated, redrawAt: midnight, message: t.widget.setUp };
  const { value, problem } = attempt(() => daySnapshot(t, now, location, remote));
  if (!value) return { updated, redrawAt: midnight, message: t.app.problems[problem] };
  return { updated, redrawAt: Math.min(midnight, ...value.changes.filter((instant) => instant > now)), day: value.day };
}
