import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { type ConfirmationProps, useConfirmedAction } from '@/hooks/api/useConfirmedAction';
import { approveApplications, approveProjectQueue } from '@/services/api/generated/sdk.gen';
import type { ApprovalTotal } from '@/services/api/generated/types.gen';
import { type ApprovalBatch, calculateBatchTotal, isInBatch } from '@/utils/approvalBatch';

import { OPERATIONS_CHANGED_BY_REVIEW, removeFromCachedQueues } from './reviewCache';

interface BatchApproval {
  openSheet: (batch: ApprovalBatch) => void;
  sheetProps: ConfirmationProps & { total: ApprovalTotal; subject: string | undefined };
}

async function approveBatch(batch: ApprovalBatch): Promise<ApprovalTotal> {
  if (batch.type === 'selection') {
    const applicationIds = batch.submissions.map(({ id }) => id);
    return (await approveApplications({ body: { applicationIds } })).data;
  }
  const { id, latestSubmittedAt } = batch.project;
  return (await approveProjectQueue({ path: { id }, body: { submittedUntil: latestSubmittedAt } })).data;
}

/** `onApproved` gets the server's total, which leaves out submissions that were already reviewed. */
export function useBatchApproval(onApproved: (total: ApprovalTotal) => void): BatchApproval {
  const queryClient = useQueryClient();
  const [batch, setBatch] = useState<ApprovalBatch>({ type: 'selection', submissions: [] });
  const { mutateAsync } = useMutation({
    mutationFn: () => approveBatch(batch),
    onSuccess: () => removeFromCachedQueues(queryClient, (submission) => isInBatch(batch, submission)),
    meta: { invalidates: OPERATIONS_CHANGED_BY_REVIEW },
  });
  const { openSheet, sheetProps } = useConfirmedAction(() => mutateAsync().then(onApproved));

  return {
    openSheet: (nextBatch) => {
      setBatch(nextBatch);
      openSheet();
    },
    sheetProps: {
      ...sheetProps,
      total: calculateBatchTotal(batch),
      subject: batch.type === 'project' ? batch.project.title : undefined,
    },
  };
}
