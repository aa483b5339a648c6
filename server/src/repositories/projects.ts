import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { TaskDraft } from '../api/schemas/task.ts';
import type { Database, DatabaseTransaction } from '../core/database.ts';
import type { Projects } from '../core/databaseTypes.generated.ts';
import type { Condition, OwnedProjectKey } from '../domain/model.ts';
import { requireFound } from '../domain/refusal.ts';

export const PROJECT_COLUMNS = [
  'id',
  'providerId',
  'title',
  'description',
  'consentText',
  'category',
  'rewardCents',
  'feeCents',
  'estMinutes',
  'slots',
  'slotsFilled',
  'submittedCount',
  'approvedCount',
  'rejectedCount',
  'taskCount',
  'deadline',
  'timeZone',
  'closesAt',
  'revision',
  'state',
  'closeReason',
  'fundingStatus',
  'fundedCents',
  'fundingChargeId',
  'createdAt',
  'updatedAt',
] as const;

export type ProjectRow = Pick<Selectable<Projects>, (typeof PROJECT_COLUMNS)[number]>;

export function findProject(database: Database, projectId: string): Promise<ProjectRow | undefined> {
  return database
    .selectFrom('projects')
    .select(PROJECT_COLUMNS)
    .where('id', '=', projectId)
    .executeTakeFirst();
}

/** Every change to a project's applications or money happens under this lock, which is taken first. */
export function lockProject(
  transaction: DatabaseTransaction,
  projectId: string,
): Promise<ProjectRow | undefined> {
  return transaction
    .selectFrom('projects')
    .select(PROJECT_COLUMNS)
    .where('id', '=', projectId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function getOwnedProjectRow(database: Database, key: OwnedProjectKey): Promise<ProjectRow> {
  return requireOwnership(await findProject(database, key.projectId), key);
}

export async function lockOwnedProject(
  transaction: DatabaseTransaction,
  key: OwnedProjectKey,
): Promise<ProjectRow> {
  return requireOwnership(await lockProject(transaction, key.projectId), key);
}

function requireOwnership(project: ProjectRow | undefined, key: OwnedProjectKey): ProjectRow {
  return requireFound(project?.providerId === key.providerId ? project : undefined);
}

/** Locks, in id order, the user's own open projects and those where they have work in progress. */
export function lockProjectsOfUser(transaction: DatabaseTransaction, userId: string): Promise<ProjectRow[]> {
  const projectIds = sql<string>`(
    select id from projects where provider_id = ${userId} and state <> 'closed'
    union all
    select project_id from applications where participant_id = ${userId} and state = 'inProgress'
  )`;
  return transaction
    .selectFrom('projects')
    .select(PROJECT_COLUMNS)
    .where('id', 'in', projectIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function listPublishedProjects(database: Database, providerId: string): Promise<ProjectRow[]> {
  return database
    .selectFrom('projects')
    .select(PROJECT_COLUMNS)
    .where('providerId', '=', providerId)
    .where('state', '=', 'published')
    .execute();
}

/** The provider's projects that are published, or closed with work still in progress. */
export async function listActiveProjectIds(database: Database, providerId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('projects')
    .select('id')
    .where('providerId', '=', providerId)
    .where(
      sql<boolean>`(state = 'published' or slots_filled > submitted_count + approved_count + rejected_count)`,
    )
    .execute();
  return rows.map((row) => row.id);
}

/** Returns the id of the provider's existing project when one has the same `creationKey`. */
export async function insertProject(
  database: Database,
  project: Insertable<Projects>,
): Promise<{ id: string; isNew: boolean }> {
  const inserted = await database
    .insertInto('projects')
    .values(project)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (inserted) return { id: inserted.id, isNew: true };

  const { providerId, creationKey } = project;
  const { id } = await database
    .selectFrom('projects')
    .select('id')
    .where((builder) => builder.and({ providerId, creationKey }))
    .executeTakeFirstOrThrow();
  return { id, isNew: false };
}

export function updateProject(
  database: Database,
  projectId: string,
  changes: Updateable<Projects>,
): Promise<ProjectRow> {
  return database
    .updateTable('projects')
    .set(changes)
    .where('id', '=', projectId)
    .returning(PROJECT_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function deleteProject(database: Database, projectId: string): Promise<void> {
  await database.deleteFrom('projects').where('id', '=', projectId).execute();
}

export async function replaceConditionsAndTasks(
  transaction: DatabaseTransaction,
  projectId: string,
  { conditions, tasks }: { conditions: Condition[]; tasks: TaskDraft[] },
): Promise<void> {
  await transaction.deleteFrom('eligibilityConditions').where('projectId', '=', projectId).execute();
  await transaction.deleteFrom('tasks').where('projectId', '=', projectId).execute();
  if (conditions.length > 0) {
    const rows = conditions.map((condition, order) => ({ ...condition, projectId, order }));
    await transaction.insertInto('eligibilityConditions').values(rows).execute();
  }
  if (tasks.length > 0) {
    const rows = tasks.map((task, order) => ({ ...task, projectId, order }));
    await transaction.insertInto('tasks').values(rows).execute();
  }
}

/** Projects past their deadline that are still published or still have work in progress. */
export async function findOverdueProjectIds(database: Database, now: Date, limit: number): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from projects where state = 'published' and closes_at <= ${now}
    union
    select projects.id from applications join projects on projects.id = applications.project_id
    where applications.state = 'inProgress' and closes_at <= ${now}
    limit ${limit}
  `.execute(database);
  return rows.map((row) => row.id);
}
