import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import type { OwnedProjectSummary } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme/tokens';

import { describeOwnedProject } from './describeOwnedProject';
import { ProjectStateBadge } from './ProjectStateBadge';
import { SlotProgress } from './SlotProgress';

interface OwnedProjectRowProps {
  project: OwnedProjectSummary;
  onOpen: () => void;
  onEdit: () => void;
}

export function OwnedProjectRow({ project, onOpen, onEdit }: OwnedProjectRowProps): ReactElement {
  const { t } = useTranslation('provider');
  const heading = (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <AppText variant="itemTitle" numberOfLines={3} style={styles.fill}>
          {project.title}
        </AppText>
        <ProjectStateBadge state={project.state} />
      </View>
      <AppText variant="secondary" tone="muted">
        {describeOwnedProject(project)}
      </AppText>
    </View>
  );

  if (project.state !== 'draft') {
    return (
      <Panel onPress={onOpen}>
        {heading}
        <SlotProgress project={project} />
      </Panel>
    );
  }

  // The two controls are siblings, because a screen reader cannot reach a button inside another.
  return (
    <Panel style={styles.draftPanel}>
      <AppPressable onPress={onOpen} style={styles.draftHeading}>
        {heading}
      </AppPressable>
      <View style={styles.draftFooter}>
        <AppText variant="secondary" tone="muted" style={styles.fill}>
          {t('summary.taskCount', { count: project.taskCount })}
          {' · '}
          {t('summary.slotCount', { count: project.slots })}
        </AppText>
        <Button
          variant="text"
          label={t('actions.keepEditing')}
          aria-label={t('actions.keepEditingProject', { title: project.title })}
          onPress={onEdit}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  draftPanel: { gap: 0, paddingTop: 0, paddingBottom: spacing.xs },
  draftHeading: { paddingTop: spacing.lg },
  draftFooter: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
