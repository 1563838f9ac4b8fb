// Under every combination of the family's switches, nothing bad is recommended and no bell moves.
import * as fc from 'fast-check';
import { addDays, computeDay, HOUR, solarDayAt } from '@/lib/engine';
import { bellRefOf, momentOf } from '@/lib/reminders';
import { bellOf } from '@/lib/reminders/bells';
import {
  AVOIDABLE_PERIODS,
  clearWindowsDuring,
  dayPeriods,
  DEFAULT_HOUSEHOLD,
  eclipsesBetween,
  eclipsesIn,
  longestClearDaytimeOf,
  nearestMinute,
  verdictAt,
  wholeDayOf,
} from '@/lib/rules';
import { badEighthsOf } from './support/bad-eighths';
import { anyInstant, anyPlace, seeded } from './support/examples';

const HOUSEHOLDS = Array.from({ length: 2 ** (AVOIDABLE_PERIODS.length + 1) }, (_, bits) => ({
  ...DEFAULT_HOUSEHOLD,
  avoids: AVOIDABLE_PERIODS.filter((_, i) => bits & (2 << i)),
  countsChalAsGood: Boolean(bits & 1),
}));
const CAUTIONS = ['bhadra', 'panchak', 'durmuhurat', 'varjyam'];

/** Two days can place one edge of the Moon's a fraction of a second apart. */
const meet = (a, b) => Math.min(a.end, b.end) - Math.max(a.start, b.start) > 1000;

const anyMoment = fc.record({ now: anyInstant, place: anyPlace });
const aroundAnEclipse = fc
  .record({ year: fc.integer({ min: 1901, max: 2099 }), place: anyPlace, hours: fc.integer({ min: -26, max: 3 }) })
  .map(({ year, place, hours }) => ({ place, now: eclipsesIn(year, place)[0]?.start + hours * HOUR }))
  .filter(({ now }) => Number.isFinite(now));

/** A bell can only be set ahead. */
const isAhead = ({ now }) => now > Date.UTC(2026, 0);

/** Every period of the days around a date, listed without the verdict's help. */
function periodsAround(date, place) {
  const dates = [-1, 0, 1, 2, 3].map((days) => addDays(date, days));
  const eclipses = eclipsesBetween({ from: dates[0], to: addDays(date, 4) }, place);
  return [
    ...dates.flatMap((each) => [...badEighthsOf(computeDay(each, place)), ...dayPeriods(each, place)]),
    ...eclipses.map(({ sutakStart, end }) => ({ kind: 'sutak', start: sutakStart, end })),
  ];
}

const namesIn = (list) => [...new Set(list)].sort();

describe.each([
  ['on any day', anyMoment],
  ['around an eclipse', aroundAnEclipse],
])('%s', (_, moments) => {
  test('no clear window overlaps a deciding period, and each names its cautions', () => {
    const property = fc.property(moments, ({ now, place }) => {
      const day = solarDayAt(now, place);
      const periods = periodsAround(day.date, place);
      for (const household of HOUSEHOLDS) {
        const deciding = ['sutak', 'rahukaal', ...household.avoids];
        const { quality, current, nextClear, firstAfterSunrise } = verdictAt(now, place, household);
        const whole = [
          nextClear,
          firstAfterSunrise,
          longestClearDaytimeOf(day, place, household),
          ...clearWindowsDuring(wholeDayOf(day), place, household),
        ].filter(Boolean);
        const faults = [...whole, ...(quality === 'shubh' ? [current] : [])].filter((clear) => {
          const met = namesIn(periods.filter((period) => meet(period, clear)).map(({ kind }) => kind));
          const named = namesIn(clear.cautions.filter((each) => meet(each, clear)).map(({ name }) => name));
          return (
            met.some((kind) => deciding.includes(kind)) ||
            `${met.filter((kind) => CAUTIONS.includes(kind))}` !== `${named}`
          );
        });
        expect(faults).toEqual([]);
        expect(whole.every(({ start, end }) => nearestMinute(start) < nearestMinute(end))).toBe(true);
        // The next is the first, and has the same ends as in a list.
        const ahead = clearWindowsDuring({ start: now, end: nextClear.end }, place, household);
        expect(ahead.filter(({ start }) => start > now)).toEqual([nextClear]);
      }
    });
    fc.assert(property, seeded(25));
  });

  test('a stored bell keeps its moment when the switches change', () => {
    const property = fc.property(moments.filter(isAhead), fc.constantFrom(...HOUSEHOLDS), ({ now, place }, before) => {
      const day = solarDayAt(now, place);
      const targets = [
        ...clearWindowsDuring(wholeDayOf(day), place, before).map((window) => ({ kind: 'clear', window })),
        ...dayPeriods(day.date, place)
          .filter(({ quality }) => quality === 'shubh')
          .map((window) => ({ kind: 'period', date: day.date, window })),
      ];
      const refs = targets.map((target) => bellRefOf(target, place));
      for (const household of HOUSEHOLDS) {
        const calendar = { place, household, remote: [] };
        expect(refs.map((ref) => bellOf(ref, calendar)?.moment)).toEqual(targets.map(momentOf));
      }
    });
    fc.assert(property, seeded(12));
  });
});
