// A bell names its window by date and position, never by time, so it follows a change of city:
// "2027-01-07/hora/3", or "2027-01-07/clear/4". A clear window that the user's own hours cut short
// adds the instant of the cut: "2027-01-07/clear/4/1799303400000".
import { attempt, checkDate, dayAfter, type Place, solarDayAt, solarDayOf, type Span } from '@/lib/engine';
import {
  clipStretch,
  dayWindows,
  holds,
  isClear,
  type Occurrence,
  type Overlap,
  overlapsOf,
  type Quality,
  type ReasonName,
  reasonNames,
  type Stretch,
  stretchesAcross,
  stretchesOf,
  type TimeWindow,
  type WindowKind,
} from '@/lib/rules';

export type BellWindow = Span & {
  date: string;
  kind: WindowKind | 'clear';
  names: ReasonName[];
  quality: Quality;
  overlaps: Overlap[];
};

export const windowRef = (date: string, { kind, ordinal }: TimeWindow): string => `${date}/${kind}/${ordinal}`;

export function clearWindowRef(clear: Stretch, place: Place): string {
  // A moment inside, since its start may be a sunrise, which belongs to two days.
  const inside = clear.start + 2;
  const day = solarDayAt(inside, place);
  const stretches = stretchesOf(day);
  const position = stretches.findIndex((stretch) => holds(stretch, inside));
  const ref = `${day.date}/clear/${position}`;
  return clear.start - stretches[position].start > 2 ? `${ref}/${clear.start}` : ref;
}

function resolve(ref: string, place: Place): BellWindow | undefined {
  const [date, kind, position, notBefore] = ref.split('/');
  const day = solarDayOf(checkDate(date), place);
  if (kind === 'clear') {
    const whole = stretchesAcross([day, dayAfter(day, place)])[Number(position)];
    if (!whole || !isClear(whole)) return undefined;
    const start = holds(whole, Number(notBefore)) ? Number(notBefore) : whole.start;
    const names = reasonNames(clipStretch(whole, { start, end: whole.end }));
    return { date, kind, start, end: whole.end, names, quality: whole.quality, overlaps: [] };
  }
  const windows = dayWindows(day);
  const window = windows.find((each) => windowRef(date, each) === ref);
  return window && { ...window, date, names: [window.name], overlaps: overlapsOf(window, windows) };
}

/** Undefined if the ref names nothing, or that day has no sunrise at the place. */
export const windowOfRef = (ref: string, place: Place): BellWindow | undefined =>
  attempt(() => resolve(ref, place)).value;

export type BellTarget =
  | { kind: 'row'; date: string; window: TimeWindow }
  | { kind: 'clear' | 'found'; window: Stretch; within?: Span }
  | { kind: 'period'; date: string; window: Span & { kind: string } }
  | { kind: 'puja'; occurrence: Occurrence; window: { moment: string; start: number } };

export function bellRefOf(target: BellTarget, place: Place): string {
  if (target.kind === 'row') return windowRef(target.date, target.window);
  if (target.kind === 'period') return `${target.date}/${target.window.kind}/${target.window.start}`;
  if (target.kind === 'puja') return `${target.occurrence.id}/${target.window.moment}`;
  return clearWindowRef(clipStretch(target.window, target.within ?? target.window), place);
}
