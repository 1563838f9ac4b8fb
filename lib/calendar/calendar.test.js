import { addDays, computeDay } from '@/lib/engine';
import { DEFAULT_HOUSEHOLD, isFestival, isVrat, switchesOf } from '@/lib/rules';
import { clock, NEW_DELHI, PATNA, TROMSO } from '@/tests/support/examples';
import {
  chhathIn,
  comingUp,
  ekadashiNear,
  isCovered,
  monthlyVratIn,
  nearChhathSeason,
  nextChhathYear,
  nextOfEach,
  observanceById,
  observancesBetween,
  observancesOn,
  runOf,
  upcomingObservances,
} from '.';

const calendarOf = (change = {}, place = NEW_DELHI) => ({
  place,
  remote: [],
  household: { ...DEFAULT_HOUSEHOLD, ...change },
});
const DELHI = calendarOf();
const NEW_JERSEY = calendarOf({}, { lat: 40.52, lon: -74.41 });
const YEAR = { from: '2027-01-01', to: '2027-12-31' };

const keysOf = (occurrences) => occurrences.map(({ key }) => key).join(' ');
const keysOn = (date, calendar = DELHI) => keysOf(observancesOn(date, calendar));
const byId = (id, calendar = DELHI) => observanceById(id, calendar);

test('a lunar month has each recurring vrat, an adhik one too', () => {
  expect(keysOf(observancesBetween({ from: '2026-05-17', to: '2026-06-15' }, DELHI).filter(isVrat))).toBe(
    'vinayaka-chaturthi padmini-ekadashi shukla-pradosh purnima-vrat sankashti parama-ekadashi krishna-pradosh masik-shivaratri amavasya mithun-sankranti',
  );
});

test.each([
  ['New Delhi', DELHI],
  ['New Jersey', NEW_JERSEY],
])('in %s a day at a time finds what a year at once does, and each by its id anywhere', (_, calendar) => {
  const year = observancesBetween(YEAR, calendar);
  expect(new Set(year.map(({ id }) => id)).size).toBe(year.length);
  for (const occurrence of year) {
    const { date, id } = occurrence;
    expect(observancesBetween({ from: date, to: date }, calendar)).toContainEqual(occurrence);
    expect(byId(id, calendar)).toEqual(occurrence);
    if (occurrence.type === 'eclipse' || id.endsWith('-again')) continue;
    const inPatna = byId(id, calendarOf({ tradition: 'iskcon' }, PATNA));
    expect([inPatna?.id, ...(inPatna?.replaces ?? [])]).toContain(id);
  }
  expect(upcomingObservances('2027-01-01', calendar, year.length)).toEqual(year);
});

