export { clearWindowsOf, longestClearDaytime } from './clear-windows';
export { type Overlap, overlapsOf } from './overlaps';
export { clipStretch, isClear, reasonNames, type Stretch, stretchesAcross, stretchesOf } from './stretches';
export { type Verdict, verdictAt } from './verdict';
export {
  dayWindows,
  isBadPeriod,
  kindOfWindow,
  type Quality,
  rahukaalOf,
  type TimeWindow,
  type WindowKind,
  type WindowName,
} from './windows';
