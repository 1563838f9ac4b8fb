import type { PanchangErrorCode } from '@/lib/engine';

export const app = {
  name: ['Panchang', 'Muhurat'],
  tabs: { today: 'Today', muhurat: 'Muhurat', festivals: 'Festivals', settings: 'Settings' },
  back: 'Back',
  close: 'Close',
  done: 'Done',
  undo: 'Undo',
  share: {
    action: 'Share',
    clearWindows: 'Clear windows',
    noClearWindow: 'This day has no clear window.',
    copied: 'Copied. Paste it into a message.',
    failed: 'This could not be shared.',
  },
  backToToday: 'Back to today',
  disclaimer: 'All times are in IST. Traditions differ: confirm important timings with your pandit.',
  farFromIndia: 'Times are in Indian Standard Time (IST), not the local time where you are.',
  notFound: 'This page does not exist.',
  ambiguousDate: 'The day and month of that date could be either way round. Write it as 2027-04-03.',
  crashed: 'Something went wrong on this screen. Your settings and reminders are safe.',
  problems: {
    'invalid-date': 'That is not a valid date.',
    'date-out-of-range': 'Only dates from 1900 to 2100 are supported.',
    'invalid-place': 'That location is not valid. Choose a city instead.',
    'no-sunrise':
      'The Sun does not rise and set at this place on this day, so it has no Panchang. Choose a city instead.',
  } satisfies Record<PanchangErrorCode, string>,
};

export const dates = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  weekdays: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
  shortWeekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  months: 'January February March April May June July August September October November December'.split(' '),
  shortMonths: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  periodOf: (hour: number): string => (hour < 12 ? 'AM' : 'PM'),
  clock: (digits: string, period: string): string => `${digits} ${period}`,
  clockRange: (from: string, to: string, period: string): string => `${from} – ${to} ${period}`,
  datedRange: (from: string, to: string): string => `${from} – ${to}`,
  dated: (time: string, date: string): string => `${time}, ${date}`,
  /** Hindi counts the hours before this one as the night before. English does not. */
  lateNightEndsAt: 0,
  datedLateNight: (time: string, date: string): string => `${time}, the night of ${date}`,
  hours: (count: number): string => `${count} h`,
  minutes: (count: number): string => `${count} min`,
  previousDay: 'Previous day',
  nextDay: 'Next day',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  previousYear: 'Previous year',
  nextYear: 'Next year',
  pick: 'Choose a date',
  pickTime: 'Choose a time (IST)',
};

export const places = {
  welcome: 'Today’s Panchang and a good time to begin, worked out on your phone.',
  privacy: 'No account. Nothing about you leaves the phone.',
  chooseLanguage: 'Choose your language',
  continue: 'Continue',
  continueWith: (name: string): string => `Go on with ${name}`,
  chooseCity: 'Choose your city',
  whyCity: 'Sunrise, and every time that follows from it, depends on where you are.',
  change: (name: string): string => `${name}. Change city`,
  search: 'Search for a city',
  noMatch: 'No city matches. Try the nearest large town, or use your location.',
  myLocation: 'My location',
  useMyLocation: 'Use my location',
  usingMyLocation: 'Using my location. Find it again',
  locating: 'Finding your location…',
  failures: {
    denied: 'Location permission was not given. Choose a city from the list.',
    unavailable: 'Your location could not be found. Turn on location, or choose a city from the list.',
    timeout: 'Finding your location took too long. Try again, or choose a city from the list.',
    'no-sunrise':
      'The Sun does not rise and set where you are today, so there is no Panchang. Choose a city from the list.',
  },
};
