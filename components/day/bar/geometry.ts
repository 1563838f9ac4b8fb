import type { Span } from '@/lib/engine';
import { lengthOf } from '@/lib/rules';

/** The lanes of the drawing, from the top, in pixels. */
export const BAND = { y: 4, height: 28, rx: 4 };
export const RING = { y: 1, height: 34, rx: 6 };
export const ABHIJIT_LANE = { y: 37, height: 5, rx: 2.5 };
export const BAD_LANE = { y: 44, height: 8, rx: 3 };

export const percentAt = (whole: Span, instant: number): number => ((instant - whole.start) / lengthOf(whole)) * 100;

/** Where a part of the bar lies, less a gap at each end. The gap is a percentage too. */
export function boxOf(whole: Span, part: Span, gap: number = 0): { x: string; width: string } {
  const x = percentAt(whole, part.start) + gap;
  return { x: `${x.toFixed(2)}%`, width: `${(percentAt(whole, part.end) - gap - x).toFixed(2)}%` };
}
