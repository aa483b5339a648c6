import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { createTestDevice } from '../../../test/createTestDevice';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressControl, returnToApp, waitForTextRemoval } from '../../../test/screenActions';

async function renderSettings({ permission = 'granted', pushEnabled = true } = {}) {
  const api = new FakeApi();
  const user = api.addUser({ pushEnabled });
  const device = createTestDevice();
  device.push.getPermission.mockResolvedValue(permission);
  const app = await renderApp({ api, user, device, route: { screen: 'NotificationSettings' } });
  return { api, user, app, push: device.push };
}

function findSwitch(name) {
  return screen.findByRole('switch', { name });
}

test.each([
  ['Push notifications', 'pushEnabled'],
  ['Email for each new submission', 'submissionEmailEnabled'],
])('saves "%s" as %s', async (label, field) => {
  const { user } = await renderSettings();

  await pressControl('switch', label);

  expect(await findSwitch(label)).not.toBeChecked();
  expect(user[field]).toBe(false);
});

test('restores the switch and says why when saving fails', async () => {
  const { api } = await renderSettings();
  api.network.failNextRequest('updateProfile', 'timeout');

  await pressControl('switch', 'Push notifications');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^This is taking too long/);
  expect(await findSwitch('Push notifications')).toBeChecked();
});

test('asks for permission when push is turned on', async () => {
  const { push } = await renderSettings({ permission: 'undetermined', pushEnabled: false });

  await pressControl('switch', 'Push notifications');

  expect(push.requestPermission).toHaveBeenCalledTimes(1);
});

test("links to the system's settings when permission is denied", async () => {
  const { push } = await renderSettings({ permission: 'denied' });

  await pressButton('Open system settings');

  expect(push.openSystemSettings).toHaveBeenCalledTimes(1);
});

test("removes the warning after permission is granted in the system's settings", async () => {
  const { push } = await renderSettings({ permission: 'denied' });
  await screen.findByText('Blocked on this phone');

  push.getPermission.mockResolvedValue('granted');
  await returnToApp();

  await waitForTextRemoval('Blocked on this phone');
});

test('disables the switches offline', async () => {
  const { app } = await renderSettings();

  await app.setOnline(false);

  expect(await findSwitch('Push notifications')).toBeDisabled();
  expect(await findSwitch('Email for each new submission')).toBeDisabled();
});
