import { attempt, type Place } from '@/lib/engine';
import type { Household } from '../household';
import { isNearIndia } from '../today';
import type { KeyFilter } from './keys';

/** For whom, and where, dates are being worked out. */
export type Reckoning = Pick<Household, 'tradition' | 'months'> & { place: Place; wants: KeyFilter };

/** National lists of festivals are worked for the capital, and so are ours. */
export const NEW_DELHI: Place = { lat: 28.64, lon: 77.22 };

/** A festival's date abroad. Undefined in India, and where the Sun does not rise and set: the national date then serves. */
export const dateAbroad = (place: Place, dateAt: (place: Place) => string): string | undefined =>
  isNearIndia(place) ? undefined : attempt(() => dateAt(place)).value;
