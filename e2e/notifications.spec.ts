import { getButton, pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';

test('a rejection notification opens the reason', async ({ page, api, openApp }) => {
  const [provider, participant] = await Promise.all([api.createProvider(), api.createParticipant()]);
  const application = await api.completeProject(participant, await api.publishProject(provider));
  await api.rejectApplication(provider, application, 'The answers were about a different drink.');
  await openApp(participant);

  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: 'Unread: Your submission was rejected' }).click();

  await expect(page.getByText('The answers were about a different drink.')).toBeVisible();
});

test('an opened notification is read afterwards', async ({ page, api, openApp }) => {
  const [provider, participant] = await Promise.all([api.createProvider(), api.createParticipant()]);
  const application = await api.completeProject(participant, await api.publishProject(provider));
  await api.rejectApplication(provider, application, 'The answers were about a different drink.');
  await openApp(participant);

  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: 'Unread: Your submission was rejected' }).click();

  await page.getByText('The answers were about a different drink.').waitFor();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Your submission was rejected/ })).toBeVisible();
});

test('a submission notification switches a participant to the provider role', async ({
  page,
  api,
  openApp,
}) => {
  const user = await api.createParticipant({ roles: ['participant', 'provider'] });
  await api.completeProject(await api.createParticipant(), await api.publishProject(user));
  await openApp(user, { role: 'participant' });

  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: 'Unread: New submission' }).click();

  await expect(page.getByRole('button', { name: 'Approve and pay $2.00' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Review' })).toBeVisible();
});

test('marking all as read clears the bell', async ({ page, api, openApp }) => {
  const provider = await api.createProvider();
  const project = await api.publishProject(provider);
  await api.completeProject(await api.createParticipant(), project);
  await api.completeProject(await api.createParticipant(), project);
  await openApp(provider);

  await page.getByRole('button', { name: 'Notifications, 2 unread' }).click();
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('a notification setting follows the account to another phone', async ({
  page,
  api,
  openApp,
  openAppOnOtherPhone,
}) => {
  async function openEmailSetting(phone) {
    await pressButton(phone, 'Notifications');
    await phone.getByRole('button', { name: 'Notification settings' }).click();
    return phone.getByRole('switch', { name: 'Email for each new submission' });
  }
  const provider = await api.createProvider();
  await openApp(provider);

  await (await openEmailSetting(page)).click();
  const otherPhone = await openAppOnOtherPhone(provider);

  await expect(await openEmailSetting(otherPhone)).not.toBeChecked();
});
