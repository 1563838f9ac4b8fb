import * as fc from 'fast-check';
import { addDays, dayNumberOf, MINUTE, solarDayOf } from '@/lib/engine';
import {
  AVOIDABLE_PERIODS,
  avoidedDuring,
  clearWindowsDuring,
  dayPeriods,
  dayWindows,
  DEFAULT_HOUSEHOLD,
  nearestMinute,
  wholeDayOf,
} from '@/lib/rules';
import { clockRange, ist, NEW_DELHI, PATNA, seeded } from '@/tests/support/examples';
import { bellRefOf } from './bell-refs';
import { bellOf } from './bells';

const calendarOf = (place, household = DEFAULT_HOUSEHOLD) => ({ place, remote: [], household });
const dayOn = (date, place) => solarDayOf(dayNumberOf(date), place);

const HOUSEHOLDS = Array.from({ length: 2 ** (AVOIDABLE_PERIODS.length + 1) }, (_, bits) => ({
  ...DEFAULT_HOUSEHOLD,
  avoids: AVOIDABLE_PERIODS.filter((_, i) => bits & (2 << i)),
  countsChalAsGood: Boolean(bits & 1),
}));

const place = fc.constantFrom(NEW_DELHI, PATNA, { lat: 8.52, lon: 76.94 }, { lat: 40.52, lon: -74.41 });
// Both of the fixed dates have an eclipse that India sees.
const date = fc.oneof(
  fc.constantFrom('2027-08-02', '2028-12-31'),
  fc.noBias(fc.nat(730)).map((days) => addDays('2027-01-01', days)),
  fc.noBias(fc.nat(730)).map((days) => addDays('2027-01-01', days)),
);

function targetsOn(day, at, household) {
  const clears = clearWindowsDuring(wholeDayOf(day), at, household);
  return [
    ...clears.map((window) => ({ kind: 'clear', window })),
    ...clears
      .filter(({ start, end }) => end - start > 20 * MINUTE)
      .map((window) => ({
        kind: 'found',
        window,
        within: { start: window.start + 10 * MINUTE, end: window.end + MINUTE },
      })),
    ...dayPeriods(day.date, at)
      .filter(({ quality }) => quality === 'shubh')
      .map((window) => ({ kind: 'period', date: day.date, window })),
    { kind: 'row', date: day.date, window: dayWindows(day).find(({ kind }) => kind === 'abhijit') },
  ].filter(({ window }) => nearestMinute(window.start) < nearestMinute(window.end));
}

test('a bell keeps its moment under every combination of the family’s switches, and notes what now decides', () => {
  const property = fc.property(place, date, fc.constantFrom(...HOUSEHOLDS), (at, on, whenSet) => {
    const bells = targetsOn(dayOn(on, at), at, whenSet).map((target) => {
      const ref = bellRefOf(target, at);
      const { start } = target.within ?? target.window;
      if (target.kind === 'clear')
        expect(clockRange(bellOf(ref, calendarOf(at, whenSet)).listed)).toBe(clockRange(target.window));
      return { ref, start };
    });
    for (const household of HOUSEHOLDS) {
      for (const { ref, start } of bells) {
        const bell = bellOf(ref, calendarOf(at, household));
        expect([ref, bell.moment, bell.isKept]).toEqual([ref, nearestMinute(start), true]);
        if (bell.window.quality === 'ashubh') continue;
        const inside = { start: start + MINUTE, end: bell.window.end - MINUTE };
        const deciding = inside.start < inside.end ? avoidedDuring(inside, at, household) : [];
        expect(bell.overlaps.map(({ period }) => period)).toEqual(
          expect.arrayContaining(deciding.map(({ name }) => name)),
        );
      }
    }
  });
  fc.assert(property, seeded(12));
});

test('after a move, a clear window’s bell is at the start of the same window there', () => {
  const property = fc.property(fc.noBias(fc.nat(180)), (days) => {
    const on = addDays('2027-01-01', days);
    const [here, there] = [NEW_DELHI, PATNA].map((at) => clearWindowsDuring(wholeDayOf(dayOn(on, at)), at));
    const moved = here.map((window) => bellOf(bellRefOf({ kind: 'clear', window }, NEW_DELHI), calendarOf(PATNA)));
    expect(moved.map(({ moment }) => moment)).toEqual(there.map(({ start }) => nearestMinute(start)));
  });
  fc.assert(property, seeded(40));
});

test('a found day’s window keeps the ends that the occasion gives it', () => {
  const [window] = clearWindowsDuring({ start: ist('2027-01-07 17:00'), end: ist('2027-01-07 17:01') }, NEW_DELHI);
  const within = { start: ist('2027-01-07 16:40'), end: ist('2027-01-07 18:10') };
  const [found, inHours] = ['found', 'clear'].map((kind) =>
    bellOf(bellRefOf({ kind, window, within }, NEW_DELHI), calendarOf(NEW_DELHI)),
  );
  expect([found.moment, clockRange(found.listed), clockRange(inHours.listed)]).toEqual([
    within.start,
    '16:40–18:10',
    '16:21–19:21',
  ]);
});

test('Amrit Kaal’s bell is the same instant across the world', () => {
  const window = dayPeriods('2027-01-08', NEW_DELHI).find(({ kind }) => kind === 'amrit-kaal');
  const ref = bellRefOf({ kind: 'period', date: '2027-01-08', window }, NEW_DELHI);
  expect(bellOf(ref, calendarOf({ lat: 37.77, lon: -122.42 })).moment).toBe(nearestMinute(window.start));
});
