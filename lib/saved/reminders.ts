import * as z from 'zod/mini';
import type { ReminderNotice } from '@/lib/device/reminder-scheduler';
import { REMINDER_TYPES, type ReminderChoice } from '@/lib/rules';
import { type Format, instantSchema } from './format';

export type Reminder = ReminderNotice & {
  refId: string;
  scheduledNotificationId: string;
  status: 'scheduled' | 'fired' | 'cancelled';
};

/** `choices` are what the user asked for; `records` are what the device was last told. */
export type SavedReminders = { choices: ReminderChoice[]; records: Reminder[] };

const refShape = { type: z.enum(REMINDER_TYPES), refId: z.string().check(z.regex(/^\d{4}-\d\d-\d\d/)) };

const choiceSchema = z.object({ ...refShape, on: z.boolean() });

const reminderSchema = z.object({
  ...refShape,
  id: z.string(),
  fireAt: instantSchema,
  scheduledNotificationId: z.string(),
  status: z.enum(['scheduled', 'fired', 'cancelled']),
  title: z.string(),
  body: z.string(),
  route: z.string().check(z.startsWith('/')),
});

export const REMINDERS: Format<SavedReminders> = {
  name: 'reminders',
  empty: () => ({ choices: [], records: [] }),
  read(data, { fields, records }) {
    const stored = fields(data);
    return { choices: records(choiceSchema, stored.choices), records: records(reminderSchema, stored.records) };
  },
};
