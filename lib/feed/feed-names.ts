// Which of our observances a feed's name means. Only a whole name matches: Holi is not Holika.
import { EKADASHI_KEYS, OBSERVANCE_KEYS, type ObservanceKey } from '@/lib/rules';
import { foldText } from '@/lib/text';
import { aliasesOf } from './aliases';

export type Meaning = {
  /** The observances that the name may stand for. */
  keys: ObservanceKey[];
  /** The same for every spelling of one name, so that "Rakhi" is "Raksha Bandhan". */
  identity: string;
  /** It names something that comes many times a year, and whose dates are worked for the place. */
  recurs: boolean;
};

const PRADOSH: ObservanceKey[] = ['shukla-pradosh', 'krishna-pradosh'];
const PURNIMA: ObservanceKey[] = ['purnima', 'purnima-vrat'];

const RECURRING = new Set<ObservanceKey>([
  ...EKADASHI_KEYS,
  ...PRADOSH,
  ...PURNIMA,
  'amavasya',
  'sankashti',
  'vinayaka-chaturthi',
  'masik-shivaratri',
  'sawan-somvar',
  'shraddh',
  'navratri-day',
  'solar-eclipse',
  'lunar-eclipse',
]);

const MONTH_OR_WEEKDAY =
  '(adhika?)?(chaitra|vaishakha?|jyeshtha|ashadha?|shravana?|sawan|bhadrapada?|ashwina?|kartika?|margashirsha?|pausha?|magha?|phalguna?|somvati|shani|darsha)?';

/** Names that stand for any of several observances, or for a monthly vrat under a fuller name. */
const FAMILIES: [name: RegExp, keys: ObservanceKey[]][] = [
  [/(ekadashi|ekadasi|एकादशी)$/, EKADASHI_KEYS],
  [/(pradosha?|pradosham|प्रदोष)$/, PRADOSH],
  [/sankashti(chaturthi)?$/, ['sankashti']],
  [/shraddha?$/, ['shraddh', 'pitru-paksha', 'sarva-pitru-amavasya']],
  [/(sawan|shravana?)som[vw]ar$/, ['sawan-somvar']],
  [new RegExp(`^${MONTH_OR_WEEKDAY}purnima$`), PURNIMA],
  [new RegExp(`^${MONTH_OR_WEEKDAY}amavasya$`), ['amavasya']],
];

/** Names that the spring shares with the autumn, by the autumn's key. */
const SPRING_NAMESAKES: Partial<Record<ObservanceKey, ObservanceKey>> = {
  'sharad-navratri': 'chaitra-navratri',
  'durga-ashtami': 'chaitra-durga-ashtami',
  'nahay-khay': 'chaiti-nahay-khay',
  kharna: 'chaiti-kharna',
  chhath: 'chaiti-chhath',
  'usha-arghya': 'chaiti-usha-arghya',
};

/** Spacing and a closing "vrat" or "puja" make no difference. */
const normalized = (name: string): string =>
  foldText(name)
    .replace(/ (vrat|vratam|puja|pooja|व्रत|पूजा)$/, '')
    .replace(/ /g, '') || name.trim().toLowerCase();

let keysByName: Map<string, ObservanceKey[]> | undefined;

function indexNames(): Map<string, ObservanceKey[]> {
  const index = new Map<string, ObservanceKey[]>();
  for (const key of OBSERVANCE_KEYS) {
    for (const name of [key, ...aliasesOf(key)].map(normalized)) index.set(name, [...(index.get(name) ?? []), key]);
  }
  return index;
}

function readName(name: string): Meaning {
  const index = (keysByName ??= indexNames());
  // "Diwali/Deepavali" and "Karaka Chaturthi (Karva Chauth)" give two names each.
  const spellings = name.split(/[/()]/).map(normalized);
  const named =
    spellings.map((spelling) => index.get(spelling)).find(Boolean) ??
    FAMILIES.find(([pattern]) => spellings.some((spelling) => pattern.test(spelling)))?.[1] ??
    [];
  return {
    keys: named.flatMap((key) => [key, SPRING_NAMESAKES[key] ?? []].flat()),
    identity: named.length === 1 ? named[0] : spellings.join(''),
    recurs: named.some((key) => RECURRING.has(key)),
  };
}

/** Every view of the calendar asks about the same few names, so each is read once. */
const meanings = new Map<string, Meaning>();

export function meaningOf(name: string): Meaning {
  const meaning = meanings.get(name) ?? readName(name);
  meanings.set(name, meaning);
  return meaning;
}

/** The feed files these beside Hindu, Sikh, Jain and Buddhist days. */
const OTHER_TRADITIONS =
  /\b(christmas|easter|good friday|maundy|palm sunday|ash wednesday|eid|id ul|bakrid|ramadan|ramzan|muharram|ashura|milad|jamat|hazarat|hazrat|shab e|islamic|parsi|nowruz|navroz|english new year|new years (day|eve)|equinox|solstice|(shortest|longest) day)\b/;

export const isOfAnotherTradition = (name: string): boolean => OTHER_TRADITIONS.test(foldText(name));
