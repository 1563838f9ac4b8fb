/** These are Noto Sans Devanagari's widths in ems, erring on the wide side. */
const LETTER_WIDTHS: [RegExp, number][] = [
  [/[\u0900-\u0902\u093c\u0941-\u0948\u094d]/, 0],
  [/[ .,:·ijlI()\u093e-\u0940\u0949-\u094c]/, 0.3],
  [/[frt1-]/, 0.5],
  [/[mwMW]/, 0.96],
  [/[\da-z–]/, 0.61],
  [/[A-Z]/, 0.72],
  [/[\u0900-\u097f]/, 0.74],
];
const WIDEST_LETTER = 1.2;

/** Estimates a text's width, for the widget and for drawings, which must know it before any layout. */
export function emsIn(text: string): number {
  const widthOf = (letter: string): number => LETTER_WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? WIDEST_LETTER;
  return [...text].reduce((sum, letter) => sum + widthOf(letter), 0);
}
