import type { Page } from '@playwright/test';

import { listOwnedProjects, publishProject } from '@/services/api/generated/sdk.gen';

import type { TestUser } from '../../../e2e/support/MarketplaceApi';
import { failRequests, goOffline, stallRequests } from '../../../e2e/support/network';
import { LONG_PROJECT } from '../longProject';
import { expect, scene } from '../scene';

/** The deep link of the provider's project in `state` that has the most approved submissions. */
async function findProjectPath({ client }: TestUser, state: 'published' | 'closed'): Promise<string> {
  const { items } = (await listOwnedProjects({ client, query: { state } })).data;
  const [project] = items.sort((first, second) => second.approvedCount - first.approvedCount);
  if (!project) throw new Error(`The seeded provider has no project with state=${state}.`);
  return `/my-projects/${project.id}`;
}

function scrollToText(page: Page, text: string | RegExp): () => Promise<void> {
  return () =>
    page
      .getByText(text, { exact: true })
      .last()
      .evaluate((element) => element.scrollIntoView());
}

scene('owned projects', async ({ page, api, signInAs, openApp, capture }) => {
  await openApp(await api.createProvider());
  await expect(page.getByText('Create your first project.')).toBeVisible();
  await capture('list-empty');

  const provider = await signInAs('provider');
  await openApp(provider);
  await expect(page.getByText('Slots', { exact: true }).first()).toBeVisible();
  await capture('list');

  const goOnline = await goOffline(page);
  await capture('list-offline');
  await goOnline();

  await stallRequests(page, '/me/projects');
  await openApp(provider);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('list-loading');

  await failRequests(page, '/me/projects');
  await openApp(provider);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('list-error');
});

scene('owned project overview', async ({ page, signInAs, openApp, capture }) => {
  const provider = await signInAs('provider');
  await openApp(provider, { path: await findProjectPath(provider, 'closed') });
  await expect(page.getByText('Still held')).toBeVisible();
  await capture('overview-closed');

  await openApp(provider, { path: await findProjectPath(provider, 'published') });
  await expect(page.getByText('Still held')).toBeVisible();
  await capture('overview');
  await capture('overview-details', scrollToText(page, 'Details'));

  await page.getByRole('button', { name: 'More actions' }).click();
  await capture('menu');

  await page.getByRole('button', { name: 'Close project' }).click();
  await expect(page.getByRole('button', { name: 'Close and refund' })).toBeVisible();
  await capture('close');
});

scene('owned project results', async ({ page, signInAs, openApp, capture }) => {
  const provider = await signInAs('provider');
  await openApp(provider, { path: await findProjectPath(provider, 'published') });
  await page.getByRole('tab', { name: 'Results' }).click();
  await expect(page.getByText(/approved submissions?$/)).toBeVisible();
  await capture('results');
  await capture('results-rating', scrollToText(page, /^3\. /));

  await page.getByRole('button', { name: 'Export CSV' }).click();
  await capture('export');

  await page.getByRole('button', { name: 'Close', exact: true }).last().click();
  await page
    .getByRole('button', { name: /^Read / })
    .first()
    .click();
  await expect(page.getByText(/^Participant /).first()).toBeVisible();
  await capture('text-answers');
});

scene('owned project results states', async ({ page, signInAs, openApp, capture }) => {
  const provider = await signInAs('provider');
  await openApp(provider, { path: await findProjectPath(provider, 'published') });

  await stallRequests(page, '/projects/*/results');
  await page.getByRole('tab', { name: 'Results' }).click();
  await capture('results-loading');

  await failRequests(page, '/projects/*/results');
  await page.reload();
  await page.getByRole('tab', { name: 'Results' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('results-error');
});

scene('text answers states', async ({ page, signInAs, openApp, capture }) => {
  const provider = await signInAs('provider');
  const path = await findProjectPath(provider, 'published');
  async function openTextAnswers(): Promise<void> {
    await openApp(provider, { path });
    await page.getByRole('tab', { name: 'Results' }).click();
    await page
      .getByRole('button', { name: /^Read / })
      .first()
      .click();
  }

  await stallRequests(page, '/projects/*/tasks/*/answers');
  await openTextAnswers();
  await capture('text-answers-loading');

  await failRequests(page, '/projects/*/tasks/*/answers');
  await openTextAnswers();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('text-answers-error');
});

scene('owned project draft', async ({ page, api, payments, openApp, capture }) => {
  const provider = await api.createProvider();
  const { id } = await api.createDraft(provider);
  const path = `/my-projects/${id}`;
  await openApp(provider, { path });
  await expect(page.getByText('Cost to publish')).toBeVisible();
  await capture('draft');

  const { data: draft } = await publishProject({ client: provider.client, path: { id }, body: {} });
  await openApp(provider, { path });
  await expect(page.getByText('Waiting for your payment')).toBeVisible();
  await capture('draft-awaiting-payment');

  await payments.completeCheckout(String(draft.paymentUrl), 'declined');
  await expect(page.getByText('Your payment didn’t go through')).toBeVisible();
  await capture('draft-declined');

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Delete draft' }).click();
  await expect(page.getByText('Delete this draft?')).toBeVisible();
  await capture('delete');
});

scene('owned project states', async ({ page, api, openApp, capture }) => {
  const provider = await api.createProvider();
  const { id } = await api.publishProject(provider, LONG_PROJECT);
  await api.createDraft(provider, LONG_PROJECT);
  await openApp(provider);
  await expect(page.getByText('Keep editing')).toBeVisible();
  await capture('list-long');

  const path = `/my-projects/${id}`;
  await openApp(provider, { path });
  await expect(page.getByText('Your project is live')).toBeVisible();
  await capture('overview-long');

  await page.getByRole('tab', { name: 'Results' }).click();
  await expect(page.getByText('No results yet.')).toBeVisible();
  await capture('results-empty');

  await stallRequests(page, '/me/projects/*');
  await openApp(provider, { path });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('overview-loading');

  await failRequests(page, '/me/projects/*');
  await openApp(provider, { path });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('overview-error');
});
