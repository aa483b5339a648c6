import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getResultsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { Results } from '@/services/api/generated/types.gen';

export function useResults(projectId: string, { enabled }: { enabled: boolean }): UseQueryResult<Results> {
  return useQuery({ ...getResultsOptions({ path: { id: projectId } }), enabled });
}
