import { create } from 'zustand';
import {
  type Bell,
  type Candidate,
  handSetCandidates,
  hasRung,
  isScheduled,
  isWanted,
  markOf,
  type ReminderSettings,
} from '@/lib/reminders';
import { REMINDERS, type SavedReminders } from '@/lib/saved/reminders';
import { currentCalendar, useCalendar } from './calendar';
import { useHasPassed } from './clock';
import { useSettings } from './settings';

export const useReminders = create<SavedReminders>(() => REMINDERS.empty());

export function currentReminderSettings(): ReminderSettings {
  const { reminderPrefs: prefs, bellLeadMinutes: leadMinutes } = useSettings.getState();
  return { calendar: currentCalendar(), prefs, leadMinutes, choices: useReminders.getState().choices };
}

export function useReminderSettings(): ReminderSettings {
  return {
    calendar: useCalendar(),
    prefs: useSettings((settings) => settings.reminderPrefs),
    leadMinutes: useSettings((settings) => settings.bellLeadMinutes),
    choices: useReminders((reminders) => reminders.choices),
  };
}

/** A sync may not have run since it rang, so a record whose time has come counts too. */
export function useHasRung(candidate: Candidate, { calendar }: ReminderSettings): boolean {
  const isMarked = useReminders(({ rung }) => hasRung(candidate, rung, calendar));
  const mark = markOf(candidate);
  const dueAt = useReminders(
    ({ records }) => records.find((each) => isScheduled(each) && each.marks.includes(mark))?.fireAt,
  );
  return useHasPassed(dueAt ? Date.parse(dueAt) : Infinity) || isMarked;
}

export type LitBell = Bell & { refId: string };

/** The bells that are set, by their moment. They are worked out once here, and not by each of a page's forty. */
export const useLitBells = create<{ bells: Map<number, LitBell> }>(() => ({ bells: new Map() }));

export function lightBells(): void {
  const settings = currentReminderSettings();
  const choices = settings.choices.filter(({ type }) => type === 'muhurat');
  if (choices.length === 0 && useLitBells.getState().bells.size === 0) return;
  const lit = handSetCandidates({ ...settings, choices }, Date.now()).flatMap((each) =>
    each.type === 'muhurat' && each.bell.isKept && isWanted(each, settings)
      ? [{ ...each.bell, refId: each.refId }]
      : [],
  );
  useLitBells.setState({ bells: new Map(lit.map((bell) => [bell.moment, bell])) });
}
