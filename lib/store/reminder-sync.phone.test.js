import { REMINDER_TYPES } from '@/lib/reminders';
import { scheduler } from '@/tests/support/fake-scheduler';
import { close, moveTo, pending, reopen, row, start } from '@/tests/support/reminder-app';
import { setBell } from './reminder-actions';
import { syncReminders } from './reminder-sync';
import { useReminders } from './reminders';

jest.mock('@/lib/widget/home-screen');

const DAY = 86_400_000;
const count = (reminders, type) => reminders.filter((reminder) => reminder.type === type).length;

async function startWithAll(device) {
  await start('2027-01-06 09:00', { typesOn: REMINDER_TYPES, ...device });
  await setBell(row('2027-01-30', 'abhijit'), true);
}

test.each([
  ['left closed', 400, close],
  ['left open, within iOS’s limit', 60, () => {}],
])('over 30 days with the app %s, each reminder fires once and on time', async (_, capacity, leave) => {
  await startWithAll({ capacity });
  leave();
  await jest.advanceTimersByTimeAsync(30 * DAY);
  const { delivered } = scheduler;
  expect(delivered.filter(({ fireAt, deliveredAt }) => Date.parse(fireAt) !== deliveredAt)).toEqual([]);
  expect(new Set(delivered.map(({ id }) => id)).size).toBe(delivered.length);
  // There are three Parans, as Putrada has two fasts.
  expect(['dailyPanchang', 'tomorrow', 'paran', 'muhurat'].map((type) => count(delivered, type))).toEqual([
    30, 30, 3, 1,
  ]);
  expect(delivered.map(({ title }) => title)).toEqual(
    expect.arrayContaining([
      'Lohri',
      'Makar Sankranti',
      'Paush Purnima',
      'Sakat Chauth',
      'Shattila Ekadashi',
      'Masik Shivaratri',
    ]),
  );
  expect(scheduler.mostPending).toBeLessThanOrEqual(capacity);
});

test('each says the useful fact, and the last asks for the app to be opened', async () => {
  await startWithAll();
  const find = (id) => scheduler.pending.get(id).reminder;
  expect(find('dailyPanchang 2027-01-07')).toMatchObject({
    title: 'Today, Thu 7 Jan: Amavasya',
    body: 'Tithi until 1:54 AM, 8 Jan · Sunrise 7:15 AM · Sunset 5:40 PM · Rahukaal 1:45 – 3:03 PM',
    route: '/panchang?date=2027-01-07',
  });
  expect(find('paran 2027-01-18_putrada-ekadashi/vaishnava').body).toBe(
    'Commonly followed 7:15 – 9:21 AM · Wed 20 Jan',
  );
  expect(find('vrat 2027-01-18_putrada-ekadashi/smarta').body).toBe('Mon 18 Jan · Paran 1:36 – 3:42 PM, 19 Jan');
  const asking = scheduler.reminders.filter(({ body }) => body.endsWith('Open the app so that reminders go on.'));
  expect(asking.map(({ fireAt }) => fireAt)).toEqual([scheduler.reminders.pop().fireAt]);
});

test('syncing again, or twice at once, changes nothing', async () => {
  await startWithAll();
  const saved = useReminders.getState();
  scheduler.calls = [];
  await Promise.all([syncReminders(), syncReminders()]);
  expect(scheduler.calls).toEqual([]);
  expect(useReminders.getState()).toBe(saved);
});

test('a change of city moves them all and leaves none behind', async () => {
  await startWithAll({ capacity: 60 });
  const timed = () =>
    scheduler.reminders.filter(({ type }) => !['vrat', 'festival'].includes(type)).map(({ body }) => body);
  const before = timed();
  await moveTo('patna');
  expect(timed().filter((body) => before.includes(body))).toEqual([]);
  const scheduled = useReminders.getState().records.filter(({ status }) => status === 'scheduled');
  expect((await scheduler.pendingIds()).sort()).toEqual(
    scheduled.map(({ scheduledNotificationId }) => scheduledNotificationId).sort(),
  );
  expect([scheduled.length, scheduler.mostPending]).toEqual([60, 60]);
});

test('a call that throws costs only that reminder, which is tried again', async () => {
  await startWithAll();
  const all = scheduler.reminders.length;
  scheduler.refuses = ({ id }) => id === 'tomorrow 2027-01-10';
  await moveTo('lucknow');
  expect(await scheduler.pendingIds()).not.toContain('tomorrow 2027-01-10');
  expect(scheduler.reminders).toHaveLength(all - 1);
  scheduler.refuses = () => false;
  await syncReminders();
  expect(scheduler.reminders).toHaveLength(all);
});

test.each([
  ['one', () => scheduler.drop(scheduler.reminders[3].id)],
  ['all', () => scheduler.cancelAll()],
])('when the device loses %s, the next start puts that right', async (_, lose) => {
  await startWithAll();
  const before = pending().sort();
  await lose();
  await reopen();
  expect(pending().sort()).toEqual(before);
});

test('while notifications are off, alarms that are still right stay and the others go', async () => {
  await startWithAll();
  const before = pending();
  scheduler.permission = 'off';
  await reopen();
  expect(pending()).toEqual(before);
  await moveTo('patna');
  expect([pending(/Paran|Abhijit/), pending(/Lohri/).length]).toEqual([[], 1]);
});
