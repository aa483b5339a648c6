import type { Page } from '@playwright/test';

import { pressButton } from '../../../e2e/support/buttons';
import { failRequests, goOffline, stallRequests } from '../../../e2e/support/network';
import { expect, scene } from '../scene';

async function openProject(page: Page, title: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search projects' }).fill(title);
  await page.getByRole('button', { name: title }).click();
  await expect(page.getByText('Who can take part')).toBeVisible();
}

scene('open project', async ({ page, openApp, signInAs, capture }) => {
  await openApp(await signInAs('participant'));
  await openProject(page, 'Sleep habits');
  await capture('eligible');
  await capture('eligible-end', () => page.getByText('In your time zone').scrollIntoViewIfNeeded());

  await pressButton(page, 'Project options');
  await capture('menu');
  await pressButton(page, 'Report project');
  await page.getByRole('radio', { name: 'Asks for personal details' }).click();
  await capture('report');

  await pressButton(page, 'Close');
  await pressButton(page, 'Project options');
  await pressButton(page, 'Hide this provider');
  await expect(page.getByText('Hide this provider?')).toBeVisible();
  await capture('hide-provider');

  await pressButton(page, 'Cancel');
  await goOffline(page);
  await capture('offline');
});

scene('refusals and consent', async ({ page, openApp, signInAs, capture }) => {
  await openApp(await signInAs('participant'));
  await openProject(page, 'Commuting after remote work');
  await capture('not-eligible');
  await pressButton(page, 'Apply');
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('refused');

  await page.reload();
  await openProject(page, 'Walking home after dark');
  await pressButton(page, 'Apply');
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('missing-attribute');

  await page.reload();
  await openProject(page, 'Where do you get your news');
  await pressButton(page, 'Apply');
  await capture('consent');
});

scene('applied and long projects', async ({ page, openApp, signInAs, capture }) => {
  await openApp(await signInAs('participant'));
  await openProject(page, 'Retirement planning diary');
  await capture('long-content');

  await page.reload();
  await openProject(page, 'First impressions of a budgeting app');
  await capture('in-progress');
  await pressButton(page, 'Project options');
  await pressButton(page, 'Withdraw');
  await expect(page.getByText('Withdraw?')).toBeVisible();
  await capture('withdraw');
});

scene('long description and conditions', async ({ page, api, openApp, capture }) => {
  const project = await api.publishProject(await api.createProvider(), {
    slots: 1,
    description: 'Tell us what you drink after lunch and how the rest of your day goes. '.repeat(20),
    conditions: [{ field: 'country', operator: 'in', value: ['US', 'GB', 'CA', 'FR', 'DE', 'NL', 'JP'] }],
  });
  const participant = await api.createParticipant();
  await api.completeProject(participant, project);

  await openApp(participant, { path: `/projects/${project.id}` });
  await capture('submitted', () => page.getByText('You: United States').scrollIntoViewIfNeeded());
});

scene('unavailable projects', async ({ page, api, openApp, capture }) => {
  const participant = await api.createParticipant();
  const project = await api.publishProject(await api.createProvider(), { slots: 1 });
  await api.applyToProject(await api.createParticipant(), project);

  const restoreStalled = await stallRequests(page, '/projects/*');
  await openApp(participant, { path: `/projects/${project.id}` });
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await capture('loading');

  await restoreStalled();
  const restoreFailed = await failRequests(page, '/projects/*');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('error');

  await restoreFailed();
  await pressButton(page, 'Try again');
  await expect(page.getByText('This project is full.')).toBeVisible();
  await capture('full');

  await page.goto('/projects/unknown');
  await expect(page.getByText('Project not found')).toBeVisible();
  await capture('not-found');
});
