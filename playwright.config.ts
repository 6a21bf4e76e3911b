import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/browser-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
