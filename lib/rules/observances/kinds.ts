// Which filters, lists and reminder switches an occurrence belongs to.
import type { Household, MonthlyVrat } from '../household';
import { EKADASHI_KEYS } from './ekadashi';
import { LUNAR_FESTIVALS } from './festival-table';
import { MAJOR_FESTIVALS, type ObservanceKey } from './keys';
import { RECURRING_VRATS } from './monthly-table';
import type { Occurrence } from './occurrence';
import { SANKRANTI_KEYS, SOLAR_FESTIVALS } from './solar-table';
import type { RecurringKey } from './tithi-rule';

export const isMajor = ({ key }: Occurrence): boolean => key !== null && MAJOR_FESTIVALS.includes(key);

/** A monthly vrat under its own name, and not a named day that stands in for it. */
export const isPlainMonthly = ({ key, monthly }: Occurrence): boolean =>
  monthly !== undefined && key !== null && !(key in LUNAR_FESTIVALS || key in SOLAR_FESTIVALS);

/** It is the day of a monthly vrat. Purnima's day of bathing is not, when the fast falls the day before. */
const isMonthlyFast = (occurrence: Occurrence): boolean =>
  occurrence.monthly !== undefined && (occurrence.type === 'vrat' || !isPlainMonthly(occurrence));

const isKept = ({ monthly }: Occurrence, { vratsKept }: Household): boolean => !!monthly && vratsKept.includes(monthly);

/** A festival that is fasted is both a vrat and a festival. */
export const isVrat = (occurrence: Occurrence): boolean =>
  occurrence.type === 'vrat' || !!occurrence.isFasted || isMonthlyFast(occurrence);

export const isFestival = (occurrence: Occurrence): boolean => occurrence.type !== 'vrat' || isMajor(occurrence);

/** It belongs in Coming up and the widget. The calendar shows the rest too. */
export const isFollowed = (occurrence: Occurrence, household: Household): boolean =>
  !occurrence.isMinor && (!isPlainMonthly(occurrence) || isKept(occurrence, household));

/** The reminder switches that cover it. It rings once, however many of them are on. */
export function switchesOf(occurrence: Occurrence, household: Household): ('vrat' | 'festival')[] {
  if (!isFollowed(occurrence, household)) return [];
  if (isPlainMonthly(occurrence)) return isMonthlyFast(occurrence) ? ['vrat'] : [];
  const asVrat = occurrence.type === 'vrat' || occurrence.isFasted || isKept(occurrence, household);
  return [...(asVrat ? ['vrat' as const] : []), ...(isFestival(occurrence) ? ['festival' as const] : [])];
}

/** Lower comes first among the observances of one day. */
export function rankOf(occurrence: Occurrence): number {
  const { type, fasts, key, isMinor } = occurrence;
  if (isMajor(occurrence)) return 0;
  if (type === 'eclipse' || type === 'family') return 1;
  if (fasts) return 2;
  if (isMinor || key === null) return 5;
  return isPlainMonthly(occurrence) ? 4 : 3;
}

/** The keys that one tick in Settings covers. */
export function keysOfVrat(vrat: MonthlyVrat): ObservanceKey[] {
  if (vrat === 'ekadashi') return EKADASHI_KEYS;
  if (vrat === 'sankranti') return SANKRANTI_KEYS;
  if (vrat === 'sawan-somvar') return [vrat];
  return (Object.keys(RECURRING_VRATS) as RecurringKey[]).filter((key) => RECURRING_VRATS[key].monthly === vrat);
}
