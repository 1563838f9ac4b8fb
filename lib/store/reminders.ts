import { create } from 'zustand';
import type { Permission } from '@/lib/device/reminder-scheduler';
import {
  type Candidate,
  isWanted,
  reminderKey,
  type ReminderRef,
  type ReminderSettings,
  ringTimeOf,
} from '@/lib/reminders';
import { type Reminder, REMINDERS, type SavedReminders } from '@/lib/saved/reminders';
import { currentCalendar } from './calendar';
import { useClock } from './clock';
import { useSettings } from './settings';

export const useReminders = create<SavedReminders>(() => REMINDERS.empty());
export const usePermission = create<{ permission: Permission }>(() => ({ permission: 'undetermined' }));

export const useIsAllowed = (): boolean => usePermission(({ permission }) => permission === 'granted');
export const useIsDenied = (): boolean => usePermission(({ permission }) => permission === 'denied');

/** A bell looks set only if it will ring. */
export function useIsReminderOn(ref: ReminderRef): boolean {
  const prefs = useSettings((settings) => settings.reminderPrefs);
  const isAllowed = useIsAllowed();
  return useReminders(({ choices }) => isWanted(ref, prefs, choices)) && isAllowed;
}

export const hasRung = (records: Reminder[], ref: ReminderRef, now: number): boolean =>
  records.some(
    (record) =>
      reminderKey(record) === reminderKey(ref) && record.status !== 'cancelled' && Date.parse(record.fireAt) <= now,
  );

export function useCanStillRing(candidate: Candidate): boolean {
  const records = useReminders((reminders) => reminders.records);
  return useClock(({ now }) => ringTimeOf(candidate, now, hasRung(records, candidate, now)) !== null);
}

export function currentReminderSettings(): ReminderSettings {
  const { reminderPrefs, bellLeadMinutes } = useSettings.getState();
  return { calendar: currentCalendar(), prefs: reminderPrefs, leadMinutes: bellLeadMinutes };
}
