const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const NUKTA_AND_INVISIBLES = /[\u093c\u00ad\u200b-\u200f\ufeff]/g;
const CHANDRABINDU_OR_HALF_NASAL = /\u0901|[ङञणनम]\u094d(?=[क-ह])/g;
const DEVANAGARI_DIGITS = /[०-९]/g;
const APOSTROPHES = /['’]/g;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
/** Everything but Latin letters, digits and the letters of other scripts. The danda separates too. */
const SEPARATORS = /[^a-z0-9\u0370-\u0963\u0966-\u1fff\u3040-\ud7ff]+/g;

/** Some keyboards type full-width letters, which mean the same as ordinary ones. */
export const withNarrowLetters = (text: string): string =>
  text.replace(FULL_WIDTH, (letter) => String.fromCharCode(letter.charCodeAt(0) - 0xfee0));

export const withLatinDigits = (text: string): string =>
  text.replace(DEVANAGARI_DIGITS, (digit) => String(digit.charCodeAt(0) - 0x966));

/** Reduces a name to lower-case words, so that spellings which people treat as the same compare equal. */
export const foldText = (text: string): string =>
  // NFD, because NFKC has crashed Hermes on Android.
  withLatinDigits(withNarrowLetters(text.normalize('NFD')))
    .replace(LATIN_ACCENTS, '')
    .replace(NUKTA_AND_INVISIBLES, '')
    .replace(CHANDRABINDU_OR_HALF_NASAL, '\u0902')
    .toLowerCase()
    .replace(APOSTROPHES, '')
    .replace(SEPARATORS, ' ')
    .trim();
