import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePullToRefresh } from '@/components/ui/usePullToRefresh';
import type { TaskResult } from '@/services/api/generated/types.gen';
import { sizes, spacing } from '@/theme/tokens';

import { TaskResultPanel } from './TaskResultPanel';

interface TaskResultListProps {
  header: ReactNode;
  results: readonly TaskResult[];
  onOpenTextAnswers: (taskId: string) => void;
  onRefresh: () => Promise<unknown>;
}

/** Virtualized, because 100 tasks can have 5,000 bars. */
export function TaskResultList({
  header,
  results,
  onOpenTextAnswers,
  onRefresh,
}: TaskResultListProps): ReactElement {
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <FlashList
      data={results}
      keyExtractor={({ task }) => task.id}
      getItemType={({ task }) => task.type}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <TaskResultPanel result={item} onOpenTextAnswers={() => onOpenTextAnswers(item.task.id)} />
        </View>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenPadding, paddingBottom: spacing.xxl },
  header: { gap: spacing.md, paddingTop: spacing.xs },
  item: { paddingTop: spacing.md },
});
