import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { createSyncHarness } from '../../../test/createSyncHarness';
import { clearAnswerDrafts, hasUnsyncedAnswers } from './answerDrafts';
import { readDrafts } from './draftStorage';
import { retryFailedWrites } from './storageWriter';
import { useAnswerDraftStore } from './useAnswerDraftStore';

const storeItem = AsyncStorage.setItem.getMockImplementation();
let harness;

async function startOffline(taskFields) {
  harness = await createSyncHarness(taskFields);
  onlineManager.setOnline(false);
}

function failWrites() {
  AsyncStorage.setItem.mockRejectedValue(new Error('database or disk is full'));
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

function getTaskKey(kind, index) {
  return `tuppence.drafts/${harness.user.id}/${harness.application.id}/${kind}/${harness.serverTasks[index].id}`;
}

afterEach(async () => {
  harness.stopApp();
  AsyncStorage.setItem.mockImplementation(storeItem);
  await clearAnswerDrafts(harness.user.id);
});

test('restores 0 after a restart', async () => {
  await startOffline([{ type: 'number', min: 0, max: 10 }]);
  harness.editTask(0, '0');

  await harness.restartApp();

  expect(harness.getDraftAnswer(0)).toMatchObject({ input: '0', value: 0 });
});

test('restores an invalid input as it was typed', async () => {
  await startOffline([{ type: 'number' }]);
  harness.editTask(0, '1,2.3');

  await harness.restartApp();

  expect(harness.getDraftAnswer(0).input).toBe('1,2.3');
});

test('opens an answer stored in format version 1', async () => {
  await startOffline();
  const answer = { input: 'bus ', value: 'bus', revision: 7, status: 'pending' };
  const ids = { applicationId: harness.application.id, taskId: harness.serverTasks[0].id };
  await AsyncStorage.setItem(
    getTaskKey('answers', 0),
    JSON.stringify({ version: 1, kind: 'answer', ...ids, answer }),
  );

  await harness.restartApp();

  expect(harness.getDraftAnswer(0)).toEqual(answer);
});

test('keeps the answers when a task entry is damaged', async () => {
  await startOffline();
  harness.editTask(0, 'bus');
  await AsyncStorage.setItem(getTaskKey('tasks', 1), '{"version":1,"ki');

  await harness.restartApp();

  expect(harness.getDraftAnswer(0).input).toBe('bus');
});

test("keeps every entry under Android's 2 MB limit", async () => {
  const options = Array.from({ length: 50 }, (_, index) => `${index}`.padEnd(200, '語'));
  await startOffline([{ type: 'longText' }, ...Array(99).fill({ type: 'multiChoice', options })]);
  harness.editTask(0, '語'.repeat(1_000_000));

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(Math.max(...entries.map(([, text]) => Buffer.byteLength(text)))).toBeLessThan(1_000_000);
});

test('writes one entry for a keystroke', async () => {
  await startOffline(Array(100).fill({}));
  AsyncStorage.setItem.mockClear();

  harness.editTask(41, 'b');

  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
});

test('deletes the query cache to make room for an answer', async () => {
  await startOffline();
  await AsyncStorage.setItem('tuppence.queryCache', '{}');
  AsyncStorage.setItem.mockImplementation(async (key, text) => {
    if (await AsyncStorage.getItem('tuppence.queryCache')) throw new Error('database or disk is full');
    await storeItem(key, text);
  });

  harness.editTask(0, 'bus');
  await flushPromises();
  await harness.restartApp();

  expect(harness.getDraftAnswer(0).input).toBe('bus');
});

test('syncs an answer that storage refuses', async () => {
  harness = await createSyncHarness();
  failWrites();

  harness.editTask(0, 'bus');
  await jest.advanceTimersByTimeAsync(1000);

  expect(harness.getServerValues()).toEqual(['bus', null]);
});

test('stores the latest input once storage works again', async () => {
  await startOffline();
  failWrites();
  harness.editTask(0, 'bu');
  harness.editTask(0, 'bus');
  await flushPromises();

  AsyncStorage.setItem.mockImplementation(storeItem);
  retryFailedWrites();
  await harness.restartApp();

  expect(harness.getDraftAnswer(0).input).toBe('bus');
});

test('clears the storage error once every write has succeeded', async () => {
  await startOffline();
  failWrites();
  harness.editTask(0, 'bus');
  await flushPromises();

  AsyncStorage.setItem.mockImplementation(storeItem);
  retryFailedWrites();
  await flushPromises();

  expect(useAnswerDraftStore.getState().hasStorageError).toBe(false);
});

test('reports an offline edit as unsynced', async () => {
  await startOffline();
  harness.editTask(0, 'bus');

  expect(await hasUnsyncedAnswers(harness.user.id)).toBe(true);
});

test("reads none of another account's drafts", async () => {
  await startOffline();
  harness.editTask(0, 'bus');

  expect(await readDrafts('another-user')).toEqual({ applications: {}, answers: {} });
});

test("clears an account's drafts from the phone", async () => {
  await startOffline();
  harness.editTask(0, 'bus');

  await clearAnswerDrafts(harness.user.id);

  expect(await readDrafts(harness.user.id)).toEqual({ applications: {}, answers: {} });
});
