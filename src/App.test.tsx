import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { FakeApi } from '../dev/fake-api/FakeApi';
import { createTestDevice } from '../test/createTestDevice';
import { renderApp } from '../test/renderApp';
import { pressButton, typeInto } from '../test/screenActions';

describe('session', () => {
  test('a 401 leads to Welcome with an explanation', async () => {
    const api = new FakeApi();
    api.network.failRequests('getCurrentUser', { code: 'UNAUTHORIZED' });

    await renderApp({ api, user: api.addUser() });

    expect(await screen.findByText(/^Your session ended/)).toBeOnTheScreen();
  });

  test('an offline cold start opens signed in, with the last known profile', async () => {
    const api = new FakeApi();
    const app = await renderApp({ api, user: api.addUser({ displayName: 'Maya Okafor' }) });
    await app.setOnline(false);

    await app.restartApp();
    await app.openRoute({ screen: 'Profile' });

    expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
  });

  test('the profile refreshes when the connection returns', async () => {
    const api = new FakeApi();
    const user = api.addUser({ displayName: 'Maya Okafor' });
    const app = await renderApp({ api, user, isOnline: false, route: { screen: 'Profile' } });
    await screen.findByText('Maya Okafor');
    user.displayName = 'Maya Adeyemi';

    await app.setOnline(true);

    expect(await screen.findByText('Maya Adeyemi')).toBeOnTheScreen();
  });

  test('a token left by an earlier installation is ignored', async () => {
    const api = new FakeApi();
    const device = createTestDevice();
    device.token = api.createSession(api.addUser());

    const app = await renderApp({ api, device });

    expect(app.getCurrentRoute().name).toBe('Welcome');
  });
});

describe('deep links', () => {
  beforeEach(() => Linking.addEventListener.mockClear());

  async function receiveUrl(url) {
    await act(async () => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
  }

  test('a link opens its screen on a cold start', async () => {
    const api = new FakeApi();
    const project = api.addProject();
    Linking.getInitialURL.mockResolvedValueOnce(`tuppence://projects/${project.id}`);

    const app = await renderApp({ api, user: api.addUser() });

    await waitFor(() =>
      expect(app.getCurrentRoute()).toMatchObject({
        name: 'ProjectDetail',
        params: { projectId: project.id },
      }),
    );
  });

  test('a link to the other role’s screen switches the role', async () => {
    const api = new FakeApi();
    await renderApp({ api, user: api.addUser({ roles: ['participant', 'provider'] }) });

    await receiveUrl('tuppence://review');

    expect(await screen.findByRole('tab', { name: 'Review', selected: true })).toBeOnTheScreen();
  });

  test('a link opens after sign-in, even when the app restarts in between', async () => {
    const api = new FakeApi();
    api.addUser({ email: 'maya@example.com' });
    const app = await renderApp({ api, route: { screen: 'EmailEntry' } });
    await receiveUrl('tuppence://earnings');
    await typeInto('Email address', 'maya@example.com');
    await pressButton('Send code');
    await screen.findByText('Check your email');
    await app.restartApp();

    await typeInto('6-digit code', '123456');

    expect(await screen.findByRole('tab', { name: 'Earnings', selected: true })).toBeOnTheScreen();
  });
});
