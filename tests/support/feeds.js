// Small feeds, and the calendar that results from them.
import { observancesBetween } from '@/lib/calendar';
import { feedEntriesOf, readFeed } from '@/lib/feed';
import { NEW_DELHI } from './examples';

const RELIGIOUS = 'Religional Festival';

export const NESTED_FEED = {
  2027: {
    'January 2027': {
      'January 1, 2027, Friday': { event: 'English New Year', type: RELIGIOUS, extras: '' },
      'January 15, 2027, Friday': { event: 'Pongal', type: RELIGIOUS, extras: 'A harvest festival' },
      'January 26, 2027, Tuesday': { event: 'Republic Day', type: 'Government Holiday', extras: '' },
    },
    'August 2027': {
      'August 15, 2027, Sunday': { event: 'Eid-e-Milad', type: RELIGIOUS, extras: '' },
      'August 17, 2027, Tuesday': { event: 'Rakhi', type: 'Government Holiday', extras: 'Shravana, Shukla Purnima' },
    },
  },
};

export const plainFeed = (...entries) =>
  entries.map(([date, name, type = 'festival', description = '']) => ({ date, name, type, description }));

export const readReply = (json) =>
  readFeed(feedEntriesOf(typeof json === 'string' ? json : JSON.stringify(json)), '2027-01-06T00:00:00.000Z');

export const calendarWith = (feed, changes) => ({ place: NEW_DELHI, remote: readReply(feed).observances, ...changes });

export const listed = (feed, from = '2027-01-01', to = '2028-12-31') =>
  observancesBetween({ from, to }, calendarWith(feed));
