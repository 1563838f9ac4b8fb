import {
  type Eclipse,
  type Overlap,
  overlapsWith,
  type PeriodKind,
  type ReasonName,
  type Season,
  type Stretch,
  type WindowName,
} from '@/lib/rules';
import type { Words } from './catalogue';
import { dayAndFullMonth, time, timeRange } from './date-time';

/** Any window, period or eclipse. */
export type PeriodName = ReasonName | PeriodKind;

const termOf = (t: Words, name: PeriodName): string[] =>
  name in t.periods ? t.periods[name as keyof Words['periods']] : t.windows[name as WindowName];

export const periodName = (t: Words, name: PeriodName): string => termOf(t, name)[0];
export const periodMeaning = (t: Words, name: PeriodName): string => termOf(t, name)[1];

/** "Yamaganda until 12:25 PM", "Varjyam 2:10 – 3:46 PM" or "During Panchak". */
export function overlapText(t: Words, overlap: Overlap<PeriodName>, dateInView?: string): string {
  const { period, covers, start, end } = overlap;
  const when =
    covers === 'middle' ? timeRange(t, overlap, dateInView) : time(t, covers === 'start' ? end : start, dateInView);
  return t.periodNotes[covers](periodName(t, period), when);
}

/** One line for all of a clear window's cautions, or null if it has none. */
export const cautionNote = (t: Words, stretch: Stretch, dateInView?: string): string | null =>
  overlapsWith(stretch, stretch.cautions)
    .map((overlap) => overlapText(t, overlap, dateInView))
    .join(' · ') || null;

/** "until 10 November" */
export const seasonEnd = (t: Words, { lastDate }: Season): string => t.panchang.until(dayAndFullMonth(t, lastDate));

/** "Chaturmas until 10 November" */
export const seasonUntil = (t: Words, season: Season): string => `${t.seasons[season.kind][0]} ${seasonEnd(t, season)}`;

/** "Partial solar eclipse" */
export const eclipseName = ({ eclipses: { names } }: Words, { body, kind }: Eclipse): string =>
  body === 'sun' || kind === 'annular' ? names.sun[kind] : names.moon[kind];

/** "14% of the Sun is covered". Only a total eclipse is rounded to all of it. */
export function eclipseCover({ eclipses }: Words, { body, kind, covered }: Eclipse): string {
  const name = eclipses.bodies[body];
  if (kind === 'total') return eclipses.whollyCovered(name);
  return covered < 0.01
    ? eclipses.barelyCovered(name)
    : eclipses.covered(name, Math.min(99, Math.round(covered * 100)));
}
