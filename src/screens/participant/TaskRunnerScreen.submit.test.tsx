import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { renderTaskRunner, typeAnswer } from '../../../test/renderTaskRunner';
import { pressButton, pressControl } from '../../../test/screenActions';

/** Opens the summary of a one-task application that is ready to submit. */
async function renderSummary(options) {
  const runner = await renderTaskRunner({ answers: ['bus'], ...options });
  await advancePastTapGuard();
  return runner;
}

async function openSummary() {
  await pressButton('Review answers');
  await advancePastTapGuard();
}

function advancePastTapGuard() {
  return act(() => jest.advanceTimersByTimeAsync(500));
}

describe('summary', () => {
  test('disables Submit while a required task is empty', async () => {
    await renderTaskRunner();

    await openSummary();

    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  test('ignores the second tap of a double tap on Review answers', async () => {
    const { api } = await renderTaskRunner();
    await typeAnswer('bus');
    await pressButton('Review answers');

    await pressButton('Submit');

    expect(api.network.getRequests('submitApplication')).toEqual([]);
  });

  test('jumps to a marked task', async () => {
    await renderTaskRunner({ tasks: [{}, {}], answers: [null, 'bus'] });
    await pressButton('Next');
    await openSummary();

    await pressButton(/^Answer required/);

    expect(screen.getByText('Task 1 of 2')).toBeOnTheScreen();
  });

  test('returns to the summary after a correction', async () => {
    await renderTaskRunner({ tasks: [{}, {}], answers: [null, 'bus'] });
    await pressButton('Next');
    await openSummary();
    await pressButton('Go to task 1');
    await typeAnswer('train');

    await openSummary();

    expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
  });

  test('says why Submit is disabled offline', async () => {
    const { app } = await renderSummary();

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
    expect(screen.getByText('You’re offline. Connect to submit.')).toBeOnTheScreen();
  });

  test('leaves finished work as "Ready to submit" in My Work', async () => {
    const { app } = await renderTaskRunner();
    await app.setOnline(false);
    await typeAnswer('bus');
    await openSummary();

    await pressButton('Close');
    await app.openRoute({ screen: 'MyWork' });

    expect(await screen.findByText('Ready to submit')).toBeOnTheScreen();
  });
});

describe('Submit', () => {
  test('shows the confirmation over My Work', async () => {
    const { app } = await renderSummary();

    await pressButton('Submit');

    expect(await screen.findByText('$2.00 is yours once it’s approved.')).toBeOnTheScreen();
    expect(app.getCurrentRoute().name).toBe('MyWork');
  });

  test('asks for push permission after the confirmation', async () => {
    const { app } = await renderSummary();
    await pressButton('Submit');

    await pressButton('Done');

    await waitFor(() => expect(app.device.push.requestPermission).toHaveBeenCalledTimes(1));
  });

  test('carries an answer that has not synced', async () => {
    const { api, getServerValues } = await renderTaskRunner();
    api.network.failRequests('saveAnswers', 'timeout');
    await typeAnswer('bus');
    await openSummary();

    await pressButton('Submit');

    await waitFor(() => expect(getServerValues()).toEqual(['bus']));
  });

  test('stores no answer for an optional choice that was ticked and unticked', async () => {
    const { application } = await renderTaskRunner({ tasks: [{ type: 'multiChoice', required: false }] });
    await pressControl('checkbox', 'Bus');
    await pressControl('checkbox', 'Bus');
    await openSummary();

    await pressButton('Submit');

    await waitFor(() => expect(application).toMatchObject({ state: 'submitted', answers: [] }));
  });

  test('deletes the draft from the phone', async () => {
    await renderSummary();

    await pressButton('Submit');
    await screen.findByText('Submitted. Thank you!');

    expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('tuppence.drafts'))).toEqual([]);
  });

  test('confirms a submission whose response was lost', async () => {
    const { api } = await renderSummary();
    api.network.failNextRequest('submitApplication', 'droppedResponse');

    await pressButton('Submit');

    expect(await screen.findByText('Submitted. Thank you!')).toBeOnTheScreen();
  });

  test('notifies the provider once when a lost response is retried', async () => {
    const { api } = await renderSummary();
    api.network.failNextRequest('submitApplication', 'droppedResponse');
    api.network.failRequests('getApplication', 'unreachable');
    await pressButton('Submit');
    await screen.findByText('We can’t reach Tuppence. Check your connection and try again.');

    await pressButton('Submit');
    await screen.findByText('Submitted. Thank you!');

    expect(api.database.notifications.map(({ type }) => type)).toEqual(['submissionReceived']);
  });

  test('says so when the application expired meanwhile', async () => {
    const { application } = await renderSummary();
    application.state = 'expired';

    await pressButton('Submit');

    expect(await screen.findByText('This project has ended')).toBeOnTheScreen();
  });

  test('names the condition that the profile no longer meets', async () => {
    await renderSummary({
      conditions: [{ id: 'condition', field: 'country', operator: 'in', value: ['FR'] }],
    });

    await pressButton('Submit');

    expect(await screen.findByText(/no longer meets .*France/)).toBeOnTheScreen();
  });

  test('marks an answer that the server refuses', async () => {
    const { project } = await renderSummary();
    project.tasks[0].max = 2;

    await pressButton('Submit');

    expect(await screen.findByText('Use at most 2 characters.')).toBeOnTheScreen();
  });
});
