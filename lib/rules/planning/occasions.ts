// What each occasion asks of a day. The sets were read off Drik Panchang's lists, and take no horoscope into account.
import type { Season } from '../periods/seasons';

export const LIMBS = ['nakshatra', 'tithi', 'yog', 'karan'] as const;
export type Limb = (typeof LIMBS)[number];

/** The values that suit, or else the values that do not. */
type Allowed = { only: number[] } | { not: number[] };

/** A condition that is left out always holds. Limbs and months count from 1, and weekdays from 0, Sunday. */
export type OccasionRule = Partial<Record<Limb | 'weekday' | 'amantaMonth', Allowed>> & {
  barredSeasons?: Season['kind'][];
  isBarredByCombustion?: boolean;
  isBarredBySankranti?: boolean;
  /** A span must open before this clock time, as "HH:mm". */
  opensBefore?: string;
};

const VISHTI_KARANS = [8, 15, 22, 29, 36, 43, 50, 57];

const RULES = {
  vehicle: {
    nakshatra: { only: [4, 5, 7, 8, 13, 14, 15, 17, 22, 23, 24, 27] },
    tithi: { only: [3, 5, 6, 8, 10, 11, 13, 15, 16, 18, 20, 21, 23, 25, 26, 28] },
    weekday: { not: [2, 6] },
    opensBefore: '21:00',
  },
  property: {
    nakshatra: { only: [5, 7, 9, 10, 11, 16, 17, 19, 20, 25, 27] },
    weekday: { only: [4, 5] },
  },
  'griha-pravesh': {
    nakshatra: { only: [4, 5, 12, 14, 17, 21, 26, 27] },
    tithi: { only: [2, 3, 5, 7, 10, 11, 13, 16, 17, 18, 20, 22, 25, 26, 28] },
    weekday: { not: [0, 2] },
    amantaMonth: { only: [2, 3, 8, 9, 11, 12] },
    barredSeasons: ['adhik'],
    isBarredByCombustion: true,
  },
  wedding: {
    nakshatra: { only: [4, 5, 10, 12, 13, 15, 17, 19, 21, 26, 27] },
    tithi: { not: [30] },
    yog: { not: [1, 6, 9, 10, 13, 15, 17, 19, 27] },
    karan: { not: [...VISHTI_KARANS, 58, 59, 60] },
    barredSeasons: ['kharmas', 'chaturmas', 'adhik'],
    isBarredByCombustion: true,
    isBarredBySankranti: true,
  },
} satisfies Record<string, OccasionRule>;

export type Occasion = keyof typeof RULES;
export const OCCASIONS = Object.keys(RULES) as Occasion[];

export const ruleOf = (occasion: Occasion): OccasionRule => RULES[occasion];

export const allows = (allowed: Allowed | undefined, value: number): boolean =>
  !allowed || ('only' in allowed ? allowed.only.includes(value) : !allowed.not.includes(value));
