// Finds vrats, festivals and family days by their names in either language.
import { type Calendar, comingFamilyDays, isCovered, nextOfEach, observancesBetween } from '@/lib/calendar';
import { aliasesOf } from '@/lib/feed';
import { observanceName, WORDS } from '@/lib/i18n';
import {
  byDate,
  isMajor,
  lunarYearFrom,
  MONTHLY_VRATS,
  type MonthlyVrat,
  OBSERVANCE_KEYS,
  type ObservanceKey,
  type Occurrence,
} from '@/lib/rules';
import { createSearch, type Searchable } from '@/lib/text';
import { FESTIVAL_NICKNAMES, VRAT_NICKNAMES } from './nicknames';

/** A vrat's year list, the next day of something, or something that has no day here within coverage. */
export type SearchResult = { id: string } & (
  { vrat: MonthlyVrat } | { occurrence: Occurrence } | { undated: ObservanceKey }
);

export const YEAR_LISTS: SearchResult[] = MONTHLY_VRATS.map((vrat) => ({ id: vrat, vrat }));

const namesOfKey = (key: ObservanceKey): string[] => [
  WORDS.en.observanceNames[key],
  WORDS.hi.observanceNames[key],
  ...aliasesOf(key),
  ...(FESTIVAL_NICKNAMES[key] ?? []),
];

/** Its own key, and those of the rows that it stands in for. */
function keysOf({ key, replaces = [] }: Occurrence): ObservanceKey[] {
  const replaced = replaces.flatMap((id) => OBSERVANCE_KEYS.find((each) => id.endsWith(`_${each}`)) ?? []);
  return key ? [key, ...replaced] : replaced;
}

function describeOccurrence(occurrence: Occurrence): Searchable {
  const { en, hi } = WORDS;
  const day = occurrence.family?.day;
  if (day) return { names: [day.name], context: `${en.family.kinds[day.kind]} ${hi.family.kinds[day.kind]}` };
  const own = [observanceName(en, occurrence), observanceName(hi, occurrence)];
  const general = keysOf(occurrence).flatMap(namesOfKey);
  // Leading with its general name keeps "Ekadashi Shraddh" from coming before the Ekadashis.
  return { names: [...new Set(occurrence.isMinor ? [...general, ...own] : [...own, ...general])] };
}

function describe(result: SearchResult): Searchable {
  if ('occurrence' in result) return describeOccurrence(result.occurrence);
  if ('undated' in result) return { names: namesOfKey(result.undated) };
  const { vrat } = result;
  return { names: [WORDS.en.tradition.vrats[vrat], WORDS.hi.tradition.vrats[vrat], ...(VRAT_NICKNAMES[vrat] ?? [])] };
}

function firstOfEachName(occurrences: Occurrence[]): Occurrence[] {
  const seen = new Set<string>();
  return occurrences.filter((occurrence) => {
    const { family } = occurrence;
    const name = family ? `${family.day.id} ${family.isPitruPaksha}` : observanceName(WORDS.en, occurrence);
    return !seen.has(name) && seen.add(name);
  });
}

const resultOf = (occurrence: Occurrence): SearchResult => ({ id: occurrence.id, occurrence });

/** This order settles matches that are equally good: major festivals, year lists, then the rest by date. */
function everythingFrom(today: string, calendar: Calendar): SearchResult[] {
  const almanac = { ...calendar, familyDays: [] };
  const soon = observancesBetween(lunarYearFrom(today), almanac).filter(({ date }) => isCovered(date, today));
  const keysMissingFrom = (occurrences: Occurrence[], keys: ObservanceKey[]): ObservanceKey[] => {
    const present = new Set(occurrences.flatMap(keysOf));
    return keys.filter((key) => !present.has(key));
  };
  // Eclipses and the Ekadashis of an adhik month may be further off.
  const rare = keysMissingFrom(soon, OBSERVANCE_KEYS);
  const later = nextOfEach(rare, today, almanac);
  const dated = firstOfEachName([...soon, ...later, ...comingFamilyDays(today, calendar)].sort(byDate));
  return [
    ...dated.filter(isMajor).map(resultOf),
    ...YEAR_LISTS,
    ...dated.filter((each) => !isMajor(each)).map(resultOf),
    ...keysMissingFrom(later, rare).map((key) => ({ id: `undated-${key}`, undated: key })),
  ];
}

export type FestivalSearch = { prepare(): void; find(query: string): SearchResult[] };

/** The dates and the index are worked out once, by `prepare` or by the first `find`, so a keystroke only matches text. */
export function festivalSearchOn(today: string, calendar: Calendar): FestivalSearch {
  let search: FestivalSearch['find'] | undefined;
  const prepared = (): FestivalSearch['find'] => (search ??= createSearch(everythingFrom(today, calendar), describe));
  return { prepare: prepared, find: (query) => prepared()(query) };
}
