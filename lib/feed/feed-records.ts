// From a feed's entries to the observances that we keep.
import { dayNumberOf } from '@/lib/engine';
import { occurrenceId } from '@/lib/rules';
import { readDate, withNarrowLetters } from '@/lib/text';
import { FeedError } from './feed-error';
import { isOfAnotherTradition, meaningOf } from './feed-names';
import type { FeedEntry } from './feed-shapes';

export type FeedRecord = {
  id: string;
  nameEn: string;
  nameHi: string | null;
  date: string;
  type: 'vrat' | 'festival' | 'chhath';
  description: string;
  imageRef: string | null;
  source: 'bundled' | 'remote';
  updatedAt: string;
};

/** `skipped` counts bad entries; `ambiguous` counts those of them whose date could be read two ways. */
export type FeedReading = { observances: FeedRecord[]; skipped: number; ambiguous: number };

/** Calendars differ by a few days. Within this, one name is one festival. */
export const SAME_FESTIVAL_DAYS = 3;
const LONGEST_NAME = 120;
const LONGEST_DESCRIPTION = 1000;

const RELIGIOUS_TYPE = /^$|religio|festival|hindu|vrat|fast|chhath|व्रत|पर्व|त्योहार/;
const VRAT_TYPE = /vrat|\bfast|व्रत/;
/** As in "Rama Navami *Smarta". */
const FOOTNOTE = / \*\w+$/;
const DATE_RULES = [
  '(adhika? )?\\S+,? (shukla|krishna) (paksha? )?\\S+',
  '(fixed day in|first day of|based on) \\S+ calendar',
  '((observed )?on|(the )?day (before|after)) \\S+( \\S+){0,2}',
  'sun in \\S+( (&|and) .*nakshatra)?',
  '\\S+day (before|after) \\S+( \\S+){0,2}',
];
const BARE_DATE_RULE = new RegExp(`^(${DATE_RULES.join('|')})\\.?$`, 'i');

/** Half of a surrogate pair is no character, and cannot be put in a link or a notification. */
const CONTROLS_AND_LONE_SURROGATES = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\ud800-\udfff]/gu;

export const wellFormed = (text: string): string => text.replace(CONTROLS_AND_LONE_SURROGATES, '');

/** A cut may fall inside a surrogate pair, so the text is mended after it. */
const tidy = (value: unknown, longest?: number): string =>
  typeof value === 'string'
    ? wellFormed(withNarrowLetters(value).trim().slice(0, longest)).replace(/\s+/g, ' ').trim()
    : '';

/** "Kartika, Krishna Amavasya" or "on Makara Sankranti day" says when, not what. */
export const withoutBareRule = (description: string): string => (BARE_DATE_RULE.test(description) ? '' : description);

export const daysApart = (a: string, b: string): number => Math.abs(dayNumberOf(a) - dayNumberOf(b));

function readEntry(entry: FeedEntry, updatedAt: string): FeedRecord | 'bad' | 'ambiguous' | 'not-ours' {
  const name = tidy(entry.name).replace(FOOTNOTE, '');
  const date = readDate(tidy(entry.date));
  if (date === 'ambiguous') return date;
  if (!date || !name || name.length > LONGEST_NAME) return 'bad';
  const type = tidy(entry.type).toLowerCase();
  const { keys, identity } = meaningOf(name);
  if (keys.length === 0 && (!RELIGIOUS_TYPE.test(type) || isOfAnotherTradition(name))) return 'not-ours';
  return {
    id: occurrenceId(date, identity),
    nameEn: name,
    nameHi: tidy(entry.nameHi, LONGEST_NAME) || null,
    date,
    type: VRAT_TYPE.test(type) ? 'vrat' : 'festival',
    description: withoutBareRule(tidy(entry.description, LONGEST_DESCRIPTION)),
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
