// A reminder that will not ring is never dropped without a word.
import {
  candidatesOf,
  isDaily,
  isWanted,
  nextRingTime,
  rangAhead,
  type Reminder,
  reminderKey,
  timeOf,
} from '@/lib/reminders';
import { currentReminderSettings, useReminders } from './reminders';
import { showToast, useToast } from './toast';
import { currentWords } from './words';

/** Tells of a cancelled alarm that is still wanted, where a change has left it no time to ring. */
export function tellOfLost(cancelled: Reminder[], now: number): void {
  // An Undo on screen means that the user has just removed its subject.
  if (useToast.getState().action) return;
  const settings = currentReminderSettings();
  const lost = cancelled.find((record) => {
    if (isDaily(record.type) || record.marks.length === 0 || timeOf(record) <= now) return false;
    const candidates = candidatesOf(record, settings);
    return candidates.length > 0
      ? candidates.some((each) => isWanted(each, settings)) &&
          candidates.every((each) => nextRingTime(each, settings, now) === undefined)
      : settings.choices.some((choice) => choice.on && reminderKey(choice) === reminderKey(record));
  });
  if (lost) showToast(currentWords().reminders.outcomes.lost(lost.title));
}

/** Lets those that rang under a wrong clock ring again. The change to the marks starts a sync. */
export function ringAgain(): void {
  useReminders.setState(({ rung }) => ({ rung: rung.filter((entry) => !rangAhead(entry, Date.now())) }));
}

let toldCount = 0;

export function tellOfEarlyRings(now: number): void {
  const { reminders } = currentWords();
  const count = useReminders.getState().rung.filter((entry) => rangAhead(entry, now)).length;
  if (count > toldCount) showToast(reminders.rangAhead(count), { label: reminders.ringAgain, onPress: ringAgain });
  toldCount = count;
}
