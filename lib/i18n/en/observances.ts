export * from './observance-names';
export * from './observance-accounts';
export * from './pictures';
