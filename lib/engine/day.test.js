import * as fc from 'fast-check';
import ephemeris from '@/tests/fixtures/ephemeris-days.json';
import {
  anyDate,
  anyInstant,
  anyPlace,
  clock,
  istText,
  NEW_DELHI,
  problemOf,
  seeded,
  TROMSO,
} from '@/tests/support/examples';
import { addDays, computeDay, solarDayAt, tithiSerialAt, tithiSpanOf } from '.';

const CYCLES = { tithi: 30, nakshatra: 27, yog: 27, karan: 60 };
const delhi = (date) => computeDay(date, NEW_DELHI);

describe('against Swiss Ephemeris', () => {
  const pairs = ephemeris.map((row) => [computeDay(row.date, row), row]);
  const worstSeconds = (read) => Math.max(...pairs.map(([ours, theirs]) => Math.abs(read(ours) - read(theirs)) / 1000));

  test.each(['sunrise', 'sunset', 'nextSunrise'])('%s is within 2 s', (event) => {
    expect(worstSeconds((day) => day[event])).toBeLessThan(2);
  });

  test('moonrise is within 5 s, and absent on the same days', () => {
    expect(worstSeconds((day) => day.moonrise ?? 0)).toBeLessThan(5);
  });

  test.each(Object.keys(CYCLES))('%s has the same index, and ends within 5 s', (name) => {
    expect(pairs.map(([ours]) => ours[name].index)).toEqual(ephemeris.map((row) => row[name].index));
    expect(worstSeconds((day) => day[name].endsAt)).toBeLessThan(5);
  });

  test('weekday and month are the same', () => {
    expect(pairs.map(([{ weekday, month }]) => ({ weekday, month }))).toEqual(
      ephemeris.map(({ weekday, month }) => ({ weekday, month })),
    );
  });
});

