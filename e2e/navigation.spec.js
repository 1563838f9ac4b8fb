// Hidden screens stay on the page, so they must be out of reach, and right when they are shown.
import { expect } from '@playwright/test';
import { press, sees, shown, test } from './app';

async function openAndSettle({ page, open }, route) {
  await open(route, '2027-01-06 09:00');
  await page.getByRole('main').waitFor();
  await page.clock.runFor(5000);
  await expect(page.getByText('City or location')).toBeAttached();
  await expect(page.getByText('The five limbs')).toBeAttached();
}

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
  await openAndSettle({ page, open }, '/');
  const onToday = await tabStops(page);
  expect(onToday).toContain('tab');
  expect(onToday).not.toContain('hidden');

  await page.getByRole('button', { name: 'Krishna Chaturdashi' }).press('Enter');
  await sees(page, 'The five limbs');
  await expect(page).toHaveURL(/\/panchang$/);
  const onPanchang = await tabStops(page);
  expect(onPanchang).toContain('Next day');
  expect(onPanchang).not.toContain('hidden');

  await page.getByRole('button', { name: 'Back', exact: true }).press('Space');
  await page.getByRole('tab', { name: 'Settings' }).press('Space');
  await sees(page, 'City or location');
  await press(page, 'tab', 'Today');
  await expect(page).toHaveURL(/\d\/$/);
});

test('a tab keeps its place in the page', async ({ page, open }) => {
  await openAndSettle({ page, open }, '/muhurat');
  await shown(page, 'Find a time').scrollIntoViewIfNeeded();
  await press(page, 'tab', 'Settings');
  await sees(page, 'City or location');
  await press(page, 'tab', 'Muhurat');
  await expect(shown(page, 'Find a time')).toBeInViewport();
});

test('the browser’s Back closes the sheet of the screen that it leaves', async ({ page, open }) => {
  await openAndSettle({ page, open }, '/');
  await press(page, 'tab', 'Muhurat');
  await press(page, 'button', 'Find a time');
  await sees(page, 'How long do you need?');
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await sees(page, 'Krishna Chaturdashi');
});

test('the browser’s Back and Forward walk through readied screens', async ({ page, open }) => {
  await openAndSettle({ page, open }, '/festivals');
  await press(page, 'button', /^Lohri/);
  await expect(page.getByRole('heading', { name: 'Lohri' })).toBeVisible();
  await page.goBack();
  await sees(page, 'Vrats');
  await page.clock.runFor(1000);
  await page.goForward();
  await expect(page.getByRole('heading', { name: 'Lohri' })).toBeVisible();
  await expect(page).toHaveURL(/lohri$/);
});

test('Panchang leads to that day’s Muhurat, with the tabs back in view', async ({ page, open }) => {
  await openAndSettle({ page, open }, '/');
  await press(page, 'button', 'Krishna Chaturdashi');
  await press(page, 'button', 'Next day');
  await press(page, 'button', 'Muhurat for this day');
  await expect(page).toHaveURL(/muhurat\?date=2027-01-07$/);
  await expect(page.getByRole('tab', { name: 'Muhurat', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Back', exact: true })).toHaveCount(0);
});

test('a tap beside a sheet closes it, and one inside does not', async ({ page, open }) => {
  await openAndSettle({ page, open }, '/muhurat');
  await press(page, 'button', 'Find a time');
  await shown(page, 'How long do you need?').click();
  await page.clock.runFor(1000);
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await page.mouse.click(10, 10);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the Muhurat tab opens on today, whatever date it was left on', async ({ page, open }) => {
  await openAndSettle({ page, open }, '/');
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
