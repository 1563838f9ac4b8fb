// The plain text that a family group gets each morning.
import type { Day } from '@/lib/engine';
import type { Location } from '@/lib/places/locations';
import type { Avoided, KeyTime, MonthSystem, Occurrence, Overlap, Stretch, TimeWindow } from '@/lib/rules';
import type { Words } from './catalogue';
import { longDate, time, timeRange } from './date-time';
import { keyTimeLine, observanceName } from './observance-wording';
import { ELEMENT_KINDS, elementName, monthName, pakshName, placeName, untilEnd } from './panchang-wording';
import { cautionNote, overlapText, periodName } from './period-wording';

export type SharedDay = {
  day: Day;
  location: Location;
  months: MonthSystem;
  observances: { occurrence: Occurrence; keyTimes: KeyTime[] }[];
  moonset: number | null;
  /** Rahukaal, and any sutak, eclipse or other period that the household avoids. */
  avoided: Avoided[];
  abhijit: TimeWindow & { overlaps: Overlap[] };
  /** Given when the day is shared from Muhurat. */
  clearWindows?: Stretch[];
};

/** The last element of the day runs past the next sunrise, so its end is given only if it is also the first. */
const elementLines = (t: Words, day: Day): string[] =>
  ELEMENT_KINDS.map((kind) => {
    const { index, following } = day[kind];
    const later = following.map((next, i) => {
      const then = t.panchang.then(elementName(t, kind, next.index));
      return i + 1 < following.length ? `${then}, ${untilEnd(t, next, day)}` : then;
    });
    return [`${t.panchang[kind]}: ${elementName(t, kind, index)}, ${untilEnd(t, day[kind], day)}`, ...later].join('; ');
  });

function skyLines(t: Words, { day, moonset }: SharedDay): string[] {
  const events = { sunrise: day.sunrise, sunset: day.sunset, moonrise: day.moonrise, moonset };
  return (Object.keys(events) as (keyof typeof events)[]).flatMap((event) => {
    const instant = events[event];
    return instant === null ? [] : [`${t.panchang[event]} ${time(t, instant, day.date)}`];
  });
}

const withNotes = (text: string, notes: (string | null)[]): string =>
  notes.some(Boolean) ? `${text} (${notes.filter(Boolean).join(' · ')})` : text;

function periodLines(t: Words, { day, avoided, abhijit }: SharedDay): string[] {
  const line = (period: Avoided | TimeWindow): string =>
    `${periodName(t, period.name)} ${timeRange(t, period, day.date)}`;
  const notes =
    abhijit.quality === 'ashubh'
      ? [t.muhurat.qualities.ashubh]
      : abhijit.overlaps.map((each) => overlapText(t, each, day.date));
  return [...avoided.map(line), withNotes(line(abhijit), notes)];
}

function clearWindowLines(t: Words, { day, clearWindows }: SharedDay): string[] {
  if (!clearWindows) return [];
  if (clearWindows.length === 0) return [t.app.share.noClearWindow];
  const lines = clearWindows.map((clear) =>
    withNotes(`• ${timeRange(t, clear, day.date)}`, [cautionNote(t, clear, day.date)]),
  );
  return [`${t.app.share.clearWindows}:`, ...lines];
}

export function sharedDayText(t: Words, shared: SharedDay): string {
  const { day, location, months, observances } = shared;
  const paragraphs = [
    [
      `${placeName(t, location)} · ${longDate(t, day.date)}`,
      ...observances.map(({ occurrence, keyTimes }) =>
        [observanceName(t, occurrence), ...keyTimes.map((each) => keyTimeLine(t, each, day.date))].join(' · '),
      ),
      `${monthName(t, day.month, months)} · ${pakshName(t, day)} · ${t.panchang.vikram} ${day.samvat.vikram}`,
    ],
    [...elementLines(t, day), `${t.panchang.weekday}: ${t.dates.weekdays[day.weekday]}`],
    skyLines(t, shared),
    periodLines(t, shared),
    clearWindowLines(t, shared),
    [t.app.disclaimer],
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
