// Makes the device match the plan.
import { scheduler } from '@/lib/device/notifications';
import type { ReminderNotice } from '@/lib/device/reminder-scheduler';
import { newUuid } from '@/lib/device/uuid';
import { DAY } from '@/lib/engine';
import { reminderText } from '@/lib/i18n';
import { type PlannedReminder, planReminders, reminderKey } from '@/lib/reminders';
import type { Reminder } from '@/lib/saved/reminders';
import { useStorageStatus } from './persistence';
import { currentReminderSettings, usePermission, useReminders } from './reminders';
import { reminderRoute } from './routes';
import { currentLocation, useSettings } from './settings';
import { currentWords } from './words';

/** Long enough to know, on the day itself, that the day before's reminder rang. */
const KEEP_PAST_RECORDS_FOR = 3 * DAY;

/** Those that this run of the app has scheduled. A force-stop clears Android's alarms but not its list of them. */
const armed = new Set<string>();
export const forgetArmedReminders = (): void => armed.clear();

type Wanted = ReminderNotice & { refId: string };

function noticeOf(planned: PlannedReminder, id: string): Wanted {
  const t = currentWords();
  const { title, facts } = reminderText(t, planned, currentLocation());
  const body = facts.join(' · ') + (planned.asksToOpen ? `\n${t.reminders.keepOpening}` : '');
  const { type, refId } = planned;
  return {
    id,
    type,
    refId,
    fireAt: new Date(planned.fireAt).toISOString(),
    title,
    body,
    route: reminderRoute(planned),
  };
}

const isUpToDate = (record: Reminder | undefined, wanted: Wanted): record is Reminder =>
  record?.status === 'scheduled' &&
  (['fireAt', 'title', 'body', 'route'] as const).every((key) => record[key] === wanted[key]);

function recordsAt(now: number): Map<string, Reminder> {
  const records = useReminders
    .getState()
    .records.filter(({ fireAt }) => Date.parse(fireAt) > now - KEEP_PAST_RECORDS_FOR)
    .map((record): Reminder =>
      record.status === 'scheduled' && Date.parse(record.fireAt) <= now ? { ...record, status: 'fired' } : record,
    );
  return new Map(records.map((record) => [reminderKey(record), record]));
}

/** One that fails stays pending, so the next sync meets it again. */
async function cancelAllBut(keptIds: Set<string>, pendingIds: string[]): Promise<void> {
  const strays = pendingIds.filter((id) => !keptIds.has(id));
  const isEverything = strays.length > 0 && strays.length === pendingIds.length;
  await Promise.allSettled(isEverything ? [scheduler.cancelAll()] : strays.map((id) => scheduler.cancel(id)));
}

export type SyncResult = { failedKeys: Set<string> } | 'not-run';

async function syncOnce(): Promise<SyncResult> {
  await scheduler.prepare(currentWords().reminders.title);
  const permission = await scheduler.permissionStatus();
  usePermission.setState({ permission });
  // A plan made from data that we could not read would cancel what the user really asked for.
  if (useStorageStatus.getState().isReadOnly || !useSettings.getState().hasChosenPlace) return 'not-run';

  const pendingIds = await scheduler.pendingIds();
  const now = Date.now();
  const records = recordsAt(now);
  const fired = [...records.values()].filter(({ status }) => status === 'fired');
  const { choices } = useReminders.getState();
  const input = { ...currentReminderSettings(), now, choices, rung: new Set(fired.map(reminderKey)) };
  const plan = permission === 'granted' ? planReminders({ ...input, capacity: scheduler.capacity }) : [];
  const wanted = plan.map((planned) => noticeOf(planned, records.get(reminderKey(planned))?.id ?? newUuid()));

  const upToDate = wanted.flatMap((notice) => {
    const record = records.get(reminderKey(notice));
    return isUpToDate(record, notice) && pendingIds.includes(record.scheduledNotificationId) ? [record] : [];
  });
  // One that is due may only be running late, so it is left to arrive.
  await cancelAllBut(new Set([...upToDate, ...fired].map((record) => record.scheduledNotificationId)), pendingIds);
  for (const [key, record] of records) {
    if (record.status === 'scheduled' && !upToDate.includes(record))
      records.set(key, { ...record, status: 'cancelled' });
  }

  const failedKeys = new Set<string>();
  for (const notice of wanted) {
    const key = reminderKey(notice);
    if (records.get(key)?.status === 'scheduled' && armed.has(notice.id)) continue;
    const scheduledNotificationId = await scheduler.schedule(notice).catch(() => 'denied');
    if (scheduledNotificationId === 'denied') {
      failedKeys.add(key);
      continue;
    }
    armed.add(notice.id);
    records.set(key, { ...notice, scheduledNotificationId, status: 'scheduled' });
  }

  const next = [...records.values()];
  if (JSON.stringify(next) !== JSON.stringify(useReminders.getState().records))
    useReminders.setState({ records: next });
  return { failedKeys };
}

let latest: Promise<unknown> = Promise.resolve();

/** Syncs run one at a time, so that two at once do no more than one. */
export function syncReminders(): Promise<SyncResult> {
  const result = latest.then(syncOnce).catch((): SyncResult => 'not-run');
  latest = result;
  return result;
}
