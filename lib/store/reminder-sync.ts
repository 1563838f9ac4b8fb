// Makes the device match the plan. The app may be killed at any step, so each change is saved as unconfirmed before the
// device is told, and saved again afterwards. An alarm of which there is no record is never cancelled.
import { scheduler } from '@/lib/device/notifications';
import { newUuid } from '@/lib/device/uuid';
import {
  isRinging,
  isScheduled,
  marksLeftBy,
  mayStillArrive,
  planReminders,
  type Reminder,
  settle,
  timeOf,
} from '@/lib/reminders';
import { REMINDERS } from '@/lib/saved/reminders';
import { troubleOf, whenSaved } from './persistence';
import { callNoticeOf, noticeOf, type WantedNotice } from './reminder-notices';
import { readPermission } from './reminder-permission';
import { restoreChoicesOf, restoreMarks } from './reminder-rescue';
import { tellOfEarlyRings, tellOfLost } from './reminder-warnings';
import { currentReminderSettings, useReminders } from './reminders';
import { useSettings } from './settings';

/** Those that this run of the app has scheduled. A force-stop clears Android's alarms but not its list of them. */
const armed = new Set<string>();
export const forgetArmedReminders = (): void => armed.clear();

let isFirstSync = true;
let timer: ReturnType<typeof setTimeout> | undefined;
let latest: Promise<unknown> = Promise.resolve();

export function resetReminderSync(): void {
  forgetArmedReminders();
  isFirstSync = true;
  latest = Promise.resolve();
}

const idOf = (record: Reminder): string => record.scheduledNotificationId;

const scheduledRecords = (): Reminder[] => useReminders.getState().records.filter(isScheduled);

/** Each replaces the record of its notification. Nothing is saved if nothing differs. */
function putRecords(changed: Reminder[]): void {
  const { records } = useReminders.getState();
  const next = [...new Map([...records, ...changed].map((record) => [idOf(record), record])).values()];
  if (changed.length > 0 && JSON.stringify(next) !== JSON.stringify(records)) useReminders.setState({ records: next });
}

function catchUp(pendingIds: Set<string>, now: number): void {
  const saved = useReminders.getState();
  const history = settle(saved, pendingIds, now);
  if (history !== saved) useReminders.setState(history);

  const wasDamaged = isFirstSync && troubleOf(REMINDERS) !== null;
  const known = new Set(wasDamaged ? [] : history.records.map(idOf));
  restoreChoicesOf([...pendingIds].filter((id) => !known.has(id)));
  if (wasDamaged) restoreMarks(pendingIds, now);
  isFirstSync = false;
}

function noticesFor(now: number, capacity: number): WantedNotice[] {
  const settings = currentReminderSettings();
  const ringing = scheduledRecords().filter((record) => isRinging(record, now));
  const rung = [...useReminders.getState().rung, ...marksLeftBy(ringing)];
  const { reminders, call } = planReminders({ ...settings, now, rung, capacity });
  const notices = reminders.flatMap((planned) => noticeOf(planned, settings.calendar.place) ?? []);
  return call ? [...notices, callNoticeOf(call)] : notices;
}

/** The notices that the device should hold, and the records of the alarms that must go. */
function compare(pendingIds: Set<string>, now: number): { wanted: WantedNotice[]; stale: Reminder[] } {
  const all = noticesFor(now, scheduler.capacity);
  const ids = new Set(all.map(({ id }) => id));
  const marks = new Set(all.flatMap((notice) => notice.marks));
  const isLeftAlone = (record: Reminder): boolean =>
    !ids.has(idOf(record)) &&
    !record.marks.some((mark) => marks.has(mark)) &&
    pendingIds.has(idOf(record)) &&
    (timeOf(record) > now ? record.isHeld : mayStillArrive(record, now));
  const ours = scheduledRecords().filter((record) => !isLeftAlone(record));

  const ourIds = new Set([...ids, ...ours.map(idOf)]);
  const room = scheduler.capacity - [...pendingIds].filter((id) => !ourIds.has(id)).length;
  const wanted = all.length > room ? noticesFor(now, Math.max(0, room)) : all;
  const wantedIds = new Set(wanted.map(({ id }) => id));
  return { wanted, stale: ours.filter((record) => !wantedIds.has(idOf(record))) };
}

