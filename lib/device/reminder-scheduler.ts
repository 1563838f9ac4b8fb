import type { ReminderNotice } from '@/lib/reminders';

/**
 * With "undetermined", the user has never been asked. Android says "off" both before its first prompt and after
 * notifications are turned off in its settings, so only the app can tell those apart.
 */
export type DevicePermission = 'granted' | 'denied' | 'undetermined' | 'off';

export interface ReminderScheduler {
  /** How many can be pending at once. */
  readonly capacity: number;
  /**
   * Resolves to the notice's own `id`, or to "denied". It replaces a pending notice of that id, and rejects a time
   * that has passed.
   */
  schedule(notice: ReminderNotice): Promise<string | 'denied'>;
  cancel(notificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** A notice is listed until it is delivered or cancelled. */
  pendingIds(): Promise<string[]>;
  permissionStatus(): Promise<DevicePermission>;
  requestPermission(): Promise<DevicePermission>;
  /** Readies delivery. `channelName` is what the system's settings call our notifications. */
  prepare(channelName: string): Promise<void>;
  /** Reports each tap, the one that launched the app included. Returns a function that stops it. */
  onTap(open: (route: string) => void): () => void;
}

/** Android would drop a past trigger and report success, so every scheduler refuses one. */
export function checkIsAhead({ fireAt }: ReminderNotice): void {
  if (Date.parse(fireAt) <= Date.now()) throw new Error(`${fireAt} has passed`);
}
