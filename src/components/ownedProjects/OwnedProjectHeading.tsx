import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { OwnedProject } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme/tokens';

import { describeOwnedProject } from './describeOwnedProject';
import { ProjectStateBadge } from './ProjectStateBadge';

interface OwnedProjectHeadingProps {
  project: OwnedProject;
}

export function OwnedProjectHeading({ project }: OwnedProjectHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText variant="title" role="heading">
        {project.title}
      </AppText>
      <View style={styles.status}>
        <ProjectStateBadge state={project.state} />
        <AppText variant="secondary" tone="muted">
          {describeOwnedProject(project)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingBottom: spacing.xs },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
