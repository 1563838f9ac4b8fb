import { act, fireEvent } from 'expo-router/testing-library';
import { WORDS } from '@/lib/i18n';
import { ist } from '@/tests/support/examples';
import { doesNotSee, openApp, pick, press, returnToApp, screen, sees, wait, waitUntil } from '@/tests/support/phone';

describe('Today', () => {
  test('before sunrise has the civil date, and yesterday’s night for now', async () => {
    await openApp('/', '2026-12-22 01:00');
    ['Tuesday, 22 December 2026', 'Best to wait until 2:02 AM', 'Udveg Choghadiya'].forEach(sees);
  });

  test('names the running tithi once the day’s own has ended', async () => {
    await openApp('/', '2027-01-19 07:49');
    doesNotSee(/^Now /);
    await waitUntil('2027-01-19 07:50');
    ['Shukla Ekadashi', /ended 7:50 AM/, 'Now Shukla Dwadashi, until 4:42 AM, 20 Jan'].forEach(sees);
  });

  test('rolls over at New Year’s midnight, and follows the clock either way on return', async () => {
    await openApp('/', '2027-12-31 23:59');
    await waitUntil('2028-01-01 00:00');
    sees('Saturday, 1 January 2028');
    await returnToApp('2027-01-08 09:00');
    sees('Friday, 8 January 2027');
    await returnToApp('2031-06-01 09:00');
    sees('Sunday, 1 June 2031');
  });

  test.each([
    ['1900-01-01 00:30', 'Monday, 1 January 1900'],
    ['2100-12-31 23:30', 'Friday, 31 December 2100'],
    ['2101-01-01 09:00', 'Only dates from 1900 to 2100 are supported.'],
  ])('at %s shows %j, and every tab opens', async (at, text) => {
    await openApp('/', at);
    sees(text);
    for (const tab of ['Muhurat', 'Festivals', 'Settings']) {
      await press('tab', tab);
      doesNotSee(/Something went wrong|NaN|undefined/);
    }
  });

  test('shows tomorrow and the next three observances, and opens one', async () => {
    const app = await openApp('/', '2027-01-07 09:00');
    ['Tomorrow · Fri 8 Jan', 'Shukla Pratipada', '11:10 AM – 12:28 PM', 'Lohri', 'Makar Sankranti'].forEach(sees);
    doesNotSee('Putrada Ekadashi');
    await press('button', /Makar Sankranti/);
    expect(app.getPathname()).toBe('/festival/2027-01-15_makar-sankranti');
    ['Friday, 15 January 2027', 'Representative historical image', /Konark Sun Temple/].forEach(sees);
  });

  test('keeps the Ekadashi card until its last Paran closes', async () => {
    await openApp('/', '2027-01-20 09:19');
    ['Paran window could not be calculated; consult local practice.', 'Commonly followed', '7:15 – 9:21 AM'].forEach(
      sees,
    );
    await waitUntil('2027-01-20 09:23');
    doesNotSee('Commonly followed');
  });
});

