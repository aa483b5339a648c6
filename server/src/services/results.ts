import type { Results, TaskResult, TextAnswerPage } from '../api/schemas/results.ts';
import type { Task } from '../api/schemas/task.ts';
import type { OwnedProjectKey } from '../domain/model.ts';
import { getOwnedProjectRow } from '../repositories/projects.ts';
import { findTaskTotals, findTextAnswerPage, type TaskTotals } from '../repositories/results.ts';
import { listTasks } from '../repositories/tasks.ts';
import type { ServiceContext } from './context.ts';

const RATING_LABELS = ['1', '2', '3', '4', '5'];

export function getResults(context: ServiceContext, key: OwnedProjectKey): Promise<Results> {
  // One snapshot keeps approvedCount consistent with the totals.
  return context.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const { id, approvedCount } = await getOwnedProjectRow(transaction, key);
      const tasks = await listTasks(transaction, id);
      const totals = await findTaskTotals(transaction, id);
      const totalsByTaskId = new Map(totals.map((taskTotals) => [taskTotals.taskId, taskTotals]));
      return {
        approvedCount,
        tasks: tasks.map((task) => buildTaskResult(task, totalsByTaskId.get(task.id), approvedCount)),
      };
    });
}

export async function listTextAnswers(
  context: ServiceContext,
  key: OwnedProjectKey,
  query: { taskId: string; cursor: string | undefined },
): Promise<TextAnswerPage> {
  const project = await getOwnedProjectRow(context.database, key);
  return findTextAnswerPage(context.database, project.id, query);
}

function buildTaskResult(task: Task, totals: TaskTotals | undefined, approvedCount: number): TaskResult {
  const answeredCount = totals?.answeredCount ?? 0;
  const countsByLabel = new Map(totals?.choiceCounts?.map(({ label, count }) => [label, count]));
  const labels = task.type === 'rating' ? RATING_LABELS : task.options;
  return {
    task,
    answeredCount,
    skippedCount: approvedCount - answeredCount,
    distribution: labels.map((label) => ({ label, count: countsByLabel.get(label) ?? 0 })),
    statistics: totals?.statistics ?? null,
    sampleTexts: totals?.sampleTexts ?? [],
  };
}
