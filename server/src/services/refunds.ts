import { randomUUID } from 'node:crypto';
import type { DatabaseTransaction } from '../core/database.ts';
import { calculateRefundableCents } from '../domain/money.ts';
import { finishPaymentOperation, startPaymentOperations } from '../repositories/paymentOperations.ts';
import { findProject, lockProject, updateProject } from '../repositories/projects.ts';
import {
  findPendingRefund,
  getRefundTotals,
  insertRefund,
  updatePendingRefund,
} from '../repositories/refunds.ts';
import type { PaymentContext } from './context.ts';
import { createNotifications } from './notifications.ts';

/** Requests what a closed project owes now, minus what was already requested. Needs the project's lock. */
export async function requestOwedRefund(
  transaction: DatabaseTransaction,
  projectId: string,
  now: Date,
): Promise<void> {
  const project = await findProject(transaction, projectId);
  if (project?.state !== 'closed' || project.fundingChargeId === null) return;

  const { refundedCents, pendingRefundCents } = await getRefundTotals(transaction, project.fundingChargeId);
  const amountCents = calculateRefundableCents(project) - refundedCents - pendingRefundCents;
  if (amountCents > 0) await requestRefund(transaction, project.fundingChargeId, amountCents, now);
}

export async function requestRefund(
  transaction: DatabaseTransaction,
  chargeId: string,
  amountCents: number,
  now: Date,
): Promise<void> {
  const refundId = await insertRefund(transaction, chargeId, amountCents, now);
  await startPaymentOperations(transaction, 'sendRefund', [refundId], now);
}

export async function sendRefund(context: PaymentContext, refundId: string): Promise<void> {
  const refund = await findPendingRefund(context.database, refundId);
  if (!refund) return;

  const { chargeReference, amountCents, idempotencyKey } = refund;
  const { status, reference } = await context.paymentGateway.refund({
    chargeReference,
    amountCents,
    idempotencyKey,
  });
  if (status === 'failed') {
    // The operation stays open, and its next check needs a new key to be a new attempt.
    await updatePendingRefund(context.database, refund, { idempotencyKey: randomUUID() });
    return;
  }

  await context.database.transaction().execute(async (transaction) => {
    const project = await lockProject(transaction, refund.projectId);
    if (!(await updatePendingRefund(transaction, refund, { status, reference }))) return;

    await finishPaymentOperation(transaction, 'sendRefund', refund.id);
    if (project?.fundingChargeId === refund.chargeId) {
      await updateProject(transaction, project.id, { fundingStatus: 'refunded' });
    }
    const notification = {
      type: 'refundIssued',
      userId: refund.providerId,
      projectId: project?.id ?? null,
      projectTitle: project?.title ?? refund.projectTitle,
      applicationId: null,
      amountCents,
    } as const;
    await createNotifications(transaction, [notification], context.clock.getNow());
  });
}
