import { MINUTE, type SolarDay, type Span } from '@/lib/engine';

/** Parts `from` up to `to` of a span cut into `parts` equal ones. Neighbours share an edge exactly. */
export const partOf = ({ start, end }: Span, parts: number, from: number, to: number = from + 1): Span => ({
  start: edgeOf(start, end, parts, from),
  end: edgeOf(start, end, parts, to),
});

/** Where the nth of `parts` equal parts begins, counting from 0. */
export const edgeOf = (start: number, end: number, parts: number, nth: number): number =>
  start + Math.round(((end - start) * nth) / parts);

export const daytimeOf = (day: SolarDay): Span => ({ start: day.sunrise, end: day.sunset });
export const nightOf = (day: SolarDay): Span => ({ start: day.sunset, end: day.nextSunrise });

export const lengthOf = ({ start, end }: Span): number => end - start;
export const holds = ({ start, end }: Span, instant: number): boolean => start <= instant && instant < end;

/** The time that two spans share. Its length is zero or less if there is none. */
export const shared = (a: Span, b: Span): Span => ({ start: Math.max(a.start, b.start), end: Math.min(a.end, b.end) });
export const overlaps = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

export const nearestMinute = (instant: number): number => Math.round(instant / MINUTE) * MINUTE;
export const startOfMinute = (instant: number): number => Math.floor(instant / MINUTE) * MINUTE;

/** Times are shown to the nearest minute, so judging a whole minute at its middle agrees with what is shown. */
export const middleOfMinute = (instant: number): number => startOfMinute(instant) + MINUTE / 2 - 1;
