import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { Task, TaskType } from '@/services/api/generated/types.gen';
import { sizes, spacing } from '@/theme/tokens';
import { editorLimits } from '@/utils/editor/editorLimits';
import { playSelectionHaptic } from '@/utils/haptics';

import { DRAG_HANDLE_WIDTH, TaskRow } from './TaskRow';
import { TaskTypeGrid } from './TaskTypeGrid';

interface TasksSectionProps {
  tasks: Task[];
  isFull: boolean;
  header: ReactElement;
  onAdd: (type: TaskType) => void;
  onEdit: (index: number, task: Task) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

// The drag gesture starts after 1 point, before scrolling would. Limiting it to the column of the
// handles leaves the rest of the list free to scroll.
const DRAG_AREA = { right: -sizes.screenPadding, width: DRAG_HANDLE_WIDTH + spacing.sm };

export function TasksSection({
  tasks,
  isFull,
  header,
  onAdd,
  onEdit,
  onMove,
}: TasksSectionProps): ReactElement {
  const { t } = useTranslation('editor');
  const listRef = useRef<FlatList<Task>>(null);
  const countAfterAddRef = useRef<number>(undefined);

  function moveTask(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex) return;
    onMove(fromIndex, toIndex);
    AccessibilityInfo.announceForAccessibility(
      t('tasks.moved', { position: toIndex + 1, total: tasks.length }),
    );
  }

  function addTask(type: TaskType): void {
    countAfterAddRef.current = tasks.length + 1;
    onAdd(type);
  }

  /** Keeps the type grid on screen after an added task has pushed it down. */
  function scrollPastAddedTask(_width: number, contentHeight: number): void {
    if (countAfterAddRef.current !== tasks.length) return;
    countAfterAddRef.current = undefined;
    listRef.current?.scrollToOffset({ offset: contentHeight });
  }

  return (
    <DraggableFlatList
      ref={listRef}
      data={tasks}
      keyExtractor={(task) => task.id}
      activationDistance={1}
      dragHitSlop={DRAG_AREA}
      windowSize={7}
      onDragBegin={playSelectionHaptic}
      onDragEnd={({ from, to }) => moveTask(from, to)}
      onContentSizeChange={scrollPastAddedTask}
      containerStyle={styles.list}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View style={styles.footer}>
          <SectionLabel label={t('tasks.addHeading')} />
          {isFull ? (
            <Notice message={t('tasks.limitReached', editorLimits.taskCount)} />
          ) : (
            <TaskTypeGrid onSelect={addTask} />
          )}
        </View>
      }
      renderItem={({ item: task, drag, isActive }) => (
        <TaskRow
          task={task}
          isLast={task.order === tasks.length - 1}
          isDragging={isActive}
          onPress={() => onEdit(task.order, task)}
          onDragStart={drag}
          onMove={(toIndex) => moveTask(task.order, toIndex)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: sizes.screenPadding, paddingBottom: spacing.xxl },
  footer: { gap: spacing.md },
});
