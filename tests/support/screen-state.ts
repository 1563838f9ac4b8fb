// How a state of the app is described, so that the browser and the phone rig can both reach it.
import type { Device } from '@/rig/native/device';
import { savedFamily, savedSettings } from './saved-settings';

/** A control to press, a field to fill, or milliseconds to wait. A name matches English and Hindi. */
export type Step =
  [role: 'button' | 'tab' | 'radio' | 'checkbox' | 'switch' | 'textbox', name: RegExp, text?: string] | number;

export type Setup = {
  /** What differs from a user who has finished first run in New Delhi. Null is a fresh install. */
  settings?: Parameters<typeof savedSettings>[0] | null;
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

/** Storage keys and their text. */
export function savedDocuments({ settings = {}, typesOn, family, documents }: Setup): [string, string][] {
  const texts = {
    ...(settings && { settings: savedSettings(settings, typesOn) }),
    ...(family && { family: savedFamily(family) }),
    ...documents,
  };
  return Object.entries(texts).map(([name, text]) => [`panchang/${name}`, text]);
}

export const FIRST_RUN = { route: '/', settings: { hasChosenPlace: false } };
export const CONTINUE: Step = ['button', /Continue|आगे बढ़ें/];
export const CHANGE_CITY: Step = ['button', /Change city|शहर बदलें/];
