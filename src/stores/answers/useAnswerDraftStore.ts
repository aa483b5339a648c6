import { create } from 'zustand';

import type { ApplicationSummary, Task } from '@/services/api/generated/types.gen';
import type { DraftAnswers } from '@/utils/answers/draftAnswer';

/** An in-progress application, with all that the Task Runner needs offline. */
export interface StoredApplication {
  summary: ApplicationSummary;
  tasks: Task[];
  hasSeenSummary: boolean;
}

/** Both records are by application id. Answers stand alone, so they sync even if their tasks are unreadable. */
export interface AnswerDrafts {
  applications: Readonly<Record<string, StoredApplication>>;
  answers: Readonly<Record<string, DraftAnswers>>;
}

interface AnswerDraftState extends AnswerDrafts {
  /** The account whose drafts are in memory. */
  userId: string | null;
  hasStorageError: boolean;
  hasSyncError: boolean;
}

/** Changed through `answerDrafts.ts`, which also writes each change to the phone's storage. */
export const useAnswerDraftStore = create<AnswerDraftState>()(() => ({
  userId: null,
  applications: {},
  answers: {},
  hasStorageError: false,
  hasSyncError: false,
}));
