import type { Route } from './routes';

/** Muhurat for a sunrise-to-sunrise day, scrolled to the clear window that holds an instant. */
export const clearWindowRoute = (date: string, instant: number): Route => `/muhurat?date=${date}&at=${instant}`;
