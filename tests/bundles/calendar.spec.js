import { expect } from '@playwright/test';
import { linkTo } from '@/rig';
import { sees, test } from './phone';

const AT = '2027-10-01 09:00';
const SMALL = { device: { width: 320, height: 568 } };

test('on a small phone, a tapped day’s summary comes into view', async ({ open }) => {
  const phone = await open('/festivals', AT, SMALL);
  await phone.press('button', /^Saturday, 9 October/);
  expect(phone.textsInView()).toEqual(expect.arrayContaining(['Saturday, 9 October 2027', 'Sat 9 Oct', 'Muhurat']));
});

test('a family day is added with the keyboard open, and a double tap saves it once', async ({ open }) => {
  const phone = await open('/family', AT, SMALL);
  await phone.press('button', /Add a family day/);
  for (const [field, text] of Object.entries({ Name: 'Pitaji', Day: '3', Month: '3', Year: '1998' })) {
    await phone.type(field, text);
  }
  sees(phone, 'Phalgun Shukla Shashthi', 'Thursday, 2 March 2028');
  await phone.doubleTap('button', 'Save');
  expect(phone.stored('family')).toHaveLength(1);
  sees(phone, 'Family days', 'Shraddh · Phalgun Shukla Shashthi');
});

test('Save brings the first fault into view', async ({ open }) => {
  const phone = await open('/family-day', AT, SMALL);
  await phone.press('radio', 'The tithi');
  await phone.press('button', 'Save');
  expect(phone.textsInView()).toContain('Enter a name.');
  await phone.type('Name', 'Ma');
  await phone.press('button', 'Save');
  expect(phone.textsInView()).toContain('Choose the month.');
});

test('Android’s Back asks before it drops typed text, also where a link opened the form', async ({ open, os }) => {
  test.skip(os !== 'android');
  const phone = await open('/family-day', AT);
  await phone.type('Name', 'Ma');
  await phone.back();
  sees(phone, 'Leave without saving?');
  await phone.press('button', 'Discard');
  expect(phone.texts()).not.toContain('New family day');
});

test('the app comes to rest with a changed form three screens above a hidden tab', async ({ open }) => {
  const phone = await open('/', '2027-01-06 09:00');
  await phone.press('tab', 'Muhurat');
  for (const route of ['/find-day', '/search', '/family-day']) await phone.openLink(linkTo(route));
  await phone.press('radio', 'Birthday');
  expect(phone.problems).toEqual([]);
});
