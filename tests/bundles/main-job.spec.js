import { expect } from '@playwright/test';
import { linkTo } from '@/rig';
import { istText } from '../support/examples';
import { sees, test } from './phone';

test('from a fresh install to a bell, whose notification opens its day from cold', async ({ open }) => {
  const phone = await open('/', '2027-01-06 09:00', { settings: null, conditions: { permission: 'undetermined' } });
  await phone.press('button', 'Continue');
  await phone.type('Search for a city', 'new delhi');
  await phone.press('button', /^New Delhi/);
  sees(phone, 'Wednesday, 6 January 2027', 'Krishna Chaturdashi');

  await phone.press('tab', 'Muhurat');
  await phone.press('button', 'Next day');
  await phone.press('switch', /^Remind me: Rahukaal/);
  const scheduled = [...phone.device.scheduled.values()];
  // Thursday's is the sixth eighth of 7:15 to 17:40.
  expect(scheduled.map(({ trigger }) => istText(trigger.timestamp))).toEqual(['2027-01-07 13:45']);

  phone.quit();
  await phone.wait(scheduled[0].trigger.timestamp - phone.now);
  await phone.tapNotification(phone.device.delivered[0]);
  expect(phone.textsInView()).toEqual(expect.arrayContaining(['Muhurat', 'Today · Thu 7 Jan']));
});

test('a notification that is tapped while the app is open leads to its page', async ({ open }) => {
  const phone = await open('/settings', '2027-01-06 09:00', { typesOn: ['dailyPanchang'] });
  await phone.tapNotification([...phone.device.scheduled.values()][0]);
  sees(phone, 'Panchang', /Thu 7 Jan/);
});

test('the widget’s link opens today’s Panchang, from cold and from another date', async ({ open }) => {
  const phone = await open('/panchang', '2027-01-07 14:00');
  sees(phone, 'Panchang', 'Today · Thu 7 Jan');
  await phone.press('button', 'Next day');
  await phone.openLink(linkTo('/panchang'));
  sees(phone, 'Today · Thu 7 Jan');
});

test('a link on a fresh install is followed after first run', async ({ open }) => {
  const phone = await open('/panchang?date=2027-01-25', '2027-01-06 09:00', { settings: null });
  await phone.press('button', 'Continue');
  await phone.press('button', /^Mumbai/);
  sees(phone, 'Panchang', /Mon 25 Jan/);
});

for (const route of ['/', '/settings']) {
  test(`on ${route}, the first tap on a found city chooses it, with the keyboard open`, async ({ open }) => {
    const phone = await open(route, '2027-01-06 09:00');
    await phone.press('button', /^New Delhi/);
    await phone.type('Search for a city', 'patna');
    await phone.press('button', /^Patna/);
    expect(phone.stored('settings').locationId).toBe('patna');
  });
}

test('a double tap presses nothing on the screen that it opens', async ({ open }) => {
  const phone = await open('/', '2027-01-06 09:00', { settings: null });
  await phone.doubleTap('button', 'Continue');
  sees(phone, 'Choose your city');
  await phone.doubleTap('button', /^Chennai/);
  expect(phone.stored('settings').locationId).toBe('chennai');
  sees(phone, 'Wednesday, 6 January 2027');
});

test('Muhurat opens at its answer, however far it had been scrolled', async ({ open }) => {
  const phone = await open('/muhurat', '2027-01-06 09:00');
  await phone.scrollTo(1200);
  expect(phone.textsInView()).not.toContain('Today · Wed 6 Jan');
  await phone.press('tab', 'Today');
  await phone.press('button', /Best to wait until/);
  expect(phone.textsInView()).toContain('Today · Wed 6 Jan');
});

test('coming back on another day shows that day', async ({ open }) => {
  const phone = await open('/', '2027-01-06 23:00');
  await phone.returnToApp(phone.now + 10 * 3_600_000);
  sees(phone, 'Thursday, 7 January 2027', 'Amavasya');
});
