import { sql, type NotNull, type Updateable } from 'kysely';
import type { Database } from '../core/database.ts';
import type { Refunds } from '../core/databaseTypes.generated.ts';

export interface RefundTotals {
  refundedCents: number;
  pendingRefundCents: number;
}

export interface PendingRefund {
  id: string;
  amountCents: number;
  idempotencyKey: string;
  chargeId: string;
  chargeReference: string;
  providerId: string;
  projectId: string;
  projectTitle: string;
}

export function getRefundTotals(database: Database, chargeId: string | null): Promise<RefundTotals> {
  return database
    .selectFrom('refunds')
    .select([
      sql<number>`coalesce(sum(amount_cents) filter (where status = 'refunded'), 0)`.as('refundedCents'),
      sql<number>`coalesce(sum(amount_cents) filter (where status = 'pending'), 0)`.as('pendingRefundCents'),
    ])
    .where('chargeId', '=', chargeId)
    .executeTakeFirstOrThrow();
}

export async function insertRefund(
  database: Database,
  chargeId: string,
  amountCents: number,
  now: Date,
): Promise<string> {
  const { id } = await database
    .insertInto('refunds')
    .values({ chargeId, amountCents, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function findPendingRefund(database: Database, refundId: string): Promise<PendingRefund | undefined> {
  return database
    .selectFrom('refunds')
    .innerJoin('charges', 'charges.id', 'refunds.chargeId')
    .select([
      'refunds.id',
      'refunds.amountCents',
      'idempotencyKey',
      'chargeId',
      'charges.reference as chargeReference',
      'providerId',
      'projectId',
      'projectTitle',
    ])
    .$narrowType<{ chargeReference: NotNull }>()
    .where('refunds.id', '=', refundId)
    .where('refunds.status', '=', 'pending')
    .executeTakeFirst();
}

/** Returns false when another job has already recorded the outcome of this idempotency key. */
export async function updatePendingRefund(
  database: Database,
  refund: PendingRefund,
  changes: Updateable<Refunds>,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('refunds')
    .set(changes)
    .where((builder) =>
      builder.and({ id: refund.id, status: 'pending', idempotencyKey: refund.idempotencyKey }),
    )
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
