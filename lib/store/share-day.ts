import { observancesOn } from '@/lib/calendar';
import { attempt, type Day, moonOn, type Span } from '@/lib/engine';
import { sharedDayText } from '@/lib/i18n';
import {
  avoidedDuring,
  clearWindowsDuring,
  dayWindows,
  keyTimesOf,
  overlapsWith,
  todayAt,
  wholeDayOf,
} from '@/lib/rules';
import { currentCalendar } from './calendar';
import { useClock } from './clock';
import { currentHousehold } from './household';
import { currentLocation } from './settings';
import { shareMessage } from './share';
import { currentWords } from './words';

/** Before today's sunrise, what is left of the night counts too, since Muhurat may be recommending it. */
function hoursOf(day: Day): Span {
  const { now } = useClock.getState();
  const isToday = attempt(() => todayAt(now, currentLocation())).value === day.date;
  return { start: isToday ? Math.min(now, day.sunrise) : day.sunrise, end: day.nextSunrise };
}

/** Shares a day's Panchang. The family's own days stay out of it, as it often goes to a large group. */
export function shareDay(day: Day, { withClearWindows } = { withClearWindows: false }): Promise<void> {
  const location = currentLocation();
  const household = currentHousehold();
  const avoided = avoidedDuring(wholeDayOf(day), location, household);
  const [abhijit] = dayWindows(day).filter(({ kind }) => kind === 'abhijit');
  const observances = observancesOn(day.date, { ...currentCalendar(), familyDays: [] });
  return shareMessage(
    sharedDayText(currentWords(), {
      day,
      location,
      months: household.months,
      observances: observances.map((occurrence) => ({ occurrence, keyTimes: keyTimesOf(occurrence, location) })),
      moonset: moonOn(day.date, location).moonset,
      avoided,
      abhijit: { ...abhijit, overlaps: overlapsWith(abhijit, avoided) },
      clearWindows: withClearWindows ? clearWindowsDuring(hoursOf(day), location, household) : undefined,
    }),
  );
}
