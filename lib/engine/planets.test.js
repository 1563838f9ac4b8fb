import rows from '@/tests/fixtures/ephemeris-combustion.json';
import { ist } from '@/tests/support/examples';
import { combustAt, isCombustAt } from './planets';

test('combustion agrees with Swiss Ephemeris wherever the margin is over a tenth of a degree', () => {
  const clearCases = rows.filter(({ marginDegrees }) => Math.abs(marginDegrees) > 0.1);
  expect(clearCases.length).toBeGreaterThan(70);
  expect(clearCases.filter(({ at, marginDegrees }) => isCombustAt(at) !== marginDegrees < 0)).toEqual([]);
});

test.each([
  ['Venus in transit across the Sun', '2004-06-08 14:00', ['venus']],
  ['Venus at its greatest elongation', '2025-01-10 07:00', []],
  ['Jupiter in conjunction', '2025-06-24 07:00', ['jupiter']],
  ['both, in May 2024', '2024-05-20 07:00', ['venus', 'jupiter']],
])('it names the planet: %s', (_, at, planets) => {
  expect(combustAt(ist(at))).toEqual(planets);
});
