import type { ApprovalTotal, SubmissionSummary } from '../api/schemas/review.ts';
import type { DatabaseTransaction } from '../core/database.ts';
import { assertTransition } from '../domain/applicationState.ts';
import { addMilliseconds } from '../domain/duration.ts';
import type { OwnedProjectKey, SubmissionKey } from '../domain/model.ts';
import { RefusalError, requireFound } from '../domain/refusal.ts';
import { REVIEW_PERIOD_MS } from '../domain/review.ts';
import {
  lockProjectAndSubmission,
  transitionApplications,
  type ApplicationFilter,
} from '../repositories/applications.ts';
import { startPaymentOperations } from '../repositories/paymentOperations.ts';
import { insertPayouts } from '../repositories/payouts.ts';
import { lockOwnedProject, lockProject, type ProjectRow } from '../repositories/projects.ts';
import { findProjectIdsWithOverdueReview, findSubmissionProjectIds } from '../repositories/submissions.ts';
import { lockUsers } from '../repositories/users.ts';
import { processInBatches } from './batches.ts';
import type { ServiceContext } from './context.ts';
import { createNotifications, describeSubject, type NewNotification } from './notifications.ts';
import { getSubmissionSummary } from './reviewQueue.ts';

interface ApprovalRequest {
  filter: ApplicationFilter;
  now: Date;
  isAutoApproved?: boolean;
}

export async function approveApplication(
  context: ServiceContext,
  key: SubmissionKey,
): Promise<SubmissionSummary> {
  await context.database.transaction().execute(async (transaction) => {
    const { project, application } = await lockProjectAndSubmission(transaction, key);
    if (application.state === 'approved') return;
    assertTransition(application.state, 'approved');
    await approveInLockedProject(transaction, project, {
      filter: { ids: [application.id] },
      now: context.clock.getNow(),
    });
  });
  return getSubmissionSummary(context, key);
}

/** Approves nothing unless every id is a submission to this provider. Each project commits on its own. */
export async function approveApplications(
  context: ServiceContext,
  providerId: string,
  applicationIds: string[],
): Promise<ApprovalTotal> {
  const ids = [...new Set(applicationIds)];
  const projectIds = await findSubmissionProjectIds(context.database, providerId, ids);
  if (projectIds.length < ids.length) throw new RefusalError('NOT_FOUND');

  const total = { approvedCount: 0, rewardsCents: 0 };
  for (const projectId of new Set(projectIds)) {
    const { approvedCount, rewardsCents } = await approveInOwnedProject(
      context,
      { providerId, projectId },
      { ids },
    );
    total.approvedCount += approvedCount;
    total.rewardsCents += rewardsCents;
  }
  return total;
}

export function approveProjectQueue(
  context: ServiceContext,
  key: OwnedProjectKey,
  submittedUntil: Date,
): Promise<ApprovalTotal> {
  return approveInOwnedProject(context, key, { submittedUntil });
}

export async function approveOverdueSubmissions({ database, clock }: ServiceContext): Promise<void> {
  const now = clock.getNow();
  const submittedUntil = addMilliseconds(now, -REVIEW_PERIOD_MS);
  await processInBatches(
    (limit) => findProjectIdsWithOverdueReview(database, submittedUntil, limit),
    (projectId) =>
      database.transaction().execute(async (transaction) => {
        const project = requireFound(await lockProject(transaction, projectId));
        await approveInLockedProject(transaction, project, {
          filter: { submittedUntil },
          now,
          isAutoApproved: true,
        });
      }),
  );
}

function approveInOwnedProject(
  context: ServiceContext,
  key: OwnedProjectKey,
  filter: ApplicationFilter,
): Promise<ApprovalTotal> {
  return context.database.transaction().execute(async (transaction) => {
    const project = await lockOwnedProject(transaction, key);
    return approveInLockedProject(transaction, project, { filter, now: context.clock.getNow() });
  });
}

async function approveInLockedProject(
  transaction: DatabaseTransaction,
  project: ProjectRow,
  { filter, now, isAutoApproved = false }: ApprovalRequest,
): Promise<ApprovalTotal> {
  const applications = await transitionApplications(transaction, {
    projectId: project.id,
    filter,
    from: 'submitted',
    to: 'approved',
    changes: { reviewedAt: now, isAutoApproved },
    now,
  });
  if (applications.length === 0) return { approvedCount: 0, rewardsCents: 0 };

  // Activating a payout account takes the same lock, so no payout is left pending between the two.
  const participants = await lockUsers(
    transaction,
    applications.map(({ participantId }) => participantId),
  );
  const payableIds = new Set(
    participants.filter(({ payoutStatus }) => payoutStatus === 'active').map(({ id }) => id),
  );

  const amounts = { amountCents: project.rewardCents, feeCents: project.feeCents };
  const payouts = await insertPayouts(
    transaction,
    applications.map(({ id, participantId }) => ({
      ...amounts,
      applicationId: id,
      participantId,
      createdAt: now,
    })),
  );
  const payoutIds = payouts.filter(({ participantId }) => payableIds.has(participantId)).map(({ id }) => id);
  await startPaymentOperations(transaction, 'sendTransfer', payoutIds, now);

  const notifications = applications.flatMap(({ id, participantId }): NewNotification[] => {
    const approval = {
      ...describeSubject(project, id),
      type: 'applicationApproved',
      userId: participantId,
    } as const;
    return payableIds.has(participantId)
      ? [approval]
      : [approval, { ...approval, type: 'payoutAccountNeeded' }];
  });
  await createNotifications(transaction, notifications, now);

  return { approvedCount: applications.length, rewardsCents: applications.length * project.rewardCents };
}
