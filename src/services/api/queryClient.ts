import { MutationCache, notifyManager, QueryClient } from '@tanstack/react-query';

import type * as operations from './generated/sdk.gen';

export type OperationId = keyof typeof operations;

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Operations whose cached results are refetched after the mutation settles. */
      invalidates?: readonly OperationId[];
    };
  }
}

// The default scheduler is a timer, which lets a second tap in before the button renders as busy.
notifyManager.setScheduler(queueMicrotask);

// Timers overflow above 24 days.
export const CACHE_LIFETIME_MS = 21 * 24 * 60 * 60 * 1000;

/** Refetches every cached query of the given operations, whatever its parameters. */
export async function invalidateOperations(
  queryClient: QueryClient,
  operationIds: readonly OperationId[],
): Promise<void> {
  // The generated client puts the operation's name in the `_id` field of each query key.
  await Promise.all(operationIds.map((_id) => queryClient.invalidateQueries({ queryKey: [{ _id }] })));
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // networkMode 'always' fails an offline request at once. The default would pause it, which
      // leaves a query loading forever and sends a mutation later without the user's knowledge.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: CACHE_LIFETIME_MS },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      // A failure invalidates too: a refusal often means stale data, and a timeout hides the outcome.
      onSettled: (_data, _error, _variables, _result, _mutation, { client, meta }) => {
        void invalidateOperations(client, meta?.invalidates ?? []);
      },
    }),
  });
}
