import { sql } from 'kysely';
import type { OwnedProjectQuery } from '../api/schemas/ownedProject.ts';
import type { Database } from '../core/database.ts';
import { buildCursorFilter, createPage, PAGE_SIZE, type Page } from './pagination.ts';
import { PROJECT_COLUMNS, type ProjectRow } from './projects.ts';

export async function findOwnedProjectPage(
  database: Database,
  providerId: string,
  { state, cursor }: OwnedProjectQuery,
): Promise<Page<ProjectRow & { refundedCents: number }>> {
  const refundedCents = sql<number>`(
    select coalesce(sum(amount_cents), 0) from refunds
    where charge_id = projects.funding_charge_id and status = 'refunded'
  )`;
  const rows = await database
    .selectFrom('projects')
    .select([...PROJECT_COLUMNS, refundedCents.as('refundedCents')])
    .where((builder) => builder.and({ providerId, state }))
    .where(buildCursorFilter(['createdAt', 'id'], '<', cursor))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return createPage(rows, (row) => [row.createdAt, row.id]);
}
