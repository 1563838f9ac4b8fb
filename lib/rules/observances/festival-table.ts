// A new festival is one row here, and its words in lib/i18n.
import { daytimeOf } from '../spans';
import { aparahna, arunodaya, madhyahna, nishita, pradosh } from './day-parts';
import { fastDay } from './fast-days';
import {
  atLastSunrise,
  atSunrise,
  atSunset,
  begunBy,
  coveringMost,
  firstTouching,
  forShraddh,
  fridayBefore,
  holikaEvening,
  krishnasBirth,
  lastingFromSunrise,
  lastTouching,
  vijayaAfternoon,
} from './selectors';
import {
  bhadra,
  clipped,
  firstOfDaytime,
  firstTenthOfNight,
  holikaDahan,
  inFixedLagna,
  moonrise,
  muhurtaOfDaytime,
  prahars,
  punchha,
  rakhi,
  sandhi,
  stars,
  sunriseAs,
  sunsetAs,
  vrishabha,
  whole,
} from './time-rules';
import {
  ASHADH,
  ASHWIN,
  BHADRAPAD,
  CHAITRA,
  inMadhyahna,
  inPradosh,
  JYESHTHA,
  KARTIK,
  krishna,
  MAGH,
  MARGASHIRSH,
  PAUSH,
  PHALGUN,
  type RunDayKey,
  shivaratri,
  SHRAVAN,
  shukla,
  type TithiRule,
  untilMoonrise,
  VAISHAKH,
} from './tithi-rule';

type Row = Partial<TithiRule>;

const inForenoon = clipped('puja', firstOfDaytime(2));
const inEvening = whole('puja', firstTenthOfNight);
const lampsAlso = [whole('pradosh', pradosh), vrishabha, whole('nishita', nishita)];

const namedPurnima = { on: atSunrise, replaces: 'purnima', joins: ['purnima-vrat'] } satisfies Row;
const namedAmavasya = { on: atSunrise, replaces: 'amavasya' } satisfies Row;

const chaitraNavratri = { run: 'chaitra-navratri', isFasted: true, joins: ['navratri-day'] } satisfies Row;
const sharadNavratri = { ...chaitraNavratri, run: 'sharad-navratri' } satisfies Row;
const ghatasthapana = {
  on: lastingFromSunrise(1),
  puja: clipped('ghatasthapana', firstOfDaytime(3)),
  also: [clipped('abhijit', muhurtaOfDaytime(8))],
};
const shraddh = { run: 'pitru-paksha', puja: clipped('shraddh', aparahna) } satisfies Row;
const namedShraddh = { ...shraddh, on: coveringMost(aparahna), replaces: 'shraddh' } satisfies Row;

// Dating each day of Chhath by its own tithi would break the run in one season of five.
const chhath = { ...shukla(KARTIK, 6), on: atSunrise, type: 'chhath', isFasted: true, run: 'chhath' } satisfies Row;
const chaitiChhath = { ...chhath, ...shukla(CHAITRA, 6), run: 'chaiti-chhath' } satisfies Row;
const nahayKhay = { shift: -2 };
const kharna = { shift: -1, lead: sunsetAs('sunset') };
const sandhyaArghya = { lead: sunsetAs('eveningArghya') };
const ushaArghya = { shift: 1, lead: sunriseAs('morningArghya') };

const holika = { ...shukla(PHALGUN, 15), on: holikaEvening };

