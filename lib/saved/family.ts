import * as v from 'valibot';
import { SIGNS, TITHIS } from '@/lib/engine';
import { FAMILY_KINDS, type FamilyDay, nameProblemOf, tidyName } from '@/lib/rules';
import { dateSchema, type Format, type Schema } from './format';

const countTo = (most: number): Schema<number> => v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(most));

export const familyDaySchema: Schema<FamilyDay> = v.object({
  id: v.pipe(v.string(), v.uuid()),
  name: v.pipe(
    v.string(),
    v.transform(tidyName),
    v.check((name) => nameProblemOf(name) === null),
  ),
  kind: v.picklist(FAMILY_KINDS),
  month: countTo(SIGNS),
  adhik: v.boolean(),
  tithi: countTo(TITHIS),
  origin: v.nullable(v.object({ date: dateSchema, time: v.nullable(v.pipe(v.string(), v.isoTime())) })),
});

export const FAMILY: Format<FamilyDay[]> = {
  name: 'family',
  empty: () => [],
  read: (data, { records }) => records(familyDaySchema, data),
};
