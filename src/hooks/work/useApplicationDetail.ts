import type { UseQueryResult } from '@tanstack/react-query';

import { type AnswerDraft, useAnswerDraft } from '@/hooks/answers/useAnswerDraft';
import type { Application } from '@/services/api/generated/types.gen';
import { countAnswered } from '@/utils/answers/draftProgress';

import { useApplication } from './useApplication';

function toApplication({ summary, tasks, answers }: AnswerDraft): Application {
  return {
    ...summary,
    tasks,
    answeredCount: countAnswered(answers),
    answers: Object.entries(answers).map(([taskId, { value, revision }]) => ({ taskId, value, revision })),
  };
}

type ApplicationDetail = Pick<
  UseQueryResult<Application>,
  'data' | 'error' | 'isError' | 'isRefetchError' | 'refetch'
>;

/** While the application is in progress, its data is the phone's copy, unsynced answers included. */
export function useApplicationDetail(applicationId: string): ApplicationDetail {
  const { data, error, isError, refetch } = useApplication(applicationId);
  const draft = useAnswerDraft(applicationId);
  return { data: draft ? toApplication(draft) : data, error, isError, isRefetchError: isError, refetch };
}
