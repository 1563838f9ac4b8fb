import type { Href } from 'expo-router';
import type { ChhathSeason } from '@/lib/calendar';
import type { Occurrence } from '@/lib/rules';

export type Route = Extract<Href, string>;

export const panchangRoute = (date: string): Route => `/panchang?date=${date}`;
export const muhuratRoute = (date: string): Route => `/muhurat?date=${date}`;
/** Muhurat as a page of its own, so that Back returns to the screen that opened it. */
export const dayMuhuratRoute = (date: string): Route => `/day-muhurat?date=${date}`;
export const chhathRoute = (year: number, season: ChhathSeason = 'kartik'): Route =>
  `/chhath?year=${year}${season === 'kartik' ? '' : `&season=${season}`}`;
export const observanceRoute = ({ id }: Pick<Occurrence, 'id'>): Route => `/festival/${encodeURIComponent(id)}`;
