import { enqueueJobs } from '../repositories/jobQueue.ts';
import { claimDuePaymentOperations } from '../repositories/paymentOperations.ts';
import { BATCH_SIZE } from './batches.ts';
import type { ServiceContext } from './context.ts';

/** Enqueues again every call to the payment service that still has no final outcome. */
export async function resumePaymentOperations({ database, clock }: ServiceContext): Promise<void> {
  const now = clock.getNow();
  let claimedCount: number;
  do {
    claimedCount = await database.transaction().execute(async (transaction) => {
      const operations = await claimDuePaymentOperations(transaction, now, BATCH_SIZE);
      for (const { jobName, subjectId } of operations) await enqueueJobs(transaction, jobName, [subjectId]);
      return operations.length;
    });
  } while (claimedCount === BATCH_SIZE);
}
