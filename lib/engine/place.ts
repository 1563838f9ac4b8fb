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
