import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { Task } from '@/services/api/generated/types.gen';
import type { DraftAnswers } from '@/utils/answers/draftAnswer';
import { findAnswerProblem } from '@/utils/answers/draftProgress';

import { AnswerSummaryRow } from './AnswerSummaryRow';
import { TaskList } from './TaskList';

interface AnswerSummaryProps {
  tasks: Task[];
  answers: DraftAnswers;
  notices: ReactNode;
  onOpenTask: (index: number) => void;
}

export function AnswerSummary({ tasks, answers, notices, onOpenTask }: AnswerSummaryProps): ReactElement {
  const { t } = useTranslation('tasks', { keyPrefix: 'summary' });
  const problems = tasks.map((task) => findAnswerProblem(task, answers[task.id]));
  const firstProblemIndex = problems.findIndex(Boolean);
  const missingCount = problems.filter((problem) => problem?.kind === 'missing').length;
  const invalidCount = problems.filter(Boolean).length - missingCount;
  const problemMessages = [
    missingCount > 0 && t('missing', { count: missingCount }),
    invalidCount > 0 && t('invalid', { count: invalidCount }),
  ];

  const header = (
    <>
      {notices}
      {firstProblemIndex !== -1 && (
        <Notice
          tone="danger"
          message={problemMessages.filter(Boolean).join(' ')}
          action={{
            label: t('goToProblem', { number: firstProblemIndex + 1 }),
            onPress: () => onOpenTask(firstProblemIndex),
          }}
        />
      )}
    </>
  );

  return (
    <TaskList
      tasks={tasks}
      header={header}
      renderRow={(task, index) => (
        <AnswerSummaryRow
          number={index + 1}
          task={task}
          answer={answers[task.id]}
          problem={problems[index]}
          onPress={() => onOpenTask(index)}
        />
      )}
    />
  );
}
