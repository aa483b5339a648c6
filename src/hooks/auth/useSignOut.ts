import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDeviceServices } from '@/hooks/device/useDeviceServices';
import { useCurrentUser } from '@/hooks/session/useCurrentUser';
import { signOut } from '@/services/api/generated/sdk.gen';
import { clearAccountData, endSession } from '@/stores/sessionLifecycle';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { tokenStorage } = useDeviceServices();
  const { id: userId } = useCurrentUser();

  return useMutation({
    mutationFn: async () => {
      // The phone forgets the account even when the server cannot be told.
      await signOut({ throwOnError: false });
      await endSession(tokenStorage, 'signedOut');
      await clearAccountData(userId);
    },
  });
}
