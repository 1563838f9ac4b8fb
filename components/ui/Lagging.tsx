import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { ReaderContext, useReader } from '@/lib/store/settings';

/** While it is on, its children take a new language or place just after the rest of the app. */
export function Lagging({ isOn = true, children }: { isOn?: boolean; children: ReactNode }): ReactElement {
  const reader = useReader();
  const lagging = useDeferredValue(reader);
  return <ReaderContext value={isOn ? lagging : reader}>{children}</ReaderContext>;
}
