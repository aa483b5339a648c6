import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { approveApplications, approveProjectQueue } from '@/services/api/generated/sdk.gen';
import type { ApprovalTotal } from '@/services/api/generated/types.gen';
import { type ApprovalBatch, isInBatch } from '@/utils/approvalBatch';

import { OPERATIONS_CHANGED_BY_REVIEW, removeFromCachedQueues } from './reviewCache';

async function approveBatch(batch: ApprovalBatch): Promise<ApprovalTotal> {
  if (batch.type === 'selection') {
    const applicationIds = batch.submissions.map(({ id }) => id);
    return (await approveApplications({ body: { applicationIds } })).data;
  }
  const { id, latestSubmittedAt } = batch.project;
  return (await approveProjectQueue({ path: { id }, body: { submittedUntil: latestSubmittedAt } })).data;
}

export function useApproveBatch(): UseMutationResult<ApprovalTotal, Error, ApprovalBatch> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: approveBatch,
    onSuccess: (_total, batch) => removeFromCachedQueues(queryClient, (item) => isInBatch(batch, item)),
    meta: { invalidates: OPERATIONS_CHANGED_BY_REVIEW },
  });
}
