import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Lagging } from '@/components/ui/Lagging';
import { isBrowser } from '@/lib/device/system';
import { Scene } from './Scene';

/** A phone's stack hides a covered screen itself. The browser's would throw its layout away, so a Scene does it. */
export const PRESENTATION = isBrowser ? 'transparentModal' : 'card';

export function StackScene({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return isBrowser ? <Scene isShown={isFocused}>{children}</Scene> : <Lagging isOn={!isFocused}>{children}</Lagging>;
}
