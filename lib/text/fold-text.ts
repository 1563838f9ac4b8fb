const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const NUKTA_AND_INVISIBLES = /[\u093c\u00ad\u200b-\u200f\ufeff]/g;
const CHANDRABINDU_OR_HALF_NASAL = /\u0901|[ङञणनम]\u094d(?=[क-ह])/g;
const DEVANAGARI_DIGITS = /[०-९]/g;
const APOSTROPHES = /['’]/g;
const SEPARATORS = /[^a-z0-9\u0900-\u0963]+/g;

export const withLatinDigits = (text: string): string =>
  text.replace(DEVANAGARI_DIGITS, (digit) => String(digit.charCodeAt(0) - 0x966));

/** Reduces a name to lower-case words, so that spellings which people treat as the same compare equal. */
export const foldText = (text: string): string =>
  // NFD, because NFKC has crashed Hermes on Android.
  withLatinDigits(text.normalize('NFD'))
    .replace(LATIN_ACCENTS, '')
    .replace(NUKTA_AND_INVISIBLES, '')
    .replace(CHANDRABINDU_OR_HALF_NASAL, '\u0902')
    .toLowerCase()
    .replace(APOSTROPHES, '')
    .replace(SEPARATORS, ' ')
    .trim();
