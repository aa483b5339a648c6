import type { Page } from '@playwright/test';

import { failRequests, goOffline, stallRequests } from '../../../e2e/support/network';
import { expect, scene } from '../scene';

async function openNotifications(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Notifications/ }).click();
}

for (const role of ['participant', 'provider'] as const) {
  scene(`notifications of a ${role}`, async ({ page, signInAs, openApp, capture }) => {
    await openApp(await signInAs(role));
    await openNotifications(page);
    await expect(page.getByRole('button', { name: 'Mark all as read' })).toBeVisible();
    await capture(role);

    await goOffline(page);
    await capture(`${role}-offline`);
  });
}

scene('notifications empty, and settings', async ({ page, api, openApp, capture }) => {
  await openApp(await api.createParticipant());
  await openNotifications(page);
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await capture('empty');

  await page.getByRole('button', { name: 'Notification settings' }).click();
  await expect(page.getByRole('switch', { name: 'Push notifications' })).toBeVisible();
  await capture('settings');

  await goOffline(page);
  await capture('settings-offline');
});

for (const permission of ['denied', 'undetermined']) {
  scene(`notification settings with permission ${permission}`, async ({ page, api, openApp, capture }) => {
    await openApp(await api.createParticipant());
    await page.evaluate((value) => localStorage.setItem('preview.pushPermission', value), permission);
    await page.reload();
    await openNotifications(page);
    await page.getByRole('button', { name: 'Notification settings' }).click();
    await capture(`settings-${permission}`);
  });
}

for (const [state, interceptRequests] of Object.entries({ loading: stallRequests, error: failRequests })) {
  scene(`notifications ${state}`, async ({ page, api, openApp, capture }) => {
    await interceptRequests(page, '/me/notifications');
    await openApp(await api.createParticipant());
    await openNotifications(page);
    await expect(page.getByRole('heading', { name: 'Notifications' })).toBeVisible();
    await capture(state);
  });
}
