import { observanceById } from '@/lib/calendar';
import type { Place } from '@/lib/engine';
import { occurrenceIdOf, paranCandidates } from './candidates';
import { type ReminderChoice, reminderKey } from './preferences';

function paranRefIds(refId: string, place: Place): string[] {
  const occurrence = observanceById(occurrenceIdOf(refId), { place, remote: [] });
  return occurrence ? paranCandidates(occurrence).map((candidate) => candidate.refId) : [];
}

/** An Ekadashi can have one fast in one city and two in another. A Paran reminder then covers what the new city has. */
export function choicesAfterMove(choices: ReminderChoice[], from: Place, to: Place): ReminderChoice[] {
  const moved = choices.flatMap((choice) => {
    if (choice.type !== 'paran' || !choice.on) return [choice];
    const there = paranRefIds(choice.refId, to);
    const isUnchanged = there.length === 0 || there.length === paranRefIds(choice.refId, from).length;
    return isUnchanged ? [choice] : there.map((refId) => ({ ...choice, refId }));
  });
  return [...new Map(moved.map((choice) => [reminderKey(choice), choice])).values()];
}
