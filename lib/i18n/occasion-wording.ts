import type { Location } from '@/lib/places/locations';
import {
  allows,
  type DaySearch,
  type EmptyRange,
  type FoundDay,
  indicesDuring,
  type Limb,
  type NoDays,
  type Obstacle,
  type Occasion,
  type Quality,
  ruleOf,
  type Shortlist,
} from '@/lib/rules';
import type { Words } from './catalogue';
import { dayAndFullMonth, longDate, monthAndYear, timeRange } from './date-time';
import { elementName, monthName, placeName } from './panchang-wording';
import { cautionNote, eclipseName, periodMeaning, periodName, seasonUntil } from './period-wording';

/** "Rohini, Mrigashira nakshatra". A tithi's name is known without the word. */
function limbNames(t: Words, limb: Limb, indices: number[]): string {
  const names = indices.map((index) => elementName(t, limb, index)).join(', ');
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
    case 'combust':
      return [
        words.combust(periodName(t, obstacle.planet), dayAndFullMonth(t, obstacle.lastDate)),
        words.combustMeaning,
      ];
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
export function foundDayNotes(t: Words, { date, eclipses, seasons, siddhiYogs }: FoundDay): DayNote[] {
  return [
    ...eclipses.map((eclipse): DayNote => ({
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
    ...siddhiYogs.map((yog) => ({
      name: periodName(t, yog.kind),
      detail: timeRange(t, yog, date),
      meaning: periodMeaning(t, yog.kind),
      quality: yog.quality,
    })),
  ];
}

function sharedDayLines(t: Words, found: FoundDay): string[] {
  const windows = found.windows.map((window) =>
    [`• ${timeRange(t, window, found.date)}`, cautionNote(t, window)].filter(Boolean).join(' · '),
  );
  return [
    longDate(t, found.date),
    ...foundDayLines(t, found),
    ...foundDayNotes(t, found).map(({ name, detail }) => `${name} · ${detail}`),
    `${t.occasions.clearWindows}:`,
    ...windows,
    '',
  ];
}

export type PlacedSearch = DaySearch & { place: Location };

function emptyMonthLines(t: Words, { empty, next }: NoDays, occasion: Occasion): string[] {
  const obstacles = empty.cause === 'conditions' ? empty.obstacles : [];
  const note = emptyRangeNote(t, empty, occasion);
  return [
    `${t.occasions.empty.title}:`,
    ...obstacles.map((obstacle) => obstacleWords(t, obstacle, occasion)[0]),
    ...(note ? [note] : []),
    '',
    ...(next ? [`${t.occasions.empty.next}:`, ...sharedDayLines(t, next)] : []),
  ];
}

/** A month's shortlist as plain text, for the family or the pandit. */
export const shortlistText = (t: Words, month: string, search: PlacedSearch, { days, none }: Shortlist): string =>
  [
    `${t.occasions.names[search.occasion][1]} · ${monthAndYear(t, month)}`,
    [placeName(t, search.place), ...(search.isWeekendsOnly ? [t.occasions.weekendsOnly] : [])].join(' · '),
    '',
    ...(none ? emptyMonthLines(t, none, search.occasion) : days.flatMap((found) => sharedDayLines(t, found))),
    t.occasions.noHoroscope,
    t.app.disclaimer,
  ].join('\n');
