import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { Logo } from '@/components/ui/Logo';
import { Panel } from '@/components/ui/Panel';
import { StatRow } from '@/components/ui/StatRow';
import type { ProjectSummary } from '@/services/api/generated/types.gen';
import { COMPACT_MAX_FONT_SCALE, spacing } from '@/theme/tokens';
import { formatDate, getLastOpenTime } from '@/utils/formatDate';
import { formatMinutes } from '@/utils/formatDuration';
import { formatCents, formatCount, formatHourlyRate } from '@/utils/formatNumber';

interface ProjectOverviewProps {
  project: ProjectSummary;
}

export function ProjectOverview({ project }: ProjectOverviewProps): ReactElement {
  const { t } = useTranslation('project');
  return (
    <>
      <View style={styles.titles}>
        <AppText variant="overline" tone="accent">
          {t(`categories.${project.category}`)}
        </AppText>
        <AppText variant="title" role="heading">
          {project.title}
        </AppText>
      </View>
      <Panel variant="highlight" style={styles.panel}>
        <View style={styles.rewardRow}>
          <View style={styles.reward}>
            <AppText variant="amountLarge" tone="success" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {formatCents(project.rewardCents)}
            </AppText>
            <AppText tone="muted">{formatHourlyRate(project.rewardCents, project.estMinutes)}</AppText>
          </View>
          <Logo size={36} />
        </View>
        <Divider variant="highlight" />
        <StatRow
          stats={[
            { label: t('stats.time'), value: formatMinutes(project.estMinutes) },
            { label: t('stats.tasks'), value: formatCount(project.taskCount) },
            { label: t('stats.slotsLeft'), value: formatCount(project.slots - project.slotsFilled) },
            { label: t('stats.deadline'), value: formatDate(getLastOpenTime(project.closesAt)) },
          ]}
        />
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs },
  panel: { paddingVertical: spacing.lg },
  rewardRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  reward: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
