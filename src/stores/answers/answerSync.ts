import { focusManager, onlineManager } from '@tanstack/react-query';

import { getRefusal } from '@/services/api/apiErrors';
import { saveAnswers } from '@/services/api/generated/sdk.gen';
import type { Answer, RefusalCode } from '@/services/api/generated/types.gen';

import { recordSaveResults } from './answerDrafts';
import { useAnswerDraftStore } from './useAnswerDraftStore';

interface AnswerSyncOptions {
  /** Downloads the application and merges it into its draft. */
  refreshApplication: (applicationId: string) => Promise<unknown>;
}

/** Edits within this time share one request. */
const SYNC_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;
/** Keeps a request of long texts small enough for a weak connection. */
const MAX_BATCH_SIZE = 10;

const CLOSED_APPLICATION_CODES: (RefusalCode | undefined)[] = [
  'APPLICATION_EXPIRED',
  'APPLICATION_WITHDRAWN',
  'ALREADY_SUBMITTED',
  'ALREADY_APPROVED',
  'ALREADY_REJECTED',
  'NOT_FOUND',
];

/** Oldest edit first. */
function getPendingAnswers(applicationId: string): Answer[] {
  return Object.entries(useAnswerDraftStore.getState().answers[applicationId] ?? {})
    .filter(([, { status }]) => status === 'pending')
    .map(([taskId, { value, revision }]) => ({ taskId, value, revision }))
    .sort((first, second) => first.revision - second.revision);
}

function getPendingApplicationIds(): string[] {
  return Object.keys(useAnswerDraftStore.getState().answers).filter((id) => getPendingAnswers(id).length > 0);
}

/** Sends the loaded drafts' pending answers until the returned function is called. */
export function startAnswerSync({ refreshApplication }: AnswerSyncOptions): () => void {
  const abortController = new AbortController();
  const { signal } = abortController;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSyncing = false;
  let failureCount = 0;

  async function syncApplication(applicationId: string): Promise<void> {
    const answers = getPendingAnswers(applicationId).slice(0, MAX_BATCH_SIZE);
    try {
      const { data } = await saveAnswers({ path: { id: applicationId }, body: { answers }, signal });
      recordSaveResults(applicationId, answers, data.results);
      if (data.results.some(({ status }) => status === 'stale')) await refreshApplication(applicationId);
    } catch (error) {
      // The refresh deletes the draft of an application that has ended, which leaves nothing to retry.
      if (CLOSED_APPLICATION_CODES.includes(getRefusal(error)?.code)) await refreshApplication(applicationId);
      if (getPendingAnswers(applicationId).length > 0) throw error;
    }
  }

  async function syncPendingAnswers(): Promise<void> {
    isSyncing = true;
    const outcomes = await Promise.allSettled(getPendingApplicationIds().map(syncApplication));
    isSyncing = false;
    if (signal.aborted) return;

    const hasSyncError = outcomes.some(({ status }) => status === 'rejected');
    failureCount = hasSyncError ? failureCount + 1 : 0;
    useAnswerDraftStore.setState({ hasSyncError });
    scheduleSync();
  }

  function scheduleSync(delayMs = Math.min(SYNC_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS)): void {
    if (isSyncing || timer !== undefined) return;
    if (!onlineManager.isOnline() || getPendingApplicationIds().length === 0) return;
    timer = setTimeout(() => {
      timer = undefined;
      void syncPendingAnswers();
    }, delayMs);
  }

  function syncImmediately(): void {
    clearTimeout(timer);
    timer = undefined;
    failureCount = 0;
    scheduleSync(0);
  }

  const unsubscribers = [
    useAnswerDraftStore.subscribe(() => scheduleSync()),
    onlineManager.subscribe(syncImmediately),
    // Also called on the way to the background, where timers stop.
    focusManager.subscribe(syncImmediately),
  ];
  syncImmediately();

  return () => {
    abortController.abort();
    clearTimeout(timer);
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
