import * as v from 'valibot';
import {
  AVOIDABLE_PERIODS,
  DEFAULT_HOUSEHOLD,
  type Household,
  MONTH_SYSTEMS,
  MONTHLY_VRATS,
  type MonthSystem,
  TRADITIONS,
} from '@/lib/rules';
import type { Salvage } from './format';

/** A household as it is stored. `months` is null until the user chooses, and the place decides till then. */
export type HouseholdChoices = Omit<Household, 'months'> & { months: MonthSystem | null };

export const DEFAULT_CHOICES: HouseholdChoices = { ...DEFAULT_HOUSEHOLD, months: null };

const households = new WeakMap<HouseholdChoices, Partial<Record<MonthSystem, Household>>>();

/** The same choices give the same object, so selectors and the rules' caches can compare it by identity. */
export function householdFrom(choices: HouseholdChoices, months: MonthSystem): Household {
  const byMonths = households.get(choices) ?? {};
  households.set(choices, byMonths);
  return (byMonths[months] ??= { ...choices, months });
}

export function readHouseholdChoices(data: unknown, { field, fields, records }: Salvage): HouseholdChoices {
  const stored = fields(data);
  // A lost list takes its default, since an empty one would silence every vrat or call Yamaganda good.
  const listOf = <Item extends string>(known: readonly Item[], list: unknown, fallback: Item[]): Item[] =>
    records(v.picklist(known), field<unknown[]>(v.array(v.unknown()), list, fallback));
  return {
    tradition: field(v.nullable(v.picklist(TRADITIONS)), stored.tradition, null, 'unknown-tradition'),
    months: field(v.nullable(v.picklist(MONTH_SYSTEMS)), stored.months, null),
    vratsKept: listOf(MONTHLY_VRATS, stored.vratsKept, DEFAULT_CHOICES.vratsKept),
    avoids: listOf(AVOIDABLE_PERIODS, stored.avoids, DEFAULT_CHOICES.avoids),
    countsChalAsGood: field(v.boolean(), stored.countsChalAsGood, DEFAULT_CHOICES.countsChalAsGood),
  };
}
