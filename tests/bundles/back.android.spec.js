import { expect } from '@playwright/test';
import { doesNotSee, sees, test } from './phone';

const TODAY = 'Wednesday, 6 January 2027';

test('Back on first run’s cities returns to the languages, and only then leaves', async ({ open }) => {
  const phone = await open('/', '2027-01-06 09:00', { settings: null });
  await phone.press('button', 'Continue');
  expect(await phone.back()).toBe(true);
  sees(phone, 'Choose your language');
  expect(await phone.back()).toBe(false);
});

test('Back from Today leaves the app, and never returns to first run', async ({ open }) => {
  const phone = await open('/', '2027-01-06 09:00', { settings: null });
  await phone.press('button', 'Continue');
  await phone.press('button', /^Mumbai/);
  expect(await phone.back()).toBe(false);
});

test('Back closes a sheet', async ({ open }) => {
  const phone = await open('/', '2027-01-06 09:00');
  await phone.press('button', /Change city/);
  expect(await phone.back()).toBe(true);
  doesNotSee(phone, 'Choose your city');
  sees(phone, TODAY);
});

test('Back retraces the tabs', async ({ open }) => {
  const phone = await open('/', '2027-01-06 09:00');
  for (const tab of ['Festivals', 'Settings']) await phone.press('tab', tab);
  await phone.back();
  sees(phone, 'January 2027');
  await phone.back();
  sees(phone, TODAY);
});

test('Back from a day’s Muhurat returns to that day’s Panchang', async ({ open }) => {
  const phone = await open('/panchang?date=2028-11-23', '2027-01-06 09:00');
  await phone.press('button', /Muhurat for this day/);
  sees(phone, 'Muhurat', /23 Nov 2028/);
  await phone.back();
  sees(phone, 'Panchang', /23 Nov 2028/);
});
