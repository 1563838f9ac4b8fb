import * as z from 'zod/mini';
import { type Day, type DayElement, ENGINE_REVISION } from '@/lib/engine';
import { tithiName, WORDS } from '@/lib/i18n';
import type { Format } from './format';

const instant = z.pipe(z.iso.datetime(), z.transform(Date.parse));
const count = (first: number, last: number): z.ZodMiniInt => z.int().check(z.gte(first), z.lte(last));

function elementSchema(cycle: number): z.ZodMiniType<DayElement> {
  const shape = { index: count(1, cycle), endsAt: instant };
  return z.object({ ...shape, following: z.array(z.object(shape)) });
}

const daySchema: z.ZodMiniType<Day> = z.object({
  date: z.string(),
  weekday: count(0, 6),
  sunrise: instant,
  sunset: instant,
  nextSunrise: instant,
  moonrise: z.nullable(instant),
  tithi: elementSchema(30),
  paksh: z.enum(['Shukla', 'Krishna']),
  nakshatra: elementSchema(27),
  yog: elementSchema(27),
  karan: elementSchema(60),
  month: z.object({ amanta: count(1, 12), purnimanta: count(1, 12), adhik: z.boolean(), kshaya: z.boolean() }),
  samvat: z.object({ vikram: z.int(), shaka: z.int() }),
});

const INSTANT_FIELDS = new Set(['sunrise', 'sunset', 'nextSunrise', 'moonrise', 'endsAt']);

/** A DayPanchang: the day with ISO strings for its instants, and its tithi's name. */
export function toStoredDay(day: Day): unknown {
  const named = { ...day, tithi: { ...day.tithi, name: tithiName(WORDS.en, day.tithi.index) } };
  const withIsoStrings = (key: string, value: unknown): unknown =>
    INSTANT_FIELDS.has(key) && typeof value === 'number' ? new Date(value).toISOString() : value;
  return JSON.parse(JSON.stringify(named, withIsoStrings));
}

export const fromStoredDay = (stored: unknown): Day | undefined => daySchema.safeParse(stored).data;

/** Each day is checked when it is first wanted, not at start. */
export type SavedDays = { engine: string; days: Record<string, unknown> };

export const DAYS: Format<SavedDays> = {
  name: 'days',
  empty: () => ({ engine: ENGINE_REVISION, days: {} }),
  read(data, { fields }) {
    const { engine, days } = fields(data);
    return engine === ENGINE_REVISION ? { engine, days: fields(days) } : DAYS.empty();
  },
};
