import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ATTRIBUTE_BY_CONDITION_FIELD } from '@/components/attributes/profileAttributes';
import { ApplySheets } from '@/components/projects/ApplySheets';
import { ProjectDetailSkeleton } from '@/components/projects/ProjectDetailSkeleton';
import { ProjectFooter } from '@/components/projects/ProjectFooter';
import { ProjectOverview } from '@/components/projects/ProjectOverview';
import { ProjectSections } from '@/components/projects/ProjectSections';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StackHeader } from '@/components/ui/StackHeader';
import { StaleDataNotice } from '@/components/ui/StaleDataNotice';
import { useRefetchOnScreenFocus } from '@/hooks/api/useRefetchOnScreenFocus';
import { useOpenDestination } from '@/hooks/navigation/useOpenDestination';
import { useApplyFlow } from '@/hooks/projects/useApplyFlow';
import { useProject } from '@/hooks/projects/useProject';
import { useCurrentUser } from '@/hooks/session/useCurrentUser';
import type { RootScreenProps } from '@/navigation/routes';
import { ProjectMenu } from '@/screens/participant/projectDetail/ProjectMenu';
import { getRefusal } from '@/services/api/apiErrors';
import { updateFilters } from '@/stores/useExploreStore';

export function ProjectDetailScreen({ navigation, route }: RootScreenProps<'ProjectDetail'>): ReactElement {
  const { projectId } = route.params;
  const { t } = useTranslation('project');
  const viewer = useCurrentUser();
  const openDestination = useOpenDestination();
  const { query, summary } = useProject(projectId);
  const applyFlow = useApplyFlow({
    projectId,
    needsConsent: query.data?.eligible === true && query.data.consentText !== null,
    onApplied: ({ id: applicationId, state }) => {
      const screen = state === 'inProgress' ? 'TaskRunner' : 'ApplicationDetail';
      openDestination({ screen, params: { applicationId } });
    },
  });
  useRefetchOnScreenFocus(query.refetch);

  function showEligibleProjects(): void {
    updateFilters({ eligibleOnly: true });
    openDestination({ screen: 'Explore' });
  }

  // A link with a malformed id is refused as invalid input.
  const refusalCode = getRefusal(query.error)?.code;
  if (refusalCode === 'NOT_FOUND' || refusalCode === 'INVALID_INPUT') {
    return (
      <ScreenLayout header={<StackHeader onBack={navigation.goBack} />}>
        <EmptyState
          icon={SearchX}
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('actions.findOthers'), onPress: () => openDestination({ screen: 'Explore' }) }}
        />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      header={
        <StackHeader
          onBack={navigation.goBack}
          actions={query.data && !query.data.isOwn && <ProjectMenu project={query.data} />}
        />
      }
      footer={summary && <ProjectFooter project={summary} applyFlow={applyFlow} onOpen={openDestination} />}
      onRefresh={query.refetch}
    >
      {query.data && <StaleDataNotice query={query} onRetry={query.refetch} />}
      {summary && <ProjectOverview project={summary} />}
      <QueryContent query={query} skeleton={<ProjectDetailSkeleton showOverview={!summary} />}>
        {(project) => (
          <ProjectSections
            project={project}
            viewer={viewer}
            onAddAttribute={(field) => applyFlow.addAttribute(ATTRIBUTE_BY_CONDITION_FIELD[field])}
          />
        )}
      </QueryContent>
      <ApplySheets
        applyFlow={applyFlow}
        project={query.data}
        viewer={viewer}
        onShowEligibleProjects={showEligibleProjects}
      />
    </ScreenLayout>
  );
}
