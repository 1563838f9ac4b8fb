// Every screen and state of the app. The browser, the phone rig's checks and its drawings all read this table.
import { CHANGE_CITY, CONTINUE, FIRST_RUN, type ScreenState, type Step } from './screen-state';
import { TROUBLES } from './troubles';

export const USUAL_TIME = '2027-01-06 09:00';

export const ALL_TYPES = ['dailyPanchang', 'tomorrow', 'vrat', 'paran', 'muhurat', 'festival'];
const SAVE: Step = ['button', /^(Save|सहेजें)$/];
const SEARCH_FIELD = /Search festivals|पर्व या व्रत खोजें/;
const FIRST_FAMILY_ID = '00000000-0000-4000-8000-000000000001';
const FAMILY = [
  { origin: { date: '1998-03-03', time: null } },
  { name: 'श्रीमती सावित्री देवी त्रिपाठी (बड़ी दादी जी, इलाहाबाद वाली)', kind: 'birthday', month: 7, tithi: 20 },
];

const SET_BY_HAND = JSON.stringify({
  version: 2,
  data: {
    // The second bell's hours begin after its window has closed, and the mark is of a notice that rang early.
    choices: [
      { type: 'muhurat', refId: '2027-01-10/hours/30-60/1799559000000-1799582400000', on: true },
      { type: 'muhurat', refId: '2027-01-09/hours/90-105/1799496000000-', on: true },
      { type: 'festival', refId: '2027-10-29_diwali', on: true },
    ],
    hasAskedPermission: true,
    rung: [{ mark: 'dailyPanchang 2027-01-07', fireAt: '2027-01-07T00:30:00.000Z' }],
    records: [],
  },
});

