// A page cannot hand a reminder to the system, so these ring only while it is open. Phone browsers show none.
import { MINUTE } from '@/lib/engine';
import type { ReminderNotice } from '@/lib/reminders';
import { checkIsAhead, type DevicePermission, type ReminderScheduler } from './reminder-scheduler';

const timers = new Map<string, ReturnType<typeof setTimeout>>();
let openRoute: ((route: string) => void) | undefined;

const isSupported = (): boolean => typeof Notification !== 'undefined';

async function permissionStatus(): Promise<DevicePermission> {
  if (!isSupported()) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

function ring({ id, title, body, route }: ReminderNotice): void {
  timers.delete(id);
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => {
    window.focus();
    openRoute?.(route);
    notification.close();
  };
}

function wait(reminder: ReminderNotice): void {
  const left = Date.parse(reminder.fireAt) - Date.now();
  if (left <= 0) return ring(reminder);
  // One long timer would overflow after 24 days, and stand still while the computer sleeps.
  timers.set(
    reminder.id,
    setTimeout(() => wait(reminder), Math.min(left, MINUTE)),
  );
}

async function cancel(id: string): Promise<void> {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

export const scheduler: ReminderScheduler = {
  capacity: Infinity,
  permissionStatus,
  cancel,
  prepare: async () => {},
  cancelAll: async () => [...timers.keys()].forEach(cancel),
  pendingIds: async () => [...timers.keys()],

  async requestPermission() {
    if (isSupported()) await Notification.requestPermission();
    return permissionStatus();
  },

  async schedule(reminder) {
    if ((await permissionStatus()) !== 'granted') return 'denied';
    checkIsAhead(reminder);
    await cancel(reminder.id);
    wait(reminder);
    return reminder.id;
  },

  onTap(open) {
    openRoute = open;
    return () => (openRoute = undefined);
  },
};
