// When saved data is lost, the alarms on the device are the best record of what the user asked for.
import {
  candidateOf,
  isScheduled,
  isWanted,
  markOf,
  planReminders,
  refOfKey,
  ringTimesOf,
  withChoice,
} from '@/lib/reminders';
import { FAMILY } from '@/lib/saved/family';
import { OBSERVANCES } from '@/lib/saved/observances';
import { REMINDERS } from '@/lib/saved/reminders';
import { SETTINGS } from '@/lib/saved/settings';
import { troubleOf } from './persistence';
import { notificationIdOf } from './reminder-notices';
import { currentReminderSettings, useReminders } from './reminders';

/** A plan made from what is left would cancel alarms that the user still wants, so they are held. */
export function holdAlarmsAfterDamage(): void {
  const { records } = useReminders.getState();
  if (![SETTINGS, REMINDERS, OBSERVANCES, FAMILY].some(troubleOf) || !records.some(isScheduled)) return;
  useReminders.setState({ records: records.map((record) => ({ ...record, isHeld: isScheduled(record) })) });
}

/** An alarm's id names its subject, so one that nothing asks for gives back the choice that was lost. */
export function restoreChoicesOf(alarmIds: string[]): void {
  let settings = currentReminderSettings();
  const { choices } = settings;
  for (const ref of alarmIds.flatMap((id) => refOfKey(id) ?? [])) {
    const candidate = candidateOf(ref, settings);
    if (candidate && !isWanted(candidate, settings))
      settings = { ...settings, choices: withChoice(candidate, true, settings) };
  }
  if (settings.choices !== choices) useReminders.setState({ choices: settings.choices });
}

/** Without the marks, one whose usual time has passed and that the device does not hold must be taken as rung. */
export function restoreMarks(pendingIds: Set<string>, now: number): void {
  const settings = currentReminderSettings();
  const { rung } = useReminders.getState();
  const restored = planReminders({ ...settings, now, rung, capacity: Infinity }).reminders.flatMap((planned) => {
    const [usual] = ringTimesOf(planned, settings);
    const mayHaveRung = usual <= now && !pendingIds.has(notificationIdOf(planned));
    return mayHaveRung ? [{ mark: markOf(planned), fireAt: new Date(usual).toISOString() }] : [];
  });
  if (restored.length > 0) useReminders.setState({ rung: [...rung, ...restored] });
}