describe('in New Delhi', () => {
  test('on 2027-01-19 Dwadashi touches no sunrise, and there are four karans', () => {
    const { tithi, karan } = delhi('2027-01-19');
    expect([tithi, ...tithi.following].map(({ index }) => index)).toEqual([11, 12, 13]);
    expect([clock(tithi.endsAt), clock(tithi.following[0].endsAt)]).toEqual(['07:50', '04:42']);
    expect(karan.following).toHaveLength(3);
  });

  test('Tritiya holds both 10 and 11 January 2027', () => {
    expect(delhi('2027-01-10').tithi).toMatchObject({ index: 3, following: [] });
    expect(delhi('2027-01-11').tithi.index).toBe(3);
  });

  test('2027-01-07 has no moonrise, and its Amavasya ends after midnight', () => {
    const day = delhi('2027-01-07');
    expect(day).toMatchObject({ moonrise: null, paksh: 'Krishna', tithi: { index: 30 } });
    expect(istText(day.tithi.endsAt)).toBe('2027-01-08 01:54');
  });

  test.each([
    ['adhik', '2026-05-17', '2026-06-15'],
    ['kshaya', '1963-11-17', '1963-12-16'],
    ['kshaya', '1983-01-15', '1983-02-12'],
  ])('a month is %s from %s to %s', (kind, first, last) => {
    expect([addDays(first, -1), first, last, addDays(last, 1)].map((date) => delhi(date).month[kind])).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  test('an adhik month has one name in both reckonings', () => {
    expect(delhi('2026-06-10').month).toMatchObject({ amanta: 3, purnimanta: 3 });
  });

  test.each([
    ['2027-04-07', 2084],
    // Chaitra Shukla 1 touches no sunrise in 2026.
    ['2026-03-19', 2083],
  ])('the samvat turns on %s', (date, vikram) => {
    expect(delhi(addDays(date, -1)).samvat.vikram).toBe(vikram - 1);
    expect(delhi(date).samvat).toEqual({ vikram, shaka: vikram - 135 });
  });
});

describe('near the date line', () => {
  // 6 January 2027 in Nuku'alofa (UTC+13) and in Pago Pago (UTC−11) are nearly a day apart.
  test.each([
    ['Suva', { lat: -18.14, lon: 178.44 }, '2027-01-05T17'],
    ['Lakeba, Fiji', { lat: -18.22, lon: -178.78 }, '2027-01-05T17'],
    ['Nuku‘alofa', { lat: -21.14, lon: -175.2 }, '2027-01-05T17'],
    ['Apia', { lat: -13.83, lon: -171.77 }, '2027-01-05T17'],
    ['Pago Pago', { lat: -14.28, lon: -170.7 }, '2027-01-06T17'],
    ['Honolulu', { lat: 21.31, lon: -157.86 }, '2027-01-06T17'],
  ])('%s keeps its own civil date', (_, place, hourOfSunriseUt) => {
    const day = computeDay('2027-01-06', place);
    expect(new Date(day.sunrise).toISOString().slice(0, 13)).toBe(hourOfSunriseUt);
    expect(solarDayAt(day.sunset, place).date).toBe('2027-01-06');
  });
});

describe('on any day, anywhere', () => {
  test('elements tile time without a gap, into the next day', () => {
    const property = fc.property(anyDate, anyPlace, (date, place) => {
      const day = computeDay(date, place);
      const next = computeDay(addDays(date, 1), place);
      expect(Math.abs(day.nextSunrise - next.sunrise)).toBeLessThanOrEqual(20);
      for (const [name, cycle] of Object.entries(CYCLES)) {
        const run = [day[name], ...day[name].following];
        run.slice(1).forEach((element, i) => {
          expect(element.index).toBe((run[i].index % cycle) + 1);
          expect(element.endsAt).toBeGreaterThan(run[i].endsAt);
        });
        const last = run[run.length - 1];
        expect(last.index).toBe(next[name].index);
        expect(Math.abs(last.endsAt - next[name].endsAt)).toBeLessThan(2000);
      }
    });
    fc.assert(property, seeded(400));
  });

  test('an instant lies in the day and the tithi that are found for it', () => {
    const property = fc.property(anyInstant, anyPlace, (instant, place) => {
      const { sunrise, nextSunrise } = solarDayAt(instant, place);
      const { start, end } = tithiSpanOf(tithiSerialAt(instant));
      expect([sunrise <= instant, instant < nextSunrise, start <= instant, instant < end]).toEqual([
        true,
        true,
        true,
        true,
      ]);
    });
    fc.assert(property, seeded(400));
  });

  test('near the poles there is either a sound day or a typed error', () => {
    const property = fc.property(anyDate, fc.double({ min: 60, max: 90, noNaN: true }), (date, lat) => {
      const problem = problemOf(() => {
        const day = computeDay(date, { lat, lon: 19 });
        expect([day.sunrise < day.sunset, day.sunset < day.nextSunrise]).toEqual([true, true]);
        expect(day.moonrise === null || (day.moonrise >= day.sunrise && day.moonrise <= day.nextSunrise)).toBe(true);
      });
      expect(['no error', 'no-sunrise']).toContain(problem);
    });
    fc.assert(property, seeded(400));
  });
});

test.each([
  ['2027-02-29', NEW_DELHI, 'invalid-date'],
  ['2027-13-01', NEW_DELHI, 'invalid-date'],
  ['tomorrow', NEW_DELHI, 'invalid-date'],
  [undefined, NEW_DELHI, 'invalid-date'],
  ['1899-12-31', NEW_DELHI, 'date-out-of-range'],
  ['2101-01-01', NEW_DELHI, 'date-out-of-range'],
  ['2027-01-06', { lat: 91, lon: 0 }, 'invalid-place'],
  ['2027-01-06', { lat: 0, lon: NaN }, 'invalid-place'],
  ['2027-01-06', { lat: '28', lon: 77 }, 'invalid-place'],
  ['2027-01-06', null, 'invalid-place'],
  ['2027-01-06', TROMSO, 'no-sunrise'],
  ['2027-06-21', TROMSO, 'no-sunrise'],
])('%s at %j is refused as %s', (date, place, code) => {
  expect(problemOf(() => computeDay(date, place))).toBe(code);
});
