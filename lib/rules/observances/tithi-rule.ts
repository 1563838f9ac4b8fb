// What a row of the lunar tables may say.
import type { MonthlyVrat } from '../household';
import { madhyahna, nishita, pradosh } from './day-parts';
import { atMoonrise, coveringMost, type Selector } from './selectors';
import { clipped, moonrise, type TimeRule, whole } from './time-rules';

export type ObservanceType = 'vrat' | 'festival' | 'chhath';

/** Days that are kept one after another. */
export type Run = 'chaitra-navratri' | 'sharad-navratri' | 'pitru-paksha' | 'diwali' | 'chhath' | 'chaiti-chhath';

export type RecurringKey =
  | 'vinayaka-chaturthi'
  | 'shukla-pradosh'
  | 'purnima-vrat'
  | 'purnima'
  | 'sankashti'
  | 'krishna-pradosh'
  | 'masik-shivaratri'
  | 'amavasya';

/** The days of a run that have no name of their own. */
export type RunDayKey = 'navratri-day' | 'shraddh';

export type TithiRule = {
  /** Amanta, from Chaitra. A rule without one recurs in every month, adhik included. */
  month?: number;
  /** From 1 to 30. */
  tithi: number;
  on: Selector;
  /** Days from the selected one. */
  shift?: number;
  /** Kept in the adhik month when there is one. Other festivals skip it. */
  prefersAdhik?: true;
  /** Worked for the chosen place in India too. */
  isLocal?: true;
  /** Its date depends on the household's tradition. */
  isByTradition?: true;
  /** It may fall up to a week before its tithi. */
  isOnWeekday?: true;

  type?: ObservanceType;
  /** A festival that counts as a vrat too. */
  isFasted?: true;
  /** The calendar lists it, but Coming up and the reminder switches pass it over. */
  isMinor?: true;
  /** The tick in Settings that it answers to. */
  monthly?: MonthlyVrat;
  run?: Run;
  /** It stands in for this one on its tithi, even in a city where that would fall a day apart. */
  replaces?: RecurringKey | RunDayKey;
  /** It stands in for these only when they fall on its own date. */
  joins?: (RecurringKey | RunDayKey)[];

  /** The time that people wait for, where that is not the puja. */
  lead?: TimeRule;
  puja?: TimeRule;
  also?: TimeRule[];
};

export const [CHAITRA, VAISHAKH, JYESHTHA, ASHADH, SHRAVAN, BHADRAPAD] = [1, 2, 3, 4, 5, 6];
export const [ASHWIN, KARTIK, MARGASHIRSH, PAUSH, MAGH, PHALGUN] = [7, 8, 9, 10, 11, 12];

type LunarDate = { month: number; tithi: number };

export const shukla = (month: number, tithi: number): LunarDate => ({ month, tithi });
export const krishna = (month: number, tithi: number): LunarDate => ({ month, tithi: tithi + 15 });

export const inPradosh = { on: coveringMost(pradosh), puja: clipped('puja', pradosh) };
export const inMadhyahna = { on: coveringMost(madhyahna), puja: clipped('puja', madhyahna) };
export const shivaratri = { on: coveringMost(nishita, 'later'), puja: whole('nishita', nishita) };
export const untilMoonrise = { on: atMoonrise, lead: moonrise, type: 'vrat' } as const;
