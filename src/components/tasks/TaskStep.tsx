import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';

import { ActionFooter } from '@/components/ui/ActionFooter';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import type { Task } from '@/services/api/generated/types.gen';
import type { RawAnswer } from '@/utils/answers/checkAnswer';
import type { DraftAnswer } from '@/utils/answers/draftAnswer';
import { findAnswerProblem } from '@/utils/answers/draftProgress';
import { playErrorHaptic } from '@/utils/haptics';

import { TaskPage } from './TaskPage';

interface TaskStepProps {
  task: Task;
  answer: DraftAnswer | undefined;
  header: ReactNode;
  notices: ReactNode;
  nextLabel: string;
  /** Shows every problem from the start, as for a task opened from the summary. */
  showsAllProblems: boolean;
  onChange: (input: RawAnswer) => void;
  onNext: () => void;
  onBack?: () => void;
  onOpenSummary?: () => void;
}

/** "1" is below a minimum of 10 on the way to "15", so an error shows only if it lasts this long. */
const ERROR_DELAY_MS = 800;

/** One task with its Back and Next buttons. Give it the task's id as its key. */
export function TaskStep({
  task,
  answer,
  header,
  notices,
  nextLabel,
  showsAllProblems,
  onChange,
  onNext,
  onBack,
  onOpenSummary,
}: TaskStepProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const scrollRef = useRef<ScrollView>(null);
  const [wasNextRefused, setWasNextRefused] = useState(false);
  const input = answer?.input ?? null;
  const problem = findAnswerProblem(task, answer);
  // A lone minus sign is the start of a number.
  const [isInvalidAfterDelay] = useDebounce(problem?.kind === 'invalid' && input !== '-', ERROR_DELAY_MS);
  const needsCorrection = problem !== undefined && problem.kind !== 'missing';
  const showsProblem = showsAllProblems || (needsCorrection && (wasNextRefused || isInvalidAfterDelay));

  // The error is below the control, which a long list of options pushes off the screen.
  useEffect(() => {
    if (wasNextRefused) scrollRef.current?.scrollToEnd();
  }, [wasNextRefused]);

  function handleNext(): void {
    if (!needsCorrection || showsProblem) {
      onNext();
      return;
    }
    playErrorHaptic();
    setWasNextRefused(true);
  }

  const footer = (
    <ActionFooter direction="row">
      {onBack && <Button variant="secondary" label={t('common:actions.back')} onPress={onBack} />}
      <Button
        label={needsCorrection && showsProblem ? t('fixLater') : nextLabel}
        onPress={handleNext}
        style={styles.next}
      />
      {onOpenSummary && <IconButton icon={ListChecks} label={t('allTasks')} onPress={onOpenSummary} />}
    </ActionFooter>
  );

  return (
    <ScreenLayout header={header} footer={footer} scrollRef={scrollRef}>
      {notices}
      <TaskPage
        task={task}
        input={input}
        replacedInput={answer?.replacedInput}
        error={showsProblem ? problem?.message : undefined}
        onChange={onChange}
        onNext={handleNext}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  next: { flex: 1 },
});
