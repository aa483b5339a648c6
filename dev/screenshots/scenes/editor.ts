import type { ProjectDraftInput } from '@/services/api/generated/types.gen';

import { failRequests, goOffline, stallRequests, timeOutRequests } from '../../../e2e/support/network';
import { ProjectEditorPage } from '../../../e2e/support/ProjectEditorPage';
import { expect, scene as baseScene } from '../scene';

const DRAFT: Partial<ProjectDraftInput> = {
  description: 'Three quick questions about what you drink and how your afternoons go.',
  estMinutes: 6,
  conditions: [
    { field: 'age', operator: 'gte', value: ['21'] },
    { field: 'country', operator: 'in', value: ['US', 'CA'] },
  ],
  tasks: [
    {
      type: 'singleChoice',
      prompt: 'What do you usually drink after lunch?',
      options: ['Coffee', 'Tea', 'An energy drink', 'Water'],
      required: true,
    },
    { type: 'rating', prompt: 'How focused are you at 3 pm?', required: true },
    { type: 'number', prompt: 'Cups of coffee per day', min: 0, max: 12, required: false },
  ],
};

const LONG_TITLE =
  'How people who work night shifts in hospitals, warehouses and call centers plan their meals, sleep and time with family';

const scene = baseScene.extend<{
  editor: ProjectEditorPage;
  openDraft: (overrides?: Partial<ProjectDraftInput>) => Promise<void>;
}>({
  editor: ({ page }, provide) => provide(new ProjectEditorPage(page)),
  openDraft: ({ api, openApp, editor }, provide) =>
    provide(async (overrides) => {
      const provider = await api.createProvider();
      const { title } = await api.createDraft(provider, { ...DRAFT, ...overrides });
      await openApp(provider);
      await editor.openDraft(title);
    }),
});

scene('new project', async ({ page, api, openApp, editor, capture }) => {
  await openApp(await api.createProvider());
  await editor.openNewProject();
  await capture('details-empty');
  await editor.showSection('Audience');
  await page.getByText('participants match').waitFor();
  await capture('audience-empty');
  await editor.showSection('Tasks');
  await capture('tasks-empty');
  await editor.showSection('Details');
  await editor.fillDetails({ reward: '0.20' });
  await editor.getButton('Save').click();
  await capture('details-error', () => editor.getField('Slots').scrollIntoViewIfNeeded());
  await editor.getButton('Close').click();
  await capture('leaving');
  await page.reload();
  await editor.getButton('New project').first().waitFor();
  await capture('unsaved-project');
  await editor.openNewProject();
  await capture('details-restored');
});

scene('details', async ({ page, openDraft, editor, capture }) => {
  await openDraft();
  await page.getByText('$21.00').waitFor();
  await capture('details');
  await editor.getField('Estimated minutes').fill('30');
  await capture('details-low-rate', () => page.getByText(/^That pays/).scrollIntoViewIfNeeded());
  await goOffline(page);
  await page.getByText(/Connect to save or publish/).waitFor();
  await capture('details-offline');
});

scene('audience', async ({ page, openDraft, editor, capture }) => {
  await openDraft();
  await editor.showSection('Audience');
  await page.getByText('participants match').first().waitFor();
  await capture('audience');
  await editor.getButton('Add countries').click();
  await capture('audience-countries');
  await editor.getButton('Done').click();
  await editor.getButton('Add condition').click();
  await editor.getButton('Save').click();
  await capture('audience-incomplete');
  await editor.getButton(/^Condition 3 field/).click();
  await page.getByRole('radio', { name: 'Age', exact: true }).click();
  await editor.getButton(/^Condition 3 operator/).click();
  await page.getByRole('radio', { name: 'at most' }).click();
  await editor.getField('Condition 3 age').fill('20');
  await page.getByText(/Nobody can meet all/).waitFor();
  await capture('audience-impossible');
  await failRequests(page, '/audience-estimate');
  await editor.getField('Condition 3 age').fill('65');
  await editor.getButton('Try again').waitFor();
  await capture('audience-failed', () => editor.getButton('Try again').scrollIntoViewIfNeeded());
});

