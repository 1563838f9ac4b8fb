// Reads the rows of the lunar tables: which are due on a tithi, and on what date.
import { addDays, indexInCycle, lunarMonthOf, type Place, SIGNS, TITHIS, type TithiSpan } from '@/lib/engine';
import type { Tradition } from '../household';
import type { ObservanceKey } from './keys';
import type { Occurrence } from './occurrence';
import type { Reckoning } from './reckoning';
import { daysOfTithi } from './selectors';
import type { TithiRule } from './tithi-rule';

export type Row = [key: ObservanceKey, rule: TithiRule];

/** A table's rows, grouped by their tithi. */
export const byTithi = (rows: Row[]): Row[][] =>
  Array.from({ length: TITHIS }, (_, i) => rows.filter((row) => row[1].tithi === i + 1));

export function isItsMonth(
  { month, prefersAdhik }: Pick<TithiRule, 'month' | 'prefersAdhik'>,
  tithiSerial: number,
): boolean {
  if (month === undefined) return true;
  const { amanta, adhik, kshaya } = lunarMonthOf(tithiSerial);
  if (month !== amanta) return kshaya && month === (amanta % SIGNS) + 1;
  return prefersAdhik ? !lunarMonthOf(tithiSerial - TITHIS).adhik : !adhik;
}

export const rowsDue = (table: Row[][], serial: number, { wants }: Reckoning): Row[] =>
  table[indexInCycle(serial, TITHIS) - 1].filter((row) => wants(row[0]) && isItsMonth(row[1], serial));

export const dateBy = (
  { on, shift }: TithiRule,
  tithi: TithiSpan,
  place: Place,
  tradition: Tradition | null,
): string => {
  const { date } = on(daysOfTithi(tithi, place), tradition);
  return shift ? addDays(date, shift) : date;
};

export function occurrenceOf(
  [key, rule]: Row,
  tithi: TithiSpan,
  id: string,
  date: string,
  keepsDate: boolean,
): Occurrence {
  const { type = 'festival', isFasted, isMinor, monthly, run, shift, isOnWeekday } = rule;
  // A day that is counted from another's tithi has none of its own to show.
  return {
    id,
    key,
    date,
    type,
    tithi: shift || isOnWeekday ? undefined : tithi,
    isFasted,
    isMinor,
    monthly,
    run,
    keepsDate,
  };
}
