import { observancesBetween } from '@/lib/calendar';
import { dateOf, DAY, istDayNumberAt, LAST_DATE } from '@/lib/engine';
import { anchorDateOf } from '@/lib/rules';
import {
  bellCandidate,
  type Candidate,
  dailyCandidate,
  observanceCandidates,
  type ReminderSettings,
  ringTimeOf,
} from './candidates';
import { isDaily, isWanted, REMINDER_TYPES, type ReminderChoice, reminderKey } from './preferences';

const PLAN_DAYS = 30;

export type PlanInput = ReminderSettings & {
  now: number;
  choices: ReminderChoice[];
  /** The `reminderKey` of each that has already rung. */
  rung: ReadonlySet<string>;
  /** How many the device can hold. */
  capacity: number;
};

/** `asksToOpen` marks one after which reminders stop unless the app is opened. */
export type PlannedReminder = Candidate & { fireAt: number; asksToOpen: boolean };

const byTime = (a: PlannedReminder, b: PlannedReminder): number => a.fireAt - b.fireAt;

function wantedCandidates(input: PlanInput): Candidate[] {
  const { prefs, choices, calendar } = input;
  const today = istDayNumberAt(input.now);
  // A Paran follows its Ekadashi by up to two days, and a vrat's reminder comes the day before it.
  const range = { from: dateOf(today - 2), to: dateOf(today + PLAN_DAYS + 2) };
  const deliveryDays = Array.from({ length: PLAN_DAYS + 1 }, (_, i) => today + i);

  const daily = REMINDER_TYPES.filter(isDaily)
    .filter((type) => prefs[type].enabled)
    .flatMap((type) => deliveryDays.map((day) => dailyCandidate(type, day, calendar.place, prefs[type].time)));
  const bells = choices
    .filter(({ type, refId }) => type === 'muhurat' && refId >= range.from && anchorDateOf(refId) <= range.to)
    .map(({ refId }) => bellCandidate(refId, input));
  const observances = observancesBetween(range, calendar).flatMap((each) => observanceCandidates(each, prefs));

  return [...daily, ...bells, ...observances].filter(
    (candidate): candidate is Candidate =>
      candidate !== undefined && anchorDateOf(candidate.refId) <= LAST_DATE && isWanted(candidate, prefs, choices),
  );
}

/** The next 30 days' reminders, in time order. */
export function planReminders(input: PlanInput): PlannedReminder[] {
  const { now, prefs, choices, rung, capacity } = input;
  const isAnySwitchOn = REMINDER_TYPES.some((type) => type !== 'muhurat' && prefs[type].enabled);
  if (!isAnySwitchOn && choices.length === 0) return [];

  const horizon = now + PLAN_DAYS * DAY;
  const due = wantedCandidates(input)
    .flatMap((candidate) => {
      const fireAt = ringTimeOf(candidate, now, rung.has(reminderKey(candidate)));
      return fireAt !== null && fireAt <= horizon ? [{ ...candidate, fireAt, asksToOpen: false }] : [];
    })
    .sort(byTime);

  const handSet = new Set(choices.map(reminderKey));
  const comesFirst = (each: Candidate): boolean =>
    each.type === 'paran' || each.type === 'vrat' || handSet.has(reminderKey(each));
  const ranked = [...due.filter(comesFirst), ...due.filter((each) => !comesFirst(each))];
  const kept = ranked.slice(0, capacity).sort(byTime);
  const [firstLeftOut] = ranked.slice(capacity).sort(byTime);

  const hasFarChoice = choices.some(
    (choice) => isWanted(choice, prefs, choices) && anchorDateOf(choice.refId) > dateOf(istDayNumberAt(horizon) - 1),
  );
  const last = isAnySwitchOn || hasFarChoice || firstLeftOut ? kept[kept.length - 1] : undefined;
  const lastBeforeGap = firstLeftOut && kept.filter(({ fireAt }) => fireAt <= firstLeftOut.fireAt).pop();
  return kept.map((each) => (each === last || each === lastBeforeGap ? { ...each, asksToOpen: true } : each));
}
