// A tithi touches two or three days. A selector picks the one on which it is observed.
import {
  dayAfter,
  dayNumberOf,
  dayOf,
  nakshatraAt,
  type Place,
  type SolarDay,
  solarDayAt,
  type TithiSpan,
} from '@/lib/engine';
import { holds, lengthOf, nightOf, overlaps, partOf, shared } from '../spans';
import { aparahna, type DayPart, daytimeMark, pradosh } from './day-parts';

/** `days` are the sunrise-to-sunrise day on which the tithi begins, and the two after it. */
export type TithiDays = { tithi: TithiSpan; days: SolarDay[]; place: Place };
export type Selector = (choice: TithiDays) => SolarDay;

export function daysOfTithi(tithi: TithiSpan, place: Place): TithiDays {
  const first = solarDayAt(tithi.start, place);
  const second = dayAfter(first, place);
  return { tithi, days: [first, second, dayAfter(second, place)], place };
}

export const sunrisesIn = ({ tithi, days }: TithiDays): SolarDay[] => days.filter((day) => holds(tithi, day.sunrise));

export const atSunrise: Selector = (choice) => sunrisesIn(choice)[0] ?? choice.days[0];
export const atLastSunrise: Selector = (choice) => sunrisesIn(choice).pop() ?? choice.days[0];

/** The first day on which it lasts some fifteenths of daytime from sunrise; else the day it begins. */
export const lastingFromSunrise =
  (fifteenths: number): Selector =>
  (choice) =>
    sunrisesIn(choice).find((day) => choice.tithi.end >= daytimeMark(day, fifteenths / 15)) ?? choice.days[0];

const touching = ({ tithi, days }: TithiDays, part: DayPart): SolarDay[] =>
  days.filter((day) => overlaps(tithi, part(day)));

export const firstTouching =
  (part: DayPart): Selector =>
  (choice) =>
    touching(choice, part)[0] ?? atSunrise(choice);

export const lastTouching =
  (part: DayPart): Selector =>
  (choice) =>
    touching(choice, part).pop() ?? atSunrise(choice);

export const coveringMost =
  (part: DayPart, tie: 'earlier' | 'later' = 'earlier'): Selector =>
  (choice) => {
    const [earlier, later] = touching(choice, part);
    if (!later) return earlier ?? atSunrise(choice);
    const share = (day: SolarDay): number => lengthOf(shared(choice.tithi, part(day))) / lengthOf(part(day));
    if (share(earlier) === share(later)) return tie === 'earlier' ? earlier : later;
    return share(earlier) > share(later) ? earlier : later;
  };

/** The first day on which it has begun by a share of the daytime. */
export const begunBy =
  (share: number): Selector =>
  ({ tithi, days }) =>
    tithi.start <= daytimeMark(days[0], share) ? days[0] : days[1];

export const atMoonrise: Selector = (choice) =>
  choice.days.find(({ date }) => {
    const { moonrise } = dayOf(dayNumberOf(date), choice.place);
    return moonrise !== null && holds(choice.tithi, moonrise);
  }) ?? atSunrise(choice);

/** Waits a day only when Bhadra, Purnima's first half, outlasts midnight and Purnima fills most of the next day. */
export const holikaEvening: Selector = (choice) => {
  const day = firstTouching(pradosh)(choice);
  const next = dayAfter(day, choice.place);
  const isBhadraLate = choice.tithi.halfway > partOf(nightOf(day), 2, 0).end;
  return isBhadraLate && choice.tithi.end >= daytimeMark(next, 7 / 8) ? next : day;
};

const SHRAVAN_NAKSHATRA = 22;

function hasShravanInAparahna(day: SolarDay): boolean {
  const { start, end } = aparahna(day);
  return nakshatraAt(start) === SHRAVAN_NAKSHATRA || nakshatraAt(end) === SHRAVAN_NAKSHATRA;
}

/** Waits a day if only that day has Shravan in aparahna. The 40% was fitted to published dates. */
export const vijayaAfternoon: Selector = (choice) => {
  const day = coveringMost(aparahna)(choice);
  const next = dayAfter(day, choice.place);
  const isNextBetter =
    choice.tithi.end > daytimeMark(next, 0.4) && hasShravanInAparahna(next) && !hasShravanInAparahna(day);
  return isNextBetter ? next : day;
};
