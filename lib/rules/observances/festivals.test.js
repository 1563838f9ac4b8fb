import {
  chhathIn,
  isCovered,
  nextChhathYear,
  observanceById,
  observancesBetween,
  upcomingObservances,
} from '@/lib/calendar';
import { computeDay } from '@/lib/engine';
import { clock, NEW_DELHI, PATNA, TROMSO } from '@/tests/support/examples';
import { festivalsIn } from './festivals';
import { keyTimeOf } from './key-times';

const DELHI = { place: NEW_DELHI, remote: [] };

/** Each festival's dates in 2027 and 2028. */
const DATES = {
  'chaitra-navratri': ['04-07', '03-27'],
  'gudi-padwa': ['04-07', '03-27'],
  gangaur: ['04-09', '03-29'],
  'chaiti-chhath': ['04-12', '04-01'],
  'ram-navami': ['04-15', '04-03'],
  'mahavir-jayanti': ['04-19', '04-07'],
  'hanuman-jayanti': ['04-20', '04-09'],
  'parashuram-jayanti': ['05-08', '04-27'],
  'akshaya-tritiya': ['05-09', '04-27'],
  'buddha-purnima': ['05-20', '05-08'],
  'vat-savitri': ['06-04', '05-24'],
  'ganga-dussehra': ['06-13', '06-02'],
  'rath-yatra': ['07-05', '06-24'],
  'guru-purnima': ['07-18', '07-06'],
  'hariyali-teej': ['08-04', '07-24'],
  'nag-panchami': ['08-06', '07-26'],
  'raksha-bandhan': ['08-17', '08-05'],
  'kajari-teej': ['08-20', '08-08'],
  janmashtami: ['08-25', '08-13'],
  'hartalika-teej': ['09-03', '08-22'],
  'ganesh-chaturthi': ['09-04', '08-23'],
  'anant-chaturdashi': ['09-14', '09-02'],
  'pitru-paksha': ['09-16', '09-04'],
  jitiya: ['09-23', '09-12'],
  'sarva-pitru-amavasya': ['09-29', '09-18'],
  'sharad-navratri': ['09-30', '09-19'],
  'durga-ashtami': ['10-07', '09-26'],
  'maha-navami': ['10-08', '09-26'],
  dussehra: ['10-09', '09-27'],
  'sharad-purnima': ['10-14', '10-02'],
  'karwa-chauth': ['10-18', '10-07'],
  'ahoi-ashtami': ['10-22', '10-11'],
  dhanteras: ['10-27', '10-15'],
  'narak-chaturdashi': ['10-28', '10-17'],
  diwali: ['10-29', '10-17'],
  'govardhan-puja': ['10-30', '10-18'],
  'bhai-dooj': ['10-31', '10-19'],
  chhath: ['11-04', '10-23'],
  'dev-diwali': ['11-13', '11-01'],
  'kartik-purnima': ['11-14', '11-02'],
  'guru-nanak-jayanti': ['11-14', '11-02'],
  'sakat-chauth': ['01-25', '01-15'],
  'mauni-amavasya': ['02-06', '01-26'],
  'vasant-panchami': ['02-11', '01-31'],
  'maha-shivaratri': ['03-06', '02-23'],
  'holika-dahan': ['03-21', '03-10'],
  'makar-sankranti': ['01-15', '01-15'],
  baisakhi: ['04-14', '04-13'],
  holi: ['03-22', '03-11'],
  lohri: ['01-14', '01-14'],
  'nahay-khay': ['11-02', '10-21'],
  kharna: ['11-03', '10-22'],
  'usha-arghya': ['11-05', '10-24'],
};

test.each([2027, 2028])('the festivals of %i', (year) => {
  const expected = Object.entries(DATES).map(([key, dates]) => `${year}-${dates[year - 2027]} ${key}`);
  expect(
    festivalsIn(year)
      .map(({ key, date }) => `${date} ${key}`)
      .sort(),
  ).toEqual(expected.sort());
});

test('every year of 1900–2100 has each festival once, through adhik and kshaya months', () => {
  for (let year = 1900; year <= 2100; year += 1) {
    expect([
      year,
      ...festivalsIn(year)
        .map(({ key }) => key)
        .sort(),
    ]).toEqual([year, ...Object.keys(DATES).sort()]);
  }
});

test('Ganga Dussehra keeps to an adhik Jyeshtha', () => {
  expect(festivalsIn(2026).find(({ key }) => key === 'ganga-dussehra').date).toMatch(/^2026-05-2/);
});

test('Holika Dahan gives the end of Bhadra, which is that night’s Vishti karan', () => {
  const { karan } = computeDay('2027-03-21', NEW_DELHI);
  const vishti = karan.following.find(({ index }) => index === 29);
  const keyTime = keyTimeOf(observanceById('2027-03-21_holika-dahan', DELHI), NEW_DELHI);
  expect(keyTime).toEqual({ moment: 'bhadraEnd', start: expect.closeTo(vishti.endsAt, -3) });
});

test('a lunar month has each recurring vrat, an adhik one too', () => {
  const vrats = observancesBetween({ from: '2026-05-17', to: '2026-06-15' }, DELHI).filter(
    ({ type }) => type === 'vrat',
  );
  expect(vrats.map(({ key }) => key).join(' ')).toBe(
    'padmini-ekadashi shukla-pradosh purnima sankashti parama-ekadashi krishna-pradosh masik-shivaratri amavasya',
  );
});

test('a day at a time finds what a year at once does, and each by its id', () => {
  const year = observancesBetween({ from: '2027-01-01', to: '2027-12-31' }, DELHI);
  for (const occurrence of year) {
    const { date, id } = occurrence;
    expect(observancesBetween({ from: date, to: date }, DELHI)).toContainEqual(occurrence);
    expect(observanceById(id, { place: PATNA, remote: [] }).key).toBe(occurrence.key);
  }
  expect(upcomingObservances('2027-01-01', DELHI, year.length)).toEqual(year);
});

test('in the polar night festivals stay and vrats are left out', () => {
  const found = observancesBetween({ from: '2027-01-01', to: '2027-01-14' }, { place: TROMSO, remote: [] });
  expect(found.map(({ key }) => key)).toEqual(['lohri']);
});

test('coverage is this year and the next, and rolls forward', () => {
  const dates = ['2026-12-31', '2027-01-01', '2028-12-31', '2029-01-01'];
  expect(dates.map((date) => isCovered(date, '2027-12-31'))).toEqual([false, true, true, false]);
  expect(dates.map((date) => isCovered(date, '2028-01-01'))).toEqual([false, false, true, true]);
});

describe('Chhath', () => {
  test('in Patna in 2027', () => {
    const days = chhathIn(2027, { place: PATNA, remote: [] }).map(({ step, date, keyTime }) => [
      step,
      date,
      keyTime && clock(keyTime),
    ]);
    expect(days).toEqual([
      [1, '2027-11-02', null],
      [2, '2027-11-03', null],
      [3, '2027-11-04', '17:07'],
      [4, '2027-11-05', '06:00'],
    ]);
  });

  test('has four days in every year', () => {
    for (let year = 1900; year <= 2100; year += 1)
      expect(new Set(chhathIn(year, DELHI).map(({ date }) => date)).size).toBe(4);
  });

  test('moves on to next year once it is over', () => {
    expect([nextChhathYear('2027-11-05', DELHI), nextChhathYear('2027-11-06', DELHI)]).toEqual([2027, 2028]);
  });
});
