// The copy of the family days and the calendar files, through the packages that the phones really run.
import { expect } from '@playwright/test';
import ICAL from 'ical.js';
import { savedFamily } from '../support/saved-settings';
import { sees, test } from './phone';

const AT = '2027-01-06 09:00';
const FAMILY = [{ name: 'पिताजी' }, { name: 'Ma', kind: 'birthday', month: 3 }];

function shared(phone) {
  const calls = phone.calls.filter(({ module }) => module === 'ExpoSharing');
  return calls.map(({ args: [uri, { mimeType }] }) => ({ uri, mimeType, text: phone.device.files.get(uri) }));
}

const summariesIn = (text) =>
  new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents('vevent')
    .map((event) => event.getFirstPropertyValue('summary'));

async function copyOf(open, family) {
  const phone = await open('/family', AT, { family });
  await phone.press('button', 'Save a copy');
  return shared(phone)[0].text;
}

async function restore(phone, text) {
  phone.device.fileToPick = text;
  await phone.press('button', 'Restore');
}

test('a copy restores on a new phone, once, and leaves no file behind', async ({ open }) => {
  const copy = await copyOf(open, FAMILY);
  const phone = await open('/family', AT);
  await restore(phone, `\ufeff${copy.replace(/\n/g, '\r\n')}`);
  sees(phone, 'Restored 2 family days.', /पिताजी/);
  await restore(phone, copy);
  sees(phone, /nothing that is not already here/);
  expect(phone.stored('family')).toMatchObject(FAMILY);
  expect([...phone.device.files.keys()]).toEqual([]);
});

test('a file that is refused names its cause, and changes nothing', async ({ open }) => {
  const { data } = JSON.parse(savedFamily(Array.from({ length: 200 }, (_, i) => ({ name: `Kin ${i}` }))));
  const copy = JSON.stringify({ ...JSON.parse(await copyOf(open, FAMILY)), data }, null, 2);
  const own = [{ name: 'Own' }, { id: '5b0f1c0e-8a55-4d0b-9a53-0c6d5f3e7a11', name: 'Nana' }];
  const phone = await open('/family', AT, { family: own });
  const refusals = [
    [copy.slice(0, 2000), /damaged or incomplete/],
    [copy.replace('"version": 1', '"version": 2'), /newer version/],
    ['BEGIN:VCALENDAR', /not a copy of family days from this app/],
    [copy.padEnd(1024 * 1024 + 1), /over 1 MB/],
    [copy, /201 family days, and the limit is 200/],
  ];
  for (const [text, cause] of refusals) {
    await restore(phone, text);
    sees(phone, cause, /Nothing was changed\.$/);
  }
  await restore(phone, null);
  expect(phone.stored('family')).toMatchObject(own);
});

test('with no room on the phone, nothing claims to have been restored or made', async ({ open }) => {
  const copy = await copyOf(open, FAMILY);
  const phone = await open('/family', AT, { family: [FAMILY[0]] });
  phone.device.storageFault = 'cannot-write';
  await restore(phone, copy);
  sees(phone, /family days could not be saved/);
  await phone.press('button', 'Save a copy');
  sees(phone, /The file could not be made/);
});

test('a festival goes to the share sheet as one calendar file, even on a double tap', async ({ open }) => {
  const phone = await open('/festival/2027-10-29_diwali', AT);
  await phone.doubleTap('button', 'Add to my calendar');
  const files = shared(phone);
  expect(files).toMatchObject([{ uri: expect.stringMatching(/diwali-2027-10-29\.ics$/), mimeType: 'text/calendar' }]);
  expect(summariesIn(files[0].text)).toEqual(['Diwali', expect.stringMatching(/· Diwali$/)]);
});

test('a year holds the vrats that are kept, festivals and family days', async ({ open }) => {
  const phone = await open('/family', AT, { family: FAMILY, settings: { household: { vratsKept: ['ekadashi'] } } });
  await phone.press('button', 'Add a year to my calendar');
  const summaries = summariesIn(shared(phone)[0].text);
  expect(summaries).toEqual(expect.arrayContaining(['Holi', 'Paran · Nirjala Ekadashi', 'पिताजी · Shraddh']));
  expect(summaries.filter((summary) => /Pradosh Vrat|Sankashti/.test(summary))).toEqual([]);
});
