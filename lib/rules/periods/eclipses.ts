import {
  attempt,
  checkDate,
  checkPlace,
  DAY,
  dayNumberOf,
  type EclipseSighting,
  HOUR,
  istDateAt,
  istMidnightOf,
  makeDate,
  MINUTE,
  type Place,
  sightingsNear,
  type SolarDay,
  solarDayAt,
  solarDayOf,
  type Span,
} from '@/lib/engine';
import { daytimeOf, holds, nightOf, overlaps, partOf } from '../spans';
import { isNearIndia } from '../today';

/** `date` is that of the sunrise-to-sunrise day in which it starts. Sutak ends with the eclipse. */
export type Eclipse = EclipseSighting & { date: string; sutakStart: number };

const PRAHARS_OF_SUTAK = { sun: 4, moon: 3 };
const FIRST_OF_NIGHT = 4;
/** Stands in where the Sun does not rise and set, so that there are no prahars. */
const MEAN_PRAHAR = 3 * HOUR;
/** Sutak is under five prahars long, which is just over a day where day and night are most unequal. */
const LONGEST_SUTAK = 1.25 * DAY;

const praharsOf = (day: SolarDay): Span[] =>
  [daytimeOf(day), nightOf(day)].flatMap((half) => [0, 1, 2, 3].map((nth) => partOf(half, 4, nth)));

function sutakStartOf({ body, risesEclipsed }: EclipseSighting, opening: number, day: SolarDay, place: Place): number {
  const prahars = praharsOf(day);
  const own = body === 'moon' && risesEclipsed ? FIRST_OF_NIGHT : prahars.findIndex((each) => opening < each.end);
  const first = own - PRAHARS_OF_SUTAK[body];
  if (first >= 0) return prahars[first].start;
  return praharsOf(solarDayOf(dayNumberOf(day.date) - 1, place))[prahars.length + first].start;
}

function withSutak(sighting: EclipseSighting, place: Place): Eclipse {
  // A Sun that rises eclipsed belongs to the day that it opens, whichever side of sunrise rounding puts it.
  const opening = sighting.start + (sighting.risesEclipsed ? MINUTE : 0);
  const day = attempt(() => solarDayAt(opening, place)).value;
  const sutakStart = day && attempt(() => sutakStartOf(sighting, opening, day, place)).value;
  return {
    ...sighting,
    date: day?.date ?? istDateAt(sighting.start),
    sutakStart: sutakStart ?? sighting.start - PRAHARS_OF_SUTAK[sighting.body] * MEAN_PRAHAR,
  };
}

export const sutakOf = ({ sutakStart, end }: Eclipse): Span => ({ start: sutakStart, end });

/** The eclipses that the place sees whose sutak touches a span. */
export const eclipsesDuring = (span: Span, place: Place): Eclipse[] =>
  sightingsNear({ start: span.start, end: span.end + LONGEST_SUTAK }, place)
    .map((sighting) => withSutak(sighting, place))
    .filter((eclipse) => overlaps(sutakOf(eclipse), span));

/** The eclipses that the place sees, by their dates. Both ends count. */
export function eclipsesBetween({ from, to }: { from: string; to: string }, place: Place): Eclipse[] {
  // Wide enough for those dates' sunrise-to-sunrise days anywhere on Earth.
  const span = { start: (dayNumberOf(from) - 1) * DAY, end: (dayNumberOf(to) + 2) * DAY };
  return eclipsesDuring(span, place).filter(({ date }) => from <= date && date <= to);
}

/** The eclipses that the place sees, by the year of their start in IST. */
export function eclipsesIn(year: number, place: Place): Eclipse[] {
  checkPlace(place);
  const span = {
    start: istMidnightOf(checkDate(makeDate(year, 1, 1))),
    end: istMidnightOf(dayNumberOf(makeDate(year + 1, 1, 1))),
  };
  return eclipsesDuring(span, place).filter(({ start }) => holds(span, start));
}

/** The eclipses that a day's page tells of. In India the page opens at midnight, so the hours before sunrise count. */
export function eclipsesOnPage(day: SolarDay, place: Place): Eclipse[] {
  const start = isNearIndia(place) ? istMidnightOf(dayNumberOf(day.date)) : day.sunrise;
  return eclipsesDuring({ start, end: day.nextSunrise }, place);
}
