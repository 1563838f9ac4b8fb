// The rows of the table of screens in which something is missing, refused or broken.
import type { Device } from '@/rig/native/device';
import { TROMSO } from './examples';
import { CHANGE_CITY, CONTINUE, FIRST_RUN, type ScreenState, type Setup, type Step } from './screen-state';

const LOCATE: Step = ['button', /Use my location|मेरा स्थान इस्तेमाल करें/];
const REFRESH: Step = ['button', /Refresh festival calendar|पर्व कैलेंडर अपडेट करें/];
const BELL: Step = ['switch', /^(Remind me|याद दिलाएँ)/];
const gpsAt = (place: object): Setup['settings'] => ({
  locationId: 'gps',
  gpsLocation: { id: 'gps', nameEn: '', nameHi: '', source: 'gps', ...place },
});

const locating = (position: Device['position'], shows: RegExp, ...more: Step[]): ScreenState => ({
  route: '/',
  conditions: { position },
  steps: [CHANGE_CITY, LOCATE, ...more],
  shows,
});
const refreshing = (network: Device['network'], shows: RegExp, ...more: Step[]): ScreenState => ({
  route: '/settings',
  conditions: { network },
  steps: [REFRESH, ...more],
  shows,
});
const polar = (route: string): ScreenState => ({
  route,
  settings: gpsAt(TROMSO),
  shows: /Sun does not rise and set/,
});

export const TROUBLES: Record<string, ScreenState> = {
  'no-city-matches': {
    ...FIRST_RUN,
    steps: [CONTINUE, ['textbox', /Search for a city|शहर खोजें/, 'xyz']],
    shows: /^No city matches/,
  },
  'location-denied': locating('denied', /^Location permission was not given/),
  'location-off': locating('unavailable', /^Your location could not be found/),
  'location-awaited': locating('no-fix', /^Finding your location…/),
  'location-too-slow': locating('no-fix', /took too long/, 15_000),
  'location-polar': locating(TROMSO, /^The Sun does not rise and set where you are/),
  'far-from-india': { route: '/', settings: gpsAt({ lat: 40.71, lon: -74.01 }), shows: /not the local time/ },
  'polar-today': polar('/'),
  'polar-muhurat': polar('/muhurat'),
  'polar-panchang': polar('/panchang'),
  'polar-festivals': polar('/festivals'),
  'polar-festival': { ...polar('/festival/2026-01-14_makar-sankranti'), at: '2026-01-06 09:00' },
  'unknown-link': { route: '/nowhere', shows: 'This page does not exist.' },
  'unknown-festival': { route: '/festival/2027-01-01_nothing', shows: /not in the calendar/ },
  'invalid-date': { route: '/muhurat?date=x', shows: 'That is not a valid date.' },
  'ambiguous-date': { route: '/panchang?date=03/04/2027', shows: /either way round/ },
  'date-out-of-range': { route: '/panchang?date=2101-01-01', shows: /^Only dates from 1900 to 2100/ },
  'step-out-of-range': {
    route: '/panchang?date=2100-12-31',
    steps: [['button', /Next day|अगला दिन/]],
    shows: /^Only dates from 1900 to 2100/,
  },
  'no-reminders': { route: '/settings', shows: /^None yet/ },
  'notifications-denied': { route: '/settings', conditions: { permission: 'denied' }, shows: /^Notifications are off/ },
  'bell-refused': {
    route: '/muhurat',
    conditions: { permission: 'will-refuse' },
    steps: [BELL],
    shows: /^Notifications are off/,
  },
  'refresh-awaited': refreshing('no-reply', /^Refreshing…/),
  'refresh-too-slow': refreshing('no-reply', /^Offline – showing saved calendar/, 10_000),
  'refresh-offline': refreshing('offline', /^Offline – showing saved calendar/),
  'refresh-server-error': refreshing({ status: 503, body: '' }, /^Offline – showing saved calendar/),
  'refresh-login-page': refreshing({ status: 200, body: '<html>Sign in</html>' }, /was not a calendar/),
  'refresh-cut-off': refreshing({ status: 200, body: '[{"date":"2027-01-15","na' }, /was cut off/),
  'refresh-empty': refreshing({ status: 200, body: '[]' }, /no usable festival/),
  'storage-damaged': { route: '/', documents: { reminders: '{"version":' }, shows: /^Some saved data was damaged/ },
  'storage-newer': { route: '/', documents: { reminders: '{"version":99,"data":{}}' }, shows: /by a newer version/ },
  'storage-unreadable': { route: '/', conditions: { storageFault: 'cannot-read' }, shows: /could not be read/ },
  'storage-full': {
    route: '/settings',
    conditions: { storageFault: 'cannot-write' },
    steps: [['switch', /Daily Panchang|दैनिक पंचांग/]],
    shows: /^Your last change could not be saved/,
  },
};
