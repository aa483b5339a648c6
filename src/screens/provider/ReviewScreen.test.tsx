import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressControl, returnToApp, waitForTextRemoval } from '../../../test/screenActions';

let api;
let provider;

beforeEach(() => {
  api = new FakeApi();
  provider = api.addProvider();
});

function renderQueue(params) {
  return renderApp({ api, user: provider, role: 'provider', route: { screen: 'Review', params } });
}

function addSubmission(project, participantCode, fields = {}) {
  return api.addApplication({ project, state: 'submitted', participantCode, ...fields });
}

function getPastTimestamp({ days = 0, minutes = 0 }) {
  return new Date(Date.now() - (days * 24 * 60 + minutes) * 60_000).toISOString();
}

async function selectSubmissions(participantCodes) {
  await pressButton('Select');
  for (const code of participantCodes) await pressControl('checkbox', new RegExp(code));
}

describe('queue', () => {
  test('says when nothing waits', async () => {
    await renderQueue();

    expect(await screen.findByText('You’re all caught up.')).toBeOnTheScreen();
  });

  test('counts waiting submissions on the tab', async () => {
    const project = api.addProject({ provider });
    addSubmission(project, 'AAAAAA');
    addSubmission(project, 'BBBBBB');
    await renderQueue();

    expect(await screen.findByLabelText('Review, 2 waiting')).toBeOnTheScreen();
  });

  test('marks a submission that took under a third of the estimate', async () => {
    addSubmission(api.addProject({ provider, estMinutes: 9 }), 'AAAAAA', {
      startedAt: getPastTimestamp({ minutes: 3 }),
      submittedAt: getPastTimestamp({ minutes: 1 }),
    });
    await renderQueue();

    expect(await screen.findByRole('button', { name: /AAAAAA/ })).toHaveTextContent(/Took 2 min.*Fast/);
  });

  test('marks a changed profile', async () => {
    addSubmission(api.addProject({ provider }), 'AAAAAA', { isProfileChanged: true });
    await renderQueue();

    expect(await screen.findByText('Profile changed')).toBeOnTheScreen();
  });

  test('shows the days left until automatic approval', async () => {
    addSubmission(api.addProject({ provider }), 'AAAAAA', { submittedAt: getPastTimestamp({ days: 13 }) });
    await renderQueue();

    expect(await screen.findByText('1 day left')).toBeOnTheScreen();
  });

  test('warns of an automatic approval that is near', async () => {
    addSubmission(api.addProject({ provider }), 'AAAAAA', { submittedAt: getPastTimestamp({ days: 13 }) });
    await renderQueue();

    expect(await screen.findByText(/1 submission will be approved automatically/)).toBeOnTheScreen();
  });

  test('offers a retry when only the counts fail to load', async () => {
    addSubmission(api.addProject({ provider }), 'AAAAAA');
    api.network.failRequests('getReviewSummary', 'timeout');
    await renderQueue();
    await screen.findByText('Participant AAAAAA');
    api.network.clearFault('getReviewSummary');

    await pressButton('Try again');

    expect(await screen.findByText('1 waiting')).toBeOnTheScreen();
  });

  test('filters by project', async () => {
    addSubmission(api.addProject({ provider, title: 'Sleep habits' }), 'AAAAAA');
    addSubmission(api.addProject({ provider, title: 'Coffee choices' }), 'BBBBBB');
    await renderQueue();

    await pressButton(/Filter by project/);
    await pressControl('radio', /Coffee choices/);

    expect(await screen.findByText('Participant BBBBBB')).toBeOnTheScreen();
    expect(screen.queryByText('Participant AAAAAA')).toBeNull();
  });

  test('leads from an emptied project back to all projects', async () => {
    addSubmission(api.addProject({ provider }), 'AAAAAA');
    await renderQueue({ projectId: api.addProject({ provider }).id });

    await pressButton('Show all projects');

    expect(await screen.findByText('Participant AAAAAA')).toBeOnTheScreen();
  });
});

describe('bulk approval', () => {
  test('totals a selection across projects', async () => {
    addSubmission(api.addProject({ provider, rewardCents: 200 }), 'AAAAAA');
    addSubmission(api.addProject({ provider, rewardCents: 115 }), 'BBBBBB');
    await renderQueue();

    await selectSubmissions(['AAAAAA', 'BBBBBB']);

    expect(screen.getByRole('button', { name: 'Approve 2 and pay $3.15' })).toBeEnabled();
  });

  test('approves only the selected submissions', async () => {
    const project = api.addProject({ provider });
    const submissions = ['AAAAAA', 'BBBBBB', 'CCCCCC'].map((code) => addSubmission(project, code));
    await renderQueue();
    await selectSubmissions(['AAAAAA', 'CCCCCC']);

    await pressButton('Approve 2 and pay $4.00');
    await pressButton('Approve');

    await screen.findByText('Approved 2 submissions for $4.00.');
    expect(submissions.map(({ state }) => state)).toEqual(['approved', 'submitted', 'approved']);
  });

  test("approves a project's submissions beyond the loaded page", async () => {
    const project = api.addProject({ provider, slots: 30 });
    for (let index = 0; index < 25; index += 1) addSubmission(project, `CODE${index}`);
    await renderQueue();

    await pressButton('Approve all');
    await pressButton('Approve');

    expect(await screen.findByText('Approved 25 submissions for $50.00.')).toBeOnTheScreen();
  });

  test('leaves a submission that arrived after the total was shown', async () => {
    const project = api.addProject({ provider });
    addSubmission(project, 'AAAAAA', { submittedAt: getPastTimestamp({ minutes: 5 }) });
    await renderQueue();
    await pressButton('Approve all');
    const lateSubmission = addSubmission(project, 'BBBBBB', {
      submittedAt: getPastTimestamp({ minutes: 0 }),
    });

    await pressButton('Approve');

    await waitForTextRemoval('Participant AAAAAA');
    expect(lateSubmission.state).toBe('submitted');
  });

  test('asks which project to approve when several wait', async () => {
    addSubmission(api.addProject({ provider, title: 'Sleep habits', rewardCents: 200 }), 'AAAAAA');
    addSubmission(api.addProject({ provider, title: 'Coffee choices', rewardCents: 150 }), 'BBBBBB');
    await renderQueue();

    await pressButton('Approve all');
    await pressButton('$1.50');
    await pressButton('Approve');

    expect(await screen.findByText('Approved 1 submission for $1.50.')).toBeOnTheScreen();
  });

  test('does not resume a selection after the queue has emptied', async () => {
    const project = api.addProject({ provider });
    const submission = addSubmission(project, 'AAAAAA');
    await renderQueue();
    await selectSubmissions(['AAAAAA']);
    api.approveApplication(submission);
    await returnToApp();
    await screen.findByText('You’re all caught up.');

    addSubmission(project, 'BBBBBB');
    await returnToApp();

    expect(await screen.findByRole('button', { name: 'Select' })).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    addSubmission(api.addProject({ provider }), 'AAAAAA');
    const app = await renderQueue();
    await selectSubmissions(['AAAAAA']);

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Approve 1 and pay $2.00' })).toBeDisabled();
  });
});
