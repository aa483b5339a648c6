import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { DEFAULT_FILTERS, type ProjectFilters } from '@/utils/projectFilters';

interface ExploreState {
  filters: ProjectFilters;
  /** Newest first. */
  recentSearches: string[];
}

const MAX_RECENT_SEARCH_COUNT = 6;

export const useExploreStore = create<ExploreState>()(
  persist((): ExploreState => ({ filters: DEFAULT_FILTERS, recentSearches: [] }), {
    name: 'tuppence.explore',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function updateFilters(changes: Partial<ProjectFilters>): void {
  useExploreStore.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));
}

export function addRecentSearch(text: string): void {
  const search = text.trim();
  if (search === '') return;
  useExploreStore.setState(({ recentSearches }) => {
    const others = recentSearches.filter((other) => other.toLowerCase() !== search.toLowerCase());
    return { recentSearches: [search, ...others].slice(0, MAX_RECENT_SEARCH_COUNT) };
  });
}

export function clearRecentSearches(): void {
  useExploreStore.setState({ recentSearches: [] });
}

/** Called at sign-out, so that the next account does not see this one's searches. */
export function resetExploreStore(): void {
  useExploreStore.setState(useExploreStore.getInitialState());
}
