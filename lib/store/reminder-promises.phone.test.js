import { fetchCalendar } from '@/lib/device/calendar-feed';
import { gpsLocation } from '@/lib/places/locations';
import { REMINDER_TYPES } from '@/lib/reminders';
import { clearWindowsDuring } from '@/lib/rules';
import { ist, istText } from '@/tests/support/examples';
import { scheduler } from '@/tests/support/fake-scheduler';
import {
  close,
  delivered,
  moveTo,
  observance,
  pending,
  reopen,
  row,
  setClock,
  settle,
  start,
  toast,
  toggle,
  upcoming,
  waitUntil,
} from '@/tests/support/reminder-app';
import { refreshCalendar } from './calendar';
import { setHousehold } from './household';
import { setBell, setReminder, setReminderPref, setReminderType } from './reminder-actions';
import { useLitBells } from './reminders';
import { currentLocation, useSettings } from './settings';

jest.mock('@/lib/widget/home-screen');

const NEW_JERSEY = gpsLocation({ lat: 40.52, lon: -74.41 });
const inNewJersey = { locationId: NEW_JERSEY.id, gpsLocation: NEW_JERSEY };

async function refreshWith(...entries) {
  fetchCalendar.mockResolvedValue(entries.map(([date, name, type]) => ({ date, name, type, description: '' })));
  await refreshCalendar();
  await settle();
}

function clearWindowAt(at, within) {
  const [window] = clearWindowsDuring({ start: ist(at), end: ist(at) + 1 }, currentLocation());
  return { kind: 'clear', window, within: within && { start: ist(within[0]), end: ist(within[1]) } };
}

describe('what the user set stays until the user removes it', () => {
  test.each([
    ['festival', 'eve', '2027-10-29', 'diwali', '2027-10-28 06:00 Diwali'],
    ['paran', 'paran', '2027-10-11', 'ekadashi', expect.stringMatching(/^2027-10-12 .* Paran: Papankusha/)],
  ])('through its %s switch going on and off', async (type, kind, date, name, expected) => {
    await start('2027-10-05 09:00');
    await toggle(kind, observance(date, name), true);
    await setReminderType(type, true);
    await setReminderType(type, false);
    expect(pending()).toEqual([expected]);
  });

  test('one that was left out stays out', async () => {
    await start('2027-10-05 09:00', { typesOn: ['festival'] });
    await toggle('eve', observance('2027-10-29', 'diwali'), false);
    await setReminderType('festival', false);
    await setReminderType('festival', true);
    expect([pending(/ Diwali$/), pending(/Dhanteras/).length]).toEqual([[], 1]);
  });

  test.each([
    ['Pongal', '2027-01-15', '2027-01-16'],
    ['Village Fair', '2027-01-20', '2027-01-23'],
  ])('through a refresh that moves %s', async (name, date, corrected) => {
    await start('2027-01-06 09:00');
    await refreshWith([date, name, 'festival']);
    await toggle('eve', observance(date, name.replace(' ', '').toLowerCase()), true);
    await refreshWith([corrected, name, 'festival']);
    expect(pending()).toEqual([`${istText(ist(`${corrected} 06:00`) - 86_400_000)} ${name}`]);
  });

  test('through a refresh that calls Maha Shivaratri a vrat', async () => {
    await start('2027-02-20 09:00');
    await toggle('eve', observance('2027-03-06', 'maha-shivaratri'), true);
    await refreshWith(['2027-03-06', 'Maha Shivaratri', 'vrat']);
    expect(pending()).toEqual(['2027-03-05 06:00 Maha Shivaratri']);
  });

  test('the Vaishnavas’ Paran alone stays alone, through a city with one fast', async () => {
    await start('2027-07-27 09:00', { settings: { locationId: 'kolkata' } });
    await toggle('paran', observance('2027-07-29', 'ekadashi'), true, 1);
    await moveTo('patna');
    expect(pending(/^2027-07-31.*Paran/)).toHaveLength(1);
    await moveTo('kolkata');
    expect(pending()).toEqual([expect.stringMatching(/^2027-07-31 .* Paran: Kamika Ekadashi \(Vaishnava\)/)]);
  });

  test('with the Paran switch on and the Vaishnavas’ left out in Kolkata, Patna still has one', async () => {
    await start('2027-07-27 09:00', { settings: { locationId: 'kolkata' }, typesOn: ['paran'] });
    await toggle('paran', observance('2027-07-29', 'ekadashi'), false, 1);
    await moveTo('patna');
    expect(pending(/Kamika/)).toHaveLength(1);
  });

  test('leaving out one of two Parans leaves a city with one fast its Paran', async () => {
    await start('2027-01-06 09:00', { typesOn: ['paran'] });
    const counts = [];
    await toggle('paran', observance('2027-01-18', 'ekadashi'), false, 1);
    for (const place of ['patna', NEW_JERSEY, 'new-delhi']) {
      await moveTo(place);
      counts.push([observance('2027-01-18', 'ekadashi').fasts.length, pending(/Putrada/).length]);
    }
    expect(counts).toEqual([
      [2, 1],
      [1, 1],
      [2, 1],
    ]);
  });
});

