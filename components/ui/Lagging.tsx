import { createContext, type ReactElement, type ReactNode, useDeferredValue, useState } from 'react';
import { type Reader, ReaderSource, useReader } from '@/lib/store/settings';

/** While it is on, its children take a new language or place just after the rest of the app. */
export function Lagging({ isOn = true, children }: { isOn?: boolean; children: ReactNode }): ReactElement {
  const [OwnContext] = useState(() => createContext<Reader | null>(null));
  const reader = useReader();
  const lagging = useDeferredValue(reader);
  return (
    <ReaderSource value={OwnContext}>
      <OwnContext value={isOn ? lagging : reader}>{children}</OwnContext>
    </ReaderSource>
  );
}
