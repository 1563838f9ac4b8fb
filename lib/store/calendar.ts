import { useMemo } from 'react';
import { create } from 'zustand';
import { fetchCalendar } from '@/lib/device/calendar-feed';
import { istDateAt, yearOf } from '@/lib/engine';
import { type Calendar, FeedError, mergeRemote, type Observance, readFeed } from '@/lib/rules';
import { currentLocation, currentWords, useLocation, useSettings } from './settings';
import { showToast } from './toast';

export const useFeed = create<{ remote: Observance[]; isRefreshing: boolean }>(() => ({
  remote: [],
  isRefreshing: false,
}));

export const currentCalendar = (): Calendar => ({ place: currentLocation(), remote: useFeed.getState().remote });

export function useCalendar(): Calendar {
  const place = useLocation();
  const remote = useFeed((feed) => feed.remote);
  return useMemo(() => ({ place, remote }), [place, remote]);
}

/** On any failure, the saved entries and the time of the last refresh stay as they were. */
export async function refreshCalendar(): Promise<void> {
  if (useFeed.getState().isRefreshing) return;
  useFeed.setState({ isRefreshing: true });
  try {
    const entries = await fetchCalendar(yearOf(istDateAt(Date.now())));
    const refreshedAt = new Date().toISOString();
    const { observances, skipped, ambiguous } = readFeed(entries, refreshedAt);
    useFeed.setState(({ remote }) => ({ remote: mergeRemote(remote, observances) }));
    useSettings.setState({ lastCalendarRefresh: refreshedAt });
    const { refresh } = currentWords();
    showToast(
      [refresh.done, skipped && refresh.skipped(skipped), ambiguous && refresh.ambiguous(ambiguous)]
        .filter(Boolean)
        .join(' '),
    );
  } catch (error) {
    showToast(currentWords().refresh.problems[error instanceof FeedError ? error.problem : 'offline']);
  } finally {
    useFeed.setState({ isRefreshing: false });
  }
}
