// A reminder that rings leaves a mark, and a marked reminder never rings again, whatever happens to its time.
import type { Calendar } from '@/lib/calendar';
import { type Candidate, isWeekAhead } from './candidates';
import { idOfRef, meansOccurrence } from './observance-refs';
import { reminderKey } from './preferences';

export type Rung = { mark: string; fireAt: string };

/** An Ekadashi's mark holds its date, not whose fast it is: a fast on another day needs its own reminders. */
export function markOf(candidate: Candidate): string {
  if (!('occurrence' in candidate)) return reminderKey(candidate);
  const { id, date, fasts } = candidate.occurrence;
  const kind = candidate.type === 'paran' ? 'paran' : isWeekAhead(candidate) ? 'week' : 'eve';
  return fasts ? `${kind} ${id}/${date}` : `${kind} ${id}`;
}

/** It also knows the mark of a row that this one has since taken over. */
export function isMarkOf(mark: string, candidate: Candidate, calendar: Calendar): boolean {
  const own = markOf(candidate);
  if (mark === own) return true;
  if (!('occurrence' in candidate) || candidate.occurrence.fasts) return false;
  const kind = own.slice(0, own.indexOf(' ') + 1);
  return mark.startsWith(kind) && meansOccurrence(idOfRef(mark.slice(kind.length)), candidate.occurrence, calendar);
}

export const hasRung = (candidate: Candidate, rung: Rung[], calendar: Calendar): boolean =>
  rung.some(({ mark }) => isMarkOf(mark, candidate, calendar));
