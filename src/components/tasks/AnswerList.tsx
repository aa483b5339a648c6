import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroupRow } from '@/components/ui/ListGroupRow';
import { usePullToRefresh } from '@/components/ui/usePullToRefresh';
import type { AnswerValue, Task } from '@/services/api/generated/types.gen';
import { sizes, spacing } from '@/theme/tokens';

import { AnswerRow } from './AnswerRow';

interface AnswerListProps {
  tasks: readonly Task[];
  /** A task without an entry shows as skipped. */
  answers: readonly { taskId: string; value: AnswerValue | null }[];
  /** Scrolls with the list. */
  header?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** Read-only answers. It scrolls by itself, so it belongs in `<ScreenLayout scroll={false}>`. */
export function AnswerList({ tasks, answers, header, onRefresh }: AnswerListProps): ReactElement {
  const refreshControl = usePullToRefresh(onRefresh);
  const valuesByTaskId = new Map(answers.map(({ taskId, value }) => [taskId, value]));

  return (
    <FlashList
      data={tasks}
      extraData={answers}
      keyExtractor={(task) => task.id}
      renderItem={({ item: task, index }) => (
        <ListGroupRow isFirst={index === 0} isLast={index === tasks.length - 1}>
          <AnswerRow number={index + 1} task={task} value={valuesByTaskId.get(task.id) ?? null} />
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
