import path from 'node:path';

import { test } from '../../e2e/support/fixtures';
import type { TestUser } from '../../e2e/support/MarketplaceApi';
import { ROOT_DIRECTORY } from '../processes/rootDirectory';
import { getCaptureRun } from './captureRun';
import { emulatePhone, LARGE_PHONE, SMALL_PHONE } from './phones';
import { writeContactSheet } from './writeContactSheet';

// Lists measure their rows, and the safe-area library its insets, over several frames after a resize.
const LAYOUT_DELAY_MS = 300;

const run = getCaptureRun();
const themes = (['dark', 'light'] as const).filter((theme) => !run.theme || theme === run.theme);
const phones = [LARGE_PHONE, SMALL_PHONE].filter(
  ({ viewport }) => !run.width || viewport.width === Number(run.width),
);

interface SceneFixtures {
  /** Saves the current screen in each theme and size. `prepare` runs after each resize, to scroll for example. */
  capture: (name: string, prepare?: () => Promise<unknown>) => Promise<void>;
  signInAs: (testLogin: 'participant' | 'provider' | 'both') => Promise<TestUser>;
}

export const scene = test.extend<SceneFixtures>({
  // Playwright reads a fixture's dependencies from this pattern, even when there are none.
  // eslint-disable-next-line no-empty-pattern
  environment: [({}, provide) => provide(run.environment), { scope: 'worker' }],

  signInAs: ({ api, environment }, provide) =>
    provide((testLogin) => api.signIn(environment.testLogins[testLogin])),

  capture: async ({ page, context, browser }, provide, testInfo) => {
    const directory = path.join(ROOT_DIRECTORY, 'screenshots', path.parse(testInfo.file).name);
    const sheetPage = await browser.newPage({ viewport: { width: 1500, height: 900 } });
    const session = await context.newCDPSession(page);
    await emulatePhone(page, session, LARGE_PHONE);

    await provide(async (name, prepare) => {
      const images: Buffer[] = [];
      await page.mouse.move(0, 0);
      for (const phone of phones) {
        await emulatePhone(page, session, phone);
        for (const theme of themes) {
          await page.emulateMedia({ colorScheme: theme });
          await page.waitForTimeout(LAYOUT_DELAY_MS);
          await prepare?.();
          const file = path.join(directory, 'variants', `${name}-${theme}-${phone.viewport.width}.png`);
          images.push(await page.screenshot({ path: file }));
        }
      }
      await writeContactSheet(sheetPage, images, path.join(directory, `${name}.png`));
      await emulatePhone(page, session, LARGE_PHONE);
    });
    await sheetPage.close();
  },
});

export { expect } from '../../e2e/support/fixtures';
