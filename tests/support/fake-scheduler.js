/** A ReminderScheduler in memory. Under Jest's fake timers, advancing the clock delivers its reminders. */
class FakeScheduler {
  constructor() {
    this.reset();
  }

  reset({ permission = 'granted', answer = 'granted', capacity = 400 } = {}) {
    this.pending?.forEach(({ timer }) => clearTimeout(timer));
    Object.assign(this, { permission, answer, capacity, pending: new Map(), delivered: [], calls: [] });
    Object.assign(this, { mostPending: 0, prompts: 0, refuses: () => false, launchRoute: null });
  }

  async schedule(reminder) {
    this.calls.push('schedule');
    if (this.permission !== 'granted') return 'denied';
    if (this.refuses(reminder)) throw new Error('The system refused');
    this.drop(reminder.id);
    const entry = { reminder };
    const wait = () => {
      const left = Date.parse(reminder.fireAt) - Date.now();
      // A timer overflows after 24 days.
      if (left > 0) return (entry.timer = setTimeout(wait, Math.min(left, 86_400_000)));
      this.pending.delete(reminder.id);
      this.delivered.push({ ...reminder, deliveredAt: Date.now() });
    };
    this.pending.set(reminder.id, entry);
    wait();
    this.mostPending = Math.max(this.mostPending, this.pending.size);
    return reminder.id;
  }

  drop(id) {
    clearTimeout(this.pending.get(id)?.timer);
    this.pending.delete(id);
  }

  async cancel(id) {
    this.calls.push('cancel');
    this.drop(id);
  }

  async cancelAll() {
    this.calls.push('cancelAll');
    [...this.pending.keys()].forEach((id) => this.drop(id));
  }

  /** As on Android: the alarms go, but the list of them stays. */
  forceStop() {
    this.pending.forEach(({ timer }) => clearTimeout(timer));
  }

  async pendingIds() {
    return [...this.pending.keys()];
  }

  /** Soonest first. */
  get reminders() {
    return [...this.pending.values()].map(({ reminder }) => reminder).sort((a, b) => a.fireAt.localeCompare(b.fireAt));
  }

  async permissionStatus() {
    return this.permission;
  }

  async requestPermission() {
    this.prompts += 1;
    return (this.permission = this.answer);
  }

  async prepare() {}

  onTap(open) {
    this.tap = (reminder) => open(reminder.route);
    if (this.launchRoute) open(this.launchRoute);
    return () => (this.tap = undefined);
  }
}

export const scheduler = new FakeScheduler();
