// The words for an observance. Its dates and times are handed in, already worked out.
import { dayNumberOf, indexInCycle, TITHIS, weekdayOf } from '@/lib/engine';
import type { Location } from '@/lib/places/locations';
import {
  type Fast,
  isPlainMonthly,
  type KeyTime,
  type ObservanceKey,
  type Occurrence,
  type Overlap,
  roundedInwards,
  shownParan,
  type Vrat,
} from '@/lib/rules';
import type { Words } from './catalogue';
import { longDate, shortDate, time, timeRange } from './date-time';
import { familyDateName } from './family-wording';
import { bareTithiName, placeName } from './panchang-wording';
import { overlapText } from './period-wording';

const PAUSH = 10;

const tithiIndexOf = ({ tithi }: Occurrence): number | undefined => tithi && indexInCycle(tithi.serial, TITHIS);

function withMonth(t: Words, { month }: Occurrence, name: string): string {
  if (!month) return name;
  const monthName = t.panchang.months[month.index - 1];
  return `${month.adhik ? t.panchang.adhik(monthName) : monthName} ${name}`;
}

function nameByKey(t: Words, occurrence: Occurrence, key: ObservanceKey): string {
  const name = t.observanceNames[key];
  const tithi = tithiIndexOf(occurrence);
  switch (key) {
    case 'shukla-pradosh':
    case 'krishna-pradosh':
      return t.pradoshNames[weekdayOf(dayNumberOf(occurrence.date))] ?? name;
    case 'purnima':
    case 'purnima-vrat':
    case 'amavasya':
    case 'putrada-ekadashi':
      return withMonth(t, occurrence, name);
    case 'navratri-day':
      return tithi ? `${name} ${bareTithiName(t, tithi)}: ${t.navratriGoddesses[tithi - 1]}` : name;
    case 'shraddh':
      return tithi ? `${bareTithiName(t, tithi)} ${name}` : name;
    default:
      return name;
  }
}

/** The feed wins on the fields that it has. A missing Hindi name falls back to the English one. */
function plainName(t: Words, occurrence: Occurrence): string {
  const { key, feed, family } = occurrence;
  if (family) return familyDateName(t, family);
  const ours = key ? nameByKey(t, occurrence, key) : undefined;
  return (t.language === 'hi' ? (feed?.nameHi ?? ours ?? feed?.name) : (feed?.name ?? ours)) ?? '';
}

/** "Som Pradosh", "Magh Purnima", or "Kamika Ekadashi (Vaishnava)" for one of two days. */
export function observanceName(t: Words, occurrence: Occurrence): string {
  const name = plainName(t, occurrence);
  return occurrence.whose ? `${name} (${t.tradition.names[occurrence.whose]})` : name;
}

/** "Vrat", "Festival" and so on. A day for the dead is never called a festival. */
export const observanceKind = (t: Words, { type, run }: Pick<Occurrence, 'type' | 'run'>): string =>
  run === 'pitru-paksha' ? t.observanceNames.shraddh : t.calendar.types[type];

/** For a named day of Navratri or Pitru Paksha, what its own name leaves out: its tithi, and the day's goddess. */
export function runDayNote(t: Words, occurrence: Occurrence): string | null {
  const { run, isMinor } = occurrence;
  const tithi = tithiIndexOf(occurrence);
  if (!tithi || isMinor) return null;
  if (run === 'pitru-paksha') return `${bareTithiName(t, tithi)} ${t.observanceNames.shraddh}`;
  return run?.endsWith('navratri') ? `${bareTithiName(t, tithi)}: ${t.navratriGoddesses[tithi - 1]}` : null;
}

/** What a day has to do with a monthly vrat, where its name does not say. */
export function monthlyNote(t: Words, occurrence: Occurrence): string | null {
  const { monthly, type } = occurrence;
  if (!monthly || monthly === 'sankranti') return null;
  if (!isPlainMonthly(occurrence)) return t.calendar.alsoTheDayOf(t.tradition.vrats[monthly]);
  return type === 'vrat' ? null : t.calendar.forBathing;
}

const DEVANAGARI = /[\u0900-\u097f]/;

