import * as z from 'zod/mini';
import type { Observance } from '@/lib/rules';
import { dateSchema, type Format, instantSchema } from './format';

const observanceSchema = z.object({
  id: z.string(),
  nameEn: z.string(),
  nameHi: z.nullable(z.string()),
  date: dateSchema,
  type: z.enum(['vrat', 'festival', 'chhath']),
  description: z.string(),
  imageRef: z.nullable(z.string()),
  source: z.enum(['bundled', 'remote']),
  updatedAt: instantSchema,
});

/** What the feed has sent. Our own observances are calculated, not stored. */
export const OBSERVANCES: Format<Observance[]> = {
  name: 'observances',
  empty: () => [],
  read: (data, { records }) => records(observanceSchema, data),
};
