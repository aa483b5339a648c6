import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenuSheet, type MenuAction } from '@/components/ui/ActionMenuSheet';
import type { OwnedProject, ProjectState } from '@/services/api/generated/types.gen';

interface ProjectMenuSheetProps {
  visible: boolean;
  project: OwnedProject;
  /** Disables the actions that need the server. */
  disabledReason: string | undefined;
  onClose: () => void;
  onEdit: () => void;
  onDuplicate: () => void;
  onCloseProject: () => void;
  onDeleteDraft: () => void;
}

export function ProjectMenuSheet({
  project,
  disabledReason,
  onEdit,
  onDuplicate,
  onCloseProject,
  onDeleteDraft,
  ...sheetProps
}: ProjectMenuSheetProps): ReactElement {
  const { t } = useTranslation('provider');
  const edit = { label: t('actions.edit'), icon: Pencil, onPress: onEdit };
  const duplicate = {
    label: t('actions.duplicate'),
    description: t('actions.duplicateHint'),
    icon: Copy,
    onPress: onDuplicate,
    disabledReason,
  };
  const actionsByState: Record<ProjectState, MenuAction[]> = {
    draft: [
      edit,
      duplicate,
      { label: t('actions.delete'), icon: Trash, onPress: onDeleteDraft, destructive: true, disabledReason },
    ],
    published: [
      { ...edit, description: t('actions.editPublishedHint') },
      duplicate,
      {
        label: t('actions.close'),
        description: t('actions.closeHint'),
        icon: Flag,
        onPress: onCloseProject,
        destructive: true,
        disabledReason,
      },
    ],
    closed: [duplicate],
  };

  return (
    <ActionMenuSheet
      {...sheetProps}
      title={t('actions.menuTitle')}
      subtitle={project.title}
      actions={actionsByState[project.state]}
    />
  );
}
