import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CloseProjectSheet } from '@/components/ownedProjects/CloseProjectSheet';
import { DeleteDraftSheet } from '@/components/ownedProjects/DeleteDraftSheet';
import { ProjectMenuSheet } from '@/components/ownedProjects/ProjectMenuSheet';
import { ExportSheet } from '@/components/results/ExportSheet';
import { useToast } from '@/components/ui/useToast';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { useCloseProject } from '@/hooks/ownedProjects/useCloseProject';
import { useDeleteDraft } from '@/hooks/ownedProjects/useDeleteDraft';
import type { OwnedProjectActions } from '@/hooks/ownedProjects/useOwnedProjectActions';
import { useExportFile } from '@/hooks/results/useExportFile';
import type { OwnedProject } from '@/services/api/generated/types.gen';
import { playSuccessHaptic } from '@/utils/haptics';

export type OwnedProjectSheet = 'menu' | 'export';

interface OwnedProjectSheetsProps {
  project: OwnedProject;
  actions: OwnedProjectActions;
  openSheet: OwnedProjectSheet | null;
  onClose: () => void;
}

/** The sheets of `OwnedProjectScreen`, with the requests that they confirm. */
export function OwnedProjectSheets({
  project,
  actions,
  openSheet,
  onClose,
}: OwnedProjectSheetsProps): ReactElement {
  const { t } = useTranslation('provider');
  const navigation = useRootNavigation();
  const showToast = useToast();
  const fileExport = useExportFile(project.id);
  const closure = useCloseProject(project.id, () => {
    playSuccessHaptic();
    showToast({ message: t('close.done') });
  });
  const deletion = useDeleteDraft(project.id, () => {
    showToast({ message: t('delete.done') });
    navigation.goBack();
  });

  return (
    <>
      <ProjectMenuSheet
        visible={openSheet === 'menu'}
        project={project}
        disabledReason={closure.sheetProps.disabledReason}
        onClose={onClose}
        onEdit={actions.editProject}
        onDuplicate={actions.duplicateProject}
        onCloseProject={closure.openSheet}
        onDeleteDraft={deletion.openSheet}
      />
      <CloseProjectSheet {...closure.sheetProps} project={project} />
      <DeleteDraftSheet {...deletion.sheetProps} project={project} />
      <ExportSheet
        visible={openSheet === 'export'}
        onClose={() => {
          fileExport.clearError();
          onClose();
        }}
        onExport={fileExport.exportFile}
        pendingKind={fileExport.pendingKind}
        error={fileExport.errorMessage}
      />
    </>
  );
}
