import { sql, type RawBuilder } from 'kysely';
import type { Task } from '../api/schemas/task.ts';
import type { Database } from '../core/database.ts';

export async function listTasks(database: Database, projectId: string): Promise<Task[]> {
  const { rows } = await buildTaskQuery(projectId).execute(database);
  return rows;
}

export function buildTaskQuery(projectId: string): RawBuilder<Task> {
  return sql`(
    select id, "order", type, prompt, options, required, min, max
    from tasks where project_id = ${projectId} order by "order"
  )`;
}