describe('one fast has one row', () => {
  test('a named day replaces the monthly vrat, whose id leads to it', () => {
    expect([keysOn('2027-01-25'), keysOn('2027-03-06'), keysOn('2027-02-06')]).toEqual([
      'sakat-chauth',
      'maha-shivaratri',
      'mauni-amavasya',
    ]);
    expect(byId('2027-01-25_sankashti').key).toBe('sakat-chauth');
  });

  test('Purnima is a vrat only on the day of the fast', () => {
    const purnimas = ['2027-01-22', '2027-08-16', '2027-08-17'].map((date) =>
      observancesOn(date, DELHI).find(({ monthly }) => monthly === 'purnima'),
    );
    expect(purnimas.map((each) => [each.key, isVrat(each), switchesOf(each, DEFAULT_HOUSEHOLD)])).toEqual([
      ['purnima', true, ['vrat']],
      ['purnima-vrat', true, ['vrat']],
      ['purnima', false, []],
    ]);
  });

  test.each([
    '2027-08-25_janmashtami',
    '2027-03-06_maha-shivaratri',
    '2027-11-04_chhath',
    '2027-04-15_ram-navami',
    '2027-09-30_sharad-navratri',
  ])('%s counts under both filters and both switches', (id) => {
    const household = { ...DEFAULT_HOUSEHOLD, vratsKept: [] };
    expect([isVrat(byId(id)), isFestival(byId(id)), switchesOf(byId(id), household)]).toEqual([
      true,
      true,
      ['vrat', 'festival'],
    ]);
  });

  test('a named day takes over the reminder of a vrat only for those who keep it', () => {
    const switches = (vratsKept) =>
      switchesOf(byId('2027-09-04_ganesh-chaturthi'), { ...DEFAULT_HOUSEHOLD, vratsKept });
    expect([switches([]), switches(['vinayaka-chaturthi'])]).toEqual([['festival'], ['vrat', 'festival']]);
  });

  test('a year list has each month once, under its own name where it has one', () => {
    const purnimas = monthlyVratIn('purnima', 2027, DELHI);
    expect(purnimas).toHaveLength(12);
    expect(purnimas.slice(6, 8).map(({ key, date }) => `${date} ${key}`)).toEqual([
      '2027-07-18 guru-purnima',
      '2027-08-16 purnima-vrat',
    ]);
    expect(monthlyVratIn('sankranti', 2027, DELHI)).toHaveLength(12);
  });
});

describe('traditions', () => {
  const whoFasts = (date, tradition) =>
    observancesOn(date, calendarOf({ tradition })).flatMap(({ fasts, whose }) => (fasts ? [whose ?? 'ours'] : []));

  test('both days show until one is chosen, and then that one alone', () => {
    const days = (tradition) => ['2027-07-29', '2027-07-30'].map((date) => whoFasts(date, tradition));
    expect(days(null)).toEqual([['smarta'], ['vaishnava']]);
    expect(days('smarta')).toEqual([['ours'], []]);
    expect(days('vaishnava')).toEqual([[], ['ours']]);
  });

  test('so do both days of Janmashtami, and the id of each leads to the chosen one', () => {
    const within = { from: '2025-08-14', to: '2025-08-17' };
    const both = observancesBetween(within, DELHI).filter(({ key }) => key === 'janmashtami');
    expect(both.map(({ date, whose }) => `${date} ${whose}`)).toEqual(['2025-08-15 smarta', '2025-08-16 vaishnava']);
    expect(both.map(({ id }) => byId(id, calendarOf({ tradition: 'smarta' })).date)).toEqual([
      '2025-08-15',
      '2025-08-15',
    ]);
    expect(both.map(({ id }) => byId(id, calendarOf({ tradition: 'iskcon' }))?.date)).toEqual([
      '2025-08-16',
      '2025-08-16',
    ]);
  });

  test('an Ekadashi is near from three days after tomorrow, counted from the earlier fast', () => {
    const near = (today) => ekadashiNear(today, DELHI)?.key;
    expect(['2027-01-13', '2027-01-14', '2027-01-20'].map(near)).toEqual([
      undefined,
      'putrada-ekadashi',
      'putrada-ekadashi',
    ]);
  });
});

describe('runs of days', () => {
  test('Diwali has five', () => {
    expect(keysOf(runOf(byId('2027-10-31_bhai-dooj'), DELHI))).toBe(
      'dhanteras narak-chaturdashi diwali govardhan-puja bhai-dooj',
    );
  });

  test('in forty years Pitru Paksha always has sixteen, and no Navratri misses a day or a tithi', () => {
    for (let year = 2010; year < 2050; year += 1) {
      const firsts = nextOfEach(['chaitra-navratri', 'pitru-paksha', 'sharad-navratri'], `${year}-01-01`, DELHI);
      const [spring, shraddhs, autumn] = firsts.map((first) => runOf(first, DELHI));
      expect([year, shraddhs.length]).toEqual([year, 16]);
      for (const days of [spring, autumn]) {
        const dates = [...new Set(days.map(({ date }) => date))].sort();
        expect(dates).toEqual(dates.map((_, i) => addDays(dates[0], i)));
        expect(new Set(days.map(({ tithi }) => tithi.serial)).size).toBe(9);
      }
    }
  });

  test('their lesser days stay out of Coming up and the switches', () => {
    expect(keysOf(comingUp('2027-10-01', DELHI, 3))).toBe('durga-ashtami maha-navami dussehra');
    expect(observancesOn('2027-10-02', DELHI).map((each) => [each.key, switchesOf(each, DEFAULT_HOUSEHOLD)])).toEqual([
      ['navratri-day', []],
    ]);
  });
});

