// What a stored bell stands for, in the present city and for the present household.
import type { Calendar } from '@/lib/calendar';
import { attempt, checkDate, MINUTE, type Place, SECOND, solarDayAt, solarDayOf, type Span } from '@/lib/engine';
import {
  avoidedDuring,
  clearWindowsDuring,
  clipStretch,
  dayPeriods,
  dayWindows,
  type KeyTime,
  nearestMinute,
  type Occurrence,
  type Overlap,
  overlapsWith,
  PERIOD_KINDS,
  type PeriodKind,
  shared,
  type Stretch,
  timesOf,
  type TimeWindow,
} from '@/lib/rules';
import { type ClearKind, isArghya, isClearKind, momentOf, spanOfText } from './bell-refs';
import { occurrenceOf } from './observance-refs';
import { perCalendar } from './per-calendar';
import { instantOfMark } from './solar-marks';

type BellSubject =
  | { kind: 'row'; date: string; window: TimeWindow }
  | { kind: 'period'; date: string; window: Span & { kind: PeriodKind } }
  | { kind: 'puja'; occurrence: Occurrence; window: KeyTime }
  | {
      kind: 'clear';
      /** The sunrise-to-sunrise day that holds its moment. */
      date: string;
      /** The part that was asked for. */
      window: Span;
      /** The window as the lists now show it, or null if its start is no longer clear. */
      listed: Stretch | null;
      /** Its moment is the start of a window that Muhurat lists. */
      isAtStart: boolean;
      isInHours: boolean;
    };

export type Bell = BellSubject & {
  moment: number;
  /** False where a move has taken the window out of the hours that were asked for. */
  isKept: boolean;
  /** The deciding bad periods that it meets. They never move it. */
  overlaps: Overlap[];
};

function clearSubject(ref: string, kind: ClearKind, { place, household }: Calendar): BellSubject | undefined {
  const [date, , marksText, limitsText] = ref.split('/');
  const marks = spanOfText(marksText);
  const limits = spanOfText(limitsText);
  if (![marks.start, marks.end].every(Number.isInteger) || !(limits.start < limits.end)) return undefined;
  const whole = { start: instantOfMark(marks.start, date, place), end: instantOfMark(marks.end, date, place) };
  const window = shared(whole, limits);
  const opening = { start: window.start + SECOND, end: window.start + 2 * SECOND };
  const [clear] = window.start < window.end ? clearWindowsDuring(opening, place, household) : [];
  const listed = clear && kind === 'found' ? clipStretch(clear, limits) : (clear ?? null);
  const isAtStart = clear !== undefined && nearestMinute(clear.start) === nearestMinute(window.start);
  const dateHere = window.start < window.end ? solarDayAt(opening.start, place).date : date;
  return { kind: 'clear', date: dateHere, window, listed, isAtStart, isInHours: kind === 'hours' };
}

function periodSubject(date: string, kind: PeriodKind, near: number, place: Place): BellSubject | undefined {
  if (!Number.isFinite(near)) return undefined;
  // Amrit Kaal is the same instant everywhere, so far away it can belong to another date.
  const dateHere = kind === 'amrit-kaal' ? solarDayAt(near + MINUTE, place).date : date;
  const [window] = dayPeriods(dateHere, place)
    .filter((period) => period.kind === kind)
    .sort((a, b) => Math.abs(a.start - near) - Math.abs(b.start - near));
  return window && { kind: 'period', date: dateHere, window };
}

function pujaSubject(id: string, moment: string, calendar: Calendar): BellSubject | undefined {
  const occurrence = occurrenceOf(id, calendar);
  const window = occurrence && timesOf(occurrence, calendar.place).find((time) => time.moment === moment);
  return window && { kind: 'puja', occurrence, window };
}

function subjectOf(ref: string, calendar: Calendar): BellSubject | undefined {
  const [head, kind, rest] = ref.split('/');
  if (head.includes('_')) return pujaSubject(head, kind, calendar);
  const dayNumber = checkDate(head);
  if (isClearKind(kind)) return clearSubject(ref, kind, calendar);
  const period = PERIOD_KINDS.find((each) => each === kind);
  if (period) return periodSubject(head, period, Number(rest), calendar.place);
  const windows = dayWindows(solarDayOf(dayNumber, calendar.place));
  const window = windows.find((each) => each.kind === kind && each.ordinal === Number(rest));
  return window && { kind: 'row', date: head, window };
}

function resolve(ref: string, calendar: Calendar): Bell | undefined {
  const subject = subjectOf(ref, calendar);
  if (!subject) return undefined;
  const { start, end } = subject.window;
  const isKept = subject.kind !== 'clear' || nearestMinute(start) < nearestMinute(subject.window.end);
  const isBadItself = subject.kind === 'row' && subject.window.quality === 'ashubh';
  const span = isKept && !isBadItself && end !== undefined ? { start, end } : undefined;
  const overlaps = span ? overlapsWith(span, avoidedDuring(span, calendar.place, calendar.household)) : [];
  return { ...subject, moment: momentOf(subject), isKept, overlaps };
}

/** Undefined if the ref names nothing at this place. */
export const bellOf = perCalendar((ref, calendar): Bell | undefined => attempt(() => resolve(ref, calendar)).value);

export const isGhatBell = (bell: Bell): boolean => bell.kind === 'puja' && isArghya(bell.window.moment);
