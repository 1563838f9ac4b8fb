import AsyncStorage from '@react-native-async-storage/async-storage';
import { NativeModules } from 'react-native';
import { redrawWidgetAt } from '@/lib/device/widget-alarm';
import { ist, istText, TROMSO } from '@/tests/support/examples';
import { openApp, press, screen } from '@/tests/support/phone';
import { savedSettings } from '@/tests/support/saved-settings';
import { lastDrawn, runWidgetTask, SIZES } from '@/tests/support/widget';
import { textsOf } from '@/tests/support/widget-tree';

jest.mock('@/lib/device/widget-alarm');

async function drawn(size, at, settings = {}) {
  jest.setSystemTime(ist(at));
  if (settings) await AsyncStorage.setItem('panchang/settings', savedSettings(settings));
  return textsOf((await runWidgetTask(size)).light);
}

test.each([
  ['small', ['Shukla Shashthi', 'Rahukaal 1:49 – 3:08 PM']],
  ['medium', ['Thu 14 Jan · New Delhi', 'Shukla Shashthi', 'Lohri', 'Rahukaal 1:49 – 3:08 PM']],
  [
    'large',
    [
      'Thu 14 Jan · New Delhi',
      'Shukla Shashthi',
      expect.stringMatching(/^until /),
      'Lohri',
      'Rahukaal 1:49 – 3:08 PM',
      'Next clear window 12:09 – 1:49 PM',
      'During Panchak',
      'Sunrise 7:15 AM · Sunset 5:45 PM',
    ],
  ],
])('the %s widget', async (size, lines) => {
  expect(await drawn(size, '2027-01-14 09:00')).toEqual([...lines, 'Updated 9:00 AM, 14 Jan']);
});

test('two days after the app was last opened, it computes afresh and writes nothing', async () => {
  await openApp('/', '2027-01-06 09:00');
  screen.unmount();
  AsyncStorage.setItem.mockClear();
  expect(await drawn('small', '2027-01-08 07:00', null)).toEqual([
    'Shukla Pratipada',
    'Rahukaal 11:10 AM – 12:28 PM',
    'Updated 7:00 AM, 8 Jan',
  ]);
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test('it speaks Hindi, and labels whose fast it is', async () => {
  const lines = await drawn('large', '2027-01-18 09:00', { language: 'hi' });
  expect(lines).toContain('पौष पुत्रदा एकादशी (स्मार्त)');
  expect(lines.join()).not.toMatch(/[a-z]/i);
});

test.each([
  ['00:00', '2027-01-08 11:10'],
  ['11:10', '2027-01-08 12:28'],
  ['12:28', '2027-01-09 00:00'],
])('drawn at %s, its alarm is set for %s', async (clock, next) => {
  await drawn('small', `2027-01-08 ${clock}`);
  expect(redrawWidgetAt.mock.calls.map(([name, instant]) => [name, istText(instant)])).toEqual([['Panchang', next]]);
});

test('before first run it invites the user in, and in the polar night it says why', async () => {
  expect((await drawn('medium', '2027-01-08 09:00', null))[0]).toBe('Open Panchang Muhurat to choose your city.');
  const gpsLocation = { id: 'gps', nameEn: '', nameHi: '', source: 'gps', ...TROMSO };
  expect((await drawn('medium', '2027-01-08 09:00', { locationId: 'gps', gpsLocation }))[0]).toMatch(
    /Sun does not rise/,
  );
});

test('a deleted widget is neither drawn nor woken', async () => {
  expect(await runWidgetTask('small', 'WIDGET_DELETED')).toBeUndefined();
  expect(redrawWidgetAt).not.toHaveBeenCalled();
});

test('it is redrawn when settings change', async () => {
  NativeModules.AndroidWidget.getWidgetInfo.mockResolvedValue([{ widgetId: 7, ...SIZES.small }]);
  await openApp('/settings', '2027-01-08 09:00');
  await press('radio', 'हिन्दी');
  expect(textsOf(lastDrawn().dark)[0]).toBe('शुक्ल प्रतिपदा');
});
