import { Share } from 'react-native';
import { ist, istText } from '@/tests/support/examples';
import { scheduler } from '@/tests/support/fake-scheduler';
import { doesNotSee, flip, openApp, pick, press, screen, sees } from '@/tests/support/phone';

const NOW = '2027-01-06 09:00';
const inMumbai = (language) => ({ settings: { language, locationId: 'mumbai' } });

const listedDays = (shape) => screen.queryAllByText(shape).map((title) => Number(/\d+/.exec(title.props.children)));
const FEBRUARY = /^[A-Z]\w\w \d+ Feb$/;
// Drik Panchang lists the same days for Mumbai.
const FEBRUARY_VEHICLE_DAYS = [11, 18, 19, 24, 25, 26, 28];
// It also lists 8 December, when Vyatipat leaves under an hour.
const DECEMBER_WEDDING_DAYS = [2, 7, 9, 12, 13, 14];

test('February’s vehicle days are found from Muhurat, and a day opens its own Muhurat', async () => {
  const app = await openApp('/muhurat', NOW);
  await press('button', 'Find a day');
  await press('button', 'Next month');
  expect(listedDays(FEBRUARY)).toEqual(FEBRUARY_VEHICLE_DAYS);
  [/^No horoscope was consulted/, /^Revati nakshatra · Shukla Panchami/, 'Sarvartha Siddhi yog'].forEach(sees);
  await flip('Weekends only', true);
  expect(listedDays(FEBRUARY)).toEqual([28]);
  await press('button', /^Sun 28 Feb/);
  expect(app.getPathnameWithParams()).toBe('/day-muhurat?date=2027-02-28');
  await press('button', 'Back');
  expect(listedDays(FEBRUARY)).toEqual([28]);
});

test('February’s vehicle days and next winter’s wedding days are found in Hindi', async () => {
  await openApp('/muhurat', NOW, inMumbai('hi'));
  await press('button', 'दिन खोजें');
  await press('button', 'अगला महीना');
  expect(listedDays(/^\S+ \d+ फ़र\S*$/)).toEqual(FEBRUARY_VEHICLE_DAYS);
  await press('radio', 'विवाह');
  await pick(/^फ़रवरी 2027/, ist('2027-12-01 12:00'));
  expect(listedDays(/^\S+ \d+ दिस\S*$/)).toEqual(DECEMBER_WEDDING_DAYS);
});

test('a month with no wedding gives the cause, and leads to next winter’s first day', async () => {
  await openApp('/find-day?occasion=wedding&month=2027-09', NOW, inMumbai('en'));
  ['No day this month', 'Chaturmas until 10 November', 'Venus is combust until 17 September', 'Thu 11 Nov'].forEach(
    sees,
  );
  await press('button', 'See November 2027');
  await press('button', 'Next month');
  expect(listedDays(/^[A-Z]\w\w \d+ Dec$/)).toEqual(DECEMBER_WEDDING_DAYS);
});

test('a day’s window takes a bell, and its night waits for a tap', async () => {
  await openApp('/find-day?month=2027-02', '2027-02-01 09:00');
  await press('switch', 'Remind me: Clear window, Thu 11 Feb, 12:13 – 1:59 PM');
  expect(scheduler.reminders.map(({ fireAt }) => istText(Date.parse(fireAt)))).toEqual(['2027-02-11 12:13']);
  const nightsShown = () => screen.queryAllByText('Clear windows after sunset').length;
  const before = nightsShown();
  await press('button', /more after sunset/);
  expect(nightsShown()).toBe(before + 1);
});

test('past days and hours are left out', async () => {
  await openApp('/find-day', '2027-02-25 13:00');
  expect(listedDays(/^(\w+ · )?[A-Z]\w\w \d+ Feb$/)).toEqual([25, 26, 28]);
  sees(/^Muhurat 1:00 PM – /);
  await press('button', 'Previous month');
  ['This month has passed.', 'Today · Thu 25 Feb'].forEach(sees);
});

test('"Why not?" answers for any date', async () => {
  await openApp('/find-day?month=2027-02', NOW);
  await press('button', 'Why not another date?');
  await press('button', 'Next day');
  ['This day is not on the list', 'Tuesday'].forEach(sees);
  await pick(/^Tue 2 Feb/, ist('2027-02-11 12:00'));
  sees('This day is on the list.');
});

test('property on weekends says why there can be none, and offers the weekdays', async () => {
  await openApp('/find-day?occasion=property&month=2027-02&weekends=1', NOW);
  sees('No weekend suits this. Its only days are Thursday, Friday.');
  await press('button', 'Show weekdays too');
  doesNotSee('No day this month');
});

test('a season that the occasion allows is named, with its meaning on a tap', async () => {
  await openApp('/find-day?month=2027-10', NOW);
  await press('button', /^Chaturmas until 10 November · Many families avoid these days/);
  sees(/four months of rest/);
});

test.each([
  [
    'month=2027-02&weekends=1',
    /^Days to buy a vehicle · February 2027\nNew Delhi · Weekends only\n\nSunday, 28 February 2027\nMuhurat .+\n.+ nakshatra · .+\n/,
  ],
  [
    'month=2027-10&occasion=wedding',
    /No day this month:\nChaturmas until 10 November\n\nThe next day that suits:\nThursday, 11 November 2027\n/,
  ],
])('the shortlist of %s is shared as text, which says that no horoscope was consulted', async (query, text) => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openApp(`/find-day?${query}`, NOW);
  await press('button', 'Share');
  const { message } = share.mock.lastCall[0];
  expect(message).toMatch(text);
  expect(message).toMatch(/Clear windows:\n• \d[^]+\nNo horoscope was consulted/);
});

test.each([
  ['occasion=mundan&month=2027-02', /^That link names an occasion/, ['radio', 'Wedding'], 'February 2027'],
  ['month=2101-01', 'Only dates from 1900 to 2100 are supported.', ['button', 'Go to this month'], 'January 2027'],
  ['month=2027-13', 'That is not a valid month.', ['button', 'Go to this month'], 'January 2027'],
])('the link %s gets a plain message, and a way on', async (query, message, way, month) => {
  await openApp(`/find-day?${query}`, NOW);
  sees(message);
  await press(...way);
  sees(month);
});
