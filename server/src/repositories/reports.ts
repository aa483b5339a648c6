import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../core/database.ts';
import type { Reports } from '../core/databaseTypes.generated.ts';

/** A user's later report of a project replaces their earlier one. Returns undefined for an exact repeat. */
export async function upsertReport(
  database: Database,
  report: Insertable<Reports>,
): Promise<string | undefined> {
  const { reason, details } = report;
  const row = await database
    .insertInto('reports')
    .values(report)
    .onConflict((conflict) =>
      conflict
        .columns(['projectId', 'reporterId'])
        .doUpdateSet({ reason, details })
        .where((builder) => builder('reports.reason', '<>', reason).or('reports.details', '<>', details)),
    )
    .returning('id')
    .executeTakeFirst();
  return row?.id;
}

export function getReport(
  database: Database,
  reportId: string,
): Promise<Selectable<Reports> & { title: string; providerId: string }> {
  return database
    .selectFrom('reports')
    .innerJoin('projects', 'projects.id', 'reports.projectId')
    .selectAll('reports')
    .select(['title', 'providerId'])
    .where('reports.id', '=', reportId)
    .executeTakeFirstOrThrow();
}
