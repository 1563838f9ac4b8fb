import * as v from 'valibot';
import { type FeedRecord, wellFormed, withoutBareRule } from '@/lib/feed';
import { dateSchema, type Format, instantSchema } from './format';

const text = v.pipe(v.string(), v.transform(wellFormed));

const observanceSchema = v.object({
  id: text,
  nameEn: text,
  nameHi: v.nullable(text),
  date: dateSchema,
  type: v.picklist(['vrat', 'festival', 'chhath']),
  description: v.pipe(text, v.transform(withoutBareRule)),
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
