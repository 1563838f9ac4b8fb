import type { FeedProblem } from '@/lib/feed';

const entries = (count: number): string => `${count} ${count === 1 ? 'entry' : 'entries'}`;

export const refresh = {
  action: 'Refresh festival calendar',
  busy: 'Refreshing…',
  never: 'Not refreshed yet. Festivals are calculated on the phone even without it.',
  last: (when: string): string => `Last refreshed: ${when}`,
  done: 'Calendar refreshed.',
  skipped: (count: number): string => `Skipped ${entries(count)} that could not be read.`,
  ambiguous: (count: number): string => `In ${entries(count)}, the day and month could be either way round.`,
  problems: {
    offline: 'Offline – showing saved calendar.',
    'not-a-calendar': 'The reply was not a calendar; your Wi-Fi may need a login. Showing saved calendar.',
    'cut-off': 'The reply was cut off or damaged. Showing saved calendar.',
    'nothing-usable': 'The reply held no usable festival. Showing saved calendar.',
    'too-large': 'The reply was over 1 MB. Showing saved calendar.',
    'too-many': 'The reply had over 5,000 entries. Showing saved calendar.',
  } satisfies Record<FeedProblem, string>,
};
