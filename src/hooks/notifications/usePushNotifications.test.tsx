import { act, screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { createTestDevice } from '../../../test/createTestDevice';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';

const PUSH_TOKEN = 'ExponentPushToken[test-device]';

function createSetup(permission) {
  const api = new FakeApi();
  const user = api.addUser({ roles: ['participant', 'provider'], payoutStatus: 'active' });
  const device = createTestDevice();
  device.push.getPermission.mockResolvedValue(permission);
  return { api, user, device };
}

function getRegisteredTokens(api) {
  return [...api.database.pushTokenBySession.values()];
}

async function callListener(subscribe, payload) {
  const [listener] = subscribe.mock.lastCall;
  await act(async () => listener(payload));
}

test('registers the token at launch when permission was granted before', async () => {
  const setup = createSetup('granted');

  await renderApp(setup);

  await waitFor(() => expect(getRegisteredTokens(setup.api)).toEqual([PUSH_TOKEN]));
});

test('does not ask for permission at launch', async () => {
  const setup = createSetup('undetermined');

  await renderApp({ ...setup, route: { screen: 'NotificationSettings' } });
  await screen.findByRole('button', { name: 'Allow notifications' });

  expect(setup.device.push.requestPermission).not.toHaveBeenCalled();
});

test('registers the token as soon as permission is granted', async () => {
  const setup = createSetup('undetermined');
  await renderApp({ ...setup, route: { screen: 'NotificationSettings' } });

  await pressButton('Allow notifications');

  await waitFor(() => expect(getRegisteredTokens(setup.api)).toEqual([PUSH_TOKEN]));
});

test('repeats a failed registration when the connection returns', async () => {
  const setup = createSetup('granted');
  setup.api.network.failNextRequest('registerPushToken', 'unreachable');
  const app = await renderApp(setup);
  await waitFor(() => expect(setup.api.network.getRequests('registerPushToken')).toHaveLength(1));

  await app.setOnline(false);
  await app.setOnline(true);

  await waitFor(() => expect(getRegisteredTokens(setup.api)).toEqual([PUSH_TOKEN]));
});

test('refreshes the open screen when a push message arrives', async () => {
  const { api, user, device } = createSetup('granted');
  const application = api.addApplication({ participant: user, state: 'submitted' });
  await renderApp({ api, user, device, route: { screen: 'Earnings' } });
  await screen.findByText('No payouts yet');

  api.approveApplication(application);
  await callListener(device.push.subscribeToReceived);

  expect(await screen.findByText('+$2.00')).toBeOnTheScreen();
});

test('marks a tapped push message as read', async () => {
  const setup = createSetup('granted');
  const notification = setup.api.addNotification({ user: setup.user, type: 'payoutPaid' });
  await renderApp(setup);

  await callListener(setup.device.push.subscribeToOpened, notification);

  await waitFor(() => expect(notification.isRead).toBe(true));
});

test.each(['participant', 'provider'])(
  'opens the subject of the push message that launched the app as a %s',
  async (role) => {
    const { api, user, device } = createSetup('granted');
    const project = api.addProject({ provider: user });
    const notification = api.addNotification({ user, type: 'projectClosed', project });
    device.push.subscribeToOpened.mockImplementationOnce((listener) => {
      listener(notification);
      return () => undefined;
    });

    const app = await renderApp({ api, user, device, role });

    await waitFor(() =>
      expect(app.getCurrentRoute()).toMatchObject({
        name: 'OwnedProject',
        params: { projectId: project.id },
      }),
    );
  },
);

test('opens the list for a push message of an unknown type', async () => {
  const setup = createSetup('granted');
  const app = await renderApp(setup);

  await callListener(setup.device.push.subscribeToOpened, { type: 'surveyReminder' });

  expect(app.getCurrentRoute().name).toBe('Notifications');
});
