// A new festival is one row here, and its words in lib/i18n.
import { daytimeOf } from '../spans';
import { aparahna, arunodaya, madhyahna, nishita, pradosh } from './day-parts';
import {
  atLastSunrise,
  atMoonrise,
  atSunrise,
  begunBy,
  coveringMost,
  firstTouching,
  holikaEvening,
  lastingFromSunrise,
  lastTouching,
  type Selector,
  vijayaAfternoon,
} from './selectors';

export type ObservanceType = 'vrat' | 'festival' | 'chhath';

/** The time of day that people observing it need to know. */
export type KeyMoment = 'moonrise' | 'pradosh' | 'nishita' | 'sunset' | 'sunrise' | 'bhadraEnd';

export type TithiRule = {
  /** Amanta, from Chaitra. A rule without one recurs in every month, adhik included. */
  month?: number;
  /** From 1 to 30. */
  tithi: number;
  on: Selector;
  type?: ObservanceType;
  moment?: KeyMoment;
  /** Days from the selected one. */
  shift?: number;
  /** Kept in the adhik month when there is one. Other festivals skip it. */
  prefersAdhik?: true;
};

const [CHAITRA, VAISHAKH, JYESHTHA, ASHADH, SHRAVAN, BHADRAPAD] = [1, 2, 3, 4, 5, 6];
const [ASHWIN, KARTIK, PAUSH, MAGH, PHALGUN] = [7, 8, 10, 11, 12];

const shukla = (month: number, tithi: number): { month: number; tithi: number } => ({ month, tithi });
const krishna = (month: number, tithi: number): { month: number; tithi: number } => ({ month, tithi: tithi + 15 });

const inPradosh = { on: coveringMost(pradosh), moment: 'pradosh' } as const;
const inNishita = { on: coveringMost(nishita, 'later'), moment: 'nishita' } as const;
const untilMoonrise = { on: atMoonrise, moment: 'moonrise', type: 'vrat' } as const;

// Dating each day of Chhath by its own tithi would break the run in one season of five.
const chhath = { ...shukla(KARTIK, 6), on: atSunrise, type: 'chhath' } as const;
const holika = { ...shukla(PHALGUN, 15), on: holikaEvening };

