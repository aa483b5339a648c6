import type { ApprovalTotal, ReviewProject, SubmissionSummary } from '@/services/api/generated/types.gen';

/** A snapshot of what the provider confirms, so that a refetch cannot add to the total shown. */
export type ApprovalBatch =
  | { type: 'selection'; submissions: readonly SubmissionSummary[] }
  | { type: 'project'; project: ReviewProject };

export function calculateBatchTotal(batch: ApprovalBatch): ApprovalTotal {
  if (batch.type === 'project') {
    const { submittedCount, rewardCents } = batch.project;
    return { approvedCount: submittedCount, rewardsCents: submittedCount * rewardCents };
  }
  return {
    approvedCount: batch.submissions.length,
    rewardsCents: batch.submissions.reduce((sum, { rewardCents }) => sum + rewardCents, 0),
  };
}

export function isInBatch(batch: ApprovalBatch, submission: SubmissionSummary): boolean {
  if (batch.type === 'selection') return batch.submissions.some(({ id }) => id === submission.id);
  return (
    submission.projectId === batch.project.id &&
    Date.parse(submission.submittedAt) <= Date.parse(batch.project.latestSubmittedAt)
  );
}
