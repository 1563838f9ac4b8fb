// Drives the real routes as a user would.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import * as Location from 'expo-location';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';
import { ist } from './examples';
import { savedFamily, savedSettings } from './saved-settings';

export { screen };

const advance = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** By default it waits half a second in two parts, so that a screen drawn in the first has settled by the second. */
export async function wait(ms) {
  for (const part of ms === undefined ? [100, 400] : [ms]) await advance(part);
}
export const waitUntil = (text) => wait(ist(text) - Date.now());

export async function stored(name) {
  return JSON.parse(await AsyncStorage.getItem(`panchang/${name}`))?.data;
}

/** With `settings: null`, storage is left as it is. */
export async function openApp(route, at, { settings = {}, typesOn, family } = {}) {
  jest.setSystemTime(ist(at));
  if (settings) await AsyncStorage.setItem('panchang/settings', savedSettings(settings, typesOn));
  if (family) await AsyncStorage.setItem('panchang/family', savedFamily(family));
  const app = renderRouter('./app', { initialUrl: route });
  await wait();
  return app;
}

export async function reopenApp(route, at) {
  screen.unmount();
  await wait();
  return openApp(route, at, { settings: null });
}

export async function press(role, name, nth = 0) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(nth));
  await wait();
}

export async function flip(name, on) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', on);
  await wait();
}

export async function searchCity(text) {
  fireEvent.changeText(screen.getByLabelText(/Search for a city|शहर खोजें/), text);
  await wait();
}

/** Answers the native picker behind a button, and returns the props that it was given. */
export async function pick(buttonName, instant) {
  await press('button', buttonName);
  const props =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  await act(async () => props.onValueChange({}, new Date(instant)));
  await wait();
  if (Platform.OS === 'ios') await press('button', /^(Done|ठीक है)$/);
  return props;
}

export async function returnToApp(at) {
  if (at) jest.setSystemTime(ist(at));
  const { calls, results } = AppState.addEventListener.mock;
  const live = calls.filter(([type], i) => type === 'change' && !results[i].value.remove.mock.calls.length);
  await act(async () => live.forEach(([, listener]) => listener('active')));
  await wait();
}

export function phoneIsAt({ lat, lon }) {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: lat, longitude: lon } });
}

export const sees = (text) =>
  expect(screen.queryAllByText(text).length > 0 ? text : `(not on screen) ${text}`).toBe(text);
export const doesNotSee = (text) => expect(screen.queryAllByText(text)).toHaveLength(0);

/** What a screen reader hears for each matching row. */
export const rows = (name) => screen.queryAllByRole('button', { name }).map((row) => row.props.accessibilityLabel);
