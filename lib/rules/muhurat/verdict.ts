import { checkInstant, checkPlace, dayAfter, type Place, SECOND, type SolarDay, solarDayAt } from '@/lib/engine';
import { DEFAULT_HOUSEHOLD, type Household } from '../household';
import { holds, nightOf, partOf } from '../spans';
import { acrossSunrises, clipStretch, isClear, type Stretch, stretchesWithin } from './stretches';
import type { Quality } from './windows';

export type Verdict = {
  quality: Quality;
  /** When the answer changes. */
  until: number;
  /** From now to `until`, with the windows that decide it. */
  current: Stretch;
  /** What follows `until`. */
  next: Stretch;
  /** The first clear window that starts after now. After sutak that may be on another day. */
  nextClear: Stretch;
  /** The first clear window that reaches daytime, when `nextClear` lies in the second half of a night. */
  firstAfterSunrise: Stretch | null;
  /** The sunrise-to-sunrise day that holds now. */
  day: SolarDay;
};

/** The verdict from some consecutive days' stretches, or null if they do not reach far enough to settle it. */
function verdictFrom(now: number, days: SolarDay[], stretches: Stretch[]): Verdict | null {
  // The last may run on into the next day.
  const [running, ...later] = stretches.slice(0, -1).filter(({ end }) => end > now);
  const clear = later.filter(isClear);
  const nextClear = clear[0];
  if (!nextClear) return null;
  const night = days.find((day) => holds(partOf(nightOf(day), 2, 1), nextClear.start));
  const firstByDay = night ? clear.find(({ end }) => end > night.nextSunrise + SECOND) : nextClear;
  if (!firstByDay) return null;
  return {
    quality: running.quality,
    until: running.end,
    current: clipStretch(running, { start: now, end: running.end }),
    next: later[0],
    nextClear,
    firstAfterSunrise: firstByDay === nextClear ? null : firstByDay,
    day: days[0],
  };
}

/** Whether now is a good time to begin something. Muhurat, Today and the widget all ask this. */
export function verdictAt(now: number, place: Place, household: Household = DEFAULT_HOUSEHOLD): Verdict {
  checkInstant(now);
  checkPlace(place);
  const days: SolarDay[] = [];
  const stretches: Stretch[] = [];
  for (let day = solarDayAt(now, place); ; day = dayAfter(day, place)) {
    days.push(day);
    stretches.push(...stretchesWithin(day, place, household));
    const verdict = verdictFrom(now, days, acrossSunrises(stretches));
    if (verdict) return verdict;
  }
}