describe('Today’s hero', () => {
  const row = (name) => screen.getByRole('button', { name });

  test.each([
    ['2027-10-29 09:00', /^Diwali/, /6:35 – 7:07\sPM/],
    ['2027-10-18 19:00', /^Karwa Chauth/, /Moonrise 7:30\sPM/],
    ['2027-08-02 10:00', /^Solar eclipse/, /3:54 – 5:03\sPM/],
  ])('at %s names %s with its key time, and opens it', async (at, name, keyTime) => {
    const app = await openApp('/', at);
    expect(row(name)).toHaveTextContent(keyTime);
    await press('button', name);
    expect(app.getPathname()).toMatch(/^\/festival\//);
  });

  test('keeps a midnight puja until it is over', async () => {
    await openApp('/', '2027-03-07 00:20');
    expect(row(/^Maha Shivaratri/)).toHaveTextContent(/12:08 – 12:57\sAM/);
    await waitUntil('2027-03-07 00:59');
    doesNotSee('Maha Shivaratri');
  });

  test('folds a crowded day into one line', async () => {
    const birthday = (name) => ({ name, kind: 'birthday', month: 12, tithi: 6 });
    await openApp('/', '2027-03-14 09:00', { family: ['Asha', 'Bela', 'Charu', 'Deep'].map(birthday) });
    sees(/^Also today: .* and \d more$/);
  });

  test('names the month as the place does', async () => {
    await openApp('/', '2027-01-07 09:00', { settings: { locationId: 'mumbai' } });
    sees(/^Margashirsh · Krishna Paksh/);
  });
});

describe('Today’s day bar', () => {
  test('names its boxes, stands above today’s Rahukaal, and leads on', async () => {
    const app = await openApp('/', '2027-01-07 09:00');
    ['Rahu', 'Yama', 'Gulika', 'Amrit', 'Choghadiya:', '1:45 – 3:03 PM'].forEach(sees);
    doesNotSee(/sunset now|sunrise now/);
    await press('button', /^Rahukaal 1:45 – 3:03 PM; /);
    expect(app.getPathname()).toBe('/panchang');
  });

  test.each([
    ['2027-01-07 05:00', 'It is before sunrise now'],
    ['2027-01-07 20:00', 'It is past sunset now'],
    ['2027-08-02 10:00', 'Sutak, Solar eclipse'],
  ])('at %s says %j', async (at, text) => {
    await openApp('/', at);
    sees(text);
  });
});

describe('Panchang', () => {
  test('opens once from a double tap on Today, and steps and picks dates in IST', async () => {
    const app = await openApp('/', '2027-01-07 09:00');
    const hero = screen.getByRole('button', { name: /Thursday, 7 January/ });
    act(() => [hero, hero].forEach((button) => fireEvent.press(button)));
    await wait();
    ['None before the next sunrise', 'Paush', 'Margashirsh', '2083', '1948'].forEach(sees);
    await press('button', 'Next day');
    expect(app.getPathnameWithParams()).toBe('/panchang?date=2027-01-08');
    const picker = await pick(/Choose a date/, ist('2027-01-19 12:00'));
    expect(picker).toMatchObject({ timeZoneName: 'Asia/Kolkata', value: new Date(ist('2027-01-08 12:00')) });
    sees('then Shukla Dwadashi, until 4:42 AM, 20 Jan');
    await press('button', 'Back');
    expect(app.getPathname()).toBe('/');
  });

  test.each([
    ['1900-01-01', 'Previous day'],
    ['2100-12-31', 'Next day'],
  ])('stops at %s, and says why', async (date, arrow) => {
    const app = await openApp(`/panchang?date=${date}`, '2027-01-07 09:00');
    await press('button', arrow);
    sees('Only dates from 1900 to 2100 are supported.');
    expect(app.getPathnameWithParams()).toBe(`/panchang?date=${date}`);
  });
});

test.each([
  ['/muhurat?date=2027-02-30', 'That is not a valid date.'],
  ['/muhurat?date=ambiguous', 'That is not a valid date.'],
  ['/muhurat?date=2101-01-01', 'Only dates from 1900 to 2100 are supported.'],
  ['/panchang?date=03/04/2027', /could be either way round/],
  ['/festival/2027-01-15_nothing', 'This vrat or festival is not in the calendar.'],
  ['/festival/x', 'This vrat or festival is not in the calendar.'],
  ['/no/such/page', 'This page does not exist.'],
])('the link %s gets a message and a way back', async (route, message) => {
  await openApp(route, '2027-01-07 09:00');
  sees(message);
  await press('button', 'Back to today');
  sees(/Thu(rsday,)? 7 Jan/);
});

test('a screen that fails to render offers a way back', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(WORDS.en.panchang, 'then').mockImplementation(() => {
    throw new Error('A bug');
  });
  await openApp('/panchang', '2027-01-07 09:00');
  sees(/Something went wrong/);
  await press('button', 'Back to today');
  sees('Thursday, 7 January 2027');
  [quiet, broken].forEach((spy) => spy.mockRestore());
});
