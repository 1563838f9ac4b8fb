// What an almanac's page lists for a day: its periods, with Abhijit and the three bad eighths among them.
import { attempt, type Place, type SolarDay } from '@/lib/engine';
import type { Household } from '../household';
import { type Period, periodsOf } from '../periods/day-periods';
import { wholeDayOf } from '../periods/day-spans';
import { PERIOD_KINDS, type PeriodKind, PERIODS } from '../periods/period-table';
import { avoidedDuring, type Overlap, overlapsWith } from './overlaps';
import { dayWindows, type TimeWindow } from './windows';

/** A good period keeps its times when a bad one overlaps it, and says so. */
export type ListedPeriod = { period: Period | TimeWindow; overlaps: Overlap[] };

/** `rows` are in time order. `absent` are the kinds that the day does not have. */
export type PeriodList = { rows: ListedPeriod[]; absent: PeriodKind[] };

/** Rahukaal within sutak adds nothing to the warning. Of two that take the same time, the first stays. */
const outermost = (overlaps: Overlap[]): Overlap[] =>
  overlaps.filter(
    ({ start, end }, i) => !overlaps.slice(0, i).some((other) => other.start <= start && end <= other.end),
  );

export function listedPeriods(
  day: SolarDay,
  place: Place,
  household: Household,
): Record<Period['quality'], PeriodList> {
  const periods = periodsOf(day, place, PERIOD_KINDS);
  const windows = dayWindows(day).filter(({ kind }) => kind !== 'choghadiya' && kind !== 'hora');
  const all = [...windows, ...periods].sort((a, b) => a.start - b.start);
  const good = all.filter(({ quality }) => quality === 'shubh');
  // Brahma and Amrit Kaal reach into the days on either side, which far north may have no sunrise.
  const reach = { start: good[0].start, end: Math.max(...good.map(({ end }) => end)) };
  const avoided =
    attempt(() => avoidedDuring(reach, place, household)).value ?? avoidedDuring(wholeDayOf(day), place, household);

  const listOf = (quality: Period['quality']): PeriodList => ({
    rows: all
      .filter((period) => period.quality === quality)
      .map((period) => ({ period, overlaps: quality === 'shubh' ? outermost(overlapsWith(period, avoided)) : [] })),
    absent: PERIOD_KINDS.filter(
      (kind) => PERIODS[kind].quality === quality && !periods.some((each) => each.kind === kind),
    ),
  });
  return { shubh: listOf('shubh'), ashubh: listOf('ashubh') };
}
