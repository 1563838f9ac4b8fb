// Which of our observances a feed's name means. Only a whole name matches: Holi is not Holika.
import { EKADASHI_KEYS, LUNAR_FESTIVALS, type ObservanceKey, RECURRING_VRATS, SOLAR_FESTIVALS } from '@/lib/rules';
import { foldText } from '@/lib/text';

/** Other names, beside each key's own words. */
const ALIASES: Partial<Record<ObservanceKey, string[]>> = {
  'chaitra-navratri': ['vasant navratri', 'chaitra navaratri'],
  'gudi-padwa': ['gudhi padwa', 'ugadi'],
  gangaur: ['gauri tritiya'],
  'ram-navami': ['rama navami', 'sri rama navami', 'shri ram navami'],
  'mahavir-jayanti': ['mahavir swami jayanti', 'mahavira jayanti'],
  'hanuman-jayanti': ['hanuman janmotsav'],
  'parashuram-jayanti': ['parashurama jayanti', 'parshuram jayanti'],
  'akshaya-tritiya': ['akshay tritiya', 'akha teej'],
  'buddha-purnima': ['buddha jayanti', 'vesak'],
  'rath-yatra': ['jagannath rath yatra', 'ratha yatra'],
  'nag-panchami': ['naga panchami'],
  'raksha-bandhan': ['rakhi', 'रक्षाबंधन'],
  'kajari-teej': ['kajri teej'],
  janmashtami: ['krishna janmashtami', 'shri krishna janmashtami', 'gokulashtami', 'जन्माष्टमी'],
  'ganesh-chaturthi': ['ganesha chaturthi', 'vinayaka chaturthi'],
  'anant-chaturdashi': ['ananta chaturdashi'],
  'pitru-paksha': ['pitru paksha begins', 'pratipada shraddha'],
  jitiya: ['jivitputrika'],
  'sarva-pitru-amavasya': ['mahalaya', 'mahalaya amavasya'],
  'sharad-navratri': ['navratri', 'navratri begins', 'shardiya navratri', 'first day of sharad navratri'],
  'durga-ashtami': ['maha ashtami', 'durgashtami'],
  dussehra: ['dasara', 'dashahara', 'vijaya dashami', 'दशहरा'],
  'sharad-purnima': ['kojagari purnima'],
  'karwa-chauth': ['karva chauth', 'karaka chaturthi'],
  dhanteras: ['dhantrayodashi'],
  'narak-chaturdashi': ['naraka chaturdashi', 'naraka chaturdasi', 'chhoti diwali'],
  diwali: ['deepavali', 'deepawali', 'dipavali', 'दीपावली', 'दिवाली'],
  'govardhan-puja': ['annakut'],
  'bhai-dooj': ['bhaiya dooj', 'bhai duj'],
  chhath: ['chhat', 'chhath sandhya arghya', 'sandhya arghya', 'pratihar sashthi', 'surya sashthi', 'छठ पूजा'],
  'dev-diwali': ['dev deepawali'],
  'kartik-purnima': ['kartika purnima'],
  'guru-nanak-jayanti': ['gurpurab', 'guru nanaks birthday'],
  'vasant-panchami': ['basant panchami'],
  'maha-shivaratri': ['maha shivratri'],
  'holika-dahan': ['chhoti holi', 'holika dahana'],
  holi: ['dhulandi', 'rangwali holi', 'होली'],
  'makar-sankranti': ['makara sankranti'],
  baisakhi: ['vaisakhi'],
  sankashti: ['sankashti chaturthi'],
  'masik-shivaratri': ['masik shivratri'],
  'devutthana-ekadashi': ['dev uthani ekadashi', 'prabodhini ekadashi'],
  'putrada-ekadashi': ['pausha putrada ekadashi', 'shravana putrada ekadashi'],
  'parivartini-ekadashi': ['parsva ekadashi'],
};

/** Names that stand for any of several keys. */
const GENERIC: Record<string, ObservanceKey[]> = {
  ekadashi: EKADASHI_KEYS,
  pradosh: ['shukla-pradosh', 'krishna-pradosh'],
};

/** Spacing and a closing "vrat" or "puja" make no difference. */
export const normalizedName = (name: string): string =>
  foldText(name)
    .replace(/ (vrat|puja|pooja)$/, '')
    .replace(/ /g, '') || name.trim().toLowerCase();

let keysByName: Map<string, ObservanceKey[]> | undefined;

function indexNames(): Map<string, ObservanceKey[]> {
  const tables = { ...LUNAR_FESTIVALS, ...SOLAR_FESTIVALS, ...RECURRING_VRATS };
  const keys = [...(Object.keys(tables) as ObservanceKey[]), ...EKADASHI_KEYS];
  const named = keys.flatMap((key) => [key, ...(ALIASES[key] ?? [])].map((name) => [normalizedName(name), [key]]));
  return new Map([...(named as [string, ObservanceKey[]][]), ...Object.entries(GENERIC)]);
}

/** The keys that a name may mean. "Diwali/Deepavali" and "Karaka Chaturthi (Karva Chauth)" give two names each. */
export function keysOfName(name: string): ObservanceKey[] {
  const index = (keysByName ??= indexNames());
  const spellings = name.split(/[/()]/).map(normalizedName);
  return spellings.map((spelling) => index.get(spelling)).find(Boolean) ?? [];
}

/** Null where the name means none of ours, or could mean several. */
export function soleKeyOf(name: string): ObservanceKey | null {
  const keys = keysOfName(name);
  return keys.length === 1 ? keys[0] : null;
}

/** The feed files these beside Hindu, Sikh, Jain and Buddhist days. */
const OTHER_TRADITIONS =
  /\b(christmas|easter|good friday|maundy|palm sunday|ash wednesday|eid|id ul|bakrid|ramadan|ramzan|muharram|ashura|milad|jamat|hazarat|hazrat|shab e|islamic|parsi|nowruz|navroz|english new year|new years (day|eve)|equinox|solstice|(shortest|longest) day)\b/;

export const isOfAnotherTradition = (name: string): boolean => OTHER_TRADITIONS.test(foldText(name));
