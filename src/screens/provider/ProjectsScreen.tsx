import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Folders from 'lucide-react-native/icons/folders';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationBell } from '@/components/notifications/NotificationBell';
import { OwnedProjectListSkeleton } from '@/components/ownedProjects/OwnedProjectListSkeleton';
import { OwnedProjectRow } from '@/components/ownedProjects/OwnedProjectRow';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterPill } from '@/components/ui/FilterPill';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PagedList } from '@/components/ui/PagedList';
import { PillRow } from '@/components/ui/PillRow';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { TabHeader } from '@/components/ui/TabHeader';
import { useRefetchOnScreenFocus } from '@/hooks/api/useRefetchOnScreenFocus';
import { useIsNarrowScreen } from '@/hooks/device/useIsNarrowScreen';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useHasNewProjectDraft } from '@/hooks/editor/useHasNewProjectDraft';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { useNotificationBell } from '@/hooks/notifications/useNotificationBell';
import { useOwnedProjects } from '@/hooks/ownedProjects/useOwnedProjects';

const STATE_FILTERS = ['all', 'published', 'draft', 'closed'] as const;

export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation(['provider', 'common']);
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const isNarrowScreen = useIsNarrowScreen();
  const bell = useNotificationBell();
  const hasNewProjectDraft = useHasNewProjectDraft();
  const [stateFilter, setStateFilter] = useState<(typeof STATE_FILTERS)[number]>('all');
  const { query, items } = useOwnedProjects(stateFilter === 'all' ? undefined : stateFilter);
  useRefetchOnScreenFocus(query.refetch, { enabled: query.isStale });

  const hasNoProjects = stateFilter === 'all' && items?.length === 0;
  const newProjectAction = {
    label: t('list.newProject'),
    icon: Plus,
    onPress: () => navigation.navigate('ProjectEditor'),
  };
  const showAllAction: ButtonProps = {
    variant: 'secondary',
    label: t('list.showAll'),
    onPress: () => setStateFilter('all'),
  };
  const newProjectButton = isNarrowScreen ? (
    <IconButton tone="accent" {...newProjectAction} />
  ) : (
    <Button compact {...newProjectAction} />
  );

  const header = (
    <>
      <TabHeader
        overline={t('common:roles.provider')}
        title={t('common:tabs.Projects')}
        actions={
          <>
            {!hasNoProjects && newProjectButton}
            <NotificationBell {...bell} />
          </>
        }
      />
      {!isOnline && items && <OfflineBanner />}
      {!hasNoProjects && (
        <PillRow scroll>
          {STATE_FILTERS.map((filter) => (
            <FilterPill
              key={filter}
              role="radio"
              label={t(`list.filters.${filter}`)}
              selected={filter === stateFilter}
              onPress={() => setStateFilter(filter)}
            />
          ))}
        </PillRow>
      )}
    </>
  );

  return (
    <ScreenLayout scroll={false} header={header}>
      <PagedList
        key={stateFilter}
        query={query}
        items={items}
        keyExtractor={(project) => project.id}
        getItemType={(project) => project.state}
        renderItem={({ item: project }) => (
          <OwnedProjectRow
            project={project}
            onOpen={() => navigation.navigate('OwnedProject', { projectId: project.id })}
            onEdit={() => navigation.navigate('ProjectEditor', { projectId: project.id })}
          />
        )}
        header={
          hasNewProjectDraft && (
            <Notice
              tone="info"
              icon={RotateCcw}
              message={t('list.unsavedProject')}
              action={{ label: t('list.continueUnsavedProject'), onPress: newProjectAction.onPress }}
            />
          )
        }
        skeleton={<OwnedProjectListSkeleton />}
        empty={
          <EmptyState
            icon={hasNoProjects ? FolderPlus : Folders}
            title={t(`list.empty.${stateFilter}.title`)}
            message={t(`list.empty.${stateFilter}.message`)}
            action={hasNoProjects ? newProjectAction : showAllAction}
          />
        }
      />
    </ScreenLayout>
  );
}
