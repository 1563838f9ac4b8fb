import { makeDate, yearOf } from '@/lib/engine';
import { type FestivalKey, keyTimesOf, type Occurrence } from '@/lib/rules';
import { type Calendar, observancesBetween } from './calendar';

export const CHHATH_SEASONS = ['chaiti', 'kartik'] as const;
export type ChhathSeason = (typeof CHHATH_SEASONS)[number];

/** Each season's four days in order, and the civil months that hold them. */
const SEASONS: Record<ChhathSeason, { keys: FestivalKey[]; months: [number, number] }> = {
  chaiti: { keys: ['chaiti-nahay-khay', 'chaiti-kharna', 'chaiti-chhath', 'chaiti-usha-arghya'], months: [3, 4] },
  kartik: { keys: ['nahay-khay', 'kharna', 'chhath', 'usha-arghya'], months: [10, 11] },
};

export type ChhathStep = 1 | 2 | 3 | 4;

/** `keyTime` is the sunset of Kharna and of Sandhya Arghya, and the sunrise of Usha Arghya. */
export type ChhathDay = {
  year: number;
  step: ChhathStep;
  date: string;
  keyTime: number | null;
  occurrence: Occurrence;
};

/** Nahay Khay, Kharna, Sandhya Arghya and Usha Arghya. */
export function chhathIn(year: number, calendar: Calendar, season: ChhathSeason = 'kartik'): ChhathDay[] {
  const { keys, months } = SEASONS[season];
  const range = { from: makeDate(year, months[0], 1), to: makeDate(year, months[1], 30) };
  const found = observancesBetween(range, calendar, (key) => keys.some((each) => each === key));
  return keys.map((key, i) => {
    // The feed may add a namesake on a far date, which belongs to no run.
    const [occurrence] = found.filter((each) => each.key === key && each.run);
    const keyTime = keyTimesOf(occurrence, calendar.place)[0]?.start ?? null;
    return { year, step: (i + 1) as ChhathStep, date: occurrence.date, keyTime, occurrence };
  });
}

/** This year, until its Chhath is over. */
export function nextChhathYear(today: string, calendar: Calendar, season: ChhathSeason = 'kartik'): number {
  const year = yearOf(today);
  return today <= chhathIn(year, calendar, season)[3].date ? year : year + 1;
}

export const chhathSeasonOf = ({ run }: Occurrence): ChhathSeason => (run === 'chaiti-chhath' ? 'chaiti' : 'kartik');
