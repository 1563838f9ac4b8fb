import { istDateAt, istInstantOf } from '@/lib/engine';
import {
  type Eclipse,
  type Household,
  kindOfWindow,
  type ReasonName,
  reasonNames,
  type Stretch,
  type Verdict,
} from '@/lib/rules';
import type { Words } from './catalogue';
import { duration, spokenDateOf, time, timeRange } from './date-time';
import { cautionNote, eclipseName, periodName } from './period-wording';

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

/** "1 h 39 min · Abhijit, Labh · Bhadra until 12:40 PM" */
export const clearWindowDetail = (t: Words, clear: Stretch): string =>
  [duration(t, clear), stretchNames(t, clear), cautionNote(t, clear)].filter(Boolean).join(' · ');

/** The date in view for a time in a live answer. There is none for one on the same day or night as now. */
export const dateSeenFrom = (t: Words, instant: number, now: number): string | undefined =>
  spokenDateOf(t, instant) === spokenDateOf(t, now) ? undefined : istDateAt(now);

const timeFromNow = (t: Words, instant: number, now: number): string => time(t, instant, dateSeenFrom(t, instant, now));

/** "Good until 11:04 AM" */
export const answer = (t: Words, { quality, until, current }: Verdict): string =>
  t.muhurat.answers[quality](timeFromNow(t, until, current.start));

/** The answer's one further line: a good one's cautions, or that only neutral time follows a wait. */
export function answerNote(t: Words, { quality, current, next }: Verdict): string | null {
  const waitsForNeutral = quality === 'ashubh' && next.quality === 'neutral';
  return waitsForNeutral ? t.muhurat.thenNeutral(timeFromNow(t, next.end, current.start)) : cautionNote(t, current);
}

export const runningPeriod = (t: Words, verdict: Verdict): string => fullWindowName(t, reasonNames(verdict.current)[0]);

/** "Rahukaal, then Kaal Choghadiya", or "Yamaganda, then Kaal, Gulika, Rahukaal". */
export function answerReason(t: Words, verdict: Verdict): string {
  const later = reasonNames(verdict.current).slice(1);
  const then = later.length === 1 ? fullWindowName(t, later[0]) : windowNames(t, later);
  return runningPeriod(t, verdict) + (then && t.muhurat.then + then);
}

/** "Partial solar eclipse 3:54 – 5:03 PM", and beneath it "Sutak from 3:05 AM". */
export const eclipseLines = (t: Words, eclipse: Eclipse, dateInView: string): string =>
  [
    `${eclipseName(t, eclipse)} ${timeRange(t, eclipse, dateInView)}`,
    t.periodNotes.end(periodName(t, 'sutak'), time(t, eclipse.sutakStart, dateInView)),
  ].join('\n');

/** How the verdict is reached for a household, in the order in which the rules apply. */
export function verdictSteps(t: Words, { avoids, countsChalAsGood }: Household): string[] {
  const { how } = t.muhurat;
  const cautions = (['bhadra', 'durmuhurat', 'varjyam'] as const).filter((name) => !avoids.includes(name));
  return [
    how.eclipses,
    how.avoided(windowNames(t, ['rahukaal', ...avoids])),
    how.abhijit,
    countsChalAsGood ? how.choghadiyaWithChal : how.choghadiya,
    how.clear,
    how.cautions([...cautions, 'panchak' as const].map((name) => periodName(t, name)).join(', ')),
  ];
}

/** Says how Find a time reads two IST clock times, where they are not simply earlier and later on one date. */
export function hoursNote(t: Words, from: string, to: string): string | null {
  if (from < to) return null;
  if (from === to) return t.muhurat.find.allHours;
  const hours = { start: istInstantOf(0, from), end: istInstantOf(1, to) };
  return t.muhurat.find.overnight(time(t, hours.start), time(t, hours.end), duration(t, hours));
}
