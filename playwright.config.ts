import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './tests/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    actionTimeout: 20_000,
  },
});
