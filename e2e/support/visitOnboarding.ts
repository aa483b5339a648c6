import type { Page } from '@playwright/test';

import { pressButton } from './buttons';

/** Opens payout onboarding from Earnings, presses `buttonName` there, and closes its browser tab. */
export async function visitOnboarding(page: Page, buttonName: string): Promise<void> {
  const browserTabPromise = page.context().waitForEvent('page');
  await pressButton(page, 'Set up payouts');
  const browserTab = await browserTabPromise;
  await pressButton(browserTab, buttonName);
  await browserTab.waitForURL('**/open/earnings');
  await browserTab.close();
}
