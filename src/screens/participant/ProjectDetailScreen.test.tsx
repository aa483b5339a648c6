import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressControl, typeInto, waitForRoute } from '../../../test/screenActions';

const LIVES_IN_US = { field: 'country', operator: 'in', value: ['US'] };
const IS_FEMALE = { field: 'gender', operator: 'in', value: ['female'] };
const IS_OVER_21 = { field: 'age', operator: 'gte', value: ['21'] };

let api;

beforeEach(() => {
  api = new FakeApi();
});

async function openProject(project, user = api.addUser()) {
  const route = { screen: 'ProjectDetail', params: { projectId: project.id } };
  const app = await renderApp({ api, user, route });
  await screen.findByText('Who can take part');
  return app;
}

describe('content', () => {
  test('opens from the list’s data before the detail arrives', async () => {
    api.addProject({ title: 'Sleep habits' });
    api.network.holdNextRequest('getProject');
    await renderApp({ api, user: api.addUser() });

    await pressButton(/Sleep habits/);

    expect(await screen.findByRole('heading', { name: 'Sleep habits' })).toBeOnTheScreen();
  });

  test('shows the viewer’s own value beside a condition', async () => {
    await openProject(api.addProject({ conditions: [LIVES_IN_US] }), api.addUser({ country: 'FR' }));

    expect(screen.getByText('Your profile says France')).toBeOnTheScreen();
  });

  test('names the attributes that the provider will see', async () => {
    await openProject(api.addProject({ conditions: [IS_OVER_21, LIVES_IN_US] }));

    expect(screen.getByText(/Your answers, plus your age and country/)).toBeOnTheScreen();
  });

  test.each([
    [null, 'New provider'],
    [{ approvalPercent: 98, typicalReviewHours: 26 }, '98% approved · reviews in about 1 day'],
  ])('describes the provider record %j', async (providerRecord, expected) => {
    await openProject(api.addProject({ providerRecord }));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('gives the deadline as the day on which it ends in the phone’s time zone', async () => {
    // At UTC−12, the day ends on March 16 in every inhabited time zone up to UTC+12.
    await openProject(api.addProject({ deadline: '2099-03-15', timeZone: 'Etc/GMT+12' }));
    expect(screen.getByText('Mar 16, 2099')).toBeOnTheScreen();
  });

  test('says so when a link names no project', async () => {
    const route = { screen: 'ProjectDetail', params: { projectId: 'unknown' } };
    await renderApp({ api, user: api.addUser(), route });

    expect(await screen.findByText('Project not found')).toBeOnTheScreen();
  });
});

describe('the primary action', () => {
  test.each([
    ['inProgress', 'Continue', 'TaskRunner'],
    ['submitted', 'View your submission', 'ApplicationDetail'],
    ['rejected', 'See the reason', 'ApplicationDetail'],
  ])('of a %s application is "%s"', async (state, label, expectedScreen) => {
    const project = api.addProject();
    const participant = api.addUser();
    api.addApplication({ project, participant, state });
    const app = await openProject(project, participant);

    await pressButton(label);

    await waitForRoute(app, expectedScreen);
  });

  test('of the viewer’s own project opens the provider’s page', async () => {
    const provider = api.addUser({ roles: ['participant', 'provider'] });
    const app = await openProject(api.addProject({ provider }), provider);

    await pressButton('Manage project');

    await waitForRoute(app, 'OwnedProject');
  });

  test('of a closed project says that it is closed', async () => {
    await openProject(api.addProject({ state: 'closed', closeReason: 'provider' }));

    expect(screen.getByText('This project is closed.')).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    const app = await openProject(api.addProject());

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });
});

describe('Apply', () => {
  test('leads an eligible viewer to the tasks', async () => {
    const app = await openProject(api.addProject({ conditions: [LIVES_IN_US] }));

    await pressButton('Apply');

    await waitForRoute(app, 'TaskRunner');
  });

  test('says that a project filled while it was on screen', async () => {
    const project = api.addProject({ slots: 1 });
    await openProject(project);
    api.addApplication({ project, participant: api.addUser() });

    await pressButton('Apply');

    expect(await screen.findByText('This project is full.')).toBeOnTheScreen();
  });

  test('shows the reason for any other refusal', async () => {
    await openProject(api.addProject());
    api.network.failNextRequest('applyToProject', { code: 'TOO_MANY_IN_PROGRESS' });

    await pressButton('Apply');

    expect(await screen.findByText(/You have 10 projects in progress/)).toBeOnTheScreen();
  });

  test('offers Continue when it succeeded but its response was lost', async () => {
    await openProject(api.addProject());
    api.network.failNextRequest('applyToProject', 'droppedResponse');

    await pressButton('Apply');

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });

  test('leads a refused viewer to the projects that they qualify for', async () => {
    await openProject(api.addProject({ conditions: [LIVES_IN_US] }), api.addUser({ country: 'FR' }));
    await pressButton('Apply');

    await pressButton('See projects you qualify for');

    expect(await screen.findByRole('checkbox', { name: 'Eligible only' })).toBeChecked();
  });

  test('asks for each missing attribute and then goes on', async () => {
    const project = api.addProject({ conditions: [IS_OVER_21, IS_FEMALE] });
    const app = await openProject(project, api.addUser({ birthYear: null, gender: null }));
    await pressButton('Apply');
    await pressButton('Complete your profile');

    await typeInto('Birth year', '1990');
    await pressButton('Save');
    await pressControl('radio', 'Female');
    await pressButton('Save');

    await waitForRoute(app, 'TaskRunner');
  });

  test('is not sent when an attribute is added from the conditions', async () => {
    await openProject(api.addProject({ conditions: [IS_FEMALE] }), api.addUser({ gender: null }));

    await pressButton('Add your gender');
    await pressControl('radio', 'Female');
    await pressButton('Save');

    await screen.findByText('You qualify');
    expect(api.network.getRequests('applyToProject')).toEqual([]);
  });
});

describe('consent', () => {
  beforeEach(async () => {
    await openProject(api.addProject({ consentText: 'Taking part is voluntary.' }));
    await pressButton('Apply');
  });

  test('cannot be given without ticking the box', async () => {
    expect(await screen.findByRole('button', { name: 'Agree and apply' })).toBeDisabled();
  });

  test('is sent with Apply', async () => {
    await pressControl('checkbox', 'I have read this and agree to take part');
    await pressButton('Agree and apply');

    await waitFor(() =>
      expect(api.network.getRequests('applyToProject')).toMatchObject([{ body: { consentAccepted: true } }]),
    );
  });
});

describe('the menu', () => {
  test('withdraws after a confirmation', async () => {
    const project = api.addProject();
    const participant = api.addUser();
    const application = api.addApplication({ project, participant });
    await openProject(project, participant);
    await pressButton('Project options');
    await pressButton('Withdraw');
    await screen.findByText('Withdraw?');

    await pressButton('Withdraw');

    await screen.findByText('You withdrew from this project.');
    expect(application.state).toBe('withdrawn');
  });

  test('keeps a report’s text when sending fails', async () => {
    await openProject(api.addProject());
    api.network.failNextRequest('reportProject', 'unreachable');
    await pressButton('Project options');
    await pressButton('Report project');
    await pressControl('radio', 'Scam or spam');
    await typeInto('Details (optional)', 'It asks for a card number.');

    await pressButton('Send report');

    await screen.findByText(/can’t reach Tuppence/);
    expect(screen.getByDisplayValue('It asks for a card number.')).toBeOnTheScreen();
  });

  test('removes a hidden provider’s projects from Explore', async () => {
    await openProject(api.addProject());
    await pressButton('Project options');
    await pressButton('Hide this provider');

    await pressButton('Hide provider');

    expect(await screen.findByText('No open projects match.')).toBeOnTheScreen();
  });
});
