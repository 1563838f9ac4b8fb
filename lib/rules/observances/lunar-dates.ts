// The dates of the festivals that follow a tithi, and of the days of their runs.
import { attempt, type Place, type TithiSpan } from '@/lib/engine';
import { LUNAR_FESTIVALS, RUN_DAYS } from './festival-table';
import { TITHI_RULES } from './keys';
import { type Occurrence, occurrenceId, recurringId } from './occurrence';
import { dateAbroad, NEW_DELHI, type Reckoning } from './reckoning';
import { tithiOf } from './remembered-sky';
import { daysOfTithi, sunrisesIn } from './selectors';
import { byTithi, dateBy, occurrenceOf, type Row, rowsDue } from './tithi-rows';
import type { TithiRule } from './tithi-rule';

const FESTIVALS = byTithi(Object.entries(LUNAR_FESTIVALS) as Row[]);
const RUNS = byTithi(RUN_DAYS);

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
  const rule = key && TITHI_RULES[key];
  if (!key || !tithi || !rule?.isByTradition) return [festival];
  const smartaId = `${id}-smarta`;
  const smarta = festivalOf([key, rule], tithi, { ...reckoning, tradition: 'smarta' });
  if (reckoning.tradition || smarta.date === festival.date) return [{ ...festival, replaces: [smartaId] }];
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
