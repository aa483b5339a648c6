import { useQuery } from '@tanstack/react-query';

import { type PagedQuery, usePagedQuery } from '@/hooks/api/usePagedQuery';
import {
  getReviewSummaryOptions,
  listReviewQueueInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { ReviewProject, SubmissionPage } from '@/services/api/generated/types.gen';

interface ReviewQueue extends PagedQuery<SubmissionPage> {
  /** Every project with a waiting submission. */
  allProjects: ReviewProject[];
  /** The projects that pass the `projectId` filter. The counts cover these. */
  projects: ReviewProject[];
  waitingCount: number;
  dueSoonCount: number;
  refetch: () => Promise<unknown>;
}

export function useReviewQueue(projectId: string | undefined): ReviewQueue {
  const pagedQuery = usePagedQuery(listReviewQueueInfiniteOptions({ query: { projectId } }));
  const summaryQuery = useQuery(getReviewSummaryOptions());
  const allProjects = summaryQuery.data?.projects ?? [];
  const projects = allProjects.filter(({ id }) => projectId === undefined || id === projectId);

  return {
    ...pagedQuery,
    allProjects,
    projects,
    waitingCount: projects.reduce((sum, project) => sum + project.submittedCount, 0),
    dueSoonCount: projects.reduce((sum, project) => sum + project.dueSoonCount, 0),
    refetch: () =>
      Promise.all([
        pagedQuery.query.refetch({ cancelRefetch: false }),
        summaryQuery.refetch({ cancelRefetch: false }),
      ]),
  };
}
