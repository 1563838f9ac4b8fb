import { create } from 'zustand';
import type { FamilyDraft } from '@/lib/calendar/family-draft';
import { type FamilyDay, MOST_FAMILY_DAYS } from '@/lib/rules';
import { showToast } from './toast';
import { currentWords } from './words';

export const useFamily = create<{ days: FamilyDay[] }>(() => ({ days: [] }));

export const useFamilyDays = (): FamilyDay[] => useFamily(({ days }) => days);

/** Changes made in the form, by the id of their entry. A new entry has none yet. They are never stored. */
export const unsavedDrafts = new Map<string | undefined, FamilyDraft>();

/** Adds an entry, or replaces the one with its id. Returns false, and changes nothing, if the list is full. */
export function saveFamilyDay(day: FamilyDay): boolean {
  const { days } = useFamily.getState();
  const isKnown = days.some(({ id }) => id === day.id);
  if (!isKnown && days.length >= MOST_FAMILY_DAYS) return false;
  useFamily.setState({ days: isKnown ? days.map((each) => (each.id === day.id ? day : each)) : [...days, day] });
  return true;
}

/** Deletes an entry, and offers to bring it back. */
export function deleteFamilyDay(day: FamilyDay): void {
  const { app, family } = currentWords();
  useFamily.setState(({ days }) => ({ days: days.filter(({ id }) => id !== day.id) }));
  showToast(family.deleted(day.name), {
    label: app.undo,
    onPress: () => saveFamilyDay(day) || showToast(family.full),
  });
}
