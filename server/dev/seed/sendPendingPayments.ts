import type { PaymentContext } from '../../src/services/context.ts';
import { sendRefund } from '../../src/services/refunds.ts';
import { sendTransfer } from '../../src/services/transfers.ts';

/** Does the job worker's part at once, so that payments carry the seed's time. */
export async function sendPendingPayments(context: PaymentContext): Promise<void> {
  const operations = await context.database.selectFrom('openPaymentOperations').selectAll().execute();
  for (const { jobName, subjectId } of operations) {
    if (jobName === 'sendTransfer') await sendTransfer(context, subjectId);
    if (jobName === 'sendRefund') await sendRefund(context, subjectId);
  }
}
