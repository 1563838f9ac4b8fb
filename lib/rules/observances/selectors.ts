// A tithi touches two or three days. A selector picks the one on which it is observed.
import { MINUTE, nakshatraAt, type Place, type SolarDay, type Span, type TithiSpan } from '@/lib/engine';
import type { Tradition } from '../household';
import { holds, lengthOf, overlaps, shared } from '../spans';
import { aparahna, type DayPart, daytimeMark, midNightOf, pradosh } from './day-parts';
import { dayFrom, dayNumberAt, dayOn, moonriseOf, tithiOf } from './remembered-sky';

/** `days` are the sunrise-to-sunrise day on which the tithi begins, and the two after it. */
export type TithiDays<Tithi extends Span = TithiSpan> = { tithi: Tithi; days: SolarDay[]; place: Place };
export type Selector = (choice: TithiDays, tradition: Tradition | null) => SolarDay;

/** A selector that needs only the two ends of a span, so it serves a nakshatra too. */
export type PlainSelector = (choice: TithiDays<Span>) => SolarDay;

export function daysOfTithi<Tithi extends Span>(tithi: Tithi, place: Place): TithiDays<Tithi> {
  const first = dayNumberAt(tithi.start, place);
  return { tithi, days: [dayOn(first, place), dayOn(first + 1, place), dayOn(first + 2, place)], place };
}

export const sunrisesIn = ({ tithi, days }: TithiDays<Span>): SolarDay[] =>
  days.filter((day) => holds(tithi, day.sunrise));

export const atSunrise: PlainSelector = (choice) => sunrisesIn(choice)[0] ?? choice.days[0];
export const atLastSunrise: PlainSelector = (choice) => sunrisesIn(choice).pop() ?? choice.days[0];

/** The first day on which it lasts some fifteenths of daytime from sunrise; else the day it begins. */
export const lastingFromSunrise =
  (fifteenths: number): PlainSelector =>
  (choice) =>
    sunrisesIn(choice).find((day) => choice.tithi.end >= daytimeMark(day, fifteenths / 15)) ?? choice.days[0];

const touching = ({ tithi, days }: TithiDays<Span>, part: DayPart): SolarDay[] =>
  days.filter((day) => overlaps(tithi, part(day)));

export const firstTouching =
  (part: DayPart): PlainSelector =>
  (choice) =>
    touching(choice, part)[0] ?? atSunrise(choice);

export const lastTouching =
  (part: DayPart): PlainSelector =>
  (choice) =>
    touching(choice, part).pop() ?? atSunrise(choice);

/** Coverage within a minute is a tie. */
export const coveringMost =
  (part: DayPart, tie: 'earlier' | 'later' = 'earlier'): PlainSelector =>
  (choice) => {
    const [earlier, later] = touching(choice, part);
    if (!later) return earlier ?? atSunrise(choice);
    const share = (day: SolarDay): number => lengthOf(shared(choice.tithi, part(day))) / lengthOf(part(day));
    const lead = (share(earlier) - share(later)) * lengthOf(part(earlier));
    if (Math.abs(lead) < MINUTE) return tie === 'earlier' ? earlier : later;
    return lead > 0 ? earlier : later;
  };

/** The day with more of the tithi in aparahna; if neither has any, the day it begins. */
export const forShraddh: PlainSelector = (choice) =>
  touching(choice, aparahna).length > 0 ? coveringMost(aparahna)(choice) : choice.days[0];

/** The first day on which it has begun by a share of the daytime. */
export const begunBy =
  (share: number): PlainSelector =>
  ({ tithi, days }) =>
    tithi.start <= daytimeMark(days[0], share) ? days[0] : days[1];

export const atSunset: PlainSelector = (choice) =>
  choice.days.find((day) => holds(choice.tithi, day.sunset)) ?? atSunrise(choice);

export const atMoonrise: PlainSelector = (choice) =>
  choice.days.find((day) => {
    const moonrise = day.sunrise < choice.tithi.end ? moonriseOf(day, choice.place) : null;
    return moonrise !== null && holds(choice.tithi, moonrise);
  }) ?? atSunrise(choice);

const FRIDAY = 5;

/** The last Friday on or before the sunrise day. */
export const fridayBefore: PlainSelector = (choice) => {
  const day = atSunrise(choice);
  return dayFrom(day, -((day.weekday - FRIDAY + 7) % 7), choice.place);
};

const ROHINI = 4;

/** Smartas look for Ashtami and Rohini at mid-night, when Krishna was born. Others keep the sunrise day. */
export const krishnasBirth: Selector = (choice, tradition) => {
  if (tradition !== 'smarta') return atSunrise(choice);
  const nights = choice.days.filter((day) => holds(choice.tithi, midNightOf(day)));
  const hasRohini = (day: SolarDay): boolean => nakshatraAt(midNightOf(day)) === ROHINI;
  return nights.find(hasRohini) ?? sunrisesIn(choice).find(hasRohini) ?? nights.pop() ?? atSunrise(choice);
};

/** Waits a day only when Bhadra, Purnima's first half, outlasts midnight and Purnima fills most of the next day. */
export const holikaEvening: Selector = (choice) => {
  const day = firstTouching(pradosh)(choice);
  const next = dayFrom(day, 1, choice.place);
  const isBhadraLate = choice.tithi.halfway > midNightOf(day);
  return isBhadraLate && choice.tithi.end >= daytimeMark(next, 7 / 8) ? next : day;
};

export const SHRAVAN_NAKSHATRA = 22;

function hasShravanInAparahna(day: SolarDay): boolean {
  const { start, end } = aparahna(day);
  return nakshatraAt(start) === SHRAVAN_NAKSHATRA || nakshatraAt(end) === SHRAVAN_NAKSHATRA;
}

/** Waits a day if only that day has Shravan in aparahna. The 40% was fitted to published dates. */
export const vijayaAfternoon: PlainSelector = (choice) => {
  const day = coveringMost(aparahna)(choice);
  const next = dayFrom(day, 1, choice.place);
  const isNextBetter =
    choice.tithi.end > daytimeMark(next, 0.4) && hasShravanInAparahna(next) && !hasShravanInAparahna(day);
  return isNextBetter ? next : day;
};

/** The day of a tithi's shraddh at a place. */
export const shraddhDayOf = (tithiSerial: number, place: Place): SolarDay =>
  forShraddh(daysOfTithi(tithiOf(tithiSerial), place));

/** The first day with a tithi at sunrise; if none has, the day it begins. */
export const sunriseDayOf = (tithiSerial: number, place: Place): SolarDay =>
  atSunrise(daysOfTithi(tithiOf(tithiSerial), place));
