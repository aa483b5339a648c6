import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';

interface NoPayoutsPanelProps {
  onExplore: () => void;
}

export function NoPayoutsPanel({ onExplore }: NoPayoutsPanelProps): ReactElement {
  const { t } = useTranslation('earnings');

  return (
    <Panel>
      <AppText variant="itemTitle" align="center">
        {t('payouts.emptyTitle')}
      </AppText>
      <AppText variant="note" tone="muted" align="center">
        {t('payouts.emptyMessage')}
      </AppText>
      <Button compact variant="secondary" label={t('payouts.explore')} onPress={onExplore} />
    </Panel>
  );
}
