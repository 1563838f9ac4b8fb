// Runs the app without its screens, so that months of reminders take moments.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { observancesBetween } from '@/lib/calendar';
import { addDays, solarDayOf, dayNumberOf } from '@/lib/engine';
import { cityById } from '@/lib/places/locations';
import { togglesOf } from '@/lib/reminders';
import { dayWindows } from '@/lib/rules';
import { currentCalendar } from '@/lib/store/calendar';
import { startClock } from '@/lib/store/clock';
import { choosePlace } from '@/lib/store/place';
import { setReminder } from '@/lib/store/reminder-actions';
import { currentReminderSettings, useReminders } from '@/lib/store/reminders';
import { currentLocation } from '@/lib/store/settings';
import { startApp } from '@/lib/store/start';
import { useToast } from '@/lib/store/toast';
import { upcomingReminders } from '@/lib/store/upcoming-reminders';
import { currentWords } from '@/lib/store/words';
import { ist, istText } from './examples';
import { scheduler } from './fake-scheduler';
import { savedFamily, savedSettings } from './saved-settings';

let stop;

export const settle = () => jest.advanceTimersByTimeAsync(500);
export const waitUntil = (text) => jest.advanceTimersByTimeAsync(ist(text) - Date.now());

export function close() {
  stop?.();
  stop = undefined;
}
afterEach(close);

export async function reopen(at) {
  close();
  if (at) await waitUntil(at);
  scheduler.changesBeforeKill = Infinity;
  stop = await startApp();
  await settle();
}

export async function start(at, { settings, typesOn, family, ...device } = {}) {
  close();
  scheduler.reset(device);
  jest.setSystemTime(ist(at));
  await AsyncStorage.clear();
  await AsyncStorage.setItem('panchang/settings', savedSettings(settings, typesOn));
  if (family) await AsyncStorage.setItem('panchang/family', savedFamily(family));
  await reopen();
}

export async function moveTo(city) {
  choosePlace(typeof city === 'string' ? cityById(city) : city);
  await settle();
}

/** Android's alarms watch the clock, while iOS counts down to each. An open app notices at its next minute. */
export async function setClock(instant, { isAndroid = true } = {}) {
  jest.setSystemTime(instant);
  if (isAndroid) scheduler.followClock();
  if (stop) startClock();
  await settle();
}

/** The one within two days of a date whose id matches. */
export const observance = (date, name) =>
  observancesBetween({ from: addDays(date, -2), to: addDays(date, 2) }, currentCalendar()).find(({ id }) =>
    id.match(name),
  );

/** Flips a card's toggle: its first, or for an Ekadashi with two fasts its `nth`. */
export async function toggle(kind, occurrence, on, nth = 0) {
  await setReminder(togglesOf(kind, occurrence, undefined, currentReminderSettings())[nth], on);
  await settle();
}

export const row = (date, kind, ordinal = 0) => ({
  kind: 'row',
  date,
  window: dayWindows(solarDayOf(dayNumberOf(date), currentLocation())).find(
    (each) => each.kind === kind && each.ordinal === ordinal,
  ),
});

const line = ({ fireAt, title }) => `${istText(Date.parse(fireAt))} ${title}`;

/** As "2027-01-17 06:00 Title", and only those that match. */
export const pending = (pattern = /./) => scheduler.reminders.map(line).filter((text) => pattern.test(text));
export const delivered = (pattern = /./) => scheduler.delivered.map(line).filter((text) => pattern.test(text));

export const upcoming = () =>
  upcomingReminders(currentWords(), currentReminderSettings(), useReminders.getState(), Date.now());
export const toast = () => useToast.getState();
