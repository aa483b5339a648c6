import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { Logo } from '@/components/ui/Logo';
import { Panel } from '@/components/ui/Panel';
import { StatRow } from '@/components/ui/StatRow';
import type { Earnings } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme/tokens';
import { formatCents } from '@/utils/formatNumber';

interface EarningsTotalsProps {
  earnings: Earnings;
}

export function EarningsTotals({ earnings }: EarningsTotalsProps): ReactElement {
  const { t } = useTranslation('earnings');
  const total = formatCents(earnings.approvedCents);
  const decimalIndex = total.indexOf('.');

  return (
    <Panel variant="highlight">
      <View style={styles.top}>
        <View accessible role="group" aria-label={t('totals.approvedLabel', { total })} style={styles.total}>
          <AppText variant="overline" tone="muted">
            {t('totals.approved')}
          </AppText>
          <AppText variant="amountLarge" numberOfLines={1} adjustsFontSizeToFit>
            {total.slice(0, decimalIndex)}
            <AppText variant="amountLarge" style={styles.cents}>
              {total.slice(decimalIndex)}
            </AppText>
          </AppText>
        </View>
        <Logo size={48} />
      </View>
      <Divider variant="highlight" />
      <StatRow
        stats={[
          { label: t('totals.paid'), value: formatCents(earnings.paidCents), tone: 'success' },
          { label: t('totals.pending'), value: formatCents(earnings.pendingCents) },
          { label: t('totals.inReview'), value: formatCents(earnings.inReviewCents) },
        ]}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', gap: spacing.sm },
  total: { flex: 1 },
  cents: { fontSize: 26, letterSpacing: -0.5 },
});
