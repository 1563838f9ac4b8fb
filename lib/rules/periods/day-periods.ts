import {
  checkDate,
  checkPlace,
  nakshatrasDuring,
  type Place,
  type SolarDay,
  solarDayOf,
  type Span,
} from '@/lib/engine';
import { PERIOD_KINDS, type PeriodKind, PERIODS } from './period-table';

/** `ordinal` counts the day's periods of one kind from 0. */
export type Period<Kind = PeriodKind> = Span & { kind: Kind; quality: 'shubh' | 'ashubh'; ordinal: number };

/** The periods of some kinds, kind by kind. */
export function periodsOf<Kind extends PeriodKind>(
  day: SolarDay,
  place: Place,
  kinds: readonly Kind[],
): Period<Kind>[] {
  const on = { day, place, nakshatras: nakshatrasDuring(day) };
  const periods: Period<Kind>[] = [];
  for (const kind of kinds) {
    const { quality, spans } = PERIODS[kind];
    let ordinal = 0;
    for (const { start, end } of spans(on)) {
      const isOfDay = kind === 'brahma' || (start < day.nextSunrise && end > day.sunrise);
      if (isOfDay) periods.push({ kind, start, end, quality, ordinal: ordinal++ });
    }
  }
  return periods;
}

/** Each period that touches the sunrise-to-sunrise day, whole and in time order. Brahma is the one before sunrise. */
export function dayPeriods(date: string, place: Place): Period[] {
  const dayNumber = checkDate(date);
  checkPlace(place);
  return periodsOf(solarDayOf(dayNumber, place), place, PERIOD_KINDS).sort((a, b) => a.start - b.start);
}
