export { clearWindowsDuring, clearWindowsWithin, longestClearDaytimeOf } from './clear-windows';
export { type ListedPeriod, listedPeriods, type PeriodList } from './listed-periods';
export { avoidedDuring, type Overlap, overlapsWith } from './overlaps';
export type { Avoided, AvoidedName, Caution, CautionName, ReasonName } from './precedence';
export { clipStretch, isClear, reasonNames, type Stretch, stretchesDuring } from './stretches';
export { type Verdict, verdictAt } from './verdict';
export {
  type BadPeriod,
  dayWindows,
  isBadPeriod,
  kindOfWindow,
  type Quality,
  rahukaalOf,
  type TimeWindow,
  type WindowKind,
  type WindowName,
} from './windows';
