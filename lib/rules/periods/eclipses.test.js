import { computeDay, HOUR, MINUTE, SECOND } from '@/lib/engine';
import { eclipseCover, eclipseName, WORDS } from '@/lib/i18n';
import ephemeris from '@/tests/fixtures/ephemeris-eclipses.json';
import { clock, istText, NEW_DELHI, problemOf } from '@/tests/support/examples';
import { eclipsesBetween, eclipsesIn, eclipsesOnPage } from '.';

const on = (date, place = NEW_DELHI) => eclipsesBetween({ from: date, to: date }, place)[0];

test('each place sees what Swiss Ephemeris says, within 30 s for the Sun and 75 s for the Moon', () => {
  for (const row of ephemeris) {
    const isMarginal = ({ start }) =>
      row.eclipses.some((each) => each.marginal && Math.abs(each.start - start) < 6 * HOUR);
    const [ours, theirs] = [eclipsesIn(row.year, row), row.eclipses].map((all) =>
      all.filter((each) => !isMarginal(each)),
    );
    expect(ours.map(({ body }) => body)).toEqual(theirs.map(({ body }) => body));
    theirs.forEach((expected, i) => {
      const secondsOut = (edge) => Math.abs(ours[i][edge] - expected[edge]) / SECOND;
      expect(Math.max(secondsOut('start'), secondsOut('end'))).toBeLessThan(expected.body === 'sun' ? 30 : 75);
      if (expected.sutakMarginMs > 2 * MINUTE) expect(secondsOut('sutakStart')).toBeLessThan(2);
    });
  }
});

test.each([
  ['2027-08-02', 'Partial solar eclipse', '2027-08-02 03:05', '15:54', '17:03'],
  ['2028-12-31', 'Total lunar eclipse', '2028-12-31 09:49', '20:38', '00:07'],
])('New Delhi on %s: %s', (date, name, sutak, start, end) => {
  const eclipse = on(date);
  expect([
    eclipseName(WORDS.en, eclipse),
    istText(eclipse.sutakStart),
    clock(eclipse.start),
    clock(eclipse.end),
  ]).toEqual([name, sutak, start, end]);
});

// The shares are those of the npm package astronomy-engine.
test.each([
  ['Luxor', '2027-08-02', { lat: 25.69, lon: 32.64 }, 'Total solar eclipse', 'The whole Sun is covered'],
  ['Kannur', '2019-12-26', { lat: 11.87, lon: 75.37 }, 'Annular solar eclipse', '93% of the Sun is covered'],
  ['New Delhi', '2023-10-28', NEW_DELHI, 'Partial lunar eclipse', '6% of the Moon is covered'],
])('how much %s sees on %s', (_, date, place, name, cover) => {
  expect([eclipseName(WORDS.en, on(date, place)), eclipseCover(WORDS.en, on(date, place))]).toEqual([name, cover]);
});

test('a Moon that rises eclipsed counts from moonrise, and its sutak from the day’s second prahar', () => {
  const { moonrise, sunrise, sunset } = computeDay('2026-03-03', NEW_DELHI);
  const { start, peak, sutakStart, risesEclipsed, kind } = on('2026-03-03');
  expect([clock(start), clock(sutakStart), risesEclipsed]).toEqual([
    clock(moonrise),
    clock(sunrise + (sunset - sunrise) / 4),
    true,
  ]);
  // Totality is over by then.
  expect([peak, kind]).toEqual([start, 'partial']);
});

test('a Sun that sets eclipsed counts until sunset', () => {
  const { end, setsEclipsed } = on('2022-10-25');
  expect([clock(end), setsEclipsed]).toEqual([clock(computeDay('2022-10-25', NEW_DELHI).sunset), true]);
});

test('one that the place does not see has no sutak there', () => {
  expect([on('2024-04-08'), on('2024-04-08', { lat: 32.78, lon: -96.8 }).kind]).toEqual([undefined, 'total']);
});

test('one after midnight is dated by the evening before, and is on both days’ pages', () => {
  const counts = ['2023-10-27', '2023-10-28', '2023-10-29', '2023-10-30'].map(
    (date) => eclipsesOnPage(computeDay(date, NEW_DELHI), NEW_DELHI).length,
  );
  expect([istText(on('2023-10-28').start), counts]).toEqual(['2023-10-29 01:05', [0, 1, 1, 0]]);
});

test('in a polar night, sutak counts prahars of three hours', () => {
  const { start, sutakStart } = on('2028-12-31', { lat: 78.22, lon: 15.63 });
  expect(start - sutakStart).toBe(9 * HOUR);
});

test('a year or a place that has no Panchang is refused', () => {
  const problems = [
    [1900, NEW_DELHI],
    [2100, NEW_DELHI],
    [2101, NEW_DELHI],
    [NaN, NEW_DELHI],
    [2027, {}],
  ].map(([year, place]) => problemOf(() => eclipsesIn(year, place)));
  expect(problems).toEqual(['no error', 'no error', 'date-out-of-range', 'invalid-date', 'invalid-place']);
});
