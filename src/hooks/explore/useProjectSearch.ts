import { keepPreviousData, useQueryClient } from '@tanstack/react-query';

import { usePagedQuery, type PagedQuery } from '@/hooks/api/usePagedQuery';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { getErrorKind } from '@/services/api/apiErrors';
import { searchProjectsInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { ProjectCount, ProjectPage, ProjectSummary } from '@/services/api/generated/types.gen';
import { searchSavedProjects, toFilterQuery, type ProjectFilters } from '@/utils/projectFilters';

import { getSavedProjects } from './cachedProjects';
import { TRANSIENT_GC_TIME_MS, useProjectCount } from './useProjectCount';

interface ProjectSearch {
  query: PagedQuery<ProjectPage>['query'];
  /** Undefined until there is something to show. */
  projects: ProjectSummary[] | undefined;
  projectCount: ProjectCount | undefined;
  correctedQuery: string | undefined;
  /** When the server is unreachable, the time at which `projects` was fetched. */
  savedAt: number | undefined;
  refresh: () => Promise<unknown>;
}

/**
 * Searches on the server. While that is unreachable, it serves the cached results of the same
 * search, or else searches the projects that other searches left in the cache.
 */
export function useProjectSearch(text: string, filters: ProjectFilters): ProjectSearch {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const countQuery = useProjectCount(text, filters, true);
  const { query, items, firstPage } = usePagedQuery({
    ...searchProjectsInfiniteOptions({
      query: { ...toFilterQuery(text, filters), sort: filters.sort },
    }),
    placeholderData: keepPreviousData,
    ...(text !== '' && { gcTime: TRANSIENT_GC_TIME_MS }),
  });

  const hasConnectionError =
    query.isError &&
    !query.isFetchNextPageError &&
    ['timeout', 'unreachable'].includes(getErrorKind(query.error));
  const isUnreachable = !isOnline || hasConnectionError;
  const hasOwnResults = items !== undefined && !query.isPlaceholderData;
  const saved = isUnreachable && !hasOwnResults ? getSavedProjects(queryClient) : undefined;
  const projects = saved ? searchSavedProjects(saved.projects, text, filters) : items;
  const isComplete = projects !== undefined && (saved !== undefined || !firstPage?.nextCursor);

  return {
    query,
    projects,
    projectCount: isComplete ? { count: projects.length, isCapped: false } : countQuery.data,
    correctedQuery: saved ? undefined : (firstPage?.correctedQuery ?? undefined),
    savedAt: isUnreachable && hasOwnResults ? query.dataUpdatedAt : saved?.savedAt,
    refresh: () => Promise.all([query.refetch(), countQuery.refetch()]),
  };
}
