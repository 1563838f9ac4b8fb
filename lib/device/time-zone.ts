import { MINUTE } from '@/lib/engine';

/** How far the phone's own clock runs ahead of UT at an instant, in milliseconds. */
export const phoneOffsetAt = (instant: number): number => -new Date(instant).getTimezoneOffset() * MINUTE;
