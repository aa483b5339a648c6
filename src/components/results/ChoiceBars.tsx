import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { StackedBar } from '@/components/ui/StackedBar';
import type { TaskResult } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme/tokens';
import { formatCount, formatPercent } from '@/utils/formatNumber';

interface ChoiceBarsProps {
  result: TaskResult;
}

/** Each share is of the participants who answered, so a multiChoice task's shares can exceed 100%. */
export function ChoiceBars({ result: { distribution, answeredCount } }: ChoiceBarsProps): ReactElement {
  const { t } = useTranslation('results');
  return (
    <>
      {distribution.map(({ label, count }) => {
        const percent = formatPercent(count / answeredCount);
        return (
          <View
            key={label}
            accessible
            role="img"
            aria-label={t('choice.description', { label, percent, count })}
            style={styles.option}
          >
            <View style={styles.labels}>
              <AppText variant="note" style={styles.label}>
                {label}
              </AppText>
              <AppText variant="secondary" tone="muted">
                <AppText variant="secondaryStrong">{percent}</AppText>
                {` · ${formatCount(count)}`}
              </AppText>
            </View>
            <StackedBar max={answeredCount} parts={[{ value: count, tone: 'accent' }]} />
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  option: { gap: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  label: { flex: 1 },
});
