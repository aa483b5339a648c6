import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Expo's types declare the values of process.env as `any`.
const variables: Record<string, string | undefined> = process.env;

function findChromium(): string {
  const candidates = (variables.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  const executablePath = variables.CHROMIUM_PATH ?? candidates.find((file) => existsSync(file));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export const browserOptions = {
  launchOptions: { executablePath: findChromium() },
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/New_York',
  colorScheme: 'dark',
  contextOptions: { reducedMotion: 'reduce' },
} satisfies PlaywrightTestConfig['use'];
