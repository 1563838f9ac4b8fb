export { dayPeriods, type Period, periodsOf } from './day-periods';
export { daysDuring, wholeDayOf } from './day-spans';
export { type Eclipse, eclipsesBetween, eclipsesDuring, eclipsesIn, eclipsesOnPage, sutakOf } from './eclipses';
export { PERIOD_KINDS, type PeriodKind } from './period-table';
export { ayanaOf, rituOf, type Season, type SeasonKind, seasonsBetween, seasonsOn } from './seasons';
