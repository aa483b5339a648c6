import type { Page } from '@playwright/test';

import { failRequests, goOffline, stallRequests } from '../../../e2e/support/network';
import { LONG_PROJECT } from '../longProject';
import { expect, scene } from '../scene';

const QUEUE_PATH = '/me/review-queue';

async function openOldestSubmission(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: /^Participant / })
    .first()
    .click();
}

scene('review queue', async ({ page, signInAs, openApp, capture }) => {
  await openApp(await signInAs('provider'), { path: '/review' });
  await expect(page.getByRole('button', { name: 'Approve all' })).toBeVisible();
  await capture('queue');

  await page.getByRole('button', { name: 'Filter by project' }).click();
  await capture('filter');

  await page.getByRole('dialog').getByRole('radio').nth(1).click();
  await page.getByRole('button', { name: 'Select' }).click();
  await page.getByRole('checkbox').first().click();
  await capture('selection');

  await page.getByRole('button', { name: 'Approve all' }).click();
  await capture('approve-all');
});

scene('review queue states', async ({ page, api, signInAs, openApp, capture }) => {
  await openApp(await api.createProvider(), { path: '/review' });
  await expect(page.getByText('You’re all caught up.')).toBeVisible();
  await capture('queue-empty');

  const provider = await signInAs('provider');
  await openApp(provider, { path: '/review' });
  await expect(page.getByRole('button', { name: 'Approve all' })).toBeVisible();
  const goOnline = await goOffline(page);
  await capture('queue-offline');
  await goOnline();

  await stallRequests(page, QUEUE_PATH);
  await openApp(provider, { path: '/review' });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('queue-loading');

  await failRequests(page, QUEUE_PATH);
  await openApp(provider, { path: '/review' });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('queue-error');
});

scene('review submission', async ({ page, signInAs, openApp, capture }) => {
  await openApp(await signInAs('provider'), { path: '/review' });
  await openOldestSubmission(page);
  await expect(page.getByText('Time taken')).toBeVisible();
  await capture('submission');

  await page.getByRole('button', { name: 'Reject', exact: true }).click();
  await page.getByRole('button', { name: 'Reject submission' }).click();
  await capture('reject-without-reason');

  await page.getByRole('checkbox', { name: 'Off topic' }).click();
  await capture('reject');

  await page.getByRole('button', { name: 'Close', exact: true }).last().click();
  await goOffline(page);
  await capture('submission-offline');
});

scene('review submission states', async ({ page, api, openApp, capture }) => {
  const provider = await api.createProvider();
  const project = await api.publishProject(provider, LONG_PROJECT);
  const application = await api.completeProject(await api.createParticipant(), project);
  await openApp(provider, { path: '/review' });
  await expect(page.getByRole('button', { name: 'Approve all' })).toBeVisible();
  await capture('queue-long');

  const restoreRequests = await stallRequests(page, '/submissions/*');
  await openOldestSubmission(page);
  await capture('submission-loading');
  await restoreRequests();

  const stopFailing = await failRequests(page, '/submissions/*');
  await openApp(provider, { path: '/review' });
  await openOldestSubmission(page);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('submission-error');
  await stopFailing();

  await openApp(provider, { path: '/review' });
  await openOldestSubmission(page);
  await expect(page.getByText('Time taken')).toBeVisible();
  await capture('submission-long');

  await api.rejectApplication(
    provider,
    application,
    'The written answers don’t respond to the questions asked.',
  );
  await openApp(provider);
  await page.getByRole('button', { name: 'Notifications' }).click();
  await page
    .getByRole('button', { name: /submission/i })
    .first()
    .click();
  await expect(page.getByText('Rejected today')).toBeVisible();
  await capture('submission-rejected');
});
