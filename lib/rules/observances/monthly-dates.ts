// The dates of the monthly vrats that follow a tithi. They are always worked for the chosen place.
import { attempt, lunarMonthOf } from '@/lib/engine';
import type { MonthSystem } from '../household';
import { ekadashiKeyOf, fastsOfEkadashi, isEkadashi } from './ekadashi';
import { RECURRING_VRATS } from './monthly-table';
import { type Occurrence, occurrenceId, recurringId } from './occurrence';
import type { Reckoning } from './reckoning';
import { tithiOf } from './remembered-sky';
import { daysOfTithi, sunrisesIn } from './selectors';
import { byTithi, dateBy, occurrenceOf, type Row, rowsDue } from './tithi-rows';
import { SHRAVAN } from './tithi-rule';

const MONTHLY = byTithi(Object.entries(RECURRING_VRATS) as Row[]);

function monthNaming(serial: number, months: MonthSystem): Occurrence['month'] {
  const month = lunarMonthOf(serial);
  return { index: month[months], adhik: month.adhik };
}

function ekadashiOn(serial: number, { place, tradition, months, wants }: Reckoning): Occurrence[] {
  const key = isEkadashi(serial) && ekadashiKeyOf(serial);
  if (!key || !wants(key)) return [];
  const tithi = tithiOf(serial);
  const fasts = fastsOfEkadashi(serial, place, tradition);
  const date = fasts[0].ekadashiDate;
  const month = monthNaming(serial, months);
  const id = recurringId(tithi, key);
  return [{ id, key, date, type: 'vrat', tithi, month, fasts, monthly: 'ekadashi', keepsDate: true }];
}

const MONDAY = 1;

function sawanMondaysOn(serial: number, { place, months, wants }: Reckoning): Occurrence[] {
  const key = 'sawan-somvar';
  if (!wants(key) || lunarMonthOf(serial)[months] !== SHRAVAN) return [];
  return sunrisesIn(daysOfTithi(tithiOf(serial), place))
    .filter(({ weekday }) => weekday === MONDAY)
    .map(({ date }) => ({ id: occurrenceId(date, key), key, date, type: 'vrat', monthly: key, keepsDate: true }));
}

const tableVratsOn = (serial: number, reckoning: Reckoning): Occurrence[] =>
  rowsDue(MONTHLY, serial, reckoning).map((row) => {
    const tithi = tithiOf(serial);
    const date = dateBy(row[1], tithi, reckoning.place, null);
    const vrat = occurrenceOf(row, tithi, recurringId(tithi, row[0]), date, true);
    vrat.month = monthNaming(serial, reckoning.months);
    return vrat;
  });

/** The monthly vrats of a tithi. They are left out where the Sun does not rise and set. */
export const vratsOn = (serial: number, reckoning: Reckoning): Occurrence[] =>
  attempt(() =>
    ekadashiOn(serial, reckoning).concat(tableVratsOn(serial, reckoning), sawanMondaysOn(serial, reckoning)),
  ).value ?? [];
