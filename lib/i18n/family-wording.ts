import { type FamilyDate, type LunarDate, monthInSystem, type MonthSystem } from '@/lib/rules';
import type { Words } from './catalogue';
import { tithiName } from './panchang-wording';

/** "Pitaji · Shraddh" */
export const familyDateName = (t: Words, { day, isPitruPaksha }: FamilyDate): string =>
  `${day.name} · ${isPitruPaksha ? t.family.pitruPakshaShraddh : t.family.kinds[day.kind]}`;

/** "Phalgun Shukla Shashthi" */
export function lunarDateName(t: Words, lunar: LunarDate, system: MonthSystem): string {
  const month = t.panchang.months[monthInSystem(lunar, system) - 1];
  return `${lunar.adhik ? t.panchang.adhik(month) : month} ${tithiName(t, lunar.tithi)}`;
}
