import { getApplication, signOut } from '@/services/api/generated/sdk.gen';

import { findAccessibilityViolations } from './support/accessibility';
import { getButton, pressButton } from './support/buttons';
import { expect, test as baseTest } from './support/fixtures';
import { dropResponses, goOffline } from './support/network';
import { signInThroughScreens } from './support/signInThroughScreens';
import { continueApplication, getAnswerField, SLEEP_TASKS } from './support/taskRunner';

const MY_WORK = { path: '/applications' };

function createTextTasks(count) {
  return Array.from({ length: count }, (_, index) => ({
    type: 'shortText',
    prompt: `Question ${index + 1}`,
    required: true,
  }));
}

const test = baseTest.extend({
  /** Applies to a new project with `tasks`, and opens its Task Runner from My Work. */
  startTasks: ({ api, page, openApp }, provide) =>
    provide(async (tasks) => {
      const [provider, participant] = await Promise.all([api.createProvider(), api.createParticipant()]);
      const { id } = await api.applyToProject(participant, await api.publishProject(provider, { tasks }));
      // A session of its own, so that it outlives the one in the app.
      const { client } = await api.signIn(participant.email);
      await openApp(participant, MY_WORK);
      await continueApplication(page);
      await expect(page.getByText(`Task 1 of ${tasks.length}`)).toBeVisible();

      async function getServerValues() {
        const { data } = await getApplication({ client, path: { id } });
        return data.tasks.map((task) => data.answers.find(({ taskId }) => taskId === task.id)?.value ?? null);
      }

      return { provider, participant, getServerValues };
    }),
});

test('acceptance check 6: an empty required task is marked and disables Submit', async ({
  page,
  startTasks,
}) => {
  await startTasks(createTextTasks(2));

  await pressButton(page, 'Next');
  await getAnswerField(page).fill('bus');
  await pressButton(page, 'Review answers');

  // The double-tap guard disables Submit for the first half second in any case.
  await page.waitForTimeout(1000);
  await expect(getButton(page, 'Submit')).toBeDisabled();
  await expect(getButton(page, 'Answer required 1. Question 1')).toBeVisible();
});

test('acceptance check 7: an answer given offline is present and synced after reopening online', async ({
  page,
  startTasks,
}) => {
  const { getServerValues } = await startTasks(createTextTasks(2));
  await getAnswerField(page).fill('train');
  await pressButton(page, 'Next');
  await expect.poll(getServerValues).toEqual(['train', null]);
  const appUrl = page.url();
  const goOnline = await goOffline(page);
  await getAnswerField(page).fill('bus');
  await expect(page.getByText('On phone')).toBeVisible();

  await page.goto('about:blank');
  await goOnline();
  await page.goto(appUrl);
  await continueApplication(page);

  await expect(getButton(page, 'bus 2. Question 2')).toBeVisible();
  await expect.poll(getServerValues).toEqual(['train', 'bus']);
});

test('submits an answer of each of the six types', async ({ page, startTasks }) => {
  const { getServerValues } = await startTasks(SLEEP_TASKS);

  await getAnswerField(page).fill('7.5');
  await pressButton(page, 'Next');
  await page.getByRole('radio', { name: 'Within 30 minutes of bed' }).click();
  await pressButton(page, 'Next');
  await page.getByRole('checkbox', { name: 'E-reader' }).click();
  await page.getByRole('checkbox', { name: 'Phone' }).click();
  await pressButton(page, 'Next');
  await page.getByRole('radio', { name: '4 of 5' }).click();
  await pressButton(page, 'Next');
  await getAnswerField(page).fill('👍'.repeat(200));
  await pressButton(page, 'Next');
  await getAnswerField(page).fill('First line\nSecond line');
  await pressButton(page, 'Review answers');
  await pressButton(page, 'Submit');

  await expect(page.getByRole('dialog', { name: 'Submitted. Thank you!' })).toBeVisible();
  expect(await getServerValues()).toEqual([
    7.5,
    'Within 30 minutes of bed',
    ['Phone', 'E-reader'],
    4,
    '👍'.repeat(200),
    'First line\nSecond line',
  ]);
});

test('a cold start offline opens My Work and resumes at the first unanswered task', async ({
  page,
  startTasks,
}) => {
  await startTasks(createTextTasks(3));
  await goOffline(page);
  await getAnswerField(page).fill('bus');

  await page.goto('/');
  await continueApplication(page);

  await expect(page.getByText('Task 2 of 3')).toBeVisible();
});

test('answers queued under an expired token sync after signing in again', async ({
  page,
  mailbox,
  startTasks,
}) => {
  const { participant, getServerValues } = await startTasks(createTextTasks(2));
  const goOnline = await goOffline(page);
  await getAnswerField(page).fill('bus');
  await pressButton(page, 'Next');
  await getAnswerField(page).fill('train');
  await signOut({ client: participant.client });

  await goOnline();
  await signInThroughScreens(page, mailbox, participant.email);

  await expect.poll(getServerValues).toEqual(['bus', 'train']);
});

test('a second phone resumes from the synced answers', async ({
  page,
  api,
  openAppOnOtherPhone,
  startTasks,
}) => {
  const { participant, getServerValues } = await startTasks(createTextTasks(2));
  await getAnswerField(page).fill('bus');
  await expect.poll(getServerValues).toEqual(['bus', null]);

  const otherPhone = await openAppOnOtherPhone(await api.signIn(participant.email), MY_WORK);
  await continueApplication(otherPhone);
  await pressButton(otherPhone, 'Back');

  await expect(getAnswerField(otherPhone)).toHaveValue('bus');
});

test('a phone whose clock is a day behind can change an answer', async ({
  page,
  api,
  openAppOnOtherPhone,
  startTasks,
}) => {
  const { participant, getServerValues } = await startTasks(createTextTasks(2));
  await getAnswerField(page).fill('bus');
  await expect.poll(getServerValues).toEqual(['bus', null]);
  const otherPhone = await openAppOnOtherPhone(await api.signIn(participant.email), MY_WORK);
  await otherPhone.clock.setSystemTime(Date.now() - 86_400_000);

  await continueApplication(otherPhone);
  await pressButton(otherPhone, 'Back');
  await getAnswerField(otherPhone).fill('train');

  await expect.poll(getServerValues).toEqual(['train', null]);
});

test('a Submit whose response is lost ends in the confirmation', async ({ page, startTasks }) => {
  await startTasks(createTextTasks(1));
  await getAnswerField(page).fill('bus');
  await pressButton(page, 'Review answers');
  await dropResponses(page, '/applications/*/submit');

  await pressButton(page, 'Submit');

  await expect(page.getByRole('dialog', { name: 'Submitted. Thank you!' })).toBeVisible();
});

test('no page of the Task Runner has a serious accessibility finding', async ({ page, startTasks }) => {
  await startTasks(SLEEP_TASKS);
  const violations = await findAccessibilityViolations(page);

  for (const label of [...Array(SLEEP_TASKS.length - 1).fill('Next'), 'Review answers']) {
    await pressButton(page, label);
    violations.push(...(await findAccessibilityViolations(page)));
  }

  expect(violations).toEqual([]);
});
