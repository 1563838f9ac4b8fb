import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import ICAL from 'ical.js';
import { ist } from '../tests/support/examples';
import { savedFamily } from '../tests/support/saved-settings';
import { press, sees, test } from './app';

test.use({ timezoneId: 'America/New_York' });

async function download(page, button) {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, 'button', button)]);
  return { name: file.suggestedFilename(), text: readFileSync(await file.path(), 'utf8') };
}

async function restore(page, text) {
  const [picker] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'button', 'Restore')]);
  await picker.setFiles({ name: 'copy.txt', mimeType: 'text/plain', buffer: Buffer.from(text) });
}

test('a copy restores, and downloads again the same', async ({ page, open }) => {
  const copy = { kind: 'panchang-muhurat-family-days', ...JSON.parse(savedFamily([{ name: '<b>पिताजी</b>' }])) };
  await open('/family', '2027-01-06 09:00');
  await restore(page, ' '.repeat(1024 * 1024 + 1));
  await sees(page, /over 1 MB/);
  await restore(page, `\ufeff${JSON.stringify(copy, null, '\t').replace(/\n/g, '\r\n')}`);
  await sees(page, 'Restored 1 family day.', /<b>पिताजी<\/b>/);
  const { name, text } = await download(page, 'Save a copy');
  expect([name, JSON.parse(text)]).toEqual(['family-days-2027-01-06.json', copy]);
});

test('a calendar file downloads with IST’s date and instants, whatever the browser’s zone', async ({ page, open }) => {
  await open('/festival/2027-10-29_diwali', '2027-01-06 09:00');
  const { name, text } = await download(page, 'Add to my calendar');
  const [day, puja] = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  expect([name, day.getFirstPropertyValue('dtstart').toString()]).toEqual(['diwali-2027-10-29.ics', '2027-10-29']);
  expect(puja.getFirstPropertyValue('dtstart').toUnixTime() * 1000).toBe(ist('2027-10-29 18:35'));
});