export const LUNAR_FESTIVALS = {
  'chaitra-navratri': { ...shukla(CHAITRA, 1), ...chaitraNavratri, ...ghatasthapana },
  'gudi-padwa': { ...shukla(CHAITRA, 1), on: atSunrise },
  gangaur: { ...shukla(CHAITRA, 3), on: atLastSunrise },
  'chaiti-nahay-khay': { ...chaitiChhath, ...nahayKhay, isMinor: true },
  'chaiti-kharna': { ...chaitiChhath, ...kharna, isMinor: true },
  'chaiti-chhath': { ...chaitiChhath, ...sandhyaArghya },
  'chaiti-usha-arghya': { ...chaitiChhath, ...ushaArghya, isMinor: true },
  'chaitra-durga-ashtami': { ...shukla(CHAITRA, 8), ...chaitraNavratri, on: atSunrise, lead: sandhi },
  'ram-navami': {
    ...shukla(CHAITRA, 9),
    ...chaitraNavratri,
    on: lastTouching(madhyahna),
    puja: whole('puja', madhyahna),
  },
  'mahavir-jayanti': { ...shukla(CHAITRA, 13), on: atSunrise },
  'hanuman-jayanti': { ...shukla(CHAITRA, 15), on: atSunrise },

  'parashuram-jayanti': { ...shukla(VAISHAKH, 3), ...inPradosh },
  'akshaya-tritiya': { ...shukla(VAISHAKH, 3), on: lastingFromSunrise(3), puja: inForenoon },
  'ganga-saptami': { ...shukla(VAISHAKH, 7), ...inMadhyahna },
  'sita-navami': { ...shukla(VAISHAKH, 9), ...inMadhyahna },
  'narasimha-jayanti': { ...shukla(VAISHAKH, 14), on: atSunset, lead: sunsetAs('sunset') },
  'buddha-purnima': { ...shukla(VAISHAKH, 15), ...namedPurnima },
  'vat-savitri': { ...krishna(VAISHAKH, 15), on: lastTouching(aparahna), type: 'vrat', joins: ['amavasya'] },
  'shani-jayanti': { ...krishna(VAISHAKH, 15), on: atSunrise },

  'ganga-dussehra': { ...shukla(JYESHTHA, 10), on: lastingFromSunrise(3), prefersAdhik: true },
  'vat-purnima': {
    ...shukla(JYESHTHA, 15),
    on: begunBy(0.6),
    type: 'vrat',
    replaces: 'purnima-vrat',
    joins: ['purnima'],
  },
  'kabir-jayanti': { ...shukla(JYESHTHA, 15), on: atSunrise },

  'rath-yatra': { ...shukla(ASHADH, 2), on: atLastSunrise },
  'guru-purnima': { ...shukla(ASHADH, 15), ...namedPurnima },
  'sawan-shivaratri': {
    ...krishna(ASHADH, 14),
    ...shivaratri,
    on: coveringMost(nishita),
    isFasted: true,
    replaces: 'masik-shivaratri',
  },
  'hariyali-amavasya': { ...krishna(ASHADH, 15), ...namedAmavasya },

  'hariyali-teej': { ...shukla(SHRAVAN, 3), on: atLastSunrise, type: 'vrat' },
  'nag-panchami': { ...shukla(SHRAVAN, 5), on: lastingFromSunrise(3) },
  'tulsidas-jayanti': { ...shukla(SHRAVAN, 7), on: atSunrise },
  varalakshmi: { ...shukla(SHRAVAN, 15), on: fridayBefore, isOnWeekday: true, type: 'vrat' },
  'raksha-bandhan': { ...shukla(SHRAVAN, 15), on: lastingFromSunrise(3), puja: rakhi, also: [bhadra] },
  'kajari-teej': { ...krishna(SHRAVAN, 3), on: atLastSunrise, type: 'vrat', lead: moonrise },
  'hal-shashthi': { ...krishna(SHRAVAN, 6), on: atSunrise, type: 'vrat' },
  janmashtami: {
    ...krishna(SHRAVAN, 8),
    on: krishnasBirth,
    isByTradition: true,
    isFasted: true,
    puja: whole('nishita', nishita),
  },

  'hartalika-teej': { ...shukla(BHADRAPAD, 3), on: atLastSunrise, type: 'vrat' },
  'ganesh-chaturthi': { ...shukla(BHADRAPAD, 4), ...inMadhyahna, replaces: 'vinayaka-chaturthi' },
  'rishi-panchami': { ...shukla(BHADRAPAD, 5), ...inMadhyahna, type: 'vrat' },
  'radha-ashtami': { ...shukla(BHADRAPAD, 8), ...inMadhyahna },
  'anant-chaturdashi': { ...shukla(BHADRAPAD, 14), on: atSunrise },
  'pitru-paksha': { ...krishna(BHADRAPAD, 1), ...namedShraddh },
  jitiya: { ...krishna(BHADRAPAD, 8), on: lastingFromSunrise(3), type: 'vrat' },
  'sarva-pitru-amavasya': { ...krishna(BHADRAPAD, 15), ...namedShraddh, joins: ['amavasya'] },

  'sharad-navratri': { ...shukla(ASHWIN, 1), ...sharadNavratri, ...ghatasthapana },
  'durga-ashtami': { ...shukla(ASHWIN, 8), ...sharadNavratri, on: atSunrise, lead: sandhi },
  'maha-navami': { ...shukla(ASHWIN, 9), ...sharadNavratri, on: begunBy(13 / 15) },
  dussehra: {
    ...shukla(ASHWIN, 10),
    on: vijayaAfternoon,
    puja: whole('vijaya', muhurtaOfDaytime(11)),
    also: [whole('aparahna', aparahna)],
  },
  'sharad-purnima': {
    ...shukla(ASHWIN, 15),
    on: coveringMost(nishita),
    joins: ['purnima', 'purnima-vrat'],
    lead: moonrise,
  },
  'valmiki-jayanti': { ...shukla(ASHWIN, 15), on: atSunrise },
  'karwa-chauth': { ...krishna(ASHWIN, 4), ...untilMoonrise, replaces: 'sankashti', puja: inEvening },
  'ahoi-ashtami': {
    ...krishna(ASHWIN, 8),
    on: coveringMost(pradosh),
    type: 'vrat',
    lead: stars,
    puja: inEvening,
    also: [moonrise],
  },
  'govatsa-dwadashi': { ...krishna(ASHWIN, 12), ...inPradosh },
  dhanteras: {
    ...krishna(ASHWIN, 13),
    on: coveringMost(pradosh),
    run: 'diwali',
    puja: inFixedLagna('puja'),
    also: lampsAlso,
  },
  'narak-chaturdashi': {
    ...krishna(ASHWIN, 14),
    on: firstTouching(arunodaya),
    run: 'diwali',
    lead: sunriseAs('sunrise'),
  },
  diwali: {
    ...krishna(ASHWIN, 15),
    on: coveringMost(pradosh),
    run: 'diwali',
    puja: inFixedLagna('lakshmiPuja'),
    also: lampsAlso,
  },
  'kali-puja': { ...krishna(ASHWIN, 15), on: coveringMost(nishita), puja: whole('nishita', nishita) },

  'govardhan-puja': { ...shukla(KARTIK, 1), on: coveringMost(daytimeOf), run: 'diwali' },
  'gujarati-new-year': { ...shukla(KARTIK, 1), on: atSunrise },
  'bhai-dooj': { ...shukla(KARTIK, 2), on: lastTouching(aparahna), run: 'diwali', puja: clipped('tilak', aparahna) },
  'labh-panchami': { ...shukla(KARTIK, 5), on: atSunrise },
  'nahay-khay': { ...chhath, ...nahayKhay },
  kharna: { ...chhath, ...kharna },
  chhath: { ...chhath, ...sandhyaArghya },
  'usha-arghya': { ...chhath, ...ushaArghya },
  gopashtami: { ...shukla(KARTIK, 8), on: atSunrise },
  'akshaya-navami': { ...shukla(KARTIK, 9), on: atSunrise },
  'tulsi-vivah': { ...shukla(KARTIK, 12), on: atSunrise },
  'dev-diwali': { ...shukla(KARTIK, 15), ...inPradosh },
  'kartik-purnima': { ...shukla(KARTIK, 15), ...namedPurnima },
  'guru-nanak-jayanti': { ...shukla(KARTIK, 15), on: atSunrise },
  'kaal-bhairav-jayanti': { ...krishna(KARTIK, 8), ...inPradosh },

  'vivah-panchami': { ...shukla(MARGASHIRSH, 5), on: atSunrise },
  'gita-jayanti': { ...shukla(MARGASHIRSH, 11), on: fastDay, isLocal: true },
  'dattatreya-jayanti': { ...shukla(MARGASHIRSH, 15), ...inPradosh },

  'sakat-chauth': { ...krishna(PAUSH, 4), ...untilMoonrise, replaces: 'sankashti' },
  'mauni-amavasya': { ...krishna(PAUSH, 15), ...namedAmavasya },

  'vasant-panchami': { ...shukla(MAGH, 5), on: begunBy(0.4), puja: inForenoon },
  'ratha-saptami': { ...shukla(MAGH, 7), on: firstTouching(arunodaya), lead: sunriseAs('sunrise') },
  'ravidas-jayanti': { ...shukla(MAGH, 15), on: atSunrise },
  'maha-shivaratri': {
    ...krishna(MAGH, 14),
    ...shivaratri,
    isFasted: true,
    replaces: 'masik-shivaratri',
    also: prahars,
  },

  'phulera-dooj': { ...shukla(PHALGUN, 2), on: atSunrise },
  'holika-dahan': { ...holika, puja: holikaDahan, also: [bhadra, punchha] },
  holi: { ...holika, shift: 1 },
  'rang-panchami': { ...krishna(PHALGUN, 5), on: atSunrise },
  'sheetala-ashtami': { ...krishna(PHALGUN, 8), on: atSunrise },
} satisfies Record<string, TithiRule>;

export type LunarFestivalKey = keyof typeof LUNAR_FESTIVALS;

const tithisFrom = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, i) => first + i);

const navratriDays = (month: number, run: TithiRule['run']): [RunDayKey, TithiRule][] =>
  tithisFrom(1, 9).map((tithi) => [
    'navratri-day',
    { month, tithi, on: atSunrise, run, isFasted: true, isMinor: true },
  ]);

export const SHRADDH = { ...shraddh, on: forShraddh, isLocal: true, isMinor: true } satisfies Row;

/** A row for each tithi of a run. A named day on that tithi takes its place. */
export const RUN_DAYS: [RunDayKey, TithiRule][] = [
  ...navratriDays(CHAITRA, 'chaitra-navratri'),
  ...navratriDays(ASHWIN, 'sharad-navratri'),
  ...tithisFrom(15, 30).map((tithi): [RunDayKey, TithiRule] => ['shraddh', { ...SHRADDH, month: BHADRAPAD, tithi }]),
];
