// The Devanagari rules never look ahead, so a half-typed name still sounds like the start of the whole one.

const ALIKE: Record<string, string> = {
  ee: 'i',
  oo: 'u',
  w: 'v',
  'ा': '',
  'ॉ': '',
  '्': '',
  'ी': 'ि',
  'ू': 'ु',
  'ै': 'े',
  'ौ': 'ो',
  आ: 'अ',
  ई: 'इ',
  ऊ: 'उ',
  ऐ: 'ए',
  औ: 'ओ',
  श: 'स',
  ष: 'स',
  'ं': 'न',
  ङ: 'न',
  ञ: 'न',
  ण: 'न',
};

const SPELLINGS = new RegExp(Object.keys(ALIKE).join('|'), 'g');
/** Inside a word, म may be the first half of what others write as an anusvara. */
const INNER_MA = /([^ ])म/g;
const BREATH = /([bdgjkpst])h/g;
const DOUBLED = /(.)\1+/g;

/** Reduces folded text to roughly how it sounds: long and short vowels, nasals and doubled letters become alike. */
export const soundOf = (folded: string): string =>
  folded
    .replace(INNER_MA, '$1न')
    .replace(SPELLINGS, (spelling) => ALIKE[spelling])
    .replace(BREATH, '$1')
    .replace(DOUBLED, '$1');
