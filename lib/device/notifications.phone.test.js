import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => [{ identifier: 'a' }]),
  getLastNotificationResponse: jest.fn(() => null),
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

test('never hands over a past trigger, or one without permission', async () => {
  await expect(scheduler.schedule(inMs(-1))).rejects.toThrow('has passed');
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
  expect(await scheduler.schedule(inMs(60_000))).toBe('denied');
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test.each([
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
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

test('lists and cancels what is pending', async () => {
  expect(await scheduler.pendingIds()).toEqual(['a']);
  await Promise.all([scheduler.cancel('a'), scheduler.cancelAll()]);
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('a');
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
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
