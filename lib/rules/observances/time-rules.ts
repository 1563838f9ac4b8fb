// The times that a row of the tables can name. Each is worked for the chosen place, on the festival's date.
import { lagnaNear, MINUTE, type Place, type SolarDay, type Span, type TithiSpan } from '@/lib/engine';
import type { Tradition } from '../household';
import { daytimeOf, lengthOf, nightOf, overlaps, partOf, shared } from '../spans';
import { type DayPart, midNightOf, pradosh } from './day-parts';
import type { Fast } from './ekadashi';
import { moonriseOf } from './remembered-sky';

/** What a time is called. But for the Parans of an Ekadashi with two fasts, no observance has two of one name. */
export type KeyMoment =
  | 'puja'
  | 'lakshmiPuja'
  | 'ghatasthapana'
  | 'rakhi'
  | 'holikaDahan'
  | 'tilak'
  | 'shraddh'
  | 'punyaKaal'
  | 'vijaya'
  | 'sandhi'
  | 'pradosh'
  | 'vrishabha'
  | 'nishita'
  | 'aparahna'
  | 'abhijit'
  | 'bhadra'
  | 'punchha'
  | `prahar${1 | 2 | 3 | 4}`
  | 'sunrise'
  | 'sunset'
  | 'moonrise'
  | 'stars'
  | 'eveningArghya'
  | 'morningArghya'
  | 'sankranti'
  | 'paran'
  | 'eclipse'
  | 'sutak';

export type KeyTime = {
  moment: KeyMoment;
  start: number;
  /** An instant has none. */
  end?: number;
  /** It should lie in the festival's tithi, but none of it does, so it stands whole. */
  missesTithi?: boolean;
  /** No time outside Bhadra could be found for it. */
  inBhadra?: boolean;
  /** The fast that a Paran ends. */
  fast?: Fast;
  /** Whose Paran it is, where an Ekadashi has two. */
  whose?: Tradition;
};

export type FestivalDay = { day: SolarDay; tithi: TithiSpan; place: Place };

/** Null where the day has no such time. */
export type TimeRule = (on: FestivalDay) => KeyTime | null;

/** A span of under a minute would be shown with the same time at both ends. */
export const isUsable = (span: Span): boolean => lengthOf(span) >= MINUTE;

export const muhurtaOfDaytime =
  (nth: number): DayPart =>
  (day) =>
    partOf(daytimeOf(day), 15, nth - 1);

export const firstOfDaytime =
  (parts: number): DayPart =>
  (day) =>
    partOf(daytimeOf(day), parts, 0);

export const firstTenthOfNight: DayPart = (day) => partOf(nightOf(day), 10, 0);

export const whole =
  (moment: KeyMoment, part: DayPart): TimeRule =>
  ({ day }) => ({ moment, ...part(day) });

function clip(moment: KeyMoment, span: Span, tithi: Span): KeyTime {
  const inTithi = shared(span, tithi);
  return isUsable(inTithi) ? { moment, ...inTithi } : { moment, ...span, missesTithi: true };
}

export const clipped =
  (moment: KeyMoment, part: DayPart): TimeRule =>
  ({ day, tithi }) =>
    clip(moment, part(day), tithi);

export const sunriseAs =
  (moment: KeyMoment): TimeRule =>
  ({ day }) => ({ moment, start: day.sunrise });

export const sunsetAs =
  (moment: KeyMoment): TimeRule =>
  ({ day }) => ({ moment, start: day.sunset });

export const moonrise: TimeRule = ({ day, place }) => {
  const start = moonriseOf(day, place);
  return start === null ? null : { moment: 'moonrise', start };
};

/** The stars are taken to show as Godhuli, the first thirtieth of night, ends. */
export const stars: TimeRule = ({ day }) => ({ moment: 'stars', start: partOf(nightOf(day), 30, 0).end });

export const prahars: TimeRule[] = ([1, 2, 3, 4] as const).map((nth) =>
  whole(`prahar${nth}`, (day) => partOf(nightOf(day), 4, nth - 1)),
);

const GHATI = 24 * MINUTE;

export const sandhi: TimeRule = ({ tithi }) => ({ moment: 'sandhi', start: tithi.end - GHATI, end: tithi.end + GHATI });

const VRISHABHA = 2;
const vrishabhaOf = ({ day, place }: FestivalDay): Span | null => lagnaNear(VRISHABHA, day.sunset, place);

export const vrishabha: TimeRule = (on) => {
  const lagna = vrishabhaOf(on);
  return lagna && { moment: 'vrishabha', ...lagna };
};

/** Pradosh in Vrishabha, a fixed sign, in which Lakshmi is held to stay. Failing that, pradosh alone. */
export const inFixedLagna =
  (moment: KeyMoment): TimeRule =>
  (on) => {
    const evening = pradosh(on.day);
    const best = shared(shared(evening, vrishabhaOf(on) ?? evening), on.tithi);
    return isUsable(best) ? { moment, ...best } : clip(moment, evening, on.tithi);
  };

/** On Purnima, Bhadra is the first half of the tithi. */
const bhadraOf = ({ start, halfway }: TithiSpan): Span => ({ start, end: halfway });
const punchhaOf = (tithi: TithiSpan): Span => partOf(bhadraOf(tithi), 20, 13, 15);

const ifOnTheDay =
  (moment: KeyMoment, spanOf: (tithi: TithiSpan) => Span): TimeRule =>
  ({ day, tithi }) =>
    overlaps(spanOf(tithi), { start: day.sunrise, end: day.nextSunrise }) ? { moment, ...spanOf(tithi) } : null;

export const bhadra = ifOnTheDay('bhadra', bhadraOf);
export const punchha = ifOnTheDay('punchha', punchhaOf);

/** From Bhadra's end, or `opens` if later, to the end of pradosh. If Bhadra outlasts that, to mid-night. */
function afterBhadra(opens: number, { day, tithi }: FestivalDay): Span | undefined {
  const start = Math.max(opens, tithi.halfway);
  return [pradosh(day).end, midNightOf(day)].map((end) => ({ start, end })).find(isUsable);
}

export const rakhi: TimeRule = (on) => {
  const span = afterBhadra(on.day.sunrise, on);
  return span ? clip('rakhi', span, on.tithi) : { moment: 'rakhi', ...pradosh(on.day), inBhadra: true };
};

/** When Bhadra outlasts mid-night, the fire is lit in its tail or, failing that, in pradosh all the same. */
export const holikaDahan: TimeRule = (on) => {
  const { day, tithi } = on;
  const tail = shared(punchhaOf(tithi), { start: day.sunset, end: midNightOf(day) });
  const span = afterBhadra(day.sunset, on) ?? (isUsable(tail) ? tail : undefined);
  return span ? { moment: 'holikaDahan', ...span } : { moment: 'holikaDahan', ...pradosh(day), inBhadra: true };
};