describe('it can be found and turned off', () => {
  test('every upcoming reminder can be removed, and the removal undone', async () => {
    await start('2027-01-06 09:00', { typesOn: REMINDER_TYPES });
    await setBell(clearWindowAt('2027-01-10 11:00', ['2027-01-10 11:00', '2027-01-10 17:30']), true);
    await toggle('eve', observance('2027-10-29', 'diwali'), true);
    const all = upcoming();
    const onDevice = pending();
    const oneOfEach = [...REMINDER_TYPES.map((type) => all.find(({ reminder }) => reminder.type === type)), all.pop()];
    for (const { key, reminder } of oneOfEach) {
      const before = upcoming().map((each) => each.key);
      await setReminder(reminder, false);
      expect(upcoming().map((each) => each.key)).toEqual(before.filter((each) => each !== key));
      expect(await scheduler.pendingIds()).not.toContain(key);
      toast().action.onPress();
      await settle();
      expect(pending().sort()).toEqual([...onDevice].sort());
    }
  });

  test('a bell in the user’s hours stays in them after a move, or says that it cannot', async () => {
    await start('2027-01-06 09:00');
    await setBell(clearWindowAt('2027-01-10 11:00', ['2027-01-10 11:00', '2027-01-10 17:30']), true);
    await setBell(clearWindowAt('2027-01-09 16:00', ['2027-01-09 16:00', '2027-01-09 17:30']), true);
    const inDelhi = ['2027-01-09 16:00 Clear window at 4:00 PM', '2027-01-10 11:00 Clear window at 11:00 AM'];
    expect(pending()).toEqual(inDelhi);
    expect(scheduler.reminders[1].body).toMatch(/^9:5\d AM – 12:2\d PM · In your hours: 11:00 AM – 12:2\d PM/);

    await moveTo('guwahati');
    expect(pending()).toEqual([inDelhi[1]]);
    expect(toast().message).toBe('“Clear window at 4:00 PM” cannot be kept here, so it will not ring.');
    expect(upcoming()[0]).toMatchObject({ title: 'Your bell on Sat 9 Jan', ringsAt: null });
    await moveTo('new-delhi');
    expect(pending()).toEqual(inDelhi);
  });

  test('one set for 5 PM does not ring at 2:10 in Guwahati, where its window closes before 5', async () => {
    await start('2027-01-06 09:00');
    await setBell(clearWindowAt('2027-01-11 17:00', ['2027-01-11 17:00', '2027-01-11 19:00']), true);
    expect(pending()).toEqual(['2027-01-11 17:00 Clear window at 5:00 PM']);
    await moveTo('guwahati');
    expect(pending()).toEqual([]);
    expect(toast().message).toBe('“Clear window at 5:00 PM” cannot be kept here, so it will not ring.');
  });

  test('a window that opens inside the hours does not leave them in a city further east', async () => {
    await start('2027-01-06 09:00');
    await setBell(clearWindowAt('2027-01-07 12:30', ['2027-01-07 12:00', '2027-01-07 17:30']), true);
    expect(pending()).toEqual(['2027-01-07 12:06 Clear window starts at 12:06 PM']);
    await moveTo('guwahati');
    expect(pending()).toEqual(['2027-01-07 12:00 Clear window at 12:00 PM']);
  });
});

