import { addDays } from '@/lib/engine';
import type { Occurrence } from '@/lib/rules';
import { type Calendar, observancesBetween } from './calendar';

/** Pitru Paksha is the longest run, and can take this many days. */
const LONGEST_RUN_DAYS = 17;

/** Every day of the run that an occurrence belongs to, in order. Empty if it belongs to none. */
export function runOf({ run, date }: Occurrence, calendar: Calendar): Occurrence[] {
  if (!run) return [];
  const around = { from: addDays(date, -LONGEST_RUN_DAYS), to: addDays(date, LONGEST_RUN_DAYS) };
  return observancesBetween(around, calendar)
    .filter((each) => each.run === run)
    .sort((a, b) => (a.tithi?.serial ?? 0) - (b.tithi?.serial ?? 0));
}
