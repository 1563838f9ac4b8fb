import { Share } from 'react-native';
import { istText } from '../support/examples';
import { doesNotSee, openApp, press, screen, sees, stored, waitUntil } from '../support/phone';

test('an elder learns that it is Bhadra, that it is not Panchak, and what Bhadra is', async () => {
  await openApp('/panchang', '2027-01-06 09:00');
  ['Bhadra · Now', '8:40 PM, 5 Jan – 9:56 AM, 6 Jan', 'None on this day: Panchak'].forEach(sees);
  doesNotSee(/The karan Vishti/);
  await press('button', /^Bhadra/);
  sees(/The karan Vishti/);
  await waitUntil('2027-01-06 09:57');
  doesNotSee('Bhadra · Now');
});

test('a screen reader gets the timeline as text', async () => {
  await openApp('/panchang?date=2027-01-07', '2027-01-06 09:00');
  const spoken = screen.getByRole('img', { name: /^Sunrise: 7:15 AM/ }).props['aria-label'];
  expect(spoken).toContain('Moonrise: None before the next sunrise');
  expect(spoken).toContain('Tithi: Amavasya until 1:54 AM, 8 Jan; Shukla Pratipada until');
  expect(spoken).toMatch(/Nakshatra: .*Yog: .*Karan: Chatushpad/);
});

test('a day with no moonset says so', async () => {
  await openApp('/panchang?date=2027-01-22', '2027-01-06 09:00');
  expect(screen.getByRole('img', { name: /Moonset: None before the next sunrise/ })).toBeTruthy();
  sees('None before the next sunrise');
});

test('the household’s month comes first', async () => {
  await openApp('/panchang', '2027-01-06 09:00', { settings: { household: { months: 'amanta' } } });
  expect(screen.getAllByText(/^Month \(/).map((label) => label.props.children)).toEqual([
    'Month (amanta)',
    'Month (purnimanta)',
  ]);
});

test('Makar Sankranti’s eve says when the Sun turns north', async () => {
  await openApp('/panchang?date=2027-01-14', '2027-01-06 09:00');
  ['Dakshinayana', 'then Uttarayana', 'then Makar'].forEach(sees);
});

test('a good period takes a bell, and a bad one does not', async () => {
  await openApp('/panchang', '2027-01-06 09:00');
  expect(screen.queryByRole('switch', { name: /Varjyam|Brahma/ })).toBeNull();
  await press('switch', /Vijaya muhurat, 2:11/);
  const [{ fireAt }] = (await stored('reminders')).records;
  expect(istText(Date.parse(fireAt))).toBe('2027-01-06 14:11');
});

test('an eclipse has its card, in Hindi too', async () => {
  await openApp('/panchang?date=2027-08-02', '2027-01-06 09:00', { settings: { language: 'hi' } });
  ['खंडग्रास सूर्य ग्रहण', '1 अगस्त की देर रात 3:05', 'दोपहर 3:54', 'शाम 5:03'].forEach(sees);
});

test('an observance leads to its detail', async () => {
  const app = await openApp('/panchang', '2027-10-18 19:00');
  sees('Moonrise 7:30 PM');
  await press('button', /^Karwa Chauth/);
  expect(app.getPathname()).toBe('/festival/2027-10-18_karwa-chauth');
});

test('a season explains itself, and leads to its last day', async () => {
  const app = await openApp('/panchang', '2027-10-18 19:00');
  sees('until 10 November');
  await press('button', /^Chaturmas/);
  sees(/four months of rest/);
  await press('button', /^Ends/);
  expect(app.getPathnameWithParams()).toBe('/panchang?date=2027-11-10');
});

test('a season that ends after 2100 says why it cannot be followed', async () => {
  await openApp('/panchang?date=2100-12-31', '2027-01-06 09:00');
  await press('button', /^Kharmas/);
  await press('button', /^Ends/);
  sees('Only dates from 1900 to 2100 are supported.');
});

test('at 1 a.m. it leads to last night’s page, which has the now-line', async () => {
  const app = await openApp('/panchang', '2027-01-13 01:00');
  doesNotSee('Now');
  await press('button', /^Tuesday night’s Panchang/);
  expect(app.getPathnameWithParams()).toBe('/panchang?date=2027-01-12');
  sees('Now');
});

test('Share sends the day in view', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openApp('/panchang?date=2027-10-29', '2027-01-06 09:00');
  await press('button', /^Share/);
  expect(share.mock.lastCall[0].message).toMatch(/29 October 2027[^]*Diwali/);
});

test('a puja keeps its times through an eclipse, and says so', async () => {
  await openApp('/panchang?date=2026-03-03', '2026-03-01 09:00');
  ['Dahan 6:22 – 8:50 PM', /Lunar eclipse until 6:47 PM/, 'The Moon rises eclipsed'].forEach(sees);
});
