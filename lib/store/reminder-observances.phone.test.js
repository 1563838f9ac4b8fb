// Reminders for traditions, puja windows, eclipses and family days.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDays } from '@/lib/engine';
import { dayPeriods, keyTimesOf, MONTHLY_VRATS } from '@/lib/rules';
import { ist, istText } from '@/tests/support/examples';
import { scheduler } from '@/tests/support/fake-scheduler';
import {
  moveTo,
  observance,
  pending,
  settle,
  start,
  toast,
  toggle,
  upcoming,
  waitUntil,
} from '@/tests/support/reminder-app';
import { useFamily } from './family';
import { setHousehold } from './household';
import { setBell, setReminder, setReminderPref } from './reminder-actions';
import { currentLocation } from './settings';

jest.mock('@/lib/widget/home-screen');

const dates = (pattern) => pending(pattern).map((text) => text.slice(5, 10));
const bodyOf = (pattern) => scheduler.reminders.find(({ title }) => pattern.test(title)).body;

async function choose(household) {
  setHousehold(household);
  await settle();
}

describe('tradition', () => {
  test.each([
    [null, ['01-17', '01-18'], ['01-19', '01-20']],
    ['smarta', ['01-17'], ['01-19']],
    ['vaishnava', ['01-18'], ['01-20']],
    ['iskcon', ['01-18'], ['01-20']],
  ])('with %s, Putrada’s reminders are that household’s', async (tradition, eves, parans) => {
    await start('2027-01-06 09:00', { typesOn: ['vrat', 'paran'] });
    await choose({ tradition });
    expect([dates(/\d Paush Putrada/), dates(/Paran: .*Putrada/)]).toEqual([eves, parans]);
  });

  test('what was set by hand for one day moves to the day of the tradition that is then chosen', async () => {
    await start('2027-01-06 09:00');
    await toggle('eve', observance('2027-01-18', 'ekadashi'), true);
    await toggle('paran', observance('2027-01-18', 'ekadashi'), true);
    expect(dates()).toEqual(['01-17', '01-19']);
    await choose({ tradition: 'vaishnava' });
    expect(dates()).toEqual(['01-18', '01-20']);
  });

  test('the Smartas’ Paran having rung does not cost a Vaishnava hers', async () => {
    await start('2027-01-18 09:00', { typesOn: ['paran'] });
    await waitUntil('2027-01-19 15:00');
    await choose({ tradition: 'vaishnava' });
    expect(dates(/Putrada/)).toEqual(['01-20']);
  });

  test('Janmashtami set by hand follows the tradition in a year when the days differ', async () => {
    await start('2025-08-05 09:00');
    await toggle('eve', observance('2025-08-15', 'janmashtami'), true);
    expect(dates()).toEqual(['08-14']);
    await choose({ tradition: 'vaishnava' });
    expect(dates()).toEqual(['08-15']);
  });
});

describe('one fast, one reminder', () => {
  test('the Vrats switch covers the monthly vrats that are kept', async () => {
    await start('2027-01-06 09:00', { typesOn: ['vrat'] });
    const counts = () => [/Pradosh/, /Vinayaka/].map((name) => pending(name).length);
    expect(counts()).toEqual([2, 0]);
    await choose({ vratsKept: ['vinayaka-chaturthi'] });
    expect(counts()).toEqual([0, 1]);
  });

  test.each([
    ['2027-01-24', 'Sakat Chauth'],
    ['2027-03-05', 'Maha Shivaratri'],
  ])('with every switch on, %s has one, for %s', async (eve, name) => {
    await start(`${addDays(eve, -3)} 09:00`, {
      typesOn: ['vrat', 'festival'],
      settings: { household: { vratsKept: MONTHLY_VRATS } },
    });
    expect(pending(new RegExp(`^${eve}`))).toEqual([`${eve} 06:00 ${name}`]);
  });

  test.each([
    ['2027-03-01', /Maha Shivaratri/],
    ['2027-08-20', /Janmashtami/],
    ['2027-11-01', /Sandhya Arghya/],
  ])('from %s, the Vrats switch alone covers %s, at its own time', async (date, name) => {
    await start(`${date} 09:00`, { typesOn: ['vrat'] });
    setReminderPref('vrat', { time: '18:15' });
    await settle();
    expect(pending(name)).toEqual([expect.stringContaining(' 18:15 ')]);
  });

  test('a named day takes over a monthly vrat that was set by hand, and its toggle turns that off', async () => {
    await start('2027-03-01 09:00');
    await setReminder({ type: 'vrat', refId: '2027-03-06_masik-shivaratri' }, true);
    expect(pending()).toEqual(['2027-03-05 06:00 Maha Shivaratri']);
    await toggle('eve', observance('2027-03-06', 'maha-shivaratri'), false);
    expect(pending()).toEqual([]);
  });
});

test('a Purnima set where it is one row follows its fast to a city where that is the day before', async () => {
  await start('2028-01-05 09:00', { settings: { locationId: 'guwahati' } });
  const rows = () => ['purnima-vrat', 'purnima'].map((key) => observance('2028-01-11', new RegExp(`_${key}$`))?.date);
  expect(rows()).toEqual([undefined, '2028-01-12']);
  await toggle('eve', observance('2028-01-11', 'purnima'), true);
  await moveTo('ahmedabad');
  expect([rows(), dates()]).toEqual([['2028-01-11', '2028-01-12'], ['01-10']]);
});

