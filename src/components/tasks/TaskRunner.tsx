import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StackHeader } from '@/components/ui/StackHeader';
import type { Task } from '@/services/api/generated/types.gen';
import type { RawAnswer } from '@/utils/answers/checkAnswer';
import type { DraftAnswers } from '@/utils/answers/draftAnswer';
import { findResumeIndex } from '@/utils/answers/draftProgress';

import { AnswerSummary } from './AnswerSummary';
import { TaskStep } from './TaskStep';

interface TaskRunnerProps {
  tasks: Task[];
  answers: DraftAnswers;
  /** Whether the last task was passed in an earlier visit. */
  hasSeenSummary?: boolean;
  /** Shown in the header of each task. */
  status: ReactNode;
  /** Shown at the top of every page. */
  notices?: ReactNode;
  summaryFooter: ReactNode;
  /** Keeps the summary open during Submit, which would not include a later edit. */
  isLocked?: boolean;
  onChange: (task: Task, input: RawAnswer) => void;
  onLastTaskPassed?: () => void;
  onClose: () => void;
}

/** Up to this count, Next reaches any task quickly enough. */
const MAX_TASK_COUNT_WITHOUT_SHORTCUT = 10;

/** One task a page, then the summary. The caller decides where the answers are kept. */
export function TaskRunner({
  tasks,
  answers,
  hasSeenSummary = false,
  status,
  notices,
  summaryFooter,
  isLocked = false,
  onChange,
  onLastTaskPassed,
  onClose,
}: TaskRunnerProps): ReactElement {
  const { t } = useTranslation('tasks');
  const summaryIndex = tasks.length;
  const [index, setIndex] = useState(() => findResumeIndex(tasks, answers, hasSeenSummary));
  const [isCorrecting, setIsCorrecting] = useState(false);
  const task = tasks[index];

  function getTitle(pageIndex: number): string {
    return pageIndex === summaryIndex
      ? t('summary.title')
      : t('position', { number: pageIndex + 1, total: tasks.length });
  }

  function openPage(pageIndex: number, options = { isCorrecting: false }): void {
    if (isLocked) return;
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(getTitle(pageIndex));
    setIndex(pageIndex);
    setIsCorrecting(options.isCorrecting);
  }

  function openNextPage(): void {
    if (index === summaryIndex - 1) onLastTaskPassed?.();
    openPage(isCorrecting ? summaryIndex : index + 1);
  }

  const header = (
    <StackHeader backIcon="close" onBack={onClose} title={getTitle(index)} actions={task && status} />
  );

  if (!task) {
    return (
      <ScreenLayout scroll={false} header={header} footer={summaryFooter}>
        <AnswerSummary
          tasks={tasks}
          answers={answers}
          notices={notices}
          onOpenTask={(taskIndex) => openPage(taskIndex, { isCorrecting: hasSeenSummary })}
        />
      </ScreenLayout>
    );
  }

  const leadsToSummary = isCorrecting || index === summaryIndex - 1;
  const showsShortcut = !leadsToSummary && (hasSeenSummary || tasks.length > MAX_TASK_COUNT_WITHOUT_SHORTCUT);

  return (
    <TaskStep
      key={task.id}
      task={task}
      answer={answers[task.id]}
      header={
        <>
          {header}
          <ProgressBar segmented label={t('progress')} value={index + 1} max={tasks.length} />
        </>
      }
      notices={notices}
      nextLabel={leadsToSummary ? t('review') : t('next')}
      showsAllProblems={isCorrecting}
      onChange={(input) => onChange(task, input)}
      onNext={openNextPage}
      onBack={index > 0 ? () => openPage(index - 1) : undefined}
      onOpenSummary={showsShortcut ? () => openPage(summaryIndex) : undefined}
    />
  );
}
