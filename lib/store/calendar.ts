import { create } from 'zustand';
import type { Calendar } from '@/lib/calendar';
import { fetchCalendar } from '@/lib/device/calendar-feed';
import { istDateAt } from '@/lib/engine';
import { FeedError, type FeedRecord, mergeRemote, readFeed, yearToFetch } from '@/lib/feed';
import { OBSERVANCES } from '@/lib/saved/observances';
import { SETTINGS } from '@/lib/saved/settings';
import { useFamily, useFamilyDays } from './family';
import { currentHousehold, useHousehold } from './household';
import { save, whenSaved } from './persistence';
import { currentLocation, useLocation, useSettings } from './settings';
import { showToast } from './toast';
import { currentWords } from './words';

export const useFeed = create<{ remote: FeedRecord[]; isRefreshing: boolean }>(() => ({
  remote: [],
  isRefreshing: false,
}));

export const currentCalendar = (): Calendar => ({
  place: currentLocation(),
  household: currentHousehold(),
  remote: useFeed.getState().remote,
  familyDays: useFamily.getState().days,
});

export function useCalendar(): Calendar {
  const place = useLocation();
  const household = useHousehold();
  const remote = useFeed((feed) => feed.remote);
  const familyDays = useFamilyDays();
  return { place, household, remote, familyDays };
}

/** Resolves to what the user is told. Nothing is shown before storage has taken it. */
async function fetchAndSave(): Promise<string> {
  const entries = await fetchCalendar(yearToFetch(istDateAt(Date.now()), useFeed.getState().remote));
  const refreshedAt = new Date().toISOString();
  const { observances, skipped, ambiguous } = readFeed(entries, refreshedAt);
  const remote = mergeRemote(useFeed.getState().remote, observances);
  const { refresh } = currentWords();
  if (!(await save(OBSERVANCES, remote))) return refresh.notSaved;

  useFeed.setState({ remote });
  useSettings.setState({ lastCalendarRefresh: refreshedAt });
  if (!(await whenSaved(SETTINGS))) return refresh.timeNotSaved;
  const notes = [skipped && refresh.skipped(skipped), ambiguous && refresh.ambiguous(ambiguous)];
  return [refresh.done, ...notes.filter(Boolean)].join(' ');
}

/** If the reply is refused or cannot be saved, the saved entries and the time of the last refresh stay as they were. */
export async function refreshCalendar(): Promise<void> {
  if (useFeed.getState().isRefreshing) return;
  useFeed.setState({ isRefreshing: true });
  const message = await fetchAndSave().catch(
    (error) => currentWords().refresh.problems[error instanceof FeedError ? error.problem : 'offline'],
  );
  useFeed.setState({ isRefreshing: false });
  showToast(message);
}
