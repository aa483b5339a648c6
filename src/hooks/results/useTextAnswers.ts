import { type PagedQuery, usePagedQuery } from '@/hooks/api/usePagedQuery';
import { listTextAnswersInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { TextAnswerPage } from '@/services/api/generated/types.gen';

export function useTextAnswers(projectId: string, taskId: string): PagedQuery<TextAnswerPage> {
  return usePagedQuery(listTextAnswersInfiniteOptions({ path: { id: projectId, taskId } }));
}
