import ICAL from 'ical.js';
import { observanceById, observancesBetween } from '@/lib/calendar';
import { WORDS } from '@/lib/i18n';
import { cityById, gpsLocation } from '@/lib/places/locations';
import { DEFAULT_HOUSEHOLD } from '@/lib/rules';
import { ist } from '@/tests/support/examples';
import { savedFamily } from '@/tests/support/saved-settings';
import { calendarFileOf } from './calendar-file';

const DELHI = { place: cityById('new-delhi'), remote: [] };
const NOW = ist('2027-01-06 09:00');
const following = (tradition, calendar = DELHI) => ({ ...calendar, household: { ...DEFAULT_HOUSEHOLD, tradition } });

function textOf(from, to, calendar = DELHI, { t = WORDS.en, now = NOW, only = () => true } = {}) {
  const occurrences = observancesBetween({ from, to }, calendar).filter(only);
  return calendarFileOf(t, occurrences, calendar.place, now);
}

/** As ical.js reads them: a whole day as its date, and any other time as an instant. */
function eventsIn(text) {
  const valueOf = (time) => (time.isDate ? time.toString() : time.toUnixTime() * 1000);
  return new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((component) => {
    const { uid, summary, description, sequence, startDate, endDate } = new ICAL.Event(component);
    return { uid, summary, description, sequence, start: valueOf(startDate), end: valueOf(endDate) };
  });
}

test('Diwali is a whole day, and its puja an event at 6:35 – 7:07 PM IST', () => {
  const occurrences = [observanceById('2027-10-29_diwali', DELHI)];
  const text = calendarFileOf(WORDS.en, occurrences, DELHI.place, NOW);
  expect(eventsIn(text)).toMatchObject([
    { summary: 'Diwali', start: '2027-10-29', end: '2027-10-30', description: expect.stringContaining('New Delhi') },
    { summary: expect.stringMatching(/· Diwali$/), start: ist('2027-10-29 18:35'), end: ist('2027-10-29 19:07') },
  ]);
});

describe('an Ekadashi with two fasts', () => {
  const jaipur = { ...DELHI, place: cityById('jaipur') };
  const eventsFor = (tradition) =>
    eventsIn(textOf('2027-07-29', '2027-07-30', following(tradition, jaipur), { only: ({ fasts }) => fasts }));

  test('gives each its own day and its own Paran', () => {
    const [smarta, smartaParan, vaishnava, vaishnavaParan] = eventsFor(null);
    expect([smarta, vaishnava]).toMatchObject([
      { summary: 'Kamika Ekadashi (Smarta)', start: '2027-07-29' },
      { summary: 'Kamika Ekadashi (Vaishnava)', start: '2027-07-30' },
    ]);
    const istDateOf = (instant) => new Date(instant + 5.5 * 3600_000).toISOString().slice(0, 10);
    expect([smartaParan, vaishnavaParan].map(({ summary, start }) => [summary, istDateOf(start)])).toEqual([
      ['Paran · Kamika Ekadashi (Smarta)', '2027-07-30'],
      ['Paran · Kamika Ekadashi (Vaishnava)', '2027-07-31'],
    ]);
  });

  test.each([null, 'smarta'])('a Vaishnava who first imported as %s is left with no event of the Smartas', (first) => {
    const own = eventsFor('vaishnava');
    const inCalendar = new Map([...eventsFor(first), ...own].map((event) => [event.uid, event.start]));
    expect(new Set(inCalendar.values())).toEqual(new Set(['2027-07-30', own[1].start]));
  });
});

test('a Paran of under a second names the commonly followed window too', () => {
  const agartala = { ...DELHI, place: cityById('agartala') };
  const paran = eventsIn(textOf('2028-04-05', '2028-04-05', agartala)).find(
    ({ start }) => start === ist('2028-04-06 10:12') + 18_000,
  );
  expect(paran.description).toMatch(/^Paran 10:12:18 AM \(commonly .+ PM\)/);
});

test('ids are unique over two years, and a later file in Hindi updates the same events', () => {
  const calendar = { ...DELHI, familyDays: JSON.parse(savedFamily([{}, { kind: 'birthday' }])).data };
  const first = eventsIn(textOf('2027-01-01', '2028-12-31', calendar));
  const later = eventsIn(textOf('2027-01-01', '2028-12-31', calendar, { t: WORDS.hi, now: NOW + 60_000 }));
  expect(new Set(first.map(({ uid }) => uid)).size).toBe(first.length);
  expect(later.map(({ uid, start, end }) => [uid, start, end])).toEqual(
    first.map(({ uid, start, end }) => [uid, start, end]),
  );
  expect(later[0].sequence).toBeGreaterThan(first[0].sequence);
});

test.each(['Ma; Pa, \\n "Dadi" <b>', 'END:VEVENT', 'श्री'.repeat(15), '🪔'.repeat(60), 'அப்பா أبي'])(
  'the name %s stays text',
  (name) => {
    const familyDays = JSON.parse(savedFamily([{ name }])).data;
    const text = textOf('2027-03-13', '2027-03-13', { ...DELHI, familyDays }, { only: ({ family }) => family });
    expect(eventsIn(Buffer.from(text).toString()).map(({ summary }) => summary)).toEqual([
      `${name} · Shraddh`,
      expect.stringContaining(`· ${name} · Shraddh`),
    ]);
    expect(Math.max(...text.split('\r\n').map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  },
);

test('a GPS place’s coordinates stay out of the file', () => {
  const place = gpsLocation({ lat: 25.59, lon: 85.14 });
  const [{ description }] = eventsIn(textOf('2027-10-29', '2027-10-29', { ...DELHI, place }));
  expect(description).toContain('My location');
  expect(textOf('2027-10-29', '2027-10-29', { ...DELHI, place }).replace(/\r\n /g, '')).not.toMatch(/25\.59|85\.14/);
});
