import type { LunarMonth, Planet } from '@/lib/engine';
import type { Season } from '../periods/seasons';
import type { Limb } from './occasions';

/** One reason why a day is not offered for an occasion. */
export type Obstacle =
  | { kind: 'weekday'; weekday: number }
  /** None of the values that the limb takes that day suits. */
  | { kind: 'limb'; limb: Limb; indices: number[] }
  | { kind: 'month'; month: LunarMonth }
  | { kind: 'season'; season: Season }
  | { kind: 'combust'; planet: Planet; lastDate: string }
  | { kind: PlainObstacle };

export type PlainObstacle =
  'sankranti' | 'under-an-hour' | 'opens-late' | 'no-clear-window' | 'not-a-weekend' | 'past' | 'no-sunrise';