scene('tasks', async ({ page, openDraft, editor, capture }) => {
  await openDraft();
  await editor.showSection('Tasks');
  await capture('tasks');
  await editor.getButton(/^Task 1:/).click();
  await capture('task-choice');
  await editor.getButton('Delete task').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('task-deleted');
  await editor.getButton('Add task: Number').click();
  await editor.getField('Lowest number').fill('10');
  await editor.getField('Highest number').fill('5');
  await editor.getButton('Add task').click();
  await capture('task-errors');
});

scene('preview', async ({ page, openDraft, editor, capture }) => {
  await openDraft();
  await editor.showSection('Tasks');
  await editor.getButton('Preview').click();
  await page.getByText('Task 1 of 3').waitFor();
  await capture('preview');
});

scene('long content', async ({ page, openDraft, editor, capture }) => {
  const tasks = Array.from({ length: 100 }, (_, index) => ({
    type: 'longText' as const,
    prompt: `Describe night ${index + 1}: what you ate, when you slept, and who you spent time with afterwards.`,
    min: 100,
    max: 4000,
    required: true,
  }));
  await openDraft({ title: LONG_TITLE, rewardCents: 50_000, slots: 1000, tasks });
  await editor.showSection('Audience');
  await page.getByText(/more slots than/).waitFor();
  await capture('audience-below-slots');
  await editor.showSection('Tasks');
  await capture('tasks-long');
  await editor.startPublishing();
  await editor.getButton(/^Pay /).waitFor();
  await capture('funding-long');
});

scene('payment', async ({ page, openDraft, editor, capture }) => {
  await openDraft();
  await editor.startPublishing();
  await editor.getButton(/^Pay /).waitFor();
  await capture('funding');

  const restoreRequests = await timeOutRequests(page, '/projects/*/publish');
  await editor.getButton(/^Pay /).click();
  await page.getByText('We couldn’t confirm your payment').waitFor();
  await capture('payment-unknown');
  await restoreRequests();

  const checkout = await editor.openCheckout();
  await page.bringToFront();
  await capture('payment-not-finished');
  await checkout.getByRole('button', { name: 'Decline the payment' }).click();
  await checkout.close();
  await page.getByText('Payment declined').waitFor();
  await capture('payment-declined');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await editor.showSection('Details');
  await capture('details-after-decline');
});

scene('published project', async ({ page, api, openApp, editor, capture }) => {
  const provider = await api.createProvider();
  const { id } = await api.publishProject(provider, DRAFT);
  await openApp(provider, { path: `/my-projects/${id}` });
  await editor.getButton('More actions').click();
  await page.getByRole('button', { name: /^Edit/ }).click();
  await editor.getField('Title').waitFor();
  await capture('published');
});

scene('pending payment', async ({ page, payments, openDraft, editor, capture }) => {
  await openDraft();
  await editor.startPublishing();
  await payments.setFaults({ refuseRequest: 1 });
  await editor.getButton(/^Pay /).click();
  await page.getByText('Confirming your payment').waitFor();
  await capture('payment-pending');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await editor.showSection('Details');
  await capture('details-payment-pending');
});

for (const [name, interceptRequests, buttonName] of [
  ['loading', stallRequests, 'Close'],
  ['error', failRequests, 'Try again'],
] as const) {
  scene(name, async ({ page, api, openApp, editor, capture }) => {
    const provider = await api.createProvider();
    const { id } = await api.createDraft(provider);
    await interceptRequests(page, '/me/projects/*');
    await openApp(provider, { path: `/my-projects/${id}/payment` });
    await editor.getButton(buttonName).waitFor();
    await capture(name);
  });
}
