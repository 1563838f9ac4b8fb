// Each folder's own index names its exports, so that a module loads only when it is first used.
export * from './muhurat';
export * from './observances';
export * from './planning';
export {
  AVOIDABLE_PERIODS,
  type AvoidablePeriod,
  DEFAULT_HOUSEHOLD,
  type Household,
  MONTH_SYSTEMS,
  MONTHLY_VRATS,
  type MonthlyVrat,
  type MonthSystem,
  type Tradition,
  TRADITIONS,
} from './household';
export { daytimeOf, holds, lengthOf, middleOfMinute, nearestMinute, nightOf, overlaps, startOfMinute } from './spans';
export { isNearIndia, isPolar, runningElement, todayAt } from './today';
