import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../core/database.ts';
import type { PaymentJob } from '../core/databaseTypes.generated.ts';
import { addMilliseconds, MINUTE_MS } from '../domain/duration.ts';
import { enqueueJobs } from './jobQueue.ts';

export interface PaymentOperation {
  jobName: PaymentJob;
  subjectId: string;
}

/** Records calls that must be repeated until they have a final outcome. */
export async function trackPaymentOperations(
  transaction: DatabaseTransaction,
  jobName: PaymentJob,
  subjectIds: string[],
  now: Date,
): Promise<void> {
  if (subjectIds.length === 0) return;
  const schedule = { checkCount: 0, startedAt: now, nextCheckAt: addMilliseconds(now, MINUTE_MS) };
  await transaction
    .insertInto('openPaymentOperations')
    .values(subjectIds.map((subjectId) => ({ jobName, subjectId, ...schedule })))
    .onConflict((conflict) => conflict.columns(['jobName', 'subjectId']).doUpdateSet(schedule))
    .execute();
}

/** Tracks the calls and enqueues their first attempt. */
export async function startPaymentOperations(
  transaction: DatabaseTransaction,
  jobName: PaymentJob,
  subjectIds: string[],
  now: Date,
): Promise<void> {
  await trackPaymentOperations(transaction, jobName, subjectIds, now);
  await enqueueJobs(transaction, jobName, subjectIds);
}

export async function finishPaymentOperation(
  transaction: DatabaseTransaction,
  jobName: PaymentJob,
  subjectId: string,
): Promise<void> {
  await transaction
    .deleteFrom('openPaymentOperations')
    .where('jobName', '=', jobName)
    .where('subjectId', '=', subjectId)
    .execute();
}

/** Takes due operations and doubles the wait before their next check, up to 256 minutes. */
export async function claimDuePaymentOperations(
  database: Database,
  now: Date,
  limit: number,
): Promise<PaymentOperation[]> {
  const { rows } = await sql<PaymentOperation>`
    with due as materialized (
      select job_name, subject_id from open_payment_operations
      where next_check_at <= ${now}
      limit ${limit}
      for update skip locked
    )
    update open_payment_operations as operations
    set check_count = check_count + 1,
      next_check_at = ${now}::timestamptz + interval '1 minute' * power(2, least(check_count, 8))
    from due
    where operations.job_name = due.job_name and operations.subject_id = due.subject_id
    returning operations.job_name, operations.subject_id
  `.execute(database);
  return rows;
}
