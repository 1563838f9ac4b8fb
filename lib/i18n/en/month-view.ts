import type { ObservanceKey } from '@/lib/rules';

export const monthView = {
  shortPakshas: { Shukla: 'S', Krishna: 'K' },
  /** The width in points that a square needs for the longest tithi's name. */
  roomForTithi: 76,
  /** The days that the grid names, in words short enough for a phone's square. A line may break after a hyphen. */
  shortNames: {
    'makar-sankranti': 'Makar Sankranti',
    'vasant-panchami': 'Vasant Panchami',
    'maha-shivaratri': 'Maha Shivaratri',
    'holika-dahan': 'Holika Dahan',
    holi: 'Holi',
    'chaitra-navratri': 'Navratri',
    'ram-navami': 'Ram Navami',
    'raksha-bandhan': 'Raksha Bandhan',
    janmashtami: 'Janm-ashtami',
    'ganesh-chaturthi': 'Ganesh Chaturthi',
    'sharad-navratri': 'Navratri',
    dussehra: 'Dussehra',
    'karwa-chauth': 'Karwa Chauth',
    dhanteras: 'Dhanteras',
    diwali: 'Diwali',
    chhath: 'Chhath',
    'solar-eclipse': 'Solar eclipse',
    'lunar-eclipse': 'Lunar eclipse',
  } as Partial<Record<ObservanceKey, string>>,
  tithiKey: 'S and K: the tithi at sunrise, in Shukla or Krishna paksh',
  earlier: 'Earlier this month',
  nothingOnDay: 'No vrat or festival falls on this day.',
  nothingOfKind: 'None of this kind falls on this day. Choose All to see the rest.',
  familyCount: (count: number): string => `${count} family days`,
  nothingInMonth: 'None of this kind falls in this month. Choose All, or another month.',
  yearLists: 'Vrat dates by year',
  yearListsHint: 'Every Ekadashi, Pradosh, Purnima and more',
  otherVrats: 'Monthly vrats',
  vratYear: (vrat: string, year: number): string => `${vrat} in ${year}`,
  allDates: 'All its dates for the year',
  allDatesWithParan: 'All its dates for the year, with each Paran',
  next: 'Next',
  unknownVrat: 'There is no monthly vrat of that name. Choose one below.',
  thisYear: 'Show this year',
};

export const festivalSearch = {
  title: 'Search',
  label: 'Search festivals and vrats',
  noMatch: 'Nothing matches. Try the first few letters, in English or Hindi, such as “diwali” or “करवा”.',
  noneUntil: (year: number): string => `None here up to the end of ${year}`,
};
