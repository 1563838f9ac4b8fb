import type { Candidate, Occurrence } from '@/lib/rules';

export const panchangRoute = (date: string): string => `/panchang?date=${date}`;
export const muhuratRoute = (date: string): string => `/muhurat?date=${date}`;
export const chhathRoute = (year: number): string => `/chhath?year=${year}`;
export const observanceRoute = ({ id }: Occurrence): string => `/festival/${encodeURIComponent(id)}`;

export function reminderRoute(candidate: Candidate): string {
  if ('day' in candidate) return panchangRoute(candidate.day.date);
  return 'window' in candidate ? muhuratRoute(candidate.window.date) : observanceRoute(candidate.occurrence);
}
