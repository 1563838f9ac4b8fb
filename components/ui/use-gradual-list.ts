import { useDeferredValue } from 'react';

/** A screenful of a new list at once, and the rest once that has been drawn. `listId` tells one list from the next. */
export function useGradualList<Item>(items: Item[], screenful: number, listId: string): Item[] {
  return useDeferredValue(listId, '') === listId ? items : items.slice(0, screenful);
}
