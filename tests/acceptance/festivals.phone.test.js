import { within } from 'expo-router/testing-library';
import { fetchCalendar } from '@/lib/device/calendar-feed';
import { FeedError } from '@/lib/feed';
import { ist, istText } from '@/tests/support/examples';
import { scheduler } from '@/tests/support/fake-scheduler';
import { doesNotSee, flip, openApp, pick, press, rows, screen, sees, stored } from '@/tests/support/phone';

test('each date sits under its weekday', async () => {
  await openApp('/festivals', '2028-02-10 09:00');
  const textOf = (cell) => String(within(cell).queryByText(/\d/)?.props.children ?? '-');
  const grid = screen.getAllByTestId('week').map((week) => week.children.map(textOf).join(' '));
  expect(grid).toEqual([
    '- - 1 2 3 4 5',
    '6 7 8 9 10 11 12',
    '13 14 15 16 17 18 19',
    '20 21 22 23 24 25 26',
    '27 28 29 - - - -',
  ]);
  expect(
    screen.getAllByText(/^(Sun|Mon|Sat)$/, { includeHiddenElements: true }).map((text) => text.props.children),
  ).toEqual(['Sun', 'Mon', 'Sat']);
});

test('both days of a split Ekadashi are marked and labelled, and the filter narrows grid and list', async () => {
  await openApp('/festivals', '2027-01-06 09:00');
  expect(rows(/2027\. Putrada/)).toEqual([
    'Monday, 18 January 2027. Putrada Ekadashi',
    'Tuesday, 19 January 2027. Putrada Ekadashi',
  ]);
  ['Householders: Mon 18 Jan', 'Vaishnavas: Tue 19 Jan'].forEach(sees);
  await press('radio', 'Festivals');
  expect(rows(/Putrada/)).toEqual([]);
  sees('Vasant Panchami');
  await press('radio', 'Vrats');
  doesNotSee('Lohri');
  await press('button', /^Monday, 25 January/);
  sees('Sakat Chauth');
  doesNotSee('Purnima');
});

test('a detail gives the city’s timings, and its toggle sets one reminder', async () => {
  await openApp('/festival/2027-01-25_sakat-chauth', '2027-01-06 09:00');
  ['Timings for New Delhi', 'Moonrise', 'Krishna Chaturthi begins', 'Krishna Chaturthi ends', 'Illustration'].forEach(
    sees,
  );
  await flip('Remind me: Sakat Chauth', true);
  expect(scheduler.reminders).toMatchObject([
    {
      title: 'Sakat Chauth',
      body: expect.stringMatching(/^Mon 25 Jan · Moonrise 9:\d\d PM$/),
      route: '/festival/2027-01-25_sakat-chauth',
    },
  ]);
  expect(istText(Date.parse(scheduler.reminders[0].fireAt))).toBe('2027-01-24 06:00');
});

test('a type’s switch covers every occurrence at its delivery time, and turning it off cancels single ones too', async () => {
  await openApp('/festival/2027-10-29_diwali', '2027-01-06 09:00');
  await flip('Remind me: Diwali', true);
  await press('button', 'Back');
  await press('tab', 'Settings');
  await flip('Festivals', true);
  await pick(/^Festivals, Delivery time/, ist('2020-01-01 18:30'));
  expect(scheduler.reminders.map(({ fireAt, title }) => `${istText(Date.parse(fireAt))} ${title}`)).toEqual([
    '2027-01-13 18:30 Lohri',
    '2027-01-14 18:30 Makar Sankranti',
  ]);
  await flip('Festivals', false);
  expect(scheduler.reminders).toEqual([]);
  const { choices, records } = await stored('reminders');
  expect([choices, [...new Set(records.map(({ status }) => status))]]).toEqual([[], ['cancelled']]);
});

test('Chhath shows next year’s once it is over, and is empty beyond coverage', async () => {
  await openApp('/festivals', '2027-11-06 09:00');
  await press('button', /Chhath Puja/);
  sees('Monday, 23 October 2028');
  await press('button', 'Next year');
  sees('Festival data not available for this period.');
  await press('button', 'Show the next Chhath');
  sees('Monday, 23 October 2028');
});

test.each([
  [() => Promise.reject(new FeedError('not-a-calendar')), /was not a calendar/],
  [() => Promise.reject(new FeedError('too-large')), /over 1 MB/],
  [async () => [{ date: 'never', name: 'Onam' }], /no usable festival/],
])('a bad reply (%#) names its cause and changes nothing', async (reply, message) => {
  fetchCalendar.mockResolvedValueOnce([{ date: '2027-01-15', name: 'Pongal' }]).mockImplementationOnce(reply);
  await openApp('/settings', '2027-01-06 09:00');
  await press('button', 'Refresh festival calendar');
  const saved = () => Promise.all([stored('settings'), stored('observances')]);
  const before = await saved();
  await press('button', 'Refresh festival calendar');
  sees(message);
  expect(await saved()).toEqual(before);
});
