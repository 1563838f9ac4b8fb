export { foldText } from './fold-text';
export { readDate } from './read-date';
