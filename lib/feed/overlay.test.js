import * as fc from 'fast-check';
import { chhathIn, observanceById, observancesBetween } from '@/lib/calendar';
import { addDays } from '@/lib/engine';
import { observanceDescription, observanceName, WORDS } from '@/lib/i18n';
import { CITIES } from '@/lib/places/locations';
import { DEFAULT_HOUSEHOLD, isVrat, OBSERVANCE_KEYS, timesOf, TRADITIONS } from '@/lib/rules';
import { NEW_DELHI, seeded } from '@/tests/support/examples';
import { calendarWith, listed, NESTED_FEED, plainFeed as plain } from '@/tests/support/feeds';
import { aliasesOf } from './aliases';
import { meaningOf } from './feed-names';

const NEW_JERSEY = { lat: 40.52, lon: -74.41 };
const YEAR = { from: '2027-01-01', to: '2027-12-31' };
const withKey = (feed, key) => listed(feed).filter((occurrence) => occurrence.key === key);
const withoutFeed = (range, changes) => observancesBetween(range, { place: NEW_DELHI, remote: [], ...changes });
const namesOf = (occurrences) => occurrences.map((each) => `${each.date} ${observanceName(WORDS.en, each)}`);

describe('names', () => {
  test.each([
    ['Diwali/Deepavali', '2027-10-29'],
    ['Karaka Chaturthi (Karva Chauth)', '2027-10-18'],
    ['Chhat Puja (Pratihar Sashthi/Surya Sashthi)', '2027-11-04'],
    ['Chhath Puja', '2027-11-04'],
    ['Chhath Puja', '2027-04-12'],
    ['Jagannath Rathyatra', '2027-07-05'],
    ['Guru Ravidas Jayanti', '2027-02-20'],
    ['Kabirdas Jayanti', '2027-06-18'],
    ['ＤＩＷＡＬＩ', '2027-10-29'],
    ['Ekadashi Vrat', '2027-02-02'],
    ['Pausha Putrada Ekadashi', '2027-01-19'],
    ['Som Pradosh Vrat', '2027-05-17'],
    ['Ashadha Purnima', '2027-07-18'],
    ['Masik Shivaratri', '2027-03-06'],
    ['Sankashti Chaturthi', '2027-01-25'],
    ['Vinayaka Chaturthi', '2027-09-04'],
    ['Navami Shraddha', '2027-09-24'],
    ['Ekadashi Vrat', '2027-02-09'],
    ['Chandra Grahan', '2027-02-20'],
  ])('%s on %s adds no row, and renames none', (name, date) => {
    const range = { from: addDays(date, -10), to: addDays(date, 10) };
    expect(namesOf(listed(plain([date, name]), range.from, range.to))).toEqual(namesOf(withoutFeed(range)));
  });

  test('every key and alias means its own observance', () => {
    for (const key of OBSERVANCE_KEYS) {
      for (const name of [key, ...aliasesOf(key)])
        expect([name, meaningOf(name).keys]).toEqual([name, expect.arrayContaining([key])]);
    }
  });

  test('Holi is not Holika', () => {
    expect(meaningOf('Holi').keys).toEqual(['holi']);
  });

  test('one that only the feed knows gets a row, with its English name where it has no Hindi', () => {
    const [surdas] = withKey(plain(['2027-05-10', 'Surdas Jayanti']), null);
    expect([surdas.date, observanceName(WORDS.hi, surdas)]).toEqual(['2027-05-10', 'Surdas Jayanti']);
  });

  test('the id of an entry that once had its own row finds ours', () => {
    const calendar = calendarWith(plain(['2027-02-20', 'Guru Ravidas Jayanti']));
    calendar.remote[0].id = '2027-02-20_gururavidasjayanti';
    expect(observanceById('2027-02-20_gururavidasjayanti', calendar).key).toBe('ravidas-jayanti');
  });
});

describe('fields', () => {
  test('a real description wins in its own language, and a date rule does not', () => {
    const [rakhi] = withKey(NESTED_FEED, 'raksha-bandhan');
    expect(observanceDescription(WORDS.en, rakhi)).toBe(WORDS.en.observanceAccounts['raksha-bandhan']);
    const [diwali] = withKey(plain(['2027-10-29', 'Diwali', 'festival', 'Lamps!']), 'diwali');
    expect([observanceDescription(WORDS.en, diwali), observanceDescription(WORDS.hi, diwali)]).toEqual([
      'Lamps!',
      WORDS.hi.observanceAccounts.diwali,
    ]);
  });

  test('what is said of any Ekadashi does not replace Shattila’s account', () => {
    const [shattila] = withKey(plain(['2027-02-02', 'Ekadashi Vrat', 'vrat', 'A fast.']), 'shattila-ekadashi');
    expect(observanceDescription(WORDS.en, shattila)).toBe(WORDS.en.observanceAccounts['shattila-ekadashi']);
  });

  test('a festival that the feed calls a vrat becomes both', () => {
    const [nagPanchami] = withKey(plain(['2027-08-06', 'Nag Panchami', 'vrat']), 'nag-panchami');
    expect([nagPanchami.type, isVrat(nagPanchami)]).toEqual(['festival', true]);
  });
});

