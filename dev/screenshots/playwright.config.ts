import { defineConfig } from '@playwright/test';

import e2eConfig from '../../playwright.config';
import { getCaptureRun } from './captureRun';

export default defineConfig({
  testDir: 'scenes',
  testMatch: '*.ts',
  outputDir: '../../test-results/screenshots',
  // One scene can capture many screens, each in four variants.
  timeout: 180_000,
  expect: e2eConfig.expect,
  // The scenes share one database.
  workers: 1,
  reporter: 'list',
  use: { ...e2eConfig.use, deviceScaleFactor: getCaptureRun().scale },
});
