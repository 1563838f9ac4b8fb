import { fireEvent } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { gpsLocation } from '@/lib/places/locations';
import { ist, istText } from '@/tests/support/examples';
import { scheduler } from '@/tests/support/fake-scheduler';
import {
  doesNotSee,
  flip,
  openApp,
  pick,
  press,
  reopenApp,
  returnToApp,
  screen,
  sees,
  wait,
} from '@/tests/support/phone';

const AT = '2027-01-06 09:00';
const OFF = 'Notifications are off, so reminders cannot ring.';
const ringTimes = () => scheduler.reminders.map(({ fireAt }) => istText(Date.parse(fireAt)));
function isOn(name) {
  const { value, on } = screen.getByRole('switch', { name }).props;
  return value ?? on;
}
const lit = () =>
  screen.queryAllByRole('switch', { name: /^Remind me/, checked: true }).map(({ props }) => props.accessibilityLabel);

test('with nothing set, Settings says what to do', async () => {
  await openApp('/settings', AT);
  sees('None yet. Turn on a switch above, or tap a bell in Muhurat.');
});

test('a bell set inside the user’s hours is lit on its day, and Settings removes it with undo', async () => {
  await openApp('/muhurat?date=2027-01-10', AT);
  await press('button', 'Find a time');
  await press('radio', 'Set hours');
  await pick(/^From/, ist('2027-01-06 11:00'));
  await press('switch', /^Remind me: Clear window, Sun 10 Jan, 9:5/, 1);
  expect(ringTimes()).toEqual(['2027-01-10 11:00']);

  await reopenApp('/muhurat?date=2027-01-10', AT);
  expect(lit()).toEqual(['Remind me: Clear window at 11:00 AM']);
  await press('tab', /Settings/);
  await press('button', 'Remove reminder: Clear window at 11:00 AM, 11:00 AM, Sun 10 Jan');
  expect(ringTimes()).toEqual([]);
  await press('button', 'Undo');
  expect(ringTimes()).toEqual(['2027-01-10 11:00']);
  sees('Clear window at 11:00 AM');
});

test('one bell lights every place where its moment appears', async () => {
  await openApp('/muhurat', '2027-01-07 11:00');
  await press('switch', /^Remind me: Abhijit/);
  expect(lit()).toEqual(
    expect.arrayContaining([expect.stringMatching(/Abhijit/), expect.stringMatching(/Clear window, Thu 7 Jan, 12:06/)]),
  );
  await press('switch', /^Remind me: Clear window, Thu 7 Jan, 12:06/);
  expect([lit(), ringTimes()]).toEqual([[], []]);
});

test('a late request’s row gives the real time, and goes once it has rung', async () => {
  await openApp('/festival/2027-02-01_shattila-ekadashi', '2027-02-01 20:00');
  sees('Before it begins\n6:00 AM, Tue 2 Feb');
  await flip('Remind me: Shattila Ekadashi', true);
  expect(ringTimes()).toEqual(['2027-02-02 06:00']);
  await returnToApp('2027-02-02 06:00');
  doesNotSee(/^Before it begins/);
});

test('each day of a two-day Ekadashi has its own toggle', async () => {
  await openApp('/festival/2027-01-18_putrada-ekadashi', AT);
  await flip('Remind me: Paush Putrada Ekadashi (Vaishnava)', true);
  expect(ringTimes()).toEqual(['2027-01-18 06:00']);
  expect(['Smarta', 'Vaishnava'].map((whose) => isOn(`Remind me: Paush Putrada Ekadashi (${whose})`))).toEqual([
    false,
    true,
  ]);
});

test('in New Jersey, the toggle is there on the eve', async () => {
  const place = gpsLocation({ lat: 40.52, lon: -74.41 });
  await openApp('/festival/2027-10-29_diwali', '2027-10-27 19:30', {
    settings: { locationId: place.id, gpsLocation: place },
  });
  sees('The day before\n6:00 AM, Thu 28 Oct');
});

test('a far reminder is listed, and says what it waits for', async () => {
  await openApp('/festival/2027-03-06_maha-shivaratri', AT);
  await flip('Remind me: Maha Shivaratri', true);
  await reopenApp('/settings', AT);
  ['6:00 AM, Fri 5 Mar', 'Scheduled when you open the app nearer the day'].forEach(sees);
});

test('a double tap on Remove does not take the row that slides under it', async () => {
  await openApp('/settings', AT, { typesOn: ['paran'] });
  for (const ms of [150, 500]) {
    fireEvent.press(screen.getAllByRole('button', { name: /^Remove reminder/ })[0]);
    await wait(ms);
  }
  expect(ringTimes()).toHaveLength(2);
});

describe('notifications', () => {
  test('turned off in Android’s settings while reminders are set: it says so, and cancels none', async () => {
    await openApp('/settings', AT, { typesOn: ['paran'] });
    const before = ringTimes();
    scheduler.permission = 'off';
    await returnToApp();
    sees(OFF);
    const { disabled, enabled } = screen.getByRole('switch', { name: 'Paran' }).props;
    expect([disabled === true || enabled === false, ringTimes()]).toEqual([true, before]);
    await press('button', 'Enable in settings');
    expect(Linking.openSettings).toHaveBeenCalled();

    scheduler.permission = 'granted';
    await returnToApp();
    doesNotSee(OFF);
    expect(isOn('Paran')).toBe(true);
  });

  test('reported as off before any prompt: a switch still asks, and a refusal is remembered', async () => {
    scheduler.reset({ permission: 'off', answer: 'off' });
    await openApp('/settings', AT);
    doesNotSee(OFF);
    await flip('Paran', true);
    await reopenApp('/settings', AT);
    ['Enable in settings', OFF].forEach(sees);
    expect(scheduler.prompts).toBe(1);
  });

  test('never asked for on this phone while reminders are set: it offers to ask', async () => {
    scheduler.reset({ permission: 'undetermined' });
    await openApp('/settings', AT, { typesOn: ['paran'] });
    await press('button', 'Allow notifications');
    expect(ringTimes()).toHaveLength(3);
    doesNotSee(OFF);
  });
});
