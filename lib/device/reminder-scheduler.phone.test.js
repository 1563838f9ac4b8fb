// One contract for the phones' scheduler, the browser's, and the fake that the other tests use.
import { ist } from '@/tests/support/examples';
import { scheduler as fake } from '@/tests/support/fake-scheduler';

/** The system's side of expo-notifications: it delivers each request at its trigger, and reports taps. */
jest.mock('expo-notifications', () => {
  const system = { status: 'granted', pending: new Map(), delivered: [], listeners: new Set() };
  const answer = async () => ({ status: system.status, canAskAgain: system.status !== 'denied' });
  const cancel = async (identifier) => {
    clearTimeout(system.pending.get(identifier));
    system.pending.delete(identifier);
  };
  const deliverAt = (request) => {
    const left = request.trigger.date - Date.now();
    if (left > 0) return system.pending.set(request.identifier, setTimeout(deliverAt, Math.min(left, 1e9), request));
    system.pending.delete(request.identifier);
    system.delivered.push({ request, at: Date.now() });
  };
  return {
    system,
    AndroidImportance: { NONE: 2, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler() {},
    setNotificationChannelAsync: async () => {},
    getNotificationChannelAsync: async () => ({ importance: 6 }),
    getPermissionsAsync: answer,
    requestPermissionsAsync() {
      if (system.status === 'undetermined') system.status = 'granted';
      return answer();
    },
    async scheduleNotificationAsync(request) {
      await cancel(request.identifier);
      deliverAt(request);
      return request.identifier;
    },
    cancelScheduledNotificationAsync: cancel,
    cancelAllScheduledNotificationsAsync: async () => [...system.pending.keys()].forEach(cancel),
    getAllScheduledNotificationsAsync: async () => [...system.pending.keys()].map((identifier) => ({ identifier })),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse() {},
    addNotificationResponseReceivedListener(listener) {
      system.listeners.add(listener);
      return { remove: () => system.listeners.delete(listener) };
    },
  };
});

// Each gives its scheduler under a permission, what has been shown so far, and a tap on the first of those.
const SETUPS = {
  fake(permission) {
    fake.reset({ permission });
    return {
      scheduler: fake,
      shown: () => fake.delivered.map(({ title, body, deliveredAt }) => ({ title, body, at: deliveredAt })),
      tap: () => fake.tap?.(fake.delivered[0]),
    };
  },

  phone(status) {
    const system = Object.assign(jest.requireMock('expo-notifications').system, { status, delivered: [] });
    return {
      scheduler: jest.requireActual('./notifications').scheduler,
      shown: () =>
        system.delivered.map(({ request: { content }, at }) => ({ title: content.title, body: content.body, at })),
      tap: () => system.listeners.forEach((listener) => listener({ notification: system.delivered[0] })),
    };
  },

  browser(permission) {
    const shown = [];
    window.focus = () => {};
    global.Notification = class {
      static permission = permission === 'undetermined' ? 'default' : permission;
      static async requestPermission() {
        if (this.permission === 'default') this.permission = 'granted';
      }
      constructor(title, { body }) {
        shown.push(Object.assign(this, { title, body, at: Date.now() }));
      }
      close() {}
    };
    return {
      scheduler: jest.requireActual('./notifications.web').scheduler,
      shown: () => shown.map(({ title, body, at }) => ({ title, body, at })),
      tap: () => shown[0].onclick(),
    };
  },
};

const notice = (id, at, title = id) => ({
  id,
  type: 'muhurat',
  refId: '2027-01-06/abhijit/0',
  fireAt: new Date(ist(at)).toISOString(),
  title,
  body: 'Body',
  route: `/muhurat?date=${at.slice(0, 10)}`,
});
const waitUntil = (at) => jest.advanceTimersByTimeAsync(ist(at) - Date.now());

describe.each(Object.keys(SETUPS))('the %s scheduler', (name) => {
  let device;
  async function start(permission = 'granted') {
    jest.setSystemTime(ist('2027-01-06 09:00'));
    device = SETUPS[name](permission);
    await device.scheduler.prepare('Reminders');
    return device;
  }
  afterEach(() => device.scheduler.cancelAll());

  test('lists a notice under its own id until it delivers it, once and on time, 30 days ahead', async () => {
    const { scheduler, shown } = await start();
    expect(await scheduler.schedule(notice('a', '2027-02-05 06:00'))).toBe('a');
    await waitUntil('2027-02-05 05:59');
    expect([await scheduler.pendingIds(), shown()]).toEqual([['a'], []]);
    await waitUntil('2027-02-06 09:00');
    expect([await scheduler.pendingIds(), shown()]).toEqual([
      [],
      [{ title: 'a', body: 'Body', at: ist('2027-02-05 06:00') }],
    ]);
  });

  test('replaces a pending notice of the same id', async () => {
    const { scheduler, shown } = await start();
    await scheduler.schedule(notice('a', '2027-01-06 10:00', 'First'));
    await scheduler.schedule(notice('a', '2027-01-06 11:00', 'Second'));
    await waitUntil('2027-01-06 12:00');
    expect(shown()).toMatchObject([{ title: 'Second', at: ist('2027-01-06 11:00') }]);
  });

  test('cancels one, an unknown one, and all', async () => {
    const { scheduler, shown } = await start();
    for (const id of ['a', 'b', 'c']) await scheduler.schedule(notice(id, '2027-01-06 10:00'));
    await scheduler.cancel('b');
    await scheduler.cancel('unknown');
    expect(await scheduler.pendingIds()).toEqual(['a', 'c']);
    await scheduler.cancelAll();
    await waitUntil('2027-01-06 12:00');
    expect([await scheduler.pendingIds(), shown()]).toEqual([[], []]);
  });

  test('rejects a time that has passed, and keeps what it held under that id', async () => {
    const { scheduler, shown } = await start();
    await scheduler.schedule(notice('a', '2027-01-06 10:00'));
    await expect(scheduler.schedule(notice('a', '2027-01-06 09:00'))).rejects.toThrow('has passed');
    expect([await scheduler.pendingIds(), shown()]).toEqual([['a'], []]);
  });

  test.each([
    ['undetermined', 'granted'],
    ['denied', 'denied'],
  ])('while permission is %s it answers "denied", and a prompt leaves it %s', async (before, after) => {
    const { scheduler } = await start(before);
    expect(await scheduler.schedule(notice('a', '2027-01-06 10:00'))).toBe('denied');
    expect([await scheduler.permissionStatus(), await scheduler.pendingIds()]).toEqual([before, []]);
    expect([await scheduler.requestPermission(), await scheduler.permissionStatus()]).toEqual([after, after]);
  });

  test('reports a tap until it is told to stop', async () => {
    const { scheduler, tap } = await start();
    const open = jest.fn();
    const stop = scheduler.onTap(open);
    await scheduler.schedule(notice('a', '2027-01-06 10:00'));
    await waitUntil('2027-01-06 10:00');
    tap();
    stop();
    tap();
    expect(open.mock.calls).toEqual([['/muhurat?date=2027-01-06']]);
  });
});
