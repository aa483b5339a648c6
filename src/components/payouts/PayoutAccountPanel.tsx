import ExternalLink from 'lucide-react-native/icons/external-link';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionGroup } from '@/components/ui/ActionGroup';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { Panel } from '@/components/ui/Panel';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { useOfflineReason } from '@/hooks/device/useOfflineReason';
import type { PayoutOnboarding } from '@/hooks/payouts/usePayoutOnboarding';
import type { Earnings } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme/tokens';
import { formatCents } from '@/utils/formatNumber';

interface PayoutAccountPanelProps {
  earnings: Pick<Earnings, 'payoutStatus' | 'pendingCents'>;
  onboarding: PayoutOnboarding;
}

export function PayoutAccountPanel({ earnings, onboarding }: PayoutAccountPanelProps): ReactElement {
  const { t } = useTranslation('earnings');
  const offlineReason = useOfflineReason();
  const { payoutStatus, pendingCents } = earnings;

  if (payoutStatus === 'active') {
    return (
      <ListGroup>
        <ListItem
          leading={<IconTile icon={Landmark} tone="success" />}
          title={t('account.title')}
          subtitle={t('account.activeMessage')}
          trailing={<StatusBadge label={t('account.active')} tone="success" />}
        />
      </ListGroup>
    );
  }

  const textKey = `account.${payoutStatus}.${pendingCents > 0 ? 'withBalance' : 'withoutBalance'}` as const;
  const amount = formatCents(pendingCents);
  return (
    <Panel style={styles.panel}>
      <ListItem
        leading={<IconTile icon={Landmark} tone="warning" />}
        title={t(`${textKey}.title`, { amount })}
        subtitle={t(`${textKey}.message`, { amount })}
      />
      <ActionGroup error={onboarding.errorMessage} disabledReason={offlineReason}>
        <Button
          label={t('account.setUp')}
          trailingIcon={ExternalLink}
          busy={onboarding.isStarting}
          disabled={offlineReason !== undefined}
          onPress={onboarding.startOnboarding}
        />
      </ActionGroup>
    </Panel>
  );
}

const styles = StyleSheet.create({
  // ListItem brings its own vertical padding.
  panel: { gap: 0, paddingTop: spacing.xs },
});
