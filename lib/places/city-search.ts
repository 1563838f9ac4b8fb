import { foldText } from '@/lib/text';
import { CITIES, type City } from './locations';

/** Each name starts with a space, so that " word" finds the start of any of its words. */
type Entry = { city: City; names: string[]; joined: string[]; withState: string };

const withoutSpaces = (text: string): string => text.replace(/ /g, '');

let index: Entry[] | undefined;

function searchIndex(): Entry[] {
  index ??= CITIES.map((city) => {
    const names = [city.nameEn, city.nameHi, ...city.otherNames].map((name) => ` ${foldText(name)}`);
    const state = ` ${foldText(`${city.stateEn} ${city.stateHi}`)}`;
    return { city, names, joined: names.map(withoutSpaces), withState: names.join('') + state };
  });
  return index;
}

/** Best match first, then largest. It takes either script, old names, any case and spacing, and the state. */
export function searchCities(query: string): City[] {
  const folded = foldText(query);
  if (!folded) return query.trim() ? [] : CITIES;
  const joined = withoutSpaces(folded);
  const words = folded.split(' ').map((word) => ` ${word}`);
  const tests: ((entry: Entry) => boolean)[] = [
    (entry) => entry.joined.includes(joined),
    (entry) => entry.joined[0].startsWith(joined) || entry.joined[1].startsWith(joined),
    (entry) => entry.names.some((name) => name.includes(` ${folded}`)),
    (entry) => words.every((word) => entry.withState.includes(word)),
    (entry) => entry.joined.some((name) => name.includes(joined)),
  ];
  const ranks: City[][] = tests.map(() => []);
  for (const entry of searchIndex()) ranks[tests.findIndex((test) => test(entry))]?.push(entry.city);
  return ranks.flat();
}

/** Call it while the user is still reading, and the first keystroke need not wait. */
export const prepareCitySearch = (): void => void searchCities('a');
