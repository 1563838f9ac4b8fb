export {
  type Calendar,
  comingFamilyDays,
  coverageOn,
  isCovered,
  observanceById,
  observancesBetween,
  observancesOn,
} from './calendar';
export {
  CHHATH_SEASONS,
  type ChhathDay,
  chhathIn,
  type ChhathSeason,
  chhathSeasonOf,
  nearChhathSeason,
  nextArghya,
  nextChhathYear,
} from './chhath';
export { carriedOverTo, highlightsOn } from './day-highlights';
export { ekadashiNear, type EkadashiOccurrence, hasEkadashi } from './ekadashi';
export { monthStart, rangeOfMonth, weeksOfMonth } from './months';
export { runOf } from './runs';
export { comingUp, monthlyVratIn, nextOfEach, upcomingObservances } from './upcoming';
