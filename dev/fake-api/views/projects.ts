import type { OwnedProject, ProjectDetail, User } from '@/services/api/generated/types.gen';

import { DAY_MS } from '../../../server/src/domain/duration';
import { calculateFundingQuote, calculateRefundableCents } from '../../../server/src/domain/money';
import type { FakeDatabase, ProjectRecord } from '../database';
import { filterByState, getById, listApplicationsTo } from '../queries';
import { evaluateConditions, isEligible } from '../rules/eligibility';

export function getClosingTime({ deadline, timeZone }: ProjectRecord): string {
  const utcMidnight = new Date(Date.parse(deadline) + DAY_MS);
  const zonedMidnightMs = Date.parse(
    `${utcMidnight.toLocaleString('en-US', { timeZone, hourCycle: 'h23' })} UTC`,
  );
  const offsetMs = zonedMidnightMs - utcMidnight.getTime();
  return new Date(utcMidnight.getTime() - offsetMs).toISOString();
}

/** Derives the counts and the money from the project's applications. Refunds are immediate. */
export function toOwnedProject(database: FakeDatabase, project: ProjectRecord): OwnedProject {
  const applications = listApplicationsTo(database, project);
  const inProgressCount = filterByState(applications, 'inProgress').length;
  const submittedCount = filterByState(applications, 'submitted').length;
  const approvedCount = filterByState(applications, 'approved').length;
  const rejectedCount = filterByState(applications, 'rejected').length;
  const slotsFilled = inProgressCount + submittedCount + approvedCount + rejectedCount;

  const quote = calculateFundingQuote(project.rewardCents, project.slots);
  const refundableCents = calculateRefundableCents({ ...quote, slotsFilled, rejectedCount });
  const chargedCents = project.state === 'draft' ? 0 : quote.totalCents;
  const refundedCents = project.state === 'closed' ? refundableCents : 0;
  const rewardsCents = approvedCount * quote.rewardCents;
  const feesCents = approvedCount * quote.feeCents;
  const paidFundingStatus = refundedCents > 0 ? 'refunded' : 'funded';

  return {
    ...project,
    taskCount: project.tasks.length,
    closesAt: getClosingTime(project),
    slotsFilled,
    inProgressCount,
    submittedCount,
    approvedCount,
    rejectedCount,
    feeCents: quote.feeCents,
    fundedCents: chargedCents,
    fundingStatus: project.state === 'draft' ? 'unfunded' : paidFundingStatus,
    refundedCents,
    quote,
    statement: {
      chargedCents,
      rewardsCents,
      feesCents,
      refundedCents,
      escrowCents: chargedCents - rewardsCents - feesCents - refundedCents,
      pendingRefundCents: 0,
      closeRefundCents: project.state === 'published' ? refundableCents : 0,
    },
    paymentUrl: project.paymentStatus === 'actionRequired' ? database.payments.checkoutUrl : null,
    shareUrl: `https://tuppence.example/open/projects/${project.id}`,
  };
}

export function toProjectDetail(database: FakeDatabase, project: ProjectRecord, viewer: User): ProjectDetail {
  const { tasks, quote, statement, ...publicFields } = toOwnedProject(database, project);
  const application = listApplicationsTo(database, project).find(
    ({ participantId }) => participantId === viewer.id,
  );
  const conditions = evaluateConditions(project.conditions, viewer);
  const eligible = isEligible(project.conditions, viewer);

  return {
    ...publicFields,
    providerName: getById(database.users, project.providerId).displayName,
    providerRecord: project.providerRecord ?? null,
    hourlyRateCents: Math.round((project.rewardCents * 60) / project.estMinutes),
    conditions,
    eligible,
    needsProfile: !eligible && conditions.every(({ status }) => status !== 'unmet'),
    isOwn: project.providerId === viewer.id,
    applicationId: application?.id ?? null,
    applicationState: application?.state ?? null,
  };
}
