import { cityById } from '@/lib/places/locations';
import { DEFAULT_HOUSEHOLD } from '@/lib/rules';
import { ist } from '@/tests/support/examples';
import { savedFamily } from '@/tests/support/saved-settings';
import { widgetSnapshot } from './snapshot';

function dayAt(at, { family = [], ...choices } = {}) {
  const place = cityById('new-delhi');
  const familyDays = JSON.parse(savedFamily(family)).data;
  const calendar = { place, remote: [], household: { ...DEFAULT_HOUSEHOLD, ...choices }, familyDays };
  return widgetSnapshot(ist(at), { language: 'en', location: place, calendar }).day;
}

function highlights(at, choices) {
  const { observances, keyTimes } = dayAt(at, choices);
  return [...observances, ...keyTimes.map((fact) => fact.join(' '))];
}

test('a festival comes with its key time', () => {
  expect(highlights('2027-10-18 09:00')).toEqual(['Karwa Chauth', 'Moonrise 7:30 PM']);
});

test('it names the day as Today does: a day of Navratri by its goddess, and Diwali without its Amavasya', () => {
  expect(dayAt('2027-10-02 09:00').observances).toEqual(['Navratri Tritiya: Chandraghanta']);
  expect(dayAt('2027-10-29 09:00').observances).toEqual(['Diwali']);
});

test('in Hindi, an update just after midnight is dated by the night before', () => {
  const { updated } = widgetSnapshot(ist('2027-01-08 00:01'), { language: 'hi', location: null, calendar: {} });
  expect(updated).toMatch(/^अपडेट: 7 जन.* की देर रात 12:01$/);
});

test('a midnight puja stays after the date has changed, until it is over', () => {
  const [, puja] = dayAt('2027-03-06 20:00').keyTimes[0];
  expect(puja).toMatch(/^12:\d\d – 12:\d\d AM, 7 Mar$/);
  expect(dayAt('2027-03-07 00:01').keyTimes[0][1]).toBe(puja.replace(', 7 Mar', ''));
  expect(dayAt('2027-03-07 01:30').keyTimes).toEqual([]);
});

describe('the Ekadashi of 18 and 19 January 2027', () => {
  test.each([
    ['smarta', '18 09:00', ['Paush Putrada Ekadashi', 'Paran 1:36 – 3:42 PM, 19 Jan']],
    ['smarta', '19 09:00', ['Paran 1:36 – 3:42 PM']],
    ['smarta', '19 16:00', []],
    ['vaishnava', '18 09:00', []],
    ['vaishnava', '19 09:00', ['Paush Putrada Ekadashi', 'Paran 7:15 – 9:21 AM, 20 Jan']],
  ])('for a %s on the %s', (tradition, at, lines) => {
    expect(highlights(`2027-01-${at}`, { tradition })).toEqual(lines);
  });

  test('with no tradition chosen, each Paran says whose it is', () => {
    expect(highlights('2027-01-19 09:00')).toEqual([
      'Paush Putrada Ekadashi (Vaishnava)',
      'Paran (Smarta) 1:36 – 3:42 PM',
      'Paran (Vaishnava) 7:15 – 9:21 AM, 20 Jan',
    ]);
  });
});

test('a monthly vrat shows only in a household that keeps it', () => {
  expect(dayAt('2027-01-20 12:00', { vratsKept: ['pradosh'] }).observances).toEqual([expect.stringMatching(/Pradosh/)]);
  expect(highlights('2027-01-20 12:00', { vratsKept: ['ekadashi'] })).toEqual([]);
});

test('an eclipse is told from the evening before its sutak, and no clear window lies in that sutak', () => {
  expect(highlights('2027-08-01 20:00')).toEqual(['Eclipse 3:54 – 5:03 PM, 2 Aug', 'Sutak begins 3:05 AM, 2 Aug']);
  const { observances, keyTimes, nextClear } = dayAt('2027-08-02 09:00');
  expect([observances[0], keyTimes[0].join(' ')]).toEqual(['Solar eclipse', 'Eclipse 3:54 – 5:03 PM']);
  expect(nextClear[1]).toMatch(/^5:03 – /);
});

test('the next clear window follows what the family avoids', () => {
  expect(dayAt('2027-01-18 09:00')).toMatchObject({
    nextClear: ['Next clear window', '9:53 – 11:12 AM'],
    caution: 'Varjyam from 9:54 AM',
  });
  const { nextClear, caution } = dayAt('2027-01-18 09:00', { avoids: ['yamaganda', 'gulika', 'varjyam'] });
  expect(nextClear[1]).not.toMatch(/11:12 AM$/);
  expect(caution ?? '').not.toMatch(/Varjyam/);
});

test('family days are named, two at most', () => {
  // Paush Shukla 4.
  const on = (name, kind) => ({ name, kind, month: 10, tithi: 4 });
  expect(highlights('2027-01-12 09:00', { family: [on('Meera', 'birthday')] })).toEqual(['Meera · Birthday']);
  const family = ['Asha', 'Bina', 'Chitra', 'Deepa'].map((name) => on(name, 'birthday'));
  expect(dayAt('2027-01-12 09:00', { family }).observances).toEqual(['Asha · Birthday', 'Bina · Birthday', '2 more']);
});
