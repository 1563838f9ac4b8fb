// Each screen passes axe, and holds its layout from 320 px at 200% text to a tablet.
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { SCREENS, USUAL_TIME } from '../tests/support/screens';
import { sees, test } from './app';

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
  const scrollerOf = (each) =>
    !each || /auto|scroll/.test(getComputedStyle(each).overflowY) ? each : scrollerOf(each.parentElement);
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
      // Content scrolls under bars and toasts, so only text that scrolls together can collide.
      const layer = scrollerOf(element);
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

/** Long enough for a sheet to open, and for a new screen to take taps. */
const SETTLING_TIME = 1000;

async function follow(page, steps = []) {
  await page.getByRole('main').first().waitFor();
  await page.clock.runFor(SETTLING_TIME);
  for (const step of steps) {
    if (typeof step === 'number') {
      await page.clock.runFor(step);
      continue;
    }
    const [role, name, text] = step;
    if (role === 'textbox') await page.getByLabel(name).and(page.locator('input')).first().fill(text);
    else await page.getByRole(role, { name }).first().click();
    await page.clock.runFor(SETTLING_TIME);
  }
}

for (const [language, colorScheme] of [
  ['en', 'light'],
  ['hi', 'dark'],
]) {
  test.describe(`${language}, ${colorScheme}`, () => {
    test.use({ colorScheme, locale: `${language}-IN` });

    for (const [name, state] of Object.entries(SCREENS)) {
      test(name, async ({ page, open }) => {
        const settings = { ...state.settings, language };
        const conditions = { permission: 'granted', ...state.conditions };
        await open(state.route, state.at ?? USUAL_TIME, { ...state, settings, conditions });
        await follow(page, state.steps);
        if (language === 'en') await sees(page, state.shows);
        await page.evaluate(() => document.fonts.ready);
        await page.evaluate(() => Promise.all(document.getAnimations().map(({ finished }) => finished)));

        const { violations } = await new AxeBuilder({ page }).analyze();
        expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`)).toEqual([]);

        if (language === 'hi') {
          const text = await page.locator('body').innerText();
          const credits = /शहर: GeoNames.*|फ़ोटो: \w+/;
          expect(
            text
              .replace(credits, '')
              .replace(/English|Pitaji/g, '')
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
