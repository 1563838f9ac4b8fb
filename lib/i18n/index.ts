export * from './catalogue';
export * from './date-time';
export * from './muhurat-wording';
export * from './observance-wording';
export * from './panchang-wording';
export * from './reminder-wording';
