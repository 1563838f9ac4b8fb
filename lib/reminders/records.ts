// What the device was told, and what became of it.
import { DAY, HOUR, MINUTE } from '@/lib/engine';
import type { Rung } from './marks';
import { PLAN_DAYS } from './plan';
import type { ReminderRef } from './preferences';

/** What a scheduler is given. `id` is the notification's, and `route` is the screen that a tap opens. */
export type ReminderNotice = ReminderRef & { id: string; fireAt: string; title: string; body: string; route: string };

/** Its `id` is a uuid, and the notice's own is `scheduledNotificationId`. */
export type Reminder = ReminderNotice & {
  scheduledNotificationId: string;
  status: 'scheduled' | 'fired' | 'cancelled';
  /** What its ringing settles. */
  marks: string[];
  /** A record is saved before the device is told, and this is false until the device has answered. */
  isConfirmed: boolean;
  /** It was on the device when saved data was lost, so it stays although nothing now asks for it. */
  isHeld: boolean;
};

export type History = { rung: Rung[]; records: Reminder[] };

export const isScheduled = ({ status }: Reminder): boolean => status === 'scheduled';
export const timeOf = ({ fireAt }: { fireAt: string }): number => Date.parse(fireAt);

/** Marks are dropped by count and not by date, so that a wrong clock cannot erase them. */
const MOST_MARKS = 400;
const KEEP_PAST_RECORDS_FOR = 3 * DAY;

/** The device's clock and ours can differ this much about the instant of a ring. */
const RINGING_TIME = MINUTE;
/** Without the exact-alarm permission, Android can deliver this late. */
const LATEST_DELIVERY = HOUR;

export const isRinging = (record: Reminder, now: number): boolean =>
  timeOf(record) <= now && now < timeOf(record) + RINGING_TIME;
export const mayStillArrive = (record: Reminder, now: number): boolean =>
  timeOf(record) <= now && now < timeOf(record) + LATEST_DELIVERY;

/** A mark for one of the coming weeks was made while the clock ran ahead. */
export const rangAhead = (entry: Rung, now: number): boolean =>
  timeOf(entry) > now + RINGING_TIME && timeOf(entry) <= now + PLAN_DAYS * DAY;

export const marksLeftBy = (records: Reminder[]): Rung[] =>
  records.flatMap(({ marks, fireAt }) => marks.map((mark) => ({ mark, fireAt })));

/**
 * A device lists a notice until it delivers it, so the list says what has rung better than the clock does. One that
 * is gone before its time rang while the clock was ahead, if all before it are gone too and a later one remains.
 * Otherwise the device has lost it, and it is put back.
 */
export function settle(history: History, pendingIds: Set<string>, now: number): History {
  const scheduled = history.records.filter(isScheduled);
  const isPending = (record: Reminder): boolean => pendingIds.has(record.scheduledNotificationId);
  const firstPending = Math.min(...scheduled.filter(isPending).map(timeOf));
  const hasFired = (record: Reminder): boolean =>
    timeOf(record) <= now || (record.isConfirmed && Number.isFinite(firstPending) && timeOf(record) < firstPending);
  const fired = scheduled.filter((record) => !isPending(record) && hasFired(record));

  const records = history.records
    .map((record): Reminder => (fired.includes(record) ? { ...record, status: 'fired' } : record))
    .filter((record) => isScheduled(record) || timeOf(record) > now - KEEP_PAST_RECORDS_FOR);
  if (fired.length === 0 && records.length === history.records.length) return history;
  return { rung: [...history.rung, ...marksLeftBy(fired)].slice(-MOST_MARKS), records };
}
