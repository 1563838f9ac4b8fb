import { expect } from '@playwright/test';
import { FEED_URL, press, sees, test } from './app';

test.use({ geolocation: { latitude: 25.594095, longitude: 85.137566 }, permissions: ['geolocation', 'notifications'] });

test('with a GPS place, the refresh is the only request that leaves the app, and it says nothing of the user', async ({
  page,
  context,
  open,
  site,
}) => {
  const requests = [];
  context.on('request', (request) => requests.push(request));
  page.on('websocket', (socket) => requests.push(socket));
  await page.route(FEED_URL, (route) =>
    route.fulfill({ json: [{ date: '2027-01-15', name: 'Pongal' }], headers: { 'access-control-allow-origin': '*' } }),
  );

  await open('/', '2027-01-06 09:00', { settings: null });
  const tour = [
    ['button', 'Continue', 'Choose your city'],
    ['button', 'Use my location', 'My location'],
    ['button', 'Wednesday, 6 January', 'The five limbs'],
    ['button', 'Muhurat for this day', 'Main periods'],
    ['switch', 'Remind me: Abhijit', /^Reminder set/],
    ['button', 'Find a time', 'How long do you need?'],
    ['button', 'Close', 'Main periods'],
    ['tab', 'Festivals', 'Coming up'],
    ['button', /^Makar Sankranti/, 'Representative historical image'],
    ['button', 'Back', 'Coming up'],
    ['button', 'Chhath Puja', '5:07 PM'],
    ['button', 'Back', 'Coming up'],
    ['tab', 'Settings', '25.59, 85.14'],
    ['switch', 'Daily Panchang', 'Delivery time'],
    ['button', 'Refresh festival calendar', 'Calendar refreshed.'],
  ];
  for (const [role, name, text] of tour) {
    await press(page, role, name);
    await sees(page, text);
  }

  const outgoing = requests.filter((request) => !request.url().startsWith(`${site}/`));
  expect(outgoing.map((request) => [request.url(), request.method(), request.postData()])).toEqual([
    [FEED_URL, 'GET', null],
  ]);
  expect(outgoing[0].headers().referer || undefined).toBeUndefined();
  const everything = JSON.stringify(requests.map((request) => [request.url(), request.headers(), request.postData()]));
  expect(everything).not.toMatch(/25\.59|85\.1[34]/);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/25\.594|85\.137/);
});
