// The twelve kinds of period. A new kind is one row here, and its words.
import {
  attempt,
  dayNumberOf,
  type ElementSpan,
  type Place,
  runsDuring,
  type SolarDay,
  solarDayOf,
  type Span,
} from '@/lib/engine';
import { daytimeOf, nightOf, partOf, shared } from '../spans';
import { joinTouching, wholeDayOf } from './day-spans';

/** `nakshatras` are those that touch the day, whole. */
export type DayAtPlace = { day: SolarDay; place: Place; nakshatras: ElementSpan[] };

/** It may also give spans that miss the day. */
type Rule = (on: DayAtPlace) => Span[];

/** A muhurta is a fifteenth of daytime or of night. They count from 1, and the night's are 16 to 30. */
const muhurtaOf = (day: SolarDay, nth: number): Span =>
  nth <= 15 ? partOf(daytimeOf(day), 15, nth - 1) : partOf(nightOf(day), 15, nth - 16);

const muhurta =
  (nth: number): Rule =>
  ({ day }) => [muhurtaOf(day, nth)];

/** Some muhurtas of each weekday, from Sunday. */
const muhurtasByWeekday =
  (table: number[][]): Rule =>
  ({ day }) =>
    joinTouching(table[day.weekday].map((nth) => muhurtaOf(day, nth)));

/** The first day after a polar night or summer has no night before it. */
const muhurtaOfDayBefore =
  (nth: number): Rule =>
  ({ day, place }) =>
    attempt(() => [muhurtaOf(solarDayOf(dayNumberOf(day.date) - 1, place), nth)]).value ?? [];

/** Four ghatis, each a sixtieth of the nakshatra's own length, after so many have passed. The table runs from Ashwini. */
const ghatisOfNakshatra =
  (table: (number | number[])[]): Rule =>
  ({ nakshatras }) =>
    nakshatras.flatMap((nakshatra) =>
      [table[nakshatra.index - 1]].flat().map((passed) => partOf(nakshatra, 60, passed, passed + 4)),
    );

/** Some nakshatras of each weekday, from Sunday. The weekday, and so the yog, ends at sunrise. */
const nakshatrasByWeekday =
  (table: number[][]): Rule =>
  ({ day, nakshatras }) =>
    joinTouching(nakshatras.filter(({ index }) => table[day.weekday].includes(index))).map((span) =>
      shared(span, wholeDayOf(day)),
    );

const runs =
  (cycle: 'nakshatra' | 'karan' | 'sign', firsts: number[], length: number): Rule =>
  ({ day }) =>
    runsDuring(day, cycle, firsts, length);

export const PERIODS = {
  brahma: { quality: 'shubh', spans: muhurtaOfDayBefore(29) },
  vijaya: { quality: 'shubh', spans: muhurta(11) },
  godhuli: { quality: 'shubh', spans: ({ day }) => [partOf(nightOf(day), 30, 0)] },
  nishita: { quality: 'shubh', spans: muhurta(23) },
  'amrit-kaal': {
    quality: 'shubh',
    spans: ghatisOfNakshatra([
      42, 48, 54, 52, 38, 35, 54, 44, 56, 54, 44, 42, 45, 44, 38, 38, 34, 38, 44, 48, 44, 34, 34, 42, 40, 48, 54,
    ]),
  },
  'sarvartha-siddhi': {
    quality: 'shubh',
    spans: nakshatrasByWeekday([
      [1, 8, 12, 13, 19, 21, 26],
      [4, 5, 8, 17, 22],
      [1, 3, 9, 26],
      [3, 4, 5, 13, 17],
      [1, 7, 8, 17, 27],
      [1, 7, 17, 22, 27],
      [4, 15, 22],
    ]),
  },
  'amrit-siddhi': { quality: 'shubh', spans: nakshatrasByWeekday([[13], [5], [1], [17], [8], [27], [4]]) },
  // The karan Vishti.
  bhadra: { quality: 'ashubh', spans: runs('karan', [8, 15, 22, 29, 36, 43, 50, 57], 1) },
  // The Moon in Kumbh and Meen.
  panchak: { quality: 'ashubh', spans: runs('sign', [11], 2) },
  // Ashlesha and Magha, Jyeshtha and Mula, Revati and Ashwini.
  'gand-mool': { quality: 'ashubh', spans: runs('nakshatra', [9, 18, 27], 2) },
  durmuhurat: { quality: 'ashubh', spans: muhurtasByWeekday([[14], [9, 12], [4, 22], [8], [6, 12], [4, 9], [1, 2]]) },
  varjyam: {
    quality: 'ashubh',
    // prettier-ignore
    spans: ghatisOfNakshatra([
      50, 24, 30, 40, 14, 21, 30, 20, 32, 30, 20, 18, 21, 20, 14, 14, 10, 14, [20, 56], 24, 20, 10, 10, 18, 16, 24, 30,
    ]),
  },
} satisfies Record<string, { quality: 'shubh' | 'ashubh'; spans: Rule }>;

export type PeriodKind = keyof typeof PERIODS;
export const PERIOD_KINDS = Object.keys(PERIODS) as PeriodKind[];
