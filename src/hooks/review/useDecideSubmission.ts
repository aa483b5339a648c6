import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { approveApplication, rejectApplication } from '@/services/api/generated/sdk.gen';
import type { SubmissionSummary } from '@/services/api/generated/types.gen';

import { OPERATIONS_CHANGED_BY_REVIEW, storeDecision } from './reviewCache';

export type Decision = { type: 'approve' } | { type: 'reject'; reason: string };

export function useDecideSubmission(
  applicationId: string,
): UseMutationResult<SubmissionSummary, Error, Decision> {
  const queryClient = useQueryClient();
  const path = { id: applicationId };

  return useMutation({
    mutationFn: async (decision) => {
      const response =
        decision.type === 'approve'
          ? await approveApplication({ path })
          : await rejectApplication({ path, body: { reason: decision.reason } });
      return response.data;
    },
    onSuccess: (reviewed) => storeDecision(queryClient, reviewed),
    meta: { invalidates: OPERATIONS_CHANGED_BY_REVIEW },
  });
}
