import type { Household } from '@/lib/rules';
import type { HouseholdChoices } from '@/lib/saved/household';
import { householdOf } from '@/lib/saved/settings';
import { useSettings } from './settings';

export const currentHousehold = (): Household => householdOf(useSettings.getState());
export const useHousehold = (): Household => useSettings(householdOf);

/** With `months: null`, the month names follow the place again. */
export const setHousehold = (change: Partial<HouseholdChoices>): void =>
  useSettings.setState(({ household }) => ({ household: { ...household, ...change } }));
