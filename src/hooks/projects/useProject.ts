import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { findCachedProject } from '@/hooks/explore/cachedProjects';
import { getProjectOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { ProjectDetail, ProjectSummary } from '@/services/api/generated/types.gen';

interface ProjectResult {
  query: UseQueryResult<ProjectDetail, unknown>;
  /** The detail once it has loaded, and until then the row that Explore already has. */
  summary: ProjectSummary | undefined;
}

export function useProject(projectId: string): ProjectResult {
  const queryClient = useQueryClient();
  const query = useQuery(getProjectOptions({ path: { id: projectId } }));
  const listRow = useMemo(() => findCachedProject(queryClient, projectId), [queryClient, projectId]);
  return { query, summary: query.data ?? listRow };
}
