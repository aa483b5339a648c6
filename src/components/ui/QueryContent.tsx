import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';

/** The part of a React Query result that decides between loading, error and content. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isError: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the data if there is any, even stale; otherwise the error state or the skeleton. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return skeleton;
  return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
}
