import { isMajor, OBSERVANCE_KEYS } from '@/lib/rules';
import { drawingOf, photographOf } from './pictures';

const drawingName = (occurrence) => /([\w-]+)\.webp$/.exec(drawingOf(occurrence).testUri)[1];

const MAJOR_DRAWINGS = {
  'makar-sankranti': 'kites',
  'vasant-panchami': 'veena',
  'maha-shivaratri': 'shivling',
  'holika-dahan': 'holika',
  holi: 'colours',
  'chaitra-navratri': 'ghatasthapana',
  'ram-navami': 'bow',
  'raksha-bandhan': 'rakhi',
  janmashtami: 'flute',
  'ganesh-chaturthi': 'ganesh',
  'sharad-navratri': 'garba',
  dussehra: 'ravan',
  'karwa-chauth': 'karwa',
  dhanteras: 'coins',
  diwali: 'diya',
  chhath: 'soop',
};

test('every major festival has a drawing of itself, which no other major festival has', () => {
  const drawn = OBSERVANCE_KEYS.filter((key) => isMajor({ key })).map((key) => [key, drawingName({ key })]);
  expect(Object.fromEntries(drawn)).toEqual(MAJOR_DRAWINGS);
  expect(new Set(drawn.map(([, name]) => name)).size).toBe(drawn.length);
});

test('a photograph is shown only where its subject belongs', () => {
  const photographed = OBSERVANCE_KEYS.filter((key) => photographOf({ key }));
  expect(Object.fromEntries(photographed.map((key) => [key, photographOf({ key }).subject]))).toEqual({
    'makar-sankranti': 'konark',
    'ratha-saptami': 'konark',
    dussehra: 'mysore-palace',
    'guru-nanak-jayanti': 'golden-temple',
    baisakhi: 'golden-temple',
    'buddha-purnima': 'sanchi',
  });
});

test('no observance is left with the kalash for want of a picture', () => {
  expect(OBSERVANCE_KEYS.filter((key) => drawingName({ key }) === 'kalash').sort()).toEqual([
    'gudi-padwa',
    'gujarati-new-year',
    'sheetala-ashtami',
    'varalakshmi',
    'vishwakarma-puja',
  ]);
});

test.each([
  [{ key: 'nirjala-ekadashi' }, 'tulsi'],
  [{ key: 'karka-sankranti' }, 'sun'],
  [{ key: 'solar-eclipse' }, 'solar-eclipse'],
  [{ key: 'lunar-eclipse' }, 'lunar-eclipse'],
  [{ key: null, family: { day: { kind: 'shraddh' } } }, 'tarpan'],
  [{ key: null, family: { day: { kind: 'birthday' } } }, 'thali'],
  [{ key: null }, 'kalash'],
])('%j is drawn as %s', (occurrence, name) => {
  expect(drawingName(occurrence)).toBe(name);
});
