import { observancesOn } from '@/lib/calendar';
import { DEFAULT_HOUSEHOLD, keyTimesOf } from '@/lib/rules';
import { NEW_DELHI } from '@/tests/support/examples';
import { WORDS } from './catalogue';
import { keyTimeLine, observanceKind, observanceName } from './observance-wording';

const on = (date, months = 'purnimanta') =>
  observancesOn(date, { place: NEW_DELHI, remote: [], household: { ...DEFAULT_HOUSEHOLD, months } });

test.each([
  ['2027-05-03', 'Som Pradosh', 'सोम प्रदोष'],
  ['2027-01-20', 'Pradosh Vrat', 'प्रदोष व्रत'],
  ['2027-02-20', 'Magh Purnima', 'माघ पूर्णिमा'],
  ['2027-08-16', 'Shravan Purnima Vrat', 'श्रावण पूर्णिमा व्रत'],
  ['2026-06-15', 'Adhik Jyeshtha Amavasya', 'अधिक ज्येष्ठ अमावस्या'],
  ['2027-08-12', 'Shravan Putrada Ekadashi', 'श्रावण पुत्रदा एकादशी'],
  ['2027-07-30', 'Kamika Ekadashi (Vaishnava)', 'कामिका एकादशी (वैष्णव)'],
  ['2027-09-24', 'Navami Shraddh', 'नवमी श्राद्ध'],
])('%s has %s', (date, en, hi) => {
  expect(on(date).map((each) => [observanceName(WORDS.en, each), observanceName(WORDS.hi, each)])).toContainEqual([
    en,
    hi,
  ]);
});

test('an Amavasya is named by the household’s month system', () => {
  const names = ['purnimanta', 'amanta'].map((months) => observanceName(WORDS.en, on('2027-01-07', months)[0]));
  expect(names).toEqual(['Paush Amavasya', 'Margashirsh Amavasya']);
});

test('a list says when a window lies in Bhadra', () => {
  const [keyTime] = keyTimesOf(on('2027-03-21')[0], NEW_DELHI);
  expect(keyTimeLine(WORDS.en, keyTime, '2027-03-21')).toBe('Dahan 6:33 – 8:55 PM (in Bhadra)');
});

test('a day of Pitru Paksha is not called a festival', () => {
  expect(on('2027-09-29').map((each) => observanceKind(WORDS.en, each))).toEqual(['Shraddh']);
});
