import { getOwnedProject, listOwnedProjects } from '@/services/api/generated/sdk.gen';

import { expect, test as baseTest } from './support/fixtures';
import type { TestUser } from './support/MarketplaceApi';
import { ProjectEditorPage } from './support/ProjectEditorPage';

const test = baseTest.extend<{ editor: ProjectEditorPage; provider: TestUser }>({
  editor: ({ page }, provide) => provide(new ProjectEditorPage(page)),
  provider: async ({ api }, provide) => provide(await api.createProvider()),
});

function createRatingTasks(prompts: string[]) {
  return prompts.map((prompt) => ({ type: 'rating' as const, prompt, required: true }));
}

async function listProjectStates({ client }: TestUser) {
  return (await listOwnedProjects({ client })).data.items.map((project) => project.state);
}

test('acceptance check 2: $2.00, 10 slots and 3 tasks cost $21.00, and paying publishes the project', async ({
  page,
  openApp,
  editor,
  provider,
}) => {
  await openApp(provider);
  await editor.openNewProject();
  await editor.fillDetails({ reward: '$2.00', slots: '10' });
  await editor.showSection('Tasks');
  await editor.addTask('Single choice', 'What do you drink after lunch?', ['Coffee', 'Tea']);
  await editor.addTask('Rating', 'How focused are you at 3 pm?');
  await editor.addTask('Number', 'Cups of coffee per day');

  await editor.startPublishing();
  await expect(page.getByRole('dialog')).toContainText(/\$20\.00.*Fee.*\$1\.00.*Total.*\$21\.00/);
  const checkout = await editor.openCheckout();
  await checkout.getByRole('button', { name: 'Pay $21.00' }).click();
  await checkout.close();

  await expect(page.getByText('Your project is published.')).toBeVisible();
  expect(await listProjectStates(provider)).toEqual(['published']);
});

test('acceptance check 3: a $0.20 reward blocks Save with the minimum-reward message', async ({
  page,
  openApp,
  editor,
  provider,
}) => {
  await openApp(provider);
  await editor.openNewProject();
  await editor.fillDetails({ reward: '0.20' });
  await editor.showSection('Tasks');

  await editor.getButton('Save').click();

  await expect(page.getByText('The minimum reward is $0.50.')).toBeVisible();
  await expect(editor.getField('Reward (USD)')).toBeFocused();
  expect(await listProjectStates(provider)).toEqual([]);
});

test('an unsaved project survives a restart', async ({ page, openApp, editor, provider }) => {
  await openApp(provider);
  await editor.openNewProject();
  await editor.fillDetails({ title: 'Written before the restart' });
  await editor.showSection('Tasks');
  await editor.addTask('Rating', 'How focused are you at 3 pm?');

  await page.reload();
  await editor.openNewProject();

  await expect(editor.getField('Title')).toHaveValue('Written before the restart');
  await editor.showSection('Tasks');
  await expect(editor.getTaskRows()).toHaveText([/How focused are you at 3 pm\?/]);
});

test('dragging a task saves the new order', async ({ page, api, openApp, editor, provider }) => {
  const tasks = createRatingTasks(['First', 'Second', 'Third']);
  const { id, title } = await api.createDraft(provider, { tasks });
  await openApp(provider);
  await editor.openDraft(title);
  await editor.showSection('Tasks');

  await editor.startDrag('First', 150);
  await page.mouse.up();
  await expect(editor.getButton('Task 3: First')).toBeVisible();
  await editor.getButton('Save').click();
  await expect(page.getByText('Draft saved.')).toBeVisible();

  const { data: saved } = await getOwnedProject({ client: provider.client, path: { id } });
  expect(saved.tasks.map((task) => task.prompt)).toEqual(['Second', 'Third', 'First']);
});

test('dragging works at the end of a long list', async ({ page, api, openApp, editor, provider }) => {
  const prompts = Array.from({ length: 100 }, (_, index) => `Question ${index + 1}`);
  const { title } = await api.createDraft(provider, { tasks: createRatingTasks(prompts) });
  await openApp(provider);
  await editor.openDraft(title);
  await editor.showSection('Tasks');
  await editor.scrollToTask('Question 100');

  await editor.startDrag('Question 100', -150);
  await page.mouse.up();

  await expect(editor.getButton('Task 98: Question 100')).toBeVisible();
});

test('the server’s refusal of impossible conditions shows while editing', async ({
  page,
  api,
  openApp,
  editor,
  provider,
}) => {
  const { title } = await api.createDraft(provider, {
    conditions: [{ field: 'age', operator: 'lte', value: ['30'] }],
  });
  await openApp(provider);
  await editor.openDraft(title);
  await editor.showSection('Audience');

  await editor.getButton('Add condition').click();
  await editor.getButton(/^Condition 2 field/).click();
  await page.getByRole('radio', { name: 'Age', exact: true }).click();
  await editor.getField('Condition 2 age').fill('40');

  await expect(page.getByText('Nobody can meet all of your age conditions.')).toBeVisible();
});

test.describe('on the checkout page', () => {
  test.beforeEach(async ({ api, openApp, editor, provider }) => {
    const { title } = await api.createDraft(provider);
    await openApp(provider);
    await editor.openDraft(title);
    await editor.startPublishing();
  });

  test('a declined payment leaves the draft and says so', async ({ page, editor, provider }) => {
    const checkout = await editor.openCheckout();

    await checkout.getByRole('button', { name: 'Decline the payment' }).click();
    await checkout.close();

    await expect(page.getByText('Payment declined')).toBeVisible();
    expect(await listProjectStates(provider)).toEqual(['draft']);
  });

  test('an abandoned payment continues on the same page', async ({ editor }) => {
    const abandoned = await editor.openCheckout();
    await expect(abandoned.getByText('Fund your project')).toBeVisible();
    const checkoutUrl = abandoned.url();
    await abandoned.close();

    await expect(await editor.openCheckout()).toHaveURL(checkoutUrl);
  });

  test('the return link shows the outcome after the app was killed', async ({ page, editor }) => {
    const checkout = await editor.openCheckout();
    await page.goto('about:blank');

    await checkout.getByRole('button', { name: 'Pay $21.00' }).click();
    const appUrl = await checkout.getByRole('link', { name: 'Open Tuppence' }).getAttribute('href');
    await page.goto(String(appUrl).replace('tuppence://', '/'));

    await expect(page.getByText('Your project is published.')).toBeVisible();
  });
});
