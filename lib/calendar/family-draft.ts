// What the family day form holds, and how it is read into an entry.
import {
  attempt,
  checkDate,
  dayOfMonth,
  FIRST_DATE,
  indexInCycle,
  LAST_DATE,
  makeDate,
  monthOf,
  type Paksh,
  pakshOf,
  type Place,
  yearOf,
} from '@/lib/engine';
import {
  amantaMonthOf,
  type FamilyDay,
  type FamilyKind,
  type LunarDate,
  lunarDateOf,
  monthInSystem,
  type MonthSystem,
  type NameProblem,
  nameProblemOf,
  type Origin,
  tidyName,
} from '@/lib/rules';
import { foldText, readDate } from '@/lib/text';

export const TITHIS_A_PAKSH = 15;

/** Text stays as it was typed. A choice is null until it is made. */
export type FamilyDraft = {
  name: string;
  kind: FamilyKind;
  knownBy: 'date' | 'tithi';
  day: string;
  month: string;
  year: string;
  time: string | null;
  /** In the household's own system. */
  lunarMonth: number | null;
  adhik: boolean;
  paksh: Paksh | null;
  /** From 1 to 15. */
  tithiNumber: number | null;
};

export const EMPTY_DRAFT: FamilyDraft = {
  name: '',
  kind: 'shraddh',
  knownBy: 'date',
  day: '',
  month: '',
  year: '',
  time: null,
  lunarMonth: null,
  adhik: false,
  paksh: null,
  tithiNumber: null,
};

export function draftOf(saved: FamilyDay, system: MonthSystem): FamilyDraft {
  const { name, kind, origin, adhik, tithi } = saved;
  return {
    ...EMPTY_DRAFT,
    name,
    kind,
    knownBy: origin ? 'date' : 'tithi',
    ...(origin && {
      day: String(dayOfMonth(origin.date)),
      month: String(monthOf(origin.date)),
      year: String(yearOf(origin.date)),
      time: origin.time,
    }),
    lunarMonth: monthInSystem(saved, system),
    adhik,
    paksh: pakshOf(tithi),
    tithiNumber: indexInCycle(tithi - 1, TITHIS_A_PAKSH),
  };
}

export type DateProblem = 'day' | 'month' | 'year' | 'range' | 'impossible' | 'no-sunrise';
export type LunarField = 'lunarMonth' | 'paksh' | 'tithiNumber';

/** `when` is there as soon as the date or tithi is whole, so that the form can show the next date before the name. */
export type DraftReading = {
  name: string;
  when?: Required<LunarDate> & { origin: Origin | null };
  nameProblem: NameProblem | null;
  dateProblems?: DateProblem[];
  unchosen?: LunarField[];
};

/** Takes digits of either script, and "14th". It is NaN for anything else. */
function numberIn(typed: string): number {
  return /^\s*[-−]/.test(typed) ? NaN : Number(/^(\d+)(st|nd|rd|th)?$/.exec(foldText(typed))?.[1]);
}

/** A keyboard with letters may also name the month. */
function monthIn(typed: string): number {
  const named = /^[a-z]+$/.test(foldText(typed)) && readDate(`1 ${foldText(typed)} 2000`);
  return named ? monthOf(named) : numberIn(typed);
}

function readCivilDate(draft: FamilyDraft): string | DateProblem[] {
  const [day, month, year] = [numberIn(draft.day), monthIn(draft.month), numberIn(draft.year)];
  const problems: DateProblem[] = [];
  if (!(day >= 1 && day <= 31)) problems.push('day');
  if (!(month >= 1 && month <= 12)) problems.push('month');
  if (!(year >= 1000)) problems.push('year');
  else if (year < yearOf(FIRST_DATE) || year > yearOf(LAST_DATE)) problems.push('range');
  if (problems.length > 0) return problems;
  const date = makeDate(year, month, day);
  return attempt(() => checkDate(date)).problem ? ['impossible'] : date;
}

type Context = { place: Place; system: MonthSystem; saved?: FamilyDay };
type WhenReading = Pick<DraftReading, 'when' | 'dateProblems' | 'unchosen'>;

function readByDate(draft: FamilyDraft, { place, saved }: Context): WhenReading {
  const date = readCivilDate(draft);
  if (typeof date !== 'string') return { dateProblems: date };
  const origin = { date, time: draft.time };
  // Sunrise differs by city, so a change of name after a move must not work the tithi out afresh.
  const isUnchanged = saved?.origin?.date === date && saved.origin.time === draft.time;
  const lunar = isUnchanged ? saved : attempt(() => lunarDateOf(origin, place)).value;
  if (!lunar) return { dateProblems: ['no-sunrise'] };
  return { when: { month: lunar.month, adhik: lunar.adhik, tithi: lunar.tithi, origin } };
}

function readByTithi(draft: FamilyDraft, { system }: Context): WhenReading {
  const { lunarMonth, adhik, tithiNumber, paksh } = draft;
  if (!lunarMonth || !paksh || !tithiNumber) {
    return { unchosen: (['lunarMonth', 'paksh', 'tithiNumber'] as const).filter((field) => !draft[field]) };
  }
  const tithi = tithiInPaksh(paksh, tithiNumber);
  return { when: { month: amantaMonthOf({ month: lunarMonth, adhik, tithi }, system), adhik, tithi, origin: null } };
}

export const tithiInPaksh = (paksh: Paksh, tithiNumber: number): number =>
  paksh === 'Shukla' ? tithiNumber : tithiNumber + TITHIS_A_PAKSH;

export function readDraft(draft: FamilyDraft, context: Context): DraftReading {
  const name = tidyName(draft.name);
  const readWhen = draft.knownBy === 'date' ? readByDate : readByTithi;
  return { name, nameProblem: nameProblemOf(name), ...readWhen(draft, context) };
}
