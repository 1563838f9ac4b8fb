import * as fc from 'fast-check';
import { observanceName, WORDS } from '@/lib/i18n';
import { readDate } from '@/lib/text';
import { problemOf, seeded } from '@/tests/support/examples';
import { listed, NESTED_FEED as NESTED, plainFeed as plain, readReply as read } from '@/tests/support/feeds';
import { FeedError } from './feed-error';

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

  test('reads full-width letters as plain ones', () => {
    const wide = (text) => text.replace(/[!-~]/g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));
    const entry = ['2027-10-18', 'Karaka Chaturthi (Karva Chauth) *Smarta', 'Vrat', 'Kartika, Krishna Chaturthi'];
    expect(read(plain(entry.map(wide)))).toEqual(read(plain(entry)));
  });

  test('drops half of a surrogate pair, whether the feed or our own cut left it', () => {
    const entry = {
      date: '2027-01-20',
      name: '🪔\ud83e',
      nameHi: `${'म'.repeat(119)}🪔`,
      description: '\ude94Lamps\0',
    };
    expect(read([entry]).observances).toMatchObject([
      { id: '2027-01-20_🪔', nameEn: '🪔', nameHi: 'म'.repeat(119), description: 'Lamps' },
    ]);
  });

  const descriptionOf = (text) =>
    read(plain(['2027-05-10', 'Surdas Jayanti', 'festival', text])).observances[0].description;

  test.each([
    'on Makara Sankranti day',
    'day before Makara Sankranti',
    'observed on Mesha Sankranti',
    'Chaitra, Shukla Pratipada/Dwitiya',
    'Sun in Simha & Shravana Nakshatra',
    'fixed day in Gregorian calendar',
    'Friday before Shravana Purnima',
  ])('%j is no description', (text) => {
    expect(descriptionOf(text)).toBe('');
  });

  test.each(['On Makar Sankranti, kites fill the sky.', 'First day of the harvest, kept with rice and milk.'])(
    '%j is a description',
    (text) => {
      expect(descriptionOf(text)).toBe(text);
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
