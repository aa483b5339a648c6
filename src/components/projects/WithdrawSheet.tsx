import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import type { ConfirmationProps } from '@/hooks/api/useConfirmedAction';
import { formatCents } from '@/utils/formatNumber';

interface WithdrawSheetProps extends ConfirmationProps {
  rewardCents: number;
}

export function WithdrawSheet({ rewardCents, ...sheetProps }: WithdrawSheetProps): ReactElement {
  const { t } = useTranslation('project');
  return (
    <ConfirmationSheet
      {...sheetProps}
      destructive
      icon={DoorOpen}
      title={t('withdraw.title')}
      message={t('withdraw.message', { amount: formatCents(rewardCents) })}
      confirmLabel={t('withdraw.confirm')}
      cancelLabel={t('withdraw.cancel')}
    />
  );
}
