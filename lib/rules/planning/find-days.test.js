import * as fc from 'fast-check';
import { addDays, computeDay, HOUR, MINUTE, nakshatraAt } from '@/lib/engine';
import { obstacleWords, WORDS } from '@/lib/i18n';
import { anyDate, anyPlace, ist, istText, NEW_DELHI, problemOf, seeded, TROMSO } from '@/tests/support/examples';
import { AVOIDABLE_PERIODS, DEFAULT_HOUSEHOLD } from '../household';
import { dayWindows, verdictAt } from '../muhurat';
import { dayPeriods, eclipsesBetween } from '../periods';
import { findDays, nextFoundDay, occasionDays, OCCASIONS, whyEmpty, whyNot } from '.';

const MUMBAI = { lat: 19.07, lon: 72.88 };
const NEW_JERSEY = { lat: 40.52, lon: -74.41 };
const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };
const YEAR = { from: '2027-01-01', to: '2027-12-31' };

const searchFor = (occasion, changes) => ({
  occasion,
  isWeekendsOnly: false,
  place: NEW_DELHI,
  household: DEFAULT_HOUSEHOLD,
  now: ist('2027-01-06 09:00'),
  ...changes,
});
const datesOf = (days) => days.map(({ date }) => date);
const worded = (obstacles, occasion) => obstacles.map((each) => obstacleWords(WORDS.en, each, occasion)[0]);
const reasons = (date, occasion, changes) => worded(whyNot(date, searchFor(occasion, changes)), occasion);

describe('the days of an occasion', () => {
  test.each([
    ['vehicle', '2027-02-11'],
    ['griha-pravesh', '2027-05-07'],
    ['wedding', '2027-11-21'],
  ])('%s includes %s, which Drik Panchang lists for Mumbai', (occasion, date) => {
    expect(datesOf(occasionDays(occasion, YEAR, MUMBAI))).toContain(date);
  });

  test('there is no wedding in Chaturmas or either Kharmas', () => {
    const dates = datesOf(occasionDays('wedding', YEAR, MUMBAI));
    const within = (from, to) => dates.filter((date) => from <= date && date <= to);
    expect([
      within('2027-01-01', '2027-01-14'),
      within('2027-03-15', '2027-04-14'),
      within('2027-07-14', '2027-11-10'),
    ]).toEqual([[], [], []]);
  });

  test('there is no wedding or griha pravesh in the adhik month of 17 May to 15 June 2026', () => {
    const adhik = { from: '2026-05-17', to: '2026-06-15' };
    expect(['wedding', 'griha-pravesh'].flatMap((occasion) => occasionDays(occasion, adhik, MUMBAI))).toEqual([]);
  });

  test('abroad, a vehicle’s span opens before 9 PM there, not in India', () => {
    const localHour = (instant) => new Date(instant - 5 * HOUR).getUTCHours();
    const openings = occasionDays('vehicle', YEAR, NEW_JERSEY).flatMap(({ spans }) =>
      spans.map(({ start }) => localHour(start)),
    );
    expect(openings.length).toBeGreaterThan(90);
    expect(openings.filter((hour) => hour < 4 || hour > 21)).toEqual([]);
    expect(openings).toContain(20);
  });

  test('both ends of 1900–2100 work, and dates beyond them are refused', () => {
    expect(occasionDays('vehicle', { from: '1900-01-01', to: '1900-01-31' }, NEW_DELHI).length).toBeGreaterThan(3);
    expect(findDays({ from: '2100-12-01', to: '2100-12-31' }, searchFor('vehicle')).length).toBeGreaterThan(3);
    expect(nextFoundDay('2100-12-31', searchFor('vehicle'))).toBeNull();
    expect(problemOf(() => occasionDays('vehicle', { from: '2100-12-01', to: '2101-01-01' }, NEW_DELHI))).toBe(
      'date-out-of-range',
    );
  });
});

describe('why not', () => {
  test('names the weekday, the tithi and the combustion', () => {
    expect(reasons('2027-09-14', 'griha-pravesh')).toEqual(
      expect.arrayContaining(['Tuesday', 'The month of Bhadrapad (amanta)', 'Venus is combust until 17 September']),
    );
    expect(reasons('2027-01-07', 'vehicle')).toContain('Amavasya, Shukla Pratipada');
  });

  test('names Chaturmas and a sankranti', () => {
    expect(reasons('2027-10-04', 'wedding')).toContain('Chaturmas until 10 November');
    expect(reasons('2027-05-15', 'wedding')).toContain('Sankranti');
  });

  test('a good day can be past, or no weekend', () => {
    expect(reasons('2027-02-11', 'vehicle')).toEqual([]);
    expect(reasons('2027-02-11', 'vehicle', { isWeekendsOnly: true })).toEqual(['Not a weekend']);
    expect(reasons('2027-02-11', 'vehicle', { now: ist('2027-02-12 06:00') })).toEqual(['It has passed']);
    expect(reasons('2027-02-11', 'vehicle', { now: ist('2027-03-01 06:00') })).toEqual(['It has passed']);
  });

  test('a polar night has no sunrise', () => {
    expect(reasons('2027-12-20', 'vehicle', { place: TROMSO })).toEqual(['No sunrise']);
  });
});

