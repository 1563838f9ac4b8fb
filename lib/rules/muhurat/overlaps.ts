import type { Span } from '@/lib/engine';
import { overlaps, shared } from '../spans';
import { type BadPeriod, isBadPeriod, type TimeWindow } from './windows';

/** Which part of a window a bad period takes: all of it, its start or its end. */
export type Overlap = Span & { period: BadPeriod; covers: 'all' | 'start' | 'end' };

/** The bad periods that spoil a Shubh or neutral window. They are never shorter than it, so none sits inside it. */
export function overlapsOf(window: TimeWindow, windowsOfDay: TimeWindow[]): Overlap[] {
  if (window.quality === 'ashubh') return [];
  return windowsOfDay
    .filter((other) => isBadPeriod(other) && overlaps(other, window))
    .sort((a, b) => a.start - b.start)
    .map((bad) => ({
      ...shared(bad, window),
      period: bad.kind as BadPeriod,
      covers: bad.start > window.start ? 'end' : bad.end < window.end ? 'start' : 'all',
    }));
}
