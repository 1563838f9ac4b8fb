import * as fc from 'fast-check';
import { seeded } from '@/tests/support/examples';
import { savedFamily } from '@/tests/support/saved-settings';
import { familyCopyOf, missingDays, readFamilyCopy } from './family-copy';

const daysOf = (...entries) => JSON.parse(savedFamily(entries)).data;
const DAYS = daysOf(
  { name: 'पिताजी', origin: { date: '2019-03-12', time: '14:05' } },
  { name: 'Ma; "Amma", \\ <b>🪔</b>\ufffd', kind: 'birthday', month: 3, adhik: true, tithi: 30 },
);
const COPY = familyCopyOf(DAYS);
const edited = (change) => JSON.stringify({ ...JSON.parse(COPY), ...change });
const escaped = (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`;

test.each([
  ['as saved', COPY],
  ['with a byte-order mark', `\ufeff${COPY}`],
  ['with Windows line ends', COPY.replace(/\n/g, '\r\n')],
  ['with old Mac line ends', COPY.replace(/\n/g, '\r')],
  ['with tabs and blank lines', `\n\n${COPY.replace(/^ +/gm, '\t')}\n\n`],
  ['on one line', COPY.replace(/\n */g, '')],
  ['with its letters escaped', COPY.replace(/[^\0-\x7f]/g, escaped)],
  [
    'with its keys sorted',
    JSON.stringify(JSON.parse(COPY), [...new Set(COPY.match(/\w+(?=":)/g))].sort()).replace(/\ufffd/, escaped),
  ],
])('a copy %s reads the same', (_, text) => {
  expect(readFamilyCopy(text)).toEqual(DAYS);
});

test.each([
  ['cut short', COPY.slice(0, COPY.indexOf('Amma')), 'damaged'],
  ['with a tithi that does not exist', COPY.replace('"tithi": 30', '"tithi": 31'), 'damaged'],
  ['with no list', edited({ data: null }), 'damaged'],
  ['from a newer version', edited({ version: 2, data: { people: [] } }), 'newer'],
  ['that is empty', '', 'other-kind'],
  ['of another app', '{"version":1,"data":[]}', 'other-kind'],
  ['that is a calendar', 'BEGIN:VCALENDAR\r\nEND:VCALENDAR', 'other-kind'],
  ['in UTF-16', Buffer.from(`\ufeff${COPY}`, 'utf16le').toString(), 'encoding'],
  ['in Windows-1252', Buffer.from(familyCopyOf(daysOf({ name: 'Zoë' })), 'latin1').toString(), 'encoding'],
])('a file %s is refused', (_, text, problem) => {
  expect(readFamilyCopy(text)).toBe(problem);
});

test('no copy that is cut short restores in part', () => {
  const cuts = Array.from({ length: COPY.trim().length }, (_, length) => readFamilyCopy(COPY.slice(0, length)));
  expect(new Set(cuts)).toEqual(new Set(['other-kind', 'damaged']));
});

test('an entry edited since, or typed in again, is not doubled', () => {
  const [father, mother] = DAYS;
  expect(missingDays([{ ...father, name: 'Babuji' }], DAYS)).toEqual([mother]);
  expect(missingDays([{ ...mother, id: 'typed again', name: mother.name.toUpperCase() }], DAYS)).toEqual([father]);
  expect(missingDays([], [father, mother, father])).toEqual(DAYS);
});

test('restoring into an empty phone gives back every entry, and restoring again adds none', () => {
  const entry = fc.record({ name: fc.constantFrom('Ma', 'दादी'), tithi: fc.integer({ min: 1, max: 3 }) });
  const property = fc.property(fc.array(entry), fc.nat(5), (entries, keptCount) => {
    const days = daysOf(...entries);
    const copy = readFamilyCopy(familyCopyOf(days));
    expect(missingDays([], copy)).toEqual(days);
    const kept = days.slice(0, keptCount);
    expect(missingDays([...kept, ...missingDays(kept, copy)], copy)).toEqual([]);
  });
  fc.assert(property, seeded(100));
});
