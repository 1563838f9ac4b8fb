// The days that follow the Sun's entry into a sign, its sankranti.

export type SankrantiRule = {
  /** The sign that the Sun enters, from 1 for Mesh. */
  sign: number;
  /** It is kept on the civil date of the sankranti, even one after sunset. */
  isOnCivilDate?: true;
  /** Days from the sankranti's own. */
  shift?: number;
};

export const MAKAR = 10;

export const SOLAR_FESTIVALS = {
  lohri: { sign: MAKAR, shift: -1 },
  'makar-sankranti': { sign: MAKAR },
  pongal: { sign: MAKAR },
  baisakhi: { sign: 1, isOnCivilDate: true },
  'vishwakarma-puja': { sign: 6 },
} satisfies Record<string, SankrantiRule>;

export type SolarFestivalKey = keyof typeof SOLAR_FESTIVALS | 'onam';

const SIGN_NAMES = [
  'mesh',
  'vrishabh',
  'mithun',
  'karka',
  'simha',
  'kanya',
  'tula',
  'vrishchik',
  'dhanu',
  'makar',
  'kumbh',
  'meen',
] as const;

export type SankrantiKey = `${(typeof SIGN_NAMES)[number]}-sankranti`;

/** From Mesh. */
export const SANKRANTI_KEYS: SankrantiKey[] = SIGN_NAMES.map((name) => `${name}-sankranti` as const);
