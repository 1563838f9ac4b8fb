import * as fc from 'fast-check';
import { computeDay, HOUR } from '@/lib/engine';
import { cautionNote, overlapText, WORDS } from '@/lib/i18n';
import {
  anyInstant,
  anyPlace,
  clock,
  clockRange,
  ist,
  istText,
  NEW_DELHI,
  problemOf,
  seeded,
} from '@/tests/support/examples';
import { DEFAULT_HOUSEHOLD } from '../household';
import { wholeDayOf } from '../periods';
import { middleOfMinute, nearestMinute } from '../spans';
import {
  avoidedDuring,
  clearWindowsDuring,
  dayWindows,
  listedPeriods,
  longestClearDaytimeOf,
  overlapsWith,
  reasonNames,
  verdictAt,
} from '.';
import { acrossSunrises } from './stretches';

const VARANASI = { lat: 25.32, lon: 83.01 };
const delhi = (date) => computeDay(date, NEW_DELHI);
const familyThat = (change) => ({ ...DEFAULT_HOUSEHOLD, ...change });
const answerAt = (at, change) => verdictAt(ist(at), NEW_DELHI, familyThat(change));

describe('the verdict', () => {
  test('before sunrise comes from yesterday’s night', () => {
    const verdict = verdictAt(ist('2026-12-22 01:00'), NEW_DELHI);
    expect([verdict.quality, clock(verdict.until), reasonNames(verdict.current)]).toEqual([
      'ashubh',
      '02:02',
      ['udveg'],
    ]);
    expect(verdict.firstAfterSunrise.start).toBeGreaterThan(ist('2026-12-22 07:00'));
  });

  test('lets Rahukaal outrank Amrit, and merges across sunset', () => {
    const verdict = verdictAt(ist('2027-01-07 14:00'), NEW_DELHI);
    expect([verdict.quality, clock(verdict.until), reasonNames(verdict.current)]).toEqual([
      'ashubh',
      '16:21',
      ['rahukaal', 'kaal'],
    ]);
    expect([clockRange(verdict.nextClear), verdict.firstAfterSunrise]).toEqual(['16:21–19:21', null]);
  });

  test('merges Sunday night’s Shubh with Monday’s Amrit', () => {
    expect(reasonNames(verdictAt(ist('2027-01-04 06:30'), NEW_DELHI).current)).toEqual(['shubh', 'amrit']);
  });

  test('answers at both ends of the range, and refuses beyond them', () => {
    const problems = [ist('1900-01-01 00:00'), ist('2100-12-31 23:59'), ist('2101-01-01 00:00'), NaN].map((now) =>
      problemOf(() => verdictAt(now, NEW_DELHI)),
    );
    expect(problems).toEqual(['no error', 'no error', 'date-out-of-range', 'invalid-date']);
  });

  test('never lasts until the minute that the clock already shows', () => {
    const property = fc.property(anyInstant, anyPlace, (instant, place) => {
      const boundary = verdictAt(instant, place).until;
      const now = middleOfMinute(boundary);
      expect(nearestMinute(verdictAt(now, place).until)).toBeGreaterThan(nearestMinute(now));
    });
    fc.assert(property, seeded(300));
  });
});

describe('on 2 August 2027', () => {
  test('sutak and then the eclipse decide, whatever the family avoids', () => {
    const verdict = answerAt('2027-08-02 06:00', { avoids: [], countsChalAsGood: true });
    expect([verdict.quality, clock(verdict.until), reasonNames(verdict.current)]).toEqual([
      'ashubh',
      '17:03',
      ['sutak', 'solar-eclipse'],
    ]);
    expect(clock(verdict.nextClear.start)).toBe('17:03');
  });

  test('Varanasi’s best window waits for the eclipse to end', () => {
    const best = longestClearDaytimeOf(computeDay('2027-08-02', VARANASI), VARANASI);
    expect([best.start > ist('2027-08-02 17:00'), clock(best.end)]).toEqual([true, '18:43']);
  });
});

test('31 December 2028 has no clear daytime window, and the next is after midnight', () => {
  // Sutak runs from 09:49, and the eclipse ends at 00:07.
  expect(longestClearDaytimeOf(delhi('2028-12-31'), NEW_DELHI)).toBeNull();
  expect(istText(answerAt('2028-12-31 10:00').nextClear.start)).toBe('2029-01-01 02:07');
});

