import type { ReactElement, ReactNode } from 'react';

import type { AnswerValue, Task } from '@/services/api/generated/types.gen';

import { AnswerRow } from './AnswerRow';
import { TaskList } from './TaskList';

interface AnswerListProps {
  tasks: readonly Task[];
  answers: readonly { taskId: string; value: AnswerValue | null }[];
  /** Shown for a task without an answer, in place of "Skipped". */
  emptyLabel?: string;
  /** Scrolls with the list. */
  header?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** Read-only answers. It scrolls by itself, so it belongs in `<ScreenLayout scroll={false}>`. */
export function AnswerList({ answers, emptyLabel, ...listProps }: AnswerListProps): ReactElement {
  const valuesByTaskId = new Map(answers.map(({ taskId, value }) => [taskId, value]));

  return (
    <TaskList
      {...listProps}
      renderRow={(task, index) => (
        <AnswerRow
          number={index + 1}
          task={task}
          value={valuesByTaskId.get(task.id) ?? null}
          emptyLabel={emptyLabel}
        />
      )}
    />
  );
}
