import * as fc from 'fast-check';
import { chhathIn, observancesBetween } from '@/lib/calendar';
import { observanceDescription, observanceName, WORDS } from '@/lib/i18n';
import { readDate } from '@/lib/text';
import { NEW_DELHI, problemOf, seeded } from '@/tests/support/examples';
import { FeedError } from './feed-error';
import { mergeRemote, readFeed } from './feed-records';
import { feedEntriesOf } from './feed-shapes';

const AT = '2027-01-06T00:00:00.000Z';
const RELIGIOUS = 'Religional Festival';
const read = (json) => readFeed(feedEntriesOf(typeof json === 'string' ? json : JSON.stringify(json)), AT);
const plain = (...entries) =>
  entries.map(([date, name, type = 'festival', description = '']) => ({ date, name, type, description }));
const calendarOf = (feed) => ({ place: NEW_DELHI, remote: read(feed).observances });
const listed = (feed, from = '2027-01-01', to = '2028-12-31') => observancesBetween({ from, to }, calendarOf(feed));
const withKey = (feed, key) => listed(feed).filter((occurrence) => occurrence.key === key);

const NESTED = {
  2027: {
    'January 2027': {
      'January 1, 2027, Friday': { event: 'English New Year', type: RELIGIOUS, extras: '' },
      'January 15, 2027, Friday': { event: 'Pongal', type: RELIGIOUS, extras: 'A harvest festival' },
      'January 26, 2027, Tuesday': { event: 'Republic Day', type: 'Government Holiday', extras: '' },
    },
    'August 2027': {
      'August 15, 2027, Sunday': { event: 'Eid-e-Milad', type: RELIGIOUS, extras: '' },
      'August 17, 2027, Tuesday': { event: 'Rakhi', type: 'Government Holiday', extras: 'Shravana, Shukla Purnima' },
    },
  },
};

describe('reading', () => {
  test('keeps Hindu days, and from other types only our own', () => {
    expect(read(NESTED)).toMatchObject({
      observances: [
        { nameEn: 'Pongal', date: '2027-01-15', source: 'remote' },
        { nameEn: 'Rakhi', description: '' },
      ],
      skipped: 0,
    });
  });

  test('ignores case, spacing, a byte-order mark and extra fields', () => {
    const messy =
      '\ufeff [{" Date ":" 2027-01-15 ","NAME":"  Pongal ","Type":" FESTIVAL","description":"","id":4}]\r\n';
    expect(read(messy)).toEqual(read(plain(['2027-01-15', 'Pongal'])));
  });

  test.each([
    '2027-1-15',
    '2027/01/15',
    '20270115',
    '15 Jan 2027',
    '15th January, 2027',
    'FRIDAY, JANUARY 15, 2027',
    '15/01/2027',
    '01-15-2027',
    '१५-०१-२०२७',
    '2027-01-15T00:00:00',
    '2027-01-14T18:30:00Z',
  ])('reads %j', (spelling) => {
    expect(readDate(spelling)).toBe('2027-01-15');
  });

  test.each(['', '2027-02-30', '15 Jan 27', 'January 15, 2027, Monday', '2027-13-45T00:00:00Z', '1899-12-31'])(
    'refuses %j',
    (spelling) => {
      expect(readDate(spelling)).toBeNull();
    },
  );

  test('skips and counts bad entries', () => {
    const feed = [
      ...plain(['2027-01-15', 'Pongal'], ['soon', 'Onam'], ['03/04/2027', 'Onam'], ['2027-09-12', ' ']),
      null,
      7,
    ];
    expect(read(feed)).toMatchObject({ observances: [{ nameEn: 'Pongal' }], skipped: 5, ambiguous: 1 });
  });

  test.each([
    ['<html>Log in to Wi-Fi</html>', 'not-a-calendar'],
    ['', 'not-a-calendar'],
    ['{"error":"gone"}', 'not-a-calendar'],
    ['[{"date":"2027-01-15","na', 'cut-off'],
    ['[]', 'nothing-usable'],
    ['[{"date":"2027-12-25","name":"Christmas"}]', 'nothing-usable'],
    [`[${'0,'.repeat(5000)}0]`, 'too-many'],
  ])('refuses reply %#', (text, problem) => {
    expect(problemOf(() => read(text))).toBe(problem);
  });

  test('fuzzed replies give sound observances or a FeedError', () => {
    const text = JSON.stringify(NESTED);
    const field = fc.oneof(
      fc.jsonValue(),
      fc.string({ unit: 'binary' }),
      fc.constantFrom('2027-10-29', '30 Oct 2027', 'Diwali', 'Kharna', 'Ekadashi', '__proto__', 'vrat'),
    );
    const reply = fc.oneof(
      fc.json(),
      fc.tuple(fc.nat(text.length), fc.string()).map(([at, insert]) => text.slice(0, at) + insert + text.slice(at + 1)),
      fc
        .array(
          fc.record({ date: fc.oneof(field, fc.constant('2027-10-30')), name: field, type: field, description: field }),
        )
        .map(JSON.stringify),
    );
    const property = fc.property(reply, (json) => {
      let found;
      try {
        found = listed(json, '2027-10-25', '2027-11-06');
      } catch (error) {
        return expect(error).toBeInstanceOf(FeedError);
      }
      expect(found.filter(({ key }) => key === 'diwali')).toHaveLength(1);
      found.forEach((occurrence) =>
        expect([observanceName(WORDS.hi, occurrence), encodeURIComponent(occurrence.id)]).not.toContain(''),
      );
    });
    fc.assert(property, seeded(400));
  });
});

