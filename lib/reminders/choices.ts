// Whether the user wants a reminder, and how a tap changes that. Nothing else rewrites a choice.
import { addDays } from '@/lib/engine';
import { anchorDateOf, DEFAULT_HOUSEHOLD, isPlainMonthly, switchesOf } from '@/lib/rules';
import { bellOf } from './bells';
import {
  type BellCandidate,
  type Candidate,
  type EveCandidate,
  isWeekAhead,
  ownTypeOf,
  type ParanCandidate,
  SIDES,
} from './candidates';
import { idOfRef, idTestOf, partOfRef } from './observance-refs';
import { isEve, type ReminderChoice, type ReminderSettings } from './preferences';

/** Two bells with one moment are never stored under dates further apart than this. */
const BELL_REACH_DAYS = 4;

function bellChoices({ refId, bell }: BellCandidate, { choices, calendar }: ReminderSettings): ReminderChoice[] {
  const [from, to] = [-BELL_REACH_DAYS, BELL_REACH_DAYS + 1].map((days) => addDays(anchorDateOf(refId), days));
  return choices.filter((choice) => {
    if (choice.type !== 'muhurat' || choice.refId < from || choice.refId >= to) return false;
    const other = bellOf(choice.refId, calendar);
    return choice.refId === refId || (bell.isKept && other?.isKept && other.moment === bell.moment);
  });
}

/** The choices that speak of the same day, observance, Paran or moment. */
function choicesAbout(candidate: Candidate, settings: ReminderSettings): ReminderChoice[] {
  if (candidate.type === 'muhurat') return bellChoices(candidate, settings);
  const ofType = settings.choices.filter(
    ({ type }) => type === candidate.type || (isEve(type) && isEve(candidate.type)),
  );
  if (ofType.length === 0 || !('occurrence' in candidate))
    return ofType.filter(({ refId }) => refId === candidate.refId);
  const meansIt = idTestOf(candidate.occurrence, settings.calendar);
  return ofType.filter(({ refId }) => meansIt(idOfRef(refId)));
}

/** Once a tradition is chosen, an Ekadashi has one fast, whichever fast a choice was made on. */
const isOwnFast = ({ occurrence }: EveCandidate | ParanCandidate, { calendar }: ReminderSettings): boolean =>
  Boolean(occurrence.fasts && calendar.household?.tradition);

function isObservanceWanted(candidate: EveCandidate | ParanCandidate, settings: ReminderSettings): boolean {
  const { occurrence } = candidate;
  const { prefs, calendar } = settings;
  const switches = switchesOf(occurrence, calendar.household ?? DEFAULT_HOUSEHOLD);
  const isCovered = candidate.type === 'paran' ? prefs.paran.enabled : switches.some((type) => prefs[type].enabled);
  // Leaving out a monthly vrat does not leave out a named day that its own switch asks for.
  const isAskedByName = !isPlainMonthly(occurrence) && prefs[ownTypeOf(occurrence)].enabled;
  const about = choicesAbout(candidate, settings).filter(
    ({ refId, on }) => on || !isAskedByName || !occurrence.replaces?.includes(idOfRef(refId)),
  );
  const saidOf = (part: string | undefined): boolean | undefined => {
    const said = about.filter(({ refId }) => partOfRef(refId) === part);
    return said.length > 0 ? said.some(({ on }) => on) : undefined;
  };
  const otherwise = isCovered || (isOwnFast(candidate, settings) && about.some(({ on }) => on));
  const part = partOfRef(candidate.refId);
  const parts = occurrence.fasts && !part ? SIDES : [part];
  return parts.some((each) => saidOf(each) ?? saidOf(undefined) ?? otherwise);
}

export function isWanted(candidate: Candidate, settings: ReminderSettings): boolean {
  if ('occurrence' in candidate) return isObservanceWanted(candidate, settings);
  const [choice] = choicesAbout(candidate, settings);
  const { enabled } = settings.prefs[candidate.type];
  return candidate.type === 'muhurat' ? enabled && choice?.on === true : (choice?.on ?? enabled);
}

export const isHandSet = (candidate: Candidate, settings: ReminderSettings): boolean =>
  choicesAbout(candidate, settings).some(({ on }) => on);

/** When one of two fasts is changed, a choice that was made for both becomes one for each. */
function bySide(choices: ReminderChoice[]): ReminderChoice[] {
  const forBoth = choices.find(({ refId }) => !partOfRef(refId));
  return SIDES.flatMap(
    (side) =>
      choices.find(({ refId }) => partOfRef(refId) === side) ??
      (forBoth ? { ...forBoth, refId: `${forBoth.refId}/${side}` } : []),
  );
}

/** The choices after a bell or toggle is turned on or off. */
export function withChoice(candidate: Candidate, on: boolean, settings: ReminderSettings): ReminderChoice[] {
  const { type } = candidate;
  const isOnlyFast = 'occurrence' in candidate && isOwnFast(candidate, settings);
  // Leaving out the household's own fast leaves out that Ekadashi, whatever tradition is chosen later.
  const refId = isOnlyFast && !on ? idOfRef(candidate.refId) : candidate.refId;
  const part = 'occurrence' in candidate && !isOnlyFast ? partOfRef(refId) : undefined;
  const about = choicesAbout(candidate, settings);
  const others = !part ? [] : isWeekAhead(candidate) ? about : bySide(about);
  const kept = others.filter((choice) => partOfRef(choice.refId) !== part);
  const choices = [...settings.choices.filter((choice) => !about.includes(choice)), ...kept];
  // "Off" needs saying only where it would otherwise ring.
  return on || isWanted(candidate, { ...settings, choices }) ? [...choices, { type, refId, on }] : choices;
}

/** The bells from today on that cannot ring at this place. They stay set, as a move back restores them. */
export const unkeptBells = ({ choices, calendar }: ReminderSettings, today: string): ReminderChoice[] =>
  choices.filter(
    ({ type, refId, on }) => on && type === 'muhurat' && refId >= today && !bellOf(refId, calendar)?.isKept,
  );
