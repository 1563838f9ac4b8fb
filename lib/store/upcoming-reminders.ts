import { useMemo } from 'react';
import { reminderText } from '@/lib/i18n';
import { candidateOf, isDaily, isWanted, reminderKey } from '@/lib/reminders';
import { useCalendar } from './calendar';
import { useClock } from './clock';
import { useIsAllowed, useReminders } from './reminders';
import { reminderRoute, type Route } from './routes';
import { useSettings } from './settings';
import { useWords } from './words';

export type UpcomingReminder = { key: string; title: string; ringsAt: number; route: Route; isScheduled: boolean };

/** Those on the device, and those set by hand that are still too far off to be. Soonest first. */
export function useUpcomingReminders(): UpcomingReminder[] {
  const t = useWords();
  const calendar = useCalendar();
  const { choices, records } = useReminders();
  const prefs = useSettings((settings) => settings.reminderPrefs);
  const leadMinutes = useSettings((settings) => settings.bellLeadMinutes);
  const isAllowed = useIsAllowed();

  const all = useMemo(() => {
    const scheduled = records
      .filter(({ status }) => status === 'scheduled')
      .map((record) => ({
        ...record,
        key: reminderKey(record),
        // A daily one's own title says "Today", which is true only when it rings.
        title: isDaily(record.type) ? t.reminders.types[record.type][0] : record.title,
        route: record.route as Route,
        ringsAt: Date.parse(record.fireAt),
        isScheduled: true,
      }));
    const scheduledKeys = new Set(scheduled.map(({ key }) => key));
    const kept = choices
      .filter((choice) => isAllowed && isWanted(choice, prefs, choices) && !scheduledKeys.has(reminderKey(choice)))
      .flatMap((choice) => candidateOf(choice, { calendar, prefs, leadMinutes }) ?? [])
      .map((candidate) => ({
        key: reminderKey(candidate),
        title: reminderText(t, candidate, calendar.place).title,
        ringsAt: candidate.dueAt,
        route: reminderRoute(candidate),
        isScheduled: false,
      }));
    return [...scheduled, ...kept].sort((a, b) => a.ringsAt - b.ringsAt);
  }, [t, calendar, choices, records, prefs, leadMinutes, isAllowed]);

  // Selecting a count renders again only when one has rung, not every minute.
  return all.slice(useClock(({ now }) => all.filter(({ ringsAt }) => ringsAt <= now).length));
}
