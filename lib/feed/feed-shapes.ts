import { FeedError } from './feed-error';

/** As the feed gives it: nothing is checked yet. */
export type FeedEntry = { date?: unknown; name?: unknown; nameHi?: unknown; type?: unknown; description?: unknown };

const MOST_FEED_ENTRIES = 5000;

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function entryOf(value: unknown, date?: string): FeedEntry {
  if (!isRecord(value)) return {};
  const fields = new Map(Object.entries(value).map(([key, field]) => [key.trim().toLowerCase(), field]));
  return {
    date: date ?? fields.get('date'),
    name: date === undefined ? fields.get('name') : fields.get('event'),
    nameHi: fields.get('namehi'),
    type: fields.get('type'),
    description: date === undefined ? fields.get('description') : fields.get('extras'),
  };
}

/** year → month → "January 1, 2027, Friday" → { event, type, extras } */
const nestedEntries = (years: Record<string, unknown>): FeedEntry[] =>
  Object.entries(years)
    .flatMap(([year, months]) => (/^\s*\d{4}\s*$/.test(year) && isRecord(months) ? Object.values(months) : []))
    .filter(isRecord)
    .flatMap((days) => Object.entries(days).map(([date, value]) => entryOf(value, date)));

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new FeedError(/^[[{]/.test(text) ? 'cut-off' : 'not-a-calendar');
  }
}

/** Reads either shape: the nested one above, or an array of { date, name, type, description }. */
export function feedEntriesOf(text: string): FeedEntry[] {
  const json = parse(text.trim());
  const entries = Array.isArray(json) ? json.map((value) => entryOf(value)) : isRecord(json) ? nestedEntries(json) : [];
  if (entries.length === 0 && !Array.isArray(json)) throw new FeedError('not-a-calendar');
  if (entries.length > MOST_FEED_ENTRIES) throw new FeedError('too-many');
  return entries;
}
