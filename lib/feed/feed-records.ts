// From a feed's entries to the observances that we keep.
import { dayNumberOf } from '@/lib/engine';
import { byDate, type ObservanceType, occurrenceId } from '@/lib/rules';
import { readDate } from '@/lib/text';
import { FeedError } from './feed-error';
import { isOfAnotherTradition, keysOfName, normalizedName, soleKeyOf } from './feed-names';
import { type FeedEntry, MOST_FEED_ENTRIES } from './feed-shapes';

export type FeedRecord = {
  id: string;
  nameEn: string;
  nameHi: string | null;
  date: string;
  type: ObservanceType;
  description: string;
  imageRef: string | null;
  source: 'bundled' | 'remote';
  updatedAt: string;
};

/** `skipped` counts bad entries; `ambiguous` counts those of them whose date could be read two ways. */
export type FeedReading = { observances: FeedRecord[]; skipped: number; ambiguous: number };

/** Calendars differ by a day or two. Within this, one name is one festival. */
export const SAME_FESTIVAL_DAYS = 2;
const LONGEST_NAME = 120;
const LONGEST_DESCRIPTION = 1000;

const RELIGIOUS_TYPE = /^$|religio|festival|hindu|vrat|fast|chhath|व्रत|पर्व|त्योहार/;
const VRAT_TYPE = /vrat|\bfast|व्रत/;
/** As in "Rama Navami *Smarta". */
const FOOTNOTE = / \*\w+$/;
/** "Kartika, Krishna Amavasya" or "day before Makara Sankranti" says when, not what. */
const BARE_DATE_RULE =
  /^(\S+,? (shukla|krishna) \S+$|fixed day|first day of|based on|day (before|after)|(observed )?on \S+ sankranti|sun in )/i;

const tidy = (value: unknown): string => (typeof value === 'string' ? value.replace(/\s+/g, ' ').trim() : '');

export const daysApart = (a: string, b: string): number => Math.abs(dayNumberOf(a) - dayNumberOf(b));

/** Our key where the name means exactly one, so that "Rakhi" and "Raksha Bandhan" are the same. */
export const identityOf = (name: string): string => soleKeyOf(name) ?? normalizedName(name);

function readEntry(entry: FeedEntry, updatedAt: string): FeedRecord | 'bad' | 'ambiguous' | 'not-ours' {
  const name = tidy(entry.name).replace(FOOTNOTE, '');
  const date = readDate(tidy(entry.date));
  if (date === 'ambiguous') return date;
  if (!date || !name || name.length > LONGEST_NAME) return 'bad';
  const type = tidy(entry.type).toLowerCase();
  const isOurs = keysOfName(name).length > 0;
  if (!isOurs && (!RELIGIOUS_TYPE.test(type) || isOfAnotherTradition(name))) return 'not-ours';
  const description = tidy(entry.description).slice(0, LONGEST_DESCRIPTION);
  return {
    id: occurrenceId(date, identityOf(name)),
    nameEn: name,
    nameHi: tidy(entry.nameHi).slice(0, LONGEST_NAME) || null,
    date,
    type: VRAT_TYPE.test(type) ? 'vrat' : 'festival',
    description: isOurs && BARE_DATE_RULE.test(description) ? '' : description,
    imageRef: null,
    source: 'remote',
    updatedAt,
  };
}

export function readFeed(entries: FeedEntry[], updatedAt: string): FeedReading {
  const results = entries.map((entry) => readEntry(entry, updatedAt));
  const byId = new Map(results.filter((result) => typeof result === 'object').map((kept) => [kept.id, kept]));
  if (byId.size === 0) throw new FeedError('nothing-usable');
  const ambiguous = results.filter((result) => result === 'ambiguous').length;
  const bad = results.filter((result) => result === 'bad').length;
  return { observances: [...byId.values()], skipped: bad + ambiguous, ambiguous };
}

/** Fresh entries win, over the same festival on a neighbouring date too. Saved ones that the feed now lacks stay. */
export function mergeRemote(saved: FeedRecord[], fresh: FeedRecord[]): FeedRecord[] {
  const slotOf = ({ id, date }: FeedRecord, shift: number): string => `${dayNumberOf(date) + shift}${id.slice(10)}`;
  const taken = new Set<string>();
  for (const observance of fresh) {
    for (let shift = -SAME_FESTIVAL_DAYS; shift <= SAME_FESTIVAL_DAYS; shift += 1) taken.add(slotOf(observance, shift));
  }
  const kept = saved.filter((observance) => !taken.has(slotOf(observance, 0))).sort(byDate);
  // Storage is finite, so the oldest give way first.
  const room = MOST_FEED_ENTRIES - fresh.length;
  return [...kept.slice(Math.max(kept.length - room, 0)), ...fresh].sort(byDate);
}
