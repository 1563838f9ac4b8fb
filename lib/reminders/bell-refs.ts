// How a bell is stored. Its ref names its window by something that no new rule or family switch can move:
//
//   2027-01-07/hora/3                  a row, by its place in a fixed table
//   2027-01-07/amrit-kaal/<instant>    a good period, by its kind and roughly when it starts
//   2027-10-29_diwali/puja             one of an observance's times
//   2027-01-10/clear/30-60/<from>-<to> a clear window, by its solar marks and any instants that it must keep within
import { MINUTE, type Place, SECOND, solarDayAt, type Span } from '@/lib/engine';
import {
  type KeyMoment,
  type KeyTime,
  nearestMinute,
  type Occurrence,
  type PeriodKind,
  shared,
  type TimeWindow,
} from '@/lib/rules';
import { choghadiyaMark, markAt } from './solar-marks';

/** `within` is the user's own hours for a clear window, and the occasion's span for a found day's. */
export type BellTarget =
  | { kind: 'row'; date: string; window: TimeWindow }
  | { kind: 'clear' | 'found'; window: Span; within?: Span }
  | { kind: 'period'; date: string; window: Span & { kind: PeriodKind } }
  | { kind: 'puja'; occurrence: Occurrence; window: KeyTime };

export const ALWAYS: Span = { start: -Infinity, end: Infinity };

/** The time that it takes to reach the ghat. */
export const GHAT_LEAD = 60 * MINUTE;
export const isArghya = (moment: KeyMoment): boolean => moment === 'eveningArghya' || moment === 'morningArghya';

/** The minute that a bell is for. Bells with one moment are one bell, wherever they were set. */
export function momentOf(target: BellTarget): number {
  const { start } = target.window;
  if (target.kind === 'puja') return nearestMinute(isArghya(target.window.moment) ? start - GHAT_LEAD : start);
  return nearestMinute('within' in target ? Math.max(start, (target.within ?? ALWAYS).start) : start);
}

/** "hours" and "found" are clear windows that were set inside the user's hours, or on a day found for an occasion. */
export type ClearKind = 'clear' | 'hours' | 'found';
export const isClearKind = (kind: string): kind is ClearKind => ['clear', 'hours', 'found'].includes(kind);

export function clearRef(date: string, kind: ClearKind, marks: string, limits: Span): string {
  const text = [limits.start, limits.end].map((edge) => (Number.isFinite(edge) ? Math.round(edge) : '')).join('-');
  return `${date}/${kind}/${marks}${text === '-' ? '' : `/${text}`}`;
}

/** Reads "30-60", or a pair with an open side such as "30-". */
export function spanOfText(text: string = '-'): Span {
  const [start, end] = text.split('-');
  return { start: start ? Number(start) : -Infinity, end: end ? Number(end) : Infinity };
}

function clearWindowRef(kind: ClearKind, window: Span, within: Span, place: Place): string {
  // A moment inside, since its start may be a sunrise, which belongs to two days.
  const { date } = solarDayAt(window.start + SECOND, place);
  const from = markAt(window.start, date, place);
  const to = markAt(window.end, date, place);
  // An edge that the Sun does not set is the same instant everywhere, so it becomes a limit.
  const marks = [
    from ?? choghadiyaMark(window.start, date, place, Math.floor),
    to ?? choghadiyaMark(window.end, date, place, Math.ceil),
  ];
  const fixed = { start: from === undefined ? window.start : -Infinity, end: to === undefined ? window.end : Infinity };
  return clearRef(date, kind, marks.join('-'), shared(fixed, within));
}

export function bellRefOf(target: BellTarget, place: Place): string {
  switch (target.kind) {
    case 'row':
      return `${target.date}/${target.window.kind}/${target.window.ordinal}`;
    case 'period':
      return `${target.date}/${target.window.kind}/${Math.round(target.window.start)}`;
    case 'puja':
      return `${target.occurrence.id}/${target.window.moment}`;
    default: {
      const kind = target.kind === 'clear' && target.within ? 'hours' : target.kind;
      return clearWindowRef(kind, target.window, target.within ?? ALWAYS, place);
    }
  }
}
