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

/** Runs the generated `...InfiniteOptions` of an operation that returns `{items, nextCursor}`. */
export function usePagedQuery<PageData extends Page, Failure, Key extends QueryKey, PageParam>(
  options: PagedQueryOptions<PageData, Failure, Key, PageParam>,
): PagedQuery<PageData> {
  const query = useInfiniteQuery({
    ...options,
    // The generated query function takes a cursor string, or an object of extra request parameters.
    initialPageParam: {} as PageParam,
    getNextPageParam: (lastPage) => lastPage.nextCursor as PageParam | null,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);

  return { query, items, firstPage: pages?.[0] };
}
