export const REMINDER_TYPES = ['dailyPanchang', 'tomorrow', 'vrat', 'paran', 'muhurat', 'festival'] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

/** `time` is the IST delivery time as "HH:mm". Paran and muhurat reminders follow their windows instead. */
export type ReminderPrefs = Record<ReminderType, { enabled: boolean; time: string }>;

export type DailyType = 'dailyPanchang' | 'tomorrow';
export const isDaily = (type: ReminderType): type is DailyType => type === 'dailyPanchang' || type === 'tomorrow';

export const hasDeliveryTime = (type: ReminderType): boolean => type !== 'paran' && type !== 'muhurat';

export const LEAD_MINUTES = [0, 10, 30] as const;
export type LeadMinutes = (typeof LEAD_MINUTES)[number];

/** Names one occurrence. Every `refId` starts with a date. */
export type ReminderRef = { type: ReminderType; refId: string };

/** A bell or toggle set by hand. It outranks its type's switch, either way. */
export type ReminderChoice = ReminderRef & { on: boolean };

export const reminderKey = ({ type, refId }: ReminderRef): string => `${type} ${refId}`;

/** The muhurat switch covers no window by itself: it only allows or silences the user's bells. */
export function isWanted(ref: ReminderRef, prefs: ReminderPrefs, choices: ReminderChoice[]): boolean {
  const choice = choices.find(({ type, refId }) => type === ref.type && refId === ref.refId);
  const { enabled } = prefs[ref.type];
  return ref.type === 'muhurat' ? enabled && choice?.on === true : (choice?.on ?? enabled);
}
