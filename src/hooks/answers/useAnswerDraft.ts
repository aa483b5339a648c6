import { useShallow } from 'zustand/react/shallow';

import { useCurrentUser } from '@/hooks/session/useCurrentUser';
import {
  type AnswerDrafts,
  type StoredApplication,
  useAnswerDraftStore,
} from '@/stores/answers/useAnswerDraftStore';
import type { DraftAnswers } from '@/utils/answers/draftAnswer';

export interface AnswerDraft extends StoredApplication {
  answers: DraftAnswers;
}

const NO_DRAFTS: AnswerDrafts = { applications: {}, answers: {} };
export const NO_ANSWERS: DraftAnswers = {};

/** Selects from the signed-in account's drafts. After a 401, memory can still hold another account's. */
export function useAnswerDrafts<Selection>(select: (drafts: AnswerDrafts) => Selection): Selection {
  const userId = useCurrentUser().id;
  return useAnswerDraftStore(useShallow((state) => select(state.userId === userId ? state : NO_DRAFTS)));
}

/** Returns undefined unless the application is in progress and stored on this phone. */
export function useAnswerDraft(applicationId: string): AnswerDraft | undefined {
  return useAnswerDrafts(({ applications, answers }) => {
    const application = applications[applicationId];
    return application && { ...application, answers: answers[applicationId] ?? NO_ANSWERS };
  });
}
