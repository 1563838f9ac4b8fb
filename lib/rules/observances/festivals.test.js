import { NEW_DELHI, PATNA, problemOf, TROMSO } from '@/tests/support/examples';
import { DEFAULT_HOUSEHOLD } from '../household';
import { festivalsIn, vratsIn } from './festivals';

const MIRZAPUR = { lat: 25.14, lon: 82.57 };
const NEW_JERSEY = { lat: 40.52, lon: -74.41 };

const datesOf = (key, occurrences) => occurrences.filter((each) => each.key === key).map(({ date }) => date);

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

/** Dates that Drik Panchang gives for 2023. */
const FURTHER = {
  'ganga-saptami': '04-27',
  'narasimha-jayanti': '05-04',
  'vat-purnima': '06-03',
  'sawan-shivaratri': '07-15',
  varalakshmi: '08-25',
  onam: '08-29',
  'vishwakarma-puja': '09-17',
  'kali-puja': '11-12',
  'gita-jayanti': '12-22',
};

test.each([2027, 2028])('the festivals of %i', (year) => {
  const found = festivalsIn(year);
  for (const [key, dates] of Object.entries(DATES)) {
    expect([key, ...datesOf(key, found)]).toEqual([key, `${year}-${dates[year - 2027]}`]);
  }
});

test.each(Object.entries(FURTHER))('%s was on %s in 2023', (key, date) => {
  expect(datesOf(key, festivalsIn(2023))).toEqual([`2023-${date}`]);
});

test('every year of 1900–2100 has each festival once, through adhik and kshaya months', () => {
  const keysIn = (year) =>
    festivalsIn(year)
      .map(({ key }) => key)
      .sort();
  const keys = keysIn(2027);
  // The first release's 53, 34 more, and three more days of Chaiti Chhath.
  expect(new Set(keys).size).toBe(90);
  for (let year = 1900; year <= 2100; year += 1) expect([year, ...keysIn(year)]).toEqual([year, ...keys]);
});

test('Ganga Dussehra keeps to an adhik Jyeshtha', () => {
  expect(datesOf('ganga-dussehra', festivalsIn(2026))[0]).toMatch(/^2026-05-2/);
});

test('Smartas kept Janmashtami a day before Vaishnavas in 2025, as Drik Panchang gives', () => {
  const on = (tradition) => datesOf('janmashtami', festivalsIn(2025, NEW_DELHI, tradition))[0];
  expect(['smarta', 'vaishnava', 'iskcon'].map(on)).toEqual(['2025-08-15', '2025-08-16', '2025-08-16']);
});

test('Gita Jayanti goes with the household’s fast', () => {
  const on = (tradition) => datesOf('gita-jayanti', festivalsIn(2023, NEW_DELHI, tradition))[0];
  expect([on(null), on('vaishnava')]).toEqual(['2023-12-22', '2023-12-23']);
});

test('in India a festival keeps the national date, and abroad it is worked for the place under the same id', () => {
  expect(datesOf('chhath', festivalsIn(2025, PATNA))).toEqual(['2025-10-27']);
  expect(festivalsIn(2027, NEW_JERSEY).find(({ key }) => key === 'diwali')).toMatchObject({
    id: '2027-10-29_diwali',
    date: '2027-10-28',
    keepsDate: true,
  });
});

test('Tonga and Samoa keep the dates of Fiji’s side of 180°', () => {
  const places = [
    { lat: -18.14, lon: 178.44 },
    { lat: -21.14, lon: -175.2 },
    { lat: -13.83, lon: -171.77 },
  ];
  expect(places.flatMap((place) => datesOf('diwali', festivalsIn(2027, place)))).toEqual(Array(3).fill('2027-10-29'));
});

test('where the Sun does not rise, a festival takes the national date', () => {
  expect(datesOf('lohri', festivalsIn(2027, TROMSO))).toEqual(['2027-01-14']);
});

describe('monthly vrats', () => {
  test('coverage within a minute is a tie, so Mirzapur’s Pradosh is on the day that Drik Panchang gives', () => {
    expect(datesOf('krishna-pradosh', vratsIn(2023, MIRZAPUR))).toContain('2023-07-14');
  });

  test('the Purnima fast parts from the day of bathing twice in 2027', () => {
    const vrats = vratsIn(2027, NEW_DELHI);
    const bathing = datesOf('purnima', vrats);
    expect(datesOf('purnima-vrat', vrats).filter((date) => !bathing.includes(date))).toEqual([
      '2027-08-16',
      '2027-11-13',
    ]);
  });

  test('there are twelve sankrantis, and one after sunset counts for the next day', () => {
    const sankrantis = vratsIn(2027, NEW_DELHI).filter(({ monthly }) => monthly === 'sankranti');
    expect(new Set(sankrantis.map(({ key }) => key)).size).toBe(12);
    expect(datesOf('makar-sankranti', sankrantis)).toEqual(['2027-01-15']);
  });

  test('Karka’s stays on its own day when it comes in the night', () => {
    expect(datesOf('karka-sankranti', vratsIn(2023, NEW_DELHI))).toEqual(['2023-07-16']);
  });

  test('Sawan’s Mondays follow the month system', () => {
    const mondays = (months) =>
      datesOf('sawan-somvar', vratsIn(2027, NEW_DELHI, { ...DEFAULT_HOUSEHOLD, months })).map((date) => date.slice(5));
    expect(mondays('purnimanta')).toEqual(['07-19', '07-26', '08-02', '08-09', '08-16']);
    expect(mondays('amanta')).toEqual(['08-09', '08-16', '08-23', '08-30']);
  });
});

test('a bad year or place is refused', () => {
  const problems = [
    () => festivalsIn(1899),
    () => vratsIn(2101, NEW_DELHI),
    () => festivalsIn(2027, { lat: NaN, lon: 0 }),
  ];
  expect(problems.map(problemOf)).toEqual(['date-out-of-range', 'date-out-of-range', 'invalid-place']);
});
