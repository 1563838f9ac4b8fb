import * as Location from 'expo-location';
import { MINUTE, type Place, SECOND } from '@/lib/engine';

export type LocationFailure = 'denied' | 'unavailable' | 'timeout';

const TIME_LIMIT = 15 * SECOND;
/** An older fix may be from before a journey. */
const FRESH_FOR = 10 * MINUTE;

async function readPosition(): Promise<Place> {
  // In a browser the options go to the Geolocation API, whose cached fix is otherwise of any age.
  const options = { accuracy: Location.Accuracy.Low, maximumAge: FRESH_FOR };
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: FRESH_FOR })) ??
    (await Location.getCurrentPositionAsync(options));
  return { lat: coords.latitude, lon: coords.longitude };
}

export async function findPosition(): Promise<Place | LocationFailure> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if ((await Location.requestForegroundPermissionsAsync()).status !== 'granted') return 'denied';
    // getCurrentPositionAsync has no time limit of its own.
    const timeout = new Promise<'timeout'>((resolve) => (timer = setTimeout(() => resolve('timeout'), TIME_LIMIT)));
    return await Promise.race([readPosition(), timeout]);
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
