import { expect } from '@playwright/test';
import { doesNotSee, sees, test } from './phone';

const AT = '2027-01-06 09:00';
const OFF = 'Notifications are off, so reminders cannot ring.';

test('a Paran is scheduled as time-sensitive, and Settings removes it', async ({ open }) => {
  const phone = await open('/settings', '2027-01-25 09:00', { typesOn: ['paran'] });
  const id = 'paran 2027-02-01_shattila-ekadashi';
  expect(phone.device.scheduled.get(id).content.interruptionLevel).toBe('timeSensitive');
  await phone.press('button', /^Remove reminder: Paran: Shattila/);
  expect(phone.device.scheduled.has(id)).toBe(false);
  await phone.press('button', 'Undo');
  expect(phone.device.scheduled.has(id)).toBe(true);
});

test('the whole list of reminders opens in a sheet, where one can be removed and put back', async ({ open }) => {
  const phone = await open('/settings', AT, { typesOn: ['dailyPanchang'] });
  await phone.press('button', 'Show all 30');
  await phone.doubleTap('button', /^Remove reminder: .*Wed 13 Jan/);
  expect([phone.device.scheduled.size, phone.device.scheduled.has('dailyPanchang 2027-01-13')]).toEqual([29, false]);
  await phone.press('button', 'Undo');
  expect(phone.device.scheduled.size).toBe(30);
});

for (const [name, change] of [
  ['the app’s notifications', { permission: 'turned-off' }],
  ['only its channel', { isChannelBlocked: true }],
]) {
  test(`with ${name} turned off in the system’s settings, it says so and cancels nothing`, async ({ open, os }) => {
    test.skip(os === 'ios' && 'isChannelBlocked' in change, 'iOS has no channels');
    const phone = await open('/settings', AT, { typesOn: ['paran'] });
    doesNotSee(phone, OFF);
    Object.assign(phone.device, change);
    await phone.returnToApp();
    sees(phone, OFF, 'Enable in settings');
    expect(phone.device.scheduled.size).toBe(3);
  });
}
