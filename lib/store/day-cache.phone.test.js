import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDays, computeDay } from '@/lib/engine';
import { cachedDay, loadDayCache, MOST_CACHED_DAYS } from './day-cache';

const HERE = { id: 'here', lat: 28.64, lon: 77.22 };
const readCache = async () => JSON.parse(await AsyncStorage.getItem('panchang/days'));

/** Saves one day, changes what was saved, and starts again. */
async function restartWith(change) {
  cachedDay('2027-01-07', HERE);
  await jest.advanceTimersByTimeAsync(3000);
  const saved = await readCache();
  change(saved.data, Object.values(saved.data.days)[0]);
  await AsyncStorage.setItem('panchang/days', JSON.stringify(saved));
  await loadDayCache();
  return cachedDay('2027-01-07', HERE);
}

beforeEach(loadDayCache);

test('a day is stored as a DayPanchang, and served from storage after a restart', async () => {
  const day = await restartWith((_, stored) => {
    expect(stored).toMatchObject({
      sunrise: expect.stringMatching(/^2027-01-07T01:4\d.*Z$/),
      moonrise: null,
      tithi: { index: 30, name: 'Amavasya' },
    });
    stored.samvat.vikram = 1;
  });
  expect(day).toEqual({ ...computeDay('2027-01-07', HERE), samvat: { vikram: 1, shaka: 1948 } });
});

test.each([
  ['another engine', (cache, stored) => Object.assign(cache, { engine: 'old' }) && (stored.samvat.vikram = 1)],
  ['a spoiled record', (_, stored) => (stored.sunrise = 'dawn')],
])('a day from %s is computed afresh', async (_, change) => {
  expect(await restartWith(change)).toEqual(computeDay('2027-01-07', HERE));
});

test('a place that moves does not meet its old day', () => {
  expect(cachedDay('2027-01-07', HERE)).toBe(cachedDay('2027-01-07', HERE));
  expect(cachedDay('2027-01-07', { ...HERE, lon: 85 })).toEqual(computeDay('2027-01-07', { ...HERE, lon: 85 }));
});

test('it is bounded', async () => {
  for (let i = 0; i < 200; i += 1) cachedDay(addDays('2027-01-01', i), HERE);
  await jest.advanceTimersByTimeAsync(3000);
  expect(Object.keys((await readCache()).data.days)).toHaveLength(MOST_CACHED_DAYS);
});
