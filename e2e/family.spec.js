import { expect } from '@playwright/test';
import { press, sees, test } from './app';

test('the browser’s Back keeps typed text, and only Discard drops it', async ({ page, open }) => {
  await open('/family', '2027-01-06 09:00');
  await press(page, 'button', 'Add a family day');
  await page.getByLabel('Name', { exact: true }).fill('Pitaji');
  await page.goBack();
  await sees(page, 'That family day is not saved yet.');
  await press(page, 'button', 'Keep editing');
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Pitaji');
  await press(page, 'button', 'Back');
  await press(page, 'button', 'Discard');
  await press(page, 'button', 'Add a family day');
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('');
});
