import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionFooter } from '@/components/ui/ActionFooter';
import { Button, type ButtonProps } from '@/components/ui/Button';
import type { OwnedProjectActions } from '@/hooks/ownedProjects/useOwnedProjectActions';
import type { OwnedProject } from '@/services/api/generated/types.gen';

interface OwnedProjectFooterProps {
  project: OwnedProject;
  isShowingResults: boolean;
  actions: OwnedProjectActions;
  /** Disables the actions that need the server. */
  disabledReason: string | undefined;
  onExport: () => void;
}

/** Offers the one action that fits the project's state. */
export function OwnedProjectFooter({
  project,
  isShowingResults,
  actions,
  disabledReason,
  onExport,
}: OwnedProjectFooterProps): ReactElement | null {
  const { t } = useTranslation(['provider', 'results']);
  const { state, paymentUrl, submittedCount, approvedCount } = project;
  const disabled = disabledReason !== undefined;

  function getDraftAction(): ButtonProps | undefined {
    if (paymentUrl !== null) {
      const onPress = (): void => actions.openPaymentPage(paymentUrl);
      return { label: t('actions.openPayment'), trailingIcon: ExternalLink, onPress, disabled };
    }
    if (project.paymentStatus === 'pending') return undefined;
    if (project.taskCount === 0) return { label: t('actions.keepEditing'), onPress: actions.editProject };
    return { label: t('actions.publish'), onPress: actions.openFundingSummary, disabled };
  }

  function getAction(): ButtonProps | undefined {
    const exportAction = { label: t('results:export.action'), icon: Download, onPress: onExport, disabled };
    if (state === 'draft') return getDraftAction();
    if (isShowingResults && approvedCount > 0) return exportAction;
    if (submittedCount > 0) {
      return { label: t('actions.review', { count: submittedCount }), onPress: actions.openReviewQueue };
    }
    if (state === 'published')
      return { label: t('actions.share'), icon: Share, onPress: actions.shareProject };
    return approvedCount > 0 ? exportAction : undefined;
  }

  const action = getAction();
  if (!action) return null;
  return (
    <ActionFooter disabledReason={action.disabled ? disabledReason : undefined}>
      <Button {...action} />
    </ActionFooter>
  );
}
