import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { checkIsAhead, type DevicePermission, type ReminderScheduler } from './reminder-scheduler';

const CHANNEL_ID = 'reminders';
/** iOS silently drops all but 64 pending notifications, and Android refuses an app's 501st alarm. */
const CAPACITY = Platform.OS === 'ios' ? 60 : 400;

/** Blocking our channel in Android's settings leaves the permission itself granted. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function permissionOf(answer: Notifications.NotificationPermissionsStatus): Promise<DevicePermission> {
  if (answer.status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
  // Where the permission is granted but notifications are off, no prompt can turn them on.
  if (!answer.canAskAgain || answer.granted) return 'denied';
  return answer.status === 'denied' ? 'off' : 'undetermined';
}

const permissionStatus = async (): Promise<DevicePermission> => permissionOf(await Notifications.getPermissionsAsync());

export const scheduler: ReminderScheduler = {
  capacity: CAPACITY,
  permissionStatus,

  async prepare(channelName) {
    // Without a handler, a notification that arrives while the app is open is hidden.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    // Android 13 shows its prompt only once a channel exists.
    if (Platform.OS === 'android') {
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name: channelName, importance });
    }
  },

  async requestPermission() {
    return permissionOf(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));
  },

  async schedule(notice) {
    if ((await permissionStatus()) !== 'granted') return 'denied';
    checkIsAhead(notice);
    const { id, type, fireAt, title, body, route } = notice;
    return Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        data: { route },
        // iOS's Sleep Focus would otherwise silence a Paran at dawn.
        ...(type === 'paran' && { interruptionLevel: 'timeSensitive' }),
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Date.parse(fireAt),
        channelId: CHANNEL_ID,
      },
    });
  },

  cancel: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),
  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
  pendingIds: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  onTap(open) {
    const follow = (response: Notifications.NotificationResponse | null): void => {
      const route = response?.notification.request.content.data?.route;
      if (typeof route !== 'string') return;
      Notifications.clearLastNotificationResponse();
      open(route);
    };
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },
};
