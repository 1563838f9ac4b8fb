// A new picture is one file in assets/festivals and one row here. A photograph also names its subject in lib/i18n.
import banyan from '@/assets/festivals/banyan.webp';
import bow from '@/assets/festivals/bow.webp';
import chariot from '@/assets/festivals/chariot.webp';
import coins from '@/assets/festivals/coins.webp';
import colours from '@/assets/festivals/colours.webp';
import diya from '@/assets/festivals/diya.webp';
import flute from '@/assets/festivals/flute.webp';
import gada from '@/assets/festivals/gada.webp';
import ganesh from '@/assets/festivals/ganesh.webp';
import garba from '@/assets/festivals/garba.webp';
import ghatasthapana from '@/assets/festivals/ghatasthapana.webp';
import goldenTemple from '@/assets/festivals/golden-temple.webp';
import holika from '@/assets/festivals/holika.webp';
import kalash from '@/assets/festivals/kalash.webp';
import karwa from '@/assets/festivals/karwa.webp';
import kites from '@/assets/festivals/kites.webp';
import konark from '@/assets/festivals/konark.webp';
import lohri from '@/assets/festivals/lohri.webp';
import lunarEclipse from '@/assets/festivals/lunar-eclipse.webp';
import moon from '@/assets/festivals/moon.webp';
import mysorePalace from '@/assets/festivals/mysore-palace.webp';
import pongal from '@/assets/festivals/pongal.webp';
import pookalam from '@/assets/festivals/pookalam.webp';
import rakhi from '@/assets/festivals/rakhi.webp';
import ravan from '@/assets/festivals/ravan.webp';
import river from '@/assets/festivals/river.webp';
import sanchi from '@/assets/festivals/sanchi.webp';
import scripture from '@/assets/festivals/scripture.webp';
import shivling from '@/assets/festivals/shivling.webp';
import solarEclipse from '@/assets/festivals/solar-eclipse.webp';
import soop from '@/assets/festivals/soop.webp';
import sun from '@/assets/festivals/sun.webp';
import swing from '@/assets/festivals/swing.webp';
import tarpan from '@/assets/festivals/tarpan.webp';
import thali from '@/assets/festivals/thali.webp';
import trishul from '@/assets/festivals/trishul.webp';
import tulsi from '@/assets/festivals/tulsi.webp';
import veena from '@/assets/festivals/veena.webp';
import type { Words } from '@/lib/i18n';
import type { ObservanceKey, Occurrence } from '@/lib/rules';

export type Photograph = {
  source: number;
  subject: keyof Words['pictures']['subjects'];
  author: string;
  isCc0?: true;
  keys: ObservanceKey[];
};

const PHOTOGRAPHS: Photograph[] = [
  { source: konark, subject: 'konark', author: 'Tetraktys', keys: ['makar-sankranti', 'ratha-saptami'] },
  { source: mysorePalace, subject: 'mysore-palace', author: 'Shiva sg', keys: ['dussehra'] },
  {
    source: goldenTemple,
    subject: 'golden-temple',
    author: 'Jasdeep Singh',
    isCc0: true,
    keys: ['guru-nanak-jayanti', 'baisakhi'],
  },
  { source: sanchi, subject: 'sanchi', author: 'ArnoldBetten', keys: ['buddha-purnima'] },
];

const DRAWINGS: [source: number, keys: ObservanceKey[]][] = [
  [banyan, ['vat-savitri', 'vat-purnima']],
  [bow, ['ram-navami', 'sita-navami', 'vivah-panchami']],
  [chariot, ['rath-yatra']],
  [coins, ['dhanteras', 'akshaya-tritiya', 'labh-panchami']],
  [colours, ['holi', 'rang-panchami']],
  [diya, ['diwali', 'narak-chaturdashi', 'kali-puja', 'shani-jayanti', 'mahavir-jayanti']],
  [flute, ['janmashtami', 'radha-ashtami', 'govardhan-puja', 'gopashtami', 'govatsa-dwadashi', 'phulera-dooj']],
  [gada, ['hanuman-jayanti']],
  [ganesh, ['ganesh-chaturthi', 'vinayaka-chaturthi', 'sankashti', 'sakat-chauth', 'anant-chaturdashi']],
  [garba, ['sharad-navratri', 'durga-ashtami', 'maha-navami']],
  [ghatasthapana, ['chaitra-navratri', 'chaitra-durga-ashtami', 'navratri-day']],
  [holika, ['holika-dahan']],
  [kalash, ['gudi-padwa', 'gujarati-new-year', 'varalakshmi', 'vishwakarma-puja', 'sheetala-ashtami']],
  [karwa, ['karwa-chauth']],
  [kites, ['makar-sankranti']],
  [lohri, ['lohri']],
  [lunarEclipse, ['lunar-eclipse']],
  [moon, ['purnima', 'purnima-vrat', 'sharad-purnima', 'buddha-purnima', 'guru-nanak-jayanti']],
  [pongal, ['pongal']],
  [pookalam, ['onam']],
  [rakhi, ['raksha-bandhan']],
  [ravan, ['dussehra']],
  [river, ['amavasya', 'mauni-amavasya', 'ganga-saptami', 'ganga-dussehra', 'dev-diwali', 'kartik-purnima']],
  [
    scripture,
    [
      'guru-purnima',
      'gita-jayanti',
      'valmiki-jayanti',
      'tulsidas-jayanti',
      'kabir-jayanti',
      'ravidas-jayanti',
      'rishi-panchami',
      'dattatreya-jayanti',
    ],
  ],
  [shivling, ['maha-shivaratri', 'sawan-shivaratri', 'sawan-somvar', 'hartalika-teej', 'nag-panchami']],
  [solarEclipse, ['solar-eclipse']],
  [
    soop,
    [
      'nahay-khay',
      'kharna',
      'chhath',
      'usha-arghya',
      'chaiti-nahay-khay',
      'chaiti-kharna',
      'chaiti-chhath',
      'chaiti-usha-arghya',
    ],
  ],
  [sun, ['ratha-saptami', 'baisakhi']],
  [swing, ['hariyali-teej', 'kajari-teej', 'hariyali-amavasya']],
  [tarpan, ['pitru-paksha', 'shraddh', 'sarva-pitru-amavasya']],
  [thali, ['bhai-dooj', 'gangaur', 'ahoi-ashtami', 'hal-shashthi', 'jitiya']],
  [trishul, ['masik-shivaratri', 'shukla-pradosh', 'krishna-pradosh', 'kaal-bhairav-jayanti']],
  [tulsi, ['tulsi-vivah', 'akshaya-navami', 'narasimha-jayanti', 'parashuram-jayanti']],
  [veena, ['vasant-panchami']],
];

/** A photograph must be shown with its caption and credit. */
export const photographOf = ({ key }: Occurrence): Photograph | undefined =>
  PHOTOGRAPHS.find(({ keys }) => key && keys.includes(key));

/** Every occurrence has a drawing, which needs no credit. The kalash serves where nothing fits better. */
export function drawingOf({ key, family }: Occurrence): number {
  if (family) return family.day.kind === 'shraddh' ? tarpan : thali;
  if (!key) return kalash;
  const listed = DRAWINGS.find(([, keys]) => keys.includes(key));
  if (listed) return listed[0];
  if (key.endsWith('-ekadashi')) return tulsi;
  return key.endsWith('-sankranti') ? sun : kalash;
}
