// The numbered acceptance checks that a browser can show: all but the widget's.
import { expect } from '@playwright/test';
import { ist } from '../tests/support/examples';
import { FEED_URL, jumpTo, press, sees, test, watchNotifications } from './app';

const AT = '2027-01-06 09:00';
const stored = (page, name) => page.evaluate((key) => JSON.parse(localStorage[`panchang/${key}`]).data, name);

test('1. First-run city choice, then Today and Panchang', async ({ page, open }) => {
  await open('/', '2027-01-07 14:00', { settings: null });
  await press(page, 'radio', 'हिन्दी');
  await press(page, 'button', 'आगे बढ़ें');
  await page.getByRole('searchbox').fill(' NEW delhi ');
  await press(page, 'button', 'नई दिल्ली');
  await sees(page, 'अमावस्या', /कृष्ण पक्ष/, 'सुबह 7:15', 'शाम 5:40');
  await press(page, 'button', 'गुरुवार, 7 जनवरी');
  await sees(page, 'नक्षत्र', 'अगले सूर्योदय तक नहीं');
  await page.getByLabel('तारीख़ चुनें').fill('2027-01-19');
  await expect(page).toHaveURL(/\/panchang\?date=2027-01-19$/);
  await page.reload();
  await sees(page, 'शुक्ल एकादशी', 'सुबह 7:50 तक');
});

test('2. Rahukaal on a Monday', async ({ page, open }) => {
  await open('/muhurat?date=2027-01-04', AT, { settings: { locationId: 'bhopal' } });
  await sees(page, 'Sunrise 7:03 AM', 'Sunset 5:48 PM');
  await expect(page.getByRole('button', { name: /^Rahukaal,/ })).toContainText('8:23 – 9:44 AM');
});

test('3. Choghadiya labels', async ({ page, open }) => {
  await open('/muhurat?date=2027-01-07', AT);
  const chips =
    'Shubh Ashubh Ashubh Neutral Shubh Shubh Ashubh Shubh Shubh Neutral Ashubh Ashubh Shubh Ashubh Shubh Shubh';
  await expect(page.getByRole('button', { name: /^\w+ Choghadiya,/ })).toHaveText(
    chips.split(' ').map((chip) => new RegExp(`[AP]M\\W*${chip}`)),
  );
});

test('4. Paran reminder', async ({ page, open }) => {
  const rung = await watchNotifications(page);
  await open('/', '2027-01-17 10:00');
  await press(page, 'switch', 'Paran, Paush Putrada Ekadashi (Vaishnava)');
  await sees(page, 'Reminder set for 7:15 AM, Wed 20 Jan.');
  expect((await stored(page, 'reminders')).records).toMatchObject([
    { status: 'scheduled', fireAt: '2027-01-20T01:45:00.000Z' },
  ]);
  await jumpTo(page, '2027-01-20 07:14:30');
  expect(await rung()).toEqual([]);
  await page.clock.runFor(31_000);
  expect(await rung()).toEqual([
    { title: 'Paran: Paush Putrada Ekadashi (Vaishnava)', at: expect.closeTo(ist('2027-01-20 07:15'), -3.3) },
  ]);
});

test('5. Permission denied', async ({ page, open }) => {
  await page.addInitScript(() => Object.defineProperty(Notification, 'permission', { value: 'denied' }));
  await open('/settings', AT);
  await sees(page, /Enable in settings/);
  await expect(page.getByRole('switch', { disabled: true })).toHaveCount(6);
});

async function refreshAndList(page, toast) {
  await press(page, 'button', 'Refresh festival calendar');
  await sees(page, toast);
  const { lastCalendarRefresh } = await stored(page, 'settings');
  await press(page, 'tab', 'Festivals');
  await sees(page, 'Lohri');
  const names = page
    .getByRole('button', { name: /^(Lohri|<b>|Makar Sankranti)/ })
    .getByText(/^(Lohri|<b>.*|Makar Sankranti)$/)
    .filter({ visible: true });
  return { lastCalendarRefresh, names: await names.allTextContents() };
}

test('6. Offline refresh', async ({ page, open }) => {
  await open('/settings', AT);
  await sees(page, 'Language');
  await page.context().setOffline(true);
  expect(await refreshAndList(page, 'Offline – showing saved calendar.')).toEqual({
    lastCalendarRefresh: null,
    names: ['Lohri', 'Makar Sankranti'],
  });
});

test('7. Online refresh, whose text stays text', async ({ page, open }) => {
  const json = [
    { date: '2027-01-14', name: 'Lohri' },
    { date: '2027-01-15', name: '<b>Magh Bihu</b>' },
  ];
  await page.route(FEED_URL, (route) => route.fulfill({ json, headers: { 'access-control-allow-origin': '*' } }));
  await open('/settings', AT);
  expect(await refreshAndList(page, 'Calendar refreshed.')).toEqual({
    lastCalendarRefresh: expect.stringMatching(/^2027-01-06T03:3/),
    names: ['Lohri', 'Makar Sankranti', '<b>Magh Bihu</b>'],
  });
  await press(page, 'button', /^<b>Magh Bihu/);
  await sees(page, 'Listed in the public festival calendar.');
});

test('8. Date out of coverage', async ({ page, open }) => {
  await open('/festivals', AT);
  await page.getByLabel('Choose a date').fill('2030-01-15');
  await sees(page, 'January 2030', 'Festival data not available for this period.');
});

test('9. Chhath view', async ({ page, open }) => {
  await open('/chhath', AT, { settings: { locationId: 'patna' } });
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    /Nahay Khay/,
    /Kharna/,
    /Sandhya Arghya/,
    /Usha Arghya/,
  ]);
  await expect(page.getByRole('main')).toContainText(/Sandhya Arghya.*Sunset5:07 PM.*Usha Arghya.*Sunrise6:00 AM/s);
});

for (const timezoneId of ['UTC', 'America/Los_Angeles', 'Asia/Kolkata']) {
  test.describe(() => {
    test.use({ timezoneId });
    test(`11. IST in another zone: ${timezoneId}`, async ({ page, open }) => {
      await open('/', '2027-01-07 02:00');
      await sees(page, 'Thursday, 7 January 2027', 'until 1:54 AM, 8 Jan', '7:15 AM', '5:40 PM');
    });
  });
}
