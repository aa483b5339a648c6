import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDeviceServices } from '@/hooks/device/useDeviceServices';
import { useCurrentUser } from '@/hooks/session/useCurrentUser';
import { getDeletionSummaryOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { deleteAccount } from '@/services/api/generated/sdk.gen';
import type { DeletionSummary } from '@/services/api/generated/types.gen';
import { clearAccountData, endSession } from '@/stores/sessionLifecycle';

export interface AccountDeletion {
  summary: UseQueryResult<DeletionSummary, unknown>;
  deletion: UseMutationResult<void, Error, void>;
}

/** Fetches the summary again each time `isConfirming` turns true. */
export function useAccountDeletion(isConfirming: boolean): AccountDeletion {
  const { tokenStorage } = useDeviceServices();
  const { id: userId } = useCurrentUser();

  const summary = useQuery({ ...getDeletionSummaryOptions(), enabled: isConfirming });
  const deletion = useMutation({
    mutationFn: async () => {
      await deleteAccount({ throwOnError: true });
      await endSession(tokenStorage, 'accountDeleted');
      await clearAccountData(userId);
    },
  });

  return { summary, deletion };
}
