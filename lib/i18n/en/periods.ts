import type { AvoidedName, PeriodKind, SeasonKind, WindowName } from '@/lib/rules';

type Term = [name: string, meaning: string];

export const periods = {
  brahma: ['Brahma muhurat', 'The quiet time before dawn, kept for prayer, meditation and study.'],
  vijaya: ['Vijaya muhurat', 'The afternoon muhurat of victory, favoured for new ventures and journeys.'],
  godhuli: ['Godhuli muhurat', 'Dusk, when the cows come home. Favoured for lighting the lamp, and for weddings.'],
  nishita: ['Nishita muhurat', 'The middle of the night, kept for night worship.'],
  'amrit-kaal': ['Amrit Kaal', 'The best part of a nakshatra, good for any beginning.'],
  'sarvartha-siddhi': [
    'Sarvartha Siddhi yog',
    'A pairing of weekday and nakshatra, held to bring success in all work.',
  ],
  'amrit-siddhi': ['Amrit Siddhi yog', 'A rarer pairing of weekday and nakshatra, favoured for lasting work.'],
  bhadra: ['Bhadra', 'The karan Vishti. Auspicious work, Rakhi and Holika Dahan wait for its end.'],
  panchak: ['Panchak', 'The Moon’s five days in Kumbh and Meen. Roofing, building a bed and going south are avoided.'],
  'gand-mool': ['Gand Mool', 'Six nakshatras at the joins of the zodiac. A birth in one is followed by a shanti puja.'],
  durmuhurat: ['Durmuhurat', 'The weekday’s ill-favoured muhurats, avoided for new work.'],
  varjyam: ['Varjyam', 'The part of a nakshatra that is shunned for new work.'],
  sutak: ['Sutak', 'The hours before and during an eclipse, when temples close and meals and new work wait.'],
  'solar-eclipse': ['Solar eclipse', 'The Moon covers the Sun. It is a time for prayer, and nothing new is begun.'],
  'lunar-eclipse': [
    'Lunar eclipse',
    'The Earth’s shadow covers the Moon. It is a time for prayer, and nothing new is begun.',
  ],
} satisfies Record<Exclude<PeriodKind | AvoidedName, WindowName>, Term>;

export const seasons = {
  kharmas: ['Kharmas', 'The Sun’s month in Dhanu or Meen. Weddings and housewarmings are put off.'],
  chaturmas: ['Chaturmas', 'Vishnu’s four months of rest, kept for vows. Weddings are put off.'],
  holashtak: ['Holashtak', 'The eight days before Holi, when auspicious work is put off.'],
  'pitru-paksha': ['Pitru Paksha', 'The fortnight of the ancestors, kept for shraddh. New ventures are put off.'],
  adhik: ['Adhik month', 'An added lunar month, kept for worship and giving. Weddings are put off.'],
} satisfies Record<SeasonKind, Term>;

export const periodNotes = {
  all: (period: string): string => `During ${period}`,
  start: (period: string, time: string): string => `${period} until ${time}`,
  end: (period: string, time: string): string => `${period} from ${time}`,
  middle: (period: string, times: string): string => `${period} ${times}`,
};

export const eclipses = {
  names: {
    sun: { partial: 'Partial solar eclipse', annular: 'Annular solar eclipse', total: 'Total solar eclipse' },
    moon: { partial: 'Partial lunar eclipse', total: 'Total lunar eclipse' },
  },
  bodies: { sun: 'Sun', moon: 'Moon' },
  covered: (body: string, percent: number): string => `${percent}% of the ${body} is covered`,
  barelyCovered: (body: string): string => `Less than 1% of the ${body} is covered`,
  whollyCovered: (body: string): string => `The whole ${body} is covered`,
  seenHere: 'That is the most that is seen from here.',
  sutakBegins: 'Sutak begins',
  begins: 'Eclipse begins',
  peak: 'Peak',
  ends: 'Eclipse and sutak end',
  risesEclipsed: (body: string): string => `The ${body} rises eclipsed`,
  setsEclipsed: (body: string): string => `The ${body} sets eclipsed`,
  protectEyes: 'Never look at the Sun without eclipse glasses.',
};
