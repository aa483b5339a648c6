import type { DeletionSummary } from '../api/schemas/account.ts';
import { calculateRefundableCents } from '../domain/money.ts';
import { countApplicationsByState } from '../repositories/applications.ts';
import { getEarningsTotals } from '../repositories/earnings.ts';
import { startPaymentOperations } from '../repositories/paymentOperations.ts';
import { reopenFailedPayouts } from '../repositories/payouts.ts';
import { deleteProject, listPublishedProjects, lockProjectsOfUser } from '../repositories/projects.ts';
import { eraseUser, lockUser } from '../repositories/users.ts';
import type { ServiceContext } from './context.ts';
import { closeLockedProject } from './projectClosure.ts';
import { withdrawFromLockedProject } from './withdraw.ts';

export async function getDeletionSummary(
  { database }: ServiceContext,
  userId: string,
): Promise<DeletionSummary> {
  const [earnings, counts, projects] = await Promise.all([
    getEarningsTotals(database, userId),
    countApplicationsByState(database, userId),
    listPublishedProjects(database, userId),
  ]);
  return {
    unpaidCents: earnings.pendingCents,
    inReviewCents: earnings.inReviewCents,
    payoutStatus: earnings.payoutStatus,
    inProgressCount: counts.inProgress,
    publishedProjectCount: projects.length,
    refundCents: projects.reduce((total, project) => total + calculateRefundableCents(project), 0),
  };
}

export async function deleteAccount(context: ServiceContext, userId: string): Promise<void> {
  const now = context.clock.getNow();
  await context.database.transaction().execute(async (transaction) => {
    for (const project of await lockProjectsOfUser(transaction, userId)) {
      if (project.providerId !== userId)
        await withdrawFromLockedProject(transaction, project.id, userId, now);
      else if (project.state === 'draft') await deleteProject(transaction, project.id);
      else if (project.state === 'published') await closeLockedProject(transaction, project, 'provider', now);
    }

    await eraseUser(transaction, await lockUser(transaction, userId), now);
    // Nobody is left to press Retry.
    await startPaymentOperations(
      transaction,
      'sendTransfer',
      await reopenFailedPayouts(transaction, userId),
      now,
    );
  });
}
