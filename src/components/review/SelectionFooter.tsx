import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionFooter } from '@/components/ui/ActionFooter';
import { Button } from '@/components/ui/Button';
import type { ApprovalTotal } from '@/services/api/generated/types.gen';
import { formatCents } from '@/utils/formatNumber';

interface SelectionFooterProps {
  total: ApprovalTotal;
  disabledReason: string | undefined;
  onApprove: () => void;
}

export function SelectionFooter({ total, disabledReason, onApprove }: SelectionFooterProps): ReactElement {
  const { t } = useTranslation('review');
  const isEmpty = total.approvedCount === 0;
  const label = isEmpty
    ? t('selection.prompt')
    : t('selection.approve', { count: total.approvedCount, amount: formatCents(total.rewardsCents) });

  return (
    <ActionFooter disabledReason={disabledReason}>
      <Button label={label} disabled={isEmpty || disabledReason !== undefined} onPress={onApprove} />
    </ActionFooter>
  );
}
