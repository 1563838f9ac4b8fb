import { MINUTE, type SolarDay, type Span } from '@/lib/engine';
import { daytimeOf, nightOf, partOf } from '../spans';

export type DayPart = (day: SolarDay) => Span;

export const madhyahna: DayPart = (day) => partOf(daytimeOf(day), 5, 2);
export const aparahna: DayPart = (day) => partOf(daytimeOf(day), 5, 3);
export const pradosh: DayPart = (day) => partOf(nightOf(day), 5, 0);
export const nishita: DayPart = (day) => partOf(nightOf(day), 15, 7);
export const arunodaya: DayPart = ({ sunrise }) => ({ start: sunrise - 96 * MINUTE, end: sunrise });

/** The instant at which a share of the daytime has passed. */
export const daytimeMark = (day: SolarDay, share: number): number => partOf(daytimeOf(day), 1, share).start;

/** The middle of the night, which the clock's midnight only comes near. */
export const midNightOf = (day: SolarDay): number => partOf(nightOf(day), 2, 0).end;
