import type { MonthlyVrat } from '@/lib/rules';
import type { Route } from './routes';

export const SEARCH_ROUTE: Route = '/search';

/** A monthly vrat's dates in a year. */
export const vratYearRoute = (vrat: MonthlyVrat, year: number): Route => `/vrats?vrat=${vrat}&year=${year}`;
