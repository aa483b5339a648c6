import type { OwnedProject } from '../api/schemas/ownedProject.ts';
import type { OwnedProjectKey } from '../domain/model.ts';
import { calculateFundingQuote } from '../domain/money.ts';
import { RefusalError } from '../domain/refusal.ts';
import { UnknownPaymentOutcomeError } from '../integrations/payments/PaymentGateway.ts';
import { findLatestCharge, insertCharge, isChargeOpen } from '../repositories/charges.ts';
import { enqueueJobs } from '../repositories/jobQueue.ts';
import { trackPaymentOperations } from '../repositories/paymentOperations.ts';
import { lockOwnedProject } from '../repositories/projects.ts';
import { resolveCharge } from './charges.ts';
import type { PaymentContext, ServiceContext } from './context.ts';
import { getOwnedProject } from './ownedProjects.ts';

export async function publishProject(
  context: PaymentContext,
  key: OwnedProjectKey,
  expectedRevision?: number,
): Promise<OwnedProject> {
  const chargeId = await openCharge(context, key, expectedRevision);
  if (chargeId === null) return getOwnedProject(context, key);

  try {
    await resolveCharge(context, chargeId);
  } catch (error) {
    if (!(error instanceof UnknownPaymentOutcomeError)) throw error;
    await enqueueJobs(context.database, 'resolveCharge', [chargeId]);
  }

  const project = await getOwnedProject(context, key);
  if (project.paymentStatus === 'declined') throw new RefusalError('PAYMENT_DECLINED');
  return project;
}

/** Stores the charge before the payment service is called. Returns null when the project is already funded. */
function openCharge(
  context: ServiceContext,
  key: OwnedProjectKey,
  expectedRevision: number | undefined,
): Promise<string | null> {
  const now = context.clock.getNow();
  return context.database.transaction().execute(async (transaction) => {
    const project = await lockOwnedProject(transaction, key);
    if (project.state !== 'draft') return null;
    if (expectedRevision !== undefined && expectedRevision !== project.revision)
      throw new RefusalError('DRAFT_CHANGED');
    if (project.taskCount === 0) throw new RefusalError('NO_TASKS', { field: 'tasks' });
    if (project.closesAt <= now) throw new RefusalError('DEADLINE_PASSED', { field: 'deadline' });

    const latestCharge = await findLatestCharge(transaction, project);
    if (latestCharge && isChargeOpen(latestCharge)) return latestCharge.id;

    const { totalCents } = calculateFundingQuote(project.rewardCents, project.slots);
    const charge = await insertCharge(transaction, project, totalCents, now);
    await trackPaymentOperations(transaction, 'resolveCharge', [charge.id], now);
    return charge.id;
  });
}
