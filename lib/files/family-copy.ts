// The file that carries family days to another phone.
import { type FamilyDay, isSameFamilyDay } from '@/lib/rules';
import { FAMILY } from '@/lib/saved/family';
import { decode, versionOf } from '@/lib/saved/format';

export const MOST_COPY_BYTES = 1024 * 1024;

const KIND = 'panchang-muhurat-family-days';

/** It is the stored document with its kind named, so the same checks and migrations read both. */
export function familyCopyOf(days: FamilyDay[]): string {
  const json = JSON.stringify({ kind: KIND, version: versionOf(FAMILY), data: days }, null, 2);
  // A replacement character in a name is escaped, or it would look like a misread file.
  return `${json.replace(/\ufffd/g, '\\ufffd')}\n`;
}

export type CopyProblem = 'damaged' | 'newer' | 'other-kind' | 'encoding';

/** What is left when text of another encoding is read as UTF-8. */
const MISREAD = /[\0\ufffd]/g;

/** A copy is taken whole or not at all, since a part restored in silence would pass for all of it. */
export function readFamilyCopy(text: string): FamilyDay[] | CopyProblem {
  const legible = text.replace(MISREAD, '');
  if (!legible.includes(KIND)) return 'other-kind';
  const { value, trouble } = decode(FAMILY, text.trim());
  if (trouble === 'newer') return trouble;
  if (trouble) return text.includes(KIND) ? 'damaged' : 'encoding';
  return legible === text ? value : 'encoding';
}

/** Those of a copy that the phone lacks. Where both have an entry, the phone's stays, as it may have been edited. */
export function missingDays(kept: FamilyDay[], copy: FamilyDay[]): FamilyDay[] {
  const ids = new Set(kept.map(({ id }) => id));
  return copy.filter((day) => {
    const isKnown = ids.has(day.id) || kept.some((each) => isSameFamilyDay(each, day));
    ids.add(day.id);
    return !isKnown;
  });
}
