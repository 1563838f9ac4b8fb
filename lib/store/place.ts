import { findPosition, type LocationFailure } from '@/lib/device/location';
import { attempt, checkPlace, dayAfter, solarDayAt } from '@/lib/engine';
import { gpsLocation, type Location } from '@/lib/places/locations';
import { choicesAfterMove } from '@/lib/reminders';
import { isNearIndia } from '@/lib/rules';
import { useReminders } from './reminders';
import { currentLocation, useLocation, useSettings } from './settings';

export function choosePlace(location: Location): void {
  useReminders.setState(({ choices }) => ({ choices: choicesAfterMove(choices, currentLocation(), location) }));
  useSettings.setState({
    locationId: location.id,
    // Coordinates are kept only while they are in use.
    gpsLocation: location.source === 'gps' ? location : null,
    hasChosenPlace: true,
  });
}

export type LocateFailure = LocationFailure | 'no-sunrise';

/** The phone's place, rounded, if today has a Panchang there. */
export async function locate(): Promise<Location | LocateFailure> {
  const fix = await findPosition();
  if (typeof fix === 'string') return fix;
  const location = gpsLocation(fix);
  if (attempt(() => checkPlace(location)).problem) return 'unavailable';
  return attempt(() => dayAfter(solarDayAt(Date.now(), location), location)).problem ? 'no-sunrise' : location;
}

/** Nepal and Bangladesh lie inside the box around India, so the phone's own zone counts too. */
export function useIsAwayFromIst(): boolean {
  const location = useLocation();
  return location.source === 'gps' && !isNearIndia(location);
}
