import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useAnswerDraftStore } from '@/stores/answers/useAnswerDraftStore';
import type { DraftAnswers } from '@/utils/answers/draftAnswer';

import { NO_ANSWERS } from './useAnswerDraft';

export type SaveStatus = 'saved' | 'saving' | 'onPhone' | 'notSaved';

export function useHasStorageError(): boolean {
  return useAnswerDraftStore((state) => state.hasStorageError);
}

export function useSaveStatus(answers: DraftAnswers = NO_ANSWERS): SaveStatus {
  const isOnline = useIsOnline();
  const hasStorageError = useHasStorageError();
  const hasSyncError = useAnswerDraftStore((state) => state.hasSyncError);
  const statuses = Object.values(answers).map(({ status }) => status);

  if (statuses.every((status) => status === 'synced')) return 'saved';
  if (statuses.includes('pending') && isOnline && !hasSyncError) return 'saving';
  return hasStorageError ? 'notSaved' : 'onPhone';
}
