import { istDateAt } from '@/lib/engine';
import { reminderName, shortDate, type Words } from '@/lib/i18n';
import {
  handSetCandidates,
  type History,
  isDaily,
  isScheduled,
  rangAhead,
  type Reminder,
  reminderKey,
  type ReminderRef,
  type ReminderSettings,
  stillToRing,
  timeOf,
  unkeptBells,
} from '@/lib/reminders';
import { anchorDateOf } from '@/lib/rules';
import { useClock, useNow } from './clock';
import { CALL_ID, reminderRoute } from './reminder-notices';
import { useReminders, useReminderSettings } from './reminders';
import { muhuratRoute, type Route } from './routes';
import { useWords } from './words';

export type UpcomingReminder = {
  key: string;
  reminder: ReminderRef;
  title: string;
  /** Null for a bell that cannot ring at this place. */
  ringsAt: number | null;
  note?: string;
  route: Route;
};

type Timed = UpcomingReminder & { ringsAt: number };

const onDevice = (t: Words, record: Reminder): Timed => ({
  key: reminderKey(record),
  reminder: record,
  // A daily notice's own title says "Today", which is true only when it rings.
  title: isDaily(record.type) ? t.reminders.types[record.type][0] : record.title,
  route: record.route as Route,
  ringsAt: timeOf(record),
});

function unkept(t: Words, settings: ReminderSettings, today: string): UpcomingReminder[] {
  return unkeptBells(settings, today).map((reminder) => {
    const date = anchorDateOf(reminder.refId);
    const title = t.reminders.bellOn(shortDate(t, date, today));
    return { key: reminderKey(reminder), reminder, title, ringsAt: null, route: muhuratRoute(date) };
  });
}

/** Bells that cannot ring here; then, soonest first, what is on the device or is set by hand and too far off to be. */
export function upcomingReminders(
  t: Words,
  settings: ReminderSettings,
  { records, rung }: History,
  now: number,
): UpcomingReminder[] {
  const today = istDateAt(now);
  const scheduled = records.filter((record) => isScheduled(record) && record.scheduledNotificationId !== CALL_ID);
  const marks = new Set(scheduled.flatMap((record) => record.marks));
  const waiting = stillToRing(handSetCandidates(settings, now), { ...settings, now, rung })
    .filter((planned) => !planned.marks.some((mark) => marks.has(mark)))
    .map((planned) => ({
      key: reminderKey(planned),
      reminder: planned,
      title: reminderName(t, planned),
      note: t.reminders.notYetScheduled,
      route: reminderRoute(planned),
      ringsAt: planned.fireAt,
    }));
  const timed = [...scheduled.map((record) => onDevice(t, record)), ...waiting]
    .filter(({ ringsAt }) => ringsAt > now)
    .sort((a, b) => a.ringsAt - b.ringsAt);
  return [...unkept(t, settings, today), ...timed];
}

export const useUpcomingReminders = (): UpcomingReminder[] =>
  upcomingReminders(useWords(), useReminderSettings(), useReminders(), useNow());

/** How many have rung under a wrong clock, and have their right time still ahead. */
export function useRangAheadCount(): number {
  const rung = useReminders((reminders) => reminders.rung);
  return useClock(({ now }) => rung.filter((entry) => rangAhead(entry, now)).length);
}
