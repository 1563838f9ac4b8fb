// Decides what the device should hold.
import { observancesBetween } from '@/lib/calendar';
import { dateOf, DAY, istDayNumberAt, LAST_DATE } from '@/lib/engine';
import { anchorDateOf } from '@/lib/rules';
import { type Candidate, candidatesOf, eveCandidates, paranCandidates } from './candidates';
import { isHandSet, isWanted } from './choices';
import { hasRung, markOf, type Rung } from './marks';
import { isAnySwitchOn, isDaily, REMINDER_TYPES, type ReminderSettings } from './preferences';
import { deliveryOn, nextRingTime } from './ring-times';

export const PLAN_DAYS = 30;
/** A Paran follows its Ekadashi by up to two days, and a date abroad can be a day behind India's. */
const DAYS_BEHIND = 3;

export type PlanInput = ReminderSettings & {
  now: number;
  rung: Rung[];
  /** How many the device can hold. */
  capacity: number;
};

export type PlannedReminder = Candidate & {
  fireAt: number;
  /** More than one where several bells share a moment. */
  marks: string[];
  /** After this one, reminders stop or thin out unless the app is opened. */
  asksToOpen: boolean;
};

/** A notice of its own that asks for the app to be opened. `waiting` is the hand-set reminder that needs it. */
export type CallToOpen = { fireAt: number; waiting?: Candidate };

export type Plan = { reminders: PlannedReminder[]; call?: CallToOpen };

const byTime = (a: { fireAt: number }, b: { fireAt: number }): number => a.fireAt - b.fireAt;

/** What the switches may cover in the coming days. */
function coveredCandidates(input: PlanInput, today: number): Candidate[] {
  const { prefs, calendar } = input;
  const dates = Array.from({ length: PLAN_DAYS + 4 }, (_, i) => dateOf(today - 1 + i));
  const daily = REMINDER_TYPES.filter(isDaily)
    .filter((type) => prefs[type].enabled)
    .flatMap((type) => dates.map((refId) => ({ type, refId })));
  if (!prefs.vrat.enabled && !prefs.festival.enabled && !prefs.paran.enabled) return daily;

  const daysAhead = PLAN_DAYS + (calendar.familyDays?.length ? 8 : 3);
  const occurrences = observancesBetween(
    { from: dateOf(today - DAYS_BEHIND), to: dateOf(today + daysAhead) },
    calendar,
  );
  return [
    ...daily,
    ...occurrences.flatMap((each) => [...eveCandidates(each, input), ...paranCandidates(each, calendar)]),
  ];
}

/** What was set by hand and is not long past. */
export function handSetCandidates(settings: ReminderSettings, now: number): Candidate[] {
  const today = istDayNumberAt(now);
  // An observance can be corrected to a date well after the one in its id.
  const [since, sinceForObservances] = [dateOf(today - DAYS_BEHIND), dateOf(today - PLAN_DAYS)];
  return settings.choices
    .filter(({ refId, on }) => on && refId >= (refId.includes('_') ? sinceForObservances : since))
    .flatMap((choice) => candidatesOf(choice, settings));
}

/** Those of the candidates that are wanted and have yet to ring, each once, in time order. */
export function stillToRing(candidates: Candidate[], input: Omit<PlanInput, 'capacity'>): PlannedReminder[] {
  const planned = new Map<string | number, PlannedReminder>();
  for (const candidate of candidates) {
    if (anchorDateOf(candidate.refId) > LAST_DATE || !isWanted(candidate, input)) continue;
    const fireAt = nextRingTime(candidate, input, input.now);
    if (fireAt === undefined || hasRung(candidate, input.rung, input.calendar)) continue;
    const mark = markOf(candidate);
    const identity = candidate.type === 'muhurat' ? candidate.bell.moment : mark;
    const twin = planned.get(identity);
    if (!twin) planned.set(identity, { ...candidate, fireAt, marks: [mark], asksToOpen: false });
    else if (!twin.marks.includes(mark)) twin.marks.push(mark);
  }
  return [...planned.values()].sort(byTime);
}

/** Within the device's limit, the lowest ranks stay. A daily notice is the least missed. */
function rankOf(reminder: PlannedReminder, input: PlanInput): number {
  if (reminder.type === 'paran' || isHandSet(reminder, input)) return 0;
  return reminder.type === 'vrat' ? 1 : reminder.type === 'festival' ? 2 : 3;
}

const CALL_TIME = '09:00';
/** The call comes this long before the reminder that waits for it, so that there is time to answer. */
const CALL_NOTICE = 3 * DAY;

/** The last call time that is not after an instant. */
function callBefore(instant: number, { calendar: { place } }: PlanInput): number {
  const onThatDay = deliveryOn(istDayNumberAt(instant), CALL_TIME, place);
  return onThatDay - Math.ceil((onThatDay - instant) / DAY) * DAY;
}

/** The next 30 days' reminders, in time order. Where more are wanted than it holds, the plan asks to be opened. */
export function planReminders(input: PlanInput): Plan {
  const { now, prefs, capacity } = input;
  const horizon = now + PLAN_DAYS * DAY;
  const all = stillToRing([...coveredCandidates(input, istDayNumberAt(now)), ...handSetCandidates(input, now)], input);
  const due = all.filter(({ fireAt }) => fireAt <= horizon);

  const waiting = all.find((each) => each.fireAt > horizon && isHandSet(each, input));
  const needsCall = capacity > 0 && (waiting !== undefined || (due.length === 0 && isAnySwitchOn(prefs)));
  const callBy = Math.min(horizon, (waiting?.fireAt ?? Infinity) - CALL_NOTICE);
  const call = needsCall ? { fireAt: callBefore(callBy, input), waiting } : undefined;

  const room = capacity - (call ? 1 : 0);
  const ranks = new Map(due.length > room ? due.map((each) => [each, rankOf(each, input)]) : []);
  const ranked = [...due].sort((a, b) => (ranks.get(a) ?? 0) - (ranks.get(b) ?? 0) || byTime(a, b));
  const kept = ranked.slice(0, room).sort(byTime);
  const [firstLeftOut] = ranked.slice(room).sort(byTime);

  const last = isAnySwitchOn(prefs) ? kept[kept.length - 1] : undefined;
  const lastBeforeGap = firstLeftOut && kept.filter(({ fireAt }) => fireAt <= firstLeftOut.fireAt).pop();
  const reminders = kept.map((each) =>
    each === last || each === lastBeforeGap ? { ...each, asksToOpen: true } : each,
  );
  return { reminders, call };
}
