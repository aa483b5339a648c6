import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressControl, typeInto, waitForRoute } from '../../../test/screenActions';

let api;
let provider;

beforeEach(() => {
  api = new FakeApi();
  provider = api.addProvider();
});

function addSubmissions(participantCodes) {
  const project = api.addProject({ provider });
  return participantCodes.map((participantCode, index) =>
    api.addApplication({
      project,
      participantCode,
      state: 'submitted',
      submittedAt: new Date(Date.now() - (10 - index) * 60_000).toISOString(),
    }),
  );
}

async function renderSubmission(application) {
  const route = { screen: 'Submission', params: { applicationId: application.id } };
  const app = await renderApp({ api, user: provider, role: 'provider', route });
  await screen.findByText(`Participant ${application.participantCode}`);
  return app;
}

async function approveSubmission() {
  await pressButton('Approve and pay $2.00');
  await pressButton('Approve');
}

async function rejectSubmission(reason) {
  await pressButton('Reject');
  await typeInto('Reason', reason);
  await pressButton('Reject submission');
}

describe('content', () => {
  test('shows the answers', async () => {
    const project = api.addProject({ provider });
    await renderSubmission(api.addApplication({ project, state: 'submitted', answers: ['By ferry'] }));

    expect(screen.getByText('By ferry')).toBeOnTheScreen();
  });

  test('shows the submitted attributes in words', async () => {
    const project = api.addProject({ provider });
    await renderSubmission(
      api.addApplication({ project, state: 'submitted', attributes: { country: 'FR' } }),
    );

    expect(screen.getByText('France')).toBeOnTheScreen();
  });

  test('compares the time taken with the estimate', async () => {
    const project = api.addProject({ provider, estMinutes: 8 });
    const submittedAt = new Date().toISOString();
    const startedAt = new Date(Date.parse(submittedAt) - 7 * 60_000).toISOString();
    await renderSubmission(api.addApplication({ project, state: 'submitted', startedAt, submittedAt }));

    expect(screen.getByText('7 of 8 min')).toBeOnTheScreen();
  });

  test('shows the position in the queue', async () => {
    const [, second] = addSubmissions(['AAAAAA', 'BBBBBB', 'CCCCCC']);
    await renderSubmission(second);

    expect(await screen.findByRole('heading', { name: '2 of 3' })).toBeOnTheScreen();
  });

  test('offers no decision for an approved submission', async () => {
    await renderSubmission(api.addApplication({ project: api.addProject({ provider }), state: 'approved' }));

    expect(screen.getByText('The participant earned $2.00.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reject' })).toBeNull();
  });

  test('shows the reason of a rejected submission in place of its answers', async () => {
    const project = api.addProject({ provider });
    await renderSubmission(api.addApplication({ project, state: 'rejected', rejectReason: 'Off topic.' }));

    expect(screen.getByText('Off topic.')).toBeOnTheScreen();
    expect(screen.queryByText(/Question 1/)).toBeNull();
  });
});

describe('approval', () => {
  test('moves to the next submission', async () => {
    const [first] = addSubmissions(['AAAAAA', 'BBBBBB']);
    await renderSubmission(first);

    await approveSubmission();

    expect(await screen.findByText('Participant BBBBBB')).toBeOnTheScreen();
  });

  test('moves from the newest submission to the oldest', async () => {
    const [, , newest] = addSubmissions(['AAAAAA', 'BBBBBB', 'CCCCCC']);
    await renderSubmission(newest);

    await approveSubmission();

    expect(await screen.findByText('Participant AAAAAA')).toBeOnTheScreen();
  });

  test('leaves the screen after the last one, even when the queue cannot be refetched', async () => {
    const [first] = addSubmissions(['AAAAAA', 'BBBBBB']);
    const app = await renderSubmission(first);
    await screen.findByText('1 of 2');
    api.network.failRequests('listReviewQueue', 'timeout');
    await approveSubmission();
    await screen.findByText('Participant BBBBBB');

    await approveSubmission();

    await waitForRoute(app, 'Projects');
  });

  test('says when another phone already rejected it', async () => {
    const [submission] = addSubmissions(['AAAAAA']);
    await renderSubmission(submission);
    api.rejectApplication(submission, 'Off topic.');

    await approveSubmission();

    expect(await screen.findByText('This submission was already rejected.')).toBeOnTheScreen();
  });

  test('is disabled offline, with the reason', async () => {
    const [submission] = addSubmissions(['AAAAAA']);
    const app = await renderSubmission(submission);

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Approve and pay $2.00' })).toBeDisabled();
    expect(screen.getByText('You’re offline. Connect to continue.')).toBeOnTheScreen();
  });
});

describe('rejection', () => {
  let submission;

  beforeEach(async () => {
    [submission] = addSubmissions(['AAAAAA', 'BBBBBB']);
    await renderSubmission(submission);
  });

  test.each([
    ['a blank reason', ' \n ', 'Give a reason, so the participant knows what went wrong.'],
    ['a reason of 1,001 characters', 'x'.repeat(1001), 'Keep the reason to 1,000 characters.'],
  ])('refuses %s', async (_name, reason, expectedMessage) => {
    await rejectSubmission(reason);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(submission.state).toBe('submitted');
  });

  test('sends the trimmed reason', async () => {
    await rejectSubmission('  Task 2 was pasted text. ');

    await waitFor(() => expect(submission.rejectReason).toBe('Task 2 was pasted text.'));
  });

  test('adds a common reason to what was typed', async () => {
    await pressButton('Reject');
    await typeInto('Reason', 'See task 2.');

    await pressControl('checkbox', 'Inconsistent');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue(
      'See task 2. Some of the answers contradict each other.',
    );
  });

  test('keeps the reason after a failed request', async () => {
    api.network.failNextRequest('rejectApplication', 'unreachable');

    await rejectSubmission('Off topic.');

    await screen.findByText(/can’t reach Tuppence/);
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Off topic.');
  });

  test('starts the next submission with an empty reason', async () => {
    await rejectSubmission('Off topic.');
    await screen.findByText('Participant BBBBBB');

    await pressButton('Reject');

    expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('');
  });
});
