import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountLine } from '@/components/ui/AmountLine';
import { Divider } from '@/components/ui/Divider';
import { Panel } from '@/components/ui/Panel';
import type { FundingQuote } from '@/services/api/generated/types.gen';
import { formatCents, formatCount } from '@/utils/formatNumber';

interface FundingSummaryProps {
  quote: FundingQuote;
}

export function FundingSummary({ quote }: FundingSummaryProps): ReactElement {
  const { t } = useTranslation('editor');
  const slots = { count: quote.slots, total: formatCount(quote.slots) };
  return (
    <Panel>
      <AmountLine
        label={t('funding.rewards', { ...slots, amount: formatCents(quote.rewardCents) })}
        cents={quote.rewardTotalCents}
      />
      <AmountLine
        label={t('funding.fee', { ...slots, amount: formatCents(quote.feeCents) })}
        cents={quote.feeTotalCents}
      />
      <Divider />
      <AmountLine isTotal label={t('funding.total')} cents={quote.totalCents} />
    </Panel>
  );
}
