import { checkInstant, checkPlace, dayAfter, type Place, type SolarDay, solarDayAt } from '@/lib/engine';
import { holds, nightOf, partOf } from '../spans';
import { clearWindowsWithin } from './clear-windows';
import { clipStretch, isClear, type Stretch, stretchesAcross } from './stretches';
import type { Quality } from './windows';

export type Verdict = {
  quality: Quality;
  /** When the answer changes. */
  until: number;
  /** From now to `until`, with the windows that decide it. */
  current: Stretch;
  /** The first clear window that starts after now. */
  nextClear: Stretch;
  /** Given when `nextClear` starts in the second half of the night. */
  firstAfterSunrise: Stretch | null;
  /** The sunrise-to-sunrise day that holds now. */
  day: SolarDay;
};

/** Whether now is a good time to begin something. Muhurat, Today and the widget all ask this. */
export function verdictAt(now: number, place: Place): Verdict {
  checkInstant(now);
  checkPlace(place);
  const day = solarDayAt(now, place);
  const tomorrow = dayAfter(day, place);
  // Every day has several clear windows, so two days always hold the next one whole.
  const [running, ...later] = stretchesAcross([day, tomorrow]).filter(({ end }) => end > now);
  const nextClear = later.filter(isClear)[0];
  const isInSmallHours = holds(partOf(nightOf(day), 2, 1), nextClear.start);
  return {
    quality: running.quality,
    until: running.end,
    current: clipStretch(running, { start: now, end: running.end }),
    nextClear,
    firstAfterSunrise: isInSmallHours ? clearWindowsWithin(later, { start: tomorrow.sunrise, end: Infinity })[0] : null,
    day,
  };
}
