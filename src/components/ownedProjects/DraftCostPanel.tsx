import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountLine } from '@/components/ui/AmountLine';
import { Divider } from '@/components/ui/Divider';
import { Panel } from '@/components/ui/Panel';
import type { FundingQuote } from '@/services/api/generated/types.gen';
import { formatCents } from '@/utils/formatNumber';

interface DraftCostPanelProps {
  quote: FundingQuote;
}

export function DraftCostPanel({ quote }: DraftCostPanelProps): ReactElement {
  const { t } = useTranslation('provider');
  const rewardsLabel = t('money.quoteRewards', {
    reward: formatCents(quote.rewardCents),
    slots: t('summary.slotCount', { count: quote.slots }),
  });

  return (
    <Panel>
      <AmountLine label={rewardsLabel} cents={quote.rewardTotalCents} />
      <AmountLine label={t('money.fees')} cents={quote.feeTotalCents} />
      <Divider />
      <AmountLine isTotal label={t('money.total')} cents={quote.totalCents} />
    </Panel>
  );
}
