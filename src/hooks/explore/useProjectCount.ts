import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { countProjectsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { ProjectCount } from '@/services/api/generated/types.gen';
import { toFilterQuery, type ProjectFilters } from '@/utils/projectFilters';

/** Each keystroke and filter change makes a cache entry, so these are not kept for long. */
export const TRANSIENT_GC_TIME_MS = 15 * 60 * 1000;

export function useProjectCount(
  text: string,
  filters: ProjectFilters,
  enabled: boolean,
): UseQueryResult<ProjectCount> {
  return useQuery({
    ...countProjectsOptions({ query: toFilterQuery(text, filters) }),
    enabled,
    placeholderData: keepPreviousData,
    gcTime: TRANSIENT_GC_TIME_MS,
  });
}
