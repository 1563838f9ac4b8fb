import { act, fireEvent } from 'expo-router/testing-library';
import { WORDS } from '@/lib/i18n';
import { istText } from '@/tests/support/examples';
import { scheduler } from '@/tests/support/fake-scheduler';
import {
  doesNotSee,
  flip,
  openApp,
  press,
  reopenApp,
  returnToApp,
  rows,
  screen,
  searchCity,
  sees,
  wait,
  waitUntil,
} from '@/tests/support/phone';

const RAHUKAAL_BELL = /^Remind me: Rahukaal/;
const ringTimes = () => scheduler.reminders.map(({ fireAt }) => istText(Date.parse(fireAt)));
const bell = (name = RAHUKAAL_BELL) => screen.getByRole('switch', { name });

describe('the answer', () => {
  test('in Rahukaal says to wait, and the Amrit row notes the overlap', async () => {
    await openApp('/muhurat', '2027-01-07 14:00');
    ['Best to wait until 4:21 PM', '2 h 21 min left · Rahukaal, then Kaal Choghadiya', '4:21 – 7:21 PM'].forEach(sees);
    expect(rows(/^Amrit Choghadiya, 1:45/)).toEqual(['Amrit Choghadiya, 1:45 – 3:03 PM. Shubh. During Rahukaal. Now']);
    expect(screen.queryByRole('switch', { name: /Yamaganda/ })).toBeNull();
  });

  test('changes on the minute that it names', async () => {
    await openApp('/muhurat', '2027-01-07 16:20');
    sees('Best to wait until 4:21 PM');
    await waitUntil('2027-01-07 16:21');
    sees('Good until 7:21 PM');
    await returnToApp('2027-01-07 19:30');
    sees(/^Neutral until/);
  });

  test('is up to date on a tab that was drawn earlier, and names each period still to pass', async () => {
    await openApp('/', '2027-01-05 20:00');
    await wait(5000);
    await returnToApp('2027-01-06 09:00');
    ['Best to wait until 3:03 PM', 'Yamaganda'].forEach(sees);
    await press('tab', 'Muhurat');
    ['Today · Wed 6 Jan', '6 h 3 min left · Yamaganda, then Kaal, Gulika, Rahukaal, Udveg'].forEach(sees);
  });

  test('before sunrise lists what is left of last night first', async () => {
    await openApp('/muhurat', '2026-12-22 01:00');
    ['Monday night, until sunrise 7:10 AM', 'First in daytime'].forEach(sees);
    const listed = rows(/^\w+ Choghadiya, /);
    expect([listed.length, listed[0]]).toEqual([20, 'Udveg Choghadiya, 12:19 – 2:02 AM, 22 Dec. Ashubh. Now']);
  });

  test('on another date gives the longest clear daytime window, and explains itself', async () => {
    await openApp('/muhurat?date=2027-01-07', '2027-01-01 09:00');
    ['12:06 – 1:45 PM', 'Friday, 8 January 2027'].forEach(sees);
    doesNotSee(/^Now/);
    await press('button', /Longest clear/);
    sees(/^Traditions differ/);
  });

  test('a minute’s tick draws the answer again, but no row', async () => {
    await openApp('/muhurat', '2027-01-07 14:00');
    await wait(5000);
    // Each row names its Choghadiya as it renders, and the answer names Kaal.
    const named = jest.spyOn(WORDS.en.muhurat, 'choghadiyaNamed');
    await waitUntil('2027-01-07 14:01');
    sees(/^2 h 20 min left/);
    expect(named.mock.calls).toEqual([['Kaal']]);
    named.mockRestore();
  });
});

test('there are 24 horas, and a tap on one gives its meaning', async () => {
  await openApp('/muhurat?date=2027-01-07', '2027-01-01 09:00');
  await press('tab', 'Hora');
  expect(rows(/ hora, /)).toHaveLength(24);
  await press('button', /^Jupiter hora/);
  sees('Good for puja, learning and money matters.');
});

