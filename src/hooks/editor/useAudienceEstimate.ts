import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useDebounce } from 'use-debounce';

import { useIsOnline } from '@/hooks/device/useIsOnline';
import { getRefusal } from '@/services/api/apiErrors';
import { estimateAudience } from '@/services/api/generated/sdk.gen';
import type { Refusal } from '@/services/api/generated/types.gen';
import { projectFormSchema, type ProjectFormControl } from '@/utils/editor/projectForm';

import { LIVE_QUERY_CACHE_MS, TYPING_DEBOUNCE_MS } from './liveQueries';

export type AudienceEstimateState =
  | { status: 'ready'; participantCount: number | null }
  | { status: 'impossible'; refusal: Refusal }
  | { status: 'failed'; retry: () => void }
  | { status: 'loading' | 'incomplete' | 'offline' };

/** Asks the server how many participants meet the conditions as they are edited. */
export function useAudienceEstimate(control: ProjectFormControl): AudienceEstimateState {
  const isOnline = useIsOnline();
  const { data: conditions } = projectFormSchema.shape.conditions.safeParse(
    useWatch({ control, name: 'conditions' }),
  );
  const conditionsJson = JSON.stringify(conditions ?? null);
  const [debouncedJson] = useDebounce(conditionsJson, TYPING_DEBOUNCE_MS);

  const query = useQuery({
    queryKey: ['estimateAudience', conditions],
    queryFn: async ({ signal }) =>
      (await estimateAudience({ body: { conditions: conditions ?? [] }, signal })).data,
    enabled: conditions !== undefined && debouncedJson === conditionsJson,
    gcTime: LIVE_QUERY_CACHE_MS,
  });

  if (!conditions) return { status: 'incomplete' };
  if (query.data) return { status: 'ready', participantCount: query.data.participantCount };
  const refusal = getRefusal(query.error);
  if (refusal?.code === 'IMPOSSIBLE_CONDITIONS') return { status: 'impossible', refusal };
  if (!isOnline) return { status: 'offline' };
  return query.isError ? { status: 'failed', retry: () => void query.refetch() } : { status: 'loading' };
}
