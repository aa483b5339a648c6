import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CloseProjectSheet } from '@/components/ownedProjects/CloseProjectSheet';
import { DeleteDraftSheet } from '@/components/ownedProjects/DeleteDraftSheet';
import { ProjectMenuSheet } from '@/components/ownedProjects/ProjectMenuSheet';
import { ExportSheet } from '@/components/results/ExportSheet';
import { useToast } from '@/components/ui/useToast';
import { useRequestStatus } from '@/hooks/api/useRequestStatus';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { useCloseProject } from '@/hooks/ownedProjects/useCloseProject';
import { useDeleteDraft } from '@/hooks/ownedProjects/useDeleteDraft';
import type { OwnedProjectActions } from '@/hooks/ownedProjects/useOwnedProjectActions';
import { useExportFile } from '@/hooks/results/useExportFile';
import type { OwnedProject } from '@/services/api/generated/types.gen';
import { playSuccessHaptic } from '@/utils/haptics';

export type OwnedProjectSheet = 'menu' | 'close' | 'delete' | 'export';

interface OwnedProjectSheetsProps {
  project: OwnedProject;
  actions: OwnedProjectActions;
  openSheet: OwnedProjectSheet | null;
  onOpenSheet: (sheet: OwnedProjectSheet | null) => void;
}

/** The sheets of `OwnedProjectScreen`, with the requests that they confirm. */
export function OwnedProjectSheets({
  project,
  actions,
  openSheet,
  onOpenSheet,
}: OwnedProjectSheetsProps): ReactElement {
  const { t } = useTranslation('provider');
  const navigation = useRootNavigation();
  const showToast = useToast();
  const closure = useCloseProject(project.id);
  const closureStatus = useRequestStatus(closure);
  const deletion = useDeleteDraft(project.id);
  const deletionStatus = useRequestStatus(deletion);
  const fileExport = useExportFile(project.id);

  function closeSheet(): void {
    onOpenSheet(null);
    closure.reset();
    deletion.reset();
  }

  function handleProjectClosed(): void {
    closeSheet();
    playSuccessHaptic();
    showToast({ message: t('close.done') });
  }

  function handleDraftDeleted(): void {
    closeSheet();
    showToast({ message: t('delete.done') });
    navigation.goBack();
  }

  return (
    <>
      <ProjectMenuSheet
        visible={openSheet === 'menu'}
        project={project}
        disabledReason={closureStatus.disabledReason}
        onClose={closeSheet}
        onEdit={actions.editProject}
        onDuplicate={actions.duplicateProject}
        onCloseProject={() => onOpenSheet('close')}
        onDeleteDraft={() => onOpenSheet('delete')}
      />
      <CloseProjectSheet
        {...closureStatus}
        visible={openSheet === 'close' && project.state === 'published'}
        project={project}
        onClose={closeSheet}
        onConfirm={() => closure.mutate(undefined, { onSuccess: handleProjectClosed })}
      />
      <DeleteDraftSheet
        {...deletionStatus}
        visible={openSheet === 'delete' && project.state === 'draft'}
        project={project}
        onClose={closeSheet}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: handleDraftDeleted })}
      />
      <ExportSheet
        visible={openSheet === 'export'}
        onClose={closeSheet}
        onExport={fileExport.exportFile}
        pendingKind={fileExport.pendingKind}
        error={fileExport.errorMessage}
      />
    </>
  );
}
