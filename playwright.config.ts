import { defineConfig } from '@playwright/test';

import { browserOptions } from './e2e/support/browserOptions';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  // A flow crosses several screens and waits for background jobs.
  timeout: 60_000,
  expect: { timeout: 10_000 },
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  reporter: 'list',
  use: { ...browserOptions, actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
