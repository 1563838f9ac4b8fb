export { byDate, type DateRange, rangeOfYear, serialsAround } from './date-range';
export { EKADASHI_KEYS, ekadashisIn, type Fast, fastsIn, stageOfFast } from './ekadashi';
export { calculatedAround, festivalsIn, vratsIn } from './festivals';
export { keyTimesOf, paranTimeOf, pujaWindowsOf, timesOf } from './key-times';
export { type FestivalKey, type KeyFilter, OBSERVANCE_KEYS, type ObservanceKey } from './keys';
export { isFestival, isFollowed, isMajor, isPlainMonthly, isVrat, keysOfVrat, rankOf, switchesOf } from './kinds';
export {
  anchorDateOf,
  fallsIn,
  lastDateOf,
  type Occurrence,
  occurrenceId,
  type OccurrenceType,
  splitByFast,
} from './occurrence';
export { oneRowEach, withPartners } from './one-row';
export { paranClosesAt, roundedInwards, shownParan, type Vrat } from './paran';
export { overlapsOfPrescribed } from './prescribed';
export { dayOn } from './remembered-sky';
export { shraddhDayOf, sunriseDayOf } from './selectors';
export type { KeyMoment, KeyTime } from './time-rules';
export type { Run } from './tithi-rule';
