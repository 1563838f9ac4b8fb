import { computeDay, type Day, SECOND } from '@/lib/engine';
import type { Location } from '@/lib/places/locations';
import { DAYS } from '@/lib/saved/days';
import { peek, write } from '@/lib/saved/document';
import { fromStoredDay, toStoredDay } from '@/lib/saved/stored-day';
import { currentLocation } from './settings';

export const MOST_CACHED_DAYS = 60;
const SAVE_DELAY = 2 * SECOND;

/** Least recently used first. A day read from storage stays as `stored` until it is wanted. */
let entries = new Map<string, { day?: Day; stored?: unknown }>();
let saveTimer: ReturnType<typeof setTimeout> | undefined;

/** The coordinates are in the key, so that a moved place never meets its old days. */
const keyOf = (date: string, { id, lat, lon }: Location): string => `${date} ${id} ${lat},${lon}`;

// The cache can always be worked out again, so a failure to read or write it is nobody's concern.
const ignore = (): undefined => undefined;

function isOfLeftPlace(key: string): boolean {
  const id = key.split(' ')[1] ?? '';
  return id.startsWith('gps:') && id !== currentLocation().id;
}

function save(): void {
  entries = new Map([...entries].filter(([key]) => !isOfLeftPlace(key)));
  const days = [...entries].map(([key, { day, stored }]) => [key, day ? toStoredDay(day) : stored]);
  write(DAYS, { ...DAYS.empty(), days: Object.fromEntries(days) }).catch(ignore);
}

export async function loadDayCache(): Promise<void> {
  const days = Object.entries((await peek(DAYS).catch(ignore))?.days ?? {});
  entries = new Map(days.slice(-MOST_CACHED_DAYS).map(([key, stored]) => [key, { stored }]));
}

/** The days of a GPS place hold its coordinates, so they go as soon as it is left. */
export function eraseDaysOfLeftPlaces(): void {
  // A cache that could not be read may hold such days too.
  if (entries.size === 0 || [...entries.keys()].some(isOfLeftPlace)) save();
}

export const stopDayCache = (): void => clearTimeout(saveTimer);

export function cachedDay(date: string, location: Location): Day {
  const key = keyOf(date, location);
  const entry = entries.get(key);
  const known = entry && (entry.day ?? fromStoredDay(entry.stored));
  const day = known?.date === date ? known : computeDay(date, location);
  entries.delete(key);
  entries.set(key, { day });
  if (entries.size > MOST_CACHED_DAYS) entries.delete([...entries.keys()][0]);
  if (day !== known) {
    clearTimeout(saveTimer);
    saveTimer = setTimeout(save, SAVE_DELAY);
  }
  return day;
}
