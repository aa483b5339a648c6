import { onlineManager } from '@tanstack/react-query';

import { createSyncHarness } from '../../../test/createSyncHarness';
import { hasUnsyncedAnswers } from './answerDrafts';
import { downloadApplication } from './downloadApplication';
import { useAnswerDraftStore } from './useAnswerDraftStore';

const HOUR_MS = 3_600_000;
let harness;

function advancePastRetries() {
  return jest.advanceTimersByTimeAsync(60_000);
}

beforeEach(async () => {
  harness = await createSyncHarness();
});

afterEach(() => {
  harness.stopApp();
});

describe('sending', () => {
  test('sends a burst of keystrokes in one request', async () => {
    for (const text of ['b', 'bu', 'bus']) harness.editTask(0, text);
    await advancePastRetries();

    expect(harness.api.network.getRequests('saveAnswers')).toHaveLength(1);
  });

  test('sends answers in the order of their edits', async () => {
    harness.editTask(1, 'first');
    jest.advanceTimersByTime(10);
    harness.editTask(0, 'second');
    await advancePastRetries();

    const [{ body }] = harness.api.network.getRequests('saveAnswers');
    expect(body.answers.map(({ value }) => value)).toEqual(['first', 'second']);
  });

  test('sends an edit made during a slow request', async () => {
    const releaseRequest = harness.api.network.holdNextRequest('saveAnswers');
    harness.editTask(0, 'bus');
    await jest.advanceTimersByTimeAsync(1000);

    harness.editTask(0, 'train');
    releaseRequest();
    await advancePastRetries();

    expect(harness.getServerValues()).toEqual(['train', null]);
  });

  test('sends a cleared answer', async () => {
    harness.editTask(0, 'bus');
    await advancePastRetries();

    harness.editTask(0, '');
    await advancePastRetries();

    expect(harness.getServerValues()).toEqual([null, null]);
  });

  test('keeps the last valid answer on the server while the input is invalid', async () => {
    harness.editTask(0, 'bus');
    await advancePastRetries();

    harness.editTask(0, 'a'.repeat(201));
    await advancePastRetries();

    expect(harness.getServerValues()).toEqual(['bus', null]);
  });
});

describe('failures', () => {
  test('doubles the delay after each failure', async () => {
    harness.api.network.failRequests('saveAnswers', 'timeout');
    harness.editTask(0, 'bus');

    // Attempts start at 0.5, 1.5, 3.5 and 7.5 seconds.
    await jest.advanceTimersByTimeAsync(15_000);

    expect(harness.api.network.getRequests('saveAnswers')).toHaveLength(4);
  });

  test('sends nothing while offline', async () => {
    onlineManager.setOnline(false);
    harness.editTask(0, 'bus');
    await advancePastRetries();

    expect(harness.api.network.getRequests('saveAnswers')).toEqual([]);
  });

  test('skips the backoff when the connection returns', async () => {
    harness.api.network.isReachable = false;
    harness.editTask(0, 'bus');
    await advancePastRetries();
    onlineManager.setOnline(false);

    harness.api.network.isReachable = true;
    onlineManager.setOnline(true);
    await jest.advanceTimersByTimeAsync(1);

    expect(harness.getServerValues()).toEqual(['bus', null]);
  });

  test('confirms an answer whose response was lost', async () => {
    harness.api.network.failNextRequest('saveAnswers', 'droppedResponse');
    harness.editTask(0, 'bus');
    await advancePastRetries();

    expect(await hasUnsyncedAnswers(harness.user.id)).toBe(false);
  });

  test('saves the other answers when one is refused', async () => {
    harness.serverTasks[0].max = 2;
    harness.editTask(1, 'train');
    harness.editTask(0, 'bus');
    await advancePastRetries();

    expect(harness.getServerValues()).toEqual([null, 'train']);
  });

  test("keeps a refused answer with the server's message", async () => {
    harness.serverTasks[0].max = 2;
    harness.editTask(0, 'bus');
    await advancePastRetries();

    expect(harness.getDraftAnswer(0)).toMatchObject({
      input: 'bus',
      refusalMessage: 'Use at most 2 characters.',
    });
  });

  test('deletes the draft of an application that has expired', async () => {
    harness.application.state = 'expired';
    harness.editTask(0, 'bus');
    await advancePastRetries();

    expect(useAnswerDraftStore.getState()).toEqual(
      expect.objectContaining({ applications: {}, answers: {} }),
    );
  });
});

describe('a second phone', () => {
  test('lets an edit replace an answer from a phone whose clock is ahead', async () => {
    harness.saveFromOtherPhone(0, 'train', Date.now() + HOUR_MS);
    await downloadApplication(harness.application.id);

    harness.editTask(0, 'bus');
    await advancePastRetries();

    expect(harness.getServerValues()).toEqual(['bus', null]);
  });

  test('does not overwrite a newer answer with a slow sync', async () => {
    harness.editTask(0, 'bus');
    harness.saveFromOtherPhone(0, 'train', Date.now() + 100);
    await advancePastRetries();

    expect(harness.getServerValues()).toEqual(['train', null]);
  });

  test('keeps a stale input beside the newer answer', async () => {
    harness.editTask(0, 'bus');
    harness.saveFromOtherPhone(0, 'train', Date.now() + HOUR_MS);
    await advancePastRetries();

    expect(harness.getDraftAnswer(0)).toMatchObject({
      input: 'train',
      replacedInput: 'bus',
      status: 'synced',
    });
  });

  test('keeps an unsynced edit when an older answer is downloaded', async () => {
    harness.saveFromOtherPhone(0, 'train', Date.now() - HOUR_MS);
    harness.editTask(0, 'bus');

    await downloadApplication(harness.application.id);

    expect(harness.getDraftAnswer(0)).toMatchObject({ input: 'bus', status: 'pending' });
  });

  test('adopts an answer that another phone saved under the same revision', async () => {
    harness.editTask(0, 'bus');
    await advancePastRetries();
    harness.saveFromOtherPhone(0, 'train', harness.getDraftAnswer(0).revision);

    await downloadApplication(harness.application.id);

    expect(harness.getDraftAnswer(0).input).toBe('train');
  });

  test('keeps a trailing space when its own answer is downloaded', async () => {
    harness.editTask(0, 'by ');
    await advancePastRetries();

    await downloadApplication(harness.application.id);

    expect(harness.getDraftAnswer(0).input).toBe('by ');
  });
});
