import * as fc from 'fast-check';
import { computeDay } from '@/lib/engine';
import { anyDate, anyPlace, NEW_DELHI, seeded } from '@/tests/support/examples';
import { wallMonthOf } from './wall-month';

test('each square has the Panchang’s tithi, and a Moon where Purnima or Amavasya rises or is skipped', () => {
  let skipped = 0;
  const agrees = fc.property(anyDate, anyPlace, (month, place) => {
    for (const { date, tithi, moon } of wallMonthOf(month, place, 'amanta').days) {
      const { index, following } = computeDay(date, place).tithi;
      const whole = following.length > 1 ? following[0].index : 0;
      if (whole === 15 || whole === 30) skipped += 1;
      const moons = { 15: 'full', 30: 'new' };
      expect([tithi, moon]).toEqual([index, moons[index] ?? moons[whole] ?? null]);
    }
  });
  fc.assert(agrees, seeded(60));
  expect(skipped).toBeGreaterThan(0);
});

test('purnimanta May 2026 runs from Vaishakh through Jyeshtha to adhik Jyeshtha', () => {
  const { lunarMonths } = wallMonthOf('2026-05-01', NEW_DELHI, 'purnimanta');
  expect(lunarMonths.map(({ purnimanta, adhik }) => [purnimanta, adhik])).toEqual([
    [2, false],
    [3, false],
    [3, true],
  ]);
});
