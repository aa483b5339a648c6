import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type PagedQuery, usePagedQuery } from '@/hooks/api/usePagedQuery';
import { listHiddenProvidersInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { hideProvider, unhideProvider } from '@/services/api/generated/sdk.gen';
import type { HiddenProviderPage } from '@/services/api/generated/types.gen';

interface ProviderVisibility {
  providerId: string;
  isHidden: boolean;
}

export function useHiddenProviders(): PagedQuery<HiddenProviderPage> {
  return usePagedQuery(listHiddenProvidersInfiniteOptions());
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
