import type { ReminderType } from '@/lib/reminders';

/** "undetermined" means that asking would still show a prompt. */
export type Permission = 'granted' | 'denied' | 'undetermined';

export type ReminderNotice = {
  id: string;
  type: ReminderType;
  fireAt: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  route: string;
};

export interface ReminderScheduler {
  /** How many can be pending at once. */
  readonly capacity: number;
  /** Resolves to the notification's id, or "denied". It replaces a pending one of the same `id`. */
  schedule(reminder: ReminderNotice): Promise<string | 'denied'>;
  cancel(notificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
  pendingIds(): Promise<string[]>;
  permissionStatus(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Readies delivery. `channelName` is what the system's settings call our notifications. */
  prepare(channelName: string): Promise<void>;
  /** Reports each tap, the one that launched the app included. Returns a function that stops it. */
  onTap(open: (route: string) => void): () => void;
}
