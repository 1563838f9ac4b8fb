import { createContext, use } from 'react';
import { create } from 'zustand';
import { WORDS, type Words } from '@/lib/i18n';
import type { Location } from '@/lib/places/locations';
import { DEFAULT_SETTINGS, locationOf, type Settings } from '@/lib/saved/settings';

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

export const currentWords = (): Words => WORDS[useSettings.getState().language];
export const currentLocation = (): Location => locationOf(useSettings.getState());

/** The language and place that screens are drawn for. It is a context, so that some can change after the rest. */
export type Reader = { words: Words; location: Location };
export const readerOf = (settings: Settings): Reader => ({
  words: WORDS[settings.language],
  location: locationOf(settings),
});
export const ReaderContext = createContext<Reader | null>(null);

/** Names the context to read. React calls every reader of a changed context, even below a second provider of it. */
export const ReaderSource = createContext(ReaderContext);

/** Only the error screen is ever outside the context. */
export const useReader = (): Reader => use(use(ReaderSource)) ?? readerOf(useSettings.getState());
export const useWords = (): Words => useReader().words;
export const useLocation = (): Location => useReader().location;
