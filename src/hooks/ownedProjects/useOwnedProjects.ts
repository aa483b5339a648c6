import { type PagedQuery, usePagedQuery } from '@/hooks/api/usePagedQuery';
import { listOwnedProjectsInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { OwnedProjectPage, ProjectState } from '@/services/api/generated/types.gen';

export function useOwnedProjects(state: ProjectState | undefined): PagedQuery<OwnedProjectPage> {
  return usePagedQuery(listOwnedProjectsInfiniteOptions({ query: { state } }));
}
