import AsyncStorage from '@react-native-async-storage/async-storage';
import { cityById } from '@/lib/places/locations';
import { REMINDER_TYPES } from '@/lib/reminders';
import { ist, istText } from '@/tests/support/examples';
import { scheduler } from '@/tests/support/fake-scheduler';
import { savedSettings } from '@/tests/support/saved-settings';
import { startClock } from './clock';
import { choosePlace } from './place';
import { setReminder } from './reminder-actions';
import { syncReminders } from './reminder-sync';
import { useReminders } from './reminders';
import { startApp } from './start';

jest.mock('@/lib/widget/home-screen');

const DAY = 86_400_000;
const settle = () => jest.advanceTimersByTimeAsync(500);
const keyOf = ({ type, refId }) => `${type} ${refId}`;
const count = (reminders, type) => reminders.filter((reminder) => reminder.type === type).length;
let stop;

async function start(options) {
  scheduler.reset(options);
  jest.setSystemTime(ist('2027-01-06 09:00'));
  await AsyncStorage.setItem('panchang/settings', savedSettings({}, REMINDER_TYPES));
  stop = await startApp();
  await setReminder({ type: 'muhurat', refId: '2027-01-30/abhijit/0' }, true);
  await settle();
}

afterEach(() => stop());

test.each([
  ['left closed', 400, () => stop()],
  ['left open, within iOS’s limit', 60, () => {}],
])('over 30 days with the app %s, each reminder fires once and on time', async (_, capacity, leave) => {
  await start({ capacity });
  leave();
  await jest.advanceTimersByTimeAsync(30 * DAY);
  const { delivered } = scheduler;
  expect(delivered.filter(({ fireAt, deliveredAt }) => Date.parse(fireAt) !== deliveredAt)).toEqual([]);
  expect(new Set(delivered.map(keyOf)).size).toBe(delivered.length);
  // Three Parans, as Putrada has two fasts; Lohri, Makar Sankranti and Mauni Amavasya.
  expect(REMINDER_TYPES.map((type) => count(delivered, type))).toEqual([30, 30, expect.any(Number), 3, 1, 3]);
  expect(delivered.filter(({ type }) => type === 'vrat').map(({ title }) => title)).toEqual(
    expect.arrayContaining([
      'Amavasya',
      'Putrada Ekadashi',
      'Shukla Pradosh',
      'Purnima',
      'Sakat Chauth',
      'Sankashti Chaturthi',
      'Shattila Ekadashi',
      'Krishna Pradosh',
      'Masik Shivaratri',
    ]),
  );
  expect(scheduler.mostPending).toBeLessThanOrEqual(capacity);
});

test('each says the useful fact, and the last asks for the app to be opened', async () => {
  await start();
  const find = (key) => scheduler.reminders.find((reminder) => keyOf(reminder) === key);
  expect(find('dailyPanchang 2027-01-07')).toMatchObject({
    title: 'Today, Thu 7 Jan: Amavasya',
    body: 'Tithi until 1:54 AM, 8 Jan · Sunrise 7:15 AM · Sunset 5:40 PM · Rahukaal 1:45 – 3:03 PM',
    route: '/panchang?date=2027-01-07',
  });
  expect(find('paran 2027-01-18_putrada-ekadashi').body).toBe('Commonly followed 7:15 – 9:21 AM · Wed 20 Jan');
  expect(find('vrat 2027-01-18_putrada-ekadashi').body).toMatch(
    /^Householders: Mon 18 Jan · Vaishnavas: Tue 19 Jan · .*1:36 – 3:42 PM/,
  );
  const asking = scheduler.reminders.filter(({ body }) => body.endsWith('Open the app so that reminders go on.'));
  expect(asking.map(({ fireAt }) => fireAt)).toEqual([scheduler.reminders.pop().fireAt]);
});

test('syncing again, or twice at once, changes nothing', async () => {
  await start();
  const { records } = useReminders.getState();
  scheduler.calls = [];
  await Promise.all([syncReminders(), syncReminders()]);
  expect(scheduler.calls).toEqual([]);
  expect(useReminders.getState().records).toBe(records);
});

test('a change of city moves them all and leaves none behind', async () => {
  await start({ capacity: 60 });
  const timed = () =>
    scheduler.reminders.filter(({ type }) => !['vrat', 'festival'].includes(type)).map(({ body }) => body);
  const before = timed();
  choosePlace(cityById('patna'));
  await settle();
  expect(timed().filter((body) => before.includes(body))).toEqual([]);
  const scheduled = useReminders.getState().records.filter(({ status }) => status === 'scheduled');
  expect((await scheduler.pendingIds()).sort()).toEqual(
    scheduled.map(({ scheduledNotificationId }) => scheduledNotificationId).sort(),
  );
  expect([scheduled.length, scheduler.mostPending]).toEqual([60, 60]);
});

test('a call that throws costs only that reminder, which is tried again', async () => {
  await start();
  const all = scheduler.reminders.length;
  scheduler.refuses = ({ refId, type }) => type === 'tomorrow' && refId === '2027-01-10';
  choosePlace(cityById('lucknow'));
  await settle();
  expect(scheduler.reminders.map(keyOf)).not.toContain('tomorrow 2027-01-10');
  expect(scheduler.reminders).toHaveLength(all - 1);
  scheduler.refuses = () => false;
  await syncReminders();
  expect(scheduler.reminders).toHaveLength(all);
});

test('one that the device has lost is put back, and a stray is cancelled', async () => {
  await start();
  const before = scheduler.reminders;
  scheduler.drop(before[3].id);
  await scheduler.schedule({ id: 'stray', fireAt: '2027-01-20T00:00:00.000Z' });
  await syncReminders();
  expect(scheduler.reminders.map(keyOf).sort()).toEqual(before.map(keyOf).sort());
});

test('a clock that jumps a year ahead and back loses no bell', async () => {
  await start();
  for (const [at, bells] of [
    ['2028-01-06 09:00', 0],
    ['2027-01-06 09:05', 1],
  ]) {
    jest.setSystemTime(ist(at));
    startClock();
    await settle();
    expect(count(scheduler.reminders, 'muhurat')).toBe(bells);
  }
  expect(scheduler.reminders.filter(({ fireAt }) => istText(Date.parse(fireAt)) > '2027-02-06')).toEqual([]);
});
