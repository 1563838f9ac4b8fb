export * from './feed/feed-error';
export { type FeedEntry, feedEntriesOf } from './feed/feed-shapes';
export { type FeedReading, mergeRemote, type Observance, readFeed } from './feed/remote-observances';
export { foldText } from './fold-text';
export { clearWindowsOf, findTimes, type Hours, longestClearDaytime } from './muhurat/clear-windows';
export * from './muhurat/overlaps';
export { reasonNames, type Stretch } from './muhurat/stretches';
export * from './muhurat/verdict';
export * from './muhurat/window-refs';
export * from './muhurat/windows';
export * from './observances/calendar';
export * from './observances/chhath';
export { type Ekadashi, type EkadashiKey, ekadashisIn, fastsOf } from './observances/ekadashi';
export type { FestivalKey, KeyMoment, ObservanceType, RecurringKey } from './observances/festival-table';
export { festivalsIn } from './observances/festivals';
export * from './observances/key-times';
export { type DateRange, fallsIn, lastDateOf, type ObservanceKey, type Occurrence } from './observances/occurrence';
export { shownParan, type Vrat } from './observances/paran';
export {
  type Candidate,
  candidateOf,
  observanceCandidate,
  paranCandidate,
  type ReminderSettings,
  ringTimeOf,
} from './reminders/candidates';
export * from './reminders/follow-city';
export * from './reminders/plan';
export * from './reminders/preferences';
export * from './spans';
export * from './today';
export * from './read-date';
export * from './months';
