import * as v from 'valibot';
import {
  choiceFromFirstRelease,
  type History,
  marksFromFirstRelease,
  marksLeftBy,
  REF_ID_SHAPE,
  type Reminder,
  REMINDER_TYPES,
  type ReminderChoice,
  timeOf,
} from '@/lib/reminders';
import { type Format, instantSchema, type Migration } from './format';

/** `choices` are what the user asked for. They come first, as a document that is cut short loses its end. */
export type SavedReminders = { choices: ReminderChoice[]; hasAskedPermission: boolean } & History;

const refShape = { type: v.picklist(REMINDER_TYPES), refId: v.pipe(v.string(), v.regex(REF_ID_SHAPE)) };

const choiceSchema = v.object({ ...refShape, on: v.boolean() });

const rungSchema = v.object({ mark: v.string(), fireAt: instantSchema });

const firstRecordShape = {
  ...refShape,
  id: v.string(),
  fireAt: instantSchema,
  scheduledNotificationId: v.string(),
  status: v.picklist(['scheduled', 'fired', 'cancelled']),
  title: v.string(),
  body: v.string(),
  route: v.pipe(v.string(), v.startsWith('/')),
};

const recordSchema = v.object({
  ...firstRecordShape,
  marks: v.array(v.string()),
  isConfirmed: v.boolean(),
  isHeld: v.boolean(),
});

const fromFirstRelease: Migration = (data, { fields, records }): SavedReminders => {
  const stored = fields(data);
  const all = records(v.object(firstRecordShape), stored.records).map((record): Reminder => ({
    ...record,
    marks: marksFromFirstRelease(record, timeOf(record)),
    isConfirmed: false,
    isHeld: false,
  }));
  return {
    choices: records(choiceSchema, stored.choices).map(choiceFromFirstRelease),
    hasAskedPermission: false,
    rung: marksLeftBy(all.filter(({ status }) => status === 'fired')),
    records: all,
  };
};

export const REMINDERS: Format<SavedReminders> = {
  name: 'reminders',
  migrations: [fromFirstRelease],
  empty: () => ({ choices: [], hasAskedPermission: false, rung: [], records: [] }),
  read(data, { field, fields, records }) {
    const stored = fields(data);
    return {
      choices: records(choiceSchema, stored.choices),
      hasAskedPermission: field(v.boolean(), stored.hasAskedPermission, false),
      rung: records(rungSchema, stored.rung),
      records: records(recordSchema, stored.records),
    };
  },
};
