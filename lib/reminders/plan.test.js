import * as fc from 'fast-check';
import { addDays, yearOf } from '@/lib/engine';
import { CITIES } from '@/lib/places/locations';
import { DEFAULT_HOUSEHOLD, fastsIn, TRADITIONS } from '@/lib/rules';
import { ist, istText, NEW_DELHI, seeded, TROMSO } from '@/tests/support/examples';
import { planReminders } from './plan';
import { REMINDER_TYPES } from './preferences';

const on = (type, refId) => ({ type, refId, on: true });
const PUTRADA = '2027-01-18_putrada-ekadashi/smarta';

function plan({ at = '2027-01-06 09:00', types = ['muhurat'], place = NEW_DELHI, tradition = null, ...rest } = {}) {
  const prefs = Object.fromEntries(
    REMINDER_TYPES.map((type) => [type, { enabled: types.includes(type), time: '06:00' }]),
  );
  const calendar = { place, remote: [], household: { ...DEFAULT_HOUSEHOLD, tradition } };
  return planReminders({
    now: ist(at),
    calendar,
    prefs,
    rung: [],
    choices: [],
    leadMinutes: 0,
    capacity: 400,
    ...rest,
  });
}
const times = (input) => plan(input).reminders.map(({ fireAt }) => istText(fireAt));

test('nothing is planned until the user asks', () => {
  expect(plan()).toEqual({ reminders: [] });
});

test('a daily type fills 30 days, and only the last asks for the app to be opened', () => {
  const { reminders, call } = plan({ types: ['tomorrow'] });
  expect([reminders.length, istText(reminders[0].fireAt), reminders[0].refId]).toEqual([
    30,
    '2027-01-07 06:00',
    '2027-01-08',
  ]);
  expect([reminders.filter(({ asksToOpen }) => asksToOpen), call]).toEqual([[reminders[29]], undefined]);
});

test('a vrat comes the day before or, asked for late, on the day, unless it has already rung', () => {
  const choices = [on('vrat', PUTRADA)];
  const rung = plan({ choices }).reminders[0].marks.map((mark) => ({ mark }));
  const at = '2027-01-17 20:00';
  expect([times({ choices }), times({ choices, at }), times({ choices, at, rung })]).toEqual([
    ['2027-01-17 06:00'],
    ['2027-01-18 06:00'],
    [],
  ]);
});

describe('a bell', () => {
  const choices = [on('muhurat', '2027-01-07/rahukaal/0')];

  test('rings at the start or before it, and is silenced by its switch', () => {
    expect([times({ choices }), times({ choices, leadMinutes: 30 }), times({ choices, types: [] })]).toEqual([
      ['2027-01-07 13:45'],
      ['2027-01-07 13:15'],
      [],
    ]);
  });

  test('set inside its lead, rings at the start', () => {
    expect(times({ choices, leadMinutes: 30, at: '2027-01-07 13:30' })).toEqual(['2027-01-07 13:45']);
  });

  test('waits until it is within 30 days, with a call to open the app some days before it', () => {
    const early = plan({ choices, at: '2026-12-08 13:00' });
    expect([early.reminders, istText(early.call.fireAt)]).toEqual([[], '2027-01-04 09:00']);
    expect(plan({ choices, at: '2026-12-08 14:00' })).toMatchObject({
      reminders: [{ fireAt: ist('2027-01-07 13:45') }],
      call: undefined,
    });
  });

  test.each([
    '2027-01-99/hora/1',
    '2027-01-07/hora/x',
    '2027-01-07/clear/x-y',
    '2027-01-07/clear/30-60/x-',
    '2027-01-07/brahma/x',
    '2027-01-07_none/puja',
    '2027-01-07',
  ])('whose ref %s names nothing costs no other', (refId) => {
    expect(times({ choices: [on('muhurat', refId), ...choices] })).toEqual(['2027-01-07 13:45']);
  });
});

test('within a limit, the last daily notice before the gap asks for the app to be opened', () => {
  const { reminders } = plan({ types: REMINDER_TYPES, choices: [on('muhurat', '2027-02-04/abhijit/0')], capacity: 60 });
  const lastDaily = reminders.filter(({ type }) => type === 'dailyPanchang' || type === 'tomorrow').pop();
  expect([reminders.length, reminders.filter(({ type }) => type === 'muhurat').length]).toEqual([60, 1]);
  expect(reminders.filter(({ asksToOpen }) => asksToOpen).map(({ fireAt }) => fireAt)).toEqual([
    lastDaily.fireAt,
    reminders[59].fireAt,
  ]);
});

test('nothing is planned past 2100, and a place with no sunrise still gets its festivals', () => {
  expect(
    plan({ at: '2100-12-29 09:00', types: ['dailyPanchang', 'tomorrow'] }).reminders.map(({ refId }) => refId),
  ).toEqual(['2100-12-30', '2100-12-31', '2100-12-31']);
  expect(times({ types: REMINDER_TYPES, place: TROMSO, at: '2027-12-01 09:00' }).length).toBeGreaterThan(0);
});

test('in every listed city and some abroad, no reminder to eat falls in the household’s fast, and each fast has one', () => {
  const abroad = [
    { lat: 40.52, lon: -74.41 },
    { lat: 51.51, lon: -0.13 },
    { lat: -33.87, lon: 151.21 },
    { lat: -18.14, lon: 178.44 },
  ];
  const places = [...CITIES, ...abroad];
  const draws = fc.sample(
    fc.tuple(fc.constantFrom(...TRADITIONS), fc.noBias(fc.integer({ min: 0, max: 690 }))),
    seeded(places.length),
  );
  places.forEach((place, i) => {
    const [tradition, days] = draws[i];
    const date = addDays('2027-01-06', days);
    const now = ist(`${date} 09:00`);
    const rings = plan({ at: `${date} 09:00`, types: ['paran'], place, tradition }).reminders.map(
      ({ fireAt }) => fireAt,
    );
    const years = new Set([-3, 31].map((offset) => yearOf(addDays(date, offset))));
    const fasts = [...years].flatMap((year) => fastsIn(year, place, tradition));
    const due = fasts.filter(({ windowStart }) => windowStart > now && windowStart < now + 30 * 86_400_000 - 60_000);
    // A window of under a second rings in that second.
    const isInside = (ring, { windowStart, windowEnd }) => ring > windowStart - 1000 && ring <= windowEnd;
    expect([place, due.map((fast) => rings.filter((ring) => isInside(ring, fast)).length)]).toEqual([
      place,
      due.map(() => 1),
    ]);
    expect(
      rings.filter((ring) => fasts.some((fast) => ring >= fast.startsAt && ring <= fast.windowStart - 1000)),
    ).toEqual([]);
  });
});
