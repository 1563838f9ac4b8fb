// What must hold for every household, wherever it is and whatever the feed says.
import * as fc from 'fast-check';
import { addDays, tithiSpanOf } from '@/lib/engine';
import { CITIES } from '@/lib/places/locations';
import { planReminders, REMINDER_TYPES } from '@/lib/reminders';
import { DEFAULT_HOUSEHOLD, shownParan, timesOf, TRADITIONS } from '@/lib/rules';
import { ist, seeded } from '@/tests/support/examples';
import { observancesBetween } from '.';

const ABROAD = Object.entries({
  'New Jersey': [40.52, -74.41],
  Vancouver: [49.28, -123.12],
  London: [51.51, -0.13],
  Oslo: [59.91, 10.75],
  Dubai: [25.2, 55.27],
  Singapore: [1.35, 103.82],
  Sydney: [-33.87, 151.21],
  Suva: [-18.14, 178.44],
  Apia: [-13.83, -171.77],
  Honolulu: [21.31, -157.86],
}).map(([id, [lat, lon]]) => ({ id, lat, lon }));

/** Each listed city gets a month of 2027–28, and each place abroad gets twelve. */
const PLACES = [...CITIES, ...Array(12).fill(ABROAD).flat()];
const DAYS = 30;
const CASES = fc
  .sample(
    fc.noBias(fc.tuple(fc.nat(700), fc.constantFrom(null, ...TRADITIONS), fc.constantFrom(-1, 1))),
    seeded(PLACES.length),
  )
  .map(([days, tradition, slip], i) => {
    const from = addDays('2027-01-01', days);
    const calendar = { place: PLACES[i], remote: [], household: { ...DEFAULT_HOUSEHOLD, tradition } };
    return { where: `${PLACES[i].id} ${from} ${tradition}`, range: { from, to: addDays(from, DAYS) }, calendar, slip };
  });

/** A feed that has every one of our days, a day out. */
function refreshed({ range, calendar, slip }) {
  const remote = observancesBetween(range, calendar)
    .filter(({ type, isMinor }) => type !== 'eclipse' && !isMinor)
    .map(({ id, key, date }) => ({
      id: `${id}-feed`,
      nameEn: key.replace(/-/g, ' '),
      nameHi: null,
      date: addDays(date, slip),
      type: 'festival',
      description: '',
    }));
  return { ...calendar, remote };
}

/** What one household sees, worked out once for all the properties. */
function viewOf({ where, range }, calendar) {
  const seenBy = (tradition) =>
    observancesBetween(range, { ...calendar, household: { ...DEFAULT_HOUSEHOLD, tradition } }, (key) =>
      key.endsWith('-ekadashi'),
    );
  const occurrences = observancesBetween(range, calendar);
  const now = ist(`${range.from} 00:00`);
  return {
    where,
    occurrences,
    tradition: calendar.household.tradition,
    ekadashisByTradition: TRADITIONS.map((tradition) => seenBy(tradition).filter(({ fasts }) => fasts)),
    times: occurrences.flatMap((occurrence) =>
      timesOf(occurrence, calendar.place).map((time) => ({ ...time, occurrence })),
    ),
    parans: planReminders({ now, calendar, prefs: PARAN_ON, choices: [], rung: [], leadMinutes: 0, capacity: 64 })
      .reminders,
  };
}

const PARAN_ON = Object.fromEntries(REMINDER_TYPES.map((type) => [type, { enabled: type === 'paran', time: '06:00' }]));

const CLIPPED = ['puja', 'lakshmiPuja', 'ghatasthapana', 'abhijit', 'rakhi', 'tilak', 'shraddh'];
const PUJA_STANDS_WHOLE = ['ram-navami', 'karwa-chauth', 'ahoi-ashtami'];

let pairs;

beforeAll(() => {
  pairs = CASES.map((each) => [viewOf(each, each.calendar), viewOf(each, refreshed(each))]);
}, 120_000);

describe.each([
  ['as calculated', 0],
  ['after a refresh', 1],
])('%s', (_, side) => {
  const failing = (holds) => pairs.filter((pair) => !holds(pair[side])).map(([{ where }]) => where);

  test('each tradition has one fast an Ekadashi, on the row’s own date', () => {
    const hasOneEach = (ekadashis) =>
      ekadashis.length > 0 &&
      ekadashis.every(
        ({ fasts, date, tithi }, i) =>
          fasts.length === 1 && fasts[0].ekadashiDate === date && tithi.serial === ekadashis[0].tithi.serial + 15 * i,
      );
    expect(failing(({ ekadashisByTradition }) => ekadashisByTradition.every(hasOneEach))).toEqual([]);
  });

  test('no Paran opens in Hari Vasara, and each leaves time to eat or has a window beside it that does', () => {
    const isSound = ({ fasts: [fast], tithi }) => {
      const { start, end } = tithiSpanOf(tithi.serial + 1);
      const opens = Math.min(shownParan(fast).start, fast.alternative?.start ?? Infinity);
      const usable = fast.alternative ?? { start: fast.windowStart, end: fast.windowEnd };
      return opens >= start + (end - start) / 4 - 1 && usable.end - usable.start >= 15 * 60_000;
    };
    expect(failing(({ ekadashisByTradition }) => ekadashisByTradition.flat().every(isSound))).toEqual([]);
  });

  test('no reminder to eat falls in the household’s fast', () => {
    const sparesTheFast = ({ tradition, occurrences, parans }) => {
      const fasts = occurrences.flatMap((each) => each.fasts ?? []);
      const isFasting = (instant) =>
        fasts.some(({ startsAt, windowStart }) => instant >= startsAt && instant < windowStart);
      return parans.length > 0 && (!tradition || !parans.some(({ fireAt }) => isFasting(fireAt)));
    };
    expect(failing(sparesTheFast)).toEqual([]);
  });

  test('a puja window is never empty, and a clipped one lies in its tithi or says that it does not', () => {
    const isSound = ({ occurrence: { key, tithi }, moment, start, end, missesTithi, inBhadra }) => {
      if (end === undefined || moment === 'paran' || moment === 'eclipse') return true;
      const isClipped =
        tithi && CLIPPED.includes(moment) && !PUJA_STANDS_WHOLE.includes(key) && !missesTithi && !inBhadra;
      return end - start >= 60_000 && (!isClipped || (start >= tithi.start && end <= tithi.end));
    };
    expect(failing(({ times }) => times.every(isSound))).toEqual([]);
  });
});

test('a refresh moves national dates, and none that was worked for the place or the tradition', () => {
  const moved = pairs.flatMap(([before, after]) =>
    before.occurrences.filter(({ id, date }) => after.occurrences.some((each) => each.id === id && each.date !== date)),
  );
  expect(moved.length).toBeGreaterThan(0);
  expect(moved.filter(({ keepsDate }) => keepsDate).map(({ id }) => id)).toEqual([]);
});
