import type { SolarDay, Span } from '@/lib/engine';
import { edgeOf } from '../spans';

export type Quality = 'shubh' | 'ashubh' | 'neutral';
export type BadPeriod = 'rahukaal' | 'yamaganda' | 'gulika';
export type WindowKind = BadPeriod | 'abhijit' | 'choghadiya' | 'hora';
export type Choghadiya = 'amrit' | 'shubh' | 'labh' | 'chal' | 'rog' | 'kaal' | 'udveg';
export type Hora = 'sun' | 'moon' | 'mars' | 'mercury' | 'jupiter' | 'venus' | 'saturn';
export type WindowName = BadPeriod | 'abhijit' | Choghadiya | Hora;

/** `ordinal` counts the day's windows of one kind from 0. With the date it names a window in any city. */
export type TimeWindow = Span & { kind: WindowKind; name: WindowName; quality: Quality; ordinal: number };

const BAD_PERIODS: BadPeriod[] = ['rahukaal', 'yamaganda', 'gulika'];

/** Which eighth of daytime, Sunday to Saturday. */
const BAD_EIGHTH: Record<BadPeriod, number[]> = {
  rahukaal: [8, 2, 7, 5, 6, 4, 3],
  yamaganda: [5, 4, 3, 2, 1, 7, 6],
  gulika: [7, 6, 5, 4, 3, 2, 1],
};

// Each cycle starts as Sunday does. Every later weekday starts `weekdayStep` further along.
type Cycle = { names: WindowName[]; weekdayStep: number };
const DAY_CHOGHADIYAS: Cycle = { names: ['udveg', 'chal', 'labh', 'amrit', 'kaal', 'shubh', 'rog'], weekdayStep: 3 };
const NIGHT_CHOGHADIYAS: Cycle = { names: ['shubh', 'amrit', 'chal', 'rog', 'kaal', 'labh', 'udveg'], weekdayStep: 2 };
const DAY_HORAS: Cycle = { names: ['sun', 'venus', 'mercury', 'moon', 'saturn', 'jupiter', 'mars'], weekdayStep: 3 };
const NIGHT_HORAS: Cycle = { names: ['jupiter', 'mars', 'sun', 'venus', 'mercury', 'moon', 'saturn'], weekdayStep: 3 };

const QUALITY: Record<WindowName, Quality> = {
  rahukaal: 'ashubh',
  yamaganda: 'ashubh',
  gulika: 'ashubh',
  abhijit: 'shubh',
  amrit: 'shubh',
  shubh: 'shubh',
  labh: 'shubh',
  chal: 'neutral',
  rog: 'ashubh',
  kaal: 'ashubh',
  udveg: 'ashubh',
  moon: 'shubh',
  mercury: 'shubh',
  jupiter: 'shubh',
  venus: 'shubh',
  sun: 'ashubh',
  mars: 'ashubh',
  saturn: 'ashubh',
};

const WEDNESDAY = 3;

export const isBadPeriod = ({ kind }: TimeWindow): boolean => kind in BAD_EIGHTH;

/** The day's 44 windows. The four single ones come first, and each kind is in time order. */
export function dayWindows({ weekday, sunrise, sunset, nextSunrise }: SolarDay): TimeWindow[] {
  const windows: TimeWindow[] = [];

  const addSingle = (kind: BadPeriod | 'abhijit', parts: number, nth: number, quality: Quality): void => {
    const start = edgeOf(sunrise, sunset, parts, nth - 1);
    windows.push({ kind, name: kind, start, end: edgeOf(sunrise, sunset, parts, nth), quality, ordinal: 0 });
  };

  const addCycle = (kind: WindowKind, cycle: Cycle, from: number, to: number, parts: number): void => {
    const { names } = cycle;
    const firstName = weekday * cycle.weekdayStep;
    const firstOrdinal = from === sunrise ? 0 : parts;
    for (let i = 0, start = from; i < parts; i += 1) {
      const name = names[(firstName + i) % 7];
      const end = edgeOf(from, to, parts, i + 1);
      windows.push({ kind, name, start, end, quality: QUALITY[name], ordinal: firstOrdinal + i });
      start = end;
    }
  };

  BAD_PERIODS.forEach((kind) => addSingle(kind, 8, BAD_EIGHTH[kind][weekday], QUALITY[kind]));
  addSingle('abhijit', 15, 8, weekday === WEDNESDAY ? 'ashubh' : QUALITY.abhijit);
  addCycle('choghadiya', DAY_CHOGHADIYAS, sunrise, sunset, 8);
  addCycle('choghadiya', NIGHT_CHOGHADIYAS, sunset, nextSunrise, 8);
  addCycle('hora', DAY_HORAS, sunrise, sunset, 12);
  addCycle('hora', NIGHT_HORAS, sunset, nextSunrise, 12);
  return windows;
}

export const rahukaalOf = (day: SolarDay): TimeWindow => dayWindows(day)[BAD_PERIODS.indexOf('rahukaal')];

/** Any window or period that is neither a Choghadiya nor a hora is a kind of its own. */
export function kindOfWindow<Name extends string>(name: Name): 'choghadiya' | 'hora' | Name {
  if (DAY_CHOGHADIYAS.names.includes(name as WindowName)) return 'choghadiya';
  return DAY_HORAS.names.includes(name as WindowName) ? 'hora' : name;
}
