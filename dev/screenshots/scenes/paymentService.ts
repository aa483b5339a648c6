import { publishProject, startPayoutOnboarding } from '@/services/api/generated/sdk.gen';

import { expect, scene } from '../scene';

scene('checkout page', async ({ page, api, capture }) => {
  const provider = await api.createProvider();
  const { id } = await api.createDraft(provider);
  const { data: project } = await publishProject({ client: provider.client, path: { id }, body: {} });

  await page.goto(String(project.paymentUrl));
  await expect(page.getByRole('button', { name: 'Pay $21.00' })).toBeVisible();
  await capture('checkout');
});

scene('onboarding page', async ({ page, api, capture }) => {
  const { client } = await api.createParticipant();

  await page.goto((await startPayoutOnboarding({ client })).data.url);
  await expect(page.getByRole('button', { name: 'Use this account' })).toBeVisible();
  await capture('onboarding');
});
