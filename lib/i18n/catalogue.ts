import * as en from './en';
import * as hi from './hi';

export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own script, so that it can be found from the other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी' };

export type Words = typeof en & { language: Language };

const loaded: Partial<Record<Language, Words>> = {};

/** Each is loaded when it is first read. */
export const WORDS: Record<Language, Words> = {
  get en() {
    return (loaded.en ??= { ...en, language: 'en' });
  },
  get hi() {
    return (loaded.hi ??= { ...hi, language: 'hi' });
  },
};
