import { useEffect, useEffectEvent } from 'react';

import { NO_ANSWERS, useAnswerDrafts } from '@/hooks/answers/useAnswerDraft';
import { type PagedQuery, usePagedQuery } from '@/hooks/api/usePagedQuery';
import { useRefetchOnScreenFocus } from '@/hooks/api/useRefetchOnScreenFocus';
import { listApplicationsInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { ApplicationPage, ApplicationSummary } from '@/services/api/generated/types.gen';
import { countAnswered, isSubmittable } from '@/utils/answers/draftProgress';

import { buildWorkRows, type WorkRow } from './buildWorkRows';
import { useRefreshApplication } from './useApplication';

export interface WorkProgress {
  answeredCount: number;
  isReadyToSubmit: boolean;
}

interface MyWork {
  query: PagedQuery<ApplicationPage>['query'];
  rows: WorkRow[];
  /** Counts the answers on this phone, synced or not. */
  getProgress: (application: ApplicationSummary) => WorkProgress;
}

export function useMyWork(): MyWork {
  const { query, items: listed = [], firstPage } = usePagedQuery(listApplicationsInfiniteOptions());
  const refreshApplication = useRefreshApplication();
  useRefetchOnScreenFocus(query.refetch, { enabled: query.isStale });

  // These selections are flat, so typing in the Task Runner above does not render My Work again.
  const stored = useAnswerDrafts(({ applications }) =>
    Object.values(applications).map(({ summary }) => summary),
  );
  const answeredCounts = useAnswerDrafts(({ applications, answers }) =>
    Object.fromEntries(Object.keys(applications).map((id) => [id, countAnswered(answers[id] ?? NO_ANSWERS)])),
  );
  const readyIds = useAnswerDrafts(({ applications, answers }) =>
    Object.entries(applications)
      .filter(
        ([id, { tasks, hasSeenSummary }]) =>
          hasSeenSummary && isSubmittable(tasks, answers[id] ?? NO_ANSWERS),
      )
      .map(([id]) => id),
  );

  // Downloads work done on another phone for offline use, and drops drafts whose application ended.
  const refreshOutdatedDrafts = useEffectEvent(() => {
    const inProgress = listed.filter(({ state }) => state === 'inProgress');
    const outdated = inProgress.filter(({ id, answeredCount }) => answeredCount > (answeredCounts[id] ?? -1));
    const ended = stored.filter(({ id }) => !inProgress.some((application) => application.id === id));
    void Promise.allSettled([...outdated, ...ended].map(({ id }) => refreshApplication(id)));
  });
  const fetchedAt = query.isFetchedAfterMount && query.isSuccess ? query.dataUpdatedAt : undefined;
  useEffect(() => {
    if (fetchedAt !== undefined) refreshOutdatedDrafts();
  }, [fetchedAt]);

  return {
    query,
    rows: buildWorkRows({ listed, counts: firstPage?.counts, stored }),
    getProgress: ({ id, answeredCount }) => ({
      answeredCount: answeredCounts[id] ?? answeredCount,
      isReadyToSubmit: readyIds.includes(id),
    }),
  };
}
