import { Allow, parse as parsePartial } from 'partial-json';
import * as v from 'valibot';
import { attempt, checkDate } from '@/lib/engine';

export type Schema<T> = v.GenericSchema<unknown, T>;

/** A loss that has a message of its own is named, and any other is damage. */
export type Loss = 'damaged' | 'unknown-tradition';

/** Keeps what is sound, so that one bad field or record costs no other. */
export type Salvage = {
  field<T>(schema: Schema<T>, value: unknown, fallback: T, loss?: Loss): T;
  fields(value: unknown): Record<string, unknown>;
  records<T>(schema: Schema<T>, value: unknown): T[];
};

/** Turns one version's data into the next version's. The data is unchecked, and `read` checks the result. */
export type Migration = (data: unknown, salvage: Salvage) => unknown;

export type Format<T> = {
  name: string;
  /** The first leads from version 1 to 2, and so on. Add one with any change to the stored shape. */
  migrations?: Migration[];
  /** Each of its lists is one choice, so a list that was cut short is lost rather than kept in part. */
  hasOnlyWholeLists?: boolean;
  empty(): T;
  read(data: unknown, salvage: Salvage): T;
};

export type Decoded<T> = { value: T; trouble: Loss | 'newer' | null };

export const dateSchema = v.pipe(
  v.string(),
  v.check((date) => !attempt(() => checkDate(date)).problem),
);
export const instantSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

const envelopeSchema = v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)), data: v.unknown() });

export const versionOf = ({ migrations = [] }: Format<unknown>): number => migrations.length + 1;

export const encode = <T>(format: Format<T>, data: T): string => JSON.stringify({ version: versionOf(format), data });

type Envelope = v.InferOutput<typeof envelopeSchema>;

function envelopeOf(parse: () => unknown): Envelope | undefined {
  try {
    return v.parse(envelopeSchema, parse());
  } catch {
    return undefined;
  }
}

export function decode<T>(format: Format<T>, text: string | null): Decoded<T> {
  if (text === null) return { value: format.empty(), trouble: null };
  const whole = envelopeOf(() => JSON.parse(text));
  // Of a text cut short, no half-written string or number is kept: 25.5 would pass for a latitude of 25.59.
  const allowed = format.hasOnlyWholeLists ? Allow.OBJ : Allow.COLLECTION;
  const envelope = whole ?? envelopeOf(() => parsePartial(text, allowed));
  if (!envelope) return { value: format.empty(), trouble: 'damaged' };

  const losses = new Set<Loss>(whole ? [] : ['damaged']);
  const field: Salvage['field'] = (schema, value, fallback, loss = 'damaged') => {
    const result = v.safeParse(schema, value);
    if (!result.success) losses.add(loss);
    return result.success ? result.output : fallback;
  };
  const salvage: Salvage = {
    field,
    fields: (object) => field(v.record(v.string(), v.unknown()), object, {}),
    records: <Item>(schema: Schema<Item>, list: unknown) =>
      field(v.array(v.unknown()), list, []).flatMap((item) => field<Item | null>(schema, item, null) ?? []),
  };
  const migrations = format.migrations?.slice(envelope.version - 1) ?? [];
  const current = migrations.reduce((data, migrate) => migrate(data, salvage), envelope.data);
  const value = format.read(current, salvage);
  if (envelope.version > versionOf(format)) return { value, trouble: 'newer' };
  return { value, trouble: losses.has('damaged') ? 'damaged' : ([...losses][0] ?? null) };
}
