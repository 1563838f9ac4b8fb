// Lays the feed's observances over the calculated ones. None of ours is ever removed.
import { addDays, dayNumberOf } from '@/lib/engine';
import { byDate, lastDateOf, type Occurrence } from '@/lib/rules';
import { keysOfName, soleKeyOf } from './feed-names';
import { daysApart, type FeedRecord, identityOf, SAME_FESTIVAL_DAYS } from './feed-records';

/** An entry can move a day of Chhath, the other three of which lie up to three days further. */
export const FEED_REACH_DAYS = 2 * SAME_FESTIVAL_DAYS + 3;

const feedFields = (entry: FeedRecord, otherDate: string | null): Occurrence['feed'] => ({
  name: entry.nameEn,
  nameHi: entry.nameHi,
  description: entry.description,
  otherDate,
});

/** `entries` are in date order. Where the feed itself gives two days, take the one that is ours, else the first. */
function withFeed(ours: Occurrence, entries: FeedRecord[]): Occurrence {
  const agreeing = entries.find(({ date }) => date === ours.date || date === lastDateOf(ours));
  const entry = agreeing ?? entries[0];
  const type = ours.type === 'festival' ? entry.type : ours.type;
  if (agreeing) return { ...ours, type, feed: feedFields(entry, null) };
  // An Ekadashi's Paran is worked from its date in this city, so the two cannot part.
  if (ours.keepsDate) return { ...ours, feed: feedFields(entry, entry.date) };
  return { ...ours, type, date: entry.date, feed: feedFields(entry, ours.date) };
}

function feedOnly(entries: FeedRecord[]): Occurrence[] {
  const lastListed = new Map<string, string>();
  return entries.flatMap((entry) => {
    const identity = identityOf(entry.nameEn);
    const previous = lastListed.get(identity);
    if (previous && daysApart(previous, entry.date) <= SAME_FESTIVAL_DAYS) return [];
    lastListed.set(identity, entry.date);
    const { id, date, type } = entry;
    return [{ id, key: soleKeyOf(entry.nameEn), date, type, feed: feedFields(entry, null) }];
  });
}

function keepChhathTogether(calculated: Occurrence[], merged: Occurrence[]): Occurrence[] {
  const season = calculated.flatMap((ours, i) => (ours.type === 'chhath' ? [{ ours, merged: merged[i] }] : []));
  return merged.map((occurrence, i) => {
    const ours = calculated[i];
    if (ours.type !== 'chhath') return occurrence;
    const named = season.filter((day) => day.merged.feed && daysApart(day.ours.date, ours.date) <= 3);
    const leader = named.find((day) => day.ours.key === 'chhath') ?? named[0];
    if (!leader) return occurrence;
    const date = addDays(ours.date, dayNumberOf(leader.merged.date) - dayNumberOf(leader.ours.date));
    const feed = occurrence.feed && { ...occurrence.feed, otherDate: date === ours.date ? null : ours.date };
    return { ...occurrence, date, feed };
  });
}

export function overlayFeed(calculated: Occurrence[], remote: FeedRecord[]): Occurrence[] {
  if (remote.length === 0) return calculated;
  const byKey = new Map<string | null, Occurrence[]>();
  calculated.forEach((ours) => byKey.set(ours.key, [...(byKey.get(ours.key) ?? []), ours]));

  const matches = new Map<Occurrence | undefined, FeedRecord[]>();
  for (const entry of [...remote].sort(byDate)) {
    const ours = keysOfName(entry.nameEn)
      .flatMap((key) => byKey.get(key) ?? [])
      .find(({ date }) => daysApart(date, entry.date) <= SAME_FESTIVAL_DAYS);
    if (!matches.has(ours)) matches.set(ours, []);
    matches.get(ours)?.push(entry);
  }

  const merged = calculated.map((ours) => {
    const entries = matches.get(ours);
    return entries ? withFeed(ours, entries) : ours;
  });
  return [...keepChhathTogether(calculated, merged), ...feedOnly(matches.get(undefined) ?? [])].sort(byDate);
}
