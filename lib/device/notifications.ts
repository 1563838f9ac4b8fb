import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Permission, ReminderScheduler } from './reminder-scheduler';

const CHANNEL_ID = 'reminders';
/** iOS silently drops all but 64 pending notifications, and Android refuses an app's 501st alarm. */
const CAPACITY = Platform.OS === 'ios' ? 60 : 400;

// Android 13 can report "denied" before any prompt, and `granted` can be true while notifications are blocked.
const permissionOf = ({ status, canAskAgain }: Notifications.NotificationPermissionsStatus): Permission =>
  status === 'granted' ? 'granted' : canAskAgain ? 'undetermined' : 'denied';

const permissionStatus = async (): Promise<Permission> => permissionOf(await Notifications.getPermissionsAsync());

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

  async schedule({ id, fireAt, title, body, route }) {
    if ((await permissionStatus()) !== 'granted') return 'denied';
    // Android would drop a past trigger and report success.
    if (Date.parse(fireAt) <= Date.now()) throw new Error(`${fireAt} has passed`);
    return Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { route } },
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
