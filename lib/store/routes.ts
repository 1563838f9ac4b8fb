import type { Href } from 'expo-router';
import type { Occurrence } from '@/lib/rules';

export type Route = Extract<Href, string>;

export const panchangRoute = (date: string): Route => `/panchang?date=${date}`;
export const muhuratRoute = (date: string): Route => `/muhurat?date=${date}`;
/** Muhurat as a page of its own, so that Back returns to the screen that opened it. */
export const dayMuhuratRoute = (date: string): Route => `/day-muhurat?date=${date}`;
export const chhathRoute = (year: number): Route => `/chhath?year=${year}`;
export const observanceRoute = ({ id }: Occurrence): Route => `/festival/${encodeURIComponent(id)}`;
