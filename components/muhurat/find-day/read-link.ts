import { monthStart } from '@/lib/calendar/months';
import { attempt, checkDate } from '@/lib/engine';
import { LANGUAGES, WORDS } from '@/lib/i18n';
import { type Occasion, OCCASIONS } from '@/lib/rules';
import { foldText, readDate } from '@/lib/text';

/** The occasion that a link names by its key, or by its name in either language. */
export function readOccasion(spelling: string): Occasion | undefined {
  const isSpelled = (name: string): boolean => foldText(name) === foldText(spelling);
  return (
    OCCASIONS.find(isSpelled) ??
    OCCASIONS.find((each) => LANGUAGES.some((language) => isSpelled(WORDS[language].occasions.names[each][0])))
  );
}

export type ReadMonth =
  { first: string; problem?: undefined } | { first?: undefined; problem: 'invalid' | 'out-of-range' };

/** The month that a link names, as "2027-02", "2/2027", "Feb 2027" or any date in it. */
export function readMonth(spelling: string): ReadMonth {
  const text = foldText(spelling);
  const year = /\b\d{4}\b/.exec(text)?.[0];
  if (year && attempt(() => checkDate(`${year}-01-01`)).problem) return { problem: 'out-of-range' };
  const date = readDate(spelling) ?? (year ? readDate(`${year} ${text.replace(year, '')} 1`) : null);
  return date && date !== 'ambiguous' ? { first: monthStart(date) } : { problem: 'invalid' };
}

export const readYes = (spelling: string): boolean => ['1', 'true', 'yes'].includes(foldText(spelling));
