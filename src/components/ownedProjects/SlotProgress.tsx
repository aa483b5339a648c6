import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { StackedBar } from '@/components/ui/StackedBar';
import { StatRow } from '@/components/ui/StatRow';
import { useIsNarrowScreen } from '@/hooks/device/useIsNarrowScreen';
import type { OwnedProjectSummary } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme/tokens';
import { formatCount } from '@/utils/formatNumber';

interface SlotProgressProps {
  project: OwnedProjectSummary;
}

export function SlotProgress({ project }: SlotProgressProps): ReactElement {
  const { t } = useTranslation('provider');
  const isNarrowScreen = useIsNarrowScreen();
  const { approvedCount, submittedCount, inProgressCount, rejectedCount, slotsFilled, slots } = project;
  const slotUsage = `${formatCount(slotsFilled)} / ${formatCount(slots)}`;
  const countStats = [
    { label: t('progress.approved'), value: formatCount(approvedCount) },
    {
      label: t('progress.submitted'),
      value: formatCount(submittedCount),
      tone: submittedCount > 0 ? 'warning' : 'default',
    },
    { label: t('progress.started'), value: formatCount(inProgressCount) },
  ] as const;

  // Four columns do not fit a narrow screen, so the slot count moves beside the bar.
  return (
    <>
      <View style={styles.barRow}>
        <View style={styles.bar}>
          <StackedBar
            max={slots}
            parts={[
              { value: approvedCount, tone: 'success' },
              { value: submittedCount, tone: 'warning' },
              { value: inProgressCount, tone: 'muted' },
              { value: rejectedCount, tone: 'danger' },
            ]}
          />
        </View>
        {isNarrowScreen && (
          <AppText variant="secondaryStrong">{t('progress.slotUsage', { slotUsage })}</AppText>
        )}
      </View>
      <StatRow
        stats={
          isNarrowScreen ? countStats : [...countStats, { label: t('progress.slots'), value: slotUsage }]
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  barRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
});
