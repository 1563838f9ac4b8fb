import { getLocales } from 'expo-localization';
import * as Location from 'expo-location';
import { act, fireEvent } from 'expo-router/testing-library';
import { BackHandler, FlatList, Modal, Platform, ScrollView } from 'react-native';
import { phoneOffsetAt } from '@/lib/device/time-zone';
import { TROMSO } from '@/tests/support/examples';
import {
  doesNotSee,
  openApp,
  phoneIsAt,
  press,
  reopenApp,
  screen,
  searchCity,
  sees,
  stored,
  wait,
} from '@/tests/support/phone';

jest.mock('@/lib/device/time-zone', () => ({ phoneOffsetAt: jest.fn(() => 0) }));

const NOW = '2027-01-06 09:00';
const tap = (name) => fireEvent.press(screen.getByRole('button', { name }));

describe('first run', () => {
  async function startWithGps(at = '2027-01-06 14:00') {
    await openApp('/', at, { settings: null });
    await press('button', 'Continue');
    await press('button', 'Use my location');
  }

  test('starts in the phone’s language, and offers Bhopal first', async () => {
    getLocales.mockReturnValue([{ languageCode: 'hi' }]);
    await openApp('/muhurat', '2027-01-06 09:00', { settings: null });
    await press('button', 'आगे बढ़ें');
    expect(screen.getAllByRole('button', { name: /, / })[0]).toHaveAccessibleName('भोपाल, मध्य प्रदेश');
  });

  test('keeps a GPS place to two decimals, across a restart', async () => {
    phoneIsAt({ lat: 28.63576, lon: 77.22445 });
    await startWithGps();
    expect((await stored('settings')).gpsLocation).toMatchObject({ lat: 28.64, lon: 77.22, source: 'gps' });
    await reopenApp('/', '2027-01-07 09:00');
    ['My location', '5:40 PM'].forEach(sees);
  });

  test.each([
    [
      'a denial',
      () => Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' }),
      /permission was not given/,
    ],
    ['a failure', () => Location.getCurrentPositionAsync.mockRejectedValue(new Error('off')), /could not be found/],
    ['a time-out', () => Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {})), /took too long/],
    ['Tromsø in winter', () => {}, /Sun does not rise and set/],
  ])('%s leaves the user on the list, with the reason', async (_, arrange, reason) => {
    phoneIsAt(TROMSO);
    arrange();
    await startWithGps();
    await wait(15_000);
    [reason, 'Mumbai'].forEach(sees);
    expect((await stored('settings'))?.hasChosenPlace).toBeFalsy();
  });

  test.each([
    // 02:00 IST on the 7th is Wednesday evening in London, and 23:00 IST on the 7th is Friday morning in Auckland.
    ['London', { lat: 51.51, lon: -0.13 }, '2027-01-07 02:00', 'Wednesday, 6 January 2027'],
    ['Auckland', { lat: -36.85, lon: 174.76 }, '2027-01-07 23:00', 'Friday, 8 January 2027'],
  ])('in %s, Today is the day that holds now, and says that times are IST', async (_, place, at, date) => {
    phoneIsAt(place);
    await startWithGps(at);
    [date, /not the local time/].forEach(sees);
  });

  test('can go on with the ticked city', async () => {
    await openApp('/', NOW, { settings: null });
    await press('button', 'Continue');
    await press('button', 'Go on with Bhopal');
    ['Wednesday, 6 January 2027', 'Bhopal'].forEach(sees);
  });

  test('a double tap on Continue chooses no city', async () => {
    await openApp('/', NOW, { settings: null });
    tap('Continue');
    await wait(200);
    tap(/^Mumbai/);
    await wait();
    sees('Choose your city');
  });

  test.each([
    ['/panchang?date=2027-01-19', 'Tue 19 Jan'],
    ['/muhurat?date=2027-01-19', 'Tue 19 Jan'],
    ['/welcome', 'Wednesday, 6 January 2027'],
    ['/no/such/page', 'This page does not exist.'],
  ])('comes before the link %s, which then opens', async (link, text) => {
    await openApp(link, NOW, { settings: null });
    await press('button', 'Continue');
    await press('button', /^Mumbai/);
    sees(text);
  });

  if (Platform.OS === 'android') {
    test('Back on the city step returns to the language', async () => {
      await openApp('/', NOW, { settings: null });
      const listening = jest.spyOn(BackHandler, 'addEventListener');
      await press('button', 'Continue');
      let isHandled;
      act(() => void (isHandled = listening.mock.lastCall[1]()));
      expect(isHandled).toBe(true);
      sees('Choose your language');
    });
  }

  test.each([
    ['Lucknow with the phone in UTC', { lat: 26.85, lon: 80.95 }, 0, doesNotSee],
    ['Kathmandu with the phone in Nepal’s time', { lat: 27.72, lon: 85.32 }, 345, sees],
  ])('the notice about IST is right for %s', async (_, place, minutesAhead, check) => {
    phoneOffsetAt.mockReturnValue(minutesAhead * 60_000);
    phoneIsAt(place);
    await startWithGps();
    check(/not the local time/);
    await press('button', /Change city/);
    sees(/^Using my location/);
  });
});

describe('the city sheet', () => {
  async function openSheet() {
    await openApp('/settings', NOW);
    await press('button', /New Delhi/);
  }

  test.each(['xyz', 'Gahmar'])('says that %s matches nothing', async (text) => {
    await openSheet();
    await searchCity(text);
    sees(/^No city matches/);
  });

  test('goes back to the top of the list as one types', async () => {
    await openSheet();
    const scrolling = jest.spyOn(FlatList.prototype, 'scrollToOffset');
    await searchCity('pa');
    expect(scrolling).toHaveBeenCalledWith({ offset: 0, animated: false });
    sees('Patna');
  });

  test('saves the first tap of a double tap', async () => {
    await openSheet();
    tap(/^Chennai/);
    await wait(100);
    tap(/^Mumbai/);
    await wait();
    expect((await stored('settings')).locationId).toBe('chennai');
  });

  test('lies outside the page’s scroll view, and turns with the phone', async () => {
    await openSheet();
    const page = screen.UNSAFE_getAllByType(ScrollView).find(({ props }) => props.role === 'main');
    expect(page.findAllByType(Modal)).toEqual([]);
    expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
  });
});
