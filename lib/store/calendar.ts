import { create } from 'zustand';
import type { Calendar } from '@/lib/calendar';
import { fetchCalendar } from '@/lib/device/calendar-feed';
import { istDateAt, yearOf } from '@/lib/engine';
import { FeedError, type FeedRecord, mergeRemote, readFeed } from '@/lib/feed';
import { useFamily, useFamilyDays } from './family';
import { currentHousehold, useHousehold } from './household';
import { currentLocation, useLocation, useSettings } from './settings';
import { showToast } from './toast';
import { currentWords } from './words';

export const useFeed = create<{ remote: FeedRecord[]; isRefreshing: boolean }>(() => ({
  remote: [],
  isRefreshing: false,
}));

export function currentCalendar(): Calendar {
  const calendar = {
    place: currentLocation(),
    household: currentHousehold(),
    remote: useFeed.getState().remote,
    familyDays: useFamily.getState().days,
  };
  return calendar;
}

export function useCalendar(): Calendar {
  const calendar = {
    place: useLocation(),
    household: useHousehold(),
    remote: useFeed((feed) => feed.remote),
    familyDays: useFamilyDays(),
  };
  return calendar;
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
