import * as fc from 'fast-check';
import { addDays, computeDay, moonOn, sunOn } from '@/lib/engine';
import ephemeris from '@/tests/fixtures/ephemeris-periods.json';
import {
  anyDate,
  anyPlace,
  clock,
  clockRange,
  istText,
  NEW_DELHI,
  problemOf,
  seeded,
  TROMSO,
} from '@/tests/support/examples';
import { DEFAULT_HOUSEHOLD } from '../household';
import { listedPeriods } from '../muhurat';
import { ayanaOf, dayPeriods, eclipsesOnPage, rituOf, seasonsBetween, seasonsOn } from '.';

const ofKind = (date, kind, place = NEW_DELHI) => dayPeriods(date, place).filter((period) => period.kind === kind);

describe('against Swiss Ephemeris', () => {
  /** Each kind's starts and ends in order, without those at which two neighbours meet. */
  function edgesOf(periods) {
    const edges = {};
    for (const [kind, start, end] of [...periods].sort((a, b) => a[1] - b[1])) {
      const known = (edges[kind] ??= []);
      if (Math.abs(known[known.length - 1] - start) < 2000) known.pop();
      else known.push(start);
      known.push(end);
    }
    return edges;
  }

  const within = (seconds, instant) => expect.closeTo(instant, -Math.log10(2000 * seconds));

  test('each day has the same periods, within 5 s', () => {
    for (const row of ephemeris) {
      const ours = edgesOf(dayPeriods(row.date, row).map(({ kind, start, end }) => [kind, start, end]));
      const theirs = Object.entries(edgesOf(row.periods)).map(([kind, edges]) => [
        kind,
        edges.map((edge) => within(5, edge)),
      ]);
      expect(ours).toEqual(Object.fromEntries(theirs));
    }
  });

  test('moonset and the end of the Moon’s sign are within 5 s', () => {
    expect(ephemeris.map((row) => moonOn(row.date, row))).toEqual(
      ephemeris.map(({ moonset, moonSign }) => ({
        moonset: moonset === null ? null : within(5, moonset),
        sign: { index: moonSign.index, endsAt: within(5, moonSign.endsAt) },
      })),
    );
  });
});

describe('in New Delhi', () => {
  test('on 6 January 2027 Brahma is the one before sunrise, and Bhadra ends with its karan', () => {
    expect(ofKind('2027-01-06', 'brahma').map(clockRange)).toEqual(['05:26–06:20']);
    const [{ end }] = ofKind('2027-01-06', 'bhadra');
    expect([clock(end), end]).toEqual(['09:56', computeDay('2027-01-06', NEW_DELHI).karan.endsAt]);
  });

  test('Panchak is whole on each day that it touches', () => {
    const shown = [9, 10, 13, 15, 16].map((days) =>
      ofKind(addDays('2026-12-31', days), 'panchak').map(({ start, end }) => `${istText(start)} to ${istText(end)}`),
    );
    const whole = ['2027-01-11 04:35 to 2027-01-15 23:51'];
    expect(shown).toEqual([[], whole, whole, whole, []]);
  });

  test('the Sun leaves Dhanu, and turns north, at Makar Sankranti', () => {
    const [before, after] = ['2027-01-14', '2027-01-15'].map((date) => sunOn(date, NEW_DELHI).sign);
    expect([before.index, istText(before.endsAt).slice(0, 13), after.index]).toEqual([9, '2027-01-14 21', 10]);
    expect([3, 4, 9, 10].map(ayanaOf)).toEqual(['uttarayana', 'dakshinayana', 'dakshinayana', 'uttarayana']);
  });

  test('a ritu is two amanta months, from Chaitra', () => {
    expect([1, 2, 3, 12].map((amanta) => rituOf({ amanta }))).toEqual([1, 1, 2, 6]);
  });
});

describe('seasons', () => {
  const listed = (seasons) => seasons.map(({ kind, firstDate, lastDate }) => `${kind} ${firstDate} ${lastDate}`);

  test('of 2027', () => {
    expect(listed(seasonsBetween({ from: '2027-01-01', to: '2027-12-31' }, NEW_DELHI))).toEqual([
      'kharmas 2026-12-16 2027-01-14',
      'kharmas 2027-03-15 2027-04-14',
      'holashtak 2027-03-16 2027-03-22',
      'chaturmas 2027-07-14 2027-11-10',
      'pitru-paksha 2027-09-16 2027-09-29',
      'kharmas 2027-12-16 2028-01-14',
    ]);
  });

  test('an adhik month holds the days that bear its name', () => {
    expect(listed(seasonsOn('2026-06-01', NEW_DELHI))).toEqual(['adhik 2026-05-17 2026-06-15']);
  });

  // Devshayani and Devutthana Ekadashi of 2023, as Drik Panchang gives them.
  test('Chaturmas has five months when one is adhik', () => {
    expect(listed(seasonsOn('2023-11-23', NEW_DELHI))).toEqual(['chaturmas 2023-06-29 2023-11-23']);
    expect(seasonsOn('2023-11-24', NEW_DELHI)).toEqual([]);
  });

  test('one that opens under the midnight sun takes India’s date for it', () => {
    expect(seasonsOn('2027-10-05', TROMSO)).toMatchObject([{ kind: 'chaturmas', firstDate: '2027-07-14' }]);
  });

  test('a day has exactly those of its year’s seasons that hold it', () => {
    const property = fc.property(anyDate, anyPlace, (date, place) => {
      const year = date.slice(0, 4);
      const all = seasonsBetween({ from: `${year}-01-01`, to: `${year}-12-31` }, place);
      const seasons = seasonsOn(date, place);
      expect(seasons).toEqual(all.filter(({ firstDate, lastDate }) => firstDate <= date && date <= lastDate));
      expect(seasons.some(({ kind }) => kind === 'adhik')).toBe(computeDay(date, place).month.adhik);
    });
    fc.assert(property, seeded(150));
  });
});

describe('at the edges', () => {
  function pageOf(date, place) {
    const day = computeDay(date, place);
    [moonOn, sunOn, seasonsOn].forEach((work) => work(date, place));
    eclipsesOnPage(day, place);
    return listedPeriods(day, place, DEFAULT_HOUSEHOLD);
  }

  test.each(['1900-01-01', '2100-12-31'])('%s has a whole page', (date) => {
    expect(pageOf(date, NEW_DELHI).shubh.absent).not.toContain('brahma');
  });

  test('far north, every day with a sunrise has a page, and the first after the polar night has no Brahma', () => {
    const dates = Array.from({ length: 365 }, (_, i) => addDays('2027-01-01', i));
    const lit = dates.filter((date) => problemOf(() => computeDay(date, TROMSO)) === 'no error');
    const lacksBrahma = lit.map((date) => pageOf(date, TROMSO).shubh.absent.includes('brahma'));
    expect(lacksBrahma.slice(0, 2)).toEqual([true, false]);
  });

  test.each([
    ['2027-02-29', NEW_DELHI, 'invalid-date'],
    ['2101-01-01', NEW_DELHI, 'date-out-of-range'],
    ['2027-01-06', { lat: 91, lon: 0 }, 'invalid-place'],
  ])('%s at %j is refused as %s', (date, place, code) => {
    const problems = [dayPeriods, moonOn, sunOn, seasonsOn].map((work) => problemOf(() => work(date, place)));
    expect(problems).toEqual([code, code, code, code]);
  });
});
