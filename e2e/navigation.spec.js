import { expect } from '@playwright/test';
import { press, sees, shown, test } from './app';

const AT = '2027-01-06 09:00';

/** The names of what Tab reaches, once round the page. */
async function tabStops(page) {
  const names = new Set();
  for (let i = 0; i < 25; i += 1) {
    await page.keyboard.press('Tab');
    names.add(
      await page.evaluate(() => {
        const element = document.activeElement;
        return element.closest('[aria-hidden=true]') ? 'hidden' : (element.ariaLabel ?? element.role);
      }),
    );
  }
  return [...names];
}

test('the keyboard reaches and works only the screen in view', async ({ page, open }) => {
  await open('/', AT);
  await sees(page, 'Krishna Chaturdashi');
  const onToday = await tabStops(page);
  expect(onToday).toContain('tab');
  expect(onToday).not.toContain('hidden');

  await page.getByRole('button', { name: 'Krishna Chaturdashi' }).press('Enter');
  await sees(page, 'Nakshatra');
  await expect(page).toHaveURL(/\/panchang$/);
  const onPanchang = await tabStops(page);
  expect(onPanchang).toContain('Next day');
  expect(onPanchang).not.toContain('hidden');

  await page.getByRole('button', { name: 'Back', exact: true }).press('Space');
  await page.getByRole('tab', { name: 'Settings' }).press('Enter');
  await sees(page, 'City or location');
  expect(await tabStops(page)).not.toContain('hidden');
  await press(page, 'tab', 'Today');
  await expect(page).toHaveURL(/\d\/$/);
});

test('Muhurat opens at its top, from its tab and from Today’s answer', async ({ page, open }) => {
  await open('/muhurat', AT);
  for (const [role, name] of [
    ['tab', 'Muhurat'],
    ['button', /^(Good|Best to wait|Neutral) until/],
  ]) {
    await shown(page, /confirm important timings/).scrollIntoViewIfNeeded();
    await expect(shown(page, 'Today · Wed 6 Jan')).not.toBeInViewport();
    await press(page, 'tab', 'Today');
    await press(page, role, name);
    await expect(shown(page, 'Today · Wed 6 Jan')).toBeInViewport();
  }
});

test('the browser’s Back closes the sheet of the screen that it leaves', async ({ page, open }) => {
  await open('/', AT);
  await press(page, 'tab', 'Muhurat');
  await press(page, 'button', 'Find a time');
  await sees(page, 'How long do you need?');
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await sees(page, 'Krishna Chaturdashi');
});

test('the browser’s Back and Forward walk through screens', async ({ page, open }) => {
  await open('/festivals', AT);
  await press(page, 'button', /^Lohri/);
  await expect(page.getByRole('heading', { name: 'Lohri' })).toBeVisible();
  await page.goBack();
  await sees(page, 'Vrats');
  await page.clock.runFor(1000);
  await page.goForward();
  await expect(page.getByRole('heading', { name: 'Lohri' })).toBeVisible();
  await expect(page).toHaveURL(/lohri$/);
});

test('Back from a day’s Muhurat returns to its Panchang', async ({ page, open }) => {
  await open('/panchang?date=2028-11-23', AT);
  await press(page, 'button', 'Muhurat for this day');
  await expect(page).toHaveURL(/muhurat\?date=2028-11-23$/);
  await page.goBack();
  await expect(page).toHaveURL(/panchang\?date=2028-11-23$/);
  await sees(page, 'Nakshatra');
});

test('a date typed outside 1900–2100 gets the message that a link gets', async ({ page, open }) => {
  await open('/panchang', AT);
  await page.getByLabel('Choose a date').fill('2101-01-01');
  await sees(page, 'Only dates from 1900 to 2100 are supported.', 'Today · Wed 6 Jan');
});

test('a double tap chooses no city but the one that it began on', async ({ page, open }) => {
  await open('/panchang?date=2027-01-19', AT, { settings: null });
  await page.getByRole('button', { name: 'Continue' }).dblclick({ delay: 60 });
  await press(page, 'button', 'Go on with Bhopal');
  await sees(page, 'Tue 19 Jan');
  await press(page, 'button', 'Change city');
  await page.getByRole('button', { name: /^Chennai/ }).dblclick({ delay: 60 });
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await sees(page, 'Chennai');
});

test('typing in a scrolled city list brings the best match into view', async ({ page, open }) => {
  await open('/settings', AT);
  await press(page, 'button', 'New Delhi');
  await page.getByRole('button', { name: /^Mumbai/ }).hover();
  await page.mouse.wheel(0, 900);
  await expect(shown(page, 'Mumbai')).not.toBeInViewport();
  await page.getByRole('searchbox').fill('pa');
  await expect(shown(page, 'Patna')).toBeInViewport();
  await page.getByRole('searchbox').fill('xyz');
  await sees(page, /^No city matches/);
});

test('a tap beside a sheet closes it, and one inside does not', async ({ page, open }) => {
  await open('/muhurat', AT);
  await press(page, 'button', 'Find a time');
  await shown(page, 'How long do you need?').click();
  await page.clock.runFor(1000);
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await page.mouse.click(10, 10);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the Muhurat tab opens on today, whatever date it was left on', async ({ page, open }) => {
  await open('/', AT);
  await press(page, 'tab', 'Muhurat');
  await press(page, 'button', 'Next day');
  await expect(page).toHaveURL(/date=2027-01-07$/);
  await press(page, 'tab', 'Festivals');
  await page.clock.runFor(1000);
  await expect(page).toHaveURL(/festivals$/);
  await press(page, 'tab', 'Muhurat');
  await sees(page, 'Today · Wed 6 Jan');
  await expect(page).toHaveURL(/muhurat$/);
});