export const LUNAR_FESTIVALS = {
  'chaitra-navratri': { ...shukla(CHAITRA, 1), on: lastingFromSunrise(1) },
  'gudi-padwa': { ...shukla(CHAITRA, 1), on: atSunrise },
  gangaur: { ...shukla(CHAITRA, 3), on: atLastSunrise },
  'chaiti-chhath': { ...shukla(CHAITRA, 6), on: atSunrise, moment: 'sunset' },
  'ram-navami': { ...shukla(CHAITRA, 9), on: lastTouching(madhyahna) },
  'mahavir-jayanti': { ...shukla(CHAITRA, 13), on: atSunrise },
  'hanuman-jayanti': { ...shukla(CHAITRA, 15), on: atSunrise },
  'parashuram-jayanti': { ...shukla(VAISHAKH, 3), ...inPradosh },
  'akshaya-tritiya': { ...shukla(VAISHAKH, 3), on: lastingFromSunrise(3) },
  'buddha-purnima': { ...shukla(VAISHAKH, 15), on: atSunrise },
  'vat-savitri': { ...krishna(VAISHAKH, 15), on: lastTouching(aparahna), type: 'vrat' },
  'ganga-dussehra': { ...shukla(JYESHTHA, 10), on: lastingFromSunrise(3), prefersAdhik: true },
  'rath-yatra': { ...shukla(ASHADH, 2), on: atLastSunrise },
  'guru-purnima': { ...shukla(ASHADH, 15), on: atSunrise },
  'hariyali-teej': { ...shukla(SHRAVAN, 3), on: atLastSunrise, type: 'vrat' },
  'nag-panchami': { ...shukla(SHRAVAN, 5), on: lastingFromSunrise(3) },
  'raksha-bandhan': { ...shukla(SHRAVAN, 15), on: lastingFromSunrise(3) },
  'kajari-teej': { ...krishna(SHRAVAN, 3), on: atLastSunrise, type: 'vrat', moment: 'moonrise' },
  janmashtami: { ...krishna(SHRAVAN, 8), on: atSunrise, moment: 'nishita' },
  'hartalika-teej': { ...shukla(BHADRAPAD, 3), on: atLastSunrise, type: 'vrat' },
  'ganesh-chaturthi': { ...shukla(BHADRAPAD, 4), on: coveringMost(madhyahna) },
  'anant-chaturdashi': { ...shukla(BHADRAPAD, 14), on: atSunrise },
  'pitru-paksha': { ...krishna(BHADRAPAD, 1), on: coveringMost(aparahna) },
  jitiya: { ...krishna(BHADRAPAD, 8), on: lastingFromSunrise(3), type: 'vrat' },
  'sarva-pitru-amavasya': { ...krishna(BHADRAPAD, 15), on: coveringMost(aparahna) },
  'sharad-navratri': { ...shukla(ASHWIN, 1), on: lastingFromSunrise(1) },
  'durga-ashtami': { ...shukla(ASHWIN, 8), on: atSunrise },
  'maha-navami': { ...shukla(ASHWIN, 9), on: begunBy(13 / 15) },
  dussehra: { ...shukla(ASHWIN, 10), on: vijayaAfternoon },
  'sharad-purnima': { ...shukla(ASHWIN, 15), on: coveringMost(nishita), moment: 'moonrise' },
  'karwa-chauth': { ...krishna(ASHWIN, 4), ...untilMoonrise },
  'ahoi-ashtami': { ...krishna(ASHWIN, 8), ...inPradosh, type: 'vrat' },
  dhanteras: { ...krishna(ASHWIN, 13), ...inPradosh },
  'narak-chaturdashi': { ...krishna(ASHWIN, 14), on: firstTouching(arunodaya), moment: 'sunrise' },
  diwali: { ...krishna(ASHWIN, 15), ...inPradosh },
  'govardhan-puja': { ...shukla(KARTIK, 1), on: coveringMost(daytimeOf) },
  'bhai-dooj': { ...shukla(KARTIK, 2), on: lastTouching(aparahna) },
  'nahay-khay': { ...chhath, shift: -2 },
  kharna: { ...chhath, shift: -1, moment: 'sunset' },
  chhath: { ...chhath, moment: 'sunset' },
  'usha-arghya': { ...chhath, shift: 1, moment: 'sunrise' },
  'dev-diwali': { ...shukla(KARTIK, 15), ...inPradosh },
  'kartik-purnima': { ...shukla(KARTIK, 15), on: atSunrise },
  'guru-nanak-jayanti': { ...shukla(KARTIK, 15), on: atSunrise },
  'sakat-chauth': { ...krishna(PAUSH, 4), ...untilMoonrise },
  'mauni-amavasya': { ...krishna(PAUSH, 15), on: atSunrise },
  'vasant-panchami': { ...shukla(MAGH, 5), on: begunBy(0.4) },
  'maha-shivaratri': { ...krishna(MAGH, 14), ...inNishita },
  'holika-dahan': { ...holika, moment: 'bhadraEnd' },
  holi: { ...holika, shift: 1 },
} satisfies Record<string, TithiRule>;

/** Ekadashi recurs too, and has a file of its own. */
export const RECURRING_VRATS = {
  'shukla-pradosh': { tithi: 13, ...inPradosh, type: 'vrat' },
  purnima: { tithi: 15, on: atSunrise, type: 'vrat' },
  sankashti: { tithi: 19, ...untilMoonrise },
  'krishna-pradosh': { tithi: 28, ...inPradosh, type: 'vrat' },
  'masik-shivaratri': { tithi: 29, ...inNishita, type: 'vrat' },
  amavasya: { tithi: 30, on: atSunrise, type: 'vrat' },
} satisfies Record<string, TithiRule>;

export type SankrantiRule = {
  /** The sign that the Sun enters, from 1 for Mesh. */
  sign: number;
  /** A sankranti after sunset counts for the next day. */
  waitsAfterSunset: boolean;
  shift?: number;
};

export const SOLAR_FESTIVALS = {
  lohri: { sign: 10, waitsAfterSunset: true, shift: -1 },
  'makar-sankranti': { sign: 10, waitsAfterSunset: true },
  baisakhi: { sign: 1, waitsAfterSunset: false },
} satisfies Record<string, SankrantiRule>;

export type FestivalKey = keyof typeof LUNAR_FESTIVALS | keyof typeof SOLAR_FESTIVALS;
export type RecurringKey = keyof typeof RECURRING_VRATS;

/** In order: the steps of Chhath. */
export const CHHATH_KEYS = ['nahay-khay', 'kharna', 'chhath', 'usha-arghya'] as const satisfies FestivalKey[];
