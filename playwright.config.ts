import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  globalSetup: './test/browser/startStack.ts',
  outputDir: 'build/test-results',
  forbidOnly: true,
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 600_000 },
  ],
});
