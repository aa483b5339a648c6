import type { Locator, Page } from '@playwright/test';

import { goOffline, stallRequests, timeOutRequests } from '../../../e2e/support/network';
import { expect, scene } from '../scene';

function getSearchField(page: Page): Locator {
  return page.getByRole('searchbox', { name: 'Search projects' });
}

scene('list and filters', async ({ page, openApp, signInAs, capture }) => {
  await openApp(await signInAs('participant'));
  await expect(page.getByText(/\d+ open projects/)).toBeVisible();
  await capture('list');

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('switch', { name: 'Eligible only' }).click();
  await page.getByRole('radio', { name: '$2', exact: true }).click();
  await page.getByRole('radio', { name: 'Best per hour' }).click();
  await capture('filters');

  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByRole('textbox', { name: 'Minimum reward (USD)' }).fill('0.975');
  await capture('filters-invalid-amount');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Sort by: Newest' }).click();
  await capture('sort');

  await page.getByRole('radio', { name: 'Highest reward' }).click();
  await expect(page.getByText('$500.00').first()).toBeVisible();
  await capture('long-content');
});

scene('search', async ({ page, openApp, signInAs, capture }) => {
  await openApp(await signInAs('participant'));
  await getSearchField(page).fill('walkng');
  await getSearchField(page).press('Enter');
  await expect(page.getByText(/Showing results for/)).toBeVisible();
  await capture('corrected-typo');

  await page.getByRole('checkbox', { name: 'Eligible only' }).click();
  await getSearchField(page).fill('xylophone');
  await getSearchField(page).press('Enter');
  await expect(page.getByText('No open projects match.')).toBeVisible();
  await capture('empty');

  await getSearchField(page).fill('');
  await expect(page.getByText(/\d+ open projects/)).toBeVisible();
  await capture('recent-searches');
});

scene('loading and failures', async ({ page, openApp, signInAs, capture }) => {
  const restoreStalled = await stallRequests(page, '/projects');
  await openApp(await signInAs('participant'));
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('loading');

  await restoreStalled();
  const restoreTimedOut = await timeOutRequests(page, '/projects');
  await openApp(await signInAs('participant'));
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('timeout');

  await restoreTimedOut();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText(/\d+ open projects/)).toBeVisible();
  await goOffline(page);
  await capture('offline');
});
