// What bells, toggles and switches do.
import { istDateAt } from '@/lib/engine';
import { dateAndTime } from '@/lib/i18n';
import {
  bellRefOf,
  type BellTarget,
  candidateOf,
  isScheduled,
  markOf,
  markTestOf,
  nextRingTime,
  type Reminder,
  type ReminderChoice,
  reminderKey,
  type ReminderPrefs,
  type ReminderRef,
  type ReminderType,
  timeOf,
  withChoice,
} from '@/lib/reminders';
import { notificationIdOf } from './reminder-notices';
import { ensurePermission } from './reminder-permission';
import { syncReminders } from './reminder-sync';
import { currentReminderSettings, useReminders } from './reminders';
import { currentLocation, useSettings } from './settings';
import { showToast } from './toast';
import { currentWords } from './words';

/** Past choices are dropped by count and not by date, so that a wrong clock cannot erase future ones. */
const MOST_PAST_CHOICES = 200;

function withoutOldest(choices: ReminderChoice[]): ReminderChoice[] {
  const today = istDateAt(Date.now());
  const oldest = choices.filter(({ refId }) => refId < today).slice(0, -MOST_PAST_CHOICES);
  return choices.filter((choice) => !oldest.includes(choice));
}

/** Returns a function that takes back this change and no other. */
function setChoices(next: ReminderChoice[]): () => void {
  const before = useReminders.getState().choices;
  const added = next.filter((choice) => !before.includes(choice));
  const removed = before.filter((choice) => !next.includes(choice));
  useReminders.setState({ choices: withoutOldest(next) });
  return () =>
    useReminders.setState(({ choices }) => ({
      choices: [...choices.filter((choice) => !added.includes(choice)), ...removed],
    }));
}

/** An alarm that was held after damage goes like any other once the user speaks of it. */
function release(isMeant: (record: Reminder) => boolean): void {
  const { records } = useReminders.getState();
  if (!records.some((record) => record.isHeld && isMeant(record))) return;
  useReminders.setState({
    records: records.map((record) => (isMeant(record) ? { ...record, isHeld: false } : record)),
  });
}

/** Resolves to what the user should be told, unless they have been told already. */
async function turnOn(ref: ReminderRef): Promise<string | undefined> {
  const t = currentWords();
  const { outcomes } = t.reminders;
  if (ref.type === 'muhurat' && !useSettings.getState().reminderPrefs.muhurat.enabled) return outcomes.silenced;
  if (!(await ensurePermission())) return undefined;
  // The marks must be up to date, or one that has just rung would be counted after they are cleared.
  if (useReminders.getState().records.some((record) => isScheduled(record) && timeOf(record) <= Date.now()))
    await syncReminders();
  const settings = currentReminderSettings();
  const candidate = candidateOf(ref, settings);
  const ringsAt = candidate && nextRingTime(candidate, settings, Date.now());
  if (!candidate || ringsAt === undefined) return outcomes.tooLate;

  // Asking again for one that has rung is a new request.
  const isItsMark = markTestOf(candidate, settings.calendar);
  const { rung } = useReminders.getState();
  if (rung.some(isItsMark)) useReminders.setState({ rung: rung.filter((entry) => !isItsMark(entry)) });
  const undo = setChoices(withChoice(candidate, true, settings));
  const result = await syncReminders();
  if (result === 'not-run' || result.refusedIds.has(notificationIdOf(candidate))) {
    undo();
    return outcomes.failed;
  }
  const mark = markOf(candidate);
  const isOnDevice = useReminders
    .getState()
    .records.some((record) => isScheduled(record) && record.marks.includes(mark));
  return outcomes[isOnDevice ? 'set' : 'kept'](dateAndTime(t, ringsAt, istDateAt(Date.now())));
}

async function turnOff(ref: ReminderRef): Promise<void> {
  const { app, reminders } = currentWords();
  const settings = currentReminderSettings();
  const candidate = candidateOf(ref, settings);
  const isIt = (other: ReminderRef): boolean => reminderKey(other) === reminderKey(ref);
  const next = candidate ? withChoice(candidate, false, settings) : settings.choices.filter((choice) => !isIt(choice));
  const wasHeld = useReminders.getState().records.some((record) => record.isHeld && isIt(record));
  release(isIt);
  const undo = setChoices(next);
  await syncReminders();
  // No choice stood behind a held alarm, so taking back its removal means asking for it.
  const onPress = wasHeld ? () => setReminder(ref, true) : undo;
  showToast(reminders.outcomes.removed, { label: app.undo, onPress });
}

export async function setReminder(ref: ReminderRef, on: boolean): Promise<void> {
  if (!on) return turnOff(ref);
  const outcome = await turnOn(ref);
  if (outcome) showToast(outcome);
}

export const setBell = (target: BellTarget, on: boolean): Promise<void> =>
  setReminder({ type: 'muhurat', refId: bellRefOf(target, currentLocation()) }, on);

export function setReminderPref(type: ReminderType, change: Partial<ReminderPrefs[ReminderType]>): void {
  useSettings.setState(({ reminderPrefs }) => ({
    reminderPrefs: { ...reminderPrefs, [type]: { ...reminderPrefs[type], ...change } },
  }));
}

/** A switch leaves alone what was set by hand, either way. */
export async function setReminderType(type: ReminderType, enabled: boolean): Promise<void> {
  if (enabled && !(await ensurePermission())) return;
  if (!enabled) release((record) => record.type === type);
  setReminderPref(type, { enabled });
  await syncReminders();
}

export async function allowReminders(): Promise<void> {
  if (await ensurePermission()) await syncReminders();
}
