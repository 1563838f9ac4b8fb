import { checkDate, solarDayOf } from '@/lib/engine';

// The expected date comes from the time zone database that Node carries.
test.each([
  ['Suva', 'Pacific/Fiji', -18.14, 178.44],
  ['Lakeba', 'Pacific/Fiji', -18.2, -178.8],
  ['the Chatham Islands', 'Pacific/Chatham', -43.95, -176.56],
  ['Apia', 'Pacific/Apia', -13.83, -171.77],
  ['Fakaofo', 'Pacific/Fakaofo', -9.38, -171.22],
  ['Pago Pago', 'Pacific/Pago_Pago', -14.28, -170.7],
  ['Rarotonga', 'Pacific/Rarotonga', -21.21, -159.78],
  ['Kiritimati', 'Pacific/Kiritimati', 1.87, -157.43],
  ['Teraina', 'Pacific/Kiritimati', 4.68, -160.38],
  ['Honolulu', 'Pacific/Honolulu', 21.31, -157.86],
  ['Shemya', 'America/Adak', 52.72, 174.11],
  ['Nikolskoye', 'Asia/Kamchatka', 55.2, 165.99],
  ['Gambell', 'America/Nome', 63.78, -171.74],
  ['Provideniya', 'Asia/Anadyr', 64.42, -173.23],
  ['Uelen', 'Asia/Anadyr', 66.16, -169.81],
  ['Little Diomede', 'America/Nome', 65.76, -168.95],
])('in %s, a day’s sunrise falls on that date by the local clock', (_, timeZone, lat, lon) => {
  const { sunrise } = solarDayOf(checkDate('2027-10-29'), { lat, lon });
  expect(new Date(sunrise).toLocaleDateString('en-GB', { timeZone })).toBe('29/10/2027');
});
