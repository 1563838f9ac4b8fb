export { type EmptyRange, nextFoundDay, whyEmpty } from './empty-range';
export { type DaySearch, findDays, type FoundDay, whyNot } from './find-days';
export { findTimes, type FoundTime, openingOf } from './find-times';
export type { Obstacle, PlainObstacle } from './obstacles';
export { occasionDays } from './occasion-days';
export { indicesDuring } from './occasion-spans';
export { allows, type Limb, type Occasion, OCCASIONS, ruleOf } from './occasions';
export { type NoDays, type Shortlist, shortlistOf } from './shortlist';
