import * as fc from 'fast-check';

export const NEW_DELHI = { lat: 28.64, lon: 77.22 };
export const PATNA = { lat: 25.59, lon: 85.14 };
export const TROMSO = { lat: 69.65, lon: 18.96 };

/** "2027-01-07 14:00" in IST, as an instant. */
export const ist = (text) => Date.parse(`${text.replace(' ', 'T')}+05:30`);

/** An instant as "2027-01-07 14:00" in IST, to the nearest minute. */
export const istText = (instant) => new Date(instant + 19_830_000).toISOString().slice(0, 16).replace('T', ' ');
export const clock = (instant) => istText(instant).slice(11);
export const clockRange = ({ start, end }) => `${clock(start)}–${clock(end)}`;

export const seeded = (numRuns) => ({ seed: 2084, numRuns });

const degrees = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
export const anyPlace = fc.record({ lat: degrees(-60, 60), lon: degrees(-180, 180) });
export const anyInstant = fc.noBias(fc.integer({ min: ist('1900-01-03 00:00'), max: ist('2100-12-20 00:00') }));
export const anyDate = anyInstant.map((instant) => istText(instant).slice(0, 10));

export function problemOf(work) {
  try {
    work();
  } catch (error) {
    return error.code ?? error.problem ?? error;
  }
  return 'no error';
}
