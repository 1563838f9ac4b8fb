import { expect } from '@playwright/test';
import { savedFamily } from '../tests/support/saved-settings';
import { SCREENS } from '../tests/support/screens';
import { FEED_URL, press, sees, test } from './app';

test.use({ geolocation: { latitude: 25.594095, longitude: 85.137566 }, permissions: ['geolocation', 'notifications'] });

const NAME = 'Ramkishore';
const COORDINATES = /25\.59|85\.1[34]/;

const everythingStored = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('the refresh is the only request that leaves the app, and no request holds the place or a family name', async ({
  page,
  context,
  open,
  site,
}) => {
  test.slow();
  const requests = [];
  context.on('request', (request) => requests.push(request));
  page.on('websocket', (socket) => requests.push(socket));
  await page.route(FEED_URL, (route) =>
    route.fulfill({ json: [{ date: '2027-01-15', name: 'Pongal' }], headers: { 'access-control-allow-origin': '*' } }),
  );
  await page.addInitScript(
    (text) => (localStorage['panchang/family'] ??= text),
    savedFamily([{ name: NAME, month: 10 }]),
  );

  async function follow(...steps) {
    for (const [role, name, text] of steps) {
      await page.clock.runFor(500);
      await press(page, role, name);
      await sees(page, text);
    }
  }

  await open('/', '2027-01-06 09:00', { settings: null });
  await follow(
    ['button', 'Continue', 'Choose your city'],
    ['button', 'Use my location', 'My location'],
    ['tab', 'Muhurat', 'Main periods'],
    ['switch', 'Remind me: Abhijit', /^Reminder set/],
    ['tab', 'Festivals', 'January 2027'],
    ['button', new RegExp(`^${NAME}`), 'Add to my calendar'],
    ['button', 'Add to my calendar', /^Downloaded family-/],
    ['button', 'Back', 'January 2027'],
    ['tab', 'Settings', '25.59, 85.14'],
    ['switch', 'Daily Panchang', 'Delivery time'],
    ['button', 'Refresh festival calendar', 'Calendar refreshed.'],
    ['button', /^Family days/, 'Save a copy'],
    ['button', 'Save a copy', /^Downloaded family-days/],
    ['button', 'Add a year to my calendar', /^Downloaded panchang-year/],
  );
  for (const route of new Set(Object.values(SCREENS).map((screen) => screen.route))) {
    await page.goto(site + route);
    await expect(page.getByRole('heading').first()).toBeAttached();
  }

  const outgoing = requests.filter((request) => !request.url().startsWith(`${site}/`));
  expect(outgoing.map((request) => [request.url(), request.method(), request.postData()])).toEqual([
    [FEED_URL, 'GET', null],
  ]);
  expect(outgoing[0].headers().referer || undefined).toBeUndefined();
  const sent = JSON.stringify(requests.map((request) => [request.url(), request.headers(), request.postData()]));
  expect(sent).not.toMatch(COORDINATES);
  expect(sent).not.toContain(NAME);
  expect(await everythingStored(page)).not.toMatch(/25\.594|85\.137/);

  await page.goto(site);
  await follow(['button', /Change city/, 'Mumbai'], ['button', /^Mumbai/, 'Mumbai']);
  await expect.poll(() => everythingStored(page)).not.toMatch(COORDINATES);
});
