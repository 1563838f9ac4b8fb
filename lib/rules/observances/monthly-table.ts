// The vrats of every lunar month. Ekadashi, the sankrantis and Sawan's Mondays have rules of their own.
import { atSunrise, begunBy } from './selectors';
import { inMadhyahna, inPradosh, type RecurringKey, shivaratri, type TithiRule, untilMoonrise } from './tithi-rule';

const pradoshVrat = { ...inPradosh, type: 'vrat', monthly: 'pradosh' } as const;

export const RECURRING_VRATS: Record<RecurringKey, TithiRule> = {
  'vinayaka-chaturthi': { tithi: 4, ...inMadhyahna, type: 'vrat', monthly: 'vinayaka-chaturthi' },
  'shukla-pradosh': { tithi: 13, ...pradoshVrat },
  'purnima-vrat': { tithi: 15, on: begunBy(0.6), type: 'vrat', monthly: 'purnima' },
  // This is the day of bathing and giving. It is a vrat only when it joins the fast.
  purnima: { tithi: 15, on: atSunrise, monthly: 'purnima', joins: ['purnima-vrat'] },
  sankashti: { tithi: 19, ...untilMoonrise, monthly: 'sankashti' },
  'krishna-pradosh': { tithi: 28, ...pradoshVrat },
  'masik-shivaratri': { tithi: 29, ...shivaratri, type: 'vrat', monthly: 'masik-shivaratri' },
  amavasya: { tithi: 30, on: atSunrise, type: 'vrat', monthly: 'amavasya' },
};