/** One that cannot be cancelled keeps its record, so the next sync meets it again. */
async function cancel(stale: Reminder[]): Promise<void> {
  if (stale.length === 0) return;
  // A confirmed one that is missing at the next start would be taken to have rung.
  putRecords(stale.map((record) => ({ ...record, isConfirmed: false })));
  await whenSaved(REMINDERS);
  const results = await Promise.allSettled(stale.map((record) => scheduler.cancel(idOf(record))));
  const cancelled = stale.filter((_, i) => results[i].status === 'fulfilled');
  // Its text goes with it, as that may name a family day that has been deleted.
  putRecords(cancelled.map((record) => ({ ...record, status: 'cancelled', isHeld: false, title: '', body: '' })));
}

const isSameNotice = (record: Reminder | undefined, notice: WantedNotice): record is Reminder =>
  record !== undefined && (['fireAt', 'title', 'body', 'route'] as const).every((key) => record[key] === notice[key]);

/** Resolves to the ids that the device refused. */
async function schedule(wanted: WantedNotice[], pendingIds: Set<string>): Promise<Set<string>> {
  const before = new Map(scheduledRecords().map((record) => [idOf(record), record]));
  const steps = wanted.map((notice) => {
    const old = before.get(notice.id);
    const record: Reminder = {
      ...notice,
      id: old?.id ?? newUuid(),
      scheduledNotificationId: notice.id,
      status: 'scheduled',
      isConfirmed: true,
      isHeld: false,
    };
    return {
      notice,
      record,
      old,
      isInPlace: isSameNotice(old, notice) && old.isConfirmed && pendingIds.has(notice.id),
    };
  });

  // Until the device has answered it may hold either time, so the saved one is the earlier.
  putRecords(
    steps.map(({ record, old, isInPlace }) => {
      const fireAt = old && pendingIds.has(idOf(old)) && old.fireAt < record.fireAt ? old.fireAt : record.fireAt;
      return isInPlace ? record : { ...record, fireAt, isConfirmed: false };
    }),
  );
  await whenSaved(REMINDERS);

  const refused = new Set<string>();
  const done: Reminder[] = [];
  for (const { notice, record, isInPlace } of steps) {
    if (isInPlace && armed.has(notice.id)) continue;
    if ((await scheduler.schedule(notice).catch(() => 'denied')) !== 'denied') {
      armed.add(notice.id);
      done.push(record);
    } else if (!isInPlace) {
      refused.add(notice.id);
    }
  }
  putRecords(done);
  // The device may still hold the earlier version of one that it refused, whose time or text is now wrong.
  await cancel(scheduledRecords().filter((record) => refused.has(idOf(record))));
  return refused;
}

export type SyncResult = { refusedIds: Set<string> } | 'not-run';

async function syncOnce(): Promise<SyncResult> {
  const permission = await readPermission();
  if (!useSettings.getState().hasChosenPlace) return 'not-run';
  const pendingIds = new Set(await scheduler.pendingIds());
  const now = Date.now();
  catchUp(pendingIds, now);
  const { wanted, stale } = compare(pendingIds, now);
  tellOfEarlyRings(now);
  tellOfLost(stale, now);
  await cancel(stale);
  if (permission === 'granted') return { refusedIds: await schedule(wanted, pendingIds) };

  // Alarms that are still right stay, so that they ring if notifications are turned on again from outside the app.
  const times = new Map(wanted.map(({ id, fireAt }) => [id, fireAt]));
  await cancel(scheduledRecords().filter((record) => (times.get(idOf(record)) ?? record.fireAt) !== record.fireAt));
  return 'not-run';
}

export const cancelLaterSync = (): void => clearTimeout(timer);

/** Any sync that starts meanwhile takes this one's place. */
export function syncRemindersAfter(delay: number): void {
  cancelLaterSync();
  timer = setTimeout(syncReminders, delay);
}

/** Syncs run one at a time, so that two at once do no more than one. */
export function syncReminders(): Promise<SyncResult> {
  cancelLaterSync();
  const result = latest.then(syncOnce).catch((): SyncResult => 'not-run');
  latest = result;
  return result;
}
