export { foldText, withNarrowLetters } from './fold-text';
export { readDate } from './read-date';
export { createSearch, type Searchable } from './search';
export { emsIn } from './text-width';
