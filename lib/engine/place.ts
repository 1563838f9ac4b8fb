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

/** The date line passes between Samoa and American Samoa. */
const SOUTH_PACIFIC_DATE_LINE = -171.1;

/** How far local mean time runs ahead of UT, in days. Fiji, Tonga and Samoa keep Asia's date, though east of 180°. */
export const daysAheadOfUt = ({ lat, lon }: Place): number =>
  lon / 360 + (lat < 0 && lon < SOUTH_PACIFIC_DATE_LINE ? 1 : 0);
