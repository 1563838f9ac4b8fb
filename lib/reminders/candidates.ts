// Everything that could be reminded of.
import type { Calendar } from '@/lib/calendar';
import { anchorDateOf, DEFAULT_HOUSEHOLD, type Fast, type Occurrence, splitByFast, switchesOf } from '@/lib/rules';
import { type Bell, bellOf } from './bells';
import { idOfRef, idTestOf, lastingIdOf, occurrenceOf, partOfRef } from './observance-refs';
import { type DailyType, type EveType, isDaily, isEve, type ReminderRef, type ReminderSettings } from './preferences';

export type EveCandidate = { type: EveType; refId: string; occurrence: Occurrence };
export type ParanCandidate = { type: 'paran'; refId: string; occurrence: Occurrence; fast: Fast };
export type BellCandidate = { type: 'muhurat'; refId: string; bell: Bell };

/** An Ekadashi with two fasts has candidates for each, whose `occurrence` holds that fast alone. */
export type Candidate = { type: DailyType; refId: string } | EveCandidate | ParanCandidate | BellCandidate;

/** ISKCON's fast is a Vaishnava one, so a choice carries over between the two. */
export const SIDES = ['smarta', 'vaishnava'] as const;
export const sideOf = ({ tradition }: Fast): (typeof SIDES)[number] =>
  tradition === 'smarta' ? 'smarta' : 'vaishnava';

const WEEK = 'week';
export const isWeekAhead = ({ refId }: ReminderRef): boolean => partOfRef(refId) === WEEK;

/** A fast that both sides keep, while no tradition is chosen, goes by the bare id. */
function refIdOf(occurrence: Occurrence, { household }: Calendar): string {
  const { fasts, whose } = occurrence;
  const id = lastingIdOf(occurrence);
  return fasts && (whose ?? household?.tradition) ? `${id}/${sideOf(fasts[0])}` : id;
}

export const ownTypeOf = ({ type }: Occurrence): EveType => (type === 'vrat' ? 'vrat' : 'festival');

/** Both switches can cover a fasted festival. It rings once, at the time of the one that asked for it. */
function eveTypeOf(occurrence: Occurrence, { calendar, prefs, choices }: ReminderSettings): EveType {
  const own = ownTypeOf(occurrence);
  const meansIt = idTestOf(occurrence, calendar);
  const byHand = choices
    .filter(({ type, refId, on }) => on && isEve(type) && meansIt(idOfRef(refId)))
    .map(({ type }) => type as EveType);
  const asking =
    byHand.length > 0
      ? byHand
      : switchesOf(occurrence, calendar.household ?? DEFAULT_HOUSEHOLD).filter((type) => prefs[type].enabled);
  return asking.length === 0 || asking.includes(own) ? own : asking[0];
}

export function eveCandidates(whole: Occurrence, settings: ReminderSettings): EveCandidate[] {
  const type = eveTypeOf(whole, settings);
  const eves = splitByFast(whole).map((occurrence) => ({
    type,
    refId: refIdOf(occurrence, settings.calendar),
    occurrence,
  }));
  const isShraddh = whole.family?.day.kind === 'shraddh';
  return isShraddh ? [...eves, { type, refId: `${whole.id}/${WEEK}`, occurrence: whole }] : eves;
}

export const paranCandidates = (whole: Occurrence, calendar: Calendar): ParanCandidate[] =>
  splitByFast(whole).flatMap((occurrence) =>
    (occurrence.fasts ?? []).map((fast) => ({ type: 'paran', refId: refIdOf(occurrence, calendar), occurrence, fast })),
  );

/** Every reminder of a ref's subject, however far off it is. */
export function candidatesOf({ type, refId }: ReminderRef, settings: ReminderSettings): Candidate[] {
  const { calendar } = settings;
  if (isDaily(type)) return [{ type, refId: anchorDateOf(refId) }];
  if (type === 'muhurat') {
    const bell = bellOf(refId, calendar);
    return bell ? [{ type, refId, bell }] : [];
  }
  const occurrence = occurrenceOf(idOfRef(refId), calendar);
  if (!occurrence) return [];
  return type === 'paran' ? paranCandidates(occurrence, calendar) : eveCandidates(occurrence, settings);
}

/** The one that a ref stands for now. Where two fasts have become one, either's ref gives it. */
export function candidateOf(ref: ReminderRef, settings: ReminderSettings): Candidate | undefined {
  const candidates = candidatesOf(ref, settings);
  return candidates.find(({ refId }) => partOfRef(refId) === partOfRef(ref.refId)) ?? candidates[0];
}
