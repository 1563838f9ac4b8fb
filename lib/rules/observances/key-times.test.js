import { computeDay } from '@/lib/engine';
import lagnas from '@/tests/fixtures/ephemeris-vrishabha.json';
import { clock, clockRange, ist, istText, NEW_DELHI, problemOf, TROMSO } from '@/tests/support/examples';
import { festivalsIn } from './festivals';
import { keyTimesOf, pujaWindowsOf } from './key-times';
import { overlapsOfPrescribed } from './prescribed';

const windowOf = (key, date, kind = 'puja', place = NEW_DELHI) =>
  pujaWindowsOf(key, date, place).find((window) => window.kind === kind);
const festival = (key, year = 2027) => festivalsIn(year).find((each) => each.key === key);

test.each([
  ['diwali', '2027-10-29', '18:35–19:07'],
  ['ganesh-chaturthi', '2027-09-04', '11:04–12:26'],
  ['karwa-chauth', '2027-10-18', '17:49–19:04'],
  ['holika-dahan', '2027-03-21', '18:33–20:55'],
])('the puja of %s on %s is %s in New Delhi', (key, date, times) => {
  expect(pujaWindowsOf(key, date, NEW_DELHI)[0].kind).toBe('puja');
  expect(clockRange(windowOf(key, date))).toBe(times);
});

test.each([
  ['diwali', 'puja', '2022-10-24', '2022-10-24 18:53', '2022-10-24 20:16'],
  ['maha-shivaratri', 'puja', '2024-03-08', '2024-03-09 00:07', '2024-03-09 00:56'],
  ['dussehra', 'puja', '2024-10-12', '2024-10-12 14:03', '2024-10-12 14:49'],
  ['durga-ashtami', 'sandhi', '2020-10-24', '2020-10-24 06:34', '2020-10-24 07:22'],
  ['holika-dahan', 'puja', '2024-03-24', '2024-03-24 23:13', '2024-03-25 00:27'],
])(
  '%s’s %s on %s is within two minutes of Drik Panchang’s, as newspapers quoted it',
  (key, kind, date, opens, closes) => {
    const { start, end } = windowOf(key, date, kind);
    expect(Math.max(Math.abs(start - ist(opens)), Math.abs(end - ist(closes)))).toBeLessThan(125_000);
  },
);

test('Vrishabha lagna is within a second of Swiss Ephemeris', () => {
  for (const { date, lat, lon, span } of lagnas) {
    const { start, end } = windowOf('diwali', date, 'vrishabha', { lat, lon });
    expect(Math.max(Math.abs(start - span[0]), Math.abs(end - span[1]))).toBeLessThan(1000);
  }
});

test('a window that its tithi misses stands whole, and says so', () => {
  const dayLate = pujaWindowsOf('diwali', '2027-10-30', NEW_DELHI);
  const { start, end } = dayLate.find(({ kind }) => kind === 'pradosh');
  expect(dayLate[0]).toMatchObject({ start, end, missesTithi: true });
});

test('Holika Dahan says when it lies in Bhadra, which is that night’s Vishti karan', () => {
  const vishti = computeDay('2027-03-21', NEW_DELHI).karan.following.find(({ index }) => index === 29);
  expect(windowOf('holika-dahan', '2027-03-21').inBhadra).toBe(true);
  expect(windowOf('holika-dahan', '2027-03-21', 'bhadra').end).toBeCloseTo(vishti.endsAt, -3);
});

test('Holika Dahan takes Bhadra’s tail when Bhadra outlasts mid-night and the tail does not', () => {
  const { start, end } = windowOf('holika-dahan', '2022-03-17', 'punchha');
  expect(windowOf('holika-dahan', '2022-03-17')).toEqual({ kind: 'puja', moment: 'holikaDahan', start, end });
});

test('the rakhi waits for Bhadra, even past pradosh', () => {
  const { start, end } = windowOf('raksha-bandhan', '2023-08-30');
  const { sunset, nextSunrise } = computeDay('2023-08-30', NEW_DELHI);
  expect([start, clock(end)]).toEqual([
    windowOf('raksha-bandhan', '2023-08-30', 'bhadra').end,
    clock((sunset + nextSunrise) / 2),
  ]);
});

test('Maha Shivaratri’s four prahars fill the night', () => {
  const prahars = pujaWindowsOf('maha-shivaratri', '2027-03-06', NEW_DELHI).filter(({ kind }) => kind === 'prahar');
  const { sunset, nextSunrise } = computeDay('2027-03-06', NEW_DELHI);
  expect([...prahars.map(({ start }) => start), nextSunrise]).toEqual([sunset, ...prahars.map(({ end }) => end)]);
  expect(prahars).toHaveLength(4);
});

test('Makar’s punya kaal waits for the morning where the Sun has set before the sankranti', () => {
  const dibrugarh = { lat: 27.47, lon: 94.91 };
  const late = Array.from({ length: 60 }, (_, i) => festival('makar-sankranti', 2000 + i)).find(
    ({ date, sankranti }) => sankranti > computeDay(date, dibrugarh).sunset,
  );
  expect(keyTimesOf(late, dibrugarh)[0].start).toBeCloseTo(computeDay(late.date, dibrugarh).nextSunrise, -3);
});

test('Karwa Chauth leads with moonrise, and Ahoi with the stars', () => {
  const [moonrise, puja] = keyTimesOf(festival('karwa-chauth'), NEW_DELHI);
  expect([moonrise.moment, istText(moonrise.start), puja.moment]).toEqual(['moonrise', '2027-10-18 19:30', 'puja']);
  expect(keyTimesOf(festival('ahoi-ashtami'), NEW_DELHI)[0].moment).toBe('stars');
});

test('a window keeps its times in Rahukaal, and reports the overlap', () => {
  // Friday's Rahukaal ends at midday, and Sunday's comes at the end of the day.
  const friday = windowOf('ram-navami', '2027-04-16');
  expect(overlapsOfPrescribed(friday, NEW_DELHI)).toMatchObject([{ period: 'rahukaal', covers: 'start' }]);
  expect(overlapsOfPrescribed(windowOf('ram-navami', '2025-04-06'), NEW_DELHI)).toEqual([]);
});

test('with no sunrise there are no times, and bad input is refused', () => {
  expect(keyTimesOf(festival('sakat-chauth', 2028), { ...TROMSO, lat: 78.22 })).toEqual([]);
  expect(pujaWindowsOf('no-such-day', '2027-10-29', NEW_DELHI)).toEqual([]);
  const asks = [
    ['2027-02-30', NEW_DELHI],
    ['2027-10-29', { lat: 91, lon: 0 }],
    ['2027-12-21', TROMSO],
  ];
  expect(asks.map((ask) => problemOf(() => pujaWindowsOf('diwali', ...ask)))).toEqual([
    'invalid-date',
    'invalid-place',
    'no-sunrise',
  ]);
});
