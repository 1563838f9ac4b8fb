import { test as base, expect } from '@playwright/test';
import { chromiumOptions, serveExport } from '../tests/support/browser';
import { ist } from '../tests/support/examples';
import { savedDocuments } from '../tests/support/screen-state';
import { impose } from './conditions';

export { FEED_URL } from './conditions';

export const test = base.extend({
  launchOptions: [chromiumOptions(), { scope: 'worker' }],

  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const site = await serveExport('build/e2e');
      await provide(site.url);
      site.close();
    },
    { scope: 'worker' },
  ],

  /** Opens a route at an IST time. With `settings: null` it is a fresh install. */
  open: async ({ page, site }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(async (route, at, setup = {}) => {
      await page.clock.install({ time: ist(at) });
      const seed = (documents) => documents.forEach(([key, text]) => (localStorage[key] ??= text));
      await page.addInitScript(seed, savedDocuments(setup));
      if (setup.conditions) await impose(page, setup.conditions);
      await page.goto(site + route);
    });
    expect(errors).toEqual([]);
  },
});

export const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true }).first();

export async function sees(page, ...texts) {
  for (const text of texts) await expect(shown(page, text)).toBeVisible();
}

export const press = (page, role, name) => page.getByRole(role, { name }).first().click();

/** Grants permission, and records each notification that the page shows. */
export async function watchNotifications(page) {
  await page.context().grantPermissions(['notifications']);
  await page.addInitScript(() => {
    window.rung = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.rung.push({ title, at: Date.now(), notification: this });
      }
    };
  });
  return () => page.evaluate(() => window.rung.map(({ title, at }) => ({ title, at })));
}

export async function jumpTo(page, at) {
  await page.clock.fastForward(ist(at) - (await page.evaluate(() => Date.now())));
}
