// The choices on which households differ. Rules take them as one value.

export const TRADITIONS = ['smarta', 'vaishnava', 'iskcon'] as const;
export type Tradition = (typeof TRADITIONS)[number];

export const MONTH_SYSTEMS = ['purnimanta', 'amanta'] as const;
export type MonthSystem = (typeof MONTH_SYSTEMS)[number];

export const MONTHLY_VRATS = [
  'ekadashi',
  'pradosh',
  'sankashti',
  'masik-shivaratri',
  'purnima',
  'amavasya',
  'vinayaka-chaturthi',
  'sankranti',
  'sawan-somvar',
] as const;
export type MonthlyVrat = (typeof MONTHLY_VRATS)[number];

/** The periods that a family may or may not avoid. Rahukaal, sutak and an eclipse are always avoided. */
export const AVOIDABLE_PERIODS = ['yamaganda', 'gulika', 'bhadra', 'durmuhurat', 'varjyam'] as const;
export type AvoidablePeriod = (typeof AVOIDABLE_PERIODS)[number];

export type Household = {
  /** Null until it is chosen. The Smarta and Vaishnava days then both show wherever they differ. */
  tradition: Tradition | null;
  months: MonthSystem;
  vratsKept: MonthlyVrat[];
  avoids: AvoidablePeriod[];
  countsChalAsGood: boolean;
};

export const DEFAULT_HOUSEHOLD: Household = {
  tradition: null,
  months: 'purnimanta',
  vratsKept: ['ekadashi', 'pradosh', 'sankashti', 'masik-shivaratri', 'purnima', 'amavasya'],
  avoids: ['yamaganda', 'gulika'],
  countsChalAsGood: false,
};
