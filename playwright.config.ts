import { defineConfig } from '@playwright/test';
import type { OS } from './rig';

// Nothing may depend on the phone being in India.
process.env.TZ = 'UTC';

export default defineConfig<{ os: OS }>({
  fullyParallel: true,
  // The default is half of the cores, which is one worker on a small machine.
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  projects: [
    {
      name: 'browser',
      testDir: 'e2e',
      use: { viewport: { width: 390, height: 844 }, timezoneId: 'UTC', actionTimeout: 20_000 },
    },
    { name: 'android', testDir: 'tests/bundles', use: { os: 'android' } },
    { name: 'ios', testDir: 'tests/bundles', testIgnore: '*.android.spec.js', use: { os: 'ios' } },
  ],
});