describe('cautions and the family’s switches', () => {
  // On 6 January 2027 Labh and Amrit run from sunrise to 09:51, Yamaganda takes the Amrit, and Bhadra ends at 09:56.
  test('Bhadra leaves a good answer good, and is named in it', () => {
    const { quality, current } = answerAt('2027-01-06 07:30');
    expect([quality, clock(current.end), cautionNote(WORDS.en, current)]).toEqual(['shubh', '08:33', 'During Bhadra']);
  });

  test('a family that avoids Bhadra waits, and is no longer cautioned', () => {
    const { quality, current, nextClear } = answerAt('2027-01-06 07:30', { avoids: ['bhadra'] });
    expect([quality, reasonNames(current)[0]]).toEqual(['ashubh', 'bhadra']);
    expect(nextClear.start).toBeGreaterThan(ist('2027-01-06 09:56'));
  });

  test('a family that does not avoid Yamaganda keeps the Amrit beneath it', () => {
    expect(clock(answerAt('2027-01-06 07:30', { avoids: ['gulika'] }).until)).toBe('09:51');
  });

  test('Chal is good only for a family that counts it so', () => {
    const qualities = [false, true].map(
      (countsChalAsGood) => answerAt('2027-01-06 15:30', { countsChalAsGood }).quality,
    );
    expect(qualities).toEqual(['neutral', 'shubh']);
  });

  test('Panchak is one caution on a window that runs across sunrise', () => {
    const { nextClear } = answerAt('2027-03-08 04:30');
    expect(nextClear.cautions.filter(({ name }) => name === 'panchak')).toEqual([
      { name: 'panchak', start: nextClear.start, end: nextClear.end },
    ]);
  });
});

test('Sunday night’s last window has the same ends on Sunday, on Monday and in the verdict', () => {
  const sunday = clearWindowsDuring(wholeDayOf(delhi('2027-01-03')), NEW_DELHI).pop();
  const [monday] = clearWindowsDuring(wholeDayOf(delhi('2027-01-04')), NEW_DELHI);
  expect(istText(monday.start).slice(0, 13)).toBe('2027-01-04 05');
  expect(sunday).toEqual(monday);
  expect(answerAt('2027-01-04 01:00').firstAfterSunrise).toEqual(monday);
  expect(answerAt('2027-01-04 04:30')).toMatchObject({ nextClear: monday, firstAfterSunrise: null });
});

test('a gap of seconds between two bad periods is no window', () => {
  const stretch = (start, end, quality, name) => ({
    start,
    end,
    quality,
    reasons: [{ name, start, end }],
    cautions: [],
  });
  const joined = acrossSunrises([
    stretch(0, HOUR, 'ashubh', 'bhadra'),
    stretch(HOUR, HOUR + 20_000, 'shubh', 'labh'),
    stretch(HOUR + 20_000, 2 * HOUR, 'ashubh', 'rahukaal'),
  ]);
  expect(joined.map((each) => [each.start, each.end, reasonNames(each)])).toEqual([
    [0, 2 * HOUR, ['bhadra', 'rahukaal']],
  ]);
});

describe('overlaps', () => {
  const notesOn = (date, span, change) =>
    overlapsWith(span, avoidedDuring(wholeDayOf(delhi(date)), NEW_DELHI, familyThat(change))).map((overlap) =>
      overlapText(WORDS.en, overlap),
    );

  test('may take all of a window, its start, its end or its middle', () => {
    const within = (from, to) =>
      notesOn('2027-01-07', { start: ist(`2027-01-07 ${from}`), end: ist(`2027-01-07 ${to}`) });
    expect([
      within('14:00', '15:00'),
      within('14:00', '16:00'),
      within('13:00', '15:00'),
      within('13:00', '16:00'),
      within('15:03', '16:00'),
    ]).toEqual([
      ['During Rahukaal'],
      ['Rahukaal until 3:03 PM'],
      ['Rahukaal from 1:45 PM'],
      ['Rahukaal 1:45 – 3:03 PM'],
      [],
    ]);
  });

  test('follow the family’s switches', () => {
    const amrit = dayWindows(delhi('2027-01-06')).find(({ name }) => name === 'amrit');
    expect(notesOn('2027-01-06', amrit)).toEqual(['During Yamaganda']);
    expect(notesOn('2027-01-06', amrit, { avoids: ['bhadra'] })).toEqual(['During Bhadra']);
  });

  test('on the page, a good period in sutak says only that', () => {
    const { rows } = listedPeriods(delhi('2027-08-02'), NEW_DELHI, DEFAULT_HOUSEHOLD).shubh;
    const notes = (kind) =>
      rows.find(({ period }) => period.kind === kind).overlaps.map((each) => overlapText(WORDS.en, each));
    expect(['brahma', 'abhijit', 'sarvartha-siddhi', 'godhuli'].map(notes)).toEqual([
      ['During Sutak'],
      ['During Sutak'],
      ['Sutak until 5:03 PM'],
      [],
    ]);
  });
});
