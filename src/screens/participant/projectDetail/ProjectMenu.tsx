import DoorOpen from 'lucide-react-native/icons/door-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportProjectSheet } from '@/components/projects/ReportProjectSheet';
import { WithdrawSheet } from '@/components/projects/WithdrawSheet';
import { ActionMenuSheet, type MenuAction } from '@/components/ui/ActionMenuSheet';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useToast } from '@/components/ui/useToast';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { useHideProvider } from '@/hooks/projects/useHideProvider';
import { useReportProject } from '@/hooks/projects/useReportProject';
import { useShareProject } from '@/hooks/projects/useShareProject';
import { useWithdrawApplication } from '@/hooks/work/useWithdrawApplication';
import type { ProjectDetail } from '@/services/api/generated/types.gen';

interface ProjectMenuProps {
  project: ProjectDetail;
}

/** Project Detail's secondary actions, for a project that is not the viewer's own. */
export function ProjectMenu({ project }: ProjectMenuProps): ReactElement {
  const { t } = useTranslation('project');
  const navigation = useRootNavigation();
  const showToast = useToast();
  const shareProject = useShareProject(project, showToast);
  const [isOpen, setIsOpen] = useState(false);
  const { providerName } = project;

  const report = useReportProject(project.id, () => showToast({ message: t('report.done') }));
  const withdrawal = useWithdrawApplication(project.applicationId ?? '', () =>
    showToast({ message: t('withdraw.done') }),
  );
  const hiding = useHideProvider(project.providerId, () => {
    showToast({ message: t('hide.done', { providerName }) });
    navigation.goBack();
  });

  const actions: MenuAction[] = [
    { label: t('menu.share'), icon: Share, onPress: shareProject },
    { label: t('menu.report'), icon: Flag, onPress: report.openSheet },
    { label: t('menu.hide'), icon: EyeOff, onPress: hiding.openSheet },
  ];
  if (project.applicationState === 'inProgress') {
    actions.push({
      label: t('menu.withdraw'),
      icon: DoorOpen,
      destructive: true,
      onPress: withdrawal.openSheet,
    });
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('menu.title')} onPress={() => setIsOpen(true)} />
      <ActionMenuSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('menu.title')}
        actions={actions}
      />
      <ReportProjectSheet {...report.sheetProps} />
      <WithdrawSheet {...withdrawal.sheetProps} rewardCents={project.rewardCents} />
      <ConfirmationSheet
        {...hiding.sheetProps}
        icon={EyeOff}
        title={t('hide.title')}
        message={t('hide.message', { providerName })}
        confirmLabel={t('hide.confirm')}
      />
    </>
  );
}
