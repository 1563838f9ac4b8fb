import * as fc from 'fast-check';
import { addDays, computeDay, dayNumberOf, dayOf, tithiSerialAt } from '@/lib/engine';
import { anyPlace, clock, NEW_DELHI, PATNA, problemOf, seeded, TROMSO } from '@/tests/support/examples';
import {
  amantaMonthOf,
  FAMILY_KINDS,
  familyDatesBetween,
  familyDatesIn,
  lunarDateOf,
  monthInSystem,
  nameProblemOf,
  nextFamilyDates,
  tidyName,
} from '.';

const MIRZAPUR = { lat: 25.14, lon: 82.57 };
const entry = (fields) => ({ id: 'a', name: 'Pitaji', kind: 'shraddh', adhik: false, origin: null, ...fields });
const inYear = (year, fields, place = NEW_DELHI) =>
  familyDatesBetween({ from: `${year}-01-01`, to: `${year}-12-31` }, [entry(fields)], place);
const datesOf = (found) => found.map(({ date }) => date);

const anyTithi = fc.record({
  month: fc.integer({ min: 1, max: 12 }),
  adhik: fc.boolean(),
  tithi: fc.integer({ min: 1, max: 30 }),
  kind: fc.constantFrom(...FAMILY_KINDS),
});
// The two kshaya months of 1900–2100 fall in the lunar years that begin in 1963 and 1982.
const anyYear = fc.oneof(fc.noBias(fc.integer({ min: 1902, max: 2097 })), fc.constantFrom(1963, 1982));

/** The day, if a tithi is in force at its sunrise or begins before the next. */
function dayHolding(date, tithi, place) {
  const day = dayOf(dayNumberOf(date), place);
  return [day.tithi, ...day.tithi.following].some(({ index }) => index === tithi) ? day : undefined;
}

test('a shraddh and a birthday on Phalgun Shukla 6 fall on different days of 2027', () => {
  expect(familyDatesIn(2027, { month: 12, tithi: 6, kind: 'shraddh' }, NEW_DELHI)).toEqual(['2027-03-13']);
  expect(familyDatesIn(2027, { month: 12, tithi: 6, kind: 'birthday' }, NEW_DELHI)).toEqual(['2027-03-14']);
});

test('two shraddhs share 29 September 2023 at Mirzapur, as Drik Panchang has them', () => {
  for (const tithi of [15, 16]) {
    expect(familyDatesIn(2023, { month: 6, tithi, kind: 'shraddh' }, MIRZAPUR)).toEqual(['2023-09-29']);
  }
});

test('each lunar year has exactly one date, on a day that holds the tithi', () => {
  const holdsOnce = fc.property(anyTithi, anyYear, anyPlace, (tithi, year, place) => {
    const dates = [year - 1, year, year + 1, year + 2].flatMap((each) => familyDatesIn(each, tithi, place));
    // The middle of the month names the lunar year safely, even for a tithi at either end of it.
    const samvats = dates.map((date) => dayOf(dayNumberOf(date) + 15 - tithi.tithi, place).samvat.vikram);
    expect(samvats).toEqual(samvats.map((_, i) => samvats[0] + i));
    expect(samvats).toContain(year + 57);
    for (const date of dates) expect(dayHolding(date, tithi.tithi, place)).toBeDefined();
  });
  fc.assert(holdsOnce, seeded(300));
});

test('a birthday is on the first day with its tithi at sunrise, or on the day that holds a skipped one', () => {
  let skipped = 0;
  const followsSunrise = fc.property(anyTithi, anyYear, anyPlace, (tithi, year, place) => {
    for (const date of familyDatesIn(year, { ...tithi, kind: 'birthday' }, place)) {
      const [before, on, after] = [-1, 0, 1].map((days) => computeDay(addDays(date, days), place).tithi.index);
      expect(before).not.toBe(tithi.tithi);
      if (on === tithi.tithi) continue;
      skipped += 1;
      expect([(on % 30) + 1, ((after + 28) % 30) + 1]).toEqual([tithi.tithi, tithi.tithi]);
    }
  });
  fc.assert(followsSunrise, seeded(400));
  expect(skipped).toBeGreaterThan(3);
});

test('no neighbouring day has more of a shraddh’s tithi in aparahna, counted in hundredths', () => {
  const shareOn = (date, serial, place) => {
    const { sunrise, sunset } = dayOf(dayNumberOf(date), place);
    const marks = Array.from({ length: 100 }, (_, i) => sunrise + (sunset - sunrise) * (0.6 + (i + 0.5) / 500));
    return marks.filter((mark) => tithiSerialAt(mark) === serial).length;
  };
  const coversMost = fc.property(anyTithi, anyYear, anyPlace, (tithi, year, place) => {
    for (const { date, tithi: span } of inYear(year, { ...tithi, kind: 'shraddh' }, place)) {
      const [before, on, after] = [-1, 0, 1].map((days) => shareOn(addDays(date, days), span.serial, place));
      expect(on + 1).toBeGreaterThanOrEqual(Math.max(before, after));
    }
  });
  fc.assert(coversMost, seeded(40));
});