describe('an empty month', () => {
  test('gives its seasons and combustions once each, and the next day', () => {
    const search = searchFor('wedding', { place: MUMBAI });
    const { obstacles, hasOtherDays } = whyEmpty({ from: '2027-09-01', to: '2027-09-30' }, search);
    expect([worded(obstacles, 'wedding'), hasOtherDays]).toEqual([
      ['Chaturmas until 10 November', 'Venus is combust until 17 September', expect.stringMatching(/^Jupiter/)],
      false,
    ]);
    expect(nextFoundDay('2027-09-30', search).date).toBe('2027-11-11');
  });

  test.each([
    ['past', FEBRUARY, searchFor('vehicle', { now: ist('2027-04-01 09:00') })],
    ['never-on-weekends', FEBRUARY, searchFor('property', { isWeekendsOnly: true })],
    ['only-on-weekdays', { from: '2027-02-08', to: '2027-02-14' }, searchFor('vehicle', { isWeekendsOnly: true })],
    ['no-sunrise', { from: '2027-12-01', to: '2027-12-31' }, searchFor('vehicle', { place: TROMSO })],
  ])('may be empty because it is %s', (cause, range, search) => {
    expect([findDays(range, search), whyEmpty(range, search)]).toEqual([[], { cause }]);
  });

  test('the next day after a past month is not itself past', () => {
    expect(nextFoundDay('1999-05-31', searchFor('vehicle', { now: ist('2027-02-01 09:00') })).date).toBe('2027-02-11');
  });
});

describe('over random searches', () => {
  const anyHousehold = fc
    .record({ avoids: fc.subarray([...AVOIDABLE_PERIODS]), countsChalAsGood: fc.boolean() })
    .map((choices) => ({ ...DEFAULT_HOUSEHOLD, ...choices }));
  const anyCase = (dates, places) =>
    fc
      .record({
        date: dates.filter((date) => date > '1900-01-20' && date < '2100-12-01'),
        place: places,
        occasion: fc.constantFrom(...OCCASIONS),
        isWeekendsOnly: fc.constantFrom(false, false, true),
        household: anyHousehold,
        minutesOn: fc.integer({ min: -30_000, max: 10_000 }),
      })
      .map(({ date, minutesOn, ...search }) => ({
        range: { from: addDays(date, -7), to: addDays(date, 7) },
        search: { ...search, now: ist(`${date} 00:00`) + minutesOn * MINUTE },
      }));
  // Random fortnights seldom hold an eclipse, so half of the cases are built around one.
  const eclipseDates = datesOf(eclipsesBetween({ from: '2000-01-01', to: '2060-12-31' }, NEW_DELHI));
  const cases = fc.oneof(anyCase(anyDate, anyPlace), anyCase(fc.constantFrom(...eclipseDates), fc.constant(NEW_DELHI)));

  function badPeriodsOn(date, { place, household }) {
    const kinds = ['rahukaal', ...household.avoids];
    const periods = [...dayWindows(computeDay(date, place)), ...dayPeriods(date, place)];
    const eclipses = eclipsesBetween({ from: addDays(date, -1), to: addDays(date, 2) }, place);
    return [
      ...periods.filter(({ kind }) => kinds.includes(kind)),
      ...eclipses.map(({ sutakStart, end }) => ({ kind: 'eclipse', start: sutakStart, end })),
    ];
  }

  test('no hour offered is past, or overlaps a bad period, sutak or an eclipse', () => {
    let besideEclipses = 0;
    const property = fc.property(cases, ({ range, search }) => {
      for (const { date, spans, windows } of findDays(range, search)) {
        const bad = badPeriodsOn(date, search);
        if (bad.some(({ kind }) => kind === 'eclipse')) besideEclipses += 1;
        for (const { start, end } of windows) {
          expect(bad.filter((period) => period.start < end && start < period.end)).toEqual([]);
          expect(istText(start + MINUTE) >= istText(search.now)).toBe(true);
          expect(spans.some((span) => span.start <= start && end <= span.end)).toBe(true);
          expect(verdictAt((start + end) / 2, search.place, search.household).quality).toBe('shubh');
        }
      }
    });
    fc.assert(property, seeded(200));
    expect(besideEclipses).toBeGreaterThan(20);
  });

  test('"why not" is empty exactly for the days listed', () => {
    const kinds = new Set();
    const property = fc.property(cases, ({ range, search }) => {
      const dates = Array.from({ length: 15 }, (_, i) => addDays(range.from, i));
      const obstacles = dates.map((date) => whyNot(date, search));
      obstacles.flat().forEach(({ kind }) => kinds.add(kind));
      expect(dates.filter((_, i) => obstacles[i].length === 0)).toEqual(datesOf(findDays(range, search)));
    });
    fc.assert(property, seeded(200));
    expect([...kinds]).toEqual(
      expect.arrayContaining(['past', 'not-a-weekend', 'no-clear-window', 'opens-late', 'under-an-hour']),
    );
  });

  test('a span for property lies wholly in its nakshatras, on a Thursday or Friday', () => {
    const property = fc.property(cases, ({ range, search: { place } }) => {
      for (const { day, spans } of occasionDays('property', range, place)) {
        expect([4, 5]).toContain(day.weekday);
        for (const instant of spans.flatMap(({ start, end }) => [start + MINUTE, (start + end) / 2, end - MINUTE])) {
          expect([5, 7, 9, 10, 11, 16, 17, 19, 20, 25, 27]).toContain(nakshatraAt(instant));
        }
      }
    });
    fc.assert(property, seeded(60));
  });
});
