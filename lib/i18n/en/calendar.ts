import type { FeedProblem } from '@/lib/feed';
import type { KeyMoment, ObservanceType } from '@/lib/rules';

const entries = (count: number): string => `${count} ${count === 1 ? 'entry' : 'entries'}`;

export const calendar = {
  types: { vrat: 'Vrat', festival: 'Festival', chhath: 'Chhath' } satisfies Record<ObservanceType, string>,
  filters: { all: 'All', vrat: 'Vrats', festival: 'Festivals' },
  show: 'Show',
  upcoming: 'Coming up',
  nothing: 'Nothing falls here. Choose another day or filter.',
  notCovered: 'Festival data not available for this period.',
  polar: 'Vrats are not listed for days on which the Sun does not rise and set here.',
  unknown: 'This vrat or festival is not in the calendar.',
  fromFeed: 'Listed in the public festival calendar.',
  calculatedDate: (date: string): string => `This date is from the public calendar. Our calculation gives ${date}.`,
  feedDate: (date: string): string => `The public calendar gives ${date}. The date here is calculated for your city.`,
  timingsFor: (place: string): string => `Timings for ${place}`,
  begins: (tithi: string): string => `${tithi} begins`,
  ends: (tithi: string): string => `${tithi} ends`,
  sankranti: 'Sankranti',
  moments: {
    moonrise: 'Moonrise',
    pradosh: 'Pradosh',
    nishita: 'Nishita',
    sunset: 'Sunset',
    sunrise: 'Sunrise',
    bhadraEnd: 'Bhadra ends',
  } satisfies Record<KeyMoment, string>,
  photograph: 'Representative historical image',
  illustration: 'Illustration',
  publicDomain: 'public domain',
  photographs: {
    konark: 'Konark Sun Temple',
    'mysore-palace': 'Mysore Palace',
    'golden-temple': 'Golden Temple, Amritsar',
    sanchi: 'Sanchi stupa',
  },
  photographBy: (author: string, licence: string): string => `Photo: ${author}, ${licence}`,
  chhath: 'Chhath Puja',
  chhathHint: 'The four days, with arghya times',
  nextChhath: 'Show the next Chhath',
  chhathSteps: ['Nahay Khay', 'Kharna', 'Sandhya Arghya', 'Usha Arghya'],
  chhathDay: (step: number): string => `Day ${step}`,
};

export const ekadashi = {
  vrat: 'Vrat',
  paran: 'Paran',
  householders: 'Householders',
  vaishnavas: 'Vaishnavas',
  uncalculated: 'Paran window could not be calculated; consult local practice.',
  customary: 'Commonly followed',
  window: 'Paran window',
};

export const refresh = {
  action: 'Refresh festival calendar',
  busy: 'Refreshing…',
  never: 'Not refreshed yet. Festivals are calculated on the phone even without it.',
  last: (when: string): string => `Last refreshed: ${when}`,
  done: 'Calendar refreshed.',
  skipped: (count: number): string => `Skipped ${entries(count)} that could not be read.`,
  ambiguous: (count: number): string => `In ${entries(count)}, the day and month could be either way round.`,
  problems: {
    offline: 'Offline – showing saved calendar.',
    'not-a-calendar': 'The reply was not a calendar; your Wi-Fi may need a login. Showing saved calendar.',
    'cut-off': 'The reply was cut off or damaged. Showing saved calendar.',
    'nothing-usable': 'The reply held no usable festival. Showing saved calendar.',
    'too-large': 'The reply was over 1 MB. Showing saved calendar.',
    'too-many': 'The reply had over 5,000 entries. Showing saved calendar.',
  } satisfies Record<FeedProblem, string>,
};
