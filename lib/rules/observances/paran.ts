// When an Ekadashi's fast is broken. Nobody eats in Hari Vasara, the first quarter of Dwadashi.
import { MINUTE, SECOND, type SolarDay, type Span } from '@/lib/engine';
import type { Tradition } from '../household';
import { lengthOf, partOf } from '../spans';
import { daytimeMark } from './day-parts';

export type Vrat = {
  ekadashiDate: string;
  paranDate: string;
  windowStart: number;
  windowEnd: number;
  /** The window is the one that people commonly follow, because the strict one is empty. */
  customary: boolean;
  /** The commonly followed window, beside a strict one that is too short to eat in. */
  alternative: Span | null;
};

const SHORT_WINDOW = 15 * MINUTE;

const customaryMorning = (day: SolarDay): Span => ({ start: day.sunrise, end: daytimeMark(day, 0.2) });

function customaryAfternoon(day: SolarDay, dwadashi: Span, hariVasaraEnd: number): Span {
  const start = Math.max(hariVasaraEnd, daytimeMark(day, 0.6));
  // Only in a far northern or southern winter does the wait outlast the daylight.
  const ends = [daytimeMark(day, 0.8), day.sunset];
  return { start, end: ends.find((end) => end > start) ?? dwadashi.end };
}

/** ISKCON's window closes earlier in the day, but stays open when Dwadashi is over by sunrise. */
function strictEnd(day: SolarDay, dwadashi: Span, tradition: Tradition): number {
  if (tradition !== 'iskcon') return Math.min(dwadashi.end, daytimeMark(day, 0.4));
  return Math.min(dwadashi.end > day.sunrise ? dwadashi.end : Infinity, daytimeMark(day, 1 / 3));
}

export function paranAfter(fastDay: SolarDay, paranDay: SolarDay, dwadashi: Span, tradition: Tradition): Vrat {
  const hariVasaraEnd = partOf(dwadashi, 4, 0).end;
  const strict = { start: Math.max(paranDay.sunrise, hariVasaraEnd), end: strictEnd(paranDay, dwadashi, tradition) };
  const common =
    strict.end === dwadashi.end ? customaryMorning(paranDay) : customaryAfternoon(paranDay, dwadashi, hariVasaraEnd);
  const customary = lengthOf(strict) <= 0;
  const { start, end } = customary ? common : strict;
  return {
    ekadashiDate: fastDay.date,
    paranDate: paranDay.date,
    windowStart: start,
    windowEnd: end,
    customary,
    alternative: !customary && lengthOf(strict) < SHORT_WINDOW ? common : null,
  };
}

export type ShownSpan = Span & { hasSeconds: boolean };

/** To minutes or, if no whole minute is left, seconds. A window of under a second becomes the second that follows it. */
export function roundedInwards({ start, end }: Span): ShownSpan {
  const inwards = (unit: number): Span => ({
    start: Math.ceil(start / unit) * unit,
    end: Math.floor(end / unit) * unit,
  });
  const minutes = inwards(MINUTE);
  if (minutes.start < minutes.end) return { ...minutes, hasSeconds: false };
  const seconds = inwards(SECOND);
  return { start: seconds.start, end: Math.max(seconds.start, seconds.end), hasSeconds: true };
}

/** Rounded inwards, so that no time shown is in Hari Vasara or past the window. */
export const shownParan = ({ windowStart, windowEnd }: Vrat): ShownSpan =>
  roundedInwards({ start: windowStart, end: windowEnd });

/** When the last window that is shown for a fast closes. */
export const paranClosesAt = ({ windowEnd, alternative }: Vrat): number =>
  Math.max(windowEnd, alternative?.end ?? windowEnd);
