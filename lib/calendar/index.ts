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
} from './calendar';
export { type ChhathDay, chhathIn, nextChhathYear } from './chhath';
export { monthStart, rangeOfMonth, weeksOfMonth } from './months';
