import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { searchProjectsInfiniteQueryKey } from '@/services/api/generated/@tanstack/react-query.gen';
import type { ProjectPage, ProjectSummary } from '@/services/api/generated/types.gen';

interface SavedProjects {
  projects: ProjectSummary[];
  /** When the oldest of them was fetched, in epoch milliseconds. */
  savedAt: number;
}

// Results from an earlier visit would bring back projects that have closed since.
const MAX_AGE_DIFFERENCE_MS = 15 * 60 * 1000;

/** Returns the cached searches that found something, newest first. */
function getCachedSearches(queryClient: QueryClient): SavedProjects[] {
  return queryClient
    .getQueriesData<InfiniteData<ProjectPage>>({ queryKey: searchProjectsInfiniteQueryKey() })
    .map(([queryKey, data]) => ({
      projects: data?.pages.flatMap((page) => page.items) ?? [],
      savedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
    }))
    .filter((search) => search.projects.length > 0)
    .sort((first, second) => second.savedAt - first.savedAt);
}

export function findCachedProject(queryClient: QueryClient, projectId: string): ProjectSummary | undefined {
  return getCachedSearches(queryClient)
    .flatMap((search) => search.projects)
    .find((project) => project.id === projectId);
}

/** Merges the results of the latest searches, keeping the newest copy of each project. */
export function getSavedProjects(queryClient: QueryClient): SavedProjects | undefined {
  const searches = getCachedSearches(queryClient);
  const [newestSearch] = searches;
  if (!newestSearch) return undefined;

  const latestSearches = searches.filter(
    (search) => newestSearch.savedAt - search.savedAt <= MAX_AGE_DIFFERENCE_MS,
  );
  const projectsById = new Map<string, ProjectSummary>();
  for (const project of latestSearches.flatMap((search) => search.projects)) {
    if (!projectsById.has(project.id)) projectsById.set(project.id, project);
  }
  return {
    projects: [...projectsById.values()],
    savedAt: Math.min(...latestSearches.map((search) => search.savedAt)),
  };
}
