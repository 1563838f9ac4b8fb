// What Today and the widget both say that a day is.
import { addDays } from '@/lib/engine';
import { DEFAULT_HOUSEHOLD, isFollowed, type KeyTime, keyTimesOf, type Occurrence, paranClosesAt } from '@/lib/rules';
import { type Calendar, observancesOn } from './calendar';

/** It leaves out the monthly vrats that the household does not keep, but names every day of Navratri or Pitru Paksha. */
export function highlightsOn(date: string, calendar: Calendar): Occurrence[] {
  const { household = DEFAULT_HOUSEHOLD } = calendar;
  const kept = observancesOn(date, calendar).filter((each) => each.run !== undefined || isFollowed(each, household));
  // The tithi already says Purnima or Amavasya, so beside a festival that row would add nothing.
  return kept.filter(({ key }, rank) => rank === 0 || (key !== 'purnima' && key !== 'amavasya'));
}

export type CarriedOver = { occurrence: Occurrence; keyTime: KeyTime; closesAt: number };

/** The first key time of each of the day before's highlights. A midnight puja, an eclipse or a Paran may not be over. */
export const carriedOverTo = (date: string, calendar: Calendar): CarriedOver[] =>
  highlightsOn(addDays(date, -1), calendar).flatMap((occurrence) => {
    const [keyTime] = keyTimesOf(occurrence, calendar.place);
    if (!keyTime) return [];
    const { fast, start, end = start } = keyTime;
    return [{ occurrence, keyTime, closesAt: fast ? paranClosesAt(fast) : end }];
  });