export function observanceDescription(t: Words, occurrence: Occurrence): string {
  const { key, feed, month, family } = occurrence;
  if (feed?.description && DEVANAGARI.test(feed.description) === (t.language === 'hi')) return feed.description;
  if (!key) return family ? t.calendar.familyDay : t.calendar.fromFeed;
  if (key === 'putrada-ekadashi' && month) return t.putradaAccounts[month.index === PAUSH ? 'paush' : 'shravan'];
  const tithi = key === 'navratri-day' && tithiIndexOf(occurrence);
  return tithi ? `${t.navratriAccounts[tithi - 1]} ${t.observanceAccounts[key]}` : t.observanceAccounts[key];
}

/** One date, or both of an Ekadashi's, labelled. */
export function observanceDates(
  t: Words,
  { date, fasts = [] }: Occurrence,
  sayDate: (date: string) => string = (each) => shortDate(t, each),
): string[] {
  if (fasts.length < 2) return [sayDate(date)];
  return fasts.map((fast) => `${t.tradition.labels[fast.tradition]}: ${sayDate(fast.ekadashiDate)}`);
}

type Fact = [label: string, times: string];

/** The window of a fast and, beside one too short to eat in, the commonly followed one. */
export function paranFacts(t: Words, fast: Vrat, dateInView: string = fast.paranDate): Fact[] {
  const own: Fact = [
    fast.customary ? t.ekadashi.customary : t.ekadashi.window,
    timeRange(t, shownParan(fast), dateInView),
  ];
  if (!fast.alternative) return [own];
  return [own, [t.ekadashi.customary, timeRange(t, roundedInwards(fast.alternative), dateInView)]];
}

export const paranLines = (t: Words, fast: Vrat): string[] => paranFacts(t, fast).map((fact) => fact.join(' '));

/** "7:15 – 9:21 AM, 20 Jan", and for a short window "… (commonly 1:36 – 3:42 PM)". */
function paranTimes(t: Words, fast: Fast, dateInView: string): string {
  const [own] = paranFacts(t, fast, dateInView);
  const [, common] = paranFacts(t, fast);
  return common ? t.ekadashi.orCommonly(own[1], common[1]) : own[1];
}

const flawOf = ({ missesTithi, inBhadra }: KeyTime): keyof Words['calendar']['flaws'] | null =>
  missesTithi ? 'missesTithi' : inBhadra ? 'inBhadra' : null;

export function keyTimeWords(t: Words, { moment, start, end, fast, whose }: KeyTime, dateInView: string): Fact {
  const [name] = t.calendar.moments[moment];
  if (fast) return [whose ? `${name} (${t.tradition.names[whose]})` : name, paranTimes(t, fast, dateInView)];
  return [name, end === undefined ? time(t, start, dateInView) : timeRange(t, { start, end }, dateInView)];
}

/** "Moonrise 7:30 PM", or "Dahan 6:33 – 8:55 PM (in Bhadra)". */
export function keyTimeLine(t: Words, keyTime: KeyTime, dateInView: string): string {
  const line = keyTimeWords(t, keyTime, dateInView).join(' ');
  const flaw = flawOf(keyTime);
  return flaw ? `${line} (${t.calendar.flaws[flaw][0]})` : line;
}

/** A sentence on each thing that is amiss in a window: in itself, and in what it overlaps. */
export function keyTimeNotes(t: Words, keyTime: KeyTime, overlaps: Overlap[], dateInView: string): string[] {
  const flaw = flawOf(keyTime);
  const taken = overlaps.map((overlap) => overlapText(t, overlap, dateInView)).join(' · ');
  return [...(flaw ? [t.calendar.flaws[flaw][1]] : []), ...(taken ? [t.calendar.prescribed(taken)] : [])];
}

/** An observance's date, then its key times. Each of an Ekadashi's two dates is followed by its own Paran. */
export function observanceLines(
  t: Words,
  occurrence: Occurrence,
  keyTimes: KeyTime[],
  sayDate?: (date: string) => string,
): string[] {
  const dates = observanceDates(t, occurrence, sayDate);
  const times = keyTimes.map((each) => keyTimeLine(t, { ...each, whose: undefined }, occurrence.date));
  return dates.length > 1 ? dates.flatMap((date, i) => [date, ...times.slice(i, i + 1)]) : [...dates, ...times];
}

/** The text of a festival's Share. */
export const observanceMessage = (t: Words, occurrence: Occurrence, times: KeyTime[], location: Location): string =>
  [
    observanceName(t, occurrence),
    ...observanceLines(t, occurrence, times, (date) => longDate(t, date)),
    ...(times.length > 0 ? [t.calendar.sharedFor(placeName(t, location))] : []),
  ].join('\n');
