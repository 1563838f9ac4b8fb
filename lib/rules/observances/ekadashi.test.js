import { computeDay, dayNumberOf } from '@/lib/engine';
import ephemeris from '@/tests/fixtures/ephemeris-ekadashis.json';
import { clock, clockRange, ist, istText, NEW_DELHI, problemOf } from '@/tests/support/examples';
import { ekadashisIn, fastsIn } from './ekadashi';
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
  expect(all.flatMap((each) => [each, each.householder ?? each]).filter((fast) => !isSound(fast))).toEqual([]);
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

test('a bad year or place is refused', () => {
  expect([2101, NaN, 2027.5].map((year) => problemOf(() => ekadashisIn(year, NEW_DELHI)))).toEqual([
    'date-out-of-range',
    'invalid-date',
    'invalid-date',
  ]);
  expect(problemOf(() => ekadashisIn(2027, { lat: 200, lon: 0 }))).toBe('invalid-place');
});

const JAIPUR = { lat: 26.92, lon: 75.79 };
const AGARTALA = { lat: 23.83, lon: 91.28 };

const fastNear = (date, place, tradition) =>
  fastsIn(Number(date.slice(0, 4)), place, tradition).find(
    ({ ekadashiDate }) => Math.abs(dayNumberOf(ekadashiDate) - dayNumberOf(date)) <= 2,
  );

test.each([
  ['2027-01-18', '2027-01-19'],
  ['2027-07-29', '2027-07-30'],
  ['2027-10-25', '2027-10-26'],
])('in Jaipur, Smartas fast on %s and Vaishnavas on %s, as Drik Panchang gives', (smarta, vaishnava) => {
  expect(['smarta', 'vaishnava'].map((tradition) => fastNear(smarta, JAIPUR, tradition).ekadashiDate)).toEqual([
    smarta,
    vaishnava,
  ]);
});

test('the three traditions part on five Ekadashis of 2027 in New Delhi', () => {
  const years = ['smarta', 'vaishnava', 'iskcon'].map((tradition) => fastsIn(2027, NEW_DELHI, tradition));
  const days = years[0].map((_, i) => years.map((fasts) => fasts[i].ekadashiDate.slice(5)));
  expect(days.filter((three) => new Set(three).size > 1).map((three) => three.join(' '))).toEqual([
    '01-18 01-19 01-19',
    '06-14 06-14 06-15',
    '07-29 07-30 07-30',
    '09-11 09-11 09-12',
    '10-25 10-26 10-26',
  ]);
});

test.each([
  ['closes with Dwadashi', '2025-01-10', '2025-01-11 07:15', '2025-01-11 08:24'],
  ['closes at a third of daytime', '2025-01-25', '2025-01-26 07:12', '2025-01-26 10:47'],
  ['stays open when Dwadashi is over by sunrise', '2025-03-26', '2025-03-27 06:17', '2025-03-27 10:23'],
])('ISKCON’s Paran %s, within three minutes of its program GCal', (_, date, opens, closes) => {
  const fast = fastNear(date, NEW_DELHI, 'iskcon');
  expect(fast).toMatchObject({ ekadashiDate: date, customary: false });
  expect(Math.max(Math.abs(fast.windowStart - ist(opens)), Math.abs(fast.windowEnd - ist(closes)))).toBeLessThan(
    180_000,
  );
});

test('a window of under a second opens no earlier than it should, and has the afternoon beside it', () => {
  const fast = fastNear('2028-04-05', AGARTALA, 'smarta');
  expect(fast.windowEnd - fast.windowStart).toBeLessThan(1000);
  expect(istText(fast.windowStart)).toBe('2028-04-06 10:12');
  expect(shownParan(fast).start).toBeGreaterThanOrEqual(fast.windowStart);
  const { sunrise, sunset } = computeDay('2028-04-06', AGARTALA);
  const mark = (share) => sunrise + share * (sunset - sunrise);
  expect(clockRange(fast.alternative)).toBe(clockRange({ start: mark(0.6), end: mark(0.8) }));
});

test('a window that Dwadashi’s end cuts short has the morning beside it', () => {
  const short = Array.from({ length: 20 }, (_, i) => fastsIn(2027 + i, NEW_DELHI, 'smarta'))
    .flat()
    .map((fast) => ({ fast, day: computeDay(fast.paranDate, NEW_DELHI) }))
    .filter(({ fast, day }) => fast.windowEnd - day.sunrise < 15 * 60_000);
  expect(short.length).toBeGreaterThan(0);
  for (const { fast, day } of short) {
    expect(clockRange(fast.alternative)).toBe(
      clockRange({ start: day.sunrise, end: day.sunrise + (day.sunset - day.sunrise) / 5 }),
    );
  }
});
