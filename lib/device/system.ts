import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState, Linking, Platform } from 'react-native';
import { IST_OFFSET, MINUTE } from '@/lib/engine';

export const isBrowser = Platform.OS === 'web';

export const newUuid = (): string => randomUUID();

export const prefersHindi = (): boolean => getLocales()[0]?.languageCode === 'hi';

export const isPhoneOnIst = (): boolean => -new Date().getTimezoneOffset() * MINUTE === IST_OFFSET;

/** A page cannot open its browser's settings. */
export const openSystemSettings = isBrowser ? undefined : (): Promise<void> => Linking.openSettings();

/** Returns a function that stops listening. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

/** Screen readers in a browser choose their voice by the page's language. */
export function describePage(language: string, title: string): void {
  if (!isBrowser) return;
  document.documentElement.lang = language;
  document.title = title;
}

/** A browser lays out a hidden screen only when something deep inside it is measured. */
export function layOutNow(elementId: string): void {
  if (!isBrowser) return;
  const text = document.getElementById(elementId)?.querySelector('[role=main] span');
  // After a change, Chromium's first measurement there brings only the styles up to date.
  text?.getBoundingClientRect();
  text?.getBoundingClientRect();
}
