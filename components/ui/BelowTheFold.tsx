import { type ReactElement, type ReactNode, startTransition, useDeferredValue, useEffect, useState } from 'react';
import { useWords, WordsContext } from '@/lib/store/settings';

/** Its children appear, change and change language just after the top of the screen has. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactElement {
  const [hasBeenSeen, setHasBeenSeen] = useState(false);
  useEffect(() => startTransition(() => setHasBeenSeen(true)), []);
  const lagging = useDeferredValue(children);
  return <WordsContext value={useDeferredValue(useWords())}>{hasBeenSeen && lagging}</WordsContext>;
}
