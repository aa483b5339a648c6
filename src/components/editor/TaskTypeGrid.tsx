import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTaskTypeLabel, TASK_TYPE_ICONS } from '@/components/tasks/taskTypes';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import type { TaskType } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme/tokens';
import { TASK_TYPES } from '@/utils/editor/taskForm';

interface TaskTypeGridProps {
  onSelect: (type: TaskType) => void;
}

export function TaskTypeGrid({ onSelect }: TaskTypeGridProps): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <View style={styles.grid}>
      {TASK_TYPES.map((type) => (
        <Panel
          key={type}
          aria-label={t('tasks.addType', { type: getTaskTypeLabel(type) })}
          onPress={() => onSelect(type)}
          style={styles.tile}
        >
          <Icon icon={TASK_TYPE_ICONS[type]} size={22} />
          <AppText variant="label" align="center" style={styles.label}>
            {getTaskTypeLabel(type)}
          </AppText>
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  label: { fontSize: 13, lineHeight: 18 },
});
