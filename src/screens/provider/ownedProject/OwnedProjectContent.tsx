import type { UseQueryResult } from '@tanstack/react-query';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnedProjectFooter } from '@/components/ownedProjects/OwnedProjectFooter';
import { OwnedProjectHeading } from '@/components/ownedProjects/OwnedProjectHeading';
import { OwnedProjectOverview } from '@/components/ownedProjects/OwnedProjectOverview';
import { ResultsStatus } from '@/components/results/ResultsStatus';
import { TaskResultList } from '@/components/results/TaskResultList';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackHeader } from '@/components/ui/StackHeader';
import { StaleDataNotice } from '@/components/ui/StaleDataNotice';
import { useToast } from '@/components/ui/useToast';
import { useOfflineReason } from '@/hooks/device/useOfflineReason';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { useOwnedProjectActions } from '@/hooks/ownedProjects/useOwnedProjectActions';
import { useResults } from '@/hooks/results/useResults';
import type { OwnedProject } from '@/services/api/generated/types.gen';

import { type OwnedProjectSheet, OwnedProjectSheets } from './OwnedProjectSheets';

const TABS = ['overview', 'results'] as const;

interface OwnedProjectContentProps {
  project: OwnedProject;
  query: UseQueryResult<OwnedProject>;
}

/** `OwnedProjectScreen` once its project has loaded. */
export function OwnedProjectContent({ project, query }: OwnedProjectContentProps): ReactElement {
  const { t } = useTranslation('provider');
  const navigation = useRootNavigation();
  const offlineReason = useOfflineReason();
  const actions = useOwnedProjectActions(project, useToast());
  const [tab, setTab] = useState<(typeof TABS)[number]>('overview');
  const [openSheet, setOpenSheet] = useState<OwnedProjectSheet | null>(null);
  const isShowingResults = tab === 'results';
  const resultsQuery = useResults(project.id, { enabled: isShowingResults });
  const results = isShowingResults ? resultsQuery.data : undefined;

  function refetchAll(): Promise<unknown> {
    return Promise.all([query.refetch(), isShowingResults && resultsQuery.refetch()]);
  }

  function openMenu(): void {
    // The refund that Close shows changes with every new applicant.
    void query.refetch();
    setOpenSheet('menu');
  }

  const headerActions = (
    <>
      {project.state === 'draft' && (
        <IconButton icon={Pencil} label={t('actions.editDraft')} onPress={actions.editProject} />
      )}
      {project.state === 'published' && (
        <IconButton icon={Share} label={t('actions.shareProject')} onPress={actions.shareProject} />
      )}
      <IconButton
        icon={Ellipsis}
        label={t('actions.more')}
        onPress={openMenu}
        disabled={actions.isDuplicating}
      />
    </>
  );

  const listHeader = (
    <>
      <StaleDataNotice query={isShowingResults ? resultsQuery : query} onRetry={refetchAll} />
      <OwnedProjectHeading project={project} />
      {project.state !== 'draft' && (
        <SegmentedControl
          role="tab"
          label={t('tabs.label')}
          options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      )}
      {isShowingResults ? (
        <ResultsStatus query={resultsQuery} />
      ) : (
        <OwnedProjectOverview project={project} onPreviewTasks={actions.previewTasks} />
      )}
    </>
  );

  return (
    <ScreenLayout
      scroll={false}
      header={<StackHeader onBack={() => navigation.goBack()} actions={headerActions} />}
      footer={
        <OwnedProjectFooter
          project={project}
          isShowingResults={isShowingResults}
          actions={actions}
          disabledReason={offlineReason}
          onExport={() => setOpenSheet('export')}
        />
      }
    >
      <TaskResultList
        header={listHeader}
        results={results && results.approvedCount > 0 ? results.tasks : []}
        onOpenTextAnswers={(taskId) => navigation.navigate('TextAnswers', { projectId: project.id, taskId })}
        onRefresh={refetchAll}
      />
      <OwnedProjectSheets
        project={project}
        actions={actions}
        openSheet={openSheet}
        onClose={() => setOpenSheet(null)}
      />
    </ScreenLayout>
  );
}
