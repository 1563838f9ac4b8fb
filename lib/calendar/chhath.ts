import { addDays, makeDate, yearOf } from '@/lib/engine';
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

const DAYS_OF_PREPARING = 15;

/** Most people mean Kartik's Chhath. Chaiti comes first only from a fortnight before it until it is over. */
export function nearChhathSeason(today: string, calendar: Calendar): ChhathSeason {
  const days = chhathIn(yearOf(today), calendar, 'chaiti');
  return today >= addDays(days[0].date, -DAYS_OF_PREPARING) && today <= days[3].date ? 'chaiti' : 'kartik';
}

/** Sandhya Arghya until its sunset, then Usha Arghya until its sunrise. */
export const nextArghya = (days: ChhathDay[], now: number): (ChhathDay & { keyTime: number }) | undefined =>
  days.find((day): day is ChhathDay & { keyTime: number } => day.step > 2 && day.keyTime !== null && day.keyTime > now);
