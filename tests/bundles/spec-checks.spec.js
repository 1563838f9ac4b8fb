// The numbered acceptance checks, on the phones' own bundles. Check 10 is in widget.android.spec.js.
import { expect } from '@playwright/test';
import { ist, istText } from '../support/examples';
import { doesNotSee, names, sees, test } from './phone';

const called = (phone, name) => phone.calls.filter(({ method }) => method === name).length;

test('1. First-run city choice', async ({ open }) => {
  const phone = await open('/', '2027-01-07 14:00', { settings: null });
  await phone.press('radio', 'हिन्दी');
  await phone.press('button', 'आगे बढ़ें');
  await phone.type('शहर खोजें', 'new delhi');
  await phone.press('button', /^नई दिल्ली/);
  sees(phone, 'अमावस्या', /कृष्ण पक्ष/, 'सूर्योदय', 'सुबह 7:15', 'सूर्यास्त', 'शाम 5:40');

  await phone.launch();
  sees(phone, 'नई दिल्ली', 'अमावस्या');
});

test('2. Rahukaal on a Monday', async ({ open }) => {
  const phone = await open('/', '2027-01-04 07:30', { settings: { locationId: 'bhopal' } });
  await phone.press('tab', 'Muhurat');
  // An eighth of 7:03 to 17:48 is 80.6 minutes.
  sees(phone, 'Sunrise 7:03 AM', 'Sunset 5:48 PM');
  expect(names(phone, 'button', /^Rahukaal, /)).toEqual([expect.stringMatching(/^Rahukaal, 8:23 – 9:44 AM. Ashubh/)]);
});

test('3. Choghadiya labels', async ({ open }) => {
  const phone = await open('/muhurat?date=2027-01-07', '2027-01-01 09:00');
  const thursday = 'Shubh Rog Udveg Chal Labh Amrit Kaal Shubh Amrit Chal Rog Kaal Labh Udveg Shubh Amrit'.split(' ');
  const qualityOf = (name) => (/Amrit|Shubh|Labh/.test(name) ? 'Shubh' : name === 'Chal' ? 'Neutral' : 'Ashubh');
  const rows = names(phone, 'button', /^\w+ Choghadiya, /).map((row) => row.match(/^(\w+) .*?\. (\w+)/).slice(1));
  expect(rows).toEqual(thursday.map((name) => [name, qualityOf(name)]));
});

test('4. Paran reminder', async ({ open }) => {
  const phone = await open('/', '2027-01-31 10:00', { conditions: { permission: 'undetermined' } });
  await phone.press('switch', 'Remind me: Paran, Shattila Ekadashi');
  const { records } = phone.stored('reminders');
  expect(records).toMatchObject([{ type: 'paran', status: 'scheduled' }]);
  const fireAt = Date.parse(records[0].fireAt);
  // This Paran opens at sunrise.
  expect(istText(fireAt)).toMatch(/^2027-02-03 07:0[89]$/);

  phone.quit();
  await phone.wait(fireAt - phone.now - 1);
  expect(phone.device.delivered).toEqual([]);
  await phone.wait(1);
  expect(phone.device.delivered).toMatchObject([
    { content: { title: 'Paran: Shattila Ekadashi', interruptionLevel: 'timeSensitive' } },
  ]);
});

const DENIALS = {
  'at the prompt': { permission: 'denied' },
  'in the system’s settings': { permission: 'turned-off' },
  'for its channel': { isChannelBlocked: true },
};

for (const [where, device] of Object.entries(DENIALS)) {
  test(`5. Permission denied ${where}`, async ({ open, os }) => {
    test.skip(os === 'ios' && 'isChannelBlocked' in device, 'iOS has no channels');
    const phone = await open('/settings', '2027-01-06 09:00', { typesOn: ['vrat'], device });
    const types = /^(Daily Panchang|Tomorrow|Vrats|Paran|Muhurat bells|Festivals)$/;
    const disabled = () => phone.controls('switch', types).map(({ isDisabled }) => isDisabled);
    expect(disabled()).toEqual(Array(6).fill(true));
    await phone.press('button', 'Enable in settings');
    expect(called(phone, 'openSettings')).toBe(1);

    Object.assign(phone.device, { permission: 'granted', isChannelBlocked: false });
    await phone.returnToApp();
    expect(disabled()).toEqual(Array(6).fill(false));
    doesNotSee(phone, 'Enable in settings');
    expect(phone.device.scheduled.size).toBeGreaterThan(0);
  });
}

async function festivalList(phone) {
  await phone.press('tab', 'Festivals');
  const texts = phone.texts();
  await phone.press('tab', 'Settings');
  return texts;
}

test('6. Offline refresh', async ({ open }) => {
  const phone = await open('/settings', '2027-01-06 09:00', { conditions: { network: 'offline' } });
  const before = await festivalList(phone);
  await phone.press('button', 'Refresh festival calendar');
  sees(phone, 'Offline – showing saved calendar.');
  expect(phone.stored('settings').lastCalendarRefresh).toBeNull();
  await phone.wait(10_000);
  expect(await festivalList(phone)).toEqual(before);
});

test('7. Online refresh', async ({ open }) => {
  const feed = [
    { date: '2027-01-08', name: 'Village Mela', type: 'festival' },
    { date: '2027-01-14', name: 'Lohri', type: 'festival' },
  ];
  const network = { status: 200, body: JSON.stringify(feed) };
  const phone = await open('/settings', '2027-01-06 09:00', { conditions: { network } });
  const counts = (texts) => feed.map(({ name }) => texts.filter((text) => text === name).length);
  const [, lohris] = counts(await festivalList(phone));
  expect([phone.device.requests.length, lohris > 0]).toEqual([0, true]);

  await phone.press('button', 'Refresh festival calendar');
  await phone.wait(10_000);
  await phone.press('button', 'Refresh festival calendar');
  expect(istText(Date.parse(phone.stored('settings').lastCalendarRefresh))).toBe('2027-01-06 09:00');
  expect(phone.device.requests).toEqual(Array(2).fill(expect.stringMatching(/\/2027\.json$/)));
  expect(counts(await festivalList(phone))).toEqual([1, lohris]);
});

test('8. Date out of coverage', async ({ open }) => {
  const phone = await open('/festivals', '2027-01-06 09:00');
  await phone.pick(/Choose a date/, ist('2029-12-15 12:00'));
  await phone.press('button', 'Next month');
  sees(phone, 'January 2030', 'Festival data not available for this period.');
});

test('9. Chhath view', async ({ open }) => {
  const phone = await open('/chhath?year=2027', '2027-01-06 09:00', { settings: { locationId: 'patna' } });
  const page = phone.texts().join('\n');
  expect(page.match(/^Day \d · .*/gm)).toEqual([
    'Day 1 · Nahay Khay',
    'Day 2 · Kharna',
    'Day 3 · Sandhya Arghya',
    'Day 4 · Usha Arghya',
  ]);
  expect(page).toMatch(/Day 3[^]*4 November 2027[^]*sunset\n5:07 PM[^]*Day 4[^]*5 November 2027[^]*sunrise\n6:00 AM/i);
});

test('11. IST in another zone', async ({ open }) => {
  const phone = await open('/', '2027-01-07 02:00');
  expect([new Date(phone.now).getTimezoneOffset(), new Date(phone.now).getDate()]).toEqual([0, 6]);
  sees(phone, 'Thursday, 7 January 2027', '7:15 AM', '5:40 PM', 'until 1:54 AM, 8 Jan');
});
