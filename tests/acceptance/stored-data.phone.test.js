import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import { DEFAULT_HOUSEHOLD } from '@/lib/rules';
import { decode, encode } from '@/lib/saved/format';
import { OBSERVANCES } from '@/lib/saved/observances';
import { REMINDERS } from '@/lib/saved/reminders';
import { SETTINGS } from '@/lib/saved/settings';
import { useFeed } from '@/lib/store/calendar';
import { syncReminders } from '@/lib/store/reminder-sync';
import { useReminders } from '@/lib/store/reminders';
import { useSettings } from '@/lib/store/settings';
import { startApp } from '@/lib/store/start';
import VERSION_1 from '@/tests/fixtures/stored-v1.json';
import { ist, seeded } from '@/tests/support/examples';
import { scheduler } from '@/tests/support/fake-scheduler';
import { doesNotSee, openApp, press, reopenApp, sees, stored, wait } from '@/tests/support/phone';
import { savedSettings } from '@/tests/support/saved-settings';

const AT = '2027-01-06 09:00';
const dataOf = (name) => VERSION_1[`panchang/${name}`].data;
const put = (name, value) =>
  AsyncStorage.setItem(`panchang/${name}`, typeof value === 'string' ? value : JSON.stringify(value));
const putAll = (documents) =>
  AsyncStorage.multiSet(Object.entries(documents).map(([key, value]) => [key, JSON.stringify(value)]));

async function keptAside() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/damaged/'));
  return Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
}

test('format version 1 opens whole', async () => {
  await putAll(VERSION_1);
  await openApp('/festivals', AT, { settings: null });
  expect(useSettings.getState()).toEqual({ ...dataOf('settings'), household: { ...DEFAULT_HOUSEHOLD, months: null } });
  expect(useReminders.getState().choices).toEqual(dataOf('reminders').choices);
  expect(useFeed.getState().remote).toEqual(dataOf('observances'));
  ['Pongal', 'मेरा स्थान'].forEach(sees);
  const scheduled = scheduler.reminders.map(({ refId }) => refId);
  expect(dataOf('reminders').choices.map(({ refId }) => scheduled.includes(refId))).toEqual([
    true,
    true,
    true,
    false,
    false,
  ]);
  expect(scheduler.pending.has(dataOf('reminders').records[0].id)).toBe(true);
  expect(await keptAside()).toEqual([]);
});

test('settings that are cut short are kept aside, and the city is asked for again', async () => {
  const cut = savedSettings().slice(0, 50);
  await put('settings', cut);
  const app = await openApp('/', AT, { settings: null });
  sees(/Some saved data was damaged/);
  expect([app.getPathname(), await keptAside()]).toEqual(['/welcome', [cut]]);
});

test('a bad field or record costs no other, and is kept aside', async () => {
  const [good] = dataOf('reminders').choices;
  const reminders = JSON.stringify({ version: 1, data: { choices: [{ type: 'eclipse' }, good, null], records: [] } });
  await put('reminders', reminders);
  await openApp('/', AT, { settings: { language: 'fr', locationId: 'patna' } });
  ['Patna', /Some saved data was damaged/].forEach(sees);
  expect((await stored('reminders')).choices).toEqual([good]);
  expect(await keptAside()).toEqual(expect.arrayContaining([reminders, expect.stringContaining('"fr"')]));
  await reopenApp('/', AT);
  doesNotSee(/damaged/);
});

test('data from a newer version is never written over, nor its reminders cancelled', async () => {
  const newer = savedSettings({ moonSign: 'karka' }).replace('"version":2', '"version":9');
  await put('settings', newer);
  await scheduler.schedule({ id: 'theirs', fireAt: '2027-01-20T00:00:00.000Z' });
  await openApp('/settings', AT, { settings: null });
  sees(/saved by a newer version/);
  await press('radio', 'हिन्दी');
  expect([await AsyncStorage.getItem('panchang/settings'), await scheduler.pendingIds()]).toEqual([newer, ['theirs']]);
});

test('storage that refuses a write gets a message', async () => {
  await openApp('/muhurat', AT);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await press('radio', '10 min before');
  sees(/could not be saved/);
});

test.each(['{"version":1,"da', '{"version":1,"data":{"days":7}}', '{"version":9,"data":null}'])(
  'the bad cache %s is dropped in silence',
  async (text) => {
    await put('days', text);
    await openApp('/', AT);
    await wait(3000);
    sees('Krishna Chaturdashi');
    doesNotSee(/damaged|newer/);
    expect(Object.keys((await stored('days')).days)).toContain('2027-01-06 new-delhi 28.64,77.22');
  },
);

describe('fuzzed', () => {
  const pathsOf = (value, path = []) => [
    path,
    ...(value && typeof value === 'object'
      ? Object.keys(value).flatMap((key) => pathsOf(value[key], [...path, key]))
      : []),
  ];
  function replaced(value, [key, ...rest], replacement) {
    if (key === undefined) return replacement;
    return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
      [key]: replaced(value[key], rest, replacement),
    });
  }
  const junk = fc.oneof(
    fc.jsonValue(),
    fc.constantFrom('2027-02-31T00:00:00.000Z', '2027-01-99/hora/x', '9999-99-99_x', '25:61', 1e99),
  );

  test('any text decodes to something that decodes cleanly again', () => {
    const property = fc.property(
      fc.constantFrom(SETTINGS, REMINDERS, OBSERVANCES),
      fc.oneof(
        fc.string(),
        fc.json(),
        junk.map((data) => JSON.stringify({ version: 1, data })),
      ),
      (format, text) => {
        const { value } = decode(format, text);
        expect(decode(format, encode(format, value))).toEqual({ value, trouble: null });
      },
    );
    fc.assert(property, seeded(300));
  });

  test('with any one value spoiled, the app starts and reminders sync', async () => {
    const paths = pathsOf(VERSION_1).filter((path) => path.length > 2);
    const property = fc.asyncProperty(fc.constantFrom(...paths), junk, async (path, value) => {
      jest.setSystemTime(ist(AT));
      await putAll(replaced(VERSION_1, path, value));
      const stop = await startApp();
      const result = await syncReminders();
      stop();
      expect(result).toEqual(useSettings.getState().hasChosenPlace ? { failedKeys: new Set() } : 'not-run');
    });
    await fc.assert(property, seeded(120));
  });
});
