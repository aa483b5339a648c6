import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { getTaskTypeLabel, TASK_TYPE_ICONS } from '@/components/tasks/taskTypes';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Panel } from '@/components/ui/Panel';
import type { Task } from '@/services/api/generated/types.gen';
import { sizes, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { summarizeTask } from '@/utils/editor/summarizeTask';

interface TaskRowProps {
  task: Task;
  isLast: boolean;
  isDragging: boolean;
  onPress: () => void;
  onDragStart: () => void;
  onMove: (toIndex: number) => void;
}

export const DRAG_HANDLE_WIDTH = sizes.minimumTouchTarget;

export function TaskRow({
  task,
  isLast,
  isDragging,
  onPress,
  onDragStart,
  onMove,
}: TaskRowProps): ReactElement {
  const { t } = useTranslation(['editor', 'tasks']);
  const palette = usePalette();
  const summary = [getTaskTypeLabel(task.type), ...summarizeTask(task)].join(' · ');
  const moveActions = [
    ...(task.order > 0 ? [{ name: 'moveUp', label: t('tasks.moveUp') }] : []),
    ...(isLast ? [] : [{ name: 'moveDown', label: t('tasks.moveDown') }]),
  ];

  return (
    <Panel style={[styles.row, isDragging && [styles.dragging, { borderColor: palette.accent }]]}>
      <AppPressable
        aria-label={t('tasks.rowLabel', { position: task.order + 1, prompt: task.prompt })}
        accessibilityHint={summary}
        accessibilityActions={moveActions}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'moveUp') onMove(task.order - 1);
          if (nativeEvent.actionName === 'moveDown') onMove(task.order + 1);
        }}
        onPress={onPress}
        style={styles.content}
      >
        <IconTile icon={TASK_TYPE_ICONS[task.type]} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {t('tasks:numberedPrompt', { number: task.order + 1, prompt: task.prompt })}
          </AppText>
          <AppText variant="secondary" tone="muted">
            {summary}
          </AppText>
        </View>
      </AppPressable>
      {/* Screen readers reorder with the row's actions instead. */}
      <Pressable aria-hidden tabIndex={-1} testID="drag-handle" onPressIn={onDragStart} style={styles.handle}>
        <Icon icon={GripVertical} tone={isDragging ? 'accent' : 'muted'} />
      </Pressable>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 0, padding: 0, marginBottom: spacing.sm },
  dragging: { transform: [{ rotate: '-1.2deg' }] },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  text: { flex: 1 },
  handle: { width: DRAG_HANDLE_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
