import * as fc from 'fast-check';
import { observanceById, observancesBetween } from '@/lib/calendar';
import { addDays } from '@/lib/engine';
import { NEW_DELHI, seeded } from '@/tests/support/examples';
import { plainFeed, readReply } from '@/tests/support/feeds';
import { mergeRemote, yearToFetch } from './saved-records';

const recordsOf = (entries) => readReply(plainFeed(...entries)).observances;
const afterRefreshes = (...replies) => replies.map(recordsOf).reduce(mergeRemote, []);
const datesOf = (records) => records.map(({ date, nameEn }) => `${date} ${nameEn}`);

test('a corrected date replaces the saved one, and other saved entries stay', () => {
  const remote = afterRefreshes(
    [
      ['2027-09-12', 'Onam'],
      ['2027-01-15', 'Pongal'],
    ],
    [['2027-09-15', 'ONAM']],
  );
  expect(datesOf(remote)).toEqual(['2027-01-15 Pongal', '2027-09-15 ONAM']);
  const september = observancesBetween({ from: '2027-09-01', to: '2027-09-30' }, { place: NEW_DELHI, remote });
  expect(september.filter(({ key }) => key === 'onam').map(({ date }) => date)).toEqual(['2027-09-15']);
});

test.each(['2027-05-11', '2027-10-05'])('an entry corrected to %s is still found by its first id', (date) => {
  const remote = afterRefreshes([['2027-05-10', 'Surdas Jayanti']], [[date, 'Surdas Jayanti']]);
  expect(remote).toHaveLength(1);
  expect(observanceById('2027-05-10_surdasjayanti', { place: NEW_DELHI, remote }).date).toBe(date);
});

test('a namesake corrected to a far date leaves our id to our own day', () => {
  const remote = afterRefreshes([['2027-09-12', 'Onam']], [['2027-12-09', 'Onam']]);
  expect(observanceById('2027-09-12_onam', { place: NEW_DELHI, remote }).date).toBe('2027-09-12');
});

test('another year’s entry, or another fortnight’s vrat, is no correction', () => {
  const remote = afterRefreshes(
    [
      ['2027-05-10', 'Surdas Jayanti'],
      ['2027-01-03', 'Ekadashi Vrat'],
    ],
    [
      ['2028-04-29', 'Surdas Jayanti'],
      ['2027-01-19', 'Ekadashi Vrat'],
    ],
  );
  expect(remote).toHaveLength(4);
});

test('after any refreshes ids are unique, the last reply is all there, and repeating it changes nothing', () => {
  const date = fc.integer({ min: -8, max: 8 }).map((days) => addDays('2028-01-01', days));
  const reply = fc.array(fc.tuple(date, fc.constantFrom('Mela', 'MELA', 'Rakhi', 'Raksha Bandhan', 'Ekadashi')), {
    minLength: 1,
    maxLength: 5,
  });
  const property = fc.property(fc.array(reply, { maxLength: 4 }), reply, (earlier, last) => {
    const remote = afterRefreshes(...earlier, last);
    expect(new Set(remote.map(({ id }) => id)).size).toBe(remote.length);
    expect(datesOf(remote)).toEqual(expect.arrayContaining(datesOf(recordsOf(last))));
    const lines = (records) => records.map(({ id, date }) => `${id} ${date}`).sort();
    expect(lines(mergeRemote(remote, recordsOf(last)))).toEqual(lines(remote));
  });
  fc.assert(property, seeded(500));
});

describe('what is saved stays under 1 MB', () => {
  const many = (year, count, description) =>
    Array.from({ length: count }, (_, i) => [`${year}-05-10`, `मेला ${i}`, 'festival', description]);
  const bytesOf = (records) => Buffer.byteLength(JSON.stringify(records));

  test('the oldest descriptions give way first', () => {
    const remote = afterRefreshes(many(2027, 250, 'म'.repeat(1000)), many(2028, 250, 'म'.repeat(1000)));
    expect(bytesOf(remote)).toBeLessThanOrEqual(1_000_000);
    expect(remote).toHaveLength(500);
    expect(remote.slice(250).every(({ description }) => description.length === 1000)).toBe(true);
  });

  test('and then the oldest entries', () => {
    const remote = afterRefreshes(many(2027, 4000), many(2028, 4000));
    expect(bytesOf(remote)).toBeLessThanOrEqual(1_000_000);
    expect(remote.filter(({ date }) => date === '2028-05-10')).toHaveLength(4000);
  });
});

test.each([
  ['2027-11-30', '2027-01-15', 2027],
  ['2027-12-01', '2026-01-15', 2027],
  ['2027-12-01', '2027-01-15', 2028],
  ['2028-01-01', '2027-01-15', 2028],
])('on %s, with an entry of %s saved, the year asked for is %d', (today, saved, year) => {
  expect(yearToFetch(today, recordsOf([[saved, 'Pongal']]))).toBe(year);
});
