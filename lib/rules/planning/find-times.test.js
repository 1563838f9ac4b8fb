import * as fc from 'fast-check';
import { anyInstant, anyPlace, clock, clockRange, ist, istText, NEW_DELHI, seeded } from '@/tests/support/examples';
import { DEFAULT_HOUSEHOLD } from '../household';
import { verdictAt } from '../muhurat';
import { findTimes, openingOf } from '.';

const OFFICE_HOURS = { from: '10:00', to: '18:00' };
const find = (at, minutes, hours, household) => findTimes(ist(at), NEW_DELHI, minutes, hours, household);
const named = (found) => found.map((clear) => `${istText(clear.start).slice(5)}–${clock(clear.end)}`);

test('45 minutes between 10:00 and 18:00, for seven days', () => {
  const found = named(find('2027-01-06 09:00', 45, OFFICE_HOURS));
  expect(found.slice(0, 3)).toEqual(['01-06 16:21–17:39', '01-07 12:06–13:45', '01-07 16:21–18:00']);
  expect(found[found.length - 1]).toMatch(/^01-12/);
});

test('only what is left of a running window counts', () => {
  expect(named(find('2027-01-06 16:50', 45, 'daytime'))[0]).toBe('01-06 16:50–17:39');
  expect(named(find('2027-01-06 17:00', 45, 'daytime'))[0]).toBe('01-07 12:06–13:45');
});

test('hours may run past midnight', () => {
  expect(named(find('2026-12-22 01:00', 60, { from: '22:00', to: '04:00' }))[0]).toBe('12-22 02:02–04:00');
});

test.each([['daytime'], [OFFICE_HOURS], [{ from: '17:00', to: '17:00' }]])('%j keeps the whole window', (hours) => {
  expect(clockRange(find('2027-01-07 14:00', 30, hours)[0].whole)).toBe('16:21–19:21');
});

test('4 AM on Friday belongs to Thursday', () => {
  const [first] = find('2027-01-07 09:00', 30, { from: '04:00', to: '06:00' });
  expect([istText(first.start), first.date]).toEqual(['2027-01-08 04:00', '2027-01-07']);
});

test('nothing is offered in the sutak and eclipse of 2 August 2027', () => {
  expect(istText(find('2027-08-02 03:30', 30, 'daytime')[0].start)).toBe('2027-08-02 17:03');
});

test('a household that counts Chal as good gains it', () => {
  const found = find('2027-01-06 09:00', 45, OFFICE_HOURS, { ...DEFAULT_HOUSEHOLD, countsChalAsGood: true });
  expect(named(found)[0]).toBe('01-06 15:03–17:39');
});

test('it stops at the end of 2100', () => {
  expect([...new Set(find('2100-12-30 00:00', 30, 'daytime').map(({ date }) => date))]).toEqual([
    '2100-12-30',
    '2100-12-31',
  ]);
});

test('a date opens at IST midnight in India, and at its sunrise far away', () => {
  expect(istText(openingOf('2027-01-10', NEW_DELHI))).toBe('2027-01-10 00:00');
  expect(istText(openingOf('2027-01-10', { lat: 40.7, lon: -74 }))).toMatch(/^2027-01-10 17:[45]/);
});

test('each time is ahead and long enough, and the verdict calls it good until the whole window ends', () => {
  const anyClock = fc.integer({ min: 0, max: 1439 }).map((minutes) => clock(minutes * 60_000));
  const anyHours = fc.oneof(fc.constant('daytime'), fc.record({ from: anyClock, to: anyClock }));
  const anyLength = fc.constantFrom(30, 45, 60, 90);
  const property = fc.property(anyInstant, anyPlace, anyLength, anyHours, (now, place, minutes, hours) => {
    for (const { start, end, whole } of findTimes(now, place, minutes, hours).slice(0, 8)) {
      expect(start).toBeGreaterThan(now - 60_000);
      expect(end - start).toBeGreaterThan((minutes - 1) * 60_000);
      const { quality, until } = verdictAt(start + 1000, place);
      expect([quality, istText(until)]).toEqual(['shubh', istText(whole.end)]);
    }
  });
  fc.assert(property, seeded(60));
});
