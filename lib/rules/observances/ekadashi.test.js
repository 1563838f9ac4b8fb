import { ekadashiNear } from '@/lib/calendar';
import { dayNumberOf } from '@/lib/engine';
import ephemeris from '@/tests/fixtures/ephemeris-ekadashis.json';
import { clock, ist, NEW_DELHI, problemOf } from '@/tests/support/examples';
import { ekadashisIn, fastsOf } from './ekadashi';
import { shownParan } from './paran';

const on = (date) => ekadashisIn(Number(date.slice(0, 4)), NEW_DELHI).find(({ ekadashiDate }) => ekadashiDate === date);

function expectParan(vrat, date, from, to) {
  expect(vrat).toMatchObject({ paranDate: date, customary: true });
  expect(Math.abs(vrat.windowStart - ist(`${date} ${from}`))).toBeLessThan(60_000);
  expect(Math.abs(vrat.windowEnd - ist(`${date} ${to}`))).toBeLessThan(60_000);
}

test.each(ephemeris)('$year at $lat, $lon agrees with Swiss Ephemeris', ({ year, lat, lon, ekadashis }) => {
  const near = (instant) => expect.closeTo(instant, -4);
  const expected = ({ ekadashiDate, paranDate, customary, windowStart, windowEnd }) => ({
    ekadashiDate,
    paranDate,
    customary,
    windowStart: near(windowStart),
    windowEnd: near(windowEnd),
  });
  expect(ekadashisIn(year, { lat, lon })).toMatchObject(
    ekadashis.map((row) => ({ ...expected(row), householder: row.householder && expected(row.householder) })),
  );
});

test('with no sunrise in it, the vrat is on the day that holds it', () => {
  expect(on('2027-07-29')).toMatchObject({ key: 'kamika-ekadashi', householder: null });
});

test('with two sunrises in it, the vrat is on the second', () => {
  expect([on('2027-03-03'), on('2027-03-04').key]).toEqual([undefined, 'vijaya-ekadashi']);
});

test('when Dwadashi is over by sunrise, householders fast a day earlier', () => {
  const ekadashi = on('2027-01-19');
  expectParan(ekadashi, '2027-01-20', '07:15', '09:21');
  expect(ekadashi.householder.ekadashiDate).toBe('2027-01-18');
  expectParan(ekadashi.householder, '2027-01-19', '13:36', '15:42');
});

test('when Dwadashi’s first quarter outlasts the morning, Paran is in the afternoon', () => {
  expectParan(on('2028-10-28'), '2028-10-29', '13:12', '15:24');
});

test('an adhik month has Padmini and Parama, as Drik Panchang gives for 2026', () => {
  expect([on('2026-05-27').key, on('2026-06-11').key, on('2026-06-25').key]).toEqual([
    'padmini-ekadashi',
    'parama-ekadashi',
    'nirjala-ekadashi',
  ]);
});

test.each([
  ['New Delhi', NEW_DELHI],
  ['Oslo', { lat: 59.91, lon: 10.75 }],
])('1900–2100 in %s has each Ekadashi once, with a Paran window', (_, place) => {
  const all = Array.from({ length: 201 }, (__, i) => ekadashisIn(1900 + i, place)).flat();
  const gaps = all.slice(1).map(({ ekadashiDate }, i) => dayNumberOf(ekadashiDate) - dayNumberOf(all[i].ekadashiDate));
  expect(gaps.filter((days) => days < 13 || days > 17)).toEqual([]);
  // 73,414 days, at two to a lunation of 29.5306.
  expect(all).toHaveLength(4972);
  const isSound = (fast) =>
    fast.windowStart < fast.windowEnd && dayNumberOf(fast.paranDate) === dayNumberOf(fast.ekadashiDate) + 1;
  expect(all.flatMap(fastsOf).filter((fast) => !isSound(fast))).toEqual([]);
});

test('Paran is rounded inwards, to seconds if no whole minute is left', () => {
  const shown = (from, to) =>
    shownParan({ windowStart: ist(`2027-01-20 ${from}`), windowEnd: ist(`2027-01-20 ${to}`) });
  const roomy = shown('07:14:10', '09:21:50');
  expect([clock(roomy.start), clock(roomy.end), roomy.hasSeconds]).toEqual(['07:15', '09:21', false]);
  expect(shown('07:14:10.2', '07:15:30.9')).toEqual({
    start: ist('2027-01-20 07:14:11'),
    end: ist('2027-01-20 07:15:30'),
    hasSeconds: true,
  });
});

test('an Ekadashi is near from three days after tomorrow, counted from the earlier fast', () => {
  const near = (today) => ekadashiNear(today, { place: NEW_DELHI, remote: [] })?.key;
  expect([near('2027-01-13'), near('2027-01-14'), near('2027-01-20')]).toEqual([
    undefined,
    'putrada-ekadashi',
    'putrada-ekadashi',
  ]);
});

test('a bad year or place is refused', () => {
  expect([2101, NaN, 2027.5].map((year) => problemOf(() => ekadashisIn(year, NEW_DELHI)))).toEqual([
    'date-out-of-range',
    'invalid-date',
    'invalid-date',
  ]);
  expect(problemOf(() => ekadashisIn(2027, { lat: 200, lon: 0 }))).toBe('invalid-place');
});
