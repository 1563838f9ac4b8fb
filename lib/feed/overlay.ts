// Lays the feed's observances over the calculated ones. None of ours is ever removed.
import { addDays, dayNumberOf } from '@/lib/engine';
import { byDate, lastDateOf, type Occurrence } from '@/lib/rules';
import { meaningOf } from './feed-names';
import { daysApart, type FeedRecord, SAME_FESTIVAL_DAYS } from './feed-records';
import { groupBy } from './group-by';

/** From Nahay Khay to Usha Arghya. */
const CHHATH_SPAN_DAYS = 3;

/** An entry can move one day of Chhath, and the other three go with it. */
export const FEED_REACH_DAYS = 2 * SAME_FESTIVAL_DAYS + CHHATH_SPAN_DAYS;

const isOfChhath = ({ run }: Occurrence): boolean => run === 'chhath' || run === 'chaiti-chhath';

const distanceOf = (ours: Occurrence, { date }: FeedRecord): number =>
  Math.min(daysApart(ours.date, date), daysApart(lastDateOf(ours), date));

/** `entries` are in date order. Where the feed itself gives two days, take the one that is ours, else the first. */
function withFeed(ours: Occurrence, entries: FeedRecord[], ourIds: Set<string>): Occurrence {
  const agreeing = entries.find((entry) => distanceOf(ours, entry) === 0);
  const entry = agreeing ?? entries[0];
  const date = agreeing || ours.keepsDate ? ours.date : entry.date;
  const otherDate = agreeing ? null : date === ours.date ? entry.date : ours.date;
  // What the feed says of "Ekadashi Vrat" is no account of Shattila.
  const description = meaningOf(entry.nameEn).identity === ours.key ? entry.description : '';
  // An entry that once had a row of its own may still be named by a link or a reminder.
  const replaces = [...(ours.replaces ?? []), ...entries.map(({ id }) => id).filter((id) => !ourIds.has(id))];
  return {
    ...ours,
    date,
    feed: { name: null, nameHi: null, description, otherDate },
    ...(replaces.length > 0 && { replaces }),
    ...(ours.type === 'festival' && entry.type === 'vrat' && { isFasted: true }),
  };
}

/** A monthly vrat or an eclipse that the place does not have on that day gets no row. */
function feedOnly(entries: FeedRecord[]): Occurrence[] {
  const lastListed = new Map<string, string>();
  return entries.flatMap(({ id, date, type, nameEn, nameHi, description }) => {
    const { keys, identity, recurs } = meaningOf(nameEn);
    const previous = lastListed.get(identity);
    if (recurs || (previous && daysApart(previous, date) <= SAME_FESTIVAL_DAYS)) return [];
    lastListed.set(identity, date);
    const key = keys.find((each) => each === identity) ?? null;
    const feed = { name: nameEn, nameHi, description, otherDate: null };
    return [{ id, key, date, type: type === 'vrat' ? type : 'festival', feed }];
  });
}

function keepChhathTogether(calculated: Occurrence[], merged: Occurrence[]): Occurrence[] {
  const named = calculated.flatMap((ours, i) => (isOfChhath(ours) && merged[i].feed ? [{ ours, to: merged[i] }] : []));
  return merged.map((occurrence, i) => {
    const ours = calculated[i];
    if (!isOfChhath(ours) || ours.keepsDate) return occurrence;
    const season = named.filter((day) => daysApart(day.ours.date, ours.date) <= CHHATH_SPAN_DAYS);
    // Sandhya Arghya, whose key is the run's own name, decides where the feed names several days.
    const leader = season.find((day) => day.ours.key === day.ours.run) ?? season[0];
    if (!leader) return occurrence;
    const date = addDays(ours.date, dayNumberOf(leader.to.date) - dayNumberOf(leader.ours.date));
    const feed = occurrence.feed && { ...occurrence.feed, otherDate: date === ours.date ? null : ours.date };
    return { ...occurrence, date, feed };
  });
}

export function overlayFeed(calculated: Occurrence[], remote: FeedRecord[]): Occurrence[] {
  if (remote.length === 0) return calculated;
  const byKey = groupBy(calculated, ({ key }) => key);
  const nearestOf = (entry: FeedRecord): Occurrence | undefined =>
    meaningOf(entry.nameEn)
      .keys.flatMap((key) => byKey.get(key) ?? [])
      .filter((ours) => distanceOf(ours, entry) <= SAME_FESTIVAL_DAYS)
      .sort((a, b) => distanceOf(a, entry) - distanceOf(b, entry))[0];
  const matches = groupBy([...remote].sort(byDate), nearestOf);
  const ourIds = new Set(calculated.map(({ id }) => id));

  const merged = calculated.map((ours) => {
    const entries = matches.get(ours);
    return entries ? withFeed(ours, entries, ourIds) : ours;
  });
  return [...keepChhathTogether(calculated, merged), ...feedOnly(matches.get(undefined) ?? [])].sort(byDate);
}
