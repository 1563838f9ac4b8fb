// Named exports, since `export *` would load every module at start.
export { FeedError, type FeedProblem } from './feed/feed-error';
export { type FeedEntry, feedEntriesOf } from './feed/feed-shapes';
export { type FeedReading, mergeRemote, type Observance, readFeed } from './feed/remote-observances';
export { foldText } from './fold-text';
export { clearWindowsOf, findTimes, type Hours, longestClearDaytime } from './muhurat/clear-windows';
export { type Overlap, overlapsOf } from './muhurat/overlaps';
export { reasonNames, type Stretch } from './muhurat/stretches';
export { type Verdict, verdictAt } from './muhurat/verdict';
export { type BellWindow, clearWindowRef, windowOfRef, windowRef } from './muhurat/window-refs';
export {
  type Choghadiya,
  dayWindows,
  type Hora,
  isBadPeriod,
  kindOfWindow,
  type Quality,
  rahukaalOf,
  type TimeWindow,
  type WindowKind,
  type WindowName,
} from './muhurat/windows';
export {
  type Calendar,
  coverageOn,
  ekadashiNear,
  type EkadashiOccurrence,
  hasEkadashi,
  isCovered,
  observanceById,
  observancesBetween,
  paranClosesAt,
  upcomingObservances,
} from './observances/calendar';
export { type ChhathDay, chhathIn, nextChhathYear } from './observances/chhath';
export { type Ekadashi, type EkadashiKey, ekadashisIn, fastsOf } from './observances/ekadashi';
export type { FestivalKey, KeyMoment, ObservanceType, RecurringKey } from './observances/festival-table';
export { festivalsIn } from './observances/festivals';
export { type KeyTime, keyTimeOf } from './observances/key-times';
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
export { choicesAfterMove } from './reminders/follow-city';
export { type PlannedReminder, planReminders } from './reminders/plan';
export {
  hasDeliveryTime,
  isDaily,
  isWanted,
  LEAD_MINUTES,
  type LeadMinutes,
  REMINDER_TYPES,
  type ReminderChoice,
  reminderKey,
  type ReminderPrefs,
  type ReminderRef,
  type ReminderType,
} from './reminders/preferences';
export {
  daytimeOf,
  holds,
  lengthOf,
  middleOfMinute,
  nearestMinute,
  nightOf,
  overlaps,
  shared,
  startOfMinute,
} from './spans';
export { isNearIndia, isPolar, runningElement, todayAt } from './today';
export { readDate } from './read-date';
export { monthStart, rangeOfMonth, weeksOfMonth } from './months';
