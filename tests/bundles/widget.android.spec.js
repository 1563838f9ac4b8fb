import { expect } from '@playwright/test';
import { layoutFaults, widgetScene } from '@/rig';
import { textsOf } from '../support/widget-tree';
import { sees, test } from './phone';

const SIZES = {
  small: { width: 130, height: 120 },
  medium: { width: 300, height: 120 },
  large: { width: 340, height: 230 },
};

for (const [size, lines] of [
  ['small', ['Krishna Tritiya', 'Rahukaal 7:49 – 9:15 AM']],
  ['medium', ['Mon 18 Oct · New Delhi', 'Karwa Chauth', 'Moonrise 7:30 PM', 'Rahukaal 7:49 – 9:15 AM']],
  ['large', ['Karwa Chauth', 'Next clear window 9:15 – 10:40 AM', 'Sunrise 6:23 AM · Sunset 5:49 PM']],
]) {
  test(`the task draws the ${size} widget with the app closed, and writes nothing`, async ({ newPhone }) => {
    const phone = newPhone('2027-10-18 08:00');
    const stored = [...phone.device.storage];
    const { light } = await phone.updateWidget(SIZES[size]);
    expect(textsOf(light)).toEqual(expect.arrayContaining([...lines, 'Updated 8:00 AM, 18 Oct']));
    expect([...phone.device.storage]).toEqual(stored);
    expect(phone.calls.filter(({ method }) => method === 'redrawAt')).toHaveLength(1);
  });
}

test('10. Widget tap', async ({ newPhone }) => {
  const phone = newPhone('2027-01-07 14:00');
  const { light } = await phone.updateWidget(SIZES.large);
  const values = ['Amavasya', 'until 1:54 AM, 8 Jan'];
  expect(textsOf(light)).toEqual(expect.arrayContaining([...values, 'Sunrise 7:15 AM · Sunset 5:40 PM']));

  await phone.openLink(light.props.clickActionData.uri);
  sees(phone, 'Panchang', 'Today · Thu 7 Jan', ...values, '7:15 AM', '5:40 PM');
  await phone.press('button', 'Back');
  sees(phone, 'Thursday, 7 January 2027', ...values, '7:15 AM', '5:40 PM');
});

test('a change in the app redraws the widget', async ({ open }) => {
  const phone = await open('/settings', '2027-01-08 09:00', { device: { widget: { ...SIZES.small } } });
  await phone.press('radio', 'हिन्दी');
  expect(textsOf(phone.device.widget.drawn.dark)[0]).toBe('शुक्ल प्रतिपदा');
});

const WIDTHS = [110, 150, 200, 250, 340, 600];
const HEIGHTS = [90, 110, 160, 200, 230, 400];
const LONG_NAME = { name: 'Shrimati Savitri Devi Chaturvedi WWWWWW', month: 10, tithi: 4 };
const POLAR = { id: 'gps', nameEn: '', nameHi: '', source: 'gps', lat: 69.65, lon: 18.96 };

/** The states with the most to say. */
const CROWDED = {
  'two Parans': ['2027-01-19 06:00'],
  'an eclipse': ['2028-12-31 09:00'],
  'a window after midnight': ['2027-01-06 23:00', { locationId: 'thiruvananthapuram' }],
  'long family names': ['2027-01-11 09:00', {}, [LONG_NAME, { ...LONG_NAME, name: 'श्रीमती सावित्री देवी चतुर्वेदी' }]],
  'before first run': ['2027-01-06 09:00', { hasChosenPlace: false }],
  'the polar night': ['2027-01-06 09:00', { locationId: 'gps', gpsLocation: POLAR }],
};

async function faultsAtEverySize(phone, sizes) {
  const faults = [];
  for (const size of sizes) {
    const { light } = await phone.updateWidget(size);
    expect(textsOf(light).length).toBeGreaterThan(1);
    faults.push(...layoutFaults(widgetScene(light, size)).map((fault) => `${size.width} × ${size.height} ${fault}`));
  }
  return faults;
}

for (const language of ['en', 'hi']) {
  for (const [name, [at, settings, family]] of Object.entries(CROWDED)) {
    test(`no size cuts any text: ${name}, ${language}`, async ({ open }) => {
      const phone = await open('/', at, { settings: { ...settings, language }, family });
      const sizes = WIDTHS.flatMap((width) => HEIGHTS.map((height) => ({ width, height })));
      expect(await faultsAtEverySize(phone, sizes)).toEqual([]);
    });
  }

  test(`no day of a year cuts any text, ${language}`, async ({ newPhone }) => {
    const phone = newPhone('2027-01-01 05:00', { settings: { language } });
    await phone.startInBackground();
    for (let day = 0; day < 365; day += 1) {
      const size = { width: WIDTHS[day % 5], height: HEIGHTS[day % 6] };
      expect(await faultsAtEverySize(phone, [size])).toEqual([]);
      await phone.wait(24 * 3_600_000 + 140_000);
    }
  });
}
