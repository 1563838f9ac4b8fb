export * from './civil-time';
export { computeDay, type Day, dayOf, type Paksh, pakshOf } from './day';
export { type EclipseSighting, sightingsNear } from './eclipse-sighting';
export { type DayElement, type Element, indexInCycle, TITHIS } from './elements';
export { type Attempt, attempt, PanchangError, type PanchangErrorCode } from './errors';
export { type ElementSpan, nakshatrasDuring, runsDuring } from './lunar-steps';
export { moonOn, moonriseOn, sunOn } from './sun-and-moon';
export { type LunarMonth, lunarMonthOf, type Samvat } from './lunar-month';
export { checkPlace, daysAheadOfUt, type Place } from './place';
export {
  nakshatraAt,
  sankrantiOf,
  SIGNS,
  signSerialAt,
  tithiSerialAt,
  type TithiSpan,
  tithiSpanOf,
} from './sky-events';
export { dayAfter, type SolarDay, solarDayAt, solarDayOf } from './solar-day';
export { ENGINE_REVISION } from './revision';
export { combustAt, isCombustAt, type Planet } from './planets';
export { lagnaNear } from './lagna';
