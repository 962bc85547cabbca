import { defineConfig } from '@playwright/test';

import { applyLocalEnvironment, getAddress } from './dev/environment';
import { getChromiumOptions } from './dev/getChromiumOptions';

applyLocalEnvironment();

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: '50%',
  reporter: 'list',
  use: {
    baseURL: `http://${getAddress('preview')}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    // In a browser, the Firestore SDK probes a Google host after a failed connection.
    launchOptions: getChromiumOptions(),
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'screenshots',
      testDir: 'dev/screenshots',
      testMatch: '*.screens.ts',
      timeout: 600_000,
    },
  ],
});