describe('it rings once', () => {
  const rahukaal = () => row('2027-01-07', 'rahukaal');

  test('after its lead is shortened', async () => {
    await start('2027-01-07 09:00', { settings: { bellLeadMinutes: 30 } });
    await setBell(rahukaal(), true);
    await waitUntil('2027-01-07 13:20');
    useSettings.setState({ bellLeadMinutes: 10 });
    await waitUntil('2027-01-07 15:00');
    expect(delivered()).toEqual(['2027-01-07 13:15 Rahukaal starts at 1:45 PM']);
  });

  test('set again after its early ring, a bell rings at the start', async () => {
    await start('2027-01-07 09:00', { settings: { bellLeadMinutes: 30 } });
    await setBell(rahukaal(), true);
    await waitUntil('2027-01-07 13:16');
    await setBell(rahukaal(), false);
    await setBell(rahukaal(), true);
    expect([toast().message, pending()]).toEqual([
      'Reminder set for 1:45 PM, Thu 7 Jan.',
      ['2027-01-07 13:45 Rahukaal starts at 1:45 PM'],
    ]);
  });

  test('after its delivery time is moved later', async () => {
    await start('2027-01-07 05:00', { typesOn: ['dailyPanchang'] });
    await waitUntil('2027-01-07 07:00');
    setReminderPref('dailyPanchang', { time: '08:00' });
    await waitUntil('2027-01-08 09:00');
    expect(delivered().map((text) => text.slice(0, 16))).toEqual(['2027-01-07 06:00', '2027-01-08 08:00']);
  });

  test('the card’s bell and the row’s bell for one moment are one bell', async () => {
    await start('2027-01-07 09:00');
    await setBell(clearWindowAt('2027-01-07 12:30'), true);
    await setBell(row('2027-01-07', 'abhijit'), true);
    expect([pending().length, [...useLitBells.getState().bells.keys()]]).toEqual([1, [ist('2027-01-07 12:06')]]);
    await setBell(clearWindowAt('2027-01-07 12:30'), false);
    expect([pending(), useLitBells.getState().bells.size]).toEqual([[], 0]);
  });

  test('after a change to a city where its time is still to come', async () => {
    await start('2027-02-03 05:00', { settings: { locationId: 'kolkata' }, typesOn: ['paran', 'muhurat'] });
    await setBell(row('2027-02-03', 'hora'), true);
    await waitUntil('2027-02-03 06:45');
    const rang = delivered();
    await moveTo('ahmedabad');
    await waitUntil('2027-02-03 12:00');
    expect([rang.length, delivered()]).toEqual([2, rang]);
  });

  test.each([1, 2, 5, 20])('after the app is killed at step %i of a sync', async (steps) => {
    await start('2027-01-12 09:00', { typesOn: ['dailyPanchang'] });
    scheduler.changesBeforeKill = steps;
    void setReminderType('festival', true);
    setReminderPref('dailyPanchang', { time: '05:00' });
    await settle();
    await reopen('2027-01-13 05:30');
    await reopen('2027-01-13 09:00');
    await waitUntil('2027-01-16 00:00');
    const names = delivered().map((text) => text.slice(17));
    expect(names).toEqual([...new Set(names)]);
    expect(names).toEqual(expect.arrayContaining(['Lohri', 'Makar Sankranti']));
  });

  test('and is not lost, when the app is killed between cancelling a Paran and setting it for her tradition', async () => {
    await start('2027-02-01 09:00', { typesOn: ['paran'] });
    scheduler.changesBeforeKill = 1;
    setHousehold({ tradition: 'smarta' });
    await settle();
    await reopen('2027-02-01 10:00');
    expect(pending(/Shattila/)).toHaveLength(1);
  });

  test.each(['open', 'closed'])(
    'after the clock jumps forward and back with the app %s, and says so',
    async (state) => {
      await start('2027-01-12 09:00', { typesOn: ['dailyPanchang', 'festival'] });
      if (state === 'closed') close();
      await setClock(ist('2027-01-17 09:00'));
      await setClock(ist('2027-01-12 09:05'));
      if (state === 'closed') await reopen();
      const rang = delivered();
      expect(toast().message).toBe(`The phone’s clock was changed, and ${rang.length} reminders have rung early.`);
      await waitUntil('2027-01-17 09:00');
      expect([rang.length > 5, delivered()]).toEqual([true, rang]);
    },
  );

  test('those that rang under a wrong clock ring on time if the user asks', async () => {
    await start('2027-01-12 09:00', { typesOn: ['paran'] });
    const before = pending();
    await setClock(ist('2028-01-12 09:00'));
    await setClock(ist('2027-01-12 09:05'));
    toast().action.onPress();
    await settle();
    expect(pending()).toEqual(before);
  });

  test('where a jump of the clock rings nothing, nothing is lost', async () => {
    await start('2027-01-06 09:00', { typesOn: REMINDER_TYPES, capacity: 60 });
    await setBell(rahukaal(), true);
    const before = pending().sort();
    await setClock(ist('2028-01-06 09:00'), { isAndroid: false });
    await setClock(ist('2027-01-06 09:05'), { isAndroid: false });
    expect(pending().sort()).toEqual(before);
  });
});

