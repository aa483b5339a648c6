import { useQuery } from '@tanstack/react-query';

import { type PagedQuery, usePagedQuery } from '@/hooks/api/usePagedQuery';
import {
  getReviewSummaryOptions,
  listReviewQueueInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { ReviewProject, SubmissionPage, SubmissionSummary } from '@/services/api/generated/types.gen';

type QueueQuery = PagedQuery<SubmissionPage>['query'];

interface ReviewQueue {
  /** The list's query, whose `refetch` and `isRefetchError` also cover the summary. */
  query: Omit<QueueQuery, 'refetch' | 'isRefetchError'> & {
    refetch: () => Promise<unknown>;
    isRefetchError: boolean;
  };
  items: SubmissionSummary[] | undefined;
  /** Every project with a waiting submission. */
  allProjects: ReviewProject[];
  /** The projects that pass the `projectId` filter. The counts cover these. */
  projects: ReviewProject[];
  waitingCount: number;
  dueSoonCount: number;
}

export function useReviewQueue(projectId: string | undefined): ReviewQueue {
  const { query, items } = usePagedQuery(listReviewQueueInfiniteOptions({ query: { projectId } }));
  const summaryQuery = useQuery(getReviewSummaryOptions());
  const allProjects = summaryQuery.data?.projects ?? [];
  const projects = allProjects.filter(({ id }) => projectId === undefined || id === projectId);

  function refetch(): Promise<unknown> {
    // Reuses requests in flight, such as those of the first mount.
    const options = { cancelRefetch: false };
    return Promise.all([query.refetch(options), summaryQuery.refetch(options)]);
  }

  return {
    query: {
      ...query,
      refetch,
      isRefetchError: query.isRefetchError || (items !== undefined && summaryQuery.isError),
    },
    items,
    allProjects,
    projects,
    waitingCount: projects.reduce((sum, project) => sum + project.submittedCount, 0),
    dueSoonCount: projects.reduce((sum, project) => sum + project.dueSoonCount, 0),
  };
}
