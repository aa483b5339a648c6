import { useTranslation } from 'react-i18next';

import type { ToastOptions } from '@/components/ui/Toast';
import { useDeviceServices } from '@/hooks/device/useDeviceServices';
import { useOpenDestination } from '@/hooks/navigation/useOpenDestination';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { useShareProject } from '@/hooks/projects/useShareProject';
import { getErrorMessage } from '@/services/api/apiErrors';
import type { OwnedProject } from '@/services/api/generated/types.gen';

import { useDuplicateProject } from './useDuplicateProject';

export interface OwnedProjectActions {
  editProject: () => void;
  openFundingSummary: () => void;
  previewTasks: () => void;
  openReviewQueue: () => void;
  openPaymentPage: (paymentUrl: string) => void;
  shareProject: () => void;
  duplicateProject: () => void;
  isDuplicating: boolean;
}

/** The actions of a project's page that need no confirmation. Each reports its failure in a toast. */
export function useOwnedProjectActions(
  project: OwnedProject,
  showToast: (toast: ToastOptions) => void,
): OwnedProjectActions {
  const { t } = useTranslation('provider');
  const navigation = useRootNavigation();
  const openDestination = useOpenDestination();
  const { openUrl } = useDeviceServices();
  const shareProject = useShareProject(project, showToast);
  const duplication = useDuplicateProject(project.id);

  function showFailure(message: string): void {
    showToast({ tone: 'danger', message });
  }

  function duplicateProject(): void {
    if (duplication.isPending) return;
    duplication.mutate(undefined, {
      onSuccess: (draft) => {
        showToast({ message: t('actions.duplicated') });
        navigation.replace('OwnedProject', { projectId: draft.id });
      },
      onError: (error) => showFailure(getErrorMessage(error)),
    });
  }

  return {
    editProject: () => navigation.navigate('ProjectEditor', { projectId: project.id }),
    openFundingSummary: () =>
      navigation.navigate('ProjectEditor', { projectId: project.id, step: 'payment' }),
    previewTasks: () => navigation.navigate('TaskPreview', { tasks: project.tasks }),
    openReviewQueue: () => openDestination({ screen: 'Review', params: { projectId: project.id } }),
    openPaymentPage: (paymentUrl) =>
      void openUrl(paymentUrl).catch(() => showFailure(t('payment.openFailed'))),
    shareProject,
    duplicateProject,
    isDuplicating: duplication.isPending,
  };
}
