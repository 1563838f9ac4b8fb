import { Share } from 'react-native';
import { gpsLocation } from '@/lib/places/locations';
import { openApp, press, sees } from '@/tests/support/phone';

async function shared(route, at, options) {
  const sharing = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openApp(route, at, options);
  await press('button', /^(Share|साझा करें)$/);
  return sharing.mock.lastCall[0].message;
}

test.each(['/', '/panchang', '/muhurat'])('Diwali’s message from %s has the whole day', async (route) => {
  const lines = (await shared(route, '2027-10-29 09:00')).split('\n');
  expect(lines.slice(0, 2)).toEqual([
    'New Delhi · Friday, 29 October 2027',
    expect.stringMatching(/^Diwali · .*6:35 – 7:07 PM/),
  ]);
  expect(lines).toContain('Kartik · Krishna Paksh · Vikram Samvat 2084');
  expect(lines).toContainEqual(expect.stringMatching(/^Tithi: Amavasya, until 7:07 PM; then Shukla Pratipada/));
  for (const start of [
    'Nakshatra:',
    'Yog:',
    'Karan:',
    'Var: Friday',
    'Sunrise',
    'Sunset 5:39 PM',
    'Moonset',
    'Rahukaal',
  ]) {
    expect(lines).toContainEqual(expect.stringMatching(`^${start}`));
  }
  expect(lines.includes('Clear windows:')).toBe(route === '/muhurat');
});

test.each([
  ['2027-01-06', /^Abhijit .* \(Ashubh\)$/m],
  ['2027-01-08', /^Abhijit .* \(Rahukaal until 12:28 PM\)$/m],
  ['2027-08-02', /^Abhijit .* \(During Sutak/m],
])('on %s it does not pass Abhijit off as good', async (date, line) => {
  expect(await shared(`/panchang?date=${date}`, '2027-01-06 09:00')).toMatch(line);
});

test('before sunrise it lists the window that Muhurat recommends', async () => {
  // Monday night's Udveg ends at 2:02, and Shubh and Amrit follow it.
  expect(await shared('/muhurat', '2026-12-22 01:00')).toMatch(/Clear windows:\n• 2:02 – 5:27 AM/);
});

test.each(['en', 'hi'])('in %s it holds no coordinates and no family name', async (language) => {
  const place = gpsLocation({ lat: 26.85, lon: 80.95 });
  const settings = { language, locationId: place.id, gpsLocation: place };
  const family = [{ name: 'Asha', kind: 'birthday', month: 12, tithi: 6 }];
  expect(await shared('/muhurat', '2027-03-14 09:00', { settings, family })).not.toMatch(
    /26\.85|80\.95|Asha|undefined|NaN/,
  );
});

test('a refusal from the share sheet is said', async () => {
  await openApp('/', '2027-01-06 09:00');
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No app can take it'));
  await press('button', 'Share');
  sees('This could not be shared.');
});
