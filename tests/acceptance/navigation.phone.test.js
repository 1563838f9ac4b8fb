// Screens are drawn before they are asked for, and must still show what is true when they are.
import { act, screen } from 'expo-router/testing-library';
import { openRoute } from '@/components/frame/navigation';
import { doesNotSee, flip, openApp, press, searchCity, sees, wait, waitUntil } from '@/tests/support/phone';

async function openAndSettle(route, at = '2027-01-06 09:00') {
  const app = await openApp(route, at);
  await wait(5000);
  return app;
}

test('the readied Panchang opens on the date asked for, and on today after that', async () => {
  await openAndSettle('/');
  doesNotSee('The five limbs');
  await press('button', /^Amavasya/);
  ['The five limbs', 'Tomorrow · Thu 7 Jan'].forEach(sees);
  await press('button', 'Back');
  await press('button', /Krishna Chaturdashi/);
  ['The five limbs', 'Today · Wed 6 Jan'].forEach(sees);
});

test('the readied Panchang turns over at midnight', async () => {
  await openAndSettle('/', '2027-01-06 23:58');
  await waitUntil('2027-01-07 00:01');
  await press('button', /^Thursday, 7 January/);
  ['The five limbs', 'Today · Thu 7 Jan'].forEach(sees);
});

test('the readied festival screen shows each festival that is opened, with its own reminder', async () => {
  const app = await openAndSettle('/festivals');
  await press('button', /^Makar Sankranti/);
  expect(app.getPathname()).toMatch(/makar-sankranti$/);
  await flip('Remind me: Makar Sankranti', true);
  await press('button', 'Back');
  await wait(5000);

  await press('button', /^Lohri/);
  expect(screen.getByRole('switch', { name: 'Remind me: Lohri' })).not.toBeChecked();
  doesNotSee('Makar Sankranti');
  await press('button', 'Back');
  expect(app.getPathname()).toBe('/festivals');
});

test('hidden screens follow a change of city and language', async () => {
  await openAndSettle('/muhurat');
  sees('Sunset 5:39 PM');
  await press('tab', /Settings/);
  await press('button', /New Delhi/);
  await searchCity('Mumbai');
  await press('button', /^Mumbai/);
  await press('radio', 'हिन्दी');

  await press('tab', /मुहूर्त/);
  ['सूर्यास्त शाम 6:15', 'समय खोजें'].forEach(sees);
  await press('tab', /आज/);
  await press('button', /कृष्ण चतुर्दशी/);
  sees('शाम 6:15');
  doesNotSee(/5:39/);
});

test('a sheet closes when a reminder’s tap leaves its screen', async () => {
  const app = await openAndSettle('/muhurat');
  await press('button', 'Find a time');
  sees('How long do you need?');
  act(() => openRoute('/panchang?date=2027-01-08'));
  await wait();
  expect(app.getPathname()).toBe('/panchang');
  await press('button', 'Back');
  sees('Main periods');
  doesNotSee('How long do you need?');
});
