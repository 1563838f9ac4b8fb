import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetchCalendar } from '@/lib/device/calendar-feed';
import { scheduler } from '@/tests/support/fake-scheduler';
import {
  close,
  delivered,
  moveTo,
  observance,
  pending,
  reopen,
  row,
  settle,
  start,
  toggle,
  upcoming,
  waitUntil,
} from '@/tests/support/reminder-app';
import { refreshCalendar, useFeed } from './calendar';
import { setBell, setReminder, setReminderType } from './reminder-actions';
import { useLitBells } from './reminders';

jest.mock('@/lib/widget/home-screen');

const DOCUMENTS = ['settings', 'reminders', 'observances', 'family'];
const read = AsyncStorage.getItem.getMockImplementation();
afterEach(() => AsyncStorage.getItem.mockImplementation(read));

/** Leaves alarms that depend on each of the four documents. */
async function setUp() {
  await start('2027-02-20 09:00', { typesOn: ['muhurat', 'paran'], family: [{}] });
  fetchCalendar.mockResolvedValue([{ date: '2027-02-26', name: 'Village Fair', type: 'festival', description: '' }]);
  await refreshCalendar();
  await toggle('eve', observance('2027-02-26', 'village'), true);
  await toggle('eve', observance('2027-03-13', 'family'), true);
  await setBell(row('2027-02-25', 'abhijit'), true);
  close();
  expect(pending()).toHaveLength(6);
  return pending();
}

const FAULTS = {
  'is cut short': async (key) => AsyncStorage.setItem(key, (await read(key)).slice(0, 150)),
  'is junk': (key) => AsyncStorage.setItem(key, '\0\0\0'),
  'cannot be read': (key) =>
    AsyncStorage.getItem.mockImplementation((asked) =>
      asked === key ? Promise.reject(new Error('Unreadable')) : read(asked),
    ),
  'is from a newer version': (key) => AsyncStorage.setItem(key, '{"version":99,"data":null}'),
};

describe.each(Object.keys(FAULTS))('when a document %s', (fault) => {
  test.each(DOCUMENTS)('every alarm still rings, once: %s', async (name) => {
    const alarms = await setUp();
    await FAULTS[fault](`panchang/${name}`);
    for (let starts = 0; starts < 2; starts += 1) {
      await reopen();
      await moveTo('new-delhi');
    }
    close();
    await waitUntil('2027-03-22 00:00');
    expect(delivered(/^(?!.*Open the app)/)).toEqual(alarms);
  });
});

test.each(DOCUMENTS)('while %s cannot be read, a new bell is still set', async (name) => {
  await setUp();
  FAULTS['cannot be read'](`panchang/${name}`);
  await reopen();
  await moveTo('new-delhi');
  await setBell(row('2027-02-21', 'rahukaal'), true);
  expect(pending(/Rahukaal/)).toHaveLength(1);
});

test('lost choices come back from the alarms, and follow a move', async () => {
  await setUp();
  await FAULTS['is junk']('panchang/reminders');
  await reopen();
  expect([useLitBells.getState().bells.size, upcoming().length]).toEqual([1, 6]);
  const [inDelhi] = pending(/Abhijit/);
  await moveTo('patna');
  expect(pending(/Abhijit/)).toEqual([expect.not.stringContaining(inDelhi)]);
});

test('an alarm that outlived its subject or its switch can still be removed', async () => {
  await setUp();
  await FAULTS['is junk']('panchang/observances');
  await FAULTS['is junk']('panchang/settings');
  await reopen();
  await moveTo('new-delhi');
  await setReminder(upcoming().find(({ title }) => title === 'Village Fair').reminder, false);
  await setReminderType('paran', false);
  expect([pending(/Village|Paran/), pending().length]).toEqual([[], 3]);
});

test('with its marks lost, one that rang on the eve does not ring again', async () => {
  await start('2027-02-01 05:00', { typesOn: ['vrat'] });
  await waitUntil('2027-02-01 07:00');
  close();
  await FAULTS['is junk']('panchang/reminders');
  await reopen();
  await waitUntil('2027-02-03 00:00');
  expect(delivered(/Shattila/)).toEqual(['2027-02-01 06:00 Shattila Ekadashi']);
});

test('half of a surrogate pair in a name stops nothing, and never reaches the device', async () => {
  await start('2027-01-06 09:00', { typesOn: ['festival'] });
  const before = pending().length;
  const entry = { nameHi: null, type: 'festival', description: '', imageRef: null, source: 'remote', updatedAt: '' };
  useFeed.setState({
    remote: [{ ...entry, id: '2027-01-20_fair\ud83d', nameEn: 'Fair 🪔\ud83d', date: '2027-01-20' }],
  });
  await settle();
  expect([pending().length, pending(/Fair/)]).toEqual([before + 1, ['2027-01-19 06:00 Fair 🪔']]);
  expect(() => scheduler.reminders.forEach(({ id, body }) => encodeURIComponent(id + body))).not.toThrow();
});
