import { dayOfMonth, monthOf } from '@/lib/engine';
import type { Location } from '@/lib/places/locations';
import {
  allows,
  type DateRange,
  type DaySearch,
  eclipsesDuring,
  type EmptyRange,
  type FoundDay,
  indicesDuring,
  type Limb,
  nextFoundDay,
  type Obstacle,
  type Occasion,
  overlaps,
  periodsOf,
  type Quality,
  ruleOf,
  wholeDayOf,
  whyEmpty,
} from '@/lib/rules';
import type { Words } from './catalogue';
import { longDate, monthAndYear, timeRange } from './date-time';
import { karanName, monthName, nakshatraName, placeName, tithiName, yogName } from './panchang-wording';
import { cautionNote, eclipseName, periodMeaning, periodName, seasonUntil } from './period-wording';

const LIMB_NAMES: Record<Limb, (t: Words, index: number) => string> = {
  nakshatra: nakshatraName,
  tithi: tithiName,
  yog: yogName,
  karan: karanName,
};

/** "Rohini, Mrigashira nakshatra". A tithi's name is known without the word. */
function limbNames(t: Words, limb: Limb, indices: number[]): string {
  const names = indices.map((index) => LIMB_NAMES[limb](t, index)).join(', ');
  return limb === 'tithi' ? names : t.occasions.whyNot.limbs[limb](names);
}

const weekdaysOf = (t: Words, occasion: Occasion): string =>
  t.dates.weekdays.filter((_, weekday) => allows(ruleOf(occasion).weekday, weekday)).join(', ');

const monthsOf = (t: Words, occasion: Occasion): string =>
  t.panchang.months.filter((_, i) => allows(ruleOf(occasion).amantaMonth, i + 1)).join(', ');

export function obstacleWords(t: Words, obstacle: Obstacle, occasion: Occasion): [reason: string, meaning: string] {
  const words = t.occasions.whyNot;
  switch (obstacle.kind) {
    case 'weekday':
      return [t.dates.weekdays[obstacle.weekday], words.weekdayMeaning(weekdaysOf(t, occasion))];
    case 'limb':
      return [limbNames(t, obstacle.limb, obstacle.indices), words.limbMeaning(t.panchang[obstacle.limb])];
    case 'month':
      return [words.month(monthName(t, obstacle.month, 'amanta')), words.monthMeaning(monthsOf(t, occasion))];
    case 'season':
      return [seasonUntil(t, obstacle.season), t.seasons[obstacle.season.kind][1]];
    case 'combust': {
      const until = `${dayOfMonth(obstacle.lastDate)} ${t.dates.months[monthOf(obstacle.lastDate) - 1]}`;
      return [words.combust(periodName(t, obstacle.planet), until), words.combustMeaning];
    }
    default:
      return words.plain[obstacle.kind];
  }
}

/** What is left to say of an empty month once its obstacles are listed. */
export function emptyRangeNote(t: Words, empty: EmptyRange, occasion: Occasion): string | null {
  const words = t.occasions.empty;
  if (empty.cause === 'no-sunrise') return t.app.problems['no-sunrise'];
  if (empty.cause === 'never-on-weekends') return words[empty.cause](weekdaysOf(t, occasion));
  if (empty.cause !== 'conditions') return words[empty.cause];
  if (empty.obstacles.length === 0) return words.noneSuits;
  return empty.hasOtherDays ? words.noOtherSuits : null;
}

/** Its spans, and then the nakshatra and tithi that make them suit. */
export function foundDayLines(t: Words, { date, day, spans }: FoundDay): string[] {
  const limbs = (['nakshatra', 'tithi'] as const).map((limb) =>
    limbNames(t, limb, indicesDuring(day, day[limb], spans)),
  );
  return [...spans.map((span) => t.occasions.span(timeRange(t, span, date))), limbs.join(' · ')];
}

export type DayNote = { name: string; detail: string; meaning: string; quality: Quality };

/** What else is worth knowing of a found day: an eclipse, a season or a Siddhi yog. */
export function foundDayNotes(t: Words, { date, day, spans, seasons }: FoundDay, place: Location): DayNote[] {
  const yogs = periodsOf(day, place, ['amrit-siddhi', 'sarvartha-siddhi']).filter((yog) =>
    spans.some((span) => overlaps(span, yog)),
  );
  return [
    ...eclipsesDuring(wholeDayOf(day), place).map((eclipse): DayNote => ({
      name: eclipseName(t, eclipse),
      detail: timeRange(t, eclipse, date),
      meaning: periodMeaning(t, eclipse.body === 'sun' ? 'solar-eclipse' : 'lunar-eclipse'),
      quality: 'ashubh',
    })),
    ...seasons.map((season): DayNote => ({
      name: seasonUntil(t, season),
      detail: t.occasions.manyAvoid,
      meaning: t.seasons[season.kind][1],
      quality: 'ashubh',
    })),
    ...yogs.map((yog) => ({
      name: periodName(t, yog.kind),
      detail: timeRange(t, yog, date),
      meaning: periodMeaning(t, yog.kind),
      quality: yog.quality,
    })),
  ];
}

function sharedDayLines(t: Words, found: FoundDay, place: Location): string[] {
  const windows = found.windows.map((window) =>
    [`• ${timeRange(t, window, found.date)}`, cautionNote(t, window)].filter(Boolean).join(' · '),
  );
  return [
    longDate(t, found.date),
    ...foundDayLines(t, found),
    ...foundDayNotes(t, found, place).map(({ name, detail }) => `${name} · ${detail}`),
    `${t.occasions.clearWindows}:`,
    ...windows,
    '',
  ];
}

export type PlacedSearch = DaySearch & { place: Location };

function emptyMonthLines(t: Words, range: DateRange, search: PlacedSearch): string[] {
  const empty = whyEmpty(range, search);
  const obstacles = empty.cause === 'conditions' ? empty.obstacles : [];
  const note = emptyRangeNote(t, empty, search.occasion);
  const next = nextFoundDay(range.to, search);
  return [
    `${t.occasions.empty.title}:`,
    ...obstacles.map((obstacle) => obstacleWords(t, obstacle, search.occasion)[0]),
    ...(note ? [note] : []),
    '',
    ...(next ? [`${t.occasions.empty.next}:`, ...sharedDayLines(t, next, search.place)] : []),
  ];
}

/** A month's shortlist as plain text, for the family or the pandit. */
export const shortlistText = (t: Words, range: DateRange, search: PlacedSearch, days: FoundDay[]): string =>
  [
    `${t.occasions.names[search.occasion][1]} · ${monthAndYear(t, range.from)}`,
    [placeName(t, search.place), ...(search.isWeekendsOnly ? [t.occasions.weekendsOnly] : [])].join(' · '),
    '',
    ...(days.length > 0
      ? days.flatMap((found) => sharedDayLines(t, found, search.place))
      : emptyMonthLines(t, range, search)),
    t.occasions.noHoroscope,
    t.app.disclaimer,
  ].join('\n');
