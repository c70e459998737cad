import { defineConfig } from '@playwright/test';
import { urlsFrom } from './dev/addresses';
import { launchOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'test',
  testMatch: process.env.SCREENSHOTS
    ? '{e2e,screenshots}/*.spec.ts'
    : 'e2e/*.spec.ts',
  outputDir: 'out/e2e',
  // The tests share one database and one clock.
  workers: 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: urlsFrom(Number(process.env.TIDYPENNY_PORT)).app,
    launchOptions: launchOptions(),
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
