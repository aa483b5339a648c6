import { getProject, listApplications } from '@/services/api/generated/sdk.gen';

import { findAccessibilityViolations } from './support/accessibility';
import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { signInThroughScreens } from './support/signInThroughScreens';

const LIVES_IN_US = { field: 'country', operator: 'in', value: ['US'] };
const FIRST_TASK_PROMPT = 'What do you drink after lunch?';

async function chooseMenuAction(page, name) {
  await pressButton(page, 'Project options');
  await pressButton(page.getByRole('dialog', { name: 'Project options' }), name);
}

test('acceptance check 4: a country mismatch is refused', async ({ page, api, openApp }) => {
  const project = await api.publishProject(await api.createProvider(), { conditions: [LIVES_IN_US] });
  const participant = await api.createParticipant({ country: 'FR' });
  await openApp(participant, { path: `/projects/${project.id}` });

  await pressButton(page, 'Apply');

  const refusal = page.getByRole('dialog', { name: 'Not eligible' });
  await expect(refusal.getByText('Lives in the United States')).toBeVisible();
  await expect(refusal.getByText('Your profile says France')).toBeVisible();
  expect((await listApplications({ client: participant.client })).data.items).toEqual([]);
});

test('acceptance check 5: a full project is refused', async ({ page, api, openApp }) => {
  const project = await api.publishProject(await api.createProvider(), { slots: 1 });
  const participant = await api.createParticipant();
  await openApp(participant, { path: `/projects/${project.id}` });
  await expect(page.getByText('Who can take part')).toBeVisible();
  await api.applyToProject(await api.createParticipant(), project);

  await pressButton(page, 'Apply');

  await expect(page.getByText('This project is full.')).toBeVisible();
  expect((await listApplications({ client: participant.client })).data.items).toEqual([]);
});

test('Apply goes on once a missing attribute is filled in', async ({ page, api, openApp }) => {
  const project = await api.publishProject(await api.createProvider(), { conditions: [LIVES_IN_US] });
  await openApp(await api.createParticipant({ country: null }), { path: `/projects/${project.id}` });
  await pressButton(page, 'Apply');

  await pressButton(page, 'Complete your profile');
  await page.getByRole('searchbox', { name: 'Search countries' }).fill('united st');
  await page.getByRole('radio', { name: 'United States', exact: true }).click();
  await pressButton(page, 'Save');

  await expect(page.getByText(FIRST_TASK_PROMPT)).toBeVisible();
});

test('Explore’s badge follows a profile change', async ({ page, api, openApp }) => {
  await api.publishProject(await api.createProvider(), {
    title: 'Running shoes for women',
    conditions: [{ field: 'gender', operator: 'in', value: ['female'] }],
  });
  await openApp(await api.createParticipant({ gender: null }));
  const row = page.getByRole('button', { name: 'Running shoes for women' });
  await expect(row).toContainText('Not eligible');

  await row.click();
  await pressButton(page, 'Add your gender');
  await page.getByRole('radio', { name: 'Female' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await expect(row).toContainText('You qualify');
});

test('a project with a consent form starts after agreement', async ({ page, api, openApp }) => {
  const consentText = 'Taking part is voluntary.';
  const project = await api.publishProject(await api.createProvider(), { consentText });
  await openApp(await api.createParticipant(), { path: `/projects/${project.id}` });
  await pressButton(page, 'Apply');
  await expect(page.getByText(consentText)).toBeVisible();

  await page.getByRole('checkbox', { name: 'I have read this and agree to take part' }).click();
  await pressButton(page, 'Agree and apply');

  await expect(page.getByText(FIRST_TASK_PROMPT)).toBeVisible();
});

test('withdrawing releases the slot', async ({ page, api, openApp }) => {
  const project = await api.publishProject(await api.createProvider());
  const participant = await api.createParticipant();
  await api.applyToProject(participant, project);
  await openApp(participant, { path: `/projects/${project.id}` });

  await chooseMenuAction(page, 'Withdraw');
  await pressButton(page.getByRole('dialog', { name: 'Withdraw?' }), 'Withdraw');

  await expect(page.getByText('You withdrew from this project.')).toBeVisible();
  const { data } = await getProject({ client: participant.client, path: { id: project.id } });
  expect(data.slotsFilled).toBe(0);
});

test('a project link opens after signing in', async ({ page, api, mailbox, openApp }) => {
  const project = await api.publishProject(await api.createProvider(), { title: 'Shared by a friend' });
  const participant = await api.createParticipant();
  await openApp(null, { path: `/projects/${project.id}` });

  await signInThroughScreens(page, mailbox, participant.email);

  await expect(page.getByRole('heading', { name: 'Shared by a friend' })).toBeVisible();
});

test('a report reaches support by email', async ({ page, api, mailbox, openApp }) => {
  const project = await api.publishProject(await api.createProvider());
  await openApp(await api.createParticipant(), { path: `/projects/${project.id}` });

  await chooseMenuAction(page, 'Report project');
  await page.getByRole('radio', { name: 'Asks for personal details' }).click();
  await page.getByRole('textbox', { name: 'Details (optional)' }).fill('It asks for my address.');
  await pressButton(page, 'Send report');

  await expect(page.getByText('Report sent. Thank you.')).toBeVisible();
  const email = await mailbox.waitForEmail('support@tuppence.test', /report/i);
  expect(email.text).toContain('It asks for my address.');
});

test('hiding a provider removes their projects from Explore', async ({ page, api, openApp }) => {
  await api.publishProject(await api.createProvider(), { title: 'Unwanted timeshare poll' });
  await openApp(await api.createParticipant());
  await page.getByRole('searchbox', { name: 'Search projects' }).fill('timeshare');
  await page.getByRole('button', { name: 'Unwanted timeshare poll' }).click();

  await chooseMenuAction(page, 'Hide this provider');
  await pressButton(page, 'Hide provider');

  await expect(page.getByText('No open projects match.')).toBeVisible();
});

test('Project Detail has no serious accessibility finding', async ({ page, api, openApp }) => {
  const project = await api.publishProject(await api.createProvider(), { conditions: [LIVES_IN_US] });
  await openApp(await api.createParticipant(), { path: `/projects/${project.id}` });
  await expect(page.getByText('Who can take part')).toBeVisible();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
