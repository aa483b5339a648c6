import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestSignInCode } from '@/services/api/generated/sdk.gen';
import { useSignInStore } from '@/stores/useSignInStore';

export function useRequestSignInCode(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (email) => {
      await requestSignInCode({ body: { email }, throwOnError: true });
      useSignInStore.setState({ codeRequest: { email, sentAt: Date.now() } });
    },
  });
}
