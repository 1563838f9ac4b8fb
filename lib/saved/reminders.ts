import * as v from 'valibot';
import type { ReminderNotice } from '@/lib/device/reminder-scheduler';
import { REMINDER_TYPES, type ReminderChoice } from '@/lib/reminders';
import { type Format, instantSchema } from './format';

export type Reminder = ReminderNotice & {
  refId: string;
  scheduledNotificationId: string;
  status: 'scheduled' | 'fired' | 'cancelled';
};

/** `choices` are what the user asked for; `records` are what the device was last told. */
export type SavedReminders = { choices: ReminderChoice[]; records: Reminder[] };

const refShape = { type: v.picklist(REMINDER_TYPES), refId: v.pipe(v.string(), v.regex(/^\d{4}-\d\d-\d\d/)) };

const choiceSchema = v.object({ ...refShape, on: v.boolean() });

const reminderSchema = v.object({
  ...refShape,
  id: v.string(),
  fireAt: instantSchema,
  scheduledNotificationId: v.string(),
  status: v.picklist(['scheduled', 'fired', 'cancelled']),
  title: v.string(),
  body: v.string(),
  route: v.pipe(v.string(), v.startsWith('/')),
});

export const REMINDERS: Format<SavedReminders> = {
  name: 'reminders',
  empty: () => ({ choices: [], records: [] }),
  read(data, { fields, records }) {
    const stored = fields(data);
    return { choices: records(choiceSchema, stored.choices), records: records(reminderSchema, stored.records) };
  },
};
