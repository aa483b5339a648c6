import { sql, type Insertable, type NotNull, type Updateable } from 'kysely';
import type { Database } from '../core/database.ts';
import type { Payouts } from '../core/databaseTypes.generated.ts';

export interface PendingTransfer {
  id: string;
  amountCents: number;
  idempotencyKey: string;
  accountId: string;
  participantId: string;
  applicationId: string;
  projectId: string;
  projectTitle: string;
}

export function insertPayouts(
  database: Database,
  payouts: Insertable<Payouts>[],
): Promise<{ id: string; participantId: string }[]> {
  return database.insertInto('payouts').values(payouts).returning(['id', 'participantId']).execute();
}

export async function listPendingPayoutIds(database: Database, participantId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('payouts')
    .select('id')
    .where('participantId', '=', participantId)
    .where('status', '=', 'pending')
    .execute();
  return rows.map((row) => row.id);
}

/** Moves failed payouts back to pending under a new idempotency key: one, or all without `payoutId`. */
export async function reopenFailedPayouts(
  database: Database,
  participantId: string,
  payoutId?: string,
): Promise<string[]> {
  const rows = await database
    .updateTable('payouts')
    .set({ status: 'pending', idempotencyKey: sql`gen_random_uuid()` })
    .where((builder) => builder.and({ participantId, id: payoutId, status: 'failed' }))
    .returning('id')
    .execute();
  return rows.map((row) => row.id);
}

export function findPendingTransfer(
  database: Database,
  payoutId: string,
): Promise<PendingTransfer | undefined> {
  return database
    .selectFrom('payouts')
    .innerJoin('users', 'users.id', 'payouts.participantId')
    .innerJoin('applications', 'applications.id', 'payouts.applicationId')
    .innerJoin('projects', 'projects.id', 'applications.projectId')
    .select([
      'payouts.id',
      'payouts.participantId',
      'amountCents',
      'idempotencyKey',
      'payoutAccountId as accountId',
      'applicationId',
      'projectId',
      'title as projectTitle',
    ])
    .$narrowType<{ accountId: NotNull }>()
    .where('payouts.id', '=', payoutId)
    .where('status', '=', 'pending')
    .where('users.payoutStatus', '=', 'active')
    .executeTakeFirst();
}

/** Returns false when another job has already recorded the outcome of this idempotency key. */
export async function updatePendingPayout(
  database: Database,
  transfer: PendingTransfer,
  changes: Updateable<Payouts>,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('payouts')
    .set(changes)
    .where((builder) =>
      builder.and({ id: transfer.id, status: 'pending', idempotencyKey: transfer.idempotencyKey }),
    )
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
