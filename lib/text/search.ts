// Finds a name as people type it. Cities and festivals share it.
import { foldText } from './fold-text';
import { startsWithinOneSlip } from './slips';
import { soundOf } from './sound';

export type Searchable = {
  /** The first two are its own names, in English and Hindi. Any others rank a little lower. */
  names: string[];
  /** Words that narrow a search, such as a city's state. */
  context?: string;
};

/** In `words` and `sounds` each word follows a space, so that " pa" finds the start of any of them. */
type Entry<Item> = { item: Item; joined: string[]; words: string; withContext: string; sounds: string };

/** Shorter text is one slip away from too many names. */
const SHORTEST_WITH_SLIP = 4;

const withoutSpaces = (text: string): string => text.replace(/ /g, '');

function entryOf<Item>(item: Item, { names, context = '' }: Searchable): Entry<Item> {
  const folded = names.map(foldText);
  const words = ` ${folded.join(' | ')}`;
  const joined = folded.map(withoutSpaces);
  const runTogether = joined.filter((name, i) => name !== folded[i]);
  return {
    item,
    joined,
    words,
    withContext: `${words} ${foldText(context)}`,
    sounds: soundOf([words, ...runTogether].join(' | ')),
  };
}

function slipped<Item>(entries: Entry<Item>[], sound: string): Item[] {
  if (sound.length < SHORTEST_WITH_SLIP) return [];
  const isNear = ({ sounds }: Entry<Item>): boolean => {
    for (let space = 0; space >= 0; space = sounds.indexOf(' ', space + 1)) {
      if (startsWithinOneSlip(sounds, space + 1, sound)) return true;
    }
    return false;
  };
  return entries.filter(isNear).map(({ item }) => item);
}

/**
 * Indexes some items, and returns their search. It gives the best matches first, and equal ones in the items' order.
 * It takes either script, any case and spacing, and long or short vowels. If nothing matches, it forgives one slip.
 */
export function createSearch<Item>(items: Item[], describe: (item: Item) => Searchable): (query: string) => Item[] {
  const entries = items.map((item) => entryOf(item, describe(item)));
  return (query) => {
    const folded = foldText(query);
    if (!folded) return query.trim() ? [] : items;
    const joined = withoutSpaces(folded);
    const phrase = ` ${folded}`;
    const words = folded.split(' ').map((word) => ` ${word}`);
    const sound = soundOf(` ${joined}`);
    const tests: ((entry: Entry<Item>) => boolean)[] = [
      (entry) => entry.joined.includes(joined),
      (entry) => entry.joined[0].startsWith(joined) || entry.joined[1]?.startsWith(joined),
      (entry) => entry.words.includes(phrase),
      (entry) => words.every((word) => entry.withContext.includes(word)),
      (entry) => entry.sounds.includes(sound),
      (entry) => entry.joined.some((name) => name.includes(joined)),
    ];
    const ranks: Item[][] = tests.map(() => []);
    for (const entry of entries) ranks[tests.findIndex((test) => test(entry))]?.push(entry.item);
    const found = ranks.flat();
    return found.length > 0 ? found : slipped(entries, sound.slice(1));
  };
}
