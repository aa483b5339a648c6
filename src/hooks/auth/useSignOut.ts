import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDeviceServices } from '@/hooks/device/useDeviceServices';
import { useCurrentUser } from '@/hooks/session/useCurrentUser';
import { clearAccountData, endSession } from '@/stores/sessionLifecycle';

/** Signs out on the phone, online or not. `useRevokeLeftoverSession` then ends the server's session. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { tokenStorage, push } = useDeviceServices();
  const { id: userId } = useCurrentUser();

  return useMutation({
    mutationFn: async () => {
      // Stops pushes without the server's help. Not awaited: Android can wait long for a connection.
      push.unregister().catch(() => undefined);
      await endSession(tokenStorage, 'signedOut');
      await clearAccountData(userId);
    },
  });
}
