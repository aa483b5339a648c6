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
  UseInfiniteQueryOptions<
    PageData,
    Failure,
    InfiniteData<PageData>,
    Key,
    PageParam | string | { query: object }
  >,
  'initialPageParam' | 'getNextPageParam'
>;

export interface PagedQuery<PageData extends Page, Failure = unknown> {
  /** The items of every loaded page, or undefined until the first page arrives. */
  items: PageData['items'] | undefined;
  firstPage: PageData | undefined;
  /** For a list's `onEndReached`. Does nothing on the last page or during a fetch. */
  loadNextPage: () => void;
  query: UseInfiniteQueryResult<InfiniteData<PageData>, Failure>;
}
