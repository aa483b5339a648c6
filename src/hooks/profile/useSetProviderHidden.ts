import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { hideProvider, unhideProvider } from '@/services/api/generated/sdk.gen';

interface ProviderVisibility {
  providerId: string;
  isHidden: boolean;
}

export function useSetProviderHidden(): UseMutationResult<void, Error, ProviderVisibility> {
  return useMutation({
    mutationFn: async ({ providerId, isHidden }) => {
      const sendRequest = isHidden ? hideProvider : unhideProvider;
      await sendRequest({ path: { id: providerId }, throwOnError: true });
    },
    meta: { invalidates: ['listHiddenProviders', 'searchProjects', 'countProjects', 'getProject'] },
  });
}
