import type { DatabaseTransaction } from '../core/database.ts';
import type { ChargeOutcome } from '../integrations/payments/PaymentGateway.ts';
import { getCharge, isChargeOpen, updateOpenCharge, type ChargeRow } from '../repositories/charges.ts';
import { finishPaymentOperation } from '../repositories/paymentOperations.ts';
import { lockProject, updateProject, type ProjectRow } from '../repositories/projects.ts';
import { getUserRow } from '../repositories/users.ts';
import { buildAppLink } from './appLinks.ts';
import type { PaymentContext, ServiceContext } from './context.ts';
import { requestRefund } from './refunds.ts';

/** Makes or repeats the charge's call. Rejects with UnknownPaymentOutcomeError when it must be repeated. */
export async function resolveCharge(context: PaymentContext, chargeId: string): Promise<void> {
  const charge = await getCharge(context.database, chargeId);
  if (!isChargeOpen(charge)) return;

  const outcome = await context.paymentGateway.charge({
    providerId: charge.providerId,
    amountCents: charge.amountCents,
    returnUrl: buildAppLink(context, `my-projects/${charge.projectId}/payment`),
    idempotencyKey: charge.id,
  });
  await recordChargeOutcome(context, charge, outcome);
}

export async function recordChargeOutcome(
  context: ServiceContext,
  charge: ChargeRow,
  outcome: ChargeOutcome,
): Promise<void> {
  const { status, reference } = outcome;
  const actionUrl = status === 'actionRequired' ? outcome.actionUrl : null;
  const now = context.clock.getNow();

  await context.database.transaction().execute(async (transaction) => {
    const project = await lockProject(transaction, charge.projectId);
    const wasOpen = await updateOpenCharge(transaction, charge.id, { status, reference, actionUrl });
    if (!wasOpen || status === 'actionRequired') return;

    await finishPaymentOperation(transaction, 'resolveCharge', charge.id);
    if (status === 'declined') return;

    if (project && (await canChargeFundProject(transaction, charge, project, now))) {
      await updateProject(transaction, project.id, {
        state: 'published',
        fundingStatus: 'funded',
        fundedCents: charge.amountCents,
        fundingChargeId: charge.id,
        publishedAt: now,
        updatedAt: now,
      });
    } else {
      await requestRefund(transaction, charge.id, charge.amountCents, now);
    }
  });
}

async function canChargeFundProject(
  transaction: DatabaseTransaction,
  charge: ChargeRow,
  project: ProjectRow,
  now: Date,
): Promise<boolean> {
  const provider = await getUserRow(transaction, project.providerId);
  return (
    project.state === 'draft' &&
    project.revision === charge.projectRevision &&
    project.closesAt > now &&
    provider.suspendedAt === null &&
    provider.deletedAt === null
  );
}
