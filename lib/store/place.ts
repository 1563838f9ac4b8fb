import { findPosition, type LocationFailure } from '@/lib/device/location';
import { phoneOffsetAt } from '@/lib/device/time-zone';
import { attempt, checkPlace, dayAfter, MINUTE, solarDayAt } from '@/lib/engine';
import { gpsLocation, type Location } from '@/lib/places/locations';
import { isNearIndia } from '@/lib/rules';
import { useClock } from './clock';
import { useLocation, useSettings } from './settings';

export function choosePlace(location: Location): void {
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

/** Minutes ahead of UT in Afghanistan, Pakistan, Nepal, Bangladesh and Bhutan, Myanmar, and China. */
const NEIGHBOURS_ZONES = [270, 300, 345, 360, 390, 480];

/** India's neighbours reach into the box around it, so there a phone that keeps a neighbour's time is away too. */
export function useIsAwayFromIst(): boolean {
  const location = useLocation();
  const keepsNeighboursTime = useClock(({ now }) => NEIGHBOURS_ZONES.includes(phoneOffsetAt(now) / MINUTE));
  return location.source === 'gps' && (!isNearIndia(location) || keepsNeighboursTime);
}
