import { useMutation, useMutationState } from '@tanstack/react-query';

import { retryPayout } from '@/services/api/generated/sdk.gen';
import type { Payout } from '@/services/api/generated/types.gen';

const MUTATION_KEY = ['retryPayout'];

interface RetryPayoutOptions {
  refresh: () => Promise<void>;
  onSuccess: (payout: Payout) => void;
  onError: (error: unknown) => void;
}

interface PayoutRetry {
  retry: (payoutId: string) => void;
  retryingIds: unknown[];
}

export function useRetryPayout({ refresh, onSuccess, onError }: RetryPayoutOptions): PayoutRetry {
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: async (id: string) => (await retryPayout({ path: { id } })).data,
    onSuccess,
    onError,
    // Awaiting the refresh keeps the button busy until its row shows the new status.
    onSettled: refresh,
  });
  const retryingIds = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });

  return { retry: mutate, retryingIds };
}
