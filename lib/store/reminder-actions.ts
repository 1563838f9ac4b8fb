// What bells, toggles and switches do.
import { scheduler } from '@/lib/device/notifications';
import { istDateAt } from '@/lib/engine';
import { dateAndTime } from '@/lib/i18n';
import {
  candidateOf,
  type ReminderChoice,
  reminderKey,
  type ReminderPrefs,
  type ReminderRef,
  type ReminderType,
  ringTimeOf,
} from '@/lib/reminders';
import { syncReminders } from './reminder-sync';
import { currentReminderSettings, hasRung, usePermission, useReminders } from './reminders';
import { useSettings } from './settings';
import { showToast } from './toast';
import { currentWords } from './words';

/** Past choices are dropped by count and not by date, so that a wrong clock cannot erase future ones. */
const MOST_PAST_CHOICES = 200;

let asking: Promise<boolean> | undefined;

async function askPermission(): Promise<boolean> {
  const t = currentWords();
  try {
    await scheduler.prepare(t.reminders.title);
    const status = await scheduler.permissionStatus();
    const permission = status === 'undetermined' ? await scheduler.requestPermission() : status;
    usePermission.setState({ permission });
    if (permission !== 'granted') showToast(t.reminders.denied);
    return permission === 'granted';
  } catch {
    showToast(t.reminders.outcomes.failed);
    return false;
  }
}

/** A double tap shares one prompt. */
const ensurePermission = (): Promise<boolean> => (asking ??= askPermission().finally(() => (asking = undefined)));

function choose({ type, refId }: ReminderRef, on: boolean): void {
  const today = istDateAt(Date.now());
  const others = useReminders.getState().choices.filter((choice) => choice.type !== type || choice.refId !== refId);
  const past = others.filter((choice) => choice.refId < today).slice(-MOST_PAST_CHOICES);
  // "Off" needs saying only where the type's switch would otherwise cover it.
  const isCovered = type !== 'muhurat' && useSettings.getState().reminderPrefs[type].enabled;
  const own: ReminderChoice[] = on || isCovered ? [{ type, refId, on }] : [];
  useReminders.setState({ choices: [...past, ...others.filter((choice) => choice.refId >= today), ...own] });
}

/** Null once it is too late to ask. */
function nextRingTime(ref: ReminderRef, now: number): number | null {
  const candidate = candidateOf(ref, currentReminderSettings());
  return candidate ? ringTimeOf(candidate, now, hasRung(useReminders.getState().records, ref, now)) : null;
}

/** Resolves to what the user should be told, unless they have been told already. */
async function turnOn(ref: ReminderRef): Promise<string | undefined> {
  const t = currentWords();
  const { outcomes } = t.reminders;
  if (ref.type === 'muhurat' && !useSettings.getState().reminderPrefs.muhurat.enabled) return outcomes.silenced;
  if (!(await ensurePermission())) return undefined;
  const ringsAt = nextRingTime(ref, Date.now());
  if (ringsAt === null) return outcomes.tooLate;

  choose(ref, true);
  const result = await syncReminders();
  const key = reminderKey(ref);
  if (result === 'not-run' || result.failedKeys.has(key)) {
    choose(ref, false);
    return outcomes.failed;
  }
  const isScheduled = useReminders
    .getState()
    .records.some((each) => reminderKey(each) === key && each.status === 'scheduled');
  return outcomes[isScheduled ? 'set' : 'kept'](dateAndTime(t, ringsAt, istDateAt(Date.now())));
}

async function turnOff(ref: ReminderRef): Promise<string> {
  choose(ref, false);
  await syncReminders();
  return currentWords().reminders.outcomes.removed;
}

export async function setReminder(ref: ReminderRef, on: boolean): Promise<void> {
  const outcome = await (on ? turnOn(ref) : turnOff(ref));
  if (outcome) showToast(outcome);
}

export function setReminderPref(type: ReminderType, change: Partial<ReminderPrefs[ReminderType]>): void {
  useSettings.setState(({ reminderPrefs }) => ({
    reminderPrefs: { ...reminderPrefs, [type]: { ...reminderPrefs[type], ...change } },
  }));
}

export async function setReminderType(type: ReminderType, enabled: boolean): Promise<void> {
  if (enabled && !(await ensurePermission())) return;
  // A switch speaks for every occurrence, except that silenced bells are kept for later.
  if (type !== 'muhurat') {
    useReminders.setState(({ choices }) => ({
      choices: choices.filter((choice) => choice.type !== type || (enabled && choice.on)),
    }));
  }
  setReminderPref(type, { enabled });
  await syncReminders();
}
