// Works out the facts that a notice states, so that its wording needs no astronomy.
import { type Day, dayNumberOf, dayOf, type Place, type Span } from '@/lib/engine';
import { type KeyTime, keyTimesOf, rahukaalOf } from '@/lib/rules';
import type { BellCandidate, Candidate, EveCandidate, ParanCandidate } from './candidates';
import type { DailyType } from './preferences';

export type ReminderContent =
  | { type: DailyType; day: Day; rahukaal: Span }
  | (EveCandidate & { keyTimes: KeyTime[] })
  | ParanCandidate
  | BellCandidate;

/** It throws for a day with no sunrise. */
export function contentOf(candidate: Candidate, place: Place): ReminderContent {
  if (candidate.type === 'paran' || candidate.type === 'muhurat') return candidate;
  if ('occurrence' in candidate) return { ...candidate, keyTimes: keyTimesOf(candidate.occurrence, place) };
  const day = dayOf(dayNumberOf(candidate.refId), place);
  return { type: candidate.type, day, rahukaal: rahukaalOf(day) };
}
