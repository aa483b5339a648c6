import { useMutation, useQueryClient } from '@tanstack/react-query';

import { type ConfirmedAction, useConfirmedAction } from '@/hooks/api/useConfirmedAction';
import { approveApplication, rejectApplication } from '@/services/api/generated/sdk.gen';
import type { SubmissionSummary } from '@/services/api/generated/types.gen';

import { OPERATIONS_CHANGED_BY_REVIEW, storeDecision } from './reviewCache';

interface SubmissionDecision {
  approval: ConfirmedAction;
  /** Its input is the reason. */
  rejection: ConfirmedAction<string>;
}

export function useSubmissionDecision(
  applicationId: string,
  onDecided: (state: 'approved' | 'rejected') => void,
): SubmissionDecision {
  const queryClient = useQueryClient();
  const path = { id: applicationId };
  const decisionOptions = {
    onSuccess: ({ data }: { data: SubmissionSummary }) => storeDecision(queryClient, data),
    meta: { invalidates: OPERATIONS_CHANGED_BY_REVIEW },
  };
  const approval = useMutation({ ...decisionOptions, mutationFn: () => approveApplication({ path }) });
  const rejection = useMutation({
    ...decisionOptions,
    mutationFn: (reason: string) => rejectApplication({ path, body: { reason } }),
  });

  return {
    approval: useConfirmedAction(
      () => approval.mutateAsync(),
      () => onDecided('approved'),
    ),
    rejection: useConfirmedAction(
      (reason: string) => rejection.mutateAsync(reason),
      () => onDecided('rejected'),
    ),
  };
}
