import { fireEvent, within } from 'expo-router/testing-library';
import { fetchCalendar } from '@/lib/device/calendar-feed';
import { FeedError } from '@/lib/feed';
import { ist, istText, TROMSO } from '@/tests/support/examples';
import { scheduler } from '@/tests/support/fake-scheduler';
import {
  doesNotSee,
  flip,
  openApp,
  pick,
  press,
  reopenApp,
  rows,
  screen,
  sees,
  stored,
  wait,
} from '@/tests/support/phone';

test('each date sits under its weekday', async () => {
  await openApp('/festivals', '2028-02-10 09:00');
  const textOf = (cell) => String(within(cell).queryByText(/^\d+$/)?.props.children ?? '-');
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

const cell = (name) => within(screen.getByRole('button', { name }));
const summary = () => within(screen.getByTestId('day-summary'));
const namesListed = (pattern) => screen.queryAllByText(pattern).map((text) => text.props.children);

async function search(text) {
  fireEvent.changeText(screen.getByLabelText(/Search festivals|पर्व या व्रत खोजें/), text);
  await wait();
}

test('both days of a split Ekadashi are marked and labelled, and the filter narrows grid and list', async () => {
  await openApp('/festivals', '2027-01-06 09:00');
  expect(rows(/2027\. .*Putrada/)).toEqual([
    expect.stringMatching(/^Monday, 18 January 2027\. Shukla Dashami\. Paush Putrada Ekadashi/),
    expect.stringMatching(/^Tuesday, 19 January 2027\. Shukla Ekadashi\. Paush Putrada Ekadashi/),
  ]);
  [/Smarta.*Mon 18 Jan/, /Vaishnava.*Tue 19 Jan/].forEach(sees);
  await press('radio', 'Festivals');
  expect(rows(/Putrada/)).toEqual([]);
  sees('Vasant Panchami');
  await press('radio', 'Vrats');
  doesNotSee('Lohri');
  sees('Sakat Chauth');
  await press('button', /^Thursday, 14 January/);
  summary().getByText(/Choose All/);
});

test('a square has its tithi and a major festival’s name, under the lunar months', async () => {
  await openApp('/festivals', '2027-10-01 09:00');
  sees('Ashwin – Kartik');
  cell(/^Friday, 29 October 2027\. Amavasya\. Diwali/).getByText('Diwali');
  cell(/^Saturday, 9 October/).getByText(/^S (9|10)$/);
});

test('the list holds the whole month, once, whatever the day', async () => {
  await openApp('/festivals', '2027-10-01 09:00');
  ['Sat 9 Oct', 'Sun 31 Oct'].forEach(sees);
  // Diwali's row, with its puja window.
  expect(namesListed(/6:35 – 7:07 PM$/)).toHaveLength(1);
  await reopenApp('/festivals', '2027-10-31 09:00');
  expect(namesListed(/^(Coming up|Earlier this month|Kharna|Sharad Purnima)$/)).toEqual([
    'Coming up',
    'Kharna',
    'Earlier this month',
    'Sharad Purnima',
  ]);
});

test('Vrats includes a festival that is fasted', async () => {
  await openApp('/festivals', '2027-08-01 09:00');
  await press('radio', 'Vrats');
  expect(rows(/^Wednesday, 25 August.*Janmashtami/)).toHaveLength(1);
  doesNotSee('Raksha Bandhan');
});

test('a tapped day gives its tithi and observances, and Back returns to it from its Panchang and Muhurat', async () => {
  const app = await openApp('/festivals', '2027-01-06 09:00');
  await press('button', /^Thursday, 7 January/);
  summary().getByRole('button', { name: /^Paush Amavasya/ });
  summary().getByText(/^until 1:54 AM, 8 Jan, then Shukla Pratipada$/);
  for (const [name, path] of [
    ['Panchang', '/panchang'],
    ['Muhurat', '/day-muhurat'],
  ]) {
    await press('button', name);
    expect(app.getPathnameWithParams()).toBe(`${path}?date=2027-01-07`);
    await press('button', 'Back');
  }
  await press('button', /^Saturday, 9 January/);
  summary().getByText('No vrat or festival falls on this day.');
  await press('button', /^Saturday, 9 January 2027\./);
  expect(screen.queryByTestId('day-summary')).toBeNull();
});

test('beyond coverage the grid keeps its tithis and family days, and 2100 is the end', async () => {
  await openApp('/festivals', '2027-01-06 09:00', { family: [{ kind: 'birthday' }] });
  await pick(/Choose a date/, ist('2031-02-10 12:00'));
  ['Festival data not available for this period.', 'Pitaji · Birthday'].forEach(sees);
  doesNotSee(/Shivaratri|No vrat or festival/);
  await pick(/Choose a date/, ist('2100-12-10 12:00'));
  await press('button', 'Next month');
  ['December 2100', 'Only dates from 1900 to 2100 are supported.'].forEach(sees);
  await press('button', 'Back to today');
  sees('Coming up');
});

test('a polar night has squares without tithis, and says why', async () => {
  const gpsLocation = { ...TROMSO, id: 'gps', nameEn: 'Tromsø', nameHi: 'Tromsø', source: 'gps' };
  await openApp('/festivals', '2027-12-06 15:00', { settings: { gpsLocation, locationId: 'gps' } });
  await press('button', 'Friday, 10 December 2027');
  summary().getByText(/The Sun does not rise and set/);
  await press('radio', 'Vrats');
  sees(/Vrats are not listed/);
});

test('many family days fold into one row, which opens them', async () => {
  const family = Array.from({ length: 7 }, (_, i) => ({ name: `Elder ${i}`, tithi: i + 1 }));
  await openApp('/festivals', '2027-09-01 09:00', { family });
  doesNotSee(/^Elder/);
  await press('button', /^7 family days/);
  expect(namesListed(/^Elder \d · Pitru Paksha shraddh$/)).toHaveLength(7);
});

test('the Chhath row opens the year in view', async () => {
  await openApp('/festivals', '2027-01-06 09:00');
  await pick(/Choose a date/, ist('2028-10-10 12:00'));
  await press('button', /^The four days/);
  sees(/23 October 2028/);
});

test('Diwali is three taps and a few letters from Today, and a search that fails says what to try', async () => {
  const app = await openApp('/', '2027-01-06 09:00');
  await press('tab', 'Festivals');
  await press('button', 'Search');
  await search('qqq');
  sees(/^Nothing matches/);
  await search('diw');
  await press('button', /^Diwali/);
  expect(app.getPathname()).toBe('/festival/2027-10-29_diwali');
});

test('search says when something has no day here', async () => {
  await openApp('/search', '2027-01-06 09:00');
  await search('padmini');
  ['Padmini Ekadashi', 'None here up to the end of 2028'].forEach(sees);
});

test('Ekadashi’s year list has each fast with its Paran', async () => {
  await openApp('/search', '2027-06-06 09:00', { settings: { household: { tradition: 'smarta' } } });
  await search('एकादशी');
  await press('button', /^All its dates/);
  ['Ekadashi in 2027', 'Next'].forEach(sees);
  // Saphala falls on both 3 January and 23 December, and the next one is repeated at the top.
  expect([namesListed(/. Ekadashi$/).length, namesListed(/^Paran /).length]).toEqual([26, 26]);
  await press('radio', 'Sawan Somvar');
  expect(namesListed(/^Mon \d+ (Jul|Aug)$/)).toEqual([
    'Mon 19 Jul',
    'Mon 26 Jul',
    'Mon 2 Aug',
    'Mon 9 Aug',
    'Mon 16 Aug',
  ]);
});

test.each([
  ['/vrats?vrat=ekadashi&year=2031', 'Festival data not available for this period.'],
  ['/vrats?vrat=ekadashi&year=2101', 'Only dates from 1900 to 2100 are supported.'],
  ['/vrats?vrat=ekadashi&year=soon', 'That is not a valid date.'],
])('%s says why it has no list, and leads to this year’s', async (route, message) => {
  await openApp(route, '2027-01-06 09:00');
  sees(message);
  await press('button', 'Show this year');
  sees('Ekadashi in 2027');
});

test('a link to an unknown vrat offers the known ones', async () => {
  await openApp('/vrats?vrat=tuesday', '2027-01-06 09:00');
  sees(/no monthly vrat of that name/);
  await press('radio', 'Pradosh');
  sees('Pradosh in 2027');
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

test('a type’s switch covers every occurrence at its delivery time, and turning it off leaves those set by hand', async () => {
  await openApp('/festival/2027-10-29_diwali', '2027-01-06 09:00');
  await flip('Remind me: Diwali', true);
  await press('button', 'Back');
  await press('tab', 'Settings');
  await flip('Festivals', true);
  await pick(/^Festivals, Delivery time/, ist('2020-01-01 18:30'));
  expect(scheduler.reminders.map(({ fireAt, title }) => `${istText(Date.parse(fireAt))} ${title}`)).toEqual([
    '2027-01-13 18:30 Lohri',
    '2027-01-14 18:30 Makar Sankranti',
    '2027-01-14 18:30 Pongal',
    '2027-02-05 09:00 Open the app to keep your reminders',
  ]);
  await flip('Festivals', false);
  expect(scheduler.reminders.map(({ body }) => body)).toEqual([expect.stringMatching(/Diwali.* is still ahead/)]);
  expect((await stored('reminders')).choices).toHaveLength(1);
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
  fetchCalendar.mockResolvedValueOnce([{ date: '2027-01-15', name: 'Magh Bihu' }]).mockImplementationOnce(reply);
  await openApp('/settings', '2027-01-06 09:00');
  await press('button', 'Refresh festival calendar');
  const saved = () => Promise.all([stored('settings'), stored('observances')]);
  const before = await saved();
  await press('button', 'Refresh festival calendar');
  sees(message);
  expect(await saved()).toEqual(before);
});
