import { addDays } from '@/lib/engine';
import type { Fast, Occurrence } from '@/lib/rules';
import { type Calendar, observancesBetween } from './calendar';

export type EkadashiOccurrence = Occurrence & { fasts: Fast[] };

export const hasEkadashi = (occurrence: Occurrence): occurrence is EkadashiOccurrence => occurrence.fasts !== undefined;

/** The Ekadashi within three days of tomorrow, or one whose Paran may not have closed yet. */
export const ekadashiNear = (today: string, calendar: Calendar): EkadashiOccurrence | undefined =>
  observancesBetween({ from: addDays(today, -2), to: addDays(today, 4) }, calendar, (key) =>
    key.endsWith('-ekadashi'),
  ).find(hasEkadashi);
