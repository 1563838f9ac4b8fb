import * as v from 'valibot';
import { attempt, checkDate } from '@/lib/engine';

/** Raise it with any change to a stored shape, and migrate the older ones in `decode`. */
const FORMAT_VERSION = 1;

export type Schema<T> = v.GenericSchema<unknown, T>;

/** Keeps what is sound, so that one bad field or record costs no other. */
export type Salvage = {
  field<T>(schema: Schema<T>, value: unknown, fallback: T): T;
  fields(value: unknown): Record<string, unknown>;
  records<T>(schema: Schema<T>, value: unknown): T[];
};

export type Format<T> = { name: string; empty(): T; read(data: unknown, salvage: Salvage): T };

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

export const encode = (data: unknown): string => JSON.stringify({ version: FORMAT_VERSION, data });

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
  const value = format.read(envelope.data, {
    field,
    fields: (object) => field(v.record(v.string(), v.unknown()), object, {}),
    records: <Item>(schema: Schema<Item>, list: unknown) =>
      field(v.array(v.unknown()), list, []).flatMap((item) => field<Item | null>(schema, item, null) ?? []),
  });
  return { value, trouble: envelope.version > FORMAT_VERSION ? 'newer' : isDamaged ? 'damaged' : null };
}
