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
  festivals: { route: '/festivals', shows: 'January 2027' },
  ekadashi: { route: '/festival/2027-01-18_putrada-ekadashi', shows: /Putrada Ekadashi/ },
  chhath: { route: '/chhath', shows: /Nahay Khay/ },
  settings: { route: '/settings', typesOn: ALL_TYPES, shows: 'Reminders' },
};
