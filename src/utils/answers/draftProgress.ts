import type { Task } from '@/services/api/generated/types.gen';

import { type AnswerProblem, checkAnswer } from './checkAnswer';
import type { DraftAnswer, DraftAnswers } from './draftAnswer';

/** Returns what keeps the answer from being submitted: the phone's own check, or the server's refusal. */
export function findAnswerProblem(task: Task, answer: DraftAnswer | undefined): AnswerProblem | undefined {
  if (answer?.refusalMessage !== undefined) return { kind: 'invalid', message: answer.refusalMessage };
  return checkAnswer(task, answer?.input ?? null).problem;
}

export function isSubmittable(tasks: readonly Task[], answers: DraftAnswers): boolean {
  return tasks.every((task) => findAnswerProblem(task, answers[task.id]) === undefined);
}

function isAnswered(answer: DraftAnswer | undefined): boolean {
  return answer !== undefined && answer.value !== null && ['pending', 'synced'].includes(answer.status);
}

export function countAnswered(answers: DraftAnswers): number {
  return Object.values(answers).filter(isAnswered).length;
}

/** Returns the index of the task to resume at, or `tasks.length` for the summary. */
export function findResumeIndex(
  tasks: readonly Task[],
  answers: DraftAnswers,
  hasSeenSummary: boolean,
): number {
  const index = tasks.findIndex((task) => {
    // Once the summary was reached, an unanswered optional task was skipped on purpose.
    if (!hasSeenSummary && !isAnswered(answers[task.id])) return true;
    return findAnswerProblem(task, answers[task.id]) !== undefined;
  });
  return index === -1 ? tasks.length : index;
}
