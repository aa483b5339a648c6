import type {
  MoneyStatement,
  OwnedProject,
  OwnedProjectPage,
  OwnedProjectQuery,
  ProjectText,
} from '../api/schemas/ownedProject.ts';
import type { OwnedProjectKey } from '../domain/model.ts';
import { calculateFundingQuote, calculateRefundableCents } from '../domain/money.ts';
import { countInProgress, getEffectiveProjectStatus } from '../domain/projectState.ts';
import { RefusalError } from '../domain/refusal.ts';
import { findLatestCharge } from '../repositories/charges.ts';
import { listConditions } from '../repositories/eligibility.ts';
import { findOwnedProjectPage } from '../repositories/ownedProjects.ts';
import {
  getOwnedProjectRow,
  lockOwnedProject,
  updateProject,
  type ProjectRow,
} from '../repositories/projects.ts';
import { getRefundTotals, type RefundTotals } from '../repositories/refunds.ts';
import { listTasks } from '../repositories/tasks.ts';
import { buildAppLink } from './appLinks.ts';
import type { LinkContext, ServiceContext } from './context.ts';

export async function getOwnedProject(context: LinkContext, key: OwnedProjectKey): Promise<OwnedProject> {
  // One snapshot keeps the state, the payment status and the statement consistent with each other.
  return context.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const project = await getOwnedProjectRow(transaction, key);
      const charge = await findLatestCharge(transaction, project);
      const refundTotals = await getRefundTotals(transaction, project.fundingChargeId);
      return {
        ...project,
        ...getEffectiveProjectStatus(project, context.clock.getNow()),
        conditions: await listConditions(transaction, project.id),
        tasks: await listTasks(transaction, project.id),
        inProgressCount: countInProgress(project),
        refundedCents: refundTotals.refundedCents,
        quote: calculateFundingQuote(project.rewardCents, project.slots),
        statement: buildStatement(project, refundTotals),
        paymentStatus: charge?.status ?? 'none',
        paymentUrl: charge?.actionUrl ?? null,
        shareUrl: buildAppLink(context, `projects/${project.id}`),
      };
    });
}

export async function listOwnedProjects(
  context: ServiceContext,
  providerId: string,
  query: OwnedProjectQuery,
): Promise<OwnedProjectPage> {
  const { items, nextCursor } = await findOwnedProjectPage(context.database, providerId, query);
  return {
    items: items.map((project) => ({ ...project, inProgressCount: countInProgress(project) })),
    nextCursor,
  };
}

/** The only edit that a published project allows. It keeps the revision, because the price is unchanged. */
export async function updateProjectText(
  context: LinkContext,
  key: OwnedProjectKey,
  text: ProjectText,
): Promise<OwnedProject> {
  await context.database.transaction().execute(async (transaction) => {
    const project = await lockOwnedProject(transaction, key);
    if (project.state === 'closed') throw new RefusalError('CLOSED');
    await updateProject(transaction, project.id, { ...text, updatedAt: context.clock.getNow() });
  });
  return getOwnedProject(context, key);
}

function buildStatement(project: ProjectRow, refundTotals: RefundTotals): MoneyStatement {
  const rewardsCents = project.approvedCount * project.rewardCents;
  const feesCents = project.approvedCount * project.feeCents;
  return {
    ...refundTotals,
    chargedCents: project.fundedCents,
    rewardsCents,
    feesCents,
    escrowCents: project.fundedCents - rewardsCents - feesCents - refundTotals.refundedCents,
    closeRefundCents: project.state === 'published' ? calculateRefundableCents(project) : 0,
  };
}
