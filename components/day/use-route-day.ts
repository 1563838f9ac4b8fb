import { useLocalSearchParams } from 'expo-router';
import type { Day, PanchangErrorCode } from '@/lib/engine';
import { useToday } from '@/lib/store/clock';
import { useDay } from '@/lib/store/sky';
import { readDate } from '@/lib/text';

type RouteDay = { date: string; isAsked: boolean } & (
  { day: Day; problem?: undefined } | { day?: undefined; problem: PanchangErrorCode | 'ambiguous' }
);

/** The day that the route's `?date=` names, or today if it names none. */
export function useRouteDay(): RouteDay {
  const today = useToday();
  const asked = String(useLocalSearchParams<{ date?: string }>().date ?? '').trim();
  const read = asked ? readDate(asked) : today;
  const date = read ?? asked;
  const { value: day, problem } = useDay(date);
  const isAsked = asked !== '';
  return day ? { date, isAsked, day } : { date, isAsked, problem: read === 'ambiguous' ? read : problem };
}
