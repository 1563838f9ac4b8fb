import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import { fetchCalendar } from '@/lib/device/calendar-feed';
import { ENGINE_REVISION } from '@/lib/engine';
import { useFeed } from '@/lib/store/calendar';
import { syncReminders } from '@/lib/store/reminder-sync';
import { useReminders } from '@/lib/store/reminders';
import { useSettings } from '@/lib/store/settings';
import { startApp } from '@/lib/store/start';
import VERSION_1 from '@/tests/fixtures/stored-v1.json';
import { ist, seeded } from '@/tests/support/examples';
import { scheduler } from '@/tests/support/fake-scheduler';
import { doesNotSee, openApp, press, reopenApp, screen, sees, stored, wait } from '@/tests/support/phone';
import { savedFamily, savedSettings } from '@/tests/support/saved-settings';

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

test('what the first release stored opens whole, and with no notice', async () => {
  await putAll(VERSION_1);
  await openApp('/festivals', AT, { settings: null });
  expect(useSettings.getState()).toMatchObject(dataOf('settings'));
  expect(useReminders.getState().choices).toHaveLength(dataOf('reminders').choices.length);
  expect(useFeed.getState().remote).toEqual(dataOf('observances'));
  sees('मेरा स्थान');
  doesNotSee(/ख़राब/);
  // Its Choghadiya begins at 10:24:32 UTC, which is shown as 10:25, and its bells ring 10 minutes ahead.
  expect(scheduler.reminders.map(({ fireAt }) => fireAt)).toContain('2027-01-07T10:15:00.000Z');
  expect(await keptAside()).toEqual([]);
});

test('settings that are cut short are kept aside, and a lost city is asked for again', async () => {
  const cut = savedSettings().slice(0, 50);
  await put('settings', cut);
  await openApp('/', AT, { settings: null });
  [/Some saved data was damaged.*check your city/, 'Choose your language'].forEach(sees);
  expect(await keptAside()).toEqual([cut]);
});

test('family days that are cut short keep those before the cut', async () => {
  const text = savedFamily([{ name: 'Pitaji' }, { name: 'Dadi' }]);
  await put('family', text.slice(0, text.indexOf('Dadi')));
  await openApp('/', AT);
  sees(/check your family days/);
  expect(await stored('family')).toMatchObject([{ name: 'Pitaji' }]);
});

test('an unknown tradition shows both days, and says so once', async () => {
  await openApp('/festival/2027-01-18_putrada-ekadashi', AT, { settings: { household: { tradition: 'gaudiya' } } });
  [/tradition was not recognised/, /Smarta.*18 Jan/, /Vaishnava.*19 Jan/].forEach(sees);
  await reopenApp('/', AT);
  doesNotSee(/not recognised/);
});

describe('the alarms on the device', () => {
  const alarms = () => scheduler.reminders.map(({ fireAt, title }) => `${fireAt} ${title}`).sort();

  test.each(['settings', 'reminders', 'family'])(
    'outlive the %s being cut short, at this start and the next',
    async (name) => {
      await openApp('/muhurat?date=2027-01-07', AT, {
        typesOn: ['muhurat', 'vrat', 'festival'],
        family: [{ month: 10 }],
      });
      await press('switch', /^Remind me: Abhijit/);
      const before = alarms();
      expect(before).toEqual(expect.arrayContaining([/Abhijit/, /Pitaji/, /Ekadashi/].map(expect.stringMatching)));

      screen.unmount();
      await wait();
      const text = await AsyncStorage.getItem(`panchang/${name}`);
      await put(name, text.slice(0, name === 'settings' ? text.indexOf('"vrat"') : 40));
      await openApp('/', AT, { settings: null });
      expect(alarms()).toEqual(before);
      await reopenApp('/', AT);
      expect(alarms()).toEqual(before);
    },
  );

  test('are still set while another document cannot be read', async () => {
    const read = AsyncStorage.getItem.getMockImplementation();
    AsyncStorage.getItem.mockImplementation((key) =>
      key.endsWith('observances') ? Promise.reject(new Error('Row too big')) : read(key),
    );
    await openApp('/', AT, { typesOn: ['vrat'] }).finally(() => AsyncStorage.getItem.mockImplementation(read));
    sees(/could not be read/);
    expect(alarms()).toContainEqual(expect.stringMatching(/Putrada Ekadashi/));
  });
});

describe('coordinates', () => {
  const everythingStored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  const COORDINATES = /25\.59|85\.14/;

  test('are erased from everything stored as soon as a city is chosen', async () => {
    await openApp('/', AT, { settings: { ...dataOf('settings'), language: 'fr' } });
    await wait(3000);
    expect([JSON.stringify(await stored('days')), ...(await keptAside())]).toEqual(
      [COORDINATES, COORDINATES].map(expect.stringMatching),
    );
    await press('button', /Change city/);
    await press('button', /^Mumbai/);
    expect(await everythingStored()).not.toMatch(COORDINATES);
  });

  test.each([ENGINE_REVISION, 'an-earlier-engine'])(
    'that the first release left are erased at start (engine %s)',
    async (engine) => {
      await put('days', { version: 1, data: { engine, days: { '2027-01-05 gps:25.59,85.14 25.59,85.14': {} } } });
      await put(
        'settings/damaged/2027-01-05T04:30:00.000Z',
        JSON.stringify(VERSION_1['panchang/settings']).slice(0, 70),
      );
      await openApp('/', AT);
      expect(await everythingStored()).not.toMatch(COORDINATES);
    },
  );
});

describe('a refresh', () => {
  const refresh = () => press('button', 'Refresh festival calendar');
  beforeEach(() => fetchCalendar.mockResolvedValue([{ date: '2027-01-20', name: 'Mela\ud83e' }]));

  test('that storage refuses changes nothing, and says so', async () => {
    await openApp('/settings', AT);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    await refresh();
    [/The new calendar could not be saved/, /^Not refreshed yet/].forEach(sees);
    doesNotSee(/Calendar refreshed/);
    expect(useFeed.getState().remote).toEqual([]);
  });

  test('whose time cannot be saved does not claim success', async () => {
    await put('settings', savedSettings().replace('"version":2', '"version":9'));
    await openApp('/settings', AT, { settings: null });
    await refresh();
    sees(/the time of this refresh was not/);
  });

  test('with a lone surrogate in a name still sets its reminder', async () => {
    await openApp('/settings', AT, { typesOn: ['festival'] });
    await refresh();
    expect(scheduler.reminders.map(({ title }) => title)).toContainEqual(expect.stringMatching(/Mela$/));
  });

  test('in December asks for this year, and then for the next', async () => {
    await openApp('/settings', '2027-12-10 09:00');
    await refresh();
    await refresh();
    expect(fetchCalendar.mock.calls).toEqual([[2027], [2028]]);
  });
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

  test('with any one value spoiled, the app starts and reminders sync', async () => {
    const paths = pathsOf(VERSION_1).filter((path) => path.length > 2);
    const property = fc.asyncProperty(fc.constantFrom(...paths), junk, async (path, value) => {
      jest.setSystemTime(ist(AT));
      await putAll(replaced(VERSION_1, path, value));
      const stop = await startApp();
      const result = await syncReminders();
      stop();
      expect(result).toEqual(useSettings.getState().hasChosenPlace ? { refusedIds: new Set() } : 'not-run');
    });
    await fc.assert(property, seeded(120));
  });
});
