// The native modules of expo-notifications.
import type { Device, ScheduledNotification } from './device';
import type { NativeSide } from './registry';

/** iOS drops pending notifications beyond this many. */
const IOS_CAPACITY = 64;
/** `AndroidImportance.NONE`. */
const BLOCKED = 2;

export const responseTo = ({ identifier, content }: ScheduledNotification): object => ({
  actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
  notification: { request: { identifier, content, trigger: null } },
});

/** Android says "denied" before any prompt, and that it can ask again even when its own switch is off. */
function permissionOf({ os, permission }: Device): object {
  const isUnasked = permission === 'undetermined' || permission === 'will-refuse';
  const refusal = isUnasked && os === 'ios' ? 'undetermined' : 'denied';
  return {
    status: permission === 'granted' ? 'granted' : refusal,
    granted: permission === 'granted' || (permission === 'turned-off' && os === 'android'),
    canAskAgain: os === 'android' ? permission !== 'denied' : isUnasked || permission === 'granted',
  };
}

export function deliverDue(device: Device, now: number): void {
  for (const notification of device.scheduled.values()) {
    if (notification.trigger.timestamp > now) continue;
    device.scheduled.delete(notification.identifier);
    if (device.permission === 'granted' && !device.isChannelBlocked) device.delivered.push(notification);
  }
}

export function notificationModules({ device, cause }: NativeSide): Record<string, object> {
  let lastResponse = cause.notification ? responseTo(cause.notification) : null;
  const channels = new Map<string, object>();
  const channel = async (id: string): Promise<object | null> =>
    channels.has(id) ? { id, ...channels.get(id), ...(device.isChannelBlocked && { importance: BLOCKED }) } : null;

  return {
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: async () => permissionOf(device),
      async requestPermissionsAsync() {
        if (device.permission === 'undetermined') device.permission = 'granted';
        if (device.permission === 'will-refuse') device.permission = 'denied';
        return permissionOf(device);
      },
    },
    ExpoNotificationChannelManager: {
      getNotificationChannelAsync: channel,
      setNotificationChannelAsync(id: string, settings: object) {
        channels.set(id, settings);
        return channel(id);
      },
    },
    ExpoNotificationScheduler: {
      async scheduleNotificationAsync(identifier: string, content: object, trigger: object) {
        const notification = structuredClone({ identifier, content, trigger }) as ScheduledNotification;
        const hasRoom = device.os === 'android' || device.scheduled.size < IOS_CAPACITY;
        if (hasRoom || device.scheduled.has(identifier)) device.scheduled.set(identifier, notification);
        return identifier;
      },
      getAllScheduledNotificationsAsync: async () => structuredClone([...device.scheduled.values()]),
      cancelScheduledNotificationAsync: async (identifier: string) => void device.scheduled.delete(identifier),
      cancelAllScheduledNotificationsAsync: async () => device.scheduled.clear(),
    },
    ExpoNotificationsEmitter: {
      getLastNotificationResponse: () => lastResponse,
      clearLastNotificationResponse: () => void (lastResponse = null),
    },
  };
}
