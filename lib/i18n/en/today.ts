import type { BadPeriod } from '@/lib/rules';

export const dayBar = {
  /** Each must fit under an eighth of the bar. */
  shortNames: { rahukaal: 'Rahu', yamaganda: 'Yama', gulika: 'Gulika' } satisfies Record<BadPeriod, string>,
  beforeSunrise: 'It is before sunrise now',
  afterSunset: 'It is past sunset now',
};

export const today = {
  samvat: (year: number): string => `Samvat\u00a0${year}`,
  also: (names: string, more: number): string => `Also today: ${names}${more > 0 ? ` and ${more} more` : ''}`,
  nakshatraNow: 'Nakshatra now',
};
