import { ENGINE_REVISION } from '@/lib/engine';
import type { Format } from './format';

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