describe('a bell', () => {
  test('asks once on a double tap, survives a restart, rings, and opens its date', async () => {
    scheduler.reset({ permission: 'undetermined' });
    await openApp('/muhurat?date=2027-01-07', '2027-01-06 09:00');
    expect(scheduler.prompts).toBe(0);
    act(() => [bell(), bell()].forEach((button) => fireEvent.press(button)));
    await wait();
    sees('Reminder set for 1:45 PM, Thu 7 Jan.');
    expect([scheduler.prompts, ringTimes()]).toEqual([1, ['2027-01-07 13:45']]);

    scheduler.forceStop();
    const app = await reopenApp('/panchang', '2027-01-07 13:44');
    await waitUntil('2027-01-07 13:45');
    expect(scheduler.delivered).toMatchObject([
      { title: 'Rahukaal starts at 1:45 PM', body: '1:45 – 3:03 PM · Ashubh' },
    ]);
    act(() => scheduler.tap(scheduler.delivered[0]));
    await wait();
    expect(app.getPathnameWithParams()).toBe('/muhurat?date=2027-01-07');
  });

  test('that launched the app opens its date', async () => {
    scheduler.launchRoute = '/muhurat?date=2027-01-08';
    const app = await openApp('/', '2027-01-07 09:00');
    expect(app.getPathnameWithParams()).toBe('/muhurat?date=2027-01-08');
  });

  test('follows its lead, the city and the language, and can be turned off', async () => {
    await openApp('/muhurat', '2027-01-07 09:00');
    await press('switch', RAHUKAAL_BELL);
    await press('radio', '10 min before');
    expect(ringTimes()).toEqual(['2027-01-07 13:35']);

    await press('button', /Change city/);
    await searchCity('patna');
    await press('button', /^Patna/);
    expect(bell()).toBeChecked();
    // Patna is 32 minutes east of New Delhi.
    expect(ringTimes()).toEqual([expect.stringMatching(/^2027-01-07 13:0[3-6]$/)]);

    await press('tab', 'Settings');
    await press('radio', 'हिन्दी');
    expect(scheduler.reminders).toMatchObject([{ title: expect.stringMatching(/^राहुकाल दोपहर 1:1\d से$/) }]);
    await press('tab', 'मुहूर्त');
    await press('switch', /^याद दिलाएँ: राहुकाल/);
    expect(ringTimes()).toEqual([]);
  });

  test('over 30 days off is kept, listed, and scheduled once in range', async () => {
    await openApp('/muhurat?date=2027-03-04', '2027-01-06 09:00');
    await press('switch', RAHUKAAL_BELL);
    sees(/^Reminder kept for/);
    await press('tab', 'Settings');
    sees(/Scheduled when you open the app nearer/);
    // Only a call to open the app is within the 30 days.
    expect(scheduler.reminders).toMatchObject([{ id: 'call-to-open' }]);
    await returnToApp('2027-02-10 09:00');
    expect(ringTimes()).toEqual([expect.stringMatching(/^2027-03-04/)]);
  });

  test.each([
    ['the system refuses', () => (scheduler.refuses = () => true), 'The reminder could not be set. Please try again.'],
    ['the user says no', () => scheduler.reset({ permission: 'undetermined', answer: 'denied' }), 'Enable in settings'],
  ])('stays off when %s', async (_, arrange, message) => {
    arrange();
    await openApp('/muhurat', '2027-01-07 09:00');
    await press('switch', RAHUKAAL_BELL);
    expect(screen.getAllByText(message)).toHaveLength(1);
    expect(bell()).not.toBeChecked();
  });

  test('is silenced by its switch, and comes back with it', async () => {
    await openApp('/muhurat', '2027-01-07 09:00');
    await press('switch', RAHUKAAL_BELL);
    await press('tab', 'Settings');
    await flip('Muhurat bells', false);
    expect(ringTimes()).toEqual([]);
    await flip('Muhurat bells', true);
    expect(ringTimes()).toEqual(['2027-01-07 13:45']);
  });
});

describe('the almanac’s periods', () => {
  test('a wait that ends in neutral time says so', async () => {
    await openApp('/muhurat', '2027-01-06 09:00');
    ['Best to wait until 3:03 PM', 'Then neutral until 4:21 PM', '4:21 – 5:39 PM'].forEach(sees);
  });

  test('a good answer names Bhadra, which decides once the family avoids it', async () => {
    await openApp('/muhurat', '2027-01-06 07:30');
    ['Good until 8:33 AM', /^During Bhadra/].forEach(sees);
    await press('tab', 'Settings');
    await press('button', /^What my family avoids/);
    await flip('Avoid Bhadra', true);
    await press('button', 'Close');
    sees('Rahukaal, Yamaganda, Gulika, Bhadra');
    await press('tab', 'Muhurat');
    ['Best to wait until 3:03 PM', /left · Bhadra, then/].forEach(sees);
    expect(rows(/^Labh Choghadiya, 7:15/)).toEqual([expect.stringMatching(/Shubh\. During Bhadra/)]);
    await press('button', /Best to wait/);
    sees(/even under a good Choghadiya: Rahukaal, Yamaganda, Gulika, Bhadra\.$/);
  });

  test('in sutak it waits for the end of the eclipse, and rows keep their chips', async () => {
    await openApp('/muhurat', '2027-08-02 09:30');
    ['Best to wait until 5:03 PM', 'Partial solar eclipse 3:54 – 5:03 PM\nSutak from 3:05 AM'].forEach(sees);
    expect(rows(/^Shubh Choghadiya, 9:0/)).toEqual([expect.stringMatching(/\. Shubh\. During Sutak\. Now$/)]);
  });

  test('a date whose daytime is all sutak says that it has no clear window', async () => {
    await openApp('/muhurat?date=2028-12-31', '2027-01-06 09:00', {
      settings: { household: { avoids: ['yamaganda', 'gulika', 'bhadra'] } },
    });
    ['None in daytime', 'First after sunset'].forEach(sees);
  });

  test('one link leads to the rest of them, on Panchang', async () => {
    const app = await openApp('/muhurat?date=2027-01-12', '2027-01-06 09:00');
    await press('button', /^More in Panchang/);
    expect(app.getPathnameWithParams()).toBe('/panchang?date=2027-01-12');
  });
});

test('before sunrise, a window that runs on into the day is given once', async () => {
  await openApp('/muhurat', '2027-01-06 05:00');
  expect(screen.getAllByText(/^(Next clear window|First in daytime)$/)).toHaveLength(1);
});
