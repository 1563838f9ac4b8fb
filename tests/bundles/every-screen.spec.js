import { expect } from '@playwright/test';
import { layoutFaults } from '@/rig';
import { SCREENS, USUAL_TIME } from '../support/screens';
import { sees, test } from './phone';

const SMALL_PHONE = { width: 320, height: 640, fontScale: 2, language: 'hi', colorScheme: 'dark' };

for (const [name, state] of Object.entries(SCREENS)) {
  const { route, at = USUAL_TIME } = state;

  test(`${name} is drawn`, async ({ open }) => {
    const phone = await open(route, at, state);
    sees(phone, state.shows);
    expect(layoutFaults(phone.scene)).toEqual([]);
  });

  test(`${name} cuts no text in Hindi, at 320 dp and 200%`, async ({ open }) => {
    const settings = { ...state.settings, language: 'hi' };
    const phone = await open(route, at, { ...state, settings, device: SMALL_PHONE });
    sees(phone, /[ऀ-ॿ]/);
    expect(layoutFaults(phone.scene)).toEqual([]);
  });
}
