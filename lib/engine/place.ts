import { PanchangError } from './errors';

/** Degrees, north and east positive. */
export type Place = { lat: number; lon: number };

export function checkPlace(place: Place): void {
  const lat = place?.lat;
  const lon = place?.lon;
  if (typeof lat !== 'number' || typeof lon !== 'number' || !(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    throw new PanchangError('invalid-place', `${lat}, ${lon} is not a latitude and longitude`);
  }
}

/** The date line bends away from 180°, so some places keep the date of its other side. */
function dateLineShift({ lat, lon }: Place): number {
  const isWesternAleutians = lon > 172 && lat > 51 && lat < 54;
  if (isWesternAleutians) return -1;
  const isWestOfAmericanSamoa = lon < -171.1 && lat < 0;
  const isLineIslands = lon < -157 && lon > -161 && lat > 1 && lat < 5;
  const isChukotka = lon < -169 && lat > 64;
  return isWestOfAmericanSamoa || isLineIslands || isChukotka ? 1 : 0;
}

/** How far local mean time runs ahead of UT, in days. */
export const daysAheadOfUt = (place: Place): number => place.lon / 360 + dateLineShift(place);
