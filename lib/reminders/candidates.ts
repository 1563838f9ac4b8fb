// Everything that could be reminded of, and when.
import { type Calendar, observanceById } from '@/lib/calendar';
import { attempt, dateOf, DAY, type Day, dayNumberOf, dayOf, istInstantOf, MINUTE, type Place } from '@/lib/engine';
import { fastsOf, nearestMinute, type Occurrence, shownParan, type Vrat } from '@/lib/rules';
import type { DailyType, LeadMinutes, ReminderPrefs, ReminderRef } from './preferences';
import { type BellWindow, windowOfRef } from './window-refs';

export type ReminderSubject =
  | { type: DailyType; day: Day }
  | { type: 'vrat' | 'festival'; occurrence: Occurrence }
  | { type: 'paran'; occurrence: Occurrence; fast: Vrat }
  | { type: 'muhurat'; window: BellWindow };

/** `lastChance` is used if the user asks after `dueAt` has passed. */
export type Candidate = ReminderSubject & { refId: string; dueAt: number; lastChance?: number };

export type ReminderSettings = { calendar: Calendar; prefs: ReminderPrefs; leadMinutes: LeadMinutes };

const HOUSEHOLDER = '/householder';

export const occurrenceIdOf = (refId: string): string => refId.replace(HOUSEHOLDER, '');

export function dailyCandidate(
  type: DailyType,
  deliveryDay: number,
  place: Place,
  time: string,
): Candidate | undefined {
  const dayNumber = type === 'tomorrow' ? deliveryDay + 1 : deliveryDay;
  const day = attempt(() => dayOf(dayNumber, place)).value;
  return day && { type, day, refId: dateOf(dayNumber), dueAt: istInstantOf(deliveryDay, time) };
}

export function observanceCandidate(occurrence: Occurrence, prefs: ReminderPrefs): Candidate {
  const type = occurrence.type === 'vrat' ? 'vrat' : 'festival';
  const onTheDay = istInstantOf(dayNumberOf(occurrence.date), prefs[type].time);
  return { type, refId: occurrence.id, occurrence, dueAt: onTheDay - DAY, lastChance: onTheDay };
}

export function paranCandidate(occurrence: Occurrence, fast: Vrat): Candidate {
  const refId = fast === occurrence.ekadashi?.householder ? occurrence.id + HOUSEHOLDER : occurrence.id;
  return { type: 'paran', refId, occurrence, fast, dueAt: shownParan(fast).start };
}

export const paranCandidates = (occurrence: Occurrence): Candidate[] =>
  occurrence.ekadashi ? fastsOf(occurrence.ekadashi).map((fast) => paranCandidate(occurrence, fast)) : [];

export const observanceCandidates = (occurrence: Occurrence, prefs: ReminderPrefs): Candidate[] => [
  observanceCandidate(occurrence, prefs),
  ...paranCandidates(occurrence),
];

export function bellCandidate(refId: string, { calendar, leadMinutes }: ReminderSettings): Candidate | undefined {
  const window = windowOfRef(refId, calendar.place);
  if (!window) return undefined;
  const start = nearestMinute(window.start);
  return { type: 'muhurat', refId, window, dueAt: start - leadMinutes * MINUTE, lastChance: start };
}

/** What a bell or toggle stands for, however far off it is. */
export function candidateOf({ type, refId }: ReminderRef, settings: ReminderSettings): Candidate | undefined {
  if (type === 'muhurat') return bellCandidate(refId, settings);
  const occurrence = observanceById(occurrenceIdOf(refId), settings.calendar);
  const candidates = occurrence ? observanceCandidates(occurrence, settings.prefs) : [];
  return candidates.find((candidate) => candidate.type === type && candidate.refId === refId);
}

/** Null once it is too late. One that has already rung gets no last chance. */
export function ringTimeOf({ dueAt, lastChance }: Candidate, now: number, hasRung: boolean): number | null {
  if (dueAt > now) return dueAt;
  return !hasRung && lastChance !== undefined && lastChance > now ? lastChance : null;
}
