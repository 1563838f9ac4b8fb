import { create } from 'zustand';
import { WORDS, type Words } from '@/lib/i18n';
import type { Location } from '@/lib/places/locations';
import { locationOf, SETTINGS, type Settings } from '@/lib/saved/settings';

export const useSettings = create<Settings>(() => SETTINGS.empty());

export const useWords = (): Words => useSettings(({ language }) => WORDS[language]);
export const useLocation = (): Location => useSettings(locationOf);

export const currentWords = (): Words => WORDS[useSettings.getState().language];
export const currentLocation = (): Location => locationOf(useSettings.getState());
