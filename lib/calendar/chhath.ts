import { makeDate, yearOf } from '@/lib/engine';
import { CHHATH_KEYS, type FestivalKey, keyTimeOf } from '@/lib/rules';
import { type Calendar, observancesBetween } from './calendar';

export type ChhathStep = 1 | 2 | 3 | 4;

/** `keyTime` is the sunset of Sandhya Arghya or the sunrise of Usha Arghya. `key` names its ritual notes in lib/i18n. */
export type ChhathDay = { year: number; step: ChhathStep; date: string; keyTime: number | null; key: FestivalKey };

/** Nahay Khay, Kharna, Sandhya Arghya and Usha Arghya. */
export function chhathIn(year: number, calendar: Calendar): ChhathDay[] {
  const season = observancesBetween({ from: makeDate(year, 10, 10), to: makeDate(year, 11, 30) }, calendar);
  return CHHATH_KEYS.map((key, i) => {
    // Of several, the calculated one: the feed may add a namesake on a far date, which has no type of its own.
    const occurrence = season.filter((each) => each.key === key && each.type === 'chhath')[0];
    const keyTime = i < 2 ? null : (keyTimeOf(occurrence, calendar.place)?.start ?? null);
    return { year, step: (i + 1) as ChhathStep, date: occurrence.date, keyTime, key };
  });
}

/** This year, until its Chhath is over. */
export function nextChhathYear(today: string, calendar: Calendar): number {
  const year = yearOf(today);
  return today <= chhathIn(year, calendar)[3].date ? year : year + 1;
}
