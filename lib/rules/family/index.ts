export {
  comingFamilyDates,
  type FamilyDate,
  familyDatesBetween,
  familyDatesIn,
  lunarYearFrom,
  type NextFamilyDate,
  nextFamilyDates,
} from './family-dates';
export {
  FAMILY_KINDS,
  type FamilyDay,
  type FamilyKind,
  isSameFamilyDay,
  type LunarDate,
  MOST_FAMILY_DAYS,
  MOST_NAME_CHARACTERS,
  type NameProblem,
  nameProblemOf,
  type Origin,
  tidyName,
} from './family-day';
export { amantaMonthOf, lunarDateOf, monthInSystem, tithisOnDate } from './lunar-date';
