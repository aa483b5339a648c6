import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { renderApp } from '../../../test/renderApp';
import { pressButton, typeInto, waitForTextRemoval } from '../../../test/screenActions';

let api;

beforeEach(() => {
  api = new FakeApi();
  api.addProject({ title: 'Sleep habits' });
  api.addProject({ title: 'Morning coffee' });
});

function openExplore() {
  return renderApp({ api, user: api.addUser() });
}

test('a failed next page keeps the rows and can be retried', async () => {
  api.database.pageSize = 1;
  const releaseFirstPage = api.network.holdNextRequest('searchProjects');
  await openExplore();
  await waitFor(() => expect(api.network.getRequests('searchProjects')).toHaveLength(1));
  api.network.failNextRequest('searchProjects', 'timeout');
  releaseFirstPage();
  await screen.findByText('We couldn’t load more.');

  await pressButton('Try again');

  await waitFor(() => expect(screen.getAllByText('You qualify').length).toBe(2));
});

test('a timeout offers a retry', async () => {
  api.network.failRequests('searchProjects', 'timeout');
  await openExplore();
  await screen.findByText('That took too long');
  api.network.clearFault('searchProjects');

  await pressButton('Try again');

  expect(await screen.findByText('Sleep habits')).toBeOnTheScreen();
});

test('cached results show with their age', async () => {
  const app = await openExplore();
  await screen.findByText('Sleep habits');

  await app.setOnline(false);

  expect(screen.getByText(/^Offline\. Showing projects from \d+:\d\d/)).toBeOnTheScreen();
});

test('a new search looks through the cached projects', async () => {
  const app = await openExplore();
  await screen.findByText('Sleep habits');
  await app.setOnline(false);

  await typeInto('Search projects', 'COFFEE');

  await waitForTextRemoval('Sleep habits');
  expect(screen.getByText('Morning coffee')).toBeOnTheScreen();
});

test('an empty cache does not look like an empty marketplace', async () => {
  await renderApp({ api, user: api.addUser(), isOnline: false });

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});
