import type { Payout } from '../api/schemas/payout.ts';
import { requireFound } from '../domain/refusal.ts';
import { findPayout } from '../repositories/earnings.ts';
import { finishPaymentOperation, startPaymentOperations } from '../repositories/paymentOperations.ts';
import { findPendingTransfer, reopenFailedPayouts, updatePendingPayout } from '../repositories/payouts.ts';
import type { PaymentContext, ServiceContext } from './context.ts';
import { createNotifications } from './notifications.ts';

/** An unknown outcome rejects, and the job repeats the call with the same idempotency key. */
export async function sendTransfer(context: PaymentContext, payoutId: string): Promise<void> {
  const transfer = await findPendingTransfer(context.database, payoutId);
  if (!transfer) return;

  const { accountId, amountCents, idempotencyKey, participantId, projectId, projectTitle, applicationId } =
    transfer;
  const { status, reference } = await context.paymentGateway.transfer({
    accountId,
    amountCents,
    idempotencyKey,
  });
  const now = context.clock.getNow();

  await context.database.transaction().execute(async (transaction) => {
    const changes = status === 'paid' ? { status, transferRef: reference, paidAt: now } : { status };
    if (!(await updatePendingPayout(transaction, transfer, changes))) return;

    await finishPaymentOperation(transaction, 'sendTransfer', payoutId);
    const type = status === 'paid' ? 'payoutPaid' : 'payoutFailed';
    await createNotifications(
      transaction,
      [{ type, userId: participantId, projectId, projectTitle, applicationId, amountCents }],
      now,
    );
  });
}

export function retryPayout(
  context: ServiceContext,
  participantId: string,
  payoutId: string,
): Promise<Payout> {
  return context.database.transaction().execute(async (transaction) => {
    const reopenedIds = await reopenFailedPayouts(transaction, participantId, payoutId);
    await startPaymentOperations(transaction, 'sendTransfer', reopenedIds, context.clock.getNow());
    return requireFound(await findPayout(transaction, participantId, payoutId));
  });
}
