import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroupRow } from '@/components/ui/ListGroupRow';
import { usePullToRefresh } from '@/components/ui/usePullToRefresh';
import type { Task } from '@/services/api/generated/types.gen';
import { sizes, spacing } from '@/theme/tokens';

interface TaskListProps {
  tasks: readonly Task[];
  renderRow: (task: Task, index: number) => ReactNode;
  /** Scrolls with the list. */
  header?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A virtualized panel with a row for each task. */
export function TaskList({ tasks, renderRow, header, onRefresh }: TaskListProps): ReactElement {
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <FlashList
      data={tasks}
      keyExtractor={(task) => task.id}
      renderItem={({ item: task, index }) => (
        <ListGroupRow isFirst={index === 0} isLast={index === tasks.length - 1}>
          {renderRow(task, index)}
        </ListGroupRow>
      )}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenPadding, paddingTop: spacing.xs, paddingBottom: spacing.xxl },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
