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

/** Each listed city gets a month of 2027–28, and each place abroad gets two years of them. */
const PLACES = [...CITIES, ...Array(24).fill(ABROAD).flat()];
const DAYS = 30;
const CASES = fc
  .sample(fc.noBias(fc.tuple(fc.nat(700), fc.constantFrom(null, ...TRADITIONS), fc.constantFrom(-1, 1))), seeded(PLACES.length))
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

const failing = (holds) => CASES.filter((each) => !holds(each)).map(({ where }) => where);

const CLIPPED = ['lakshmiPuja', 'ghatasthapana', 'abhijit', 'rakhi', 'tilak', 'shraddh', 'puja'];
const PUJA_STANDS_WHOLE = ['ram-navami', 'karwa-chauth', 'ahoi-ashtami'];

const PARAN_ON = Object.fromEntries(REMINDER_TYPES.map((type) => [type, { enabled: type === 'paran', time: '06:00' }]));

describe.each([
  ['as calculated', ({ calendar }) => calendar],
  ['after a refresh', refreshed],
])('%s', (_, calendarOf) => {
  const ekadashisOf = (each, tradition = each.calendar.household.tradition) =>
    observancesBetween(each.range, { ...calendarOf(each), household: { ...DEFAULT_HOUSEHOLD, tradition } }).filter(({ fasts }) => fasts);

  test('each tradition has one fast an Ekadashi, on the row’s own date', () => {
    const hasOneEach = (ekadashis) =>
      ekadashis.length >= 1 &&
      ekadashis.every(({ fasts, date, tithi }, i) => fasts.length === 1 && fasts[0].ekadashiDate === date && tithi.serial === ekadashis[0].tithi.serial + 15 * i);
    expect(failing((each) => TRADITIONS.every((tradition) => hasOneEach(ekadashisOf(each, tradition))))).toEqual([]);
  });

  test('no Paran opens in Hari Vasara, and each leaves time to eat or has a window beside it that does', () => {
    const isSound = ({ fasts, tithi }) => {
      const { start, end } = tithiSpanOf(tithi.serial + 1);
      return fasts.every((fast) => {
        const opens = Math.min(shownParan(fast).start, fast.alternative?.start ?? Infinity);
        const usable = fast.alternative ?? { start: fast.windowStart, end: fast.windowEnd };
        return opens >= start + (end - start) / 4 - 1 && usable.end - usable.start >= 15 * 60_000;
      });
    };
    expect(failing((each) => ekadashisOf(each).every(isSound))).toEqual([]);
  });

  test('no reminder to eat falls in the household’s fast', () => {
    const sparesTheFast = (each) => {
      const calendar = calendarOf(each);
      if (!calendar.household.tradition) return true;
      const now = ist(`${each.range.from} 00:00`);
      const { reminders } = planReminders({ now, calendar, prefs: PARAN_ON, choices: [], rung: [], leadMinutes: 10, capacity: 64 });
      const fasts = ekadashisOf(each).flatMap((ekadashi) => ekadashi.fasts);
      const isFasting = (instant) => fasts.some(({ startsAt, windowStart }) => instant >= startsAt && instant < windowStart);
      return reminders.length > 0 && !reminders.some(({ fireAt }) => isFasting(fireAt));
    };
    expect(failing(sparesTheFast)).toEqual([]);
  });

  test('a puja window is never empty, and a clipped one lies in its tithi or says that it does not', () => {
    const isSound = ({ key, tithi }, { moment, start, end, missesTithi, inBhadra }) => {
      if (end === undefined || moment === 'paran' || moment === 'eclipse') return true;
      const mustLieInTithi = CLIPPED.includes(moment) && !PUJA_STANDS_WHOLE.includes(key) && !missesTithi && !inBhadra;
      return end - start >= 60_000 && (!mustLieInTithi || (start >= tithi.start && end <= tithi.end));
    };
    const hasSoundWindows = (each) =>
      observancesBetween(each.range, calendarOf(each))
        .filter(({ tithi, sankranti }) => tithi || sankranti)
        .every((occurrence) => timesOf(occurrence, each.calendar.place).every((time) => isSound(occurrence, time)));
    expect(failing(hasSoundWindows)).toEqual([]);
  });
});

test('a refresh moves no date that was worked for the place or the tradition', () => {
  const keptDates = (range, calendar) =>
    observancesBetween(range, calendar).flatMap(({ id, date, keepsDate }) => (keepsDate ? [[id, date]] : []));
  const movesNone = (each) => {
    const before = new Map(keptDates(each.range, each.calendar));
    return keptDates(each.range, refreshed(each)).every(([id, date]) => !before.has(id) || before.get(id) === date);
  };
  expect(failing(movesNone)).toEqual([]);
});
