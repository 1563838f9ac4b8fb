import type { Calendar } from '@/lib/calendar';

export const REMINDER_TYPES = ['dailyPanchang', 'tomorrow', 'vrat', 'paran', 'muhurat', 'festival'] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

/** `time` is the IST delivery time as "HH:mm". Paran and muhurat reminders follow their windows instead. */
export type ReminderPrefs = Record<ReminderType, { enabled: boolean; time: string }>;

export type DailyType = 'dailyPanchang' | 'tomorrow';
export const isDaily = (type: ReminderType): type is DailyType => type === 'dailyPanchang' || type === 'tomorrow';

/** These come the day before an observance. */
export type EveType = 'vrat' | 'festival';
export const isEve = (type: ReminderType): type is EveType => type === 'vrat' || type === 'festival';

export const hasDeliveryTime = (type: ReminderType): boolean => isDaily(type) || isEve(type);

export const LEAD_MINUTES = [0, 10, 30] as const;
export type LeadMinutes = (typeof LEAD_MINUTES)[number];

/**
 * Names what a reminder is for, and never when it rings. A `refId` starts with a date: it is a daily notice's date,
 * a bell's ref, or an observance's id. The id may be followed by "/smarta" or "/vaishnava" for one of an Ekadashi's
 * fasts, or by "/week" for the notice a week before a shraddh.
 */
export type ReminderRef = { type: ReminderType; refId: string };

/** A bell or toggle set by hand. It outranks its type's switch, either way, and only the user changes it. */
export type ReminderChoice = ReminderRef & { on: boolean };

/** Everything that decides what rings, and when. */
export type ReminderSettings = {
  calendar: Calendar;
  prefs: ReminderPrefs;
  leadMinutes: LeadMinutes;
  choices: ReminderChoice[];
};

/** It is also the notification's id, so the device can never hold one reminder twice. */
export const reminderKey = ({ type, refId }: ReminderRef): string => `${type} ${refId}`;

export const REF_ID_SHAPE = /^\d{4}-\d\d-\d\d/;

export function refOfKey(key: string): ReminderRef | undefined {
  const type = REMINDER_TYPES.find((each) => key.startsWith(`${each} `));
  const refId = key.slice(key.indexOf(' ') + 1);
  return type && REF_ID_SHAPE.test(refId) ? { type, refId } : undefined;
}

/** The muhurat switch asks for nothing by itself: it only allows or silences the user's bells. */
export const isAnySwitchOn = (prefs: ReminderPrefs): boolean =>
  REMINDER_TYPES.some((type) => type !== 'muhurat' && prefs[type].enabled);
