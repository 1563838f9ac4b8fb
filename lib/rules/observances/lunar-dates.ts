// Turns the rules that follow a tithi into dates.
import { addDays, attempt, indexInCycle, lunarMonthOf, type Place, SIGNS, type TithiSpan, TITHIS } from '@/lib/engine';
import type { MonthSystem, Tradition } from '../household';
import { ekadashiKeyOf, fastsOfEkadashi, isEkadashi } from './ekadashi';
import { LUNAR_FESTIVALS, RUN_DAYS } from './festival-table';
import type { ObservanceKey } from './keys';
import { RECURRING_VRATS } from './monthly-table';
import { type Occurrence, occurrenceId, recurringId } from './occurrence';
import { dateAbroad, NEW_DELHI, type Reckoning } from './reckoning';
import { tithiOf } from './remembered-sky';
import { daysOfTithi, sunrisesIn } from './selectors';
import { SHRAVAN, type TithiRule } from './tithi-rule';

type Row = [key: ObservanceKey, rule: TithiRule];

const byTithi = (rows: Row[]): Row[][] =>
  Array.from({ length: TITHIS }, (_, i) => rows.filter((row) => row[1].tithi === i + 1));

const FESTIVALS = byTithi(Object.entries(LUNAR_FESTIVALS) as Row[]);
const RUNS = byTithi(RUN_DAYS);
const MONTHLY = byTithi(Object.entries(RECURRING_VRATS) as Row[]);

export function isItsMonth(
  { month, prefersAdhik }: Pick<TithiRule, 'month' | 'prefersAdhik'>,
  tithiSerial: number,
): boolean {
  if (month === undefined) return true;
  const { amanta, adhik, kshaya } = lunarMonthOf(tithiSerial);
  if (month !== amanta) return kshaya && month === (amanta % SIGNS) + 1;
  return prefersAdhik ? !lunarMonthOf(tithiSerial - TITHIS).adhik : !adhik;
}

const rowsDue = (table: Row[][], serial: number, { wants }: Reckoning): Row[] =>
  table[indexInCycle(serial, TITHIS) - 1].filter((row) => wants(row[0]) && isItsMonth(row[1], serial));

const dateBy = ({ on, shift }: TithiRule, tithi: TithiSpan, place: Place, tradition: Tradition | null): string => {
  const { date } = on(daysOfTithi(tithi, place), tradition);
  return shift ? addDays(date, shift) : date;
};

function occurrenceOf([key, rule]: Row, tithi: TithiSpan, id: string, date: string, keepsDate: boolean): Occurrence {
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

/** The date for the place itself, if the rule or the place calls for one. */
function ownDate(rule: TithiRule, tithi: TithiSpan, { place, tradition }: Reckoning): string | undefined {
  const dateAt = (at: Place): string => dateBy(rule, tithi, at, tradition);
  return rule.isLocal ? attempt(() => dateAt(place)).value : dateAbroad(place, dateAt);
}

function festivalOf(row: Row, tithi: TithiSpan, reckoning: Reckoning): Occurrence {
  const [key, rule] = row;
  const { tradition } = reckoning;
  const national = dateBy(rule, tithi, NEW_DELHI, null);
  const own =
    ownDate(rule, tithi, reckoning) ??
    (rule.isByTradition && tradition ? dateBy(rule, tithi, NEW_DELHI, tradition) : undefined);
  return occurrenceOf(row, tithi, occurrenceId(national, key), own ?? national, own !== undefined);
}

export const festivalsOn = (serial: number, reckoning: Reckoning): Occurrence[] =>
  rowsDue(FESTIVALS, serial, reckoning).map((row) => festivalOf(row, tithiOf(serial), reckoning));

/** Where Smartas keep a festival a day apart and no tradition is chosen, both days show. */
export function withSmartaDay(festival: Occurrence, reckoning: Reckoning): Occurrence[] {
  const { id, key, tithi } = festival;
  const row = tithi && FESTIVALS[indexInCycle(tithi.serial, TITHIS) - 1].find((each) => each[0] === key);
  if (!row?.[1].isByTradition || !tithi) return [festival];
  const smartaId = `${id}-smarta`;
  if (reckoning.tradition) return [{ ...festival, replaces: [smartaId] }];
  const smarta = festivalOf(row, tithi, { ...reckoning, tradition: 'smarta' });
  if (smarta.date === festival.date) return [{ ...festival, replaces: [smartaId] }];
  return [
    { ...festival, whose: 'vaishnava', keepsDate: true },
    { ...smarta, id: smartaId, whose: 'smarta' },
  ];
}

/** A tithi of Navratri that holds two sunrises has two days. */
export const runDaysOn = (serial: number, reckoning: Reckoning): Occurrence[] =>
  rowsDue(RUNS, serial, reckoning).flatMap((row) => {
    const [key, rule] = row;
    const tithi = tithiOf(serial);
    const id = recurringId(tithi, `${key}-${rule.tithi}`);
    const own = ownDate(rule, tithi, reckoning);
    const first = occurrenceOf(row, tithi, id, own ?? dateBy(rule, tithi, NEW_DELHI, null), true);
    const again = key === 'navratri-day' && sunrisesIn(daysOfTithi(tithi, own ? reckoning.place : NEW_DELHI))[1];
    return again ? [first, { ...first, id: `${id}-again`, date: again.date }] : [first];
  });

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
  return [
    {
      id,
      key,
      date,
      type: 'vrat',
      tithi,
      month,
      fasts,
      monthly: 'ekadashi',
      keepsDate: true,
    },
  ];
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
