import { isFestival, isVrat, type Occurrence } from '@/lib/rules';

/** A festival that is fasted passes both of the narrow filters, and a family day neither. */
export const FILTERS = {
  all: (): boolean => true,
  vrat: isVrat,
  festival: (occurrence: Occurrence): boolean => !occurrence.family && isFestival(occurrence),
};

export type Filter = keyof typeof FILTERS;
export const FILTER_NAMES = Object.keys(FILTERS) as Filter[];
