import { useQuery, useQueryClient, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getApplicationQueryKey } from '@/services/api/generated/@tanstack/react-query.gen';
import type { Application } from '@/services/api/generated/types.gen';
import { downloadApplication } from '@/stores/answers/downloadApplication';

// The draft is updated by the query function, so that a cached response never changes it.
function getApplicationQueryOptions(applicationId: string): UseQueryOptions<Application> {
  return {
    queryKey: getApplicationQueryKey({ path: { id: applicationId } }),
    queryFn: ({ signal }) => downloadApplication(applicationId, signal),
  };
}

export function useApplication(applicationId: string): UseQueryResult<Application> {
  return useQuery(getApplicationQueryOptions(applicationId));
}

export function useRefreshApplication(): (applicationId: string) => Promise<Application> {
  const queryClient = useQueryClient();
  return useCallback(
    (applicationId) => queryClient.query(getApplicationQueryOptions(applicationId)),
    [queryClient],
  );
}

/** Returns the application that Submit has just put in the cache, without a request. */
export function useCachedApplication(applicationId: string | undefined): Application | undefined {
  return useQuery({ ...getApplicationQueryOptions(applicationId ?? ''), enabled: false }).data;
}
