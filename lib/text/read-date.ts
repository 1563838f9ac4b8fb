import { attempt, checkDate, istDateAt, makeDate, weekdayOf } from '@/lib/engine';
import { withLatinDigits, withNarrowLetters } from './fold-text';

const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const WEEKDAYS = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');

const ZONED_INSTANT = /^\d{4}-\d\d-\d\dt[\d:.]+(z|[+-]\d\d:\d\d)$/;
const CLOCK_TIME = /[t ]\d\d?:\d\d.*$/;

const positionAmong = (names: string[], words: string[]): number =>
  names.findIndex((name) => words.some((word) => word.length >= 3 && name.startsWith(word)));

/** Year, month and day. 03/04/2027 is refused, as it could be March or April. */
function partsOf(numbers: number[], monthByName: number): number[] | 'ambiguous' | null {
  const [a, b, c] = numbers;
  if (monthByName > 0) return numbers.length === 2 ? [Math.max(a, b), monthByName, Math.min(a, b)] : null;
  if (numbers.length !== 3) return null;
  if (a > 31) return [a, b, c];
  return a > 12 || b > 12 || a === b ? [c, Math.min(a, b), Math.max(a, b)] : 'ambiguous';
}

/** A date as a feed or a link may spell it, as "YYYY-MM-DD". Null if it is no date, or contradicts its own weekday. */
export function readDate(spelling: string): string | 'ambiguous' | null {
  const text = withLatinDigits(withNarrowLetters(spelling)).trim().toLowerCase();
  if (ZONED_INSTANT.test(text)) return readDate(istDateAt(Date.parse(text.toUpperCase())));
  const dateOnly = text.replace(CLOCK_TIME, '').replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const words = dateOnly.match(/[a-z]+/g) ?? [];
  const parts = partsOf((dateOnly.match(/\d+/g) ?? []).map(Number), positionAmong(MONTHS, words) + 1);
  if (parts === null || parts === 'ambiguous') return parts;
  const date = makeDate(parts[0], parts[1], parts[2]);
  const dayNumber = attempt(() => checkDate(date)).value;
  const weekday = positionAmong(WEEKDAYS, words);
  return dayNumber !== undefined && (weekday < 0 || weekday === weekdayOf(dayNumber)) ? date : null;
}
