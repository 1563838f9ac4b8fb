import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getNotificationChannelAsync: jest.fn(async () => ({ importance: 6 })),
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const { scheduler } = jest.requireActual('./notifications');
const inMs = (ms) => ({
  id: 'a',
  fireAt: new Date(Date.now() + ms).toISOString(),
  title: 'T',
  body: 'B',
  route: '/muhurat',
});
const tapOn = (data) => ({ notification: { request: { content: { data } } } });

test('stays under iOS’s 64 pending, and Android’s 500 alarms', () => {
  expect(scheduler.capacity).toBe(Platform.OS === 'ios' ? 60 : 400);
});

test('schedules for an exact instant, under the reminder’s own id', async () => {
  expect(await scheduler.schedule(inMs(60_000))).toBe('a');
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'T', body: 'B', sound: true, data: { route: '/muhurat' } },
    trigger: { type: 'date', date: Date.now() + 60_000, channelId: 'reminders' },
  });
});

test('a Paran is time-sensitive, so that a Focus does not silence it', async () => {
  await scheduler.schedule({ ...inMs(60_000), type: 'paran' });
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].content.interruptionLevel).toBe('timeSensitive');
});

test('on Android, a blocked channel counts as denied', async () => {
  Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });
  const permission = await scheduler.permissionStatus();
  Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: 6 });
  expect(permission).toBe(Platform.OS === 'android' ? 'denied' : 'granted');
});

test.each([
  [{ status: 'denied', canAskAgain: true }, 'off'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: false }, 'denied'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'granted', canAskAgain: true }, 'granted'],
])('reads %j as %s', async (answer, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(answer);
  Notifications.requestPermissionsAsync.mockResolvedValueOnce(answer);
  expect([await scheduler.permissionStatus(), await scheduler.requestPermission()]).toEqual([permission, permission]);
});

test('prepares a foreground handler, and on Android the channel that the prompt needs', async () => {
  await scheduler.prepare('रिमाइंडर');
  expect(await Notifications.setNotificationHandler.mock.lastCall[0].handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [['reminders', { name: 'रिमाइंडर', importance: 6 }]] : [],
  );
});

test('reports the tap that launched the app and later ones, clearing each', () => {
  const open = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn({ route: '/panchang' }));
  scheduler.onTap(open);
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  [tapOn({ route: '/muhurat' }), tapOn(undefined)].forEach((tap) => listener(tap));
  expect(open.mock.calls).toEqual([['/panchang'], ['/muhurat']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});