describe('it comes before the thing it is for', () => {
  test('Usha Arghya, asked for on its eve in Kolkata, rings that evening', async () => {
    await start('2027-11-04 10:00', { settings: { locationId: 'kolkata' } });
    await toggle('eve', observance('2027-11-05', 'usha'), true);
    expect(pending()).toEqual([expect.stringMatching(/^2027-11-04 18:5\d .*Usha Arghya/)]);
  });

  test('Shattila, asked for after its evening delivery, rings before the fast’s sunrise at 7:09', async () => {
    await start('2027-02-01 20:00');
    setReminderPref('vrat', { time: '19:00' });
    await toggle('eve', observance('2027-02-02', 'shattila'), true);
    expect(pending()).toEqual(['2027-02-02 06:39 Shattila Ekadashi']);
  });

  test('once a fast has begun, it is too late', async () => {
    await start('2027-02-02 07:30');
    await toggle('eve', observance('2027-02-02', 'shattila'), true);
    expect([pending(), toast().message]).toEqual([[], 'That time has passed, so no reminder was set.']);
  });

  test('in New Jersey, 6:00 IST is the evening, and a notice names the day that it is there', async () => {
    await start('2027-10-27 19:30', { settings: inNewJersey, typesOn: ['dailyPanchang', 'tomorrow'] });
    await toggle('eve', observance('2027-10-28', 'diwali'), true);
    expect(
      pending(/^2027-10-28/)
        .map((text) => text.replace(/: .*/, ''))
        .sort(),
    ).toEqual([
      '2027-10-28 06:00 Diwali',
      '2027-10-28 06:00 Today, Wed 27 Oct',
      '2027-10-28 06:00 Tomorrow, Thu 28 Oct',
    ]);
  });
});

describe('it is never left to chance', () => {
  test('a far reminder calls for the app to be opened inside the 30 days, and then rings', async () => {
    await start('2027-01-06 09:00');
    await toggle('eve', observance('2027-03-06', 'maha-shivaratri'), true);
    expect(toast().message).toMatch(/^Reminder kept for 6:00 AM, Fri 5 Mar/);
    await reopen('2027-02-05 20:00');
    close();
    await waitUntil('2027-03-10 00:00');
    expect(delivered()).toEqual([
      '2027-02-05 09:00 Open the app to keep your reminders',
      '2027-03-05 06:00 Maha Shivaratri',
    ]);
    expect(scheduler.delivered[0].body).toBe('“Maha Shivaratri” is still ahead. Open the app so that it can ring.');
  });

  test('within iOS’s limit, daily notices go first and Chhath stays', async () => {
    const notDaily = () =>
      scheduler.reminders
        .filter(({ refId }) => refId.includes('_'))
        .map(({ refId }) => refId)
        .sort();
    await start('2027-10-10 09:00', { typesOn: REMINDER_TYPES });
    const all = notDaily();
    await start('2027-10-10 09:00', { typesOn: REMINDER_TYPES, capacity: 60 });
    expect([scheduler.mostPending, notDaily()]).toEqual([60, all]);
    expect(pending(/Nahay Khay|Kharna|Arghya/)).toHaveLength(4);
  });

  test('after a force-stop, an eve’s reminder that never rang still comes in time', async () => {
    await start('2027-01-30 09:00');
    await toggle('eve', observance('2027-02-02', 'shattila'), true);
    scheduler.forceStop();
    await reopen('2027-02-01 06:10');
    await waitUntil('2027-02-03 00:00');
    expect(delivered()).toEqual(['2027-02-02 06:00 Shattila Ekadashi']);
  });
});
