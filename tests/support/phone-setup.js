import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { NativeModules } from 'react-native';
import { scheduler } from './fake-scheduler';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@/lib/device/notifications', () => require('./fake-scheduler'));
jest.mock('@/lib/device/calendar-feed', () => ({ fetchCalendar: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => []) }));
jest.mock('expo-font', () => ({ loadAsync: async () => {} }));
jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

NativeModules.AndroidWidget = { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn(async () => []) };

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  getLocales.mockReturnValue([{ languageCode: 'en' }]);
  scheduler.reset();
  await AsyncStorage.clear();
});
