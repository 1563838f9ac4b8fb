// A reminder that rings leaves a mark, and a marked reminder never rings again, whatever happens to its time.
import type { Calendar } from '@/lib/calendar';
import { type Candidate, isWeekAhead } from './candidates';
import { idOfRef, idTestOf } from './observance-refs';
import { reminderKey } from './preferences';

export type Rung = { mark: string; fireAt: string };

/** An Ekadashi's mark holds its date, not whose fast it is: a fast on another day needs its own reminders. */
export function markOf(candidate: Candidate): string {
  if (!('occurrence' in candidate)) return reminderKey(candidate);
  const { date, fasts } = candidate.occurrence;
  const id = idOfRef(candidate.refId);
  const kind = candidate.type === 'paran' ? 'paran' : isWeekAhead(candidate) ? 'week' : 'eve';
  return fasts ? `${kind} ${id}/${date}` : `${kind} ${id}`;
}

/** Gives a test for a candidate's marks. It also knows those of a row that this one has since taken over. */
export function markTestOf(candidate: Candidate, calendar: Calendar): (entry: Rung) => boolean {
  const own = markOf(candidate);
  if (!('occurrence' in candidate) || candidate.occurrence.fasts) return ({ mark }) => mark === own;
  const kind = own.slice(0, own.indexOf(' ') + 1);
  const meansIt = idTestOf(candidate.occurrence, calendar);
  return ({ mark }) => mark.startsWith(kind) && meansIt(mark.slice(kind.length));
}

export const hasRung = (candidate: Candidate, rung: Rung[], calendar: Calendar): boolean =>
  rung.length > 0 && rung.some(markTestOf(candidate, calendar));
