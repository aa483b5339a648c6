import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionFooter } from '@/components/ui/ActionFooter';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useOfflineReason } from '@/hooks/device/useOfflineReason';
import type { ApplyFlow } from '@/hooks/projects/useApplyFlow';
import type { Destination } from '@/navigation/routes';
import type { ProjectSummary } from '@/services/api/generated/types.gen';
import { getViewerStatus } from '@/utils/getViewerStatus';

interface ProjectFooterProps {
  project: ProjectSummary;
  applyFlow: ApplyFlow;
  onOpen: (destination: Destination) => void;
}

function getDestination({ id, applicationId, applicationState }: ProjectSummary): Destination {
  if (applicationId === null) return { screen: 'OwnedProject', params: { projectId: id } };
  const screen = applicationState === 'inProgress' ? 'TaskRunner' : 'ApplicationDetail';
  return { screen, params: { applicationId } };
}

/** Project Detail's primary action. */
export function ProjectFooter({ project, applyFlow, onOpen }: ProjectFooterProps): ReactElement {
  const { t } = useTranslation('project');
  const offlineReason = useOfflineReason();
  const viewerStatus = getViewerStatus(project);

  switch (viewerStatus) {
    case 'open':
      return (
        <ActionFooter
          caption={t('actions.apply.caption')}
          disabledReason={offlineReason}
          error={applyFlow.error}
        >
          <Button
            label={t('actions.apply.label')}
            busy={applyFlow.isApplying}
            disabled={offlineReason !== undefined}
            onPress={applyFlow.startApply}
          />
        </ActionFooter>
      );
    case 'full':
    case 'closed':
    case 'expired':
    case 'withdrawn':
      return (
        <ActionFooter>
          <Notice tone="warning" icon={Lock} message={t(`actions.${viewerStatus}.caption`)} />
          <Button
            variant="secondary"
            label={t('actions.findOthers')}
            onPress={() => onOpen({ screen: 'Explore' })}
          />
        </ActionFooter>
      );
    default:
      return (
        <ActionFooter caption={t(`actions.${viewerStatus}.caption`)}>
          <Button
            variant={viewerStatus === 'inProgress' ? 'primary' : 'secondary'}
            label={t(`actions.${viewerStatus}.label`)}
            onPress={() => onOpen(getDestination(project))}
          />
        </ActionFooter>
      );
  }
}
