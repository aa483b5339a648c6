import { useMutation } from '@tanstack/react-query';

import { getRefusal } from '@/services/api/apiErrors';
import { submitApplicationMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { recordSaveResults } from '@/stores/answers/answerDrafts';

import type { AnswerDraft } from './useAnswerDraft';
import { useStoreApplication } from './useStoreApplication';

interface ApplicationSubmission {
  submitDraft: (draft: AnswerDraft) => void;
  isPending: boolean;
  /** True after any attempt. One whose response was lost may have succeeded. */
  wasAttempted: boolean;
  error: unknown;
}

export function useSubmitApplication(): ApplicationSubmission {
  const storeApplication = useStoreApplication();
  const { mutate, isPending, isIdle, error } = useMutation({
    ...submitApplicationMutation(),
    meta: {
      invalidates: ['getApplication', 'listApplications', 'getProject', 'searchProjects', 'getEarnings'],
    },
    onSuccess: storeApplication,
    onError: (failure, { path, body }) => {
      const problems = getRefusal(failure)?.problems ?? [];
      const results = problems.map((problem) => ({ ...problem, status: 'refused' as const }));
      recordSaveResults(path.id, body.answers, results);
    },
  });

  function submitDraft({ summary, tasks, answers }: AnswerDraft): void {
    // Every task is sent, so the submission does not depend on which drafts have synced.
    const submittedAnswers = tasks.map(({ id }) => ({
      taskId: id,
      value: answers[id]?.value ?? null,
      revision: answers[id]?.revision ?? 0,
    }));
    mutate({ path: { id: summary.id }, body: { answers: submittedAnswers } });
  }

  return { submitDraft, isPending, wasAttempted: !isIdle, error };
}
