// The days that tradition allows for an occasion, before the clock and the verdict have their say.
import {
  attempt,
  checkDate,
  checkPlace,
  combustAt,
  dateOf,
  DAY,
  type Day,
  dayNumberOf,
  dayOf,
  isCombustAt,
  type Place,
  type Planet,
  signSerialAt,
  solarDayOf,
  type Span,
  weekdayOf,
} from '@/lib/engine';
import type { DateRange } from '../observances/date-range';
import { type Season, seasonsBetween } from '../periods/seasons';
import type { Obstacle } from './obstacles';
import { limbObstacles, spansOf } from './occasion-spans';
import { allows, type Occasion, type OccasionRule, ruleOf } from './occasions';

/** `seasons` are those that the day lies in and that the occasion itself allows. */
export type OccasionDay = { date: string; day: Day; spans: Span[]; seasons: Season[] };

export const datesIn = ({ from, to }: DateRange): string[] => {
  const first = checkDate(from);
  return Array.from({ length: checkDate(to) - first + 1 }, (_, i) => dateOf(first + i));
};

const seasonsHolding = (date: string, seasons: Season[]): Season[] =>
  seasons.filter(({ firstDate, lastDate }) => firstDate <= date && date <= lastDate);

const isBarred = (rule: OccasionRule, { kind }: Season): boolean => rule.barredSeasons?.includes(kind) ?? false;

const hasBarredSankranti = (rule: OccasionRule, day: Day): boolean =>
  rule.isBarredBySankranti === true && signSerialAt(day.sunrise) !== signSerialAt(day.nextSunrise);

/** The cheap conditions come first, so that most days cost no astronomy or only the Moon's. */
export function occasionDayOn(rule: OccasionRule, date: string, place: Place, known: Season[]): OccasionDay | null {
  const dayNumber = dayNumberOf(date);
  if (!allows(rule.weekday, weekdayOf(dayNumber))) return null;
  const seasons = seasonsHolding(date, known);
  if (seasons.some((season) => isBarred(rule, season))) return null;
  const day = attempt(() => dayOf(dayNumber, place)).value;
  if (!day || !allows(rule.amantaMonth, day.month.amanta)) return null;
  const spans = spansOf(rule, day, place);
  if (spans.length === 0 || (rule.isBarredByCombustion && isCombustAt(day.sunrise))) return null;
  return hasBarredSankranti(rule, day) ? null : { date, day, spans, seasons };
}

/** The days with an unbroken hour or more in which every condition of the occasion holds. */
export function occasionDays(occasion: Occasion, range: DateRange, place: Place): OccasionDay[] {
  checkPlace(place);
  const dates = datesIn(range);
  const seasons = seasonsBetween(range, place);
  return dates.flatMap((date) => occasionDayOn(ruleOf(occasion), date, place, seasons) ?? []);
}

/** The last of the unbroken run of sunrises, from this day's, at which a planet is combust. */
function lastCombustDate(planet: Planet, day: Day, place: Place): string {
  const first = dayNumberOf(day.date);
  const sunriseAfter = (days: number): number =>
    attempt(() => solarDayOf(first + days, place).sunrise).value ?? day.sunrise + days * DAY;
  let days = 0;
  while (combustAt(sunriseAfter(days + 1)).includes(planet)) days += 1;
  return dateOf(first + days);
}

/** The conditions that fail for weeks together. A combustion among those `known` already is not traced again. */
export function lastingObstacles(
  rule: OccasionRule,
  day: Day,
  place: Place,
  seasons: Season[],
  known: Obstacle[] = [],
): Obstacle[] {
  const barred = seasonsHolding(day.date, seasons).filter((season) => isBarred(rule, season));
  const planets = rule.isBarredByCombustion ? combustAt(day.sunrise) : [];
  const combustion = (planet: Planet): Obstacle =>
    known.find((each) => each.kind === 'combust' && each.planet === planet && each.lastDate >= day.date) ?? {
      kind: 'combust',
      planet,
      lastDate: lastCombustDate(planet, day, place),
    };
  return [
    ...(allows(rule.amantaMonth, day.month.amanta) ? [] : [{ kind: 'month', month: day.month } as const]),
    ...barred.map((season): Obstacle => ({ kind: 'season', season })),
    ...planets.map(combustion),
  ];
}

/** Every condition of the occasion that a day fails. */
export function obstaclesOn(rule: OccasionRule, day: Day, place: Place): Obstacle[] {
  const seasons = seasonsBetween({ from: day.date, to: day.date }, place);
  return [
    ...(allows(rule.weekday, day.weekday) ? [] : [{ kind: 'weekday', weekday: day.weekday } as const]),
    ...limbObstacles(rule, day, place),
    ...(hasBarredSankranti(rule, day) ? [{ kind: 'sankranti' } as const] : []),
    ...lastingObstacles(rule, day, place, seasons),
  ];
}
