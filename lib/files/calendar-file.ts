// An iCalendar file of observances: each is a whole day, and each of its key times is an event of its own.
import ical, { type ICalEventData, ICalEventTransparency } from 'ical-generator';
import { addDays, istDateAt, MINUTE } from '@/lib/engine';
import { keyTimeLine, keyTimeNotes, keyTimeWords, observanceName, placeName, type Words } from '@/lib/i18n';
import type { Location } from '@/lib/places/locations';
import {
  type KeyTime,
  keyTimesOf,
  nearestMinute,
  type Occurrence,
  overlapsOfPrescribed,
  shownParan,
  splitByFast,
  timesOf,
} from '@/lib/rules';

/** A calendar app knows an event again by this, so it holds no name, language or time. */
const uidOf = (...parts: string[]): string => `${parts.map(encodeURIComponent).join('/')}@panchang-muhurat`;

/** As the app shows them, since a calendar app would cut the seconds off instead of rounding. */
function instantsOf({ start, end, fast }: KeyTime): Pick<ICalEventData, 'start' | 'end'> {
  const shown = fast ? shownParan(fast) : { start: nearestMinute(start), end: nearestMinute(end ?? start) };
  return { start: new Date(shown.start), end: shown.end > shown.start ? new Date(shown.end) : null };
}

function eventsOf(t: Words, occurrence: Occurrence, place: Location): ICalEventData[] {
  const { id, date, whose } = occurrence;
  // The household's own fast has the bare id, so that a new city or tradition moves its event and leaves no wrong one.
  const subject = whose === 'vaishnava' ? [id, whose] : [id];
  const name = observanceName(t, occurrence);
  const noteOf = (lines: string[]): string => [...lines, t.files.calendar.timesFor(placeName(t, place))].join('\n');

  const day: ICalEventData = {
    id: uidOf(...subject),
    summary: name,
    allDay: true,
    start: date,
    end: addDays(date, 1),
    description: noteOf(timesOf(occurrence, place).map((time) => keyTimeLine(t, time, date))),
  };
  const timed = keyTimesOf(occurrence, place).map((time) => ({
    id: uidOf(...subject, time.moment),
    summary: `${keyTimeWords(t, time, date)[0]} · ${name}`,
    ...instantsOf(time),
    description: noteOf([
      keyTimeLine(t, time, istDateAt(time.start)),
      ...keyTimeNotes(t, time, overlapsOfPrescribed(time, place), istDateAt(time.start)),
    ]),
  }));
  return [day, ...timed];
}

export function calendarFileOf(t: Words, occurrences: Occurrence[], place: Location, now: number): string {
  const shared = {
    stamp: new Date(now),
    // A later file has a higher sequence, so its times replace those imported before.
    sequence: Math.floor(now / MINUTE),
    transparency: ICalEventTransparency.TRANSPARENT,
  };
  const calendar = ical({
    prodId: { company: 'Panchang Muhurat', product: 'Panchang Muhurat', language: t.language },
    events: occurrences
      .flatMap(splitByFast)
      .flatMap((occurrence) => eventsOf(t, occurrence, place))
      .map((event) => ({ ...event, ...shared })),
  });
  return `${calendar.toString()}\r\n`;
}
