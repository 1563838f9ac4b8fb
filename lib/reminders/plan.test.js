import { observancesBetween } from '@/lib/calendar';
import { ekadashisIn } from '@/lib/rules';
import { ist, istText, NEW_DELHI, PATNA } from '@/tests/support/examples';
import { choicesAfterMove } from './follow-city';
import { planReminders } from './plan';
import { REMINDER_TYPES } from './preferences';

const on = (type, refId) => ({ type, refId, on: true });
const PUTRADA = '2027-01-18_putrada-ekadashi';

function plan({ at = '2027-01-06 09:00', types = ['muhurat'], place = NEW_DELHI, rung = [], ...rest } = {}) {
  const prefs = Object.fromEntries(
    REMINDER_TYPES.map((type) => [type, { enabled: types.includes(type), time: '06:00' }]),
  );
  const defaults = { choices: [], leadMinutes: 0, capacity: 400 };
  return planReminders({
    now: ist(at),
    calendar: { place, remote: [] },
    prefs,
    rung: new Set(rung),
    ...defaults,
    ...rest,
  });
}
const times = (input) => plan(input).map(({ fireAt }) => istText(fireAt));

test('nothing is planned until the user asks', () => {
  expect(plan()).toEqual([]);
});

test('a daily type fills 30 days, and only the last asks for the app to be opened', () => {
  const planned = plan({ types: ['tomorrow'] });
  expect([planned.length, istText(planned[0].fireAt), planned[0].day.date]).toEqual([
    30,
    '2027-01-07 06:00',
    '2027-01-08',
  ]);
  expect(planned.filter(({ asksToOpen }) => asksToOpen)).toEqual([planned[29]]);
});

test('festivals and vrats come the day before, an Ekadashi counted from its earlier fast', () => {
  expect(times({ types: ['festival'] })).toEqual(['2027-01-13 06:00', '2027-01-14 06:00', '2027-02-05 06:00']);
  expect(times({ choices: [on('vrat', PUTRADA)] })).toEqual(['2027-01-17 06:00']);
});

test('asked for too late, one comes on the day itself, unless it has already rung', () => {
  const late = { at: '2027-01-17 20:00', choices: [on('vrat', PUTRADA)] };
  expect([times(late), times({ ...late, rung: [`vrat ${PUTRADA}`] })]).toEqual([['2027-01-18 06:00'], []]);
});

test('the Paran switch covers both fasts, and a toggle can leave one out', () => {
  expect(times({ types: ['paran'] }).slice(0, 2)).toEqual(['2027-01-19 13:36', '2027-01-20 07:15']);
  expect(times({ types: ['paran'], choices: [{ type: 'paran', refId: `${PUTRADA}/householder`, on: false }] })[0]).toBe(
    '2027-01-20 07:15',
  );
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

  test('waits until it is within 30 days', () => {
    expect([times({ choices, at: '2026-12-08 13:00' }), times({ choices, at: '2026-12-08 14:00' })]).toEqual([
      [],
      ['2027-01-07 13:45'],
    ]);
  });
});

test('within a limit, Paran, vrat and hand-set reminders come first', () => {
  const input = { types: REMINDER_TYPES, choices: [on('muhurat', '2027-02-04/abhijit/0')] };
  const firstClass = (planned) =>
    planned.filter(({ type }) => ['paran', 'vrat', 'muhurat'].includes(type)).map(({ refId }) => refId);
  const limited = plan({ ...input, capacity: 60 });
  expect(limited).toHaveLength(60);
  expect(firstClass(limited)).toEqual(firstClass(plan(input)));
  const lastDaily = limited.filter(({ day }) => day).pop();
  const asking = limited.filter(({ asksToOpen }) => asksToOpen);
  expect(asking.map(({ fireAt }) => fireAt)).toEqual([lastDaily.fireAt, limited[59].fireAt]);
});

test('a Paran reminder follows a move between a city with one fast and a city with two', () => {
  const has2 = (place) => ekadashisIn(2027, place)[1].householder !== null;
  const DUBAI = { lat: 25.2, lon: 55.27 };
  expect([has2(PATNA), has2(DUBAI)]).toEqual([true, false]);
  const [{ id }] = observancesBetween({ from: '2027-01-18', to: '2027-01-18' }, { place: DUBAI, remote: [] });
  expect(choicesAfterMove([on('paran', `${id}/householder`)], PATNA, DUBAI)).toEqual([on('paran', id)]);
  expect(choicesAfterMove([on('paran', id)], DUBAI, PATNA)).toEqual([
    on('paran', `${id}/householder`),
    on('paran', id),
  ]);
});
