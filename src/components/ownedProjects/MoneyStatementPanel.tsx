import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountLine } from '@/components/ui/AmountLine';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { Panel } from '@/components/ui/Panel';
import type { MoneyStatement } from '@/services/api/generated/types.gen';
import { formatCents } from '@/utils/formatNumber';

interface MoneyStatementPanelProps {
  statement: MoneyStatement;
}

export function MoneyStatementPanel({ statement }: MoneyStatementPanelProps): ReactElement {
  const { t } = useTranslation('provider');
  const { chargedCents, rewardsCents, feesCents, refundedCents, escrowCents, pendingRefundCents } = statement;

  return (
    <Panel>
      <AmountLine label={t('money.charged')} cents={chargedCents} />
      <Divider />
      <AmountLine label={t('money.rewards')} cents={rewardsCents} />
      <AmountLine label={t('money.fees')} cents={feesCents} />
      <AmountLine
        label={t('money.refunded')}
        cents={refundedCents}
        tone={refundedCents > 0 ? 'success' : 'default'}
      />
      <Divider />
      <AmountLine isTotal label={t('money.held')} cents={escrowCents} />
      {escrowCents > 0 && (
        <AppText variant="secondary" tone="muted">
          {pendingRefundCents > 0
            ? t('money.pendingRefund', { amount: formatCents(pendingRefundCents) })
            : t('money.heldNote')}
        </AppText>
      )}
    </Panel>
  );
}
