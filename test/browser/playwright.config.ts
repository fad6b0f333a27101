import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '../chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../test-results/browser',
  globalSetup: './buildOnce.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: chromiumOptions(),
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
  },
});
