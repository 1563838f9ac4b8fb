import { type Day, istDateAt } from '@/lib/engine';
import type { Location } from '@/lib/places/locations';
import {
  clearWindowsOf,
  kindOfWindow,
  type Overlap,
  type ReasonName,
  reasonNames,
  type Stretch,
  type Verdict,
} from '@/lib/rules';
import type { Words } from './catalogue';
import { longDate, time, timeRange } from './date-time';
import { keyTimingLines, placeName, tithiEnd, tithiName } from './panchang-wording';
import { overlapText, periodName } from './period-wording';

/** "Amrit Choghadiya", "Venus hora" or "Rahukaal". */
export function fullWindowName(t: Words, name: ReasonName): string {
  const short = periodName(t, name);
  const kind = kindOfWindow(name);
  return kind === 'choghadiya'
    ? t.muhurat.choghadiyaNamed(short)
    : kind === 'hora'
      ? t.muhurat.horaNamed(short)
      : short;
}

/** "Abhijit, Labh" */
export const windowNames = (t: Words, names: ReasonName[]): string =>
  names.map((name) => periodName(t, name)).join(', ');

export const stretchNames = (t: Words, stretch: Stretch): string => windowNames(t, reasonNames(stretch));

/** "Good until 11:04 AM" */
export const answer = (t: Words, verdict: Verdict): string =>
  t.muhurat.answers[verdict.quality](time(t, verdict.until, istDateAt(verdict.current.start)));

export const runningPeriod = (t: Words, verdict: Verdict): string => fullWindowName(t, reasonNames(verdict.current)[0]);

/** "Rahukaal, then Kaal Choghadiya", or "Yamaganda, then Kaal, Gulika, Rahukaal". */
export function answerReason(t: Words, verdict: Verdict): string {
  const later = reasonNames(verdict.current).slice(1);
  const then = later.length === 1 ? fullWindowName(t, later[0]) : windowNames(t, later);
  return runningPeriod(t, verdict) + (then && t.muhurat.then + then);
}

/** "Yamaganda until 12:25 PM" */
export const overlapNote = (t: Words, overlap: Overlap): string => overlapText(t, overlap);

/** The text that Share sends. */
export const daySummary = (t: Words, day: Day, location: Location): string =>
  [
    `${placeName(t, location)} · ${longDate(t, day.date)}`,
    `${tithiName(t, day.tithi.index)}, ${tithiEnd(t, day)}`,
    ...keyTimingLines(t, day),
    '',
    `${t.app.share.clearWindows}:`,
    ...clearWindowsOf(day).map((clear) => `• ${timeRange(t, clear, day.date)}`),
    '',
    t.app.disclaimer,
  ].join('\n');
