export {
  type Candidate,
  candidateOf,
  observanceCandidate,
  paranCandidate,
  type ReminderSettings,
  ringTimeOf,
} from './candidates';
export { choicesAfterMove } from './follow-city';
export { type PlannedReminder, planReminders } from './plan';
export {
  hasDeliveryTime,
  isDaily,
  isWanted,
  LEAD_MINUTES,
  type LeadMinutes,
  REMINDER_TYPES,
  type ReminderChoice,
  reminderKey,
  type ReminderPrefs,
  type ReminderRef,
  type ReminderType,
} from './preferences';
export { bellRefOf, type BellTarget, type BellWindow, clearWindowRef, windowOfRef, windowRef } from './window-refs';
