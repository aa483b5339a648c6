import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDeviceServices } from '@/hooks/device/useDeviceServices';
import { TOKEN_STORAGE_SCOPE } from '@/hooks/session/useRevokeLeftoverSession';
import { signIn } from '@/services/api/generated/sdk.gen';
import type { SignInInput } from '@/services/api/generated/types.gen';
import { startSession } from '@/stores/sessionLifecycle';

export function useSignIn(): UseMutationResult<void, Error, SignInInput> {
  const { tokenStorage } = useDeviceServices();

  return useMutation({
    scope: TOKEN_STORAGE_SCOPE,
    mutationFn: async (body) => {
      const { data: session } = await signIn({ body, throwOnError: true });
      await startSession(tokenStorage, session.token, session.user);
    },
  });
}
