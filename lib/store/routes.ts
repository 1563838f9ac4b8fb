import type { Href } from 'expo-router';
import type { ChhathSeason } from '@/lib/calendar';
import type { MonthlyVrat, Occurrence } from '@/lib/rules';

export type Route = Extract<Href, string>;

export const panchangRoute = (date: string): Route => `/panchang?date=${date}`;
export const muhuratRoute = (date: string): Route => `/muhurat?date=${date}`;
/** Muhurat as a page of its own, so that Back returns to the screen that opened it. */
export const dayMuhuratRoute = (date: string): Route => `/day-muhurat?date=${date}`;
/** Muhurat for a sunrise-to-sunrise day, scrolled to the clear window that holds an instant. */
export const clearWindowRoute = (date: string, instant: number): Route => `/muhurat?date=${date}&at=${instant}`;
/** A month as a link gives it: "2027-02". */
export const monthParam = (date: string): string => date.slice(0, 7);
export const findDayRoute = (date: string): Route => `/find-day?month=${monthParam(date)}`;
export const vratYearRoute = (vrat: MonthlyVrat, year: number): Route => `/vrats?vrat=${vrat}&year=${year}`;
/** The form for a family day, or for a new one if there is no id. */
export const familyFormRoute = (id?: string): Route => (id ? `/family-day?id=${id}` : '/family-day');
export const chhathRoute = (year: number, season: ChhathSeason = 'kartik'): Route =>
  `/chhath?year=${year}${season === 'kartik' ? '' : `&season=${season}`}`;
export const observanceRoute = ({ id }: Pick<Occurrence, 'id'>): Route => `/festival/${encodeURIComponent(id)}`;
