import { Activity, type ReactElement, type ReactNode, useEffect, useState } from 'react';

const TIME_ALLOWED = 3000;

/** Draws its children once, unseen and in idle time. Code's first run takes twice as long, and no tap should pay for it. */
export function Rehearsal({ children }: { children: ReactNode }): ReactElement {
  const [rehearsed, setRehearsed] = useState(children);
  useEffect(() => {
    const timer = setTimeout(() => setRehearsed(null), TIME_ALLOWED);
    return () => clearTimeout(timer);
  }, []);
  return <Activity mode="hidden">{rehearsed}</Activity>;
}
