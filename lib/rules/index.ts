// Each folder's own index names its exports, so that a module loads only when it is first used.
export * from './family';
export * from './muhurat';
export * from './observances';
export * from './periods';
export * from './planning';
export * from './household';
export * from './spans';
export { isNearIndia, isPolar, runningElement, todayAt } from './today';
