import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { useAnswerDraftStore } from '@/stores/answers/useAnswerDraftStore';

import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

let api;
let user;

function addApplication(options) {
  return api.addApplication({ participant: user, ...options });
}

function renderMyWork() {
  return renderApp({ api, user, route: { screen: 'MyWork' } });
}

function waitForDownload(application) {
  return waitFor(() => expect(useAnswerDraftStore.getState().applications).toHaveProperty([application.id]));
}

beforeEach(() => {
  api = new FakeApi();
  user = api.addUser();
});

test('groups applications by state, with counts', async () => {
  for (const state of ['approved', 'inProgress', 'approved', 'submitted']) addApplication({ state });
  await renderMyWork();

  const headings = await screen.findAllByText(/^[\w ]+ · \d+$/);

  expect(headings.map(({ props }) => props.children)).toEqual([
    'In progress · 1',
    'Submitted · 1',
    'Approved · 2',
  ]);
});

test('loads the next page at the end of the list', async () => {
  api.database.pageSize = 2;
  addApplication({ state: 'submitted' });
  addApplication({ state: 'approved' });
  addApplication({ state: 'expired' });
  await renderMyWork();

  expect(await screen.findByText('Expired · 1')).toBeOnTheScreen();
});

test('shows the progress of an application', async () => {
  addApplication({ project: api.addProject({ tasks: [{}, {}, {}] }), answers: ['bus', 'train'] });
  await renderMyWork();

  expect(await screen.findByText('2 of 3 answered')).toBeOnTheScreen();
});

test("shows the due time in the phone's time zone", async () => {
  addApplication({
    project: api.addProject({
      deadline: '2099-03-15',
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    }),
  });
  await renderMyWork();

  expect(await screen.findByText(/^Due Mar 15, 2099, 11:59\sPM$/)).toBeOnTheScreen();
});

test('shows when a submission is approved automatically', async () => {
  addApplication({ state: 'submitted', submittedAt: new Date(2099, 0, 11, 12).toISOString() });
  await renderMyWork();

  expect(await screen.findByText('Approved by Jan 25, 2099 if not reviewed')).toBeOnTheScreen();
});

test("shows the provider's reason for a rejection", async () => {
  addApplication({ state: 'rejected', rejectReason: 'These answers were about another service.' });
  await renderMyWork();

  expect(await screen.findByText('These answers were about another service.')).toBeOnTheScreen();
});

test("puts a rejected submission's code in the message to support", async () => {
  addApplication({ state: 'rejected', participantCode: '7K2M9Q' });
  await renderMyWork();

  await pressButton('Contact support');

  await waitFor(() => expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/^mailto:.*7K2M9Q/)));
});

test('leads to Explore when there is no work', async () => {
  const app = await renderMyWork();

  await pressButton('Find a project');

  expect(app.getCurrentRoute().name).toBe('Explore');
});

test('loads after a retry', async () => {
  addApplication({ state: 'submitted' });
  api.network.failRequests('listApplications', 'timeout');
  await renderMyWork();
  await screen.findByText('That took too long');
  api.network.clearFault('listApplications');

  await pressButton('Try again');

  expect(await screen.findByText('Submitted · 1')).toBeOnTheScreen();
});

test('stores work started on another phone, so that it opens offline', async () => {
  const application = addApplication();
  const app = await renderMyWork();
  await waitForDownload(application);
  await app.setOnline(false);

  await pressButton('Continue How you get to work');

  expect(await screen.findByText('Task 1 of 1')).toBeOnTheScreen();
});

test('drops the draft of an application that ended while the phone was offline', async () => {
  const application = addApplication();
  const app = await renderMyWork();
  await waitForDownload(application);
  await app.setOnline(false);
  application.state = 'expired';

  await app.setOnline(true);

  await waitFor(() => expect(useAnswerDraftStore.getState().applications).toEqual({}));
});
