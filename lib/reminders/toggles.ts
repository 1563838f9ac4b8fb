import { type Fast, keyTimesOf, type Occurrence } from '@/lib/rules';
import { bellRefOf, isArghya } from './bell-refs';
import { type Candidate, candidatesOf, eveCandidates, isWeekAhead, paranCandidates } from './candidates';
import type { ReminderSettings } from './preferences';

export type ToggleKind = 'eve' | 'paran' | 'ghat';

function ghatCandidates(occurrence: Occurrence, settings: ReminderSettings): Candidate[] {
  const { place } = settings.calendar;
  return keyTimesOf(occurrence, place)
    .filter(({ moment }) => isArghya(moment))
    .map((window) => bellRefOf({ kind: 'puja', occurrence, window }, place))
    .flatMap((refId) => candidatesOf({ type: 'muhurat', refId }, settings));
}

/** The reminders that an observance's card offers. A shraddh's one toggle also covers its notice a week ahead. */
export function togglesOf(
  kind: ToggleKind,
  occurrence: Occurrence,
  fast: Fast | undefined,
  settings: ReminderSettings,
): Candidate[] {
  if (kind === 'ghat') return ghatCandidates(occurrence, settings);
  const all = kind === 'paran' ? paranCandidates(occurrence, settings.calendar) : eveCandidates(occurrence, settings);
  return all.filter((each) => !isWeekAhead(each) && (!fast || each.occurrence.date === fast.ekadashiDate));
}
