import { getLocales } from 'expo-localization';

export const prefersHindi = (): boolean => getLocales()[0]?.languageCode === 'hi';
