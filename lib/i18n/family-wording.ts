import { indexInCycle, TITHIS, type TithiSpan } from '@/lib/engine';
import { type FamilyDate, type LunarDate, monthInSystem, type MonthSystem } from '@/lib/rules';
import type { Words } from './catalogue';
import { time } from './date-time';
import { tithiName } from './panchang-wording';

/** "Pitaji · Shraddh" */
export const familyDateName = (t: Words, { day, isPitruPaksha }: FamilyDate): string =>
  `${day.name} · ${isPitruPaksha ? t.family.pitruPakshaShraddh : t.family.kinds[day.kind]}`;

/** "Phalgun Shukla Shashthi" */
export function lunarDateName(t: Words, lunar: LunarDate, system: MonthSystem): string {
  const month = t.panchang.months[monthInSystem(lunar, system) - 1];
  return `${lunar.adhik ? t.panchang.adhik(month) : month} ${tithiName(t, lunar.tithi)}`;
}

/** Says that a date had more than one tithi, and when each gave way. Null if it had only one. */
export function tithisThatDay(t: Words, date: string, tithis: TithiSpan[]): string | null {
  if (tithis.length === 1) return null;
  const parts = tithis.map(({ serial, end }, i) => {
    const name = tithiName(t, indexInCycle(serial, TITHIS));
    return i === tithis.length - 1 ? t.panchang.then(name) : `${name} ${t.panchang.until(time(t, end, date))}`;
  });
  return t.familyForm.tithisThatDay(tithis.length, parts.join(', '));
}
