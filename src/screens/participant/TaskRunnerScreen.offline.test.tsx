import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { startSession } from '@/stores/sessionLifecycle';
import { useSessionStore } from '@/stores/useSessionStore';

import { renderTaskRunner, typeAnswer } from '../../../test/renderTaskRunner';
import { pressButton } from '../../../test/screenActions';

describe('save status', () => {
  test('shows "Saving" while a request is pending', async () => {
    const { api } = await renderTaskRunner();
    api.network.holdNextRequest('saveAnswers');

    await typeAnswer('bus');

    expect(screen.getByText('Saving')).toBeOnTheScreen();
  });

  test('shows "On phone" while offline', async () => {
    const { app } = await renderTaskRunner();
    await app.setOnline(false);

    await typeAnswer('bus');

    expect(screen.getByText('On phone')).toBeOnTheScreen();
  });

  test('shows "On phone" after a failed sync', async () => {
    const { api } = await renderTaskRunner();
    api.network.failRequests('saveAnswers', 'timeout');

    await typeAnswer('bus');

    expect(await screen.findByText('On phone')).toBeOnTheScreen();
  });

  test('warns when an answer is stored nowhere', async () => {
    const { app } = await renderTaskRunner();
    const storeItem = AsyncStorage.setItem.getMockImplementation();
    await app.setOnline(false);
    AsyncStorage.setItem.mockImplementation((key, text) =>
      key.startsWith('tuppence.drafts')
        ? Promise.reject(new Error('database or disk is full'))
        : storeItem(key, text),
    );

    await typeAnswer('bus');
    const status = await screen
      .findByText('Not saved')
      .finally(() => AsyncStorage.setItem.mockImplementation(storeItem));

    expect(status).toBeOnTheScreen();
  });
});

describe('restarts', () => {
  test('syncs an answer typed offline before the app was killed', async () => {
    const { app, getServerValues } = await renderTaskRunner();
    await app.setOnline(false);
    await typeAnswer('bus');

    await app.restartApp();
    await app.setOnline(true);

    await waitFor(() => expect(getServerValues()).toEqual(['bus']));
  });

  test('opens My Work on a cold start offline, and resumes at the first unanswered task', async () => {
    const { app } = await renderTaskRunner({ tasks: [{}, {}, {}] });
    await app.setOnline(false);
    await typeAnswer('bus');

    await app.restartApp();
    await pressButton('Continue How you get to work');

    expect(await screen.findByText('Task 2 of 3')).toBeOnTheScreen();
  });
});

describe('a second phone', () => {
  test('resumes from the synced answers', async () => {
    await renderTaskRunner({ tasks: [{}, { type: 'number' }, {}], answers: ['bus', 0] });

    expect(screen.getByText('Task 3 of 3')).toBeOnTheScreen();
  });

  test('restores an input that a newer answer replaced', async () => {
    const { project, application, getServerValues } = await renderTaskRunner();
    application.answers = [{ taskId: project.tasks[0].id, value: 'train', revision: Date.now() + 3_600_000 }];
    await typeAnswer('bus');

    await pressButton('Use that answer');

    await waitFor(() => expect(getServerValues()).toEqual(['bus']));
  });
});

describe('an expired token', () => {
  async function queueAnswersAndExpireToken() {
    const runner = await renderTaskRunner({ tasks: [{}, {}] });
    await runner.app.setOnline(false);
    await typeAnswer('bus');
    await pressButton('Next');
    await typeAnswer('train');
    runner.api.database.userIdByToken.clear();
    await runner.app.setOnline(true);
    await waitFor(() => expect(useSessionStore.getState().token).toBeNull());
    return runner;
  }

  function signIn({ api, app }, user) {
    return act(() => startSession(app.device.tokenStorage, api.createSession(user), user));
  }

  test('syncs both queued answers after signing in again', async () => {
    const runner = await queueAnswersAndExpireToken();

    await signIn(runner, runner.user);

    await waitFor(() => expect(runner.getServerValues()).toEqual(['bus', 'train']));
  });

  test('shows another account none of the queued work', async () => {
    const runner = await queueAnswersAndExpireToken();

    await signIn(runner, runner.api.addUser());
    await runner.app.openRoute({ screen: 'MyWork' });

    expect(await screen.findByText('No work yet')).toBeOnTheScreen();
  });

  test("keeps the queued answers through another account's session", async () => {
    const runner = await queueAnswersAndExpireToken();
    await signIn(runner, runner.api.addUser());
    await runner.app.openRoute(runner.route);
    await screen.findByText('We couldn’t find that.');

    await signIn(runner, runner.user);

    await waitFor(() => expect(runner.getServerValues()).toEqual(['bus', 'train']));
  });
});
