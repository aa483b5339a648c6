import { saveAnswers, updateProfile, withdrawApplication } from '@/services/api/generated/sdk.gen';
import type { Application, ProjectDraftInput } from '@/services/api/generated/types.gen';

import { getButton } from '../../../e2e/support/buttons';
import type { TestUser } from '../../../e2e/support/MarketplaceApi';
import { goOffline, stallRequests, timeOutRequests } from '../../../e2e/support/network';
import { continueApplication, getAnswerField, SLEEP_TASKS } from '../../../e2e/support/taskRunner';
import { expect, scene as baseScene } from '../scene';

type StartProject = (
  overrides?: Partial<ProjectDraftInput>,
) => Promise<{ participant: TestUser; application: Application }>;

const ONE_TASK = { tasks: SLEEP_TASKS.slice(4, 5) };

const scene = baseScene.extend<{ startProject: StartProject }>({
  startProject: ({ api, page, openApp }, provide) =>
    provide(async (overrides) => {
      const [provider, participant] = await Promise.all([api.createProvider(), api.createParticipant()]);
      const project = await api.publishProject(provider, {
        title: 'Sleep habits and evening screen time',
        tasks: SLEEP_TASKS,
        // Its only slot is taken at once, which keeps the project out of the other scenes' Explore.
        slots: 1,
        ...overrides,
      });
      const application = await api.applyToProject(participant, project);
      await openApp(participant, { path: '/applications' });
      await continueApplication(page);
      await expect(page.getByText(/^Task 1 of/)).toBeVisible();
      return { participant, application };
    }),
});

scene('six task types, summary and confirmation', async ({ page, startProject, capture }) => {
  await startProject();
  await getAnswerField(page).fill('75');
  await expect(page.getByText('Enter 16 or less.')).toBeVisible();
  await capture('number-error');
  await getAnswerField(page).fill('7.5');
  await getButton(page, 'Next').click();
  await page.getByRole('radio', { name: 'Within 30 minutes of bed' }).click();
  await expect(page.getByText('Saved')).toBeVisible();
  await capture('single-choice');
  await getButton(page, 'Next').click();
  await getButton(page, 'Next').click();

  const goOnline = await goOffline(page);
  await page.getByRole('radio', { name: '4 of 5' }).click();
  await capture('rating-offline');
  await goOnline();
  await getButton(page, 'Next').click();
  await getAnswerField(page).fill('Reading a paper book');
  await capture('short-text');
  await getButton(page, 'Next').click();
  await capture('long-text');
  await getButton(page, 'Review answers').click();
  await capture('summary-incomplete');

  await getButton(page, 'Go to task 3').click();
  await page.getByRole('checkbox', { name: 'Phone' }).click();
  await page.getByRole('checkbox', { name: 'E-reader' }).click();
  await capture('multiple-choice');
  await getButton(page, 'Review answers').click();
  await capture('summary');
  await getButton(page, 'Submit').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await capture('submitted');
});

scene('100 tasks with long content', async ({ page, startProject, capture }) => {
  const prompt =
    'Think back over the last four weeks, including weekends, holidays and any nights spent away from home. '.repeat(
      4,
    );
  const options = Array.from(
    { length: 50 },
    (_, index) => `Option ${index + 1}: woke up during the night and checked the time`,
  );
  await startProject({
    tasks: [
      { type: 'multiChoice', prompt, options, min: 2, max: 5, required: true },
      ...Array.from({ length: 99 }, (_, index) => ({
        type: 'number' as const,
        prompt: `How many minutes earlier or later did you wake on day ${index + 1}?`,
        required: false,
      })),
    ],
  });
  await capture('long-prompt');
  await getButton(page, 'Next').click();
  await getAnswerField(page).fill('15');
  await getButton(page, 'Switch between positive and negative').click();
  await capture('negative-number');
  await getButton(page, 'See all tasks').click();
  await capture('long-summary');
});

scene('ready to submit while offline', async ({ page, startProject, capture }) => {
  await startProject(ONE_TASK);
  await goOffline(page);
  await getAnswerField(page).fill('Reading a paper book');
  await getButton(page, 'Review answers').click();
  await capture('summary-offline');
  await getButton(page, 'Close').click();
  await expect(page.getByText('Ready to submit')).toBeVisible();
  await capture('ready-to-submit');

  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('Some answers aren’t sent yet')).toBeVisible();
  await capture('sign-out-unsynced');
});

scene('answer changed on another phone', async ({ page, startProject, capture }) => {
  const { participant, application } = await startProject(ONE_TASK);
  const answers = application.tasks.map(({ id }) => ({
    taskId: id,
    value: 'A warm bath',
    revision: Date.now() + 60_000,
  }));
  await saveAnswers({ client: participant.client, path: { id: application.id }, body: { answers } });
  await getAnswerField(page).fill('Reading a paper book');
  await expect(page.getByText('Changed on another phone')).toBeVisible();
  await capture('replaced-answer');
});

scene('storage full', async ({ page, startProject, capture }) => {
  await startProject(ONE_TASK);
  await goOffline(page);
  await page.evaluate('Storage.prototype.setItem = () => { throw new Error("Quota exceeded"); }; null');
  await getAnswerField(page).fill('Reading a paper book');
  await expect(page.getByText('Not saved')).toBeVisible();
  await capture('storage-full');
});

scene('Submit refused', async ({ page, startProject, capture }) => {
  const { participant, application } = await startProject({
    ...ONE_TASK,
    conditions: [{ field: 'country', operator: 'in', value: ['US'] }],
  });
  await getAnswerField(page).fill('Reading a paper book');
  await getButton(page, 'Review answers').click();
  await updateProfile({ client: participant.client, body: { country: 'FR' } });
  await getButton(page, 'Submit').click();
  await expect(getButton(page, 'Open Profile')).toBeVisible();
  await capture('not-eligible');

  await withdrawApplication({ client: participant.client, path: { id: application.id } });
  await getButton(page, 'Submit').click();
  await expect(getButton(page, 'Go to My Work')).toBeVisible();
  await capture('ended');
});

scene('Task Runner loading and timeout', async ({ page, openApp, signInAs, capture }) => {
  const restoreRequests = await stallRequests(page, '/applications/*');
  await openApp(await signInAs('participant'), { path: '/applications' });
  await continueApplication(page);
  await capture('loading');

  await restoreRequests();
  await timeOutRequests(page, '/applications/*');
  await openApp(await signInAs('participant'), { path: '/applications' });
  await continueApplication(page);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture('error');
});
