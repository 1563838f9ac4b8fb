import { type ReactNode, useDeferredValue } from 'react';

/** Holds back what is below the fold until the top of the screen has been drawn. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
