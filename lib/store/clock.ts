import { create } from 'zustand';
import { attempt, istDateAt, MINUTE } from '@/lib/engine';
import { middleOfMinute, startOfMinute, todayAt } from '@/lib/rules';
import { useLocation } from './settings';

/** `now` is the middle of the current minute, so that no screen says "until 11:04" while the clock shows 11:04. */
export const useClock = create<{ now: number }>(() => ({ now: middleOfMinute(Date.now()) }));

export const useNow = (): number => useClock(({ now }) => now);

let timer: ReturnType<typeof setTimeout> | undefined;

/** Reads the clock now, and again as each minute turns. */
export function startClock(): void {
  const now = Date.now();
  stopClock();
  useClock.setState({ now: middleOfMinute(now) });
  timer = setTimeout(startClock, startOfMinute(now) + MINUTE - now);
}

export const stopClock = (): void => clearTimeout(timer);

/** It renders again only when the date turns. */
export function useToday(): string {
  const location = useLocation();
  return useClock(({ now }) => attempt(() => todayAt(now, location)).value ?? istDateAt(now));
}

/** It renders again only when the instant passes. */
export const useHasPassed = (instant: number): boolean => useClock(({ now }) => now >= instant);
