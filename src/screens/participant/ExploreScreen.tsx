import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { FilterBar } from '@/components/explore/FilterBar';
import { FilterSheet } from '@/components/explore/FilterSheet';
import { NoResults } from '@/components/explore/NoResults';
import { ProjectListSkeleton } from '@/components/explore/ProjectListSkeleton';
import { ProjectRow } from '@/components/explore/ProjectRow';
import { ResultSummary } from '@/components/explore/ResultSummary';
import { SavedResultsBanner } from '@/components/explore/SavedResultsBanner';
import { SearchControls } from '@/components/explore/SearchControls';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { TabHeader } from '@/components/ui/TabHeader';
import { useRefetchOnScreenFocus } from '@/hooks/api/useRefetchOnScreenFocus';
import { useFilterDraft } from '@/hooks/explore/useFilterDraft';
import { useProjectCount } from '@/hooks/explore/useProjectCount';
import { useProjectSearch } from '@/hooks/explore/useProjectSearch';
import { useSearchText } from '@/hooks/explore/useSearchText';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { useNotificationBell } from '@/hooks/notifications/useNotificationBell';
import type { ProjectSummary } from '@/services/api/generated/types.gen';
import {
  addRecentSearch,
  clearRecentSearches,
  updateFilters,
  useExploreStore,
} from '@/stores/useExploreStore';
import { countActiveFilters, NO_RESTRICTIONS } from '@/utils/projectFilters';

export function ExploreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const bell = useNotificationBell();
  const { filters, recentSearches } = useExploreStore();
  const text = useSearchText();
  const { searchText } = text;
  const search = useProjectSearch(searchText, filters);
  const draft = useFilterDraft(filters);
  const draftCount = useProjectCount(searchText, draft.filters, draft.isOpen);
  const listRef = useRef<FlashListRef<ProjectSummary>>(null);
  const isOffline = search.savedAt !== undefined;

  useRefetchOnScreenFocus(search.query.refetch, { enabled: search.query.isStale });
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [searchText, filters]);

  const openProject = useCallback(
    (projectId: string) => {
      Keyboard.dismiss();
      addRecentSearch(searchText);
      navigation.navigate('ProjectDetail', { projectId });
    },
    [navigation, searchText],
  );

  function clearFilters(): void {
    text.submitText('');
    updateFilters(NO_RESTRICTIONS);
  }

  const header = (
    <>
      <TabHeader
        overline={t('roles.participant')}
        title={t('tabs.Explore')}
        actions={<NotificationBell {...bell} />}
      />
      {search.savedAt !== undefined && <SavedResultsBanner savedAt={search.savedAt} />}
      <SearchControls
        text={text}
        recentSearches={recentSearches}
        onSubmit={addRecentSearch}
        onClearRecentSearches={clearRecentSearches}
      />
      <FilterBar filters={filters} onChange={updateFilters} onOpenSheet={draft.openSheet} />
    </>
  );

  const summary = Boolean(search.projects?.length) && (
    <ResultSummary
      projectCount={search.projectCount}
      correctedQuery={search.correctedQuery}
      isSearching={search.query.isPlaceholderData && !isOffline}
      sort={filters.sort}
      onSortChange={(sort) => updateFilters({ sort })}
    />
  );

  return (
    <ScreenLayout scroll={false} header={header}>
      <PagedList
        listRef={listRef}
        query={{ ...search.query, data: search.projects }}
        items={search.projects}
        keyExtractor={(project) => project.id}
        renderItem={({ item }) => <ProjectRow project={item} onPress={openProject} />}
        header={summary}
        skeleton={<ProjectListSkeleton />}
        empty={
          <NoResults
            isFiltered={
              searchText !== '' || countActiveFilters(filters) > 0 || search.query.isPlaceholderData
            }
            isOffline={isOffline}
            onClearFilters={clearFilters}
            onRefresh={() => void search.refresh()}
          />
        }
        onRefresh={search.refresh}
        showRefreshError={!isOffline}
      />
      <FilterSheet draft={draft} projectCount={draftCount.data} onApply={updateFilters} />
    </ScreenLayout>
  );
}
