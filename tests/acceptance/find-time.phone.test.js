import { Share } from 'react-native';
import { gpsLocation } from '@/lib/places/locations';
import { ist, istText, TROMSO } from '@/tests/support/examples';
import { scheduler } from '@/tests/support/fake-scheduler';
import { doesNotSee, openApp, pick, press, reopenApp, screen, sees } from '@/tests/support/phone';

async function setHours(from, to) {
  await press('radio', 'Set hours');
  await pick(/^From/, ist(`2020-01-01 ${from}`));
  await pick(/^To, /, ist(`2020-01-01 ${to}`));
}

async function openFindTime(route, at) {
  const app = await openApp(route, at);
  await press('button', 'Find a time');
  return app;
}

test('a bell on a window that the hours cut rings when the hours begin', async () => {
  await openFindTime('/muhurat', '2027-01-06 09:00');
  await press('radio', '45 min');
  await setHours('12:30', '18:00');
  ['4:21 – 5:39 PM', 'In your hours: 12:30 – 1:45 PM', 'In your hours: 4:21 – 6:00 PM'].forEach(sees);
  await press('switch', 'Remind me: Clear window, Thu 7 Jan, 12:06 – 1:45 PM');
  expect(scheduler.reminders.map(({ fireAt }) => istText(Date.parse(fireAt)))).toEqual(['2027-01-07 12:30']);
});

test('a result at 4 AM on Friday opens Thursday’s page, with the window shown until the date changes', async () => {
  const app = await openFindTime('/muhurat', '2027-01-06 09:00');
  await setHours('04:00', '06:00');
  await press('button', /^Fri 8 Jan/);
  expect(app.getSearchParams().date).toBe('2027-01-07');
  ['Tomorrow · Thu 7 Jan', 'Clear window', /^3:51 – 7:15 AM, 8 Jan$|^3:51 – \d:\d\d AM, 8 Jan$/].forEach(sees);
  doesNotSee('How long do you need?');
  await press('button', 'Next day');
  await press('button', 'Previous day');
  doesNotSee('Clear window');
});

test('it remembers its length and hours after a restart', async () => {
  await openFindTime('/muhurat', '2027-01-06 09:00');
  await press('radio', '90 min');
  await setHours('11:00', '17:30');
  await reopenApp('/muhurat', '2027-01-06 10:00');
  await press('button', 'Find a time');
  expect(screen.getByRole('radio', { name: '90 min' })).toBeChecked();
  ['11:00 AM', '5:30 PM'].forEach(sees);
});

test.each([
  ['a later date', '2027-03-04', 'Clear windows in the 7 days from Thu 4 Mar', /^Thu 4 Mar/],
  ['now, when the date in view has passed', '2026-03-04', 'Clear windows in the next 7 days', /^Today · Wed 6 Jan/],
])('it starts from %s', async (_, date, heading, firstResult) => {
  await openFindTime(`/muhurat?date=${date}`, '2027-01-06 09:00');
  sees(heading);
  expect(
    screen.getAllByRole('button', { name: /\d min · |\d h · / }).filter((row) => !row.props.accessibilityHint)[0],
  ).toHaveTextContent(firstResult);
});

test('Thursday’s 4:21 PM window has the same ends in the list, the notification and Share', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openFindTime('/muhurat?date=2027-01-07', '2027-01-06 09:00');
  ['4:21 – 7:21 PM', 'In daytime: 4:21 – 5:40 PM'].forEach(sees);
  await press('switch', 'Remind me: Clear window, Thu 7 Jan, 4:21 – 7:21 PM');
  expect(scheduler.reminders).toMatchObject([{ body: expect.stringContaining('4:21 – 7:21 PM') }]);
  await press('button', 'Close');
  await press('button', 'Share');
  expect(share.mock.lastCall[0].message).toContain('• 4:21 – 7:21 PM');
});

test('before sunrise, Share includes the window that the answer recommends', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openApp('/muhurat', '2026-12-22 01:00');
  sees(/^2:02 – /);
  await press('button', 'Share');
  expect(share.mock.lastCall[0].message).toContain('• 2:02 – ');
});

test('from 7 PM to 6 PM says that it runs overnight', async () => {
  await openFindTime('/muhurat', '2027-01-06 09:00');
  await setHours('19:00', '18:00');
  sees('“To” is earlier than “From”, so these hours run overnight: from 7:00 PM to 6:00 PM the next day (23 h).');
  await pick(/^To, /, ist('2020-01-01 19:00'));
  sees('The two times are the same, so all 24 hours are searched.');
});

test('hours too short for the length say what to change', async () => {
  await openFindTime('/muhurat', '2027-01-06 09:00');
  await setHours('10:00', '10:15');
  sees(/^No clear window is that long/);
});

test('on the eve of a polar night, both finders say that there is no sunrise', async () => {
  const location = gpsLocation(TROMSO);
  await openApp('/muhurat', '2027-11-23 16:00', { settings: { locationId: location.id, gpsLocation: location } });
  await press('button', 'Find a time');
  sees(/^The Sun does not rise and set/);
  await press('button', /For a vehicle, a home or a wedding/);
  await press('button', 'Next month');
  ['No day this month', /^The Sun does not rise and set/, 'The next day that suits'].forEach(sees);
});
