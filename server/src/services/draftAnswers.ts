import type { Answer, SavedAnswers } from '../api/schemas/application.ts';
import type { Task } from '../api/schemas/task.ts';
import { findAnswerProblem, normalizeAnswer, UNKNOWN_TASK_MESSAGE } from '../domain/answers.ts';
import { assertTransition, getEffectiveApplicationState } from '../domain/applicationState.ts';
import type { ApplicationKey } from '../domain/model.ts';
import { requireFound } from '../domain/refusal.ts';
import { upsertAnswers } from '../repositories/answers.ts';
import { lockApplication } from '../repositories/applications.ts';
import { listTasks } from '../repositories/tasks.ts';
import type { ServiceContext } from './context.ts';

/** Gives one result per task. A refused answer does not block the others. */
export function saveDraftAnswers(
  context: ServiceContext,
  key: ApplicationKey,
  input: Answer[],
): Promise<SavedAnswers> {
  return context.database.transaction().execute(async (transaction) => {
    const { projectId, state, closesAt } = requireFound(await lockApplication(transaction, key));
    assertTransition(getEffectiveApplicationState(state, closesAt, context.clock.getNow()), 'submitted');

    const tasks = await listTasks(transaction, projectId);
    const answers = selectLatestAnswers(input).map((answer) => ({
      ...answer,
      refusal: findDraftRefusal(tasks, answer),
    }));
    const acceptedAnswers = answers.filter(({ refusal }) => refusal === null);
    const savedTaskIds = await upsertAnswers(transaction, key.applicationId, acceptedAnswers);

    return {
      results: answers.map(({ taskId, refusal }) =>
        refusal === null
          ? { taskId, status: savedTaskIds.includes(taskId) ? 'saved' : 'stale' }
          : { taskId, status: 'refused', message: refusal },
      ),
    };
  });
}

/** Normalizes the answers and keeps the highest revision of each task. */
function selectLatestAnswers(input: Answer[]): Answer[] {
  const answersByTaskId = new Map<string, Answer>();
  for (const answer of input) {
    if (answer.revision < (answersByTaskId.get(answer.taskId)?.revision ?? 0)) continue;
    answersByTaskId.set(answer.taskId, { ...answer, value: normalizeAnswer(answer.value) });
  }
  return [...answersByTaskId.values()];
}

function findDraftRefusal(tasks: Task[], answer: Answer): string | null {
  const task = tasks.find(({ id }) => id === answer.taskId);
  if (!task) return UNKNOWN_TASK_MESSAGE;
  const problem = findAnswerProblem(task, answer.value);
  return problem && !problem.isIncomplete ? problem.message : null;
}