test('only one that began in an adhik month falls in it', () => {
  // Adhik Jyeshtha runs from 17 May to 15 June 2026.
  const monthsIn = (year, adhik) =>
    familyDatesIn(year, { month: 3, adhik, tithi: 5, kind: 'birthday' }, NEW_DELHI).map((date) => date.slice(0, 7));
  expect([monthsIn(2026, true), monthsIn(2026, false)]).toEqual([['2026-05'], ['2026-06']]);
  expect(monthsIn(2027, true)).toEqual(monthsIn(2027, false));
});

test('a kshaya month holds the days of both its names', () => {
  // It runs from 15 January to 12 February 1983.
  for (const month of [10, 11]) {
    expect(familyDatesIn(1983, { month, tithi: 10, kind: 'birthday' }, NEW_DELHI)[0]).toMatch(/^1983-01-2/);
  }
});

describe('Pitru Paksha', () => {
  const pitruDay = (fields) => datesOf(inYear(2023, fields, MIRZAPUR).filter((each) => each.isPitruPaksha));

  // The dates are Drik Panchang's.
  test.each([
    [6, '2023-10-04'],
    [21, '2023-10-04'],
    [15, '2023-09-29'],
    [30, '2023-10-14'],
  ])('takes tithi %i by its number', (tithi, date) => expect(pitruDay({ month: 12, tithi })).toEqual([date]));

  test('adds nothing to a birthday, or to a shraddh that falls in it anyway', () => {
    expect(pitruDay({ month: 12, tithi: 6, kind: 'birthday' })).toEqual([]);
    expect(datesOf(inYear(2023, { month: 6, tithi: 21 }, MIRZAPUR))).toEqual(['2023-10-04']);
  });
});

test('aparahna is the fourth fifth of daytime, cut to the tithi', () => {
  // On 13 March 2027 the Sun is up from 06:34 to 18:28 at New Delhi, so aparahna is 13:42–16:05.
  const [{ aparahna, tithi }] = inYear(2027, { month: 12, tithi: 6 });
  expect(clock(tithi.start) > '13:42').toBe(true);
  expect([aparahna.start, clock(aparahna.end)]).toEqual([tithi.start, '16:05']);
});

test('an id is the same in every city', () => {
  const ids = (place) => inYear(2027, { month: 12, tithi: 6 }, place).map(({ id }) => id);
  expect(ids({ lat: 40.71, lon: -74.01 })).toEqual(ids(PATNA));
});

test('nothing comes round until after the event itself', () => {
  const origin = { date: '2027-03-14', time: null };
  const day = entry({ kind: 'birthday', origin, ...lunarDateOf(origin, NEW_DELHI) });
  expect([inYear(2026, day), inYear(2027, day)]).toEqual([[], []]);
  expect(nextFamilyDates('2025-01-01', [day], NEW_DELHI)[0].next.date).toMatch(/^2028-03-0/);
});

test('every entry has a next date, from any day', () => {
  const hasNext = fc.property(anyTithi, anyYear, (tithi, year) => {
    const [date] = [year, year + 1].flatMap((each) => familyDatesIn(each, tithi, PATNA));
    const nextFrom = (today) => nextFamilyDates(today, [entry(tithi)], PATNA)[0].next.date;
    expect(nextFrom(date)).toBe(date);
    expect(nextFrom(addDays(date, 1)) > addDays(date, 300)).toBe(true);
  });
  fc.assert(hasNext, seeded(200));
});

test('where the Sun does not rise, a list leaves the date out and the public function says why', () => {
  const midwinter = { month: 9, tithi: 15, kind: 'birthday' };
  expect(inYear(2027, midwinter, TROMSO)).toEqual([]);
  expect(problemOf(() => familyDatesIn(2027, midwinter, TROMSO))).toBe('no-sunrise');
  expect(problemOf(() => familyDatesIn(2101, midwinter, PATNA))).toBe('date-out-of-range');
});

test('a time chooses between a day’s tithis, and sunrise does without one', () => {
  // Amavasya ends at 01:54 on 8 January 2027.
  const at = (time) => lunarDateOf({ date: '2027-01-08', time }, NEW_DELHI);
  expect(at('01:30')).toEqual({ month: 9, adhik: false, tithi: 30 });
  expect(at(null)).toEqual({ month: 10, adhik: false, tithi: 1 });
});

test('purnimanta names a Krishna paksh after the next month, except in an adhik one', () => {
  expect(monthInSystem({ month: 12, tithi: 16 }, 'purnimanta')).toBe(1);
  expect(amantaMonthOf({ month: 1, tithi: 30 }, 'purnimanta')).toBe(12);
  expect(amantaMonthOf({ month: 1, tithi: 15 }, 'purnimanta')).toBe(1);
  expect(amantaMonthOf({ month: 3, adhik: true, tithi: 20 }, 'purnimanta')).toBe(3);
  expect(amantaMonthOf({ month: 1, tithi: 30 }, 'amanta')).toBe(1);
});

test.each([
  ['  दादी \n माँ\t', 'दादी माँ', null],
  ['\u202eMa\ud83d 🙏', 'Ma 🙏', null],
  ['🙏'.repeat(60), '🙏'.repeat(60), null],
  ['अ'.repeat(61), 'अ'.repeat(61), 'long'],
  [' \u200b ', '\u200b', 'empty'],
])('the name %j is kept on one line, or refused', (typed, name, problem) => {
  expect([tidyName(typed), nameProblemOf(tidyName(typed))]).toEqual([name, problem]);
});
