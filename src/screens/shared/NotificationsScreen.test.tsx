import { fireEventAsync, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';

function createAccount() {
  const api = new FakeApi();
  return { api, user: api.addUser({ roles: ['participant', 'provider'] }) };
}

function renderNotifications(api, user, role = 'participant') {
  return renderApp({ api, user, role, route: { screen: 'Notifications' } });
}

async function pressUnreadNotification() {
  await pressButton(/^Unread:/);
}

test('opens from the bell, which counts the unread notifications', async () => {
  const { api, user } = createAccount();
  api.addNotification({ user, type: 'payoutPaid' });
  api.addNotification({ user, type: 'applicationApproved', isRead: true });
  await renderApp({ api, user, route: { screen: 'Earnings' } });

  await pressButton('Notifications, 1 unread');

  expect(await screen.findByRole('button', { name: /^Unread: \$2\.00 is on its way/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Approved: you earned \$2\.00/ })).toBeOnTheScreen();
});

test.each([
  ['applicationApproved', 'ApplicationDetail'],
  ['applicationRejected', 'ApplicationDetail'],
  ['applicationExpired', 'ApplicationDetail'],
  ['payoutPaid', 'Earnings'],
  ['payoutFailed', 'Earnings'],
  ['payoutAccountNeeded', 'Earnings'],
])('%s opens %s from the provider role', async (type, expectedScreen) => {
  const { api, user } = createAccount();
  api.addNotification({
    user,
    type,
    application: api.addApplication({ participant: user, state: 'approved' }),
  });
  const app = await renderNotifications(api, user, 'provider');

  await pressUnreadNotification();

  expect(app.getCurrentRoute().name).toBe(expectedScreen);
});

test.each([
  ['submissionReceived', 'Submission'],
  ['projectClosed', 'OwnedProject'],
  ['refundIssued', 'OwnedProject'],
])('%s opens %s from the participant role', async (type, expectedScreen) => {
  const { api, user } = createAccount();
  const project = api.addProject({ provider: user });
  api.addNotification({ user, type, application: api.addApplication({ project, state: 'submitted' }) });
  const app = await renderNotifications(api, user);

  await pressUnreadNotification();

  expect(app.getCurrentRoute().name).toBe(expectedScreen);
});

test('opens Projects for the refund of a deleted draft', async () => {
  const { api, user } = createAccount();
  api.addNotification({ user, type: 'refundIssued', projectId: null });
  const app = await renderNotifications(api, user);

  await pressUnreadNotification();

  expect(app.getCurrentRoute().name).toBe('Projects');
});

test('marks only the opened notification as read', async () => {
  const { api, user } = createAccount();
  api.addNotification({ user, type: 'payoutPaid' });
  api.addNotification({ user, type: 'payoutFailed' });
  await renderNotifications(api, user);

  await fireEventAsync.press(await screen.findByText('$2.00 is on its way'));

  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
  expect(api.database.notifications.map(({ isRead }) => isRead)).toEqual([true, false]);
});

test('marks all notifications as read', async () => {
  const { api, user } = createAccount();
  api.addNotification({ user, type: 'payoutPaid' });
  api.addNotification({ user, type: 'payoutFailed' });
  await renderNotifications(api, user);

  await pressButton('Mark all as read');

  expect(await screen.findByText('All read')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Unread:/ })).toBeNull();
});

test('reports a failure to mark all as read', async () => {
  const { api, user } = createAccount();
  api.addNotification({ user, type: 'payoutPaid' });
  api.network.failNextRequest('markNotificationsRead', 'timeout');
  await renderNotifications(api, user);

  await pressButton('Mark all as read');

  expect(await screen.findByText(/^This is taking too long/)).toBeOnTheScreen();
});

test('updates the bell when the user returns to a tab', async () => {
  const { api, user } = createAccount();
  const app = await renderApp({ api, user, route: { screen: 'Earnings' } });
  await screen.findByText('No payouts yet');
  api.addNotification({ user, type: 'payoutPaid' });

  await app.openRoute({ screen: 'Explore' });

  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

test('explains an empty list', async () => {
  const { api, user } = createAccount();

  await renderNotifications(api, user);

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test('shows an error instead of the empty state when loading fails', async () => {
  const { api, user } = createAccount();
  api.network.failRequests('listNotifications', { code: 'INTERNAL_ERROR' });

  await renderNotifications(api, user);

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});