describe('merging', () => {
  test('twice is the same as once, and loses nothing of ours', () => {
    const { observances } = read(NESTED);
    const remote = mergeRemote(mergeRemote([], observances), observances);
    const range = { from: '2027-01-01', to: '2027-12-31' };
    const ids = (list) => observancesBetween(range, { place: NEW_DELHI, remote: list }).map(({ id }) => id);
    expect(remote).toEqual(observances);
    expect(ids(remote).sort()).toEqual([...ids([]), '2027-01-15_pongal'].sort());
  });

  test('a corrected date replaces the saved one, and other saved entries stay', () => {
    const saved = read(plain(['2027-09-12', 'Onam'], ['2027-01-15', 'Pongal'])).observances;
    const merged = mergeRemote(saved, read(plain(['2027-09-13', 'ONAM'])).observances);
    expect(merged.map(({ id }) => id)).toEqual(['2027-01-15_pongal', '2027-09-13_onam']);
  });

  test.each([
    ['Diwali/Deepavali', '2027-10-29', 'diwali'],
    ['Karaka Chaturthi (Karva Chauth)', '2027-10-18', 'karwa-chauth'],
    ['Chhat Puja (Pratihar Sashthi/Surya Sashthi)', '2027-11-04', 'chhath'],
    ['Jagannath Rathyatra', '2027-07-05', 'rath-yatra'],
    ['Bhaiya Dooj', '2027-10-31', 'bhai-dooj'],
    ['Holi', '2027-03-21', 'holi'],
    ['Ekadashi Vrat', '2027-07-29', 'kamika-ekadashi'],
  ])('%s is one of ours', (name, date, key) => {
    expect(
      listed(plain([date, name]))
        .filter(({ feed }) => feed)
        .map((occurrence) => occurrence.key),
    ).toEqual([key]);
  });

  test('the feed wins on the fields it has; the Hindi, the timings and a real description stay', () => {
    const [rakhi] = withKey(NESTED, 'raksha-bandhan');
    expect([observanceName(WORDS.en, rakhi), observanceName(WORDS.hi, rakhi)]).toEqual(['Rakhi', 'रक्षाबंधन']);
    expect(observanceDescription(WORDS.en, rakhi)).toMatch(/^Sisters tie/);
    expect(rakhi.tithi).toBeDefined();
    const [diwali] = withKey(plain(['2027-10-29', 'Diwali', 'festival', 'Lamps!']), 'diwali');
    expect([observanceDescription(WORDS.en, diwali), observanceDescription(WORDS.hi, diwali)]).toEqual([
      'Lamps!',
      expect.stringMatching(/^दीपों/),
    ]);
  });

  test('a missing Hindi name falls back to the English one', () => {
    expect(observanceName(WORDS.hi, withKey(NESTED, null)[0])).toBe('Pongal');
  });

  test('within two days the feed’s date wins, and ours is named', () => {
    expect(withKey(plain(['2027-03-23', 'Holi']), 'holi')).toMatchObject([
      { date: '2027-03-23', feed: { otherDate: '2027-03-22' } },
      { date: '2028-03-11' },
    ]);
    expect(listed(plain(['2027-03-23', 'Holi']), '2027-03-22', '2027-03-22').map(({ key }) => key)).not.toContain(
      'holi',
    );
  });

  test('of two days in the feed, ours is taken, else the first', () => {
    const ramNavami = (...days) =>
      withKey(plain(...days.map((day) => [`2028-04-0${day}`, `Rama Navami *${day}`])), 'ram-navami').map(
        ({ date }) => date,
      );
    expect([ramNavami(2, 3), ramNavami(5, 4)]).toEqual([
      ['2027-04-15', '2028-04-03'],
      ['2027-04-15', '2028-04-04'],
    ]);
  });

  test('Chhath’s four days move together', () => {
    const days = chhathIn(2027, calendarOf(plain(['2027-11-05', 'Chhath Puja'])));
    expect(days.map(({ date }) => date)).toEqual(['2027-11-03', '2027-11-04', '2027-11-05', '2027-11-06']);
  });

  test('an Ekadashi keeps the date that its Paran is worked from', () => {
    expect(withKey(plain(['2027-07-30', 'Kamika Ekadashi']), 'kamika-ekadashi')[0]).toMatchObject({
      date: '2027-07-29',
      feed: { otherDate: '2027-07-30' },
    });
  });
});
