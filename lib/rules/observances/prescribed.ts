// A puja or Paran window is prescribed, not recommended. It keeps its times in a bad period, and only says so.
import { attempt, type Place } from '@/lib/engine';
import { DEFAULT_HOUSEHOLD } from '../household';
import { avoidedDuring, type Overlap, overlapsWith } from '../muhurat/overlaps';
import type { KeyTime } from './time-rules';

const AVOIDING_LEAST = { ...DEFAULT_HOUSEHOLD, avoids: [] };

/** What a window shares with Rahukaal, sutak or an eclipse. Nobody puts off a Paran for Rahukaal. */
export function overlapsOfPrescribed({ moment, start, end }: KeyTime, place: Place): Overlap[] {
  if (end === undefined || moment === 'bhadra' || moment === 'eclipse') return [];
  const avoided = attempt(() => avoidedDuring({ start, end }, place, AVOIDING_LEAST)).value ?? [];
  return overlapsWith({ start, end }, avoided).filter(({ period }) => moment !== 'paran' || period !== 'rahukaal');
}
