// Adding a photograph is one file in assets/festivals, one line here and its subject in lib/i18n.
import colours from '@/assets/festivals/colours.webp';
import diya from '@/assets/festivals/diya.webp';
import flute from '@/assets/festivals/flute.webp';
import goldenTemple from '@/assets/festivals/golden-temple.webp';
import kalash from '@/assets/festivals/kalash.webp';
import konark from '@/assets/festivals/konark.webp';
import moon from '@/assets/festivals/moon.webp';
import mysorePalace from '@/assets/festivals/mysore-palace.webp';
import river from '@/assets/festivals/river.webp';
import sanchi from '@/assets/festivals/sanchi.webp';
import trishul from '@/assets/festivals/trishul.webp';
import tulsi from '@/assets/festivals/tulsi.webp';
import type { Words } from '@/lib/i18n';
import type { ObservanceKey, Occurrence } from '@/lib/rules';

/** One with no `photograph` is a drawing of our own. */
export type Picture = {
  source: number;
  photograph?: { subject: keyof Words['pictures']['subjects']; author: string; isCc0?: true };
};

const PICTURES: (Picture & { keys: ObservanceKey[] })[] = [
  {
    source: konark,
    photograph: { subject: 'konark', author: 'Tetraktys' },
    keys: ['nahay-khay', 'kharna', 'chhath', 'usha-arghya', 'chaiti-chhath', 'makar-sankranti'],
  },
  {
    source: mysorePalace,
    photograph: { subject: 'mysore-palace', author: 'Shiva sg' },
    keys: ['sharad-navratri', 'durga-ashtami', 'maha-navami', 'dussehra'],
  },
  {
    source: goldenTemple,
    photograph: { subject: 'golden-temple', author: 'Jasdeep Singh', isCc0: true },
    keys: ['guru-nanak-jayanti', 'baisakhi'],
  },
  { source: sanchi, photograph: { subject: 'sanchi', author: 'ArnoldBetten' }, keys: ['buddha-purnima'] },
  { source: diya, keys: ['dhanteras', 'narak-chaturdashi', 'diwali', 'bhai-dooj', 'dev-diwali'] },
  { source: moon, keys: ['purnima', 'guru-purnima', 'sharad-purnima', 'karwa-chauth', 'sakat-chauth', 'sankashti'] },
  { source: trishul, keys: ['maha-shivaratri', 'masik-shivaratri', 'shukla-pradosh', 'krishna-pradosh'] },
  { source: colours, keys: ['holika-dahan', 'holi'] },
  {
    source: river,
    keys: ['amavasya', 'mauni-amavasya', 'pitru-paksha', 'sarva-pitru-amavasya', 'ganga-dussehra', 'kartik-purnima'],
  },
  { source: flute, keys: ['janmashtami', 'govardhan-puja'] },
];

export const pictureOf = ({ key }: Occurrence): Picture =>
  PICTURES.find(({ keys }) => key && keys.includes(key)) ?? { source: key?.endsWith('-ekadashi') ? tulsi : kalash };

/** For a place with no room for the caption that a photograph must carry. */
export function drawingOf(occurrence: Occurrence): number {
  const { source, photograph } = pictureOf(occurrence);
  return photograph ? kalash : source;
}
