import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListItem } from '@/components/ui/ListItem';
import { StatusBadge } from '@/components/ui/StatusBadge';
import type { Payout } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme/tokens';
import { formatDay } from '@/utils/formatDate';
import { formatCents } from '@/utils/formatNumber';

import { PAYOUT_APPEARANCES } from './payoutAppearances';

interface PayoutRowProps {
  payout: Payout;
  isOnline: boolean;
  isRetrying: boolean;
  onPress: () => void;
  onRetry: () => void;
}

export function PayoutRow({ payout, isOnline, isRetrying, onPress, onRetry }: PayoutRowProps): ReactElement {
  const { t } = useTranslation(['earnings', 'common']);
  const title = payout.projectTitle;
  const amount = formatCents(payout.amountCents);
  const status = t(`payouts.status.${payout.status}`);
  const day = formatDay(payout.createdAt);
  const isPaid = payout.status === 'paid';

  return (
    <>
      <ListItem
        title={title}
        titleLines={2}
        subtitle={day}
        aria-label={t('payouts.description', { title, amount, status, day })}
        showChevron={false}
        onPress={onPress}
        trailing={
          <View style={styles.outcome}>
            <AppText variant="itemTitle" tone={isPaid ? 'success' : 'default'}>
              {isPaid ? t('payouts.paidAmount', { amount }) : amount}
            </AppText>
            <StatusBadge label={status} {...PAYOUT_APPEARANCES[payout.status]} />
          </View>
        }
      />
      {payout.status === 'failed' && (
        <View style={styles.failure}>
          <AppText variant="secondary" tone="muted" style={styles.failureMessage}>
            {t(isOnline ? 'payouts.failedMessage' : 'payouts.retryOffline')}
          </AppText>
          <Button
            compact
            variant="secondary"
            icon={RotateCw}
            label={t('common:actions.retry')}
            aria-label={t('payouts.retryLabel', { title })}
            busy={isRetrying}
            disabled={!isOnline}
            onPress={onRetry}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'flex-end', gap: spacing.xs },
  failure: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.md },
  failureMessage: { flex: 1 },
});
