import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDeviceServices } from '@/hooks/device/useDeviceServices';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { revokeStoredSession } from '@/stores/sessionLifecycle';

/** Mutations of one scope run in turn, so a revocation never reads or deletes a new sign-in's token. */
export const TOKEN_STORAGE_SCOPE = { id: 'tokenStorage' };

/** While signed out, revokes the session that an offline sign-out or a reinstall left on the server. */
export function useRevokeLeftoverSession(): void {
  const { tokenStorage } = useDeviceServices();
  const isOnline = useIsOnline();
  const { mutate } = useMutation({
    scope: TOKEN_STORAGE_SCOPE,
    mutationFn: () => revokeStoredSession(tokenStorage),
  });

  useEffect(() => {
    if (isOnline) mutate();
  }, [isOnline, mutate]);
}
