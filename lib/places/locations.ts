import table from '@/assets/cities.json';
import type { Place } from '@/lib/engine';

export type Location = Place & { id: string; nameEn: string; nameHi: string; source: 'list' | 'gps' };
export type City = Location & { state: string; stateEn: string; stateHi: string; otherNames: string[] };

type CityRow = [id: string, nameEn: string, nameHi: string, state: string, lat: number, lon: number, others: string[]];
const STATES: Record<string, string[]> = table.states;

/** Largest first. */
export const CITIES: City[] = (table.cities as CityRow[]).map(([id, nameEn, nameHi, state, lat, lon, otherNames]) => ({
  id,
  nameEn,
  nameHi,
  lat,
  lon,
  source: 'list',
  state,
  stateEn: STATES[state][0],
  stateHi: STATES[state][1],
  otherNames,
}));

const CITIES_BY_ID = new Map(CITIES.map((city) => [city.id, city]));
export const cityById = (id: string): City | undefined => CITIES_BY_ID.get(id);

export const DEFAULT_CITY = CITIES.filter((city) => city.id === 'bhopal')[0];

/** About a kilometre, which moves sunrise by under two seconds. */
const toTwoDecimals = (degrees: number): number => Math.round(degrees * 100) / 100;

export function gpsLocation(fix: Place): Location {
  const lat = toTwoDecimals(fix.lat);
  const lon = toTwoDecimals(fix.lon);
  const name = `${lat.toFixed(2)}, ${lon.toFixed(2)}`;
  return { id: `gps:${lat},${lon}`, nameEn: name, nameHi: name, lat, lon, source: 'gps' };
}
