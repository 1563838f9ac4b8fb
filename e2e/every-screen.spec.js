// Each screen passes axe, and holds its layout from 320 px at 200% text to a tablet.
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './app';

const ALL_TYPES = ['dailyPanchang', 'tomorrow', 'vrat', 'paran', 'muhurat', 'festival'];

/** A route, the time, and the buttons to press there. */
const SCREENS = {
  'first run': ['/welcome', '2027-01-06 09:00'],
  'first run’s cities': ['/welcome', '2027-01-06 09:00', /Continue|आगे बढ़ें/],
  Today: ['/', '2027-01-16 18:30'],
  Panchang: ['/panchang?date=2027-01-25', '2027-01-06 09:00'],
  Muhurat: ['/muhurat', '2027-01-07 14:00'],
  'Muhurat at night': ['/muhurat', '2026-12-22 01:00'],
  'Muhurat on another date': ['/muhurat?date=2027-01-08', '2027-01-06 09:00'],
  'how the answer is reached': ['/muhurat', '2027-01-07 14:00', /Best to wait|रुकना बेहतर/],
  'Find a time': ['/muhurat', '2027-01-06 09:00', /Find a time|समय खोजें/],
  'the city sheet': ['/', '2027-01-06 09:00', /Change city|शहर बदलें/],
  Festivals: ['/festivals', '2027-01-06 09:00'],
  'an Ekadashi': ['/festival/2027-01-18_putrada-ekadashi', '2027-01-06 09:00'],
  Chhath: ['/chhath', '2027-01-06 09:00'],
  Settings: ['/settings', '2027-01-06 09:00'],
  'a bad link': ['/muhurat?date=x', '2027-01-06 09:00'],
};

const LAYOUTS = [
  [320, 200],
  [320, 100],
  [820, 200],
  [820, 100],
  [390, 100],
];

/** Runs in the page. Finds text that leaves the screen or its box, is split inside a word, or lies over other text. */
function layoutFaults() {
  const root = document.querySelector('[role=dialog]') ?? document.body;
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const faults = [];
  const words = [];
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    if (!element.checkVisibility() || element.closest('script, noscript')) continue;
    for (const { 0: word, index } of node.data.matchAll(/[^\s–-]+/g)) {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const box = range.getBoundingClientRect();
      const holder = element.closest('[role=button], [role=tab], [role=radio], [role=main]')?.getBoundingClientRect();
      if (box.left < (holder?.left ?? 0) - 1 || box.right > Math.min(holder?.right ?? Infinity, innerWidth) + 1)
        faults.push(`clipped: ${word}`);
      if (new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size > 1)
        faults.push(`split: ${word}`);
      // Content scrolls under the floating tab bar.
      const layer = element.closest('[role=navigation]');
      const crosses = (other) =>
        Math.min(box.right, other.right) - Math.max(box.left, other.left) > 2 &&
        Math.min(box.bottom, other.bottom) - Math.max(box.top, other.top) > 2;
      const under = words.find((other) => other.layer === layer && crosses(other.box));
      if (under) faults.push(`overlaps: ${word}, ${under.word}`);
      words.push({ word, box, layer });
    }
  }
  for (const target of root.querySelectorAll('[role=button], [role=tab], [role=radio], button[role=switch]')) {
    const { width, height } = target.getBoundingClientRect();
    if (width > 0 && Math.min(width, height) < 43.5) faults.push(`small: ${target.ariaLabel ?? target.textContent}`);
  }
  return faults;
}

for (const [language, colorScheme] of [
  ['en', 'light'],
  ['hi', 'dark'],
]) {
  test.describe(`${language}, ${colorScheme}`, () => {
    test.use({ colorScheme, permissions: ['notifications'] });

    for (const [name, [route, at, button]] of Object.entries(SCREENS)) {
      test(name, async ({ page, open }) => {
        await open(route, at, { settings: { language, hasChosenPlace: route !== '/welcome' }, typesOn: ALL_TYPES });
        await page.getByRole('main').waitFor();
        if (button) await page.getByRole('button', { name: button }).click();
        await page.clock.runFor(1000);
        await page.evaluate(() => document.fonts.ready);
        await page.evaluate(() => Promise.all(document.getAnimations().map(({ finished }) => finished)));

        const { violations } = await new AxeBuilder({ page }).analyze();
        expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`)).toEqual([]);

        if (language === 'hi') {
          const text = await page.locator('body').innerText();
          const credits = /शहर: GeoNames.*/;
          expect(
            text
              .replace(credits, '')
              .replace('English', '')
              .match(/[a-z]+/gi),
          ).toBeNull();
        }

        for (const [width, textPercent] of LAYOUTS) {
          await page.setViewportSize({ width, height: 844 });
          await page.evaluate((percent) => (document.documentElement.style.fontSize = `${percent}%`), textPercent);
          await expect
            .poll(() => page.evaluate(layoutFaults), { message: `${width} px, ${textPercent}%`, timeout: 3000 })
            .toEqual([]);
        }
      });
    }
  });
}
