// One fast gets one row: a named day stands in for the monthly vrat on its tithi, and takes over its reminder.
import { type ObservanceKey, TITHI_RULES } from './keys';
import type { Occurrence } from './occurrence';

function standsInFor(named: Occurrence, other: Occurrence): boolean {
  const rule = named.key && TITHI_RULES[named.key];
  if (!rule) return false;
  return rule.replaces === other.key || (other.date === named.date && !!rule.joins?.some((key) => key === other.key));
}

function takingOver(named: Occurrence, others: Occurrence[]): Occurrence {
  const vrat = others.find(({ type }) => type === 'vrat');
  const type = vrat && named.monthly ? 'vrat' : named.type;
  const replaces = [...(named.replaces ?? []), ...others.flatMap((other) => [other.id, ...(other.replaces ?? [])])];
  return { ...named, type, monthly: named.monthly ?? vrat?.monthly, replaces };
}

/** Keeps the order of the rows that stay. */
export function oneRowEach(occurrences: Occurrence[]): Occurrence[] {
  const onTithi = new Map<number | undefined, Occurrence[]>();
  for (const each of occurrences) {
    if (each.tithi) onTithi.set(each.tithi.serial, [...(onTithi.get(each.tithi.serial) ?? []), each]);
  }
  const rows = new Map(occurrences.map((each) => [each, each]));
  // Festivals choose first, so that Guru Purnima gets the fast before the plain Purnima can.
  for (const named of [...occurrences.filter((each) => !each.monthly), ...occurrences.filter((each) => each.monthly)]) {
    const others = onTithi.get(named.tithi?.serial)?.filter((other) => rows.has(other) && standsInFor(named, other));
    if (!others?.length || !rows.has(named)) continue;
    others.forEach((other) => rows.delete(other));
    rows.set(named, takingOver(named, others));
  }
  return [...rows.values()];
}

/** Some keys, with every key that can stand in for one of them or that one of them can stand in for. */
export function withPartners(keys: readonly ObservanceKey[]): Set<ObservanceKey> {
  const asked = new Set(keys);
  const partners = Object.entries(TITHI_RULES).flatMap(([key, { replaces, joins = [] }]) => {
    const group = [key as ObservanceKey, ...joins, ...(replaces ? [replaces] : [])];
    return group.some((each) => asked.has(each)) ? group : [];
  });
  return new Set([...keys, ...partners]);
}
