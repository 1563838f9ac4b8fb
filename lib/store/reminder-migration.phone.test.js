import AsyncStorage from '@react-native-async-storage/async-storage';
import FIRST_RELEASE from '@/tests/fixtures/first-release-reminders.json';
import { ist, istText } from '@/tests/support/examples';
import { scheduler } from '@/tests/support/fake-scheduler';
import { close, moveTo, pending, reopen, toast } from '@/tests/support/reminder-app';
import { useReminders } from './reminders';

jest.mock('@/lib/widget/home-screen');

async function upgrade(name) {
  const { stored, upgradedAt, ringsAt } = FIRST_RELEASE[name];
  jest.setSystemTime(ist(upgradedAt));
  await AsyncStorage.multiSet(Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]));
  const { records, choices } = stored['panchang/reminders'].data;
  for (const record of records.filter(
    ({ fireAt, status }) => status === 'scheduled' && Date.parse(fireAt) > Date.now(),
  )) {
    await scheduler.schedule(record);
  }
  expect(minutes(scheduler.reminders)).toEqual([...ringsAt].sort());
  await reopen();
  expect(toast().message).toBeNull();
  expect(useReminders.getState().choices).toHaveLength(choices.length);
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('damaged'))).toEqual([]);
  return [...ringsAt].sort();
}

const minutes = (reminders) => reminders.map(({ fireAt, type }) => `${istText(Date.parse(fireAt))} ${type}`).sort();
const SWITCHES = 'switches in Patna, with one Paran and one vrat left out';

test.each(Object.keys(FIRST_RELEASE).filter((name) => name !== SWITCHES))(
  'what 0.1.0 set rings at the same minutes: %s',
  async (name) => {
    const before = await upgrade(name);
    await reopen();
    close();
    await jest.advanceTimersByTimeAsync(31 * 86_400_000);
    expect(minutes(scheduler.delivered)).toEqual(before);
  },
);

test('what its switches set rings at the same minutes, beside the days that have been added since', async () => {
  const before = await upgrade(SWITCHES);
  const now = minutes(scheduler.reminders);
  const timed = (lines) => lines.filter((line) => /daily|paran/.test(line) && line < '2027-02-06');
  expect(timed(now)).toEqual(timed(before));
  // Sankashti and Sakat Chauth were two reminders in one minute, and are now one.
  expect(now).toEqual(expect.arrayContaining([...new Set(before)]));
  expect(scheduler.reminders.filter(({ refId }) => refId.includes('shattila')).map(({ type }) => type)).toEqual([
    'paran',
  ]);
});

test('a Paran that 0.1.0 set for the Vaishnavas stays theirs through a move', async () => {
  await upgrade('one Paran of two in Kolkata');
  await moveTo('patna');
  await moveTo('kolkata');
  expect(pending()).toEqual([expect.stringMatching(/^2027-07-31 .*\(Vaishnava\)$/)]);
});

test('a clear window that sutak has since taken keeps its moment, and says so', async () => {
  await upgrade('Jaipur, with clear windows on the day of an eclipse');
  const bells = scheduler.reminders.filter(({ refId }) => refId.startsWith('2027-08-02/'));
  expect(bells[1]).toMatchObject({
    title: expect.stringMatching(/^Your bell for /),
    body: expect.stringContaining('During Sutak'),
  });
});
