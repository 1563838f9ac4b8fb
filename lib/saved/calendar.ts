import type { Calendar } from '@/lib/calendar';
import type { FeedRecord } from '@/lib/feed';
import type { FamilyDay } from '@/lib/rules';
import { peek } from './document';
import { FAMILY } from './family';
import { OBSERVANCES } from './observances';
import { householdOf, locationOf, type Settings } from './settings';

/** The calendar that the app would show, read without changing anything. What cannot be read is left out. */
export async function peekCalendar(settings: Settings): Promise<Calendar> {
  const [remote, familyDays] = await Promise.all([
    peek(OBSERVANCES).catch((): FeedRecord[] => []),
    peek(FAMILY).catch((): FamilyDay[] => []),
  ]);
  return { place: locationOf(settings), household: householdOf(settings), remote, familyDays };
}
