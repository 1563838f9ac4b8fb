import { execFileSync } from 'node:child_process';
import { buildSync } from 'esbuild';

const PROGRAM = `
  import { computeDay } from './lib/engine';
  import { keyTimings, longDate, WORDS } from './lib/i18n';
  import { ekadashisIn, festivalsIn, findTimes, rahukaalOf, verdictAt } from './lib/rules';
  const place = { lat: 28.64, lon: 77.22, nameEn: 'New Delhi' };
  const days = ['1900-01-01', '1943-06-01', '2027-03-14', '2027-11-07', '2100-12-31'].map((date) => computeDay(date, place));
  const results = [
    days.map((day) => [day, longDate(WORDS.en, day.date), keyTimings(WORDS.en, day, rahukaalOf(day)), verdictAt(day.sunset, place)]),
    findTimes(days[2].sunrise, place, 45, { from: '10:00', to: '18:00' }),
    ekadashisIn(2027, place),
    festivalsIn(2027),
  ];
  console.log(JSON.stringify({ offset: new Date(2027, 0).getTimezoneOffset(), results }));
`;

test('results are identical in UTC, Los Angeles and Kolkata', () => {
  const [{ text }] = buildSync({
    stdin: { contents: PROGRAM, resolveDir: '.' },
    bundle: true,
    write: false,
  }).outputFiles;
  const run = (TZ) => JSON.parse(execFileSync(process.execPath, { input: text, env: { TZ } }));
  const [utc, ...others] = ['UTC', 'America/Los_Angeles', 'Asia/Kolkata'].map(run);
  expect(others).toEqual([480, -330].map((offset) => ({ offset, results: utc.results })));
});
