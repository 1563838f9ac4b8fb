import { create } from 'zustand';
import type { Location } from '@/lib/places/locations';
import { DEFAULT_SETTINGS, locationOf, type Settings } from '@/lib/saved/settings';

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

export const currentLocation = (): Location => locationOf(useSettings.getState());
export const useLocation = (): Location => useSettings(locationOf);
