import { createContext, use } from 'react';
import { create } from 'zustand';
import { WORDS, type Words } from '@/lib/i18n';
import type { Location } from '@/lib/places/locations';
import { DEFAULT_SETTINGS, locationOf, type Settings } from '@/lib/saved/settings';

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

/** A context, so that part of a screen can change language after the rest. */
export const WordsContext = createContext<Words | null>(null);

export const useWords = (): Words => use(WordsContext) ?? currentWords();
export const useLocation = (): Location => useSettings(locationOf);

export const currentWords = (): Words => WORDS[useSettings.getState().language];
export const currentLocation = (): Location => locationOf(useSettings.getState());