describe('dates', () => {
  test('within three days the feed’s date wins, and ours is named', () => {
    const feed = plain(['2027-03-23', 'Holi']);
    expect(withKey(feed, 'holi')).toMatchObject([
      { date: '2027-03-23', feed: { otherDate: '2027-03-22' } },
      { date: '2028-03-11' },
    ]);
    expect(listed(feed, '2027-03-22', '2027-03-22').map(({ key }) => key)).not.toContain('holi');
  });

  test('of two days in the feed, ours is taken, else the first', () => {
    const ramNavami = (...days) =>
      withKey(plain(...days.map((day) => [`2028-04-0${day}`, `Rama Navami *${day}`])), 'ram-navami')[1].date;
    expect([ramNavami(2, 3), ramNavami(5, 4)]).toEqual(['2028-04-03', '2028-04-04']);
  });

  test('Chhath’s four days move together', () => {
    const days = chhathIn(2027, calendarWith(plain(['2027-11-05', 'Chhath Puja'])));
    expect(days.map(({ date }) => date)).toEqual(['2027-11-03', '2027-11-04', '2027-11-05', '2027-11-06']);
  });

  test.each([
    [
      'an Ekadashi',
      'Kamika Ekadashi',
      '2027-07-30',
      '2027-07-29',
      { household: { ...DEFAULT_HOUSEHOLD, tradition: 'smarta' } },
    ],
    ['Diwali in New Jersey', 'Diwali', '2027-10-29', '2027-10-28', { place: NEW_JERSEY }],
    ['a monthly vrat', 'Masik Shivaratri', '2027-01-07', '2027-01-05', {}],
  ])('%s keeps its date, and names the feed’s', (_, name, otherDate, date, changes) => {
    const found = observancesBetween(YEAR, calendarWith(plain([otherDate, name]), changes)).filter(({ feed }) => feed);
    expect(found).toMatchObject([{ date, feed: { otherDate } }]);
  });
});

test('a refresh undoes no rule of the calendar, whatever it names and however far off it is', () => {
  const abroad = [NEW_JERSEY, { lat: 51.51, lon: -0.13 }, { lat: -33.87, lon: 151.21 }, { lat: -18.14, lon: 178.44 }];
  const claim = fc.record({
    row: fc.nat(),
    name: fc.nat(),
    shift: fc.integer({ min: -3, max: 3 }),
    isVrat: fc.boolean(),
  });
  const scene = fc.record({
    place: fc.oneof(fc.constantFrom(...CITIES), fc.constantFrom(...abroad)),
    tradition: fc.constantFrom(null, ...TRADITIONS),
    from: fc.nat(6 * 365).map((days) => addDays('2026-01-01', days)),
    claims: fc.array(claim, { minLength: 5, maxLength: 25 }),
  });
  const property = fc.property(scene, ({ place, tradition, from, claims }) => {
    const changes = { place, household: { ...DEFAULT_HOUSEHOLD, tradition } };
    const range = { from: addDays(from, -15), to: addDays(from, 45) };
    const before = withoutFeed(range, changes);
    const targets = withoutFeed({ from, to: addDays(from, 30) }, changes);
    const entries = claims.map(({ row, name, shift, isVrat: asVrat }) => {
      const target = targets[row % targets.length];
      const replacedKeys = (target.replaces ?? []).map((id) => id.slice('2027-01-01_'.length));
      const ownNames = [target.key, ...aliasesOf(target.key)];
      const names = [...ownNames, ...replacedKeys.filter((key) => meaningOf(key).recurs)];
      return [addDays(target.date, shift), names[name % names.length], asVrat ? 'vrat' : 'festival'];
    });
    const after = observancesBetween(range, calendarWith(plain(...entries), changes));

    const isOurs = new Set(before.flatMap(({ id, replaces = [] }) => [id, ...replaces]));
    expect(namesOf(after.filter(({ id }) => !isOurs.has(id)))).toEqual([]);
    for (const ours of before) {
      const rows = after.filter(({ id, replaces }) => id === ours.id || replaces?.includes(ours.id));
      expect(namesOf(rows)).toHaveLength(1);
      if (ours.keepsDate) expect([ours.id, rows[0].date]).toEqual([ours.id, ours.date]);
      if (ours.keepsDate && rows[0].id === ours.id) expect(timesOf(rows[0], place)).toEqual(timesOf(ours, place));
    }
    const monthlyFasts = (rows) => rows.filter((row) => row.monthly && row.monthly !== 'purnima').length;
    expect(monthlyFasts(after)).toBe(monthlyFasts(before));
  });
  fc.assert(property, seeded(150));
});
