import { getCurrentUser, hideProvider } from '@/services/api/generated/sdk.gen';

import { findAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { createEmailAddress } from './support/sampleData';
import { signInThroughScreens } from './support/signInThroughScreens';

test('acceptance check 1: a first sign-in creates a user with no roles and opens Role Setup', async ({
  page,
  api,
  mailbox,
  openApp,
}) => {
  const email = createEmailAddress();
  await openApp(null);
  const sessionResponse = page.waitForResponse(
    (response) => response.url().endsWith('/auth/session') && response.request().method() === 'POST',
  );

  await signInThroughScreens(page, mailbox, email);

  await expect(page.getByRole('heading', { name: 'What brings you here?' })).toBeVisible();
  const { user } = await (await sessionResponse).json();
  const { client } = await api.signIn(email);
  expect((await getCurrentUser({ client })).data).toMatchObject({ id: user.id, roles: [] });
});

test('Role Setup saves a participant’s name and attributes', async ({ page, api, openApp }) => {
  const user = await api.signIn();
  await openApp(user);

  await page.getByRole('checkbox', { name: /^Participant/ }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Maya Okafor');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Country, Add' }).click();
  await page.getByRole('searchbox', { name: 'Search countries' }).fill('turkiye');
  await page.getByRole('radio', { name: 'Türkiye' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Finish' }).click();

  await expect(page.getByRole('tab', { name: 'Explore', selected: true })).toBeVisible();
  expect((await getCurrentUser({ client: user.client })).data).toMatchObject({
    displayName: 'Maya Okafor',
    roles: ['participant'],
    country: 'TR',
  });
});

test('the code screen survives a restart and takes the code key by key', async ({
  page,
  mailbox,
  openApp,
}) => {
  const email = createEmailAddress();
  await openApp(null);
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();

  await page.reload();
  await page
    .getByRole('textbox', { name: '6-digit code' })
    .pressSequentially(await mailbox.waitForSignInCode(email));

  await expect(page.getByRole('heading', { name: 'What brings you here?' })).toBeVisible();
});

test('a project link opens after sign-in and Role Setup', async ({ page, api, mailbox, openApp }) => {
  const project = await api.publishProject(await api.createProvider(), { title: 'Shared by a friend' });
  await openApp(null, { path: `/projects/${project.id}` });

  await signInThroughScreens(page, mailbox, createEmailAddress());
  await page.getByRole('checkbox', { name: /^Participant/ }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Maya Okafor');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Skip for now' }).click();

  await expect(page.getByRole('heading', { name: 'Shared by a friend' })).toBeVisible();
});

test('the role switch adds the provider role and shows its tabs', async ({ page, api, openApp }) => {
  const user = await api.createParticipant();
  await openApp(user);
  await page.getByRole('tab', { name: 'Profile' }).click();

  await page.getByRole('radio', { name: 'Provider' }).click();

  await expect(page.getByRole('tab')).toHaveText(['Projects', 'Review', 'Profile']);
  await expect
    .poll(async () => (await getCurrentUser({ client: user.client })).data.roles)
    .toEqual(['participant', 'provider']);
});

test('sign-out revokes the session', async ({ page, api, openApp }) => {
  const user = await api.createParticipant();
  await openApp(user);
  await page.getByRole('tab', { name: 'Profile' }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  await expect(() =>
    expect(getCurrentUser({ client: user.client })).rejects.toThrow('UNAUTHORIZED'),
  ).toPass();
});

test('unhiding a provider brings their projects back to Explore', async ({ page, api, openApp }) => {
  const provider = await api.createProvider({ displayName: 'Ember Roasters' });
  await api.publishProject(provider, { title: 'Hidden coffee survey' });
  const user = await api.createParticipant();
  await hideProvider({ client: user.client, path: { id: provider.id } });
  await openApp(user);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Account and privacy' }).click();

  await page.getByRole('button', { name: 'Unhide Ember Roasters' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Explore' }).click();

  await expect(page.getByText('Hidden coffee survey')).toBeVisible();
});

test('deleting an account names the unpaid reward, and frees its email address', async ({
  page,
  api,
  openApp,
}) => {
  const provider = await api.createProvider();
  const user = await api.createParticipant();
  await api.approveApplication(provider, await api.completeProject(user, await api.publishProject(provider)));
  await openApp(user);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Account and privacy' }).click();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete and lose $2.00' }).click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect((await api.signIn(user.email)).id).not.toBe(user.id);
});

test('Welcome has no serious accessibility finding', async ({ page, openApp }) => {
  await openApp(null);
  await page.getByRole('button', { name: 'Continue with email' }).waitFor();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('Profile has no serious accessibility finding', async ({ page, api, openApp }) => {
  await openApp(await api.createParticipant());
  await page.getByRole('tab', { name: 'Profile' }).click();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('Account has no serious accessibility finding', async ({ page, api, openApp }) => {
  await openApp(await api.createParticipant());
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Account and privacy' }).click();
  await page.getByText('You haven’t hidden anyone').waitFor();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
