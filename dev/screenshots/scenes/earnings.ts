import type { Locator, Page } from '@playwright/test';

import { startPayoutOnboarding } from '@/services/api/generated/sdk.gen';
import type { ProjectDraftInput } from '@/services/api/generated/types.gen';

import type { MarketplaceApi, TestUser } from '../../../e2e/support/MarketplaceApi';
import { goOffline, stallRequests, timeOutRequests } from '../../../e2e/support/network';
import { expect, scene } from '../scene';

const EARNINGS = { path: '/earnings' };
const LONG_PROJECT = {
  title:
    'How households in mid-sized cities weigh price, comfort and travel time when they choose between bus, train and cycling',
  rewardCents: 50_000,
};

async function earnReward(
  api: MarketplaceApi,
  participant: TestUser,
  draft?: Partial<ProjectDraftInput>,
): Promise<void> {
  const provider = await api.createProvider();
  const project = await api.publishProject(provider, draft);
  await api.approveApplication(provider, await api.completeProject(participant, project));
}

function getPayoutRows(page: Page, status: string): Locator {
  return page.getByRole('button', { name: `, ${status}, ` });
}

scene('earnings history', async ({ page, signInAs, openApp, capture }) => {
  await openApp(await signInAs('participant'), EARNINGS);
  await expect(getPayoutRows(page, 'Paid').first()).toBeAttached();
  await capture('history');
  await capture('history-chart', () =>
    page.getByRole('heading', { name: 'Payouts' }).scrollIntoViewIfNeeded(),
  );
});

scene('earnings without a payout account', async ({ page, api, openApp, capture }) => {
  const participant = await api.createParticipant();
  await openApp(participant, EARNINGS);
  await expect(page.getByText('No payouts yet')).toBeVisible();
  await capture('empty');

  await earnReward(api, participant);
  await page.reload();
  await expect(page.getByText('$2.00 is waiting for you')).toBeVisible();
  await capture('no-account');

  await startPayoutOnboarding({ client: participant.client });
  await page.reload();
  await expect(page.getByText('Payout account pending')).toBeVisible();
  await capture('pending-account');

  await goOffline(page);
  await expect(page.getByRole('button', { name: 'Set up payouts' })).toBeDisabled();
  await capture('offline');
});

scene(
  'earnings with large rewards and a failed payout',
  async ({ page, api, payments, openApp, capture }) => {
    const participant = await api.createParticipant();
    await api.activatePayouts(participant);
    await Promise.all([1, 2].map(() => earnReward(api, participant, LONG_PROJECT)));
    await openApp(participant, EARNINGS);
    await expect(getPayoutRows(page, 'Paid')).toHaveCount(2);

    await payments.setFaults({ failTransfer: 1 });
    await earnReward(api, participant, LONG_PROJECT);
    await page.reload();
    await expect(getPayoutRows(page, 'Failed')).toBeAttached();
    await capture('long-content');
    await capture('failed-payout', () => getPayoutRows(page, 'Paid').last().scrollIntoViewIfNeeded());
  },
);

scene('earnings loading', async ({ page, api, openApp, capture }) => {
  await stallRequests(page, '/me/earnings');
  await openApp(await api.createParticipant(), EARNINGS);
  await expect(page.getByRole('heading', { name: 'Earnings' })).toBeVisible();
  await capture('loading');
});

scene('earnings error', async ({ page, api, openApp, capture }) => {
  await timeOutRequests(page, '/me/earnings');
  await openApp(await api.createParticipant(), EARNINGS);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('error');
});
