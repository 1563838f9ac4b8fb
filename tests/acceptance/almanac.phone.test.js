import { Share } from 'react-native';
import { gpsLocation } from '@/lib/places/locations';
import { ist, istText } from '@/tests/support/examples';
import { scheduler } from '@/tests/support/fake-scheduler';
import { doesNotSee, flip, openApp, press, screen, sees, stored, waitUntil } from '@/tests/support/phone';

const KAMIKA = '/festival/2027-07-29_kamika-ekadashi';
const DIWALI = '/festival/2027-10-29_diwali';

function gps(lat, lon) {
  const location = gpsLocation({ lat, lon });
  return { locationId: location.id, gpsLocation: location };
}

const planned = () => scheduler.reminders.map(({ fireAt, title }) => `${istText(Date.parse(fireAt))} ${title}`);
const cardTitles = () => screen.getAllByText(/^Day \d/).map((title) => title.props.children);

describe('my tradition', () => {
  test('“I follow this” leaves one day and its reminders, and can be undone', async () => {
    await openApp(KAMIKA, '2027-07-25 09:00', { settings: { locationId: 'jaipur' }, typesOn: ['paran'] });
    ['Smarta (householders): Thursday, 29 July 2027', 'Vaishnava: Friday, 30 July 2027'].forEach(sees);
    const parans = () =>
      planned()
        .filter((line) => line.includes('Kamika'))
        .map((line) => line.slice(0, 10));
    expect(parans()).toEqual(['2027-07-30', '2027-07-31']);

    await press('button', 'I follow this: Vaishnava');
    sees('Friday, 30 July 2027');
    doesNotSee(/Smarta/);
    expect(parans()).toEqual(['2027-07-31']);
    expect((await stored('settings')).household.tradition).toBe('vaishnava');

    await press('button', 'Undo');
    sees('Smarta (householders): Thursday, 29 July 2027');
  });

  test('Settings chooses the tradition, the month names and the vrats that Coming up shows', async () => {
    await openApp('/settings', '2027-01-06 09:00');
    await press('radio', 'ISKCON');
    await press('radio', 'Amanta');
    await press('button', /Monthly vrats that I keep/);
    await flip('Vinayaka Chaturthi', true);
    await press('button', 'Close');
    await press('tab', 'Today');
    ['Margashirsh Amavasya', 'Vinayaka Chaturthi'].forEach(sees);
    expect((await stored('settings')).household).toMatchObject({ tradition: 'iskcon', months: 'amanta' });
  });

  test('an unknown stored tradition shows both days, and says so', async () => {
    await openApp(KAMIKA, '2027-07-25 09:00', { settings: { household: { tradition: 'shaiva' } } });
    [/saved tradition was not recognised/, 'Vaishnava: Friday, 30 July 2027'].forEach(sees);
  });
});

describe('Paran', () => {
  test('Today follows a fast from its sunrise until its window closes', async () => {
    await openApp('/', '2027-02-02 07:00');
    doesNotSee('Fasting now');
    await waitUntil('2027-02-02 07:15');
    ['Fasting now', 'Paran 7:09 – 11:29 AM, 3 Feb'].forEach(sees);
  });

  test('Today says when the window is open, and drops the fast after it', async () => {
    await openApp('/', '2027-02-03 11:20');
    sees('Paran is open');
    await waitUntil('2027-02-03 11:31');
    doesNotSee(/Paran/);
  });

  test('a household that does not keep Ekadashi sees no fast', async () => {
    await openApp('/', '2027-02-02 09:00', { settings: { household: { vratsKept: ['pradosh'] } } });
    doesNotSee(/Fasting now|Paran ·/);
  });

  test('a window of under a second leads with the commonly followed one', async () => {
    await openApp('/festival/2028-04-05_kamada-ekadashi', '2028-04-01 09:00', { settings: { locationId: 'agartala' } });
    [/^12:\d\d – 3:\d\d PM$/, /^Paran window 10:12:\d\d AM$/, /under 15 minutes/].forEach(sees);
  });
});

