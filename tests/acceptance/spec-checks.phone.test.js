// The numbered acceptance checks, on the real routes. Check 10 is in tests/bundles/widget.android.spec.js.
import { within } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { fetchCalendar } from '@/lib/device/calendar-feed';
import { FeedError } from '@/lib/feed';
import { ist, istText } from '@/tests/support/examples';
import { scheduler } from '@/tests/support/fake-scheduler';
import {
  doesNotSee,
  flip,
  openApp,
  pick,
  press,
  returnToApp,
  rows,
  screen,
  searchCity,
  sees,
  stored,
  wait,
} from '@/tests/support/phone';

test('1. First-run city choice', async () => {
  const app = await openApp('/', '2027-01-07 14:00', { settings: null });
  await press('radio', 'हिन्दी');
  await press('button', 'आगे बढ़ें');
  await searchCity('new delhi');
  await press('button', /नई दिल्ली/);
  expect(app.getPathname()).toBe('/');
  ['अमावस्या', /कृष्ण पक्ष/, 'सूर्योदय', 'सुबह 7:15', 'सूर्यास्त', 'शाम 5:40'].forEach(sees);
});

test('2. Rahukaal on a Monday', async () => {
  await openApp('/muhurat?date=2027-01-04', '2027-01-01 09:00', { settings: { locationId: 'bhopal' } });
  // An eighth of 7:03 to 17:48 is 80.6 minutes.
  ['Sunrise 7:03 AM', 'Sunset 5:48 PM'].forEach(sees);
  expect(rows(/^Rahukaal, /)).toEqual(['Rahukaal, 8:23 – 9:44 AM. Ashubh']);
});

test('3. Choghadiya labels', async () => {
  await openApp('/muhurat?date=2027-01-07', '2027-01-01 09:00');
  const labels = rows(/^\w+ Choghadiya, /).map((row) =>
    row
      .match(/^(\w+) .*?\. (\w+)/)
      .slice(1)
      .join(' '),
  );
  expect(labels).toEqual([
    ...[
      'Shubh Shubh',
      'Rog Ashubh',
      'Udveg Ashubh',
      'Chal Neutral',
      'Labh Shubh',
      'Amrit Shubh',
      'Kaal Ashubh',
      'Shubh Shubh',
    ],
    ...[
      'Amrit Shubh',
      'Chal Neutral',
      'Rog Ashubh',
      'Kaal Ashubh',
      'Labh Shubh',
      'Udveg Ashubh',
      'Shubh Shubh',
      'Amrit Shubh',
    ],
  ]);
  for (const row of screen.getAllByRole('button', { name: /^Chal Choghadiya, / })) {
    expect(row).toHaveTextContent(/Neutral/);
  }
});

test.each([
  // Paran opens at sunrise.
  ['an ordinary Ekadashi', '2027-01-31 10:00', 'Remind me: Paran, Shattila Ekadashi', /^2027-02-03 07:(08|09)$/],
  [
    '19 January 2027, whose window is empty',
    '2027-01-17 10:00',
    'Remind me: Paran, Paush Putrada Ekadashi (Vaishnava)',
    /^2027-01-20 07:15$/,
  ],
  [
    'its householder day',
    '2027-01-17 10:00',
    'Remind me: Paran, Paush Putrada Ekadashi (Smarta)',
    /^2027-01-19 13:36$/,
  ],
])('4. Paran reminder: %s', async (_, at, toggle, opens) => {
  scheduler.reset({ permission: 'undetermined' });
  await openApp('/', at);
  await flip(toggle, true);
  const { records } = await stored('reminders');
  expect(records).toMatchObject([{ type: 'paran', status: 'scheduled', id: expect.stringMatching(/^[\da-f-]{36}$/) }]);
  const fireAt = Date.parse(records[0].fireAt);
  expect(istText(fireAt)).toMatch(opens);

  screen.unmount();
  await wait(fireAt - Date.now() - 1);
  expect(scheduler.delivered).toEqual([]);
  await wait(1);
  expect(scheduler.delivered).toMatchObject([
    { title: toggle.replace('Remind me: Paran,', 'Paran:'), deliveredAt: fireAt },
  ]);
});

