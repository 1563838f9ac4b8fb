import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useDeferredValue, useState } from 'react';
import type { Words } from '@/lib/i18n';
import { useWords } from '@/lib/store/settings';
import { Lagging } from './Lagging';

/**
 * Its children appear and change just after the top of the screen has.
 * A hidden screen leaves them out until it is seen, and again after a change of language, which lays everything out anew.
 */
export function BelowTheFold({ children }: { children: ReactNode }): ReactElement {
  const t = useWords();
  const [seenIn, setSeenIn] = useState<Words | null>(null);
  if (useIsFocused() && seenIn !== t) setSeenIn(t);
  return <Lagging>{useDeferredValue(seenIn === t ? children : null, null)}</Lagging>;
}
