import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ColumnChart } from '@/components/ui/ColumnChart';
import type { TaskResult } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme/tokens';
import { formatCount } from '@/utils/formatNumber';

interface RatingDistributionProps {
  mean: number;
  distribution: TaskResult['distribution'];
}

export function RatingDistribution({ mean, distribution }: RatingDistributionProps): ReactElement {
  const { t } = useTranslation('results');
  const columns = distribution.map(({ label: rating, count }) => ({
    value: count,
    valueLabel: formatCount(count),
    label: t('rating.column', { rating }),
    description: t('rating.description', { rating, count }),
  }));

  return (
    <View style={styles.row}>
      <View accessible>
        <AppText variant="amountLarge">{t('rating.mean', { mean })}</AppText>
        <AppText variant="secondary" tone="muted">
          {t('rating.average')}
        </AppText>
      </View>
      <View style={styles.chart}>
        <ColumnChart columns={columns} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xxl },
  chart: { flex: 1 },
});
