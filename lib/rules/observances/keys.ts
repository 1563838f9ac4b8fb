import { EKADASHI_KEYS, type EkadashiKey } from './ekadashi';
import { LUNAR_FESTIVALS, type LunarFestivalKey } from './festival-table';
import { RECURRING_VRATS } from './monthly-table';
import { SANKRANTI_KEYS, type SankrantiKey, SOLAR_FESTIVALS, type SolarFestivalKey } from './solar-table';
import type { RecurringKey, RunDayKey, TithiRule } from './tithi-rule';

export type FestivalKey = LunarFestivalKey | SolarFestivalKey;
export type MonthlyKey = RecurringKey | EkadashiKey | SankrantiKey | 'sawan-somvar';
export type ObservanceKey = FestivalKey | MonthlyKey | RunDayKey | 'solar-eclipse' | 'lunar-eclipse';

/** Says which keys to work out. Asking for fewer costs less. */
export type KeyFilter = (key: ObservanceKey) => boolean;

export const TITHI_RULES: Partial<Record<ObservanceKey, TithiRule>> = { ...LUNAR_FESTIVALS, ...RECURRING_VRATS };

export const OBSERVANCE_KEYS = [
  ...Object.keys(TITHI_RULES),
  ...Object.keys(SOLAR_FESTIVALS),
  'onam',
  ...EKADASHI_KEYS,
  ...SANKRANTI_KEYS.filter((key) => !(key in SOLAR_FESTIVALS)),
  'sawan-somvar',
  'navratri-day',
  'shraddh',
  'solar-eclipse',
  'lunar-eclipse',
] as ObservanceKey[];

export const MAJOR_FESTIVALS: readonly ObservanceKey[] = [
  'makar-sankranti',
  'vasant-panchami',
  'maha-shivaratri',
  'holika-dahan',
  'holi',
  'chaitra-navratri',
  'ram-navami',
  'raksha-bandhan',
  'janmashtami',
  'ganesh-chaturthi',
  'sharad-navratri',
  'dussehra',
  'karwa-chauth',
  'dhanteras',
  'diwali',
  'chhath',
];
