import { type Ekadashi, fastsOf, type KeyTime, type Occurrence, shownParan, type Vrat } from '@/lib/rules';
import type { Words } from './catalogue';
import { shortDate, time, timeRange } from './date-time';

/** The feed wins on the fields that it has. A missing Hindi name falls back to the English one. */
export function observanceName(t: Words, { key, feed }: Occurrence): string {
  const ours = key ? t.observances[key][0] : undefined;
  return (t.language === 'hi' ? (feed?.nameHi ?? ours ?? feed?.name) : (feed?.name ?? ours)) ?? '';
}

const DEVANAGARI = /[\u0900-\u097f]/;

export function observanceDescription(t: Words, { key, feed }: Occurrence): string {
  if (feed?.description && DEVANAGARI.test(feed.description) === (t.language === 'hi')) return feed.description;
  return key ? t.observances[key][1] : t.calendar.fromFeed;
}

/** Whose fast it is, where an Ekadashi has two. */
export function fastLabel(t: Words, ekadashi: Ekadashi, fast: Vrat): string | null {
  if (!ekadashi.householder) return null;
  return fast === ekadashi.householder ? t.ekadashi.householders : t.ekadashi.vaishnavas;
}

/** "Putrada Ekadashi (Householders)" */
export function fastName(t: Words, occurrence: Occurrence, fast: Vrat): string {
  const label = occurrence.ekadashi && fastLabel(t, occurrence.ekadashi, fast);
  return label ? `${observanceName(t, occurrence)} (${label})` : observanceName(t, occurrence);
}

/** One date, or both of an Ekadashi's, labelled. */
export function observanceDates(
  t: Words,
  { date, ekadashi }: Occurrence,
  sayDate: (date: string) => string = (each) => shortDate(t, each),
): string[] {
  if (!ekadashi?.householder) return [sayDate(date)];
  return fastsOf(ekadashi).map((fast) => `${fastLabel(t, ekadashi, fast)}: ${sayDate(fast.ekadashiDate)}`);
}

export const paranWindow = (t: Words, fast: Vrat): [label: string, times: string] => [
  fast.customary ? t.ekadashi.customary : t.ekadashi.window,
  timeRange(t, shownParan(fast), fast.paranDate),
];

export const keyTimeWords = (
  t: Words,
  { moment, start, end }: KeyTime,
  date: string,
): [label: string, times: string] => [
  t.calendar.moments[moment],
  end === undefined ? time(t, start, date) : timeRange(t, { start, end }, date),
];
