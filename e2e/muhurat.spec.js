import { expect } from '@playwright/test';
import { ist } from '../tests/support/examples';
import { jumpTo, press, sees, shown, test, watchNotifications } from './app';

test('at 1 a.m. the answer comes from yesterday’s night', async ({ page, open }) => {
  await open('/muhurat', '2026-12-22 01:00');
  await sees(page, 'Best to wait until 2:02 AM', /Udveg Choghadiya/, 'Monday night, until sunrise 7:10 AM');
});

test('in Rahukaal it says to wait, notes the overlap, and changes by itself', async ({ page, open }) => {
  await open('/', '2027-01-07 14:00');
  await press(page, 'button', 'Best to wait until 4:21 PM');
  await sees(page, 'Best to wait until 4:21 PM', /left · Rahukaal/);
  await expect(page.getByRole('button', { name: /^Amrit Choghadiya, 1:45/ })).toContainText('During Rahukaal');
  await jumpTo(page, '2027-01-07 16:20');
  await sees(page, /^1 min left/);
  await page.clock.runFor(60_000);
  await sees(page, 'Good until 7:21 PM');
});

test('a minute’s tick changes only the answer’s words and the marker', async ({ page, open }) => {
  await open('/muhurat', '2027-01-07 14:00');
  await sees(page, 'Find a time');
  await page.clock.runFor(5000);
  await page.evaluate(() => {
    window.changed = new Set();
    const note = (records) => records.forEach(({ target }) => window.changed.add(target.tagName ?? target.data));
    new MutationObserver(note).observe(document.body, {
      subtree: true,
      attributes: true,
      childList: true,
      characterData: true,
    });
  });
  await page.clock.runFor(60_000);
  await sees(page, 'Now · 2:01 PM IST');
  expect((await page.evaluate(() => [...window.changed])).sort()).toEqual([
    '2 h 20 min left · Rahukaal, then Kaal Choghadiya',
    'Now · 2:01 PM IST',
    'line',
  ]);
});

test('a bell survives a reload, fires on time, and opens its date', async ({ page, open }) => {
  const rung = await watchNotifications(page);
  await open('/muhurat', '2027-01-06 09:00');
  await press(page, 'button', 'Next day');
  await expect(page).toHaveURL(/date=2027-01-07$/);
  await press(page, 'switch', 'Remind me: Abhijit, 12:06 – 12:48');
  await sees(page, 'Reminder set for 12:06 PM, Thu 7 Jan.');
  await press(page, 'tab', 'Settings');
  await page.reload();
  await sees(page, 'Abhijit starts at 12:06 PM');
  await page.clock.runFor(1000);
  await jumpTo(page, '2027-01-07 12:05:30');
  expect(await rung()).toEqual([]);
  await page.clock.runFor(31_000);
  expect(await rung()).toEqual([
    { title: 'Abhijit starts at 12:06 PM', at: expect.closeTo(ist('2027-01-07 12:06'), -3.3) },
  ]);
  await page.evaluate(() => window.rung[0].notification.onclick());
  await expect(page).toHaveURL(/\/muhurat\?date=2027-01-07$/);
});

test('Find a time gives a clear 45 minutes this week', async ({ page, open }) => {
  await open('/muhurat', '2027-01-06 09:00');
  await expect(page.getByRole('button', { name: 'Find a time' })).toBeInViewport();
  await press(page, 'button', 'Find a time');
  await press(page, 'radio', '45 min');
  await press(page, 'radio', 'Set hours');
  await expect(page.getByRole('dialog')).toContainText(
    /Wed 6 Jan4:21 – 5:39 PM.*Thu 7 Jan12:06 – 1:45 PM.*Thu 7 Jan4:21 – 7:21 PMIn your hours: 4:21 – 6:00 PM/,
  );
  await page.getByLabel(/^To, /).fill('17:30');
  await sees(page, 'In your hours: 4:21 – 5:30 PM');
});

test('a found time opens its sunrise-to-sunrise day, with the window in view', async ({ page, open }) => {
  await open('/muhurat', '2027-01-06 09:00');
  await press(page, 'button', 'Find a time');
  await press(page, 'radio', 'Set hours');
  await page.getByLabel(/^From, /).fill('04:00');
  await page.getByLabel(/^To, /).fill('06:00');
  await press(page, 'button', /^Fri 8 Jan/);
  await expect(page).toHaveURL(/date=2027-01-07/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  // Long enough for a browser to hand the focus back to the button that opened the sheet.
  await page.waitForTimeout(700);
  await expect(shown(page, '3:51 – 7:15 AM, 8 Jan')).toBeInViewport();
});

test('Find a day leads from an empty month to next winter’s weddings, and survives a reload', async ({
  page,
  open,
}) => {
  await open('/muhurat?date=2027-09-01', '2027-01-06 09:00');
  await press(page, 'button', 'Find a day');
  await press(page, 'radio', 'Wedding');
  await sees(page, 'Chaturmas until 10 November');
  await press(page, 'button', 'See November 2027');
  await expect(shown(page, 'November 2027')).toBeInViewport();
  await page.reload();
  await press(page, 'button', /^Thu 11 Nov/);
  await sees(page, 'Longest clear daytime window');
  await page.goBack();
  await expect(page).toHaveURL(/find-day\?(?=.*occasion=wedding)(?=.*month=2027-11)/);
});

test('Share copies the day where there is no share sheet', async ({ page, open }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await open('/muhurat', '2027-01-07 09:00');
  await press(page, 'button', 'Share');
  await expect(shown(page, /^Copied/)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('Rahukaal 1:45 – 3:03 PM');
});
