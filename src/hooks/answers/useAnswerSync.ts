import { useEffect } from 'react';

import { useCurrentUser } from '@/hooks/session/useCurrentUser';
import { useRefreshApplication } from '@/hooks/work/useApplication';
import { loadAnswerDrafts } from '@/stores/answers/answerDrafts';
import { startAnswerSync } from '@/stores/answers/answerSync';
import { retryFailedWrites } from '@/stores/answers/storageWriter';
import { useAnswerDraftStore } from '@/stores/answers/useAnswerDraftStore';

const STORAGE_RETRY_INTERVAL_MS = 5000;

/** Loads the signed-in account's drafts and syncs them, whichever screen is open. Mount it once. */
export function useAnswerSync(): void {
  const userId = useCurrentUser().id;
  const isLoaded = useAnswerDraftStore((state) => state.userId === userId);
  const hasStorageError = useAnswerDraftStore((state) => state.hasStorageError);
  const refreshApplication = useRefreshApplication();

  useEffect(() => {
    // Opening an application reads the drafts again, and shows a failure with a retry.
    loadAnswerDrafts(userId).catch(() => undefined);
  }, [userId]);

  useEffect(() => {
    if (!isLoaded) return;
    return startAnswerSync({ refreshApplication });
  }, [isLoaded, refreshApplication]);

  useEffect(() => {
    if (!hasStorageError) return;
    const timer = setInterval(retryFailedWrites, STORAGE_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasStorageError]);
}