test('5. Permission denied', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  scheduler.reset({ permission: 'denied' });
  await openApp('/settings', '2027-01-06 09:00');
  const disabled = () =>
    screen.getAllByRole('switch').map((each) => each.props.disabled === true || each.props.enabled === false);
  expect(disabled()).toEqual(Array(6).fill(true));
  await press('button', 'Enable in settings');
  expect(openSettings).toHaveBeenCalledTimes(1);

  scheduler.permission = 'granted';
  await returnToApp();
  expect(disabled()).toEqual(Array(6).fill(false));
  doesNotSee('Enable in settings');
});

const festivalList = () =>
  screen
    .getAllByRole('button', { name: /^(Lohri|Magh Bihu|Makar\w* Sankranti)/ })
    // A cell of the grid has a label of its own, and a row of the list does not.
    .filter((row) => !row.props.accessibilityLabel)
    .map((row) => within(row).getAllByText(/./)[0].props.children);

test('6. Offline refresh', async () => {
  fetchCalendar.mockRejectedValue(new FeedError('offline'));
  await openApp('/settings', '2027-01-06 09:00');
  await press('button', 'Refresh festival calendar');
  sees('Offline – showing saved calendar.');
  expect((await stored('settings')).lastCalendarRefresh).toBeNull();
  await press('tab', 'Festivals');
  expect(festivalList()).toEqual(['Lohri', 'Makar Sankranti']);
});

test('7. Online refresh', async () => {
  fetchCalendar.mockResolvedValue([
    { date: '2027-01-14', name: 'Lohri', type: 'festival' },
    { date: '2027-01-15', name: 'Magh Bihu', type: 'festival' },
    { date: 'soon', name: 'Onam', type: 'festival' },
  ]);
  await openApp('/settings', '2027-01-06 09:00');
  expect(fetchCalendar).not.toHaveBeenCalled();
  await press('button', 'Refresh festival calendar');
  await press('button', 'Refresh festival calendar');
  ['Calendar refreshed. Skipped 1 entry that could not be read.', 'Last refreshed: 9:00 AM, Wed 6 Jan'].forEach(sees);
  expect(istText(Date.parse((await stored('settings')).lastCalendarRefresh))).toBe('2027-01-06 09:00');
  await press('tab', 'Festivals');
  expect(festivalList()).toEqual(['Lohri', 'Makar Sankranti', 'Magh Bihu']);
});

test('8. Date out of coverage', async () => {
  await openApp('/festivals', '2027-01-06 09:00');
  await pick(/Choose a date/, ist('2029-12-15 12:00'));
  await press('button', 'Next month');
  ['January 2030', 'Festival data not available for this period.'].forEach(sees);
});

test('9. Chhath view', async () => {
  await openApp('/chhath', '2027-01-06 09:00', { settings: { locationId: 'patna' } });
  const cards = screen.getAllByText(/^Day \d|November|^Sun(set|rise)$|^\d:\d\d/).map((text) => text.props.children);
  expect(cards).toEqual([
    ...[
      'Day 1 · Nahay Khay',
      'Tuesday, 2 November 2027',
      'Day 2 · Kharna',
      'Wednesday, 3 November 2027',
      'Sunset',
      '5:07 PM',
    ],
    ...['Day 3 · Sandhya Arghya', 'Thursday, 4 November 2027', 'Sunset', '5:07 PM'],
    ...['Day 4 · Usha Arghya', 'Friday, 5 November 2027', 'Sunrise', '6:00 AM'],
  ]);
});

test('11. IST in another zone', async () => {
  await openApp('/', '2027-01-07 02:00');
  expect([new Date().getTimezoneOffset(), new Date().getDate()]).toEqual([0, 6]);
  ['Thursday, 7 January 2027', '7:15 AM', '5:40 PM', 'until 1:54 AM, 8 Jan'].forEach(sees);
});
