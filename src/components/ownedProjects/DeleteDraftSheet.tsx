import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Notice } from '@/components/ui/Notice';
import type { ConfirmationProps } from '@/hooks/api/useConfirmedAction';
import type { OwnedProject } from '@/services/api/generated/types.gen';
import { formatCents } from '@/utils/formatNumber';
import { hasOpenCharge } from '@/utils/paymentOutcome';

interface DeleteDraftSheetProps extends ConfirmationProps {
  project: OwnedProject;
}

export function DeleteDraftSheet({ project, ...sheetProps }: DeleteDraftSheetProps): ReactElement {
  const { t } = useTranslation('provider');
  return (
    <ConfirmationSheet
      {...sheetProps}
      destructive
      icon={Trash}
      title={t('delete.title')}
      message={t('delete.message', { title: project.title })}
      confirmLabel={t('actions.delete')}
    >
      {hasOpenCharge(project) && (
        <Notice message={t('delete.openPayment', { amount: formatCents(project.quote.totalCents) })} />
      )}
    </ConfirmationSheet>
  );
}
