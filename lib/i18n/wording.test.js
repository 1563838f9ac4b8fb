import { ist } from '@/tests/support/examples';
import { dateAndTime, duration, karanName, monthName, time, timeRange, tithiName, WORDS } from '.';

const { en, hi } = WORDS;
const span = (from, to) => ({ start: ist(from), end: ist(to) });

test.each([
  ['13:45:29', '1:45 PM', 'दोपहर 1:45'],
  ['00:05:00', '12:05 AM', '6 जनवरी की देर रात 12:05'],
  ['11:59:30', '12:00 PM', 'दोपहर 12:00'],
  ['07:15:00', '7:15 AM', 'सुबह 7:15'],
  ['17:39:00', '5:39 PM', 'शाम 5:39'],
  ['23:59:40', '12:00 AM, 8 Jan', '7 जनवरी की देर रात 12:00'],
])('%s is said as %s and %s', (clock, english, hindi) => {
  expect([en, hi].map((t) => time(t, ist(`2027-01-07 ${clock}`), '2027-01-07'))).toEqual([english, hindi]);
});

test('IST is a fixed offset, in wartime too', () => {
  expect(time(en, Date.parse('1943-06-01T00:00:00Z'))).toBe('5:30 AM');
});

test.each([
  [span('2027-01-07 13:45', '2027-01-07 15:03'), '1:45 – 3:03 PM'],
  [span('2027-01-07 11:10', '2027-01-07 12:28'), '11:10 AM – 12:28 PM'],
  [span('2027-01-07 22:36', '2027-01-08 00:19'), '10:36 PM – 12:19 AM, 8 Jan'],
  [span('2027-01-08 02:02', '2027-01-08 03:45'), '2:02 – 3:45 AM, 8 Jan'],
  [span('2027-01-07 13:45:01', '2027-01-07 13:45:20'), '1:45 PM'],
  [{ ...span('2027-01-07 07:14:11', '2027-01-07 07:15:30'), hasSeconds: true }, '7:14:11 – 7:15:30 AM'],
])('range %# reads as expected', (range, text) => {
  expect(timeRange(en, range, '2027-01-07')).toBe(text);
});

test('in Hindi, the hours before 4 AM belong to the night before', () => {
  const range = (from, to) => timeRange(hi, span(from, to), '2027-01-07');
  expect([
    time(hi, ist('2027-01-08 01:54'), '2027-01-07'),
    time(hi, ist('2027-01-08 04:00'), '2027-01-07'),
    dateAndTime(hi, ist('2027-01-08 01:54')),
    range('2027-01-07 22:36', '2027-01-08 00:19'),
    range('2027-01-08 02:02', '2027-01-08 03:45'),
    range('2027-01-08 03:45', '2027-01-08 05:28'),
  ]).toEqual([
    '7 जनवरी की देर रात 1:54',
    '8 जनवरी, सुबह 4:00',
    'गुरु 7 जनवरी की देर रात 1:54',
    'रात 10:36 – देर रात 12:19',
    '7 जनवरी की देर रात 2:02 – 3:45',
    '7 जनवरी की देर रात 3:45 से 8 जनवरी, सुबह 5:28 तक',
  ]);
});

test('a duration agrees with its rounded ends', () => {
  expect(
    ['10:52:20', '11:00:00', '12:18:00'].map((end) => duration(en, span('2027-01-07 09:59:40', `2027-01-07 ${end}`))),
  ).toEqual(['52 min', '1 h', '2 h 18 min']);
});

test('tithis, karans and months have their names', () => {
  expect([1, 15, 16, 29, 30].map((index) => tithiName(en, index))).toEqual([
    'Shukla Pratipada',
    'Purnima',
    'Krishna Pratipada',
    'Krishna Chaturdashi',
    'Amavasya',
  ]);
  expect([1, 2, 8, 9, 57, 58, 60].map((index) => karanName(en, index))).toEqual([
    'Kimstughna',
    'Bava',
    'Vishti (Bhadra)',
    'Bava',
    'Vishti (Bhadra)',
    'Shakuni',
    'Naga',
  ]);
  expect([
    monthName(en, { amanta: 3, adhik: true }, 'amanta'),
    monthName(en, { amanta: 10, kshaya: true }, 'amanta'),
  ]).toEqual(['Adhik Jyeshtha', 'Paush–Magh (kshaya)']);
  for (const { panchang } of [en, hi]) {
    expect([panchang.tithis, panchang.nakshatras, panchang.yogs, panchang.months].map((list) => list.length)).toEqual([
      14, 27, 27, 12,
    ]);
  }
});

test('the Hindi catalogue holds no English but the names that it credits', () => {
  const stringsOf = (value) =>
    typeof value === 'function'
      ? [String(value(1, 1, 1))]
      : typeof value === 'string'
        ? [value]
        : Object.values(value).flatMap(stringsOf);
  const credits = hi.settings.aboutSections[3][1];
  expect(
    stringsOf({ ...hi, language: '' }).filter((text) => /[a-z]/i.test(text.replace('UTF-8', '')) && text !== credits),
  ).toEqual([]);
});
