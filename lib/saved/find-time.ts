import * as v from 'valibot';
import type { Format } from './format';

export const LENGTHS = [30, 45, 60, 90] as const;
export const HOUR_MODES = ['daytime', 'chosenHours'] as const;

/** What Find a time was last asked. `from` and `to` are IST, as "HH:mm", and are kept while "daytime" is chosen. */
export type TimeSearch = {
  minutes: (typeof LENGTHS)[number];
  mode: (typeof HOUR_MODES)[number];
  from: string;
  to: string;
};

export const FIRST_TIME_SEARCH: TimeSearch = { minutes: 30, mode: 'daytime', from: '10:00', to: '18:00' };

const clockSchema = v.pipe(v.string(), v.isoTime());

export const TIME_SEARCH: Format<TimeSearch> = {
  name: 'find-time',
  empty: () => FIRST_TIME_SEARCH,
  read(data, { field, fields }) {
    const stored = fields(data);
    return {
      minutes: field(v.picklist(LENGTHS), stored.minutes, FIRST_TIME_SEARCH.minutes),
      mode: field(v.picklist(HOUR_MODES), stored.mode, FIRST_TIME_SEARCH.mode),
      from: field(clockSchema, stored.from, FIRST_TIME_SEARCH.from),
      to: field(clockSchema, stored.to, FIRST_TIME_SEARCH.to),
    };
  },
};
