import { type PagedQuery, usePagedQuery } from '@/hooks/api/usePagedQuery';
import { listHiddenProvidersInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { HiddenProviderPage } from '@/services/api/generated/types.gen';

export function useHiddenProviders(): PagedQuery<HiddenProviderPage> {
  return usePagedQuery(listHiddenProvidersInfiniteOptions());
}
