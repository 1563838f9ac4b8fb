import { useDeferredValue, useMemo } from 'react';

const NONE: never[] = [];

/** When a list changes, its first screenful changes at once and the rest follows. `items` must be memoised. */
export function useHeadFirst<Item>(items: Item[] = NONE, screenful: number): Item[] {
  const lagging = useDeferredValue<Item[]>(items, NONE);
  return useMemo(
    () =>
      lagging === items || items.length <= screenful
        ? items
        : [...items.slice(0, screenful), ...lagging.slice(screenful)],
    [items, lagging, screenful],
  );
}
