import { listApplications } from '@/services/api/generated/sdk.gen';
import { zApplicationState } from '@/services/api/generated/zod.gen';

import { getButton } from '../../../e2e/support/buttons';
import { goOffline, stallRequests, timeOutRequests } from '../../../e2e/support/network';
import { SLEEP_TASKS } from '../../../e2e/support/taskRunner';
import { expect, scene } from '../scene';

const MY_WORK = { path: '/applications' };

scene('My Work', async ({ page, openApp, signInAs, capture }) => {
  await openApp(await signInAs('participant'), MY_WORK);
  await expect(page.getByText(/^In progress · /)).toBeVisible();
  await capture('list');
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 800);
  await capture('list-reviewed');
  await goOffline(page);
  await capture('offline');
});

scene('My Work empty, loading and timeout', async ({ page, api, openApp, capture }) => {
  const participant = await api.createParticipant();
  await openApp(participant, MY_WORK);
  await expect(page.getByText('No work yet')).toBeVisible();
  await capture('empty');

  const restoreRequests = await stallRequests(page, '/me/applications');
  await openApp(participant, MY_WORK);
  await expect(page.getByRole('heading', { name: 'My Work' })).toBeVisible();
  await capture('loading');

  await restoreRequests();
  await timeOutRequests(page, '/me/applications');
  await openApp(participant, MY_WORK);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture('timeout');
});

scene('My Work with long content', async ({ page, api, openApp, capture }) => {
  const [provider, participant] = await Promise.all([api.createProvider(), api.createParticipant()]);
  const title =
    'Sleep, shift work and evening screen time among hospital staff: a four-week follow-up to the regional wellbeing survey';
  const project = await api.publishProject(provider, {
    title,
    slots: 1,
    rewardCents: 50_000,
    tasks: SLEEP_TASKS,
  });
  const application = await api.completeProject(participant, project);
  await api.rejectApplication(
    provider,
    application,
    'The written answers were about a different service. '.repeat(4),
  );

  await openApp(participant, MY_WORK);
  await expect(page.getByText(title)).toBeVisible();
  await capture('long-content');
  await page.getByText(title).click();
  const lastPrompt = page.getByText('6. Anything else?');
  await expect(page.getByText('Timeline')).toBeVisible();
  await capture('detail-long-content');
  await capture('detail-answers', () => lastPrompt.scrollIntoViewIfNeeded());
});

for (const state of zApplicationState.options) {
  scene(`application detail, ${state}`, async ({ page, openApp, signInAs, capture }) => {
    const participant = await signInAs('participant');
    const { data } = await listApplications({ client: participant.client, query: { state } });
    await openApp(participant, { path: `/applications/${String(data.items[0]?.id)}` });
    await expect(page.getByText('Timeline')).toBeVisible();
    await capture(`detail-${state}`);
  });
}

scene('application detail loading', async ({ page, openApp, signInAs, capture }) => {
  await stallRequests(page, '/applications/*');
  await openApp(await signInAs('participant'), { path: `/applications/${crypto.randomUUID()}` });
  await expect(getButton(page, 'Back')).toBeVisible();
  await capture('detail-loading');
});