export const SCREENS: Record<string, ScreenState> = {
  ...TROUBLES,
  'first-run': { ...FIRST_RUN, shows: 'Choose your language' },
  'first-run-cities': { ...FIRST_RUN, steps: [CONTINUE], shows: 'Use my location' },
  today: { route: '/', at: '2027-01-16 18:30', shows: 'Saturday, 16 January 2027' },
  'city-sheet': { route: '/', steps: [CHANGE_CITY], shows: 'Mumbai' },
  panchang: { route: '/panchang?date=2027-01-25', shows: 'Nakshatra' },
  'panchang-eclipse': { route: '/panchang', at: '2027-08-02 16:00', shows: 'Partial solar eclipse' },
  'panchang-before-sunrise': { route: '/panchang', at: '2027-01-13 01:00', shows: 'Tuesday night’s Panchang' },
  'panchang-season': { route: '/panchang', steps: [['button', /Kharmas|खरमास/]], shows: 'Begins' },
  'today-on-a-festival': { route: '/', at: '2027-10-18 18:00', shows: /Karwa Chauth/ },
  'today-in-an-eclipse': { route: '/', at: '2027-08-02 16:00', shows: /olar eclipse/ },
  'today-at-1-am': { route: '/', at: '2027-01-07 01:00', shows: 'Thursday, 7 January 2027' },
  'stacked-muhurat': { route: '/day-muhurat?date=2027-01-08', shows: 'Rahukaal' },
  muhurat: { route: '/muhurat', at: '2027-01-07 14:00', shows: /^Best to wait/ },
  'muhurat-night': { route: '/muhurat', at: '2026-12-22 01:00', shows: 'First in daytime' },
  'muhurat-caution': { route: '/muhurat', at: '2027-01-06 07:30', shows: /^During Bhadra/ },
  'muhurat-sutak': { route: '/muhurat', at: '2027-08-02 09:30', shows: /^Partial solar eclipse/ },
  'muhurat-no-window': {
    route: '/muhurat?date=2028-12-31',
    settings: { household: { avoids: ['yamaganda', 'gulika', 'bhadra'] } },
    shows: 'None in daytime',
  },
  'muhurat-how': { route: '/muhurat', steps: [['button', /Best to wait|टालना बेहतर/]], shows: /^Traditions differ/ },
  'avoided-periods': {
    route: '/settings',
    steps: [['button', /What my family avoids|वर्जित समय/]],
    shows: 'Count Chal as good',
  },
  'find-time-overnight': {
    route: '/muhurat',
    documents: { 'find-time': '{"version":1,"data":{"minutes":45,"mode":"chosenHours","from":"19:00","to":"18:00"}}' },
    steps: [['button', /Find a time|समय खोजें/]],
    shows: /these hours run overnight/,
  },
  'picked-window': { route: '/muhurat?date=2027-01-07&at=1799361000000', shows: 'Clear window' },
  'find-day': { route: '/find-day?month=2027-02', shows: 'Thu 11 Feb' },
  'find-day-empty': { route: '/find-day?occasion=wedding&month=2027-09', shows: 'No day this month' },
  'find-day-why-not': {
    route: '/find-day?occasion=griha-pravesh&month=2027-09',
    steps: [['button', /Why not another date|तारीख़ क्यों नहीं/]],
    shows: 'This day is not on the list',
  },
  'find-day-bad-link': { route: '/find-day?occasion=mundan&month=2101-01', shows: /^That link names/ },
  festivals: { route: '/festivals', shows: 'January 2027' },
  'festivals-october': { route: '/festivals', at: '2027-10-01 09:00', family: FAMILY, shows: 'October 2027' },
  'festivals-day': {
    route: '/festivals',
    at: '2027-10-01 09:00',
    steps: [['button', /, 29 (October|अक्टूबर)/]],
    shows: 'Friday, 29 October 2027',
  },
  'festivals-uncovered': {
    route: '/festivals',
    steps: [['button', /Previous month|पिछला महीना/]],
    shows: /^Festival data not available/,
  },
  search: { route: '/search', shows: 'Vrat dates by year' },
  'search-results': { route: '/search', steps: [['textbox', SEARCH_FIELD, 'ekadashi']], shows: /Putrada Ekadashi/ },
  'search-no-match': { route: '/search', steps: [['textbox', SEARCH_FIELD, 'qqq']], shows: /^Nothing matches/ },
  'vrat-year': { route: '/vrats?vrat=ekadashi', at: '2027-06-06 09:00', shows: 'Ekadashi in 2027' },
  'family-empty': { route: '/family', shows: 'Keep your family’s tithis here' },
  family: { route: '/family', family: FAMILY, shows: 'Pitaji' },
  'family-detail': {
    route: `/festival/2027-03-13_family-${FIRST_FAMILY_ID}`,
    family: FAMILY,
    shows: 'In Pitru Paksha',
  },
  'family-form': { route: `/family-day?id=${FIRST_FAMILY_ID}`, family: FAMILY, shows: 'Next date' },
  'family-form-faults': { route: '/family-day', steps: [SAVE], shows: 'Enter a name.' },
  'family-form-tithi': {
    route: '/family-day',
    steps: [['radio', /^(The tithi|तिथि)$/], SAVE],
    shows: 'Choose the month.',
  },
  'family-form-leaving': {
    route: '/family-day',
    steps: [
      ['textbox', /^(Name|नाम)$/, 'Ma'],
      ['button', /^(Back|वापस)$/],
    ],
    shows: 'Leave without saving?',
  },
  ekadashi: { route: '/festival/2027-01-18_putrada-ekadashi', shows: /Putrada Ekadashi/ },
  chhath: { route: '/chhath', shows: /Nahay Khay/ },
  'reminders-upcoming': { route: '/settings', documents: { reminders: SET_BY_HAND }, shows: /^It cannot be kept/ },
  'reminders-of-day': {
    route: '/muhurat?date=2027-01-10',
    documents: { reminders: SET_BY_HAND },
    shows: 'Your other bells',
  },
  settings: { route: '/settings', typesOn: ALL_TYPES, shows: 'Reminders' },
  'reminders-all': {
    route: '/settings',
    typesOn: ALL_TYPES,
    steps: [['button', /^Show all|^सभी \d+/]],
    shows: 'Upcoming reminders',
  },
  diwali: { route: '/festival/2027-10-29_diwali', shows: 'Lakshmi Puja' },
  'holika-in-bhadra': { route: '/festival/2027-03-21_holika-dahan', shows: /lies in Bhadra/ },
  'pitru-paksha': { route: '/festival/2027-09-16_pitru-paksha', shows: 'Navami Shraddh' },
  'short-paran': {
    route: '/festival/2028-04-05_kamada-ekadashi',
    settings: { locationId: 'agartala' },
    shows: /under 15 minutes/,
  },
  'fast-in-progress': { route: '/', at: '2027-01-19 09:00', shows: 'Fasting now (Vaishnava)' },
  'chhath-today': { route: '/chhath', at: '2027-11-04 13:00', shows: /to go$/ },
  'chhath-not-covered': { route: '/chhath?year=2031', shows: 'Festival data not available for this period.' },
  'damaged-data': {
    route: '/family',
    documents: { family: '{"version":1,"data":[{"id' },
    shows: /restore them from a copy/,
  },
  'unknown-tradition': { route: '/', settings: { household: { tradition: 'other' } }, shows: /was not recognised/ },
  'vrats-kept': { route: '/settings', steps: [['button', /Monthly vrats|मेरे मासिक व्रत/]], shows: 'Sawan Somvar' },
};
