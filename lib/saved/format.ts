import * as z from 'zod/mini';
import { attempt, checkDate } from '@/lib/engine';

/** Raise it with any change to a stored shape, and migrate the older ones in `decode`. */
export const FORMAT_VERSION = 1;

/** Keeps what is sound, so that one bad field or record costs no other. */
export type Salvage = {
  field<T>(schema: z.ZodMiniType<T>, value: unknown, fallback: T): T;
  fields(value: unknown): Record<string, unknown>;
  records<T>(schema: z.ZodMiniType<T>, value: unknown): T[];
};

export type Format<T> = { name: string; empty(): T; read(data: unknown, salvage: Salvage): T };

export type Decoded<T> = { value: T; trouble: 'damaged' | 'newer' | null };

export const dateSchema = z.string().check(z.refine((date) => !attempt(() => checkDate(date)).problem));
export const instantSchema = z.iso.datetime();

const envelopeSchema = z.object({ version: z.int().check(z.positive()), data: z.unknown() });

export const encode = (data: unknown): string => JSON.stringify({ version: FORMAT_VERSION, data });

function envelopeOf(text: string): z.infer<typeof envelopeSchema> | undefined {
  try {
    return envelopeSchema.parse(JSON.parse(text));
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
    const result = schema.safeParse(value);
    isDamaged ||= !result.success;
    return result.success ? result.data : fallback;
  };
  const value = format.read(envelope.data, {
    field,
    fields: (object) => field(z.record(z.string(), z.unknown()), object, {}),
    records: <Item>(schema: z.ZodMiniType<Item>, list: unknown) =>
      field(z.array(z.unknown()), list, []).flatMap((item) => field<Item | null>(schema, item, null) ?? []),
  });
  return { value, trouble: envelope.version > FORMAT_VERSION ? 'newer' : isDamaged ? 'damaged' : null };
}
