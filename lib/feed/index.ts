export { aliasesOf } from './aliases';
export { FeedError, type FeedProblem } from './feed-error';
export { type FeedRecord, readFeed, wellFormed, withoutBareRule } from './feed-records';
export { feedEntriesOf, type FeedEntry } from './feed-shapes';
export { FEED_REACH_DAYS, overlayFeed } from './overlay';
export { mergeRemote, yearToFetch } from './saved-records';
