// Opens everything that is stored, and keeps it in step with the stores.
import { eraseCopies } from '@/lib/saved/document';
import { FAMILY } from '@/lib/saved/family';
import { TIME_SEARCH } from '@/lib/saved/find-time';
import { OBSERVANCES } from '@/lib/saved/observances';
import { REMINDERS } from '@/lib/saved/reminders';
import { locationOf, SETTINGS } from '@/lib/saved/settings';
import { useFeed } from './calendar';
import { eraseDaysOfLeftPlaces, loadDayCache, stopDayCache } from './day-cache';
import { useFamily } from './family';
import { useTimeSearch } from './find-time';
import { dismissStorageTrouble, isReadOnly, persist } from './persistence';
import { useReminders } from './reminders';
import { useSettings } from './settings';

const whole = <T>(value: T): T => value;

/** A damaged copy may be any text, so it is searched rather than parsed. */
const COORDINATES = /gps:|"l(at|on)"/;

/** Coordinates are kept only while they are in use. */
function eraseUnusedCoordinates(): void {
  eraseDaysOfLeftPlaces();
  const { hasChosenPlace, gpsLocation } = useSettings.getState();
  if (!hasChosenPlace || isReadOnly(SETTINGS)) return;
  const isInUse = (copy: string): boolean => gpsLocation !== null && copy.includes(gpsLocation.id);
  // What cannot be erased now is met again at the next start.
  eraseCopies((copy) => COORDINATES.test(copy) && !isInUse(copy)).catch(() => undefined);
}

/** Resolves once every store is filled, to a function that stops saving them. */
export async function loadDocuments(): Promise<() => void> {
  dismissStorageTrouble();
  const [, ...stopSaving] = await Promise.all([
    loadDayCache(),
    persist(useSettings, SETTINGS, whole, whole),
    persist(useReminders, REMINDERS, whole, whole),
    persist(useTimeSearch, TIME_SEARCH, whole, whole),
    persist(
      useFeed,
      OBSERVANCES,
      ({ remote }) => remote,
      (remote) => ({ remote }),
    ),
    persist(
      useFamily,
      FAMILY,
      ({ days }) => days,
      (days) => ({ days }),
    ),
  ]);
  eraseUnusedCoordinates();
  const stopErasing = useSettings.subscribe((settings, before) => {
    const hasMoved = locationOf(settings) !== locationOf(before) || settings.hasChosenPlace !== before.hasChosenPlace;
    if (hasMoved) eraseUnusedCoordinates();
  });
  return () => [...stopSaving, stopErasing, stopDayCache].forEach((stop) => stop());
}
