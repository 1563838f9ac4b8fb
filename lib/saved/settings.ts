import * as v from 'valibot';
import { prefersHindi } from '@/lib/device/locale';
import { type Language, LANGUAGES } from '@/lib/i18n';
import { cityById, DEFAULT_CITY, type Location } from '@/lib/places/locations';
import { monthSystemOf } from '@/lib/places/month-system';
import { LEAD_MINUTES, type LeadMinutes, REMINDER_TYPES, type ReminderPrefs, type ReminderType } from '@/lib/reminders';
import type { Household } from '@/lib/rules';
import { type Format, instantSchema, type Schema } from './format';
import { DEFAULT_CHOICES, type HouseholdChoices, householdFrom, readHouseholdChoices } from './household';

export type Settings = {
  language: Language;
  locationId: string;
  /** The place that `locationId` names when it is not a listed city. */
  gpsLocation: Location | null;
  hasChosenPlace: boolean;
  reminderPrefs: ReminderPrefs;
  bellLeadMinutes: LeadMinutes;
  lastCalendarRefresh: string | null;
  household: HouseholdChoices;
};

const degrees = (most: number): Schema<number> => v.pipe(v.number(), v.minValue(-most), v.maxValue(most));

const gpsLocationSchema = v.nullable(
  v.object({
    id: v.string(),
    nameEn: v.string(),
    nameHi: v.string(),
    lat: degrees(90),
    lon: degrees(180),
    source: v.literal('gps'),
  }),
);

const prefSchema = v.object({ enabled: v.boolean(), time: v.pipe(v.string(), v.isoTime()) });

const prefsFrom = (prefOf: (type: ReminderType) => ReminderPrefs[ReminderType]): ReminderPrefs =>
  Object.fromEntries(REMINDER_TYPES.map((type) => [type, prefOf(type)])) as ReminderPrefs;

export const locationOf = ({ gpsLocation, locationId }: Settings): Location =>
  gpsLocation?.id === locationId ? gpsLocation : (cityById(locationId) ?? DEFAULT_CITY);

/** It stays the same object until a choice changes, or a move changes the month names. */
export const householdOf = (settings: Settings): Household =>
  householdFrom(settings.household, settings.household.months ?? monthSystemOf(locationOf(settings)));

export const DEFAULT_SETTINGS: Settings = {
  language: 'en',
  locationId: DEFAULT_CITY.id,
  gpsLocation: null,
  hasChosenPlace: false,
  // Nothing fires until the user asks: the muhurat switch only lets their own bells ring.
  reminderPrefs: prefsFrom((type) => ({ enabled: type === 'muhurat', time: '06:00' })),
  bellLeadMinutes: 0,
  lastCalendarRefresh: null,
  household: DEFAULT_CHOICES,
};

const phoneLanguage = (): Language => (prefersHindi() ? 'hi' : 'en');

export const SETTINGS: Format<Settings> = {
  name: 'settings',
  hasOnlyWholeLists: true,
  migrations: [(data, { fields }) => ({ ...fields(data), household: DEFAULT_CHOICES })],
  empty: () => ({ ...DEFAULT_SETTINGS, language: phoneLanguage() }),

  read(data, salvage) {
    const { field, fields } = salvage;
    const stored = fields(data);
    const prefs = fields(stored.reminderPrefs);
    const gpsLocation = field<Location | null>(gpsLocationSchema, stored.gpsLocation, null);
    const knownId = v.pipe(
      v.string(),
      v.check((id) => id === gpsLocation?.id || cityById(id) !== undefined),
    );
    const locationId = field<string | null>(knownId, stored.locationId, null);
    return {
      language: field<Language | null>(v.picklist(LANGUAGES), stored.language, null) ?? phoneLanguage(),
      locationId: locationId ?? DEFAULT_SETTINGS.locationId,
      gpsLocation,
      // A lost place is asked for again, as another city's times would look right and be wrong.
      hasChosenPlace: field(v.boolean(), stored.hasChosenPlace, locationId !== DEFAULT_CITY.id) && locationId !== null,
      reminderPrefs: prefsFrom((type) => field(prefSchema, prefs[type], DEFAULT_SETTINGS.reminderPrefs[type])),
      bellLeadMinutes: field(v.picklist(LEAD_MINUTES), stored.bellLeadMinutes, DEFAULT_SETTINGS.bellLeadMinutes),
      lastCalendarRefresh: field(v.nullable(instantSchema), stored.lastCalendarRefresh, null),
      household: readHouseholdChoices(stored.household, salvage),
    };
  },
};
