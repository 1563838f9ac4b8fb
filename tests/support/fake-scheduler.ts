import { checkIsAhead, type DevicePermission, type ReminderScheduler } from '@/lib/device/reminder-scheduler';
import { DAY } from '@/lib/engine';
import type { ReminderNotice } from '@/lib/reminders';

type Options = { permission?: DevicePermission; answer?: DevicePermission; capacity?: number };
type Alarm = { reminder: ReminderNotice; timer?: ReturnType<typeof setTimeout> };

/** A scheduler in memory. Under Jest's fake timers, advancing the clock delivers its reminders. */
class FakeScheduler implements ReminderScheduler {
  permission: DevicePermission = 'granted';
  /** What the user says to a prompt. */
  answer: DevicePermission = 'granted';
  capacity = 400;
  pending = new Map<string, Alarm>();
  delivered: (ReminderNotice & { deliveredAt: number })[] = [];
  calls: string[] = [];
  mostPending = 0;
  prompts = 0;
  refuses: (reminder: ReminderNotice) => boolean = () => false;
  /** After this many more changes the app is killed: the last is made, but its promise never settles. */
  changesBeforeKill = Infinity;
  launchRoute: string | null = null;
  tap?: (reminder: ReminderNotice) => void;

  reset(options: Options = {}): void {
    this.forceStop();
    Object.assign(this, new FakeScheduler(), options);
  }

  private async change(name: string, make: () => void): Promise<void> {
    this.calls.push(name);
    if (this.changesBeforeKill > 0) make();
    this.changesBeforeKill -= 1;
    if (this.changesBeforeKill <= 0) await new Promise(() => {});
  }

  private arm(alarm: Alarm): void {
    const left = Date.parse(alarm.reminder.fireAt) - Date.now();
    clearTimeout(alarm.timer);
    if (left > 0) {
      // A timer overflows after 24 days.
      alarm.timer = setTimeout(() => this.arm(alarm), Math.min(left, DAY));
      return;
    }
    this.pending.delete(alarm.reminder.id);
    this.delivered.push({ ...alarm.reminder, deliveredAt: Date.now() });
  }

  async schedule(reminder: ReminderNotice): Promise<string> {
    if (this.permission !== 'granted') return 'denied';
    if (this.refuses(reminder)) throw new Error('The system refused');
    checkIsAhead(reminder);
    await this.change('schedule', () => {
      this.drop(reminder.id);
      const alarm = { reminder };
      this.pending.set(reminder.id, alarm);
      this.arm(alarm);
      this.mostPending = Math.max(this.mostPending, this.pending.size);
    });
    return reminder.id;
  }

  drop(id: string): void {
    clearTimeout(this.pending.get(id)?.timer);
    this.pending.delete(id);
  }

  cancel(id: string): Promise<void> {
    return this.change('cancel', () => this.drop(id));
  }

  cancelAll(): Promise<void> {
    return this.change('cancelAll', () => [...this.pending.keys()].forEach((id) => this.drop(id)));
  }

  /** As on Android: the alarms go, but the list of them stays. */
  forceStop(): void {
    this.pending.forEach(({ timer }) => clearTimeout(timer));
  }

  /** As on Android, whose alarms watch the clock: after it is changed, whatever is due rings at once. */
  followClock(): void {
    [...this.pending.values()].forEach((alarm) => this.arm(alarm));
  }

  async pendingIds(): Promise<string[]> {
    return [...this.pending.keys()];
  }

  /** Soonest first. */
  get reminders(): ReminderNotice[] {
    return [...this.pending.values()].map(({ reminder }) => reminder).sort((a, b) => a.fireAt.localeCompare(b.fireAt));
  }

  async permissionStatus(): Promise<DevicePermission> {
    return this.permission;
  }

  async requestPermission(): Promise<DevicePermission> {
    this.prompts += 1;
    if (this.permission === 'undetermined' || this.permission === 'off') this.permission = this.answer;
    return this.permission;
  }

  async prepare(): Promise<void> {}

  onTap(open: (route: string) => void): () => void {
    this.tap = (reminder) => open(reminder.route);
    if (this.launchRoute) open(this.launchRoute);
    return () => (this.tap = undefined);
  }
}

export const scheduler = new FakeScheduler();
