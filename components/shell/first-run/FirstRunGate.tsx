import type { ReactElement, ReactNode } from 'react';
import { useSettings } from '@/lib/store/settings';
import { WelcomeScreen } from './WelcomeScreen';

/** First run stands in for whichever page was asked for, so a link on a fresh install opens as soon as it is done. */
export function FirstRunGate({ children }: { children: ReactNode }): ReactElement {
  const hasChosenPlace = useSettings((settings) => settings.hasChosenPlace);
  return hasChosenPlace ? <>{children}</> : <WelcomeScreen />;
}
