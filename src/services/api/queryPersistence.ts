import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import { CACHE_LIFETIME_MS } from './queryClient';

const CACHE_KEY = 'tuppence.queryCache';

/** Increase it when an API response changes incompatibly: stored caches are then discarded. */
const CACHE_FORMAT_VERSION = 1;

// An AsyncStorage entry on Android holds about 2 MB, and a character takes up to 3 bytes.
const MAX_CACHE_LENGTH = 600_000;

// A restored list refetches its pages one after another, which would slow every cold start.
const MAX_PAGE_COUNT = 2;

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function dropLaterPages(data: unknown): unknown {
  if (!isPagedData(data)) return data;
  return { pages: data.pages.slice(0, MAX_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT) };
}

/** Serializes the most recently updated queries that fit in `MAX_CACHE_LENGTH` characters. */
function serializeCache(cache: PersistedClient): string {
  const newestFirst = [...cache.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries: typeof newestFirst = [];
  let remainingLength = MAX_CACHE_LENGTH;

  for (const query of newestFirst) {
    // The error of a failed refetch holds the request, with its bearer token.
    const state = { ...query.state, status: 'success' as const, error: null, fetchFailureReason: null };
    const storedQuery = { ...query, state };
    const length = JSON.stringify(storedQuery).length;
    if (length > remainingLength) continue;
    remainingLength -= length;
    queries.push(storedQuery);
  }
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

export function deleteStoredCache(): Promise<void> {
  return AsyncStorage.removeItem(CACHE_KEY);
}

export function createPersistOptions(
  userId: string | null,
  isSignedIn: () => boolean,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        // Writes are throttled, so one can come after sign-out has deleted the cache.
        setItem: (key, value) => (isSignedIn() ? AsyncStorage.setItem(key, value) : undefined),
        removeItem: deleteStoredCache,
      },
      key: CACHE_KEY,
      serialize: serializeCache,
    }),
    // A cache that another account wrote has a different buster, so it is discarded unread.
    buster: `${CACHE_FORMAT_VERSION}:${userId ?? 'signedOut'}`,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, which is every query when offline.
      shouldDehydrateQuery: (query) => query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
      serializeData: dropLaterPages,
    },
  };
}
