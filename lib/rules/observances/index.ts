export { byDate, type DateRange, rangeOfYear, serialsAround } from './date-range';
export { EKADASHI_KEYS, ekadashisIn, type Fast, fastsIn, stageOfFast } from './ekadashi';
export { LUNAR_FESTIVALS } from './festival-table';
export { calculatedAround, festivalsIn, vratsIn } from './festivals';
export { keyTimesOf, paranTimeOf, type PujaWindow, pujaWindowsOf, timesOf } from './key-times';
export { type FestivalKey, type KeyFilter, MAJOR_FESTIVALS, OBSERVANCE_KEYS, type ObservanceKey } from './keys';
export { isFestival, isFollowed, isMajor, isPlainMonthly, isVrat, keysOfVrat, rankOf, switchesOf } from './kinds';
export { RECURRING_VRATS } from './monthly-table';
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
export { SOLAR_FESTIVALS } from './solar-table';
export type { KeyMoment, KeyTime } from './time-rules';
export type { ObservanceType, Run } from './tithi-rule';
