export { findTimes } from './find-times';
