import { sql } from 'kysely';
import type { Answer } from '../api/schemas/application.ts';
import type { Database } from '../core/database.ts';

export function listAnswers(database: Database, applicationId: string): Promise<Answer[]> {
  return database
    .selectFrom('answers')
    .innerJoin('tasks', 'tasks.id', 'answers.taskId')
    .select(['taskId', 'value', 'revision'])
    .where('applicationId', '=', applicationId)
    .orderBy('order')
    .execute();
}

/** Skips an answer whose revision is lower than the stored one. Returns the task ids that it wrote. */
export async function upsertAnswers(
  database: Database,
  applicationId: string,
  answers: Answer[],
): Promise<string[]> {
  if (answers.length === 0) return [];
  const rows = await database
    .insertInto('answers')
    .values(
      answers.map(({ taskId, value, revision }) => ({
        applicationId,
        taskId,
        revision,
        value: value === null ? null : JSON.stringify(value),
      })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['applicationId', 'taskId'])
        .doUpdateSet({ value: sql`excluded.value`, revision: sql`excluded.revision` })
        .whereRef('answers.revision', '<=', 'excluded.revision'),
    )
    .returning('taskId')
    .execute();
  return rows.map((row) => row.taskId);
}

export async function deleteAnswers(database: Database, applicationId: string): Promise<void> {
  await database.deleteFrom('answers').where('applicationId', '=', applicationId).execute();
}
