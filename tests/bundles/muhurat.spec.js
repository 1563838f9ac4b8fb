import { expect } from '@playwright/test';
import { ist } from '../support/examples';
import { sees, test } from './phone';

test('a found time opens its own day with the window in view, even on a double tap', async ({ open }) => {
  const phone = await open('/muhurat', '2027-01-06 09:00');
  expect(phone.textsInView()).toEqual(expect.arrayContaining(['Find a time', 'Find a day']));
  await phone.press('button', 'Find a time');
  await phone.press('radio', 'Set hours');
  await phone.pick(/^From, /, ist('2020-01-01 04:00'));
  await phone.pick(/^To, /, ist('2020-01-01 06:00'));
  await phone.doubleTap('button', /^Fri 8 Jan/);
  await phone.wait();
  sees(phone, 'Tomorrow · Thu 7 Jan');
  expect(phone.textsInView()).toContain('3:51 – 7:15 AM, 8 Jan');
});

test('a tap on the day bar brings its Choghadiyas into view', async ({ open }) => {
  const phone = await open('/muhurat', '2027-01-06 09:00');
  expect(phone.textsInView()).not.toContain('Hora');
  await phone.press('button', /Labh Choghadiya 7:15/);
  expect(phone.textsInView()).toContain('Hora');
});

test('Back from a found day returns to the same list, and then to Muhurat', async ({ open }) => {
  const phone = await open('/muhurat', '2027-01-06 09:00');
  const goBack = () => (phone.device.os === 'android' ? phone.back() : phone.press('button', 'Back'));
  await phone.doubleTap('button', 'Find a day');
  await phone.press('button', 'Next month');
  await phone.doubleTap('button', /^Thu 18 Feb/);
  sees(phone, 'Longest clear daytime window');
  await goBack();
  expect(phone.textsInView()).toContain('Thu 18 Feb');
  await goBack();
  sees(phone, 'Best to wait until 3:03\u00a0PM');
});
