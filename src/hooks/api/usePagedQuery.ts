import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

interface Page {
  items: unknown[];
  nextCursor: string | null;
}

type PagedQueryOptions<PageData, Failure, Key extends QueryKey, PageParam> = Omit<
  UseInfiniteQueryOptions<PageData, Failure, InfiniteData<PageData>, Key, PageParam>,
  'initialPageParam' | 'getNextPageParam' | 'select'
>;

export interface PagedQuery<PageData extends Page> {
  query: UseInfiniteQueryResult<InfiniteData<PageData>, unknown>;
  /** The items of every loaded page, or undefined until the first page arrives. */
  items: PageData['items'][number][] | undefined;
  firstPage: PageData | undefined;
}

// A refetch requests every loaded page in sequence, so a long list is refetched less often.
// An invalidation and a pull to refresh still refetch it at once.
const MAX_SHORT_LIST_PAGE_COUNT = 2;
const LONG_LIST_STALE_TIME_MS = 5 * 60 * 1000;

/** Runs the generated `...InfiniteOptions` of an operation that returns `{items, nextCursor}`. */
export function usePagedQuery<PageData extends Page, Failure, Key extends QueryKey, PageParam>(
  options: PagedQueryOptions<PageData, Failure, Key, PageParam>,
): PagedQuery<PageData> {
  const query = useInfiniteQuery({
    staleTime: ({ state }) =>
      state.data && state.data.pages.length > MAX_SHORT_LIST_PAGE_COUNT ? LONG_LIST_STALE_TIME_MS : 0,
    ...options,
    // The generated query function takes a cursor string, or an object of extra request parameters.
    initialPageParam: {} as PageParam,
    getNextPageParam: (lastPage) => lastPage.nextCursor as PageParam | null,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);

  return { query, items, firstPage: pages?.[0] };
}
