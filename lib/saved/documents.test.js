import * as fc from 'fast-check';
import VERSION_1 from '@/tests/fixtures/stored-v1.json';
import { seeded } from '@/tests/support/examples';
import { savedFamily, savedSettings } from '@/tests/support/saved-settings';
import { FAMILY } from './family';
import { TIME_SEARCH } from './find-time';
import { decode, encode } from './format';
import { OBSERVANCES } from './observances';
import { REMINDERS } from './reminders';
import { DEFAULT_SETTINGS, householdOf, SETTINGS } from './settings';

jest.mock('@/lib/device/locale', () => ({ prefersHindi: () => false }));

const firstRelease = ({ name }) => JSON.stringify(VERSION_1[`panchang/${name}`]);
const cutsOf = (text) => Array.from({ length: text.length }, (_, length) => text.slice(0, length));
const settingsWith = (changes) => decode(SETTINGS, savedSettings(changes));

test.each([SETTINGS, REMINDERS, OBSERVANCES])('the first release’s $name open with no trouble', (format) => {
  expect(decode(format, firstRelease(format)).trouble).toBeNull();
});

test('the first release’s settings gain a household that has chosen nothing', () => {
  expect(decode(SETTINGS, firstRelease(SETTINGS)).value).toEqual({
    ...VERSION_1['panchang/settings'].data,
    household: JSON.parse(savedSettings()).data.household,
  });
});

test('feed entries that the first release saved are mended as they are read', () => {
  const [pongal] = VERSION_1['panchang/observances'].data;
  const data = [{ ...pongal, id: '2027-01-15_\ud83e', nameEn: 'Mela\ud83e', description: 'on Makara Sankranti day' }];
  expect(decode(OBSERVANCES, JSON.stringify({ version: 1, data }))).toEqual({
    value: [{ ...pongal, id: '2027-01-15_', nameEn: 'Mela', description: '' }],
    trouble: null,
  });
});

describe('the household', () => {
  test('names its months as the place does, until it chooses', () => {
    const monthsOf = (changes) => householdOf(settingsWith(changes).value).months;
    expect(monthsOf({ locationId: 'patna' })).toBe('purnimanta');
    expect(monthsOf({ locationId: 'pune' })).toBe('amanta');
    expect(monthsOf({ locationId: 'pune', household: { months: 'purnimanta' } })).toBe('purnimanta');
  });

  test('is the same object while other settings change', () => {
    const { value } = settingsWith({});
    expect(householdOf({ ...value, language: 'hi', locationId: 'patna' })).toBe(householdOf(value));
  });

  test('loses only an unknown tradition, and names that loss', () => {
    expect(settingsWith({ household: { tradition: 'gaudiya', vratsKept: [] } })).toMatchObject({
      value: { household: { tradition: null, vratsKept: [] } },
      trouble: 'unknown-tradition',
    });
  });
});

describe('a document cut at any point', () => {
  test('keeps every record that was written whole, and no other', () => {
    const text = savedFamily([{ name: 'पिताजी' }, { name: 'Ma, "Amma" }', tithi: 21 }, { kind: 'birthday' }]);
    const days = JSON.parse(text).data;
    const endOf = (day) => text.indexOf(JSON.stringify(day)) + JSON.stringify(day).length - '}'.length;
    for (const cut of cutsOf(text)) {
      expect(decode(FAMILY, cut)).toEqual({
        value: days.filter((day) => endOf(day) <= cut.length),
        trouble: 'damaged',
      });
    }
  });

  test('gives each setting as it was written or as its default, never half of it', () => {
    const household = { tradition: 'iskcon', vratsKept: ['ekadashi', 'sankranti'], avoids: ['bhadra', 'gulika'] };
    const text = savedSettings({ ...VERSION_1['panchang/settings'].data, household });
    const written = JSON.parse(text).data;
    const partsOf = ({ household, reminderPrefs, ...rest }) => ({ ...rest, ...reminderPrefs, ...household });
    for (const cut of cutsOf(text)) {
      for (const [name, value] of Object.entries(partsOf(decode(SETTINGS, cut).value))) {
        expect([partsOf(written)[name], partsOf(DEFAULT_SETTINGS)[name]]).toContainEqual(value);
      }
    }
    expect(decode(SETTINGS, text.slice(0, -3))).toEqual({ value: written, trouble: 'damaged' });
  });
});

test('any text decodes to something that decodes cleanly again', () => {
  const spliced = (text) =>
    fc.tuple(fc.nat(text.length), fc.string()).map(([at, insert]) => text.slice(0, at) + insert + text.slice(at + 1));
  const property = fc.property(
    fc.constantFrom(SETTINGS, REMINDERS, OBSERVANCES, FAMILY, TIME_SEARCH),
    fc.oneof(
      fc.string(),
      fc.json(),
      fc.jsonValue().map((data) => JSON.stringify({ version: 1, data })),
      ...[savedFamily([{}, {}]), ...[SETTINGS, REMINDERS, OBSERVANCES].map(firstRelease)].map(spliced),
    ),
    (format, text) => {
      const { value } = decode(format, text);
      expect(decode(format, encode(format, value))).toEqual({ value, trouble: null });
    },
  );
  fc.assert(property, seeded(1500));
});
