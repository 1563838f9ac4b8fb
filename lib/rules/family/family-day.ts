export const FAMILY_KINDS = ['shraddh', 'birthday', 'anniversary'] as const;
export type FamilyKind = (typeof FAMILY_KINDS)[number];

export const MOST_FAMILY_DAYS = 200;
export const MOST_NAME_CHARACTERS = 60;

/** The month is amanta and counts from 1, Chaitra. The tithi counts 1–30 from Shukla 1. */
export type LunarDate = { month: number; adhik?: boolean; tithi: number };
export type FamilyTithi = LunarDate & { kind: FamilyKind };

/** The day of the death, birth or wedding. The time is "HH:mm" in IST, or null if it is not known. */
export type Origin = { date: string; time: string | null };

export type FamilyDay = FamilyTithi & {
  /** A uuid, which lasts through edits, copies and restores. */
  id: string;
  name: string;
  adhik: boolean;
  /** Null if it was entered by its tithi. */
  origin: Origin | null;
};

/** Control characters, the marks that reverse the text after them, and half of an emoji. */
const UNPRINTABLE = /[\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;
const VISIBLE = /[^\s\u00ad\u200b-\u200f\u2060]/;

/** A name as it is kept: on one line, with single spaces. */
export const tidyName = (typed: string): string => typed.replace(UNPRINTABLE, ' ').replace(/\s+/g, ' ').trim();

export type NameProblem = 'empty' | 'long';

export function nameProblemOf(name: string): NameProblem | null {
  if (!VISIBLE.test(name)) return 'empty';
  return Array.from(name).length > MOST_NAME_CHARACTERS ? 'long' : null;
}

const comparable = (name: string): string => name.normalize('NFD').toLowerCase();

/** Whether two entries say the same thing, whatever their ids. */
export const isSameFamilyDay = (a: Omit<FamilyDay, 'id'>, b: Omit<FamilyDay, 'id'>): boolean =>
  a.tithi === b.tithi &&
  a.month === b.month &&
  a.adhik === b.adhik &&
  a.kind === b.kind &&
  comparable(a.name) === comparable(b.name);
