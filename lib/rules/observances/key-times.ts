// The times of an observance at the chosen place: its puja windows, and the moments that people wait for.
import {
  attempt,
  checkDate,
  checkPlace,
  dayNumberOf,
  indexInCycle,
  type Place,
  sankrantiOf,
  SIGNS,
  signSerialAt,
  type SolarDay,
  type Span,
  tithiSerialAt,
  type TithiSpan,
  TITHIS,
} from '@/lib/engine';
import { daytimeOf } from '../spans';
import { daytimeMark } from './day-parts';
import type { Fast } from './ekadashi';
import { SHRADDH } from './festival-table';
import { type ObservanceKey, TITHI_RULES } from './keys';
import type { Occurrence } from './occurrence';
import { dayFrom, dayOn, tithiOf } from './remembered-sky';
import { MAKAR } from './solar-table';
import { isUsable, type KeyMoment, type KeyTime, type TimeRule } from './time-rules';
import type { TithiRule } from './tithi-rule';

export type PujaWindow = KeyTime & Span & { kind: KeyMoment | 'prahar' };

type Subject = Pick<Occurrence, 'key' | 'date' | 'tithi' | 'sankranti'>;
type Times = { lead: KeyTime[]; puja: KeyTime[]; also: () => KeyTime[] };

const NO_TIMES: Times = { lead: [], puja: [], also: () => [] };

/** The nearest serial that has a given place in its cycle. */
function nearestSerial(serial: number, index: number, cycle: number): number {
  const ahead = indexInCycle(index - indexInCycle(serial, cycle), cycle) - 1;
  return serial + (ahead > cycle / 2 ? ahead - cycle : ahead);
}

/** A shraddh's rule names no tithi, so it takes the one in the middle of aparahna. */
function tithiNear(day: SolarDay, index: number | undefined): TithiSpan {
  const serial = tithiSerialAt(daytimeMark(day, 0.7));
  return tithiOf(index === undefined ? serial : nearestSerial(serial, index, TITHIS));
}

/** East of Delhi the Sun may have set before the sankranti of the national date. The next day then serves. */
function punyaKaal(day: SolarDay, sankranti: number, place: Place): KeyTime {
  const span = { start: Math.max(day.sunrise, sankranti), end: day.sunset };
  return { moment: 'punyaKaal', ...(isUsable(span) ? span : daytimeOf(dayFrom(day, 1, place))) };
}

function timesByRule({ key, date, tithi, sankranti }: Subject, place: Place): Times {
  if (key === 'makar-sankranti') {
    const day = dayOn(dayNumberOf(date), place);
    const start = sankranti ?? sankrantiOf(nearestSerial(signSerialAt(day.sunset), MAKAR, SIGNS));
    return { lead: [], puja: [punyaKaal(day, start, place)], also: () => [{ moment: 'sankranti', start }] };
  }
  if (sankranti !== undefined) return { ...NO_TIMES, lead: [{ moment: 'sankranti', start: sankranti }] };
  const rule: Partial<TithiRule> | null | undefined = key === 'shraddh' ? SHRADDH : key && TITHI_RULES[key];
  if (!rule?.lead && !rule?.puja) return NO_TIMES;
  const day = dayOn(dayNumberOf(date), place);
  const on = { day, place, tithi: tithi ?? tithiNear(day, rule.tithi) };
  const work = (rules: (TimeRule | undefined)[]): KeyTime[] => rules.flatMap((each) => each?.(on) ?? []);
  return { lead: work([rule.lead]), puja: work([rule.puja]), also: () => work(rule.also ?? []) };
}

export const paranTimeOf = (fast: Fast, isOneOfTwo: boolean = false): KeyTime => ({
  moment: 'paran',
  start: fast.windowStart,
  end: fast.windowEnd,
  fast,
  whose: isOneOfTwo ? fast.tradition : undefined,
});

/** It has none where the Sun does not rise and set. */
function sortedTimesOf(occurrence: Occurrence, place: Place): Times {
  const { fasts, eclipse, family } = occurrence;
  if (fasts) return { ...NO_TIMES, lead: fasts.map((fast) => paranTimeOf(fast, fasts.length > 1)) };
  if (eclipse) {
    const { start, end, sutakStart } = eclipse;
    return {
      ...NO_TIMES,
      lead: [
        { moment: 'eclipse', start, end },
        { moment: 'sutak', start: sutakStart },
      ],
    };
  }
  if (family?.aparahna) return { ...NO_TIMES, puja: [{ moment: 'shraddh', ...family.aparahna }] };
  return attempt(() => timesByRule(occurrence, place)).value ?? NO_TIMES;
}

/** The one or two times for a list or a reminder, the most needed first. */
export function keyTimesOf(occurrence: Occurrence, place: Place): KeyTime[] {
  const { lead, puja } = sortedTimesOf(occurrence, place);
  return [...lead, ...puja];
}

/** The key times, and then all the others. */
export function timesOf(occurrence: Occurrence, place: Place): KeyTime[] {
  const { lead, puja, also } = sortedTimesOf(occurrence, place);
  return [...lead, ...puja, ...also()];
}

/** A festival's windows on a date, whether or not we keep it then. Its puja, if it has one, comes first. */
export function pujaWindowsOf(key: ObservanceKey, date: string, place: Place): PujaWindow[] {
  checkDate(date);
  checkPlace(place);
  const { lead, puja, also } = timesByRule({ key, date }, place);
  return [...puja, ...lead, ...also()].flatMap((time) => {
    const kind = time === puja[0] ? 'puja' : time.moment.startsWith('prahar') ? 'prahar' : time.moment;
    return time.end === undefined ? [] : [{ ...time, end: time.end, kind }];
  });
}
