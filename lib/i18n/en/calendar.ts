import type { ChhathSeason } from '@/lib/calendar';
import type { KeyMoment, OccurrenceType } from '@/lib/rules';

type Term = [name: string, meaning: string];

const prahar = (nth: string): Term => [`${nth} prahar`, 'A quarter of the night. Shiva is worshipped once in each.'];

export const calendar = {
  types: {
    vrat: 'Vrat',
    festival: 'Festival',
    chhath: 'Chhath',
    eclipse: 'Eclipse',
    family: 'Family',
  } satisfies Record<OccurrenceType, string>,
  filters: { all: 'All', vrat: 'Vrats', festival: 'Festivals' },
  show: 'Show',
  upcoming: 'Coming up',
  nothing: 'Nothing falls here. Choose another day or filter.',
  notCovered: 'Festival data not available for this period.',
  polar: 'Vrats are not listed for days on which the Sun does not rise and set here.',
  noTimes: 'The Sun does not rise and set here on this day, so its times cannot be worked out. Choose another place.',
  unknown: 'This vrat or festival is not in the calendar.',
  fromFeed: 'Listed in the public festival calendar.',
  calculatedDate: (date: string): string => `This date is from the public calendar. Our calculation gives ${date}.`,
  feedDate: (date: string): string =>
    `The public calendar gives ${date}. The date here is calculated for your place and tradition.`,
  timingsFor: (place: string): string => `Timings for ${place}`,
  sharedFor: (place: string): string => `${place} · times in IST`,
  familyDay: 'One of your family’s days, kept each year by its tithi.',
  begins: (tithi: string): string => `${tithi} begins`,
  ends: (tithi: string): string => `${tithi} ends`,
  moments: {
    puja: ['Puja', 'The part of the day that is prescribed for this puja.'],
    lakshmiPuja: ['Lakshmi Puja', 'The part of pradosh that lies in Amavasya and, where it can, in Vrishabha lagna.'],
    ghatasthapana: ['Ghatasthapana', 'The kalash is set up in the first third of the day, while Pratipada lasts.'],
    rakhi: ['Rakhi', 'The rakhi is tied in Purnima, once Bhadra is over.'],
    holikaDahan: ['Dahan', 'The fire is lit after sunset, and outside Bhadra where that can be done.'],
    tilak: ['Tilak', 'The tilak is given in aparahna, the afternoon, while Dwitiya lasts.'],
    shraddh: ['Aparahna', 'The fourth of the day’s five parts, in which shraddh is performed.'],
    punyaKaal: ['Punya Kaal', 'The daylight after the sankranti, kept for bathing and giving.'],
    vijaya: ['Vijaya muhurat', 'The eleventh of the day’s fifteen muhurats, held to bring success.'],
    sandhi: ['Sandhi Puja', 'The last 24 minutes of Ashtami and the first 24 of Navami.'],
    pradosh: ['Pradosh', 'The first fifth of the night, from sunset.'],
    vrishabha: ['Vrishabha lagna', 'The time when Vrishabha, a fixed sign, is rising in the east.'],
    nishita: ['Nishita', 'The muhurat in the middle of the night.'],
    aparahna: ['Aparahna', 'The fourth of the day’s five parts, in the afternoon.'],
    abhijit: ['Abhijit', 'The muhurat at midday. It serves if the morning is missed.'],
    bhadra: ['Bhadra', 'The first half of Purnima, in which this rite is avoided.'],
    punchha: ['Bhadra’s punchha', 'The “tail” of Bhadra, which may be used when Bhadra cannot be waited out.'],
    prahar1: prahar('First'),
    prahar2: prahar('Second'),
    prahar3: prahar('Third'),
    prahar4: prahar('Fourth'),
    sunrise: ['Sunrise', 'The bath is taken in the 96 minutes before it.'],
    sunset: ['Sunset', 'The day’s worship is done as the Sun sets.'],
    moonrise: ['Moonrise', 'When the Moon clears a level horizon. Buildings and haze hide it for some minutes more.'],
    stars: ['Stars appear', 'The end of dusk, about 25 minutes after sunset.'],
    eveningArghya: ['Arghya at sunset', 'Water and milk are offered to the Sun before it sets.'],
    morningArghya: ['Arghya at sunrise', 'Water and milk are offered to the Sun as it rises.'],
    sankranti: ['Sankranti', 'The moment at which the Sun enters a new sign.'],
    paran: ['Paran', 'Breaking the fast. It is done after sunrise, once the first quarter of Dwadashi is over.'],
    eclipse: ['Eclipse', 'The part of the eclipse that can be seen from here.'],
    sutak: ['Sutak begins', 'From now until the eclipse ends, worship and meals are customarily put off.'],
  } satisfies Record<KeyMoment, Term> as Record<KeyMoment, Term>,
  flaws: {
    missesTithi: ['outside the tithi', 'The tithi does not reach this window, so it is given whole.'],
    inBhadra: ['in Bhadra', 'This lies in Bhadra, which does not end before the middle of the night.'],
  },
  prescribed: (overlaps: string): string => `${overlaps}. The window is prescribed, so it stands.`,
  alsoTheDayOf: (vrat: string): string => `The month’s ${vrat} vrat is kept on this day too.`,
  forBathing: 'This day is for bathing and giving. The Purnima fast is kept on another.',
  runs: {
    'chaitra-navratri': 'The days of Navratri',
    'sharad-navratri': 'The days of Navratri',
    'pitru-paksha': 'The days of Pitru Paksha',
    diwali: 'The five days of Diwali',
  },
  thisPage: 'This page',
  chhath: 'Chhath Puja',
  chhathHint: 'The four days, with arghya times',
};

export const chhath = {
  season: 'Season',
  seasons: { chaiti: 'Chaiti (spring)', kartik: 'Kartik (autumn)' } satisfies Record<ChhathSeason, string>,
  next: 'Show the next Chhath',
  steps: ['Nahay Khay', 'Kharna', 'Sandhya Arghya', 'Usha Arghya'],
  day: (step: number): string => `Day ${step}`,
  timeLeft: (duration: string): string => `${duration} to go`,
  /** What the fast does at the time of a step. */
  fastAt: {
    2: 'Prasad, then the fast begins',
    3: 'The fast goes on all night',
    4: 'The fast ends after arghya',
  } as Record<number, string | undefined>,
};

export const ekadashi = {
  title: 'Fast and Paran',
  meaning: 'The fast begins at this day’s sunrise. Paran is breaking it, within the window on the next day.',
  vrat: 'Vrat',
  paran: 'Paran',
  uncalculated: 'Paran window could not be calculated; consult local practice.',
  customary: 'Commonly followed',
  window: 'Paran window',
  orCommonly: (strict: string, common: string): string => `${strict} (commonly ${common})`,
  tooShort: 'The strict window is under 15 minutes, so the commonly followed one is given too.',
  fasting: 'Fasting now',
  paranOpen: 'Paran is open',
  follow: 'I follow this',
  followed: (tradition: string): string => `Following the ${tradition} day. You can change this in Settings.`,
};
