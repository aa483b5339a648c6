import { readFile } from 'node:fs/promises';

import { publishProject } from '@/services/api/generated/sdk.gen';

import { findAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';

/** Publishes the sample project and approves one submission for each row of answers. */
async function createApprovedProject(api, answerRows) {
  const provider = await api.createProvider();
  const project = await api.publishProject(provider);
  for (const values of answerRows) {
    const application = await api.completeProject(await api.createParticipant(), project, values);
    await api.approveApplication(provider, application);
  }
  return { provider, path: `/my-projects/${project.id}` };
}

async function chooseMenuAction(page, name) {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('dialog', { name: 'Project actions' }).getByRole('button', { name }).click();
}

async function exportFile(page, fileName) {
  await page.getByRole('tab', { name: 'Results' }).click();
  await page.getByRole('button', { name: 'Export CSV' }).click();
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: fileName }).click();
  return readFile(await (await downloadEvent).path(), 'utf8');
}

test('acceptance check 11: closing a 10-slot project with 4 approved submissions refunds $12.60', async ({
  page,
  api,
  payments,
  openApp,
}) => {
  const { provider, path } = await createApprovedProject(api, Array(4).fill(['Tea', 4]));
  await openApp(provider, { path });

  await chooseMenuAction(page, 'Close project');
  await page.getByRole('button', { name: 'Close and refund $12.60' }).click();

  await expect(page.getByText('Refunded$12.60')).toBeVisible();
  const { charges, refunds } = await payments.listRecords();
  const charge = charges.find(({ providerId }) => providerId === provider.id);
  expect(refunds.filter(({ chargeReference }) => chargeReference === charge.id)).toMatchObject([
    { amountCents: 1260, status: 'refunded' },
  ]);
});

test('a draft follows its checkout until it is published', async ({ page, api, payments, openApp }) => {
  const provider = await api.createProvider();
  const { id } = await api.createDraft(provider);
  const { data: draft } = await publishProject({ client: provider.client, path: { id }, body: {} });
  await openApp(provider, { path: `/my-projects/${id}` });
  await expect(page.getByText('Waiting for your payment')).toBeVisible();

  await payments.completeCheckout(draft.paymentUrl);

  await expect(page.getByText('Your project is live')).toBeVisible();
});

test('a duplicate appears among the drafts', async ({ page, api, openApp }) => {
  const { provider, path } = await createApprovedProject(api, []);
  await openApp(provider, { path });

  await chooseMenuAction(page, 'Duplicate');
  await expect(page.getByText('Cost to publish')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('3 tasks · 10 slots')).toBeVisible();
});

test('a deleted draft leaves the list', async ({ page, api, openApp }) => {
  const provider = await api.createProvider();
  const { title } = await api.createDraft(provider);
  await openApp(provider);
  await page.getByText(title).click();

  await chooseMenuAction(page, 'Delete draft');
  await page
    .getByRole('dialog', { name: 'Delete this draft?' })
    .getByRole('button', { name: 'Delete draft' })
    .click();

  await expect(page.getByText('Create your first project.')).toBeVisible();
});

test('results summarize the approved answers', async ({ page, api, openApp }) => {
  const { provider, path } = await createApprovedProject(api, [
    ['Tea', 5, 'A short walk'],
    ['Tea', 4, null],
    ['Coffee', 2, null],
  ]);
  await openApp(provider, { path });

  await page.getByRole('tab', { name: 'Results' }).click();

  await expect(page.getByRole('img', { name: 'Tea: 67%, 2' })).toBeVisible();
  await expect(page.getByText('3.7', { exact: true })).toBeVisible();
  await expect(page.getByText('1 answered · 2 skipped')).toBeVisible();
});

test('results.csv reaches the device as UTF-8 with a formula kept as text', async ({
  page,
  api,
  openApp,
}) => {
  const { provider, path } = await createApprovedProject(api, [['Tea', 5, '=Café+1']]);
  await openApp(provider, { path });

  const content = await exportFile(page, 'results.csv');

  expect(content).toMatch(/^\uFEFF"participant_code",.*,"q01","q02","q03"\r\n.*,"Tea",5,"'=Café\+1"\r\n$/);
});

test('codebook.csv reaches the device with the prompts', async ({ page, api, openApp }) => {
  const { provider, path } = await createApprovedProject(api, [['Tea', 5]]);
  await openApp(provider, { path });

  const content = await exportFile(page, 'codebook.csv');

  expect(content).toContain('"q02","How focused are you at 3 pm?","rating"');
});

for (const [tabName, expectedText] of [
  ['Overview', 'Still held'],
  ['Results', '1 approved submission'],
]) {
  test(`a project's ${tabName} tab has no serious accessibility finding`, async ({ page, api, openApp }) => {
    const { provider, path } = await createApprovedProject(api, [['Tea', 5, 'A short walk']]);
    await openApp(provider, { path });
    await page.getByRole('tab', { name: tabName }).click();
    await expect(page.getByText(expectedText)).toBeVisible();

    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
}