describe('a festival’s page', () => {
  test('leads with the puja window, whose bell rings as it opens', async () => {
    await openApp(DIWALI, '2027-10-20 09:00');
    ['Lakshmi Puja', '6:35 – 7:07 PM', 'Vrishabha lagna'].forEach(sees);
    await press('button', /Vrishabha lagna/);
    sees(/a fixed sign/);
    await press('switch', 'Remind me: Lakshmi Puja, Diwali');
    expect(planned()).toEqual([expect.stringMatching(/^2027-10-29 18:35 /)]);
  });

  test('links Diwali’s five days, and one Back leaves them', async () => {
    await openApp('/', '2027-10-29 09:00');
    await press('button', /Diwali/);
    await press('button', /Bhai Dooj/);
    await press('button', /Dhanteras/);
    sees('Wednesday, 27 October 2027');
    await press('button', 'Back');
    expect(screen).toHavePathname('/');
  });

  test('shares its name, date and times, with the place', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openApp('/festival/2027-10-18_karwa-chauth', '2027-10-01 09:00');
    await press('button', 'Share');
    expect(share.mock.lastCall[0].message.split('\n')).toEqual([
      'Karwa Chauth',
      'Monday, 18 October 2027',
      'Moonrise 7:30 PM',
      'Puja 5:49 – 7:04 PM',
      'New Delhi · times in IST',
    ]);
  });

  test.each([
    ['/festival/2027-03-21_holika-dahan', /lies in Bhadra/],
    ['/festival/2027-09-04_ganesh-chaturthi', '11:04 AM – 12:26 PM'],
    ['/festival/2028-01-31_vasant-panchami', /Rahukaal .*prescribed, so it stands/],
    ['/festival/2027-08-16_purnima', /for bathing and giving\. The Purnima fast/],
    ['/festival/2027-01-25_sankashti', 'Sakat Chauth'],
    ['/festival/2027-09-30_sharad-navratri', 'Navratri Tritiya: Chandraghanta'],
    ['/festival/2027-09-16_pitru-paksha', 'Navami Shraddh'],
    ['/festival/2027-08-02_solar-eclipse', '3:54 – 5:03 PM'],
    ['/festival/2027-10-29_nothing', 'This vrat or festival is not in the calendar.'],
  ])('%s shows %s', async (route, text) => {
    await openApp(route, '2027-01-06 09:00');
    sees(text);
  });

  test('a monthly vrat leads to its year', async () => {
    await openApp('/festival/2027-01-25_sakat-chauth', '2027-01-06 09:00');
    await press('button', /Sankashti Chaturthi.*2027|2027.*Sankashti/);
    sees('Karwa Chauth');
  });

  test('abroad it has the place’s own date', async () => {
    await openApp(DIWALI, '2027-10-01 09:00', { settings: gps(40.52, -74.41) });
    sees('Thursday, 28 October 2027');
  });

  test.each([DIWALI, '/chhath'])('%s says why it has no times where the Sun does not rise', async (route) => {
    await openApp(route, '2027-10-01 09:00', { settings: gps(78.22, 15.63) });
    sees(/its times cannot be worked out/);
  });
});

describe('Chhath', () => {
  const PATNA = { settings: { locationId: 'patna' } };

  test('puts today’s card first, and counts down to each arghya in turn', async () => {
    await openApp('/chhath', '2027-11-04 16:00', PATNA);
    expect(cardTitles()).toEqual([
      'Day 3 · Sandhya Arghya',
      'Day 4 · Usha Arghya',
      'Day 1 · Nahay Khay',
      'Day 2 · Kharna',
    ]);
    sees('1 h 7 min to go');
    await waitUntil('2027-11-04 17:10');
    [/^Usha Arghya · Tomorrow/, '12 h 50 min to go'].forEach(sees);
  });

  test('reminds in time to reach the ghat', async () => {
    await openApp('/chhath', '2027-11-01 09:00', PATNA);
    doesNotSee(/to go$/);
    await flip('Remind me: Sandhya Arghya', true);
    expect(scheduler.reminders.map(({ fireAt }) => Date.parse(fireAt))).toEqual([ist('2027-11-04 16:07')]);
  });

  test('covers Chaiti Chhath, in the year in view', async () => {
    await openApp('/chhath?year=2028', '2027-01-06 09:00', PATNA);
    sees('Monday, 23 October 2028');
    await press('radio', /Chaiti/);
    sees('Saturday, 1 April 2028');
  });

  test.each([
    ['/chhath?year=२०२८&season=CHAITI', 'Saturday, 1 April 2028'],
    ['/chhath?season=winter', 'Thursday, 4 November 2027'],
    ['/chhath?year=soon', 'Show the next Chhath'],
    ['/chhath?year=2200', /1900/],
  ])('%s shows %s', async (route, text) => {
    await openApp(route, '2027-01-06 09:00');
    sees(text);
  });
});
