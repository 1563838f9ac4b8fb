import * as v from 'valibot';
import type { FeedRecord } from '@/lib/feed';
import { dateSchema, type Format, instantSchema } from './format';

const observanceSchema = v.object({
  id: v.string(),
  nameEn: v.string(),
  nameHi: v.nullable(v.string()),
  date: dateSchema,
  type: v.picklist(['vrat', 'festival', 'chhath']),
  description: v.string(),
  imageRef: v.nullable(v.string()),
  source: v.picklist(['bundled', 'remote']),
  updatedAt: instantSchema,
});

/** What the feed has sent. Our own observances are calculated, not stored. */
export const OBSERVANCES: Format<FeedRecord[]> = {
  name: 'observances',
  empty: () => [],
  read: (data, { records }) => records(observanceSchema, data),
};
