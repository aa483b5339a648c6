import type { Selectable, Updateable } from 'kysely';
import type { Database } from '../core/database.ts';
import type { Charges } from '../core/databaseTypes.generated.ts';
import type { ProjectRow } from './projects.ts';

export type ChargeRow = Selectable<Charges>;

const OPEN_STATUSES: ChargeRow['status'][] = ['pending', 'actionRequired'];

export function isChargeOpen(charge: ChargeRow): boolean {
  return OPEN_STATUSES.includes(charge.status);
}

export function getCharge(database: Database, chargeId: string): Promise<ChargeRow> {
  return database.selectFrom('charges').selectAll().where('id', '=', chargeId).executeTakeFirstOrThrow();
}

export function findChargeByReference(database: Database, reference: string): Promise<ChargeRow | undefined> {
  return database.selectFrom('charges').selectAll().where('reference', '=', reference).executeTakeFirst();
}

/** The latest charge for the project's current revision. */
export function findLatestCharge(database: Database, project: ProjectRow): Promise<ChargeRow | undefined> {
  return database
    .selectFrom('charges')
    .selectAll()
    .where('projectId', '=', project.id)
    .where('projectRevision', '=', project.revision)
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export function insertCharge(
  database: Database,
  project: ProjectRow,
  amountCents: number,
  now: Date,
): Promise<ChargeRow> {
  return database
    .insertInto('charges')
    .values({
      providerId: project.providerId,
      projectId: project.id,
      projectRevision: project.revision,
      projectTitle: project.title,
      amountCents,
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns false when the charge already has a final status. */
export async function updateOpenCharge(
  database: Database,
  chargeId: string,
  changes: Updateable<Charges>,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('charges')
    .set(changes)
    .where('id', '=', chargeId)
    .where('status', 'in', OPEN_STATUSES)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
