import * as v from 'valibot';
import { attempt, checkDate } from '@/lib/engine';

export type Schema<T> = v.GenericSchema<unknown, T>;

/** Keeps what is sound, so that one bad field or record costs no other. */
export type Salvage = {
  field<T>(schema: Schema<T>, value: unknown, fallback: T): T;
  fields(value: unknown): Record<string, unknown>;
  records<T>(schema: Schema<T>, value: unknown): T[];
};

/** Turns one version's data into the next version's. The data is unchecked, and `read` checks the result. */
export type Migration = (data: unknown, salvage: Salvage) => unknown;

export type Format<T> = {
  name: string;
  /** The first leads from version 1 to 2, and so on. Add one with any change to the stored shape. */
  migrations?: Migration[];
  empty(): T;
  read(data: unknown, salvage: Salvage): T;
};

export type Decoded<T> = { value: T; trouble: 'damaged' | 'newer' | null };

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

function envelopeOf(text: string): v.InferOutput<typeof envelopeSchema> | undefined {
  try {
    return v.parse(envelopeSchema, JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function decode<T>(format: Format<T>, text: string | null): Decoded<T> {
  if (text === null) return { value: format.empty(), trouble: null };
  const envelope = envelopeOf(text);
  if (!envelope) return { value: format.empty(), trouble: 'damaged' };

  let isDamaged = false;
  const field: Salvage['field'] = (schema, value, fallback) => {
    const result = v.safeParse(schema, value);
    isDamaged ||= !result.success;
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
  return { value, trouble: envelope.version > versionOf(format) ? 'newer' : isDamaged ? 'damaged' : null };
}
