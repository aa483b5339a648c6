import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryTile } from '@/components/projects/CategoryTile';
import { shouldCompleteProfile, getViewerBadge } from '@/components/projects/viewerBadge';
import { AppText } from '@/components/ui/AppText';
import { IconText } from '@/components/ui/IconText';
import { Panel } from '@/components/ui/Panel';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { useIsNarrowScreen } from '@/hooks/device/useIsNarrowScreen';
import type { ProjectSummary } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme/tokens';
import { formatMinutes } from '@/utils/formatDuration';
import { formatCents, formatCount, formatHourlyRate } from '@/utils/formatNumber';

interface ProjectRowProps {
  project: ProjectSummary;
  onPress: (projectId: string) => void;
}

const LOW_SLOT_COUNT = 5;

export const ProjectRow = memo(function ProjectRow({ project, onPress }: ProjectRowProps): ReactElement {
  const { t } = useTranslation('project');
  const badge = getViewerBadge(project);
  const isNarrowScreen = useIsNarrowScreen();
  const slotsLeft = project.slots - project.slotsFilled;

  return (
    <Panel onPress={() => onPress(project.id)}>
      <View style={styles.summary}>
        {!isNarrowScreen && <CategoryTile category={project.category} />}
        <View style={styles.titles}>
          <AppText variant="itemTitle" numberOfLines={3}>
            {project.title}
          </AppText>
          <AppText variant="secondary" tone="muted" numberOfLines={1}>
            {project.providerName}
          </AppText>
        </View>
        <View style={styles.reward}>
          <AppText variant="amount" tone="success">
            {formatCents(project.rewardCents)}
          </AppText>
          <AppText variant="mono" tone="muted">
            {formatHourlyRate(project.rewardCents, project.estMinutes)}
          </AppText>
        </View>
      </View>
      <View style={styles.footer}>
        <View style={styles.facts}>
          <IconText icon={Clock} text={formatMinutes(project.estMinutes)} />
          <IconText
            icon={Users}
            tone={slotsLeft <= LOW_SLOT_COUNT ? 'warning' : 'muted'}
            text={t('slotsLeft', { count: slotsLeft, formattedCount: formatCount(slotsLeft) })}
          />
        </View>
        <StatusBadge {...badge} />
      </View>
      {shouldCompleteProfile(project) && (
        <AppText variant="secondary" tone="warning" style={styles.hint}>
          {t('needsProfile')}
        </AppText>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
  reward: { alignItems: 'flex-end' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  facts: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.md },
  hint: { marginTop: -spacing.xs },
});
