import * as v from 'valibot';
import type { Day, DayElement } from '@/lib/engine';
import { tithiName, WORDS } from '@/lib/i18n';
import { instantSchema, type Schema } from './format';

const instant = v.pipe(instantSchema, v.transform(Date.parse));
const count = (first: number, last: number): Schema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(first), v.maxValue(last));

function elementSchema(cycle: number): Schema<DayElement> {
  const shape = { index: count(1, cycle), endsAt: instant };
  return v.object({ ...shape, following: v.array(v.object(shape)) });
}

const daySchema: Schema<Day> = v.object({
  date: v.string(),
  weekday: count(0, 6),
  sunrise: instant,
  sunset: instant,
  nextSunrise: instant,
  moonrise: v.nullable(instant),
  tithi: elementSchema(30),
  paksh: v.picklist(['Shukla', 'Krishna']),
  nakshatra: elementSchema(27),
  yog: elementSchema(27),
  karan: elementSchema(60),
  month: v.object({ amanta: count(1, 12), purnimanta: count(1, 12), adhik: v.boolean(), kshaya: v.boolean() }),
  samvat: v.object({ vikram: v.number(), shaka: v.number() }),
});

const INSTANT_FIELDS = new Set(['sunrise', 'sunset', 'nextSunrise', 'moonrise', 'endsAt']);

/** A DayPanchang: the day with ISO strings for its instants, and its tithi's name. */
export function toStoredDay(day: Day): unknown {
  const named = { ...day, tithi: { ...day.tithi, name: tithiName(WORDS.en, day.tithi.index) } };
  const withIsoStrings = (key: string, value: unknown): unknown =>
    INSTANT_FIELDS.has(key) && typeof value === 'number' ? new Date(value).toISOString() : value;
  return JSON.parse(JSON.stringify(named, withIsoStrings));
}

export const fromStoredDay = (stored: unknown): Day | undefined => {
  const result = v.safeParse(daySchema, stored);
  return result.success ? result.output : undefined;
};
