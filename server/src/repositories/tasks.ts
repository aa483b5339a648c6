import type { Task } from '../api/schemas/task.ts';
import type { Database } from '../core/database.ts';

export function listTasks(database: Database, projectId: string): Promise<Task[]> {
  return database
    .selectFrom('tasks')
    .select(['id', 'order', 'type', 'prompt', 'options', 'required', 'min', 'max'])
    .where('projectId', '=', projectId)
    .orderBy('order')
    .execute();
}
