import { Activity, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from './elements';

const TIME_ALLOWED = 3000;

/** Draws its children once, unseen and in idle time. Code is slow on its first run, and no tap should pay for that. */
export function Rehearsal({ children }: { children: ReactNode }): ReactElement {
  const [rehearsed, setRehearsed] = useState(children);
  useEffect(() => {
    const timer = setTimeout(() => setRehearsed(null), TIME_ALLOWED);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View aria-hidden className="hidden">
      <Activity mode="hidden">{rehearsed}</Activity>
    </View>
  );
}
