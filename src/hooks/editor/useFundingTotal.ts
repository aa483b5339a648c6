import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useDebounce } from 'use-debounce';

import { getFundingQuoteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { projectFormSchema, type ProjectFormControl } from '@/utils/editor/projectForm';

import { LIVE_QUERY_CACHE_MS, TYPING_DEBOUNCE_MS } from './liveQueries';

export type FundingTotal =
  { status: 'ready'; cents: number } | { status: 'incomplete' | 'loading' | 'failed' };

const pricingSchema = projectFormSchema.pick({ reward: true, slots: true });

/** Asks the server for the total of the reward and slots as they are typed. */
export function useFundingTotal(control: ProjectFormControl): FundingTotal {
  const [reward, slots] = useWatch({ control, name: ['reward', 'slots'] });
  const [debouncedReward] = useDebounce(reward, TYPING_DEBOUNCE_MS);
  const [debouncedSlots] = useDebounce(slots, TYPING_DEBOUNCE_MS);
  const isDebounceOver = debouncedReward === reward && debouncedSlots === slots;
  const pricing = pricingSchema.safeParse({ reward, slots }).data;

  const query = useQuery({
    ...getFundingQuoteOptions({ query: { rewardCents: pricing?.reward ?? 0, slots: pricing?.slots ?? 0 } }),
    enabled: pricing !== undefined && isDebounceOver,
    gcTime: LIVE_QUERY_CACHE_MS,
  });

  if (!pricing) return { status: 'incomplete' };
  if (query.data) return { status: 'ready', cents: query.data.totalCents };
  return { status: query.isError ? 'failed' : 'loading' };
}
