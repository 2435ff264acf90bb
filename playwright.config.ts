// End-to-end tests and screenshots, both against the dev entry's browser preview.
import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './scripts/chromiumLaunchOptions';

const port = process.env.PREVIEW_PORT ?? '8081';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  // The first navigation waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 15_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 20_000,
    launchOptions: chromiumLaunchOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Africa/Cairo',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots-large', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'screenshots-small',
      testDir: 'e2e/screenshots',
      use: { viewport: { width: 320, height: 568 } },
    },
    { name: 'screenshots-dark', testDir: 'e2e/screenshots', use: { colorScheme: 'dark' } },
  ],
  webServer: {
    command: `npm run dev -- --localhost --port ${port}`,
    url: `${baseURL}/status`,
    reuseExistingServer: true,
    timeout: 180_000,
  },
});
