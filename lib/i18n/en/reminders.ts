import type { ReminderType } from '@/lib/reminders';

export const reminders = {
  title: 'Reminders',
  types: {
    dailyPanchang: ['Daily Panchang', 'Today’s tithi, sunrise and Rahukaal'],
    tomorrow: ['Tomorrow', 'The next day’s tithi and timings'],
    vrat: ['Vrats', 'The day before each vrat'],
    paran: ['Paran', 'When it is time to break an Ekadashi fast'],
    muhurat: ['Muhurat bells', 'Lets the bells that you set ring'],
    festival: ['Festivals', 'The day before each festival'],
  } satisfies Record<ReminderType, [name: string, hint: string]>,
  remindMe: 'Remind me',
  dayBefore: 'The day before',
  whenParanOpens: 'When Paran opens',
  remindMeOf: (subject: string): string => `Remind me: ${subject}`,
  bellsRing: 'Bells ring',
  atStart: 'At the start',
  before: (minutes: number): string => `${minutes} min before`,
  deliveryTime: 'Delivery time',
  upcoming: 'Upcoming reminders',
  noneUpcoming: 'None yet. Turn on a switch above, or tap a bell in Muhurat.',
  showAll: (count: number): string => `Show all ${count}`,
  notYetScheduled: 'Scheduled when you open the app nearer the day',
  denied: 'Notifications are off, so reminders cannot ring.',
  enable: 'Enable in settings',
  enableInBrowser: 'Enable in settings: allow notifications for this site in your browser.',
  battery: 'Battery saving and background limits can delay reminders and the widget. Let this app run unrestricted.',
  openSettings: 'Open system settings',
  browserOnly: 'In a browser, reminders ring only on a computer, while this page is open.',
  outcomes: {
    set: (when: string): string => `Reminder set for ${when}.`,
    kept: (when: string): string =>
      `Reminder kept for ${when}. Open the app in the 30 days before, so that it can ring.`,
    removed: 'Reminder removed.',
    tooLate: 'That time has passed, so no reminder was set.',
    failed: 'The reminder could not be set. Please try again.',
    silenced: 'Muhurat bells are switched off. Turn them on in Settings.',
  },
  startsAt: (name: string, time: string): string => `${name} starts at ${time}`,
  keepOpening: 'Open the app so that reminders go on.',
};

export const widget = {
  setUp: 'Open Panchang Muhurat to choose your city.',
  updated: (when: string): string => `Updated ${when}`,
};
