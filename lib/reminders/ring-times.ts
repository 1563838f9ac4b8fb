// When each reminder rings. Every time here is fixed by the subject, never by the present, so each sync agrees.
import {
  attempt,
  DAY,
  dayNumberOf,
  daysAheadOfUt,
  HOUR,
  istInstantOf,
  MINUTE,
  type Place,
  solarDayOf,
} from '@/lib/engine';
import {
  isNearIndia,
  isVrat,
  keyTimesOf,
  nearestMinute,
  type Occurrence,
  shownParan,
  startOfMinute,
} from '@/lib/rules';
import { GHAT_LEAD, isArghya } from './bell-refs';
import { type Bell, isGhatBell } from './bells';
import { type Candidate, isWeekAhead } from './candidates';
import type { LeadMinutes, ReminderSettings } from './preferences';

/** The instant at which the IST clock reads `clock` while it is the given day at the place. */
export function deliveryOn(dayNumber: number, clock: string, place: Place): number {
  const instant = istInstantOf(dayNumber, clock);
  if (isNearIndia(place)) return instant;
  return instant + (dayNumber - Math.floor(instant / DAY + daysAheadOfUt(place))) * DAY;
}

/** A fast begins at sunrise, an eclipse with its sutak, an arghya when it is time to leave, and others at their puja. */
function beginningOf(occurrence: Occurrence, sunrise: number, place: Place): number {
  if (occurrence.eclipse) return occurrence.eclipse.sutakStart;
  const [keyTime] = keyTimesOf(occurrence, place);
  if (keyTime && isArghya(keyTime.moment)) return keyTime.start - GHAT_LEAD;
  return keyTime && !isVrat(occurrence) ? Math.max(keyTime.start, sunrise) : sunrise;
}

const LAST_MINUTES = [30, 5, 1];

/** The eve's delivery time. For a later request: the day's own if that is in time, else the evening before. */
function eveTimes(occurrence: Occurrence, clock: string, place: Place): number[] {
  const dayNumber = dayNumberOf(occurrence.date);
  const onTheEve = deliveryOn(dayNumber - 1, clock, place);
  const dayBefore = attempt(() => solarDayOf(dayNumber - 1, place)).value;
  if (!dayBefore) return [onTheEve];
  const begins = nearestMinute(beginningOf(occurrence, dayBefore.nextSunrise, place));
  const onTheDay = onTheEve + DAY;
  const times = [
    Math.min(onTheEve, begins - HOUR),
    onTheDay < begins ? onTheDay : startOfMinute(dayBefore.sunset + 2 * HOUR),
    ...LAST_MINUTES.map((minutes) => begins - minutes * MINUTE),
  ];
  return times.filter((time) => time < begins);
}

function bellTimes(bell: Bell, leadMinutes: LeadMinutes): number[] {
  if (!bell.isKept) return [];
  const { moment } = bell;
  if (isGhatBell(bell)) return [moment, ...LAST_MINUTES.map((minutes) => moment + GHAT_LEAD - minutes * MINUTE)];
  return [moment - leadMinutes * MINUTE, moment];
}

/** Its usual time, and then those for a request that comes too late for it, in order of preference. */
export function ringTimesOf(candidate: Candidate, { calendar, prefs, leadMinutes }: ReminderSettings): number[] {
  const { place } = calendar;
  const clock = prefs[candidate.type].time;
  switch (candidate.type) {
    case 'dailyPanchang':
      return [deliveryOn(dayNumberOf(candidate.refId), clock, place)];
    case 'tomorrow':
      return [deliveryOn(dayNumberOf(candidate.refId) - 1, clock, place)];
    case 'paran':
      return [shownParan(candidate.fast).start];
    case 'muhurat':
      return bellTimes(candidate.bell, leadMinutes);
    default:
      return isWeekAhead(candidate)
        ? [deliveryOn(dayNumberOf(candidate.occurrence.date) - 7, clock, place)]
        : eveTimes(candidate.occurrence, clock, place);
  }
}

/** Undefined once it is too late. */
export const nextRingTime = (candidate: Candidate, settings: ReminderSettings, now: number): number | undefined =>
  ringTimesOf(candidate, settings).find((time) => time > now);
