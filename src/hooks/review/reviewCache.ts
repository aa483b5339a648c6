import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { getSubmissionOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { SubmissionPage, SubmissionSummary } from '@/services/api/generated/types.gen';
import type { OperationId } from '@/services/api/queryClient';

export const OPERATIONS_CHANGED_BY_REVIEW: readonly OperationId[] = [
  'listReviewQueue',
  'getReviewSummary',
  'getSubmission',
  'getBadgeCounts',
  'listOwnedProjects',
  'getOwnedProject',
  'getResults',
  'listTextAnswers',
];

/** Removes reviewed submissions ahead of the refetch, so that none of them can be opened as the next one. */
export function removeFromCachedQueues(
  queryClient: QueryClient,
  isReviewed: (submission: SubmissionSummary) => boolean,
): void {
  queryClient.setQueriesData<InfiniteData<SubmissionPage>>(
    { queryKey: [{ _id: 'listReviewQueue' }] },
    (queue) =>
      queue && {
        ...queue,
        pages: queue.pages.map((page) => ({
          ...page,
          items: page.items.filter((item) => !isReviewed(item)),
        })),
      },
  );
}

/** Stores one decision. A rejected submission's answers must not stay readable in the cache. */
export function storeDecision(queryClient: QueryClient, reviewed: SubmissionSummary): void {
  removeFromCachedQueues(queryClient, ({ id }) => id === reviewed.id);
  queryClient.setQueryData(
    getSubmissionOptions({ path: { id: reviewed.id } }).queryKey,
    (cached) =>
      cached && { ...cached, ...reviewed, answers: reviewed.state === 'rejected' ? [] : cached.answers },
  );
}
