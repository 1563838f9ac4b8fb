import { MINUTE, SECOND, type SolarDay, type Span } from '@/lib/engine';
import { partOf } from '../spans';
import { daytimeMark } from './day-parts';

/** `customary` marks a window that people commonly follow because the strict one is empty. */
export type Vrat = {
  ekadashiDate: string;
  paranDate: string;
  windowStart: number;
  windowEnd: number;
  customary: boolean;
};

function customaryWindow(day: SolarDay, dwadashi: Span, hariVasaraEnd: number): Span {
  if (dwadashi.end <= day.sunrise) return { start: day.sunrise, end: daytimeMark(day, 0.2) };
  const start = Math.max(hariVasaraEnd, daytimeMark(day, 0.6));
  // Only in a far northern or southern winter does the wait outlast the daylight.
  return { start, end: [daytimeMark(day, 0.8), day.sunset].find((end) => end > start) ?? dwadashi.end };
}

/** When to break the fast of `fastDay`. Nobody eats in Hari Vasara, the first quarter of Dwadashi. */
export function paranAfter(fastDay: SolarDay, paranDay: SolarDay, dwadashi: Span): Vrat {
  const hariVasaraEnd = partOf(dwadashi, 4, 0).end;
  const strict = {
    start: Math.max(paranDay.sunrise, hariVasaraEnd),
    end: Math.min(dwadashi.end, daytimeMark(paranDay, 0.4)),
  };
  const customary = strict.end <= strict.start;
  const { start, end } = customary ? customaryWindow(paranDay, dwadashi, hariVasaraEnd) : strict;
  return { ekadashiDate: fastDay.date, paranDate: paranDay.date, windowStart: start, windowEnd: end, customary };
}

/** Rounded inwards, so that every time shown is inside the window: to minutes or, if none is left, seconds. */
export function shownParan({ windowStart, windowEnd }: Vrat): Span & { hasSeconds: boolean } {
  const inwards = (unit: number): Span => ({
    start: Math.ceil(windowStart / unit) * unit,
    end: Math.floor(windowEnd / unit) * unit,
  });
  const minutes = inwards(MINUTE);
  if (minutes.start < minutes.end) return { ...minutes, hasSeconds: false };
  const seconds = inwards(SECOND);
  return { start: Math.min(seconds.start, seconds.end), end: seconds.end, hasSeconds: true };
}
