// Reads the refs that version 0.1.0 stored.
import type { Calendar } from '@/lib/calendar';
import { addDays, dayNumberOf, istDateAt, weekdayOf } from '@/lib/engine';
import { DEFAULT_HOUSEHOLD } from '@/lib/rules';
import { ALWAYS, clearRef } from './bell-refs';
import { sideOf } from './candidates';
import { idOfRef, occurrenceOf, partOfRef } from './observance-refs';
import { isEve, type ReminderChoice, reminderKey, type ReminderRef } from './preferences';

/**
 * It named a clear window by its position among the day's stretches, which then depended on the weekday alone. These
 * are the solar marks of each position, Sunday to Saturday, and no later rule changes them.
 */
const CLEAR_WINDOWS: Record<string, string>[] = [
  { 2: '30-60', 4: '75-90', 6: '120-150', 9: '195-210', 11: '225-255' },
  { 0: '0-15', 2: '30-45', 4: '60-64', 6: '90-120', 9: '165-180', 11: '195-225' },
  { 1: '45-60', 3: '135-150', 5: '165-195' },
  { 0: '0-15', 3: '105-120', 5: '135-165', 8: '210-225' },
  { 2: '56-75', 4: '105-135', 7: '180-195', 9: '210-240' },
  { 2: '30-45', 4: '60-75', 8: '150-165', 10: '180-210' },
  { 1: '15-30', 3: '56-64', 6: '90-105', 8: '120-135', 10: '150-180', 13: '225-240' },
];

function bellRef(old: string): string {
  const [date, kind, position, notBefore] = old.split('/');
  const marks = kind === 'clear' ? CLEAR_WINDOWS[weekdayOf(dayNumberOf(date))]?.[position] : undefined;
  if (!marks) return old;
  return clearRef(date, notBefore ? 'hours' : 'clear', marks, { ...ALWAYS, start: Number(notBefore) });
}

/** A Paran under the bare id followed the specification's date. Whose fast that is depends on the place. */
const SPEC_DAY = 'spec-day';

const isEkadashi = (refId: string): boolean => idOfRef(refId).endsWith('-ekadashi');

function refIdOf({ type, refId, on }: ReminderChoice): string {
  if (type === 'muhurat') return bellRef(refId);
  if (type === 'paran') return `${idOfRef(refId)}/${partOfRef(refId) === 'householder' ? 'smarta' : SPEC_DAY}`;
  // An Ekadashi's one reminder was counted from the Smartas' day.
  return on && isEkadashi(refId) ? `${refId}/smarta` : refId;
}

export const choiceFromFirstRelease = (old: ReminderChoice): ReminderChoice => ({ ...old, refId: refIdOf(old) });

/** The marks that one of its reminders leaves. Its record has no fast's date, so that is told from when it rings. */
export function marksFromFirstRelease({ type, refId }: ReminderRef, fireAt: number): string[] {
  const id = idOfRef(refId);
  const date = istDateAt(fireAt);
  if (type === 'paran') return [`paran ${id}/${addDays(date, -1)}`];
  if (!isEve(type)) return [reminderKey({ type, refId: type === 'muhurat' ? bellRef(refId) : refId })];
  return isEkadashi(id) ? [`eve ${id}/${date}`, `eve ${id}/${addDays(date, 1)}`] : [`eve ${id}`];
}

/** Finishes the migration once the place is known. It gives the same array back when there is nothing to do. */
export function withFastsNamed(choices: ReminderChoice[], calendar: Calendar): ReminderChoice[] {
  const isUnnamed = ({ refId }: ReminderChoice): boolean => partOfRef(refId) === SPEC_DAY;
  if (!choices.some(isUnnamed)) return choices;
  const bothDays = { ...calendar, household: DEFAULT_HOUSEHOLD };
  return choices.map((choice) => {
    if (!isUnnamed(choice)) return choice;
    const id = idOfRef(choice.refId);
    const fasts = occurrenceOf(id, bothDays)?.fasts ?? [];
    const fast = fasts.length > 1 ? fasts.find(({ isSpecDay }) => isSpecDay) : undefined;
    return { ...choice, refId: fast ? `${id}/${sideOf(fast)}` : id };
  });
}