test('the vrats kept drive Coming up', () => {
  const next = (vratsKept) => keysOf(comingUp('2027-01-06', calendarOf({ vratsKept }), 2));
  expect([next(DEFAULT_HOUSEHOLD.vratsKept), next(['vinayaka-chaturthi']), next([])]).toEqual([
    'amavasya lohri',
    'vinayaka-chaturthi lohri',
    'lohri makar-sankranti',
  ]);
});

test('the next day of each key comes in date order, up to the end of coverage', () => {
  const found = nextOfEach(['diwali', 'solar-eclipse', 'sankashti', 'lohri', 'padmini-ekadashi'], '2027-01-20', DELHI);
  expect(found.map(({ date, key }) => `${date} ${key}`)).toEqual([
    '2027-01-25 sakat-chauth',
    '2027-08-02 solar-eclipse',
    '2027-10-29 diwali',
    '2028-01-14 lohri',
  ]);
});

test('in the polar night festivals stay and vrats are left out', () => {
  expect(keysOf(observancesBetween({ from: '2027-01-01', to: '2027-01-14' }, calendarOf({}, TROMSO)))).toBe('lohri');
});

test('an id that names nothing, or no date, finds nothing', () => {
  expect(['2027-01-25_nothing', '2027-02-30_diwali', 'diwali', ''].map((id) => byId(id))).toEqual(
    Array(4).fill(undefined),
  );
});

test('coverage is this year and the next, and rolls forward', () => {
  const dates = ['2026-12-31', '2027-01-01', '2028-12-31', '2029-01-01'];
  expect(dates.map((date) => isCovered(date, '2027-12-31'))).toEqual([false, true, true, false]);
  expect(dates.map((date) => isCovered(date, '2028-01-01'))).toEqual([false, false, true, true]);
});

describe('Chhath', () => {
  test('in Patna in 2027', () => {
    const days = chhathIn(2027, calendarOf({}, PATNA));
    expect(days.map(({ step, date, keyTime }) => [step, date, keyTime && clock(keyTime)])).toEqual([
      [1, '2027-11-02', null],
      [2, '2027-11-03', clock(computeDay('2027-11-03', PATNA).sunset)],
      [3, '2027-11-04', '17:07'],
      [4, '2027-11-05', '06:00'],
    ]);
  });

  test.each(['kartik', 'chaiti'])('the %s season has four days running in every year, at home and abroad', (season) => {
    for (let year = 1900; year <= 2100; year += 1) {
      for (const calendar of [DELHI, NEW_JERSEY]) {
        const dates = chhathIn(year, calendar, season).map(({ date }) => date);
        expect(dates).toEqual([0, 1, 2, 3].map((days) => addDays(dates[0], days)));
      }
    }
  });

  test('moves on to next year once it is over', () => {
    expect([nextChhathYear('2027-11-05', DELHI), nextChhathYear('2027-11-06', DELHI)]).toEqual([2027, 2028]);
  });

  test('opens on Chaiti only around its own days', () => {
    const seasons = ['2027-01-06', '2027-04-01', '2027-04-13', '2027-04-14'].map((today) =>
      nearChhathSeason(today, DELHI),
    );
    expect(seasons).toEqual(['kartik', 'chaiti', 'chaiti', 'kartik']);
  });
});
