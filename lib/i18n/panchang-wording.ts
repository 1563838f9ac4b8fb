import { type Day, type Element, indexInCycle, type LunarMonth, pakshOf, type Span } from '@/lib/engine';
import type { Location } from '@/lib/places/locations';
import type { Words } from './catalogue';
import { time, timeRange } from './date-time';

/** "Dwadashi", without its paksh. */
export function bareTithiName({ panchang }: Words, index: number): string {
  if (index % 15 === 0) return index === 15 ? panchang.purnima : panchang.amavasya;
  return panchang.tithis[(index % 15) - 1];
}

export const tithiName = (t: Words, index: number): string =>
  index % 15 === 0 ? bareTithiName(t, index) : `${t.panchang.pakshas[pakshOf(index)]} ${bareTithiName(t, index)}`;

/** A tithi for a square of the grid: "Shashthi", or "S 6" where there is no room. */
export const cellTithi = (t: Words, tithi: number, isShort: boolean): string =>
  isShort ? `${t.monthView.shortPakshas[pakshOf(tithi)]} ${indexInCycle(tithi - 1, 15)}` : bareTithiName(t, tithi);

export const nakshatraName = (t: Words, index: number): string => t.panchang.nakshatras[index - 1];
const yogName = (t: Words, index: number): string => t.panchang.yogs[index - 1];

export function karanName({ panchang }: Words, index: number): string {
  if (index === 1) return panchang.firstKaran;
  return index < 58 ? panchang.cyclingKarans[(index - 2) % 7] : panchang.lastKarans[index - 58];
}

/** The four limbs that the Moon moves through, in the almanac's order. */
export const ELEMENT_KINDS = ['tithi', 'nakshatra', 'yog', 'karan'] as const;
export type ElementKind = (typeof ELEMENT_KINDS)[number];

const NAME_OF = { tithi: tithiName, nakshatra: nakshatraName, yog: yogName, karan: karanName };
export const elementName = (t: Words, kind: ElementKind, index: number): string => NAME_OF[kind](t, index);

export const signName = (t: Words, index: number): string => t.panchang.signs[index - 1];

/** The time of a moonrise or moonset, or that the day has none. */
export const moonTime = (t: Words, instant: number | null, date: string): string =>
  instant === null ? t.panchang.noMoonrise : time(t, instant, date);

export const pakshName = (t: Words, day: Day): string => t.panchang.pakshName(t.panchang.pakshas[day.paksh]);

export function monthName({ panchang }: Words, month: LunarMonth, reckoning: 'amanta' | 'purnimanta'): string {
  const name = panchang.months[month[reckoning] - 1];
  if (month.kshaya) return panchang.kshaya(name, panchang.months[month[reckoning] % 12]);
  return month.adhik ? panchang.adhik(name) : name;
}

export const ownName = (t: Words, location: Location): string =>
  t.language === 'hi' ? location.nameHi : location.nameEn;

/** Coordinates are for the user's own eyes, so they stay out of anything that might be shared. */
export const placeName = (t: Words, location: Location): string =>
  location.source === 'gps' ? t.places.myLocation : ownName(t, location);

/** "until 1:54 AM, 8 Jan" */
export const untilEnd = (t: Words, { endsAt }: Element, day: Day): string =>
  t.panchang.until(time(t, endsAt, day.date));
export const tithiEnd = (t: Words, day: Day): string => untilEnd(t, day.tithi, day);

/** Sunrise, sunset and Rahukaal, each as a label and a value. */
export const keyTimings = (
  t: Words,
  day: Day,
  rahukaal: Span,
): Record<'sunrise' | 'sunset' | 'rahukaal', [string, string]> => ({
  sunrise: [t.panchang.sunrise, time(t, day.sunrise, day.date)],
  sunset: [t.panchang.sunset, time(t, day.sunset, day.date)],
  rahukaal: [t.windows.rahukaal[0], timeRange(t, rahukaal, day.date)],
});
