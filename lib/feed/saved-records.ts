// How a fresh reply changes the entries that are saved.
import { monthOf, yearOf } from '@/lib/engine';
import { anchorDateOf, byDate } from '@/lib/rules';
import { meaningOf } from './feed-names';
import { daysApart, type FeedRecord, SAME_FESTIVAL_DAYS } from './feed-records';
import { groupBy } from './group-by';

/** Half of what Android can read back as one value. */
const MOST_SAVED_BYTES = 1_000_000;

/** A feed speaks for a whole year, so a name on another date of that year is a correction, unless it recurs. */
const corrects = (fresh: FeedRecord, saved: FeedRecord): boolean =>
  daysApart(fresh.date, saved.date) <= SAME_FESTIVAL_DAYS ||
  (yearOf(fresh.date) === yearOf(saved.date) && !meaningOf(fresh.nameEn).recurs);

const byIdentity = (records: FeedRecord[]): Map<string, FeedRecord[]> =>
  groupBy(records, ({ nameEn }) => meaningOf(nameEn).identity);

/** An entry that matched one of ours may share its id, which must not follow the entry to a far date. */
const mayTakeIdOf = (entry: FeedRecord, old: FeedRecord): boolean =>
  meaningOf(entry.nameEn).keys.length === 0 || daysApart(entry.date, anchorDateOf(old.id)) <= SAME_FESTIVAL_DAYS;

/**
 * Merges the entries of one name. A fresh entry takes the id of the nearest one that it corrects, since reminders and
 * links name it by that id.
 */
function mergeNamesakes(saved: FeedRecord[], fresh: FeedRecord[]): { kept: FeedRecord[]; added: FeedRecord[] } {
  const savedIds = new Set(saved.map(({ id }) => id));
  const freshIds = new Set(fresh.map(({ id }) => id));
  const byYear = groupBy(fresh, ({ date }) => yearOf(date));
  const lastingIds = new Map<FeedRecord, string>();
  const kept: FeedRecord[] = [];
  for (const old of saved.filter(({ id }) => !freshIds.has(id))) {
    const corrections = [-1, 0, 1]
      .flatMap((years) => byYear.get(yearOf(old.date) + years) ?? [])
      .filter((entry) => corrects(entry, old));
    if (corrections.length === 0) kept.push(old);
    const [heir] = corrections
      .filter((entry) => !savedIds.has(entry.id) && !lastingIds.has(entry) && mayTakeIdOf(entry, old))
      .sort((a, b) => daysApart(a.date, old.date) - daysApart(b.date, old.date));
    if (heir) lastingIds.set(heir, old.id);
  }
  return { kept, added: fresh.map((entry) => ({ ...entry, id: lastingIds.get(entry) ?? entry.id })) };
}

/** The most that a value can take in UTF-8, where a letter beyond ASCII takes up to three bytes. */
function bytesOf(value: unknown): number {
  const json = JSON.stringify(value);
  return json.length + 2 * json.replace(/[\0-\x7f]+/g, '').length;
}

/** Descriptions give way before entries do, and those first in the list before later ones. */
function withinLimit(records: FeedRecord[]): FeedRecord[] {
  let excess = bytesOf(records) - MOST_SAVED_BYTES;
  const shortened = records.map((record) => {
    if (excess <= 0) return record;
    excess -= bytesOf(record.description) - bytesOf('');
    return { ...record, description: '' };
  });
  let dropped = 0;
  for (; excess > 0; dropped += 1) excess -= bytesOf(shortened[dropped]);
  return shortened.slice(dropped);
}

/** Fresh entries replace the saved ones that they correct. Saved ones that the feed now lacks stay. */
export function mergeRemote(saved: FeedRecord[], fresh: FeedRecord[]): FeedRecord[] {
  const [before, now] = [saved, fresh].map(byIdentity);
  const merged = [...new Set([...before.keys(), ...now.keys()])].map((identity) =>
    mergeNamesakes(before.get(identity) ?? [], now.get(identity) ?? []),
  );
  const kept = merged.flatMap((each) => each.kept).sort(byDate);
  const added = merged.flatMap((each) => each.added).sort(byDate);
  return withinLimit([...kept, ...added]).sort(byDate);
}

/** This year, or in December the coming one, once this year's entries are saved. */
export function yearToFetch(today: string, saved: FeedRecord[]): number {
  const year = yearOf(today);
  return monthOf(today) === 12 && saved.some(({ date }) => yearOf(date) === year) ? year + 1 : year;
}
