// Every screen and state of the app. The browser, the phone rig's checks and its drawings all read this table.
import type { Device } from '@/rig/native/device';

/** A control to press, a field to fill, or milliseconds to wait. A name matches English and Hindi. */
export type Step =
  [role: 'button' | 'tab' | 'radio' | 'checkbox' | 'switch' | 'textbox', name: RegExp, text?: string] | number;

export type Setup = {
  /** What differs from a user who has finished first run in New Delhi. Null is a fresh install. */
  settings?: Parameters<typeof import('./saved-settings').savedSettings>[0] | null;
  typesOn?: string[];
  family?: Record<string, unknown>[];
  /** Stored text, by the name of its document. */
  documents?: Record<string, string>;
  conditions?: Partial<Pick<Device, 'permission' | 'position' | 'network' | 'storageFault'>>;
};

export type ScreenState = Setup & {
  route: string;
  /** In IST. */
  at?: string;
  steps?: Step[];
  /** English text that proves that the state was reached. */
  shows: string | RegExp;
};

export const USUAL_TIME = '2027-01-06 09:00';

const ALL_TYPES = ['dailyPanchang', 'tomorrow', 'vrat', 'paran', 'muhurat', 'festival'];
const FIRST_RUN = { route: '/', settings: { hasChosenPlace: false } };
const CONTINUE: Step = ['button', /Continue|आगे बढ़ें/];
const CHANGE_CITY: Step = ['button', /Change city|शहर बदलें/];

export const SCREENS: Record<string, ScreenState> = {
  'first-run': { ...FIRST_RUN, shows: 'Choose your language' },
  'first-run-cities': { ...FIRST_RUN, steps: [CONTINUE], shows: 'Use my location' },
  today: { route: '/', at: '2027-01-16 18:30', shows: 'Saturday, 16 January 2027' },
  'city-sheet': { route: '/', steps: [CHANGE_CITY], shows: 'Mumbai' },
  panchang: { route: '/panchang?date=2027-01-25', shows: 'Nakshatra' },
  'panchang-eclipse': { route: '/panchang', at: '2027-08-02 16:00', shows: 'Partial solar eclipse' },
  'panchang-before-sunrise': { route: '/panchang', at: '2027-01-13 01:00', shows: 'Tuesday night’s Panchang' },
  'panchang-season': { route: '/panchang', steps: [['button', /Kharmas|खरमास/]], shows: 'Begins' },
  muhurat: { route: '/muhurat', at: '2027-01-07 14:00', shows: /^Best to wait/ },
  'muhurat-night': { route: '/muhurat', at: '2026-12-22 01:00', shows: 'First in daytime' },
  'muhurat-caution': { route: '/muhurat', at: '2027-01-06 07:30', shows: /^During Bhadra/ },
  'muhurat-sutak': { route: '/muhurat', at: '2027-08-02 09:30', shows: /^Partial solar eclipse/ },
  'muhurat-no-window': {
    route: '/muhurat?date=2028-12-31',
    settings: { household: { avoids: ['yamaganda', 'gulika', 'bhadra'] } },
    shows: 'None in daytime',
  },
  'muhurat-how': { route: '/muhurat', steps: [['button', /Best to wait|टालना बेहतर/]], shows: /^Traditions differ/ },
  'avoided-periods': {
    route: '/settings',
    steps: [['button', /What my family avoids|क्या टालता है/]],
    shows: 'Count Chal as good',
  },
  'find-time-overnight': {
    route: '/muhurat',
    documents: { 'find-time': '{"version":1,"data":{"minutes":45,"mode":"chosenHours","from":"19:00","to":"18:00"}}' },
    steps: [['button', /Find a time|समय खोजें/]],
    shows: /these hours run overnight/,
  },
  'picked-window': { route: '/muhurat?date=2027-01-07&at=1799361000000', shows: 'Clear window' },
  'find-day': { route: '/find-day?month=2027-02', shows: 'Thu 11 Feb' },
  'find-day-empty': { route: '/find-day?occasion=wedding&month=2027-09', shows: 'No day this month' },
  'find-day-why-not': {
    route: '/find-day?occasion=griha-pravesh&month=2027-09',
    steps: [['button', /Why not another date|तारीख़ क्यों नहीं/]],
    shows: 'This day is not on the list',
  },
  'find-day-bad-link': { route: '/find-day?occasion=mundan&month=2101-01', shows: /^That link names/ },
  festivals: { route: '/festivals', shows: 'January 2027' },
  ekadashi: { route: '/festival/2027-01-18_putrada-ekadashi', shows: /Putrada Ekadashi/ },
  chhath: { route: '/chhath', shows: /Nahay Khay/ },
  settings: { route: '/settings', typesOn: ALL_TYPES, shows: 'Reminders' },
  diwali: { route: '/festival/2027-10-29_diwali', shows: 'Lakshmi Puja' },
  'holika-in-bhadra': { route: '/festival/2027-03-21_holika-dahan', shows: /lies in Bhadra/ },
  'pitru-paksha': { route: '/festival/2027-09-16_pitru-paksha', shows: 'Navami Shraddh' },
  'short-paran': {
    route: '/festival/2028-04-05_kamada-ekadashi',
    settings: { locationId: 'agartala' },
    shows: /under 15 minutes/,
  },
  'fast-in-progress': { route: '/', at: '2027-01-19 09:00', shows: 'Fasting now (Vaishnava)' },
  'chhath-today': { route: '/chhath', at: '2027-11-04 13:00', shows: /to go$/ },
  'chhath-not-covered': { route: '/chhath?year=2031', shows: 'Festival data not available for this period.' },
  'vrats-kept': { route: '/settings', steps: [['button', /Monthly vrats|मेरे मासिक व्रत/]], shows: 'Sawan Somvar' },
};
