export * from './calendar';
export * from './common';
export * from './muhurat';
export * from './observances';
export * from './panchang';
export * from './reminders';
export * from './settings';
