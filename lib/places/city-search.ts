import { createSearch } from '@/lib/text';
import { CITIES, type City } from './locations';

let search: ((query: string) => City[]) | undefined;

/** Builds the index. Call it while the user is still reading, and the first keystroke need not wait. */
export const prepareCitySearch = (): ((query: string) => City[]) =>
  (search ??= createSearch(CITIES, ({ nameEn, nameHi, otherNames, stateEn, stateHi }) => ({
    names: [nameEn, nameHi, ...otherNames],
    context: `${stateEn} ${stateHi}`,
  })));

/** Gives the best match first, and then the largest. It also takes old names and the state. */
export const searchCities = (query: string): City[] => (query.trim() ? prepareCitySearch()(query) : CITIES);