describe('times', () => {
  test('Diwali’s puja window is in its reminder, and has a bell that follows a move', async () => {
    await start('2027-10-20 09:00');
    const occurrence = observance('2027-10-29', 'diwali');
    await toggle('eve', occurrence, true);
    await setBell({ kind: 'puja', occurrence, window: keyTimesOf(occurrence, currentLocation())[0] }, true);
    expect(bodyOf(/^Diwali$/)).toMatch(/6:35 – 7:07 PM/);
    expect(pending(/^2027-10-29/)).toEqual([expect.stringMatching(/^2027-10-29 18:35 Diwali: .* 6:35 – 7:07 PM$/)]);
    await moveTo('patna');
    expect(pending(/^2027-10-29/)).toEqual([expect.stringMatching(/^2027-10-29 18:0\d /)]);
  });

  test('a Paran too short to eat in rings at the strict window, and names both', async () => {
    await start('2028-04-01 09:00', {
      typesOn: ['paran'],
      settings: { locationId: 'agartala', household: { tradition: 'smarta' } },
    });
    const [paran] = scheduler.reminders;
    expect(istText(Date.parse(paran.fireAt))).toBe('2028-04-06 10:12');
    expect(paran.body).toMatch(/10:12:18 AM · Commonly followed \d/);
  });

  test('the ghat’s reminder rings an hour before the arghya, whatever the bells’ lead', async () => {
    await start('2027-11-04 10:00', { settings: { locationId: 'kolkata', bellLeadMinutes: 10 } });
    await toggle('ghat', observance('2027-11-05', 'usha'), true);
    expect(pending()).toEqual([expect.stringMatching(/^2027-11-05 04:43 Time to leave for the ghat/)]);
    expect(scheduler.reminders[0].body).toMatch(/5:43 AM/);
  });

  test('a good period has a bell', async () => {
    await start('2027-01-05 09:00');
    const window = dayPeriods('2027-01-06', currentLocation()).find(({ kind }) => kind === 'brahma');
    await setBell({ kind: 'period', date: '2027-01-06', window }, true);
    expect(scheduler.reminders).toMatchObject([
      {
        fireAt: new Date(ist('2027-01-06 05:26')).toISOString(),
        body: '5:26 – 6:20 AM',
        route: '/panchang?date=2027-01-06',
      },
    ]);
  });
});

describe('an eclipse', () => {
  test('is a festival reminder that gives its sutak', async () => {
    await start('2027-07-25 09:00', { typesOn: ['festival'] });
    expect(pending(/eclipse/i)).toEqual([expect.stringMatching(/^2027-08-01 06:00/)]);
    expect(bodyOf(/eclipse/i)).toMatch(/3:54 – 5:03 PM.*Sutak.* 3:05 AM/);
  });

  test('asked for late, it still comes before sutak, and a place that cannot see it says so', async () => {
    await start('2027-08-01 23:00');
    await toggle('eve', observance('2027-08-02', 'eclipse'), true);
    expect(pending()).toEqual([expect.stringMatching(/^2027-08-02 02:35/)]);
    await moveTo({ id: 'gps:-33.87,151.21', nameEn: '', nameHi: '', lat: -33.87, lon: 151.21, source: 'gps' });
    expect([pending(), toast().message]).toEqual([[], expect.stringMatching(/eclipse” cannot be kept here/i)]);
  });
});

describe('family days', () => {
  const family = [{}, { name: 'Asha', kind: 'birthday' }];

  test('remind like a festival, and a shraddh a week ahead too, with its aparahna', async () => {
    await start('2027-03-01 09:00', { typesOn: ['festival'], family });
    expect(pending(/Pitaji|Asha/)).toEqual([
      '2027-03-06 06:00 In a week: Pitaji · Shraddh',
      '2027-03-12 06:00 Pitaji · Shraddh',
      '2027-03-13 06:00 Asha · Birthday',
    ]);
    expect(bodyOf(/^Pitaji/)).toMatch(/^Sat 13 Mar · .* PM$/);
  });

  test('one toggle sets both of a shraddh’s, and the earlier can be removed alone', async () => {
    await start('2027-03-01 09:00', { family: [{}] });
    await toggle('eve', observance('2027-03-13', 'family'), true);
    expect(dates()).toEqual(['03-06', '03-12']);
    await setReminder(upcoming()[0].reminder, false);
    expect(dates()).toEqual(['03-12']);
  });

  test('a reminder follows a corrected name and tithi, and goes with its day', async () => {
    await start('2027-03-07 09:00', { family: [{}] });
    await toggle('eve', observance('2027-03-13', 'family'), true);
    useFamily.setState(({ days }) => ({ days: [{ ...days[0], name: 'Dadaji', tithi: 10 }] }));
    await settle();
    expect(pending(/\d Dadaji/)).toEqual([expect.stringMatching(/^2027-03-1[67] 06:00/)]);
    useFamily.setState({ days: [] });
    await settle();
    expect(pending()).toEqual([]);
    expect(await AsyncStorage.getItem('panchang/reminders')).not.toMatch(/Pitaji|Dadaji/);
  });
});
