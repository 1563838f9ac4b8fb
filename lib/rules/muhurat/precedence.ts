// Which period decides a moment that several hold, and which are only named as a caution.
import type { Place, SolarDay, Span } from '@/lib/engine';
import type { Household } from '../household';
import { periodsOf } from '../periods/day-periods';
import { wholeDayOf } from '../periods/day-spans';
import { eclipsesDuring, sutakOf } from '../periods/eclipses';
import { type BadPeriod, dayWindows, isBadPeriod, type Quality, type TimeWindow, type WindowName } from './windows';

const CAUTIONS = ['bhadra', 'panchak', 'durmuhurat', 'varjyam'] as const;
export type CautionName = (typeof CAUTIONS)[number];

/** The bad periods, highest first. Abhijit ranks below them all, and the Choghadiya last. Hora does not count. */
const PRECEDENCE = [
  { name: 'solar-eclipse', decides: 'always' },
  { name: 'lunar-eclipse', decides: 'always' },
  { name: 'sutak', decides: 'always' },
  { name: 'rahukaal', decides: 'always' },
  { name: 'yamaganda', decides: 'if-avoided' },
  { name: 'gulika', decides: 'if-avoided' },
  { name: 'bhadra', decides: 'if-avoided' },
  { name: 'durmuhurat', decides: 'if-avoided' },
  { name: 'varjyam', decides: 'if-avoided' },
] as const;
const LOWER_KINDS = ['abhijit', 'choghadiya'];

export type AvoidedName = (typeof PRECEDENCE)[number]['name'];
export type ReasonName = WindowName | AvoidedName;

export type Named<Name> = Span & { name: Name };

/** A bad period that decides for the household, whole. */
export type Avoided = Named<AvoidedName>;

/** A bad period that does not decide for the household, but that a good answer names. */
export type Caution = Named<CautionName>;

export type Decider = Named<ReasonName> & { quality: Quality };

/** What decides a day, highest first, and what cautions against it. */
export type Judges = { avoided: Avoided[]; lower: Decider[]; cautions: Caution[] };

const eclipsePeriodsOf = (day: SolarDay, place: Place): Avoided[] =>
  eclipsesDuring(wholeDayOf(day), place).flatMap((eclipse): Avoided[] => [
    { name: eclipse.body === 'sun' ? 'solar-eclipse' : 'lunar-eclipse', start: eclipse.start, end: eclipse.end },
    { name: 'sutak', ...sutakOf(eclipse) },
  ]);

export function judgesOf(day: SolarDay, place: Place, { avoids, countsChalAsGood }: Household): Judges {
  const windows = dayWindows(day);
  const periods = periodsOf(day, place, CAUTIONS).map(({ kind, start, end }) => ({ name: kind, start, end }));
  const bad: Named<AvoidedName | CautionName>[] = [
    ...eclipsePeriodsOf(day, place),
    ...windows.filter(isBadPeriod).map(({ kind, start, end }) => ({ name: kind as BadPeriod, start, end })),
    ...periods,
  ];
  const deciding: string[] = PRECEDENCE.filter((row) => row.decides === 'always' || avoids.includes(row.name)).map(
    ({ name }) => name,
  );
  const asCounted = (window: TimeWindow): Decider =>
    countsChalAsGood && window.name === 'chal' ? { ...window, quality: 'shubh' } : window;
  return {
    avoided: deciding.flatMap((name) => bad.filter((period): period is Avoided => period.name === name)),
    lower: LOWER_KINDS.flatMap((kind) => windows.filter((window) => window.kind === kind)).map(asCounted),
    cautions: periods.filter(({ name }) => !deciding.includes(name)).sort((a, b) => a.start - b.start),
  };
}
