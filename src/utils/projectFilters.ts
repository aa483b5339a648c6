import type {
  Category,
  CountProjectsData,
  ProjectCount,
  ProjectSortInput,
  ProjectSummary,
} from '@/services/api/generated/types.gen';

import { foldText } from './foldText';
import { formatCount } from './formatNumber';

export interface ProjectFilters {
  eligibleOnly: boolean;
  minRewardCents: number | null;
  maxMinutes: number | null;
  category: Category | null;
  sort: ProjectSortInput;
}

export const NO_RESTRICTIONS = {
  eligibleOnly: false,
  minRewardCents: null,
  maxMinutes: null,
  category: null,
} satisfies Partial<ProjectFilters>;

export const DEFAULT_FILTERS: ProjectFilters = { ...NO_RESTRICTIONS, sort: 'newest' };

/** The sort is not counted, because it hides no project. */
export function countActiveFilters(filters: ProjectFilters): number {
  const { eligibleOnly, minRewardCents, maxMinutes, category } = filters;
  return [eligibleOnly, minRewardCents, maxMinutes, category].filter(Boolean).length;
}

export function toFilterQuery(text: string, filters: ProjectFilters): CountProjectsData['query'] {
  return {
    q: text || undefined,
    eligibleOnly: filters.eligibleOnly || undefined,
    minReward: filters.minRewardCents ?? undefined,
    maxMinutes: filters.maxMinutes ?? undefined,
    category: filters.category ?? undefined,
  };
}

/** Interpolation values for a count's text. A capped count reads "1,000+". */
export function getCountParams({ count, isCapped }: ProjectCount): {
  count: number;
  formattedCount: string;
} {
  return { count, formattedCount: formatCount(count) + (isCapped ? '+' : '') };
}

type Comparator = (first: ProjectSummary, second: ProjectSummary) => number;

const SORT_COMPARATORS: Record<ProjectSortInput, Comparator> = {
  // A summary has no publication time, so the saved order stays.
  newest: () => 0,
  highestReward: (first, second) => second.rewardCents - first.rewardCents,
  bestPerHour: (first, second) => second.hourlyRateCents - first.hourlyRateCents,
  endingSoon: (first, second) => Date.parse(first.closesAt) - Date.parse(second.closesAt),
};

/** Searches projects that are already on the phone, by title, for use without a connection. */
export function searchSavedProjects(
  projects: readonly ProjectSummary[],
  text: string,
  filters: ProjectFilters,
): ProjectSummary[] {
  const words = foldText(text).split(/\s+/);
  return projects
    .filter(
      (project) =>
        words.every((word) => foldText(project.title).includes(word)) &&
        (project.eligible || !filters.eligibleOnly) &&
        project.rewardCents >= (filters.minRewardCents ?? 0) &&
        project.estMinutes <= (filters.maxMinutes ?? Infinity) &&
        project.category === (filters.category ?? project.category),
    )
    .sort(SORT_COMPARATORS[filters.sort]);
}
