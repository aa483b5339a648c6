import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressControl, typeInto, waitForTextRemoval } from '../../../test/screenActions';

let api;
let provider;

beforeEach(() => {
  api = new FakeApi();
  provider = api.addProvider();
});

function renderProjects() {
  return renderApp({ api, user: provider, role: 'provider' });
}

test('invites a new provider to create a project', async () => {
  await renderProjects();

  expect(await screen.findByText('Create your first project.')).toBeOnTheScreen();
});

test('opens the editor from New project', async () => {
  api.addProject({ provider, title: 'Sleep habits' });
  const app = await renderProjects();
  await screen.findByText('Sleep habits');

  await pressButton('New project');

  expect(app.getCurrentRoute().name).toBe('ProjectEditor');
});

test("shows a project's counts", async () => {
  const project = api.addProject({ provider, slots: 10 });
  for (const state of ['approved', 'approved', 'submitted']) api.addApplication({ project, state });
  await renderProjects();

  const row = await screen.findByRole('button', { name: /How you get to work/ });

  expect(row).toHaveTextContent(/Approved2Submitted1Started0Slots3 \/ 10/);
});

test('leads back to an unsaved project after a restart', async () => {
  const app = await renderProjects();
  await app.openRoute({ screen: 'ProjectEditor' });
  await typeInto('Title', 'Caffeine');
  await app.restartApp();

  await pressButton('Continue editing');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Caffeine');
});

test('filters by state', async () => {
  api.addProject({ provider, title: 'Sleep habits' });
  api.addProject({ provider, title: 'Caffeine and focus', state: 'draft' });
  await renderProjects();
  await screen.findByText('Sleep habits');

  await pressControl('radio', 'Drafts');

  expect(await screen.findByText('Caffeine and focus')).toBeOnTheScreen();
  await waitForTextRemoval('Sleep habits');
});

test('opens a draft in the editor from Keep editing', async () => {
  const draft = api.addProject({ provider, title: 'Caffeine and focus', state: 'draft' });
  const app = await renderProjects();

  await pressButton('Keep editing Caffeine and focus');

  expect(app.getCurrentRoute()).toMatchObject({ name: 'ProjectEditor', params: { projectId: draft.id } });
});

test('loads the list on a retry after a timeout', async () => {
  api.addProject({ provider, title: 'Sleep habits' });
  api.network.failRequests('listOwnedProjects', 'timeout');
  await renderProjects();
  await screen.findByText('That took too long');
  api.network.clearFault('listOwnedProjects');

  await pressButton('Try again');

  expect(await screen.findByText('Sleep habits')).toBeOnTheScreen();
});

test('opens notifications from the bell', async () => {
  const app = await renderProjects();

  await pressButton(/Notifications/);

  expect(app.getCurrentRoute().name).toBe('Notifications');
});
