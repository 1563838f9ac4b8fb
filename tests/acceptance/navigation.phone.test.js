import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';
import { openRoute } from '@/components/frame/navigation';
import { doesNotSee, flip, openApp, press, searchCity, sees, wait, waitUntil } from '@/tests/support/phone';

const open = (route, at = '2027-01-06 09:00') => openApp(route, at);

test('the Panchang opens on the date asked for, and on today after that', async () => {
  await open('/');
  doesNotSee('Nakshatra');
  await press('button', /^Amavasya/);
  ['Nakshatra', 'Tomorrow · Thu 7 Jan'].forEach(sees);
  await press('button', 'Back');
  await press('button', /Krishna Chaturdashi/);
  ['Nakshatra', 'Today · Wed 6 Jan'].forEach(sees);
});

test('the Panchang turns over at midnight', async () => {
  await open('/', '2027-01-06 23:58');
  await waitUntil('2027-01-07 00:01');
  await press('button', /^Thursday, 7 January/);
  ['Nakshatra', 'Today · Thu 7 Jan'].forEach(sees);
});

test('the festival screen shows each festival that is opened, with its own reminder', async () => {
  const app = await open('/festivals');
  await press('button', /^Makar Sankranti/, -1);
  expect(app.getPathname()).toMatch(/makar-sankranti$/);
  await flip('Remind me: Makar Sankranti', true);
  await press('button', 'Back');

  await press('button', /^Lohri/, -1);
  expect(screen.getByRole('switch', { name: 'Remind me: Lohri' })).not.toBeChecked();
  doesNotSee('Makar Sankranti');
  await press('button', 'Back');
  expect(app.getPathname()).toBe('/festivals');
});

test('hidden screens follow a change of city and language', async () => {
  await open('/muhurat');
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
  const app = await open('/muhurat');
  await press('button', 'Find a time');
  sees('How long do you need?');
  act(() => openRoute('/panchang?date=2027-01-08'));
  await wait();
  expect(app.getPathname()).toBe('/panchang');
  await press('button', 'Back');
  sees('Main periods');
  doesNotSee('How long do you need?');
});

test('Back from a day’s Muhurat returns to its Panchang', async () => {
  const app = await open('/panchang?date=2028-11-23');
  await press('button', 'Muhurat for this day');
  ['Thu 23 Nov 2028', 'Longest clear daytime window'].forEach(sees);
  await press('button', 'Back');
  expect(app.getPathnameWithParams()).toBe('/panchang?date=2028-11-23');
});

test('Back between tabs returns to the one before, on its date', async () => {
  const app = await open('/');
  await press('tab', /Muhurat/);
  await press('button', 'Next day');
  await press('tab', /Settings/);
  act(() => router.back());
  await wait();
  expect(app.getPathnameWithParams()).toBe('/muhurat?date=2027-01-07');
});

test.each([
  ['its tab', () => press('tab', /Muhurat/)],
  ['Today’s answer', () => press('button', /^(Good|Best to wait|Neutral) until/)],
  ['a reminder', async () => act(() => openRoute('/muhurat?date=2027-01-06'))],
])('Muhurat opens at the top, on today, from %s', async (_, arrive) => {
  const { scrollTo } = ScrollView.prototype;
  await open('/muhurat');
  for (const step of [() => {}, () => press('button', 'Next day')]) {
    await step();
    await press('tab', /Today/);
    scrollTo.mockClear();
    await arrive();
    await wait();
    expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
    sees('Today · Wed 6 Jan');
  }
});

test('the way back to today is a word', async () => {
  await open('/panchang?date=2027-01-19');
  expect(screen.getByRole('button', { name: 'Back to today' })).toHaveTextContent(/Today$/);
});
