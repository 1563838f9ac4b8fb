export { type Ekadashi, EKADASHI_KEYS, ekadashisIn, fastsOf } from './ekadashi';
export {
  CHHATH_KEYS,
  type FestivalKey,
  type KeyMoment,
  LUNAR_FESTIVALS,
  type ObservanceType,
  RECURRING_VRATS,
  SOLAR_FESTIVALS,
} from './festival-table';
export { calculatedBetween, festivalsIn } from './festivals';
export { type KeyTime, keyTimeOf } from './key-times';
export {
  anchorDateOf,
  byDate,
  type DateRange,
  fallsIn,
  lastDateOf,
  type ObservanceKey,
  type Occurrence,
  occurrenceId,
} from './occurrence';
export { shownParan, type Vrat } from './paran';
