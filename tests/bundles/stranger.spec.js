// A seeded stranger uses a fresh install at random. STRANGERS=100 sends more of them.
import { expect } from '@playwright/test';
import * as fc from 'fast-check';
import { layoutFaults, linkTo } from '@/rig';
import { SCREENS } from '../support/screens';
import { doesNotSee, test } from './phone';

const STEPS = 60;
const HOUR = 3600_000;
const ROUTES = [...new Set(Object.values(SCREENS).map(({ route }) => route))];
const TYPED = ['pa', 'दि', 'xyz', '12', '1998', ' '];
const POSITIONS = [{ lat: 40.7, lon: -74.2 }, { lat: 69.6, lon: 18.9 }, { lat: 26.8, lon: 80.9 }, 'denied'];

const oneOf = (options, number) => options[number % options.length];

const touch = (how, role) => async (phone, number) => {
  const control = oneOf(
    phone.controls(role).filter(({ isDisabled }) => !isDisabled),
    number,
  );
  // A toast may lie over the control for a few seconds.
  if (control) await phone[how](role, control.name).catch((error) => expect(error.message).toMatch(/is covered/));
};

const ACTIONS = [
  ...Array(10).fill(touch('press', 'button')),
  ...['switch', 'switch', 'tab', 'tab', 'radio'].map((role) => touch('press', role)),
  touch('doubleTap', 'button'),
  async (phone, number) => {
    for (const { name } of phone.controls('textbox')) await phone.type(name, oneOf(TYPED, number));
  },
  async (phone) => (phone.device.os === 'android' && (await phone.back())) || phone.launch(),
  (phone, number) => phone.openLink(linkTo(oneOf(ROUTES, number))),
  (phone, number) => {
    phone.device.permission = oneOf(['granted', 'granted', 'turned-off'], number);
    return phone.returnToApp(phone.now + (number % 50) * HOUR);
  },
];

for (let seed = 1; seed <= Number(process.env.STRANGERS ?? 4); seed += 1) {
  test(`stranger ${seed} meets no error, broken text or broken layout`, async ({ open }) => {
    const [hours, ...numbers] = fc.sample(fc.nat(), { seed, numRuns: 1 + 2 * STEPS, unbiased: true });
    const at = new Date(Date.UTC(2027, 0, 1, hours % 17_000)).toISOString().slice(0, 16);
    const device = { language: oneOf(['en', 'hi'], seed), position: oneOf(POSITIONS, hours) };
    const phone = await open('/', at, { settings: null, device });
    while (numbers.length > 0) {
      await oneOf(ACTIONS, numbers.pop())(phone, numbers.pop());
      doesNotSee(phone, /undefined|NaN|\[object/);
      expect([...phone.problems, ...layoutFaults(phone.scene)]).toEqual([]);
    }
  });
}
